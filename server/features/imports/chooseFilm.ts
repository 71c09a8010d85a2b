import { type Reading, reading, readQuery } from '../../../src/utils/contract/titleQuery';
import { type Candidate, isSameTitle, rank } from '../movies/search/ranking';
import type { SheetRow } from './sheet/readRow';

export const readingsOf = ({ title, year }: SheetRow): Reading[] =>
  year === null ? readQuery(title) : [reading(title, year)];

export interface Fit<Item> {
  /** One film is a match. Several are a tie, which only the user may break. */
  films: Item[];
  /** Title and year both agree, so there is no need to look further. */
  isCertain: boolean;
}

/** The films that a row's title and year can mean. */
export function filmsFitting<Item extends Candidate>(
  candidates: Item[],
  readings: Reading[],
): Fit<Item> {
  for (const each of readings) {
    const titled = rank(candidates, [each])
      .filter(isSameTitle)
      .map(({ movie }) => movie);
    const { year } = each;
    const exact = titled.filter((movie) => year !== null && movie.release_year === year);
    if (exact.length > 0) return { films: exact, isCertain: true };

    // The year may be the tape's, which comes after the film's.
    const films = titled.filter((movie) => year === null || (movie.release_year ?? 0) <= year + 1);
    if (films.length > 0)
      return { films, isCertain: films.every((movie) => movie.tmdb_id === null) };
  }
  return { films: [], isCertain: false };
}
