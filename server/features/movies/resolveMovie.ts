import type { FastifyBaseLogger } from 'fastify';
import type { CallSql } from '../../db/viewer';
import { notFound, Refusal } from '../../http/refusal';
import { TmdbUnavailable } from '../../tmdb/throttle';
import { cacheFilm, refreshMovie } from './movieCache';
import type { Searcher } from './search/sources';

const FRESH_FOR_MS = 7 * 24 * 3_600_000;

/**
 * The catalog id for a uuid or a TMDB id. A cached movie answers at once, and is refreshed behind
 * the reply if it is stale. Only a film that is new to the catalog waits for TMDB.
 */
export async function resolveMovieId(
  { database, session, tmdb }: Searcher,
  id: string,
  log: FastifyBaseLogger,
): Promise<string> {
  const call: CallSql = (name, args) => database.call(session, name, args);
  const isTmdbId = /^\d+$/.test(id);
  const cached = await database.transaction(session, (db) =>
    db
      .selectFrom('movies')
      .select(['id', 'tmdb_id', 'imdb_id', 'cached_at', 'merged_into'])
      .where(isTmdbId ? 'tmdb_id' : 'id', '=', isTmdbId ? Number(id) : id)
      .executeTakeFirst(),
  );

  if (cached) {
    const { tmdb_id, imdb_id } = cached;
    if (tmdb_id !== null && Date.now() - Date.parse(cached.cached_at) > FRESH_FOR_MS) {
      refreshMovie(call, tmdb, { tmdb_id, imdb_id }).catch((error: Error) => {
        if (!(error instanceof TmdbUnavailable)) log.warn(`A refresh failed: ${error.message}`);
      });
    }
    return cached.merged_into ?? cached.id;
  }

  if (!isTmdbId || !tmdb.isConfigured) throw notFound('movie');
  const film = await tmdb.film(Number(id)).catch(() => {
    throw new Refusal(
      503,
      'tmdb_unreachable',
      'The movie database is unreachable. Try again soon.',
    );
  });
  if (!film) throw notFound('movie');
  return cacheFilm(call, film);
}
