import type { FoundMovie, MovieSearch } from './contract/api/movieSearch';
import { itemsOf, type LoadablePages } from './loadable';

export interface MovieResults extends LoadablePages<FoundMovie> {
  /** Too little has been typed. */
  isIdle: boolean;
  provider?: MovieSearch['provider'];
}

/** A key that caching the film does not change, and that is good as an id for `/movies/:id`. */
export const rowKey = (movie: FoundMovie): string => `${movie.tmdb_id ?? movie.id}`;

export function onlyRows(
  results: MovieResults,
  isWanted: (row: FoundMovie) => boolean,
): MovieResults {
  const items = itemsOf(results).filter(isWanted);
  return { ...results, currentData: results.currentData && { pages: [{ items }] } };
}
