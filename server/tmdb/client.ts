import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import type { Config } from '../config';
import { CallThrottle, TmdbUnavailable } from './throttle';
import { type Film, type FilmPage, filmReply, findReply, searchReply } from './replies';

/** Every call throws TmdbUnavailable when there is no good answer in time. */
export interface FilmSource {
  isConfigured: boolean;
  search: (query: string, page: number, year?: number) => Promise<FilmPage>;
  /** Null when TMDB has no such film. */
  film: (tmdbId: number) => Promise<Film | null>;
  findByImdbId: (imdbId: string) => Promise<Film | null>;
}

export interface TmdbClient extends FilmSource {
  /** For a long job, whose calls queue behind people's. It starts afresh after an outage. */
  forJob: () => FilmSource;
  /** A line for the operator. */
  checkCredential: () => Promise<string>;
}

interface Asking {
  schema: z.ZodType;
  isQueued?: boolean;
}

const DEADLINE_MS = { direct: 2000, queued: 5000 };
const MOST_QUEUED_TRIES = 3;
const API_KEY = /^[0-9a-f]{32}$/i;
const REFUSED = 'TMDB refused TMDB_TOKEN. Search uses the catalog only until it is corrected.';

export function createTmdbClient(
  { token, baseUrl }: Config['tmdb'],
  log: FastifyBaseLogger,
): TmdbClient {
  const throttle = new CallThrottle();

  async function request(path: string, { schema, isQueued }: Asking, tries = 1): Promise<unknown> {
    if (!token) throw new TmdbUnavailable('not configured');
    if (isQueued) await throttle.waitInQueue();
    const signal = AbortSignal.timeout(DEADLINE_MS[isQueued ? 'queued' : 'direct']);
    if (!isQueued) await throttle.waitForTurn();

    const url = new URL(baseUrl + path);
    const headers: Record<string, string> = { accept: 'application/json' };
    if (API_KEY.test(token)) url.searchParams.set('api_key', token);
    else headers.authorization = `Bearer ${token}`;

    let status = 0;
    try {
      const response = await fetch(url, { headers, signal, redirect: 'error' });
      status = response.status;
      if (status === 429) throttle.rateLimited(response.headers.get('retry-after'));
      // Parsed whatever the status: a 404 in HTML is a proxy's, and must not mark a film as gone.
      const body: unknown = await response.json();
      if (status !== 404 && !response.ok) throw new Error();
      const value = status === 404 ? null : schema.parse(body);
      throttle.forgetFailures();
      return value;
    } catch {
      if (status === 429 && isQueued && tries < MOST_QUEUED_TRIES)
        return request(path, { schema, isQueued }, tries + 1);
      // The error itself is dropped, since it may quote the address, with its key and search term.
      throttle.failed();
      const reason =
        status === 401 ? REFUSED : `TMDB gave no usable answer (HTTP ${status || 'none'}).`;
      log.warn(reason);
      throw new TmdbUnavailable(reason);
    }
  }

  // The cache also shares a call that is in flight.
  const cache = new LRUCache<string, { value: unknown }, Asking>({
    max: 2000,
    ttl: 10 * 60_000,
    ignoreFetchAbort: true,
    fetchMethod: async (path, _, { context }) => ({ value: await request(path, context) }),
  });

  function filmSource(isQueued: boolean): FilmSource {
    const get = async <Value>(path: string, schema: z.ZodType<Value>): Promise<Value | null> =>
      (await cache.forceFetch(path, { context: { schema, isQueued } })).value as Value | null;
    return {
      isConfigured: token !== null,

      async search(query, page, year) {
        const parameters = new URLSearchParams({ query, page: `${page}`, include_adult: 'false' });
        if (year) parameters.set('year', `${year}`);
        const found = await get(`/search/movie?${parameters.toString()}`, searchReply);
        if (!found) throw new TmdbUnavailable('no search at this address');
        return found;
      },

      film: (tmdbId) =>
        get(`/movie/${z.int().parse(tmdbId)}?append_to_response=alternative_titles`, filmReply),

      async findByImdbId(imdbId) {
        const path = `/find/${encodeURIComponent(imdbId)}?external_source=imdb_id`;
        return (await get(path, findReply))?.[0] ?? null;
      },
    };
  }

  return {
    ...filmSource(false),

    forJob() {
      throttle.forgetFailures();
      return filmSource(true);
    },

    async checkCredential() {
      if (!token)
        return 'No TMDB_TOKEN is set: search covers the catalog and titles added by hand.';
      return request('/authentication', { schema: z.unknown() }).then(
        () => 'TMDB is connected.',
        (error: Error) => error.message,
      );
    },
  };
}
