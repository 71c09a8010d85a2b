import { type ReactElement, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { moviesApi } from '../../../state/api/movies';
import { useMovieSearch } from '../../../state/catalog/useMovieSearch';
import type { Movie } from '../../../utils/contract/api/movie';
import { splitYear } from '../../../utils/contract/titles/titleQuery';
import { onlyRows, rowKey } from '../../../utils/movieResults';
import { titleWithYear } from '../../../utils/text/tapeText';
import { MoviePicker } from '../../tape/MoviePicker';
import { Button } from '../../ui/Button';
import { FailureNotice } from '../../ui/Notice';
import { useAction } from '../../ui/useAction';

interface Props {
  current: Movie;
  onChosen: (movie: Movie) => void;
  onClose: () => void;
}

/** Finds the movie that an edition belongs to. A misspelt title is put right by adding the right one. */
export function OtherMovieSheet({ current, onChosen, onClose }: Props): ReactElement {
  const [text, setText] = useState(current.title);
  const [openMovie] = moviesApi.useLazyMovieQuery();
  const [addTitle] = moviesApi.useAddTitleMutation();
  const choose = useAction(async (fetching: () => { unwrap: () => Promise<Movie> }) => {
    onChosen(await fetching().unwrap());
    onClose();
  }, true);

  const results = useMovieSearch(text);
  const { title, year: release_year } = splitYear(text.trim()) ?? {
    title: text.trim(),
    year: null,
  };
  const isCurrent =
    title === current.title && (release_year ?? current.release_year) === current.release_year;
  return (
    <MoviePicker
      title="Which movie is it?"
      text={text}
      onType={setText}
      results={onlyRows(results, (row) => row.id !== current.id)}
      onChoose={(row) => choose.run(() => openMovie(rowKey(row)))}
      onClose={onClose}
    >
      <FailureNotice error={choose.failure} />
      {title !== '' && !isCurrent && (
        <Button
          kind="quiet"
          label={`Add “${titleWithYear({ title, release_year })}” by hand`}
          onPress={() => choose.run(() => addTitle({ id: uuid(), title, release_year }))}
        />
      )}
    </MoviePicker>
  );
}
