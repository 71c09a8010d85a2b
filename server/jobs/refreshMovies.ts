import type { Operator } from '../db/operator';
import type { CallSql } from '../db/viewer';
import { refreshMovie } from '../features/movies/movieCache';
import type { TmdbClient } from '../tmdb/client';
import { TmdbUnavailable } from '../tmdb/throttle';
import type { Film } from '../tmdb/replies';

const GRACE = '30 days';
// TMDB's terms allow six months. The month between these two is for outages.
const REFRESH_AFTER = '150 days';
const KEEP_AT_MOST = '180 days';
const BATCH = 2000;

/** Drops cached films that nothing uses, and keeps the rest inside TMDB's limit. */
export async function refreshMovies(
  operator: Operator,
  tmdb: TmdbClient,
  stopping?: AbortSignal,
): Promise<void> {
  const call: CallSql = async (name, args) => {
    const placeholders = args.map((_, index) => `$${index + 1}`).join();
    const [row] = await operator.query<{ text: string }>(
      `select ${name}(${placeholders})::text as text`,
      args,
    );
    return row?.text ?? null;
  };
  const olderThan = `tmdb_id is not null and cached_at < now() - $1::interval`;

  await operator.query(
    `delete from movies m where ${olderThan}
     and not exists (select from private.movie_references where movie_id = m.id)`,
    [GRACE],
  );
  const due = await operator.query<Pick<Film, 'tmdb_id' | 'imdb_id'>>(
    `select tmdb_id, imdb_id from movies where ${olderThan} order by cached_at limit ${BATCH}`,
    [REFRESH_AFTER],
  );
  for (const movie of due) {
    if (stopping?.aborted) return;
    // While TMDB is failing, its client refuses at once, so going on costs nothing.
    await refreshMovie(call, tmdb, movie).catch((error) => {
      if (!(error instanceof TmdbUnavailable)) throw error;
    });
  }
  await operator.query(
    `select forget_tmdb_details(tmdb_id, false) from movies
     where ${olderThan} and (poster_path is not null or overview <> '' or other_titles <> '{}')`,
    [KEEP_AT_MOST],
  );
}
