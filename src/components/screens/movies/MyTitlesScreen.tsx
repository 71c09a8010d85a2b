import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { importsApi } from '../../../state/api/imports';
import { moviesApi } from '../../../state/api/movies';
import type { Movie } from '../../../utils/contract/api/movie';
import { itemsOf } from '../../../utils/loadable';
import { titleWithYear } from '../../../utils/text/tapeText';
import { Poster } from '../../tape/Poster';
import { Chip } from '../../ui/choices';
import { ListRow } from '../../ui/ListRow';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { SubmitButton } from '../../ui/SubmitButton';
import { useAction } from '../../ui/useAction';
import { MatchSheet } from './MatchSheet';

export function MyTitlesScreen(): ReactElement {
  const navigation = useNavigation();
  const [matching, setMatching] = useState<Movie>();
  const close = (): void => setMatching(undefined);
  const titles = moviesApi.useMyTitlesInfiniteQuery();
  const [startMatching] = importsApi.useMatchAllTitlesMutation();
  const matchAll = useAction(async () => {
    navigation.navigate('ImportPreview', { importId: (await startMatching().unwrap()).id });
  }, true);
  return (
    <Screen
      fixed
      title="Titles added by hand"
      footer={itemsOf(titles).length > 0 && <SubmitButton label="Match all" action={matchAll} />}
    >
      <PagedList
        result={titles}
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
