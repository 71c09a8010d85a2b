import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useMovieSearch } from '../../../state/useMovieSearch';
import { rowKey } from '../../../utils/movieResults';
import type { ScreenProps } from '../../../utils/routes';
import { MovieResultList, ProviderNotice } from '../../tape/MovieResultList';
import { Button } from '../../ui/Button';
import { SearchField } from '../../ui/Field';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function SearchScreen({ route: { params = {} } }: ScreenProps<'Search'>): ReactElement {
  const { query = '', ...purpose } = params;
  const navigation = useNavigation();
  const [text, setText] = useState(query);
  const results = useMovieSearch(text);
  return (
    <Screen
      fixed
      title="Search"
      toolbar={
        <>
          <SearchField autoFocus label="Search by title" value={text} onChange={setText} />
          {purpose.barcode ? (
            <Text variant="osd" tone="muted">
              Keeping barcode {purpose.barcode}
            </Text>
          ) : null}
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
        onChoose={(movie) =>
          navigation.navigate('Movie', { ...purpose, movieId: movie.id ?? rowKey(movie) })
        }
      />
    </Screen>
  );
}
