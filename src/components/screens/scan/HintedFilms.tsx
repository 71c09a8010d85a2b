import { type ReactElement, useMemo } from 'react';
import { useAppSelector } from '../../../state/hooks';
import { useAddTitle } from '../../../state/catalog/useAddTitle';
import { useMovieSearch } from '../../../state/catalog/useMovieSearch';
import { useOpenMovie } from '../../../state/catalog/useOpenMovie';
import type { BarcodeHint } from '../../../utils/contract/api/edition';
import { itemsOf } from '../../../utils/loadable';
import { rowKey } from '../../../utils/movieResults';
import { copiesTitled, ownedLine } from '../../../utils/shelf/ownership';
import { titleWithYear } from '../../../utils/text/tapeText';
import { MovieRow } from '../../tape/MovieResultList';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';

const MOST_OFFERED = 3;

/** What a list calls an unknown code, and the films that this may be, so that nothing has to be typed. */
export function HintedFilms({
  hint,
  barcode,
}: {
  hint: BarcodeHint;
  barcode: string;
}): ReactElement {
  const openMovie = useOpenMovie();
  const fields = { title: hint.title, release_year: hint.year ?? null };
  const results = useMovieSearch(titleWithYear(fields));
  const copies = useAppSelector((state) => state.shelf.copies);
  const [owned] = useMemo(
    () => ownedLine(copiesTitled(copies, hint.title), 'a film of this name'),
    [copies, hint],
  );
  const addTitle = useAddTitle({ barcode });
  const add = useAction(() => addTitle(fields));
  return (
    <>
      <Text>A barcode list calls this “{hint.name}”.</Text>
      {owned ? (
        <Text variant="strong" tone="good">
          {owned}
        </Text>
      ) : null}
      <Loaded result={results}>
        {() => (
          <Stack gap={0}>
            {itemsOf(results)
              .slice(0, MOST_OFFERED)
              .map((movie) => (
                <MovieRow
                  key={rowKey(movie)}
                  movie={movie}
                  onPress={() => openMovie(movie, { barcode })}
                />
              ))}
            <Button
              kind="quiet"
              label={`Add “${hint.title}” as a new title`}
              busy={add.busy}
              onPress={add.run}
            />
          </Stack>
        )}
      </Loaded>
    </>
  );
}
