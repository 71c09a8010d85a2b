import { type ReactElement, useState } from 'react';
import { useMovieSearch } from '../../../state/catalog/useMovieSearch';
import type { Movie } from '../../../utils/contract/api/movie';
import type { FoundMovie } from '../../../utils/contract/api/movieSearch';
import { onlyRows, rowKey } from '../../../utils/movieResults';
import { MoviePicker } from '../../tape/MoviePicker';

interface Props {
  movie: Movie;
  /** With a catalog uuid or a TMDB id. */
  onChoose: (id: string) => void;
  onClose: () => void;
}

export function KeptFilmSheet({ movie, onChoose, onClose }: Props): ReactElement {
  const [text, setText] = useState(movie.title);
  const isOtherPublicFilm = (row: FoundMovie): boolean =>
    row.id !== movie.id && (row.tmdb_id !== null || row.edition_count > 0);
  return (
    <MoviePicker
      title="Which film is kept?"
      text={text}
      onType={setText}
      results={onlyRows(useMovieSearch(text), isOtherPublicFilm)}
      onChoose={(row) => onChoose(rowKey(row))}
      onClose={onClose}
    />
  );
}
