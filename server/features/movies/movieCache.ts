import type { Movie } from '../../../src/utils/contract/api/movie';
import { storedKeys } from '../../../src/utils/contract/titles/titleKeys';
import type { CallSql } from '../../db/viewer';
import type { FilmSource } from '../../tmdb/client';
import type { Film } from '../../tmdb/replies';

// `call` runs as the viewer in a request, and as the operator in the scheduled job.

/** Returns the film's catalog id. */
export async function cacheFilm(
  call: CallSql,
  film: Film,
  formerId: number | null = null,
): Promise<string> {
  const keys = storedKeys(film.title, film.other_titles);
  return (await call('cache_tmdb_movie', [film, keys, formerId])) as string;
}

/** Caches a film from a row of a search, which must not replace the fuller record of a cached film. */
export async function cacheFoundFilm(call: CallSql, film: Film): Promise<string> {
  const [cached] = JSON.parse(
    (await call('find_movies', [[], [film.tmdb_id], []])) as string,
  ) as Movie[];
  return cached?.id ?? cacheFilm(call, film);
}

/** TMDB answers 404 for a film that it merged into another, so the IMDb id is tried next. */
export async function refreshMovie(
  call: CallSql,
  tmdb: FilmSource,
  { tmdb_id, imdb_id }: Pick<Film, 'tmdb_id' | 'imdb_id'>,
): Promise<void> {
  let film = await tmdb.film(tmdb_id);
  if (!film && imdb_id) {
    const successor = await tmdb.findByImdbId(imdb_id);
    film = successor && (await tmdb.film(successor.tmdb_id));
  }
  if (film) await cacheFilm(call, film, tmdb_id);
  else await call('forget_tmdb_details', [tmdb_id, true]);
}
