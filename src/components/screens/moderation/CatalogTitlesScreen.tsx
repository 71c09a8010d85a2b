import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { moderationApi } from '../../../state/api/moderation';
import { titleWithYear } from '../../../utils/text/tapeText';
import { Poster } from '../../tape/Poster';
import { ListRow } from '../../ui/ListRow';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';

export function CatalogTitlesScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen fixed title="Hand-added titles">
      <PagedList
        result={moderationApi.useCatalogTitlesInfiniteQuery()}
        keyOf={byId}
        empty={
          <Empty
            title="None in the catalog"
            text="A title that was added by hand shows here once one of its editions is approved."
          />
        }
        row={({ likely, ...movie }) => (
          <ListRow
            title={titleWithYear(movie)}
            detail={
              likely
                ? `Likely ${titleWithYear(likely)} in the movie database`
                : 'No likely film was found'
            }
            leading={<Poster movie={likely ?? movie} width={40} />}
            onPress={() =>
              navigation.navigate('Repair', {
                kind: 'movie_merge',
                movieId: movie.id,
                into: likely?.id,
              })
            }
          />
        )}
      />
    </Screen>
  );
}
