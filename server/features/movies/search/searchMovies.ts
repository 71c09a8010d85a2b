import type * as z from 'zod';
import { uniqueBy } from '../../../../src/utils/contract/common/groups';
import { readLoosely } from '../../../../src/utils/contract/titles/looseTitle';
import type {
  FoundMovie,
  MovieSearch,
  movieSearchQuery,
} from '../../../../src/utils/contract/api/movieSearch';
import type { Reading } from '../../../../src/utils/contract/titles/titleQuery';
import type { FilmPage } from '../../../tmdb/replies';
import { TmdbUnavailable } from '../../../tmdb/throttle';
import { readLink } from './links';
import { type Candidate, isStrong, rank } from './ranking';
import {
  asCandidate,
  findInCatalog,
  followLink,
  searchCatalog,
  type Searcher,
  searchSets,
  searchTmdb,
} from './sources';

const PAGE_SIZE = 20;
const NOTHING: FilmPage = { films: [], totalPages: 0 };

type Query = z.output<typeof movieSearchQuery>;
type RowDetails = Record<string, Pick<FoundMovie, 'overview' | 'on_shelf'> | undefined>;

async function askProvider(
  { tmdb }: Searcher,
  { q, page, source }: Query,
): Promise<FilmPage & Pick<MovieSearch, 'provider'>> {
  if (!tmdb.isConfigured) return { ...NOTHING, provider: 'not_configured' };
  if (source === 'catalog') return { ...NOTHING, provider: 'not_asked' };
  try {
    const link = readLink(q);
    if (!link) return { ...(await searchTmdb(tmdb, q, page)), provider: 'ok' };
    const film = page === 1 && (await followLink(tmdb, link));
    return { films: film ? [film] : [], totalPages: 1, provider: 'ok' };
  } catch (error) {
    if (error instanceof TmdbUnavailable) return { ...NOTHING, provider: 'unreachable' };
    throw error;
  }
}

async function filmsInCatalog(searcher: Searcher, readings: Reading[]): Promise<Candidate[]> {
  const [titled, sets] = await Promise.all([
    searchCatalog(searcher, readings),
    searchSets(searcher, readings),
  ]);
  const ranked = [...titled, ...rank(sets, readings)].sort((a, b) => b.score - a.score);
  return uniqueBy(
    ranked.map(({ movie }) => movie),
    ({ id }) => id,
  );
}

/** Page n merges the catalog's nth twenty with TMDB's nth page. */
export async function searchMovies(searcher: Searcher, query: Query): Promise<MovieSearch> {
  const link = readLink(query.q);
  const readings = readLoosely(query.q);
  const [catalog, { films, totalPages, provider }] = await Promise.all([
    link ? findInCatalog(searcher, [], [link]) : filmsInCatalog(searcher, readings),
    askProvider(searcher, query),
  ]);

  // TMDB also finds films by titles that the catalog does not know, so some may be cached already.
  const listed = new Set(catalog.map((movie) => movie.tmdb_id));
  const fresh = films.filter((film) => !listed.has(film.tmdb_id));
  const links = fresh.map((film) => ({ tmdbId: film.tmdb_id }));
  const cached = links.length > 0 ? await findInCatalog(searcher, [], links) : [];

  const end = query.page * PAGE_SIZE;
  const movies: (Candidate & { overview?: string })[] = [
    ...catalog.slice(end - PAGE_SIZE, end),
    ...fresh.map((film) => cached.find((m) => m.tmdb_id === film.tmdb_id) ?? asCandidate(film)),
  ];
  const ids = movies.flatMap((movie) => movie.id ?? []);
  const json = await searcher.database.call(searcher.session, 'search_row_details', [ids]);
  const details = JSON.parse(json as string) as RowDetails;

  return {
    items: rank(movies, readings).map((ranked) => ({
      overview: '',
      on_shelf: false,
      ...ranked.movie,
      ...details[ranked.movie.id ?? ''],
      strong_match: link !== null || isStrong(ranked),
    })),
    catalog_only: provider !== 'ok',
    provider,
    next_page:
      catalog.length > end || query.page < Math.min(totalPages, 500) ? query.page + 1 : null,
  };
}
