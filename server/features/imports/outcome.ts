import type { Edition, EditionWithMovie } from '../../../src/utils/contract/api/edition';
import type { RowOption, RowState } from '../../../src/utils/contract/api/imports';
import type { Movie } from '../../../src/utils/contract/api/movie';
import type { Candidate } from '../movies/search/ranking';

/** A film in the catalog, with what is known of its other names. */
export type KnownFilm = Movie & Partial<Pick<Candidate, 'imdb_id' | 'other_titles'>>;

/** What matching, or the user, made of a row. */
export interface Outcome {
  state: RowState;
  movie?: KnownFilm;
  edition?: Edition;
  reason?: string;
  options?: RowOption[];
}

const MOST_OPTIONS = 8;

export const NEW_TITLE: Outcome = { state: 'new_title' };
export const leftOut = (reason: string): Outcome => ({ state: 'left_out', reason });

export const choiceAmong = (reason: string, options: RowOption[]): Outcome => ({
  state: 'needs_choice',
  reason,
  options: options.slice(0, MOST_OPTIONS),
});

export const filmOption = ({
  id,
  tmdb_id,
  title,
  release_year,
  poster_path,
}: Candidate): RowOption => ({
  movie: { id: id ?? `${tmdb_id}`, tmdb_id, title, release_year, poster_path },
  edition: null,
});

export const editionOption = ({ movie, ...edition }: EditionWithMovie): RowOption => ({
  movie,
  edition,
});
