import { type ReactElement, useState } from 'react';
import { moviesApi } from '../../../state/api/movies';
import { useMovieSearch } from '../../../state/catalog/useMovieSearch';
import type { Movie } from '../../../utils/contract/api/movie';
import type { FoundMovie } from '../../../utils/contract/api/movieSearch';
import { onlyRows } from '../../../utils/movieResults';
import { titleWithYear } from '../../../utils/text/tapeText';
import { MoviePicker } from '../../tape/MoviePicker';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { SubmitButton } from '../../ui/SubmitButton';
import { useAction } from '../../ui/useAction';

interface Props {
  movie: Movie;
  onMatched: (filmId: string) => void;
  onClose: () => void;
}

/** Moves what the collector has under a hand-added title to its TMDB film. */
export function MatchSheet({ movie, onMatched, onClose }: Props): ReactElement {
  const { toast } = useOverlays();
  const [text, setText] = useState(titleWithYear(movie));
  const [film, setFilm] = useState<FoundMovie>();
  const results = useMovieSearch(text);
  const [matchTitle] = moviesApi.useMatchTitleMutation();
  const match = useAction(async () => {
    const matched = await matchTitle({ id: movie.id, tmdb_id: film?.tmdb_id ?? 0 }).unwrap();
    toast(`Matched to ${titleWithYear(matched)}`);
    onMatched(matched.id);
  }, true);

  return (
    <MoviePicker
      title={`Match ${movie.title}`}
      text={text}
      onType={setText}
      results={onlyRows(results, (row) => row.tmdb_id !== null)}
      onChoose={setFilm}
      onClose={onClose}
    >
      {film && (
        <>
          <Notice
            kind="warning"
            text={`Your copies, editions and review will move to ${titleWithYear(film)}. If you have reviewed that too, it keeps its rating and gains this text.`}
          />
          <SubmitButton label="Match" action={match} />
        </>
      )}
    </MoviePicker>
  );
}
