import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { moviesApi } from '../../../state/api/movies';
import type { Movie } from '../../../utils/contract/movie';
import { titleWithYear } from '../../../utils/text/tapeText';
import { Poster } from '../../tape/Poster';
import { Chip } from '../../ui/choices';
import { ListRow } from '../../ui/ListRow';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { MatchSheet } from './MatchSheet';

export function MyTitlesScreen(): ReactElement {
  const navigation = useNavigation();
  const [matching, setMatching] = useState<Movie>();
  const close = (): void => setMatching(undefined);
  return (
    <Screen fixed title="Titles added by hand">
      <PagedList
        result={moviesApi.useMyTitlesInfiniteQuery()}
        keyOf={byId}
        row={(movie) => (
          <ListRow
            title={titleWithYear(movie)}
            leading={<Poster movie={movie} width={32} />}
            onPress={() => navigation.navigate('Movie', { movieId: movie.id })}
            actions={<Chip label="Match" onPress={() => setMatching(movie)} />}
          />
        )}
        empty={
          <Empty
            title="Nothing to match"
            text="Titles that you add by hand wait here, until you match them to the movie database or they join the catalog."
          />
        }
      />
      {matching && <MatchSheet movie={matching} onMatched={close} onClose={close} />}
    </Screen>
  );
}
