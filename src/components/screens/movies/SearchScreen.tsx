import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { editionsApi } from '../../../state/api/editions';
import { useAddTitle } from '../../../state/catalog/useAddTitle';
import { useDebounced } from '../../../state/forms/useDebounced';
import { useMovieSearch } from '../../../state/catalog/useMovieSearch';
import { useOpenMovie } from '../../../state/catalog/useOpenMovie';
import { useWants } from '../../../state/wants/useWants';
import type { Copy } from '../../../utils/contract/api/copy';
import { LIMITS } from '../../../utils/contract/fields/limits';
import { plainest, readLoosely } from '../../../utils/contract/titles/looseTitle';
import { itemsOf } from '../../../utils/loadable';
import type { ScreenProps } from '../../../utils/routes';
import { searchWants } from '../../../utils/shelf/wanted';
import { titleWithYear } from '../../../utils/text/tapeText';
import { KeptBarcode } from '../../tape/KeptBarcode';
import { MovieResultList, ProviderNotice } from '../../tape/MovieResultList';
import { WantNotices } from '../../tape/Wants';
import { Button } from '../../ui/Button';
import { SearchField } from '../../ui/Field';
import { Section } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { EditionMatches } from './EditionMatches';
import { ShelfMatches } from './ShelfMatches';

export function SearchScreen({ route: { params = {} } }: ScreenProps<'Search'>): ReactElement {
  const { query = '', ...purpose } = params;
  const navigation = useNavigation();
  const [text, setText] = useState(query);
  const results = useMovieSearch(text);
  const wants = useWants();
  const openMovie = useOpenMovie();
  const q = useDebounced(text.trim().slice(0, LIMITS.searchQuery.max));
  const editions = itemsOf(
    editionsApi.useSearchEditionsInfiniteQuery(q.length > 2 ? { q, limit: 10 } : skipToken),
  );

  // With no movie database, most titles are new, so adding one is the usual way on.
  const isNewTitle =
    results.provider === 'not_configured' &&
    q === text.trim() &&
    !itemsOf(results).some((row) => row.strong_match);
  const { title, year: release_year } = plainest(readLoosely(q));
  const addTitle = useAddTitle(purpose);
  const add = useAction(() => addTitle({ title, release_year }), true);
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
          {isNewTitle && (
            <SubmitButton label={`Add “${titleWithYear({ title, release_year })}”`} action={add} />
          )}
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
        // Below the films, where its arrival moves no row.
        footer={<EditionMatches query={q} editions={editions} purpose={purpose} />}
        empty={editions.length > 0 ? <Text tone="muted">No film has that title.</Text> : undefined}
        onChoose={(movie) => openMovie(movie, purpose)}
      />
    </Screen>
  );
}
