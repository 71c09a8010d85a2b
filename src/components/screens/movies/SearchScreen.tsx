import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useMovieSearch } from '../../../state/useMovieSearch';
import { useWants } from '../../../state/wants/useWants';
import type { Copy } from '../../../utils/contract/copy';
import { rowKey } from '../../../utils/movieResults';
import type { ScreenProps } from '../../../utils/routes';
import { searchWants } from '../../../utils/shelf/wanted';
import { KeptBarcode } from '../../tape/KeptBarcode';
import { MovieResultList, ProviderNotice } from '../../tape/MovieResultList';
import { WantNotices } from '../../tape/Wants';
import { Button } from '../../ui/Button';
import { SearchField } from '../../ui/Field';
import { Section } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { ShelfMatches } from './ShelfMatches';

export function SearchScreen({ route: { params = {} } }: ScreenProps<'Search'>): ReactElement {
  const { query = '', ...purpose } = params;
  const navigation = useNavigation();
  const [text, setText] = useState(query);
  const results = useMovieSearch(text);
  const wants = useWants();
  // With a code to keep or a copy to change, the way on is through the film.
  const openOwned = ({ id, movie }: Copy): void =>
    (purpose.barcode ?? purpose.copyId)
      ? navigation.navigate('Movie', { ...purpose, movieId: movie.id })
      : navigation.navigate('EditCopy', { copyId: id });
  return (
    <Screen
      fixed
      title="Search"
      toolbar={
        <>
          <SearchField autoFocus label="Search by title" value={text} onChange={setText} />
          <KeptBarcode {...purpose} />
        </>
      }
      footer={
        <>
          <ProviderNotice results={results} />
          <Button
            kind="quiet"
            label="Add a title by hand"
            onPress={() => navigation.navigate('AddTitle', { ...purpose, title: text })}
          />
        </>
      }
    >
      <MovieResultList
        results={results}
        header={
          <>
            <WantNotices wants={searchWants(wants, text)} />
            <ShelfMatches query={text} onOpen={openOwned} />
            <Section title="All films" />
          </>
        }
        onChoose={(movie) =>
          navigation.navigate('Movie', { ...purpose, movieId: movie.id ?? rowKey(movie) })
        }
      />
    </Screen>
  );
}
