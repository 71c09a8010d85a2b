import type { Edition } from '../../../../src/utils/contract/api/edition';
import { containedTitles } from '../../../../src/utils/contract/tapes/editionDetails';
import { foldText } from '../../../../src/utils/contract/titles/fold';
import { uniqueBy } from '../../../../src/utils/contract/common/groups';
import { type LooseReading, readLoosely } from '../../../../src/utils/contract/titles/looseTitle';
import { titleKeys } from '../../../../src/utils/contract/titles/titleKeys';
import { ALIKE } from '../../../../src/utils/contract/titles/titleLikeness';
import { searchedTitle, TitleMatcher } from '../../../../src/utils/contract/titles/titleMatch';
import { type Reading, reading, readQuery } from '../../../../src/utils/contract/titles/titleQuery';
import type { Caller } from '../../../db/viewer';
import type { FilmSource } from '../../../tmdb/client';
import type { Film, FilmPage } from '../../../tmdb/replies';
import { wordsQuery } from '../../editions/searchEditions';
import type { Link } from './links';
import { asQuery, otherQueries } from './otherQueries';
import { type Candidate, isStrong, LOOSE, rank, type Ranked } from './ranking';
import { resemblanceTo } from './resemblance';

/** Who is searching, and where. */
export interface Searcher extends Caller {
  tmdb: FilmSource;
}

const WEAKEST_SHOWN = LOOSE / 2;
const MOST_REWORDINGS = 4;

async function candidates(json: Promise<string | null>): Promise<Candidate[]> {
  const found = JSON.parse((await json) as string) as Candidate[];
  // A fixed order, so that pages of equally good matches never overlap.
  return found.sort((a, b) => a.title.length - b.title.length || (`${a.id}` < `${b.id}` ? -1 : 1));
}

export function findInCatalog(
  { database, session }: Searcher,
  keys: string[],
  links: Link[],
): Promise<Candidate[]> {
  const tmdbIds = links.flatMap((link) => link.tmdbId ?? []);
  const imdbIds = links.flatMap((link) => link.imdbId ?? []);
  return candidates(database.call(session, 'find_movies', [keys, tmdbIds, imdbIds]));
}

/** If nothing is close, it looks further, unless only `close` matches are wanted. */
export async function searchCatalog(
  { database, session }: Searcher,
  readings: Reading[],
  reach: 'close' | 'far' = 'far',
): Promise<Ranked[]> {
  const keys = [...new Set(readings.flatMap((each) => each.whole))];
  let found = await candidates(database.call(session, 'search_movies', [keys, false]));
  let ranked = rank(found, readings);
  if (reach === 'far' && !ranked.some(isStrong)) {
    const loose = await candidates(
      database.call(session, 'search_movies', [readings.at(-1)?.whole ?? [], true]),
    );
    found = uniqueBy([...found, ...loose], ({ id }) => id);
    ranked = rank(found, readings);
  }
  return ranked.filter(({ match }) => match >= WEAKEST_SHOWN);
}

/** Films that share a tape with one whose title fits, each with that title among its own. */
export async function searchSets(
  { database, session }: Searcher,
  readings: Reading[],
): Promise<(Candidate & { also_contains: string })[]> {
  const core = readings.at(-1) as Reading;
  const longest = core.bare.toSorted((a, b) => b.length - a.length).slice(0, 1);
  const { sets, movies } = JSON.parse(
    (await database.call(session, 'movies_containing', [
      wordsQuery(longest.map(foldText)),
    ])) as string,
  ) as {
    sets: Pick<Edition, 'movie_id' | 'also_contains'>[];
    movies: Candidate[];
  };
  const matcher = new TitleMatcher(core);
  return movies.flatMap((movie) => {
    const title = sets
      .filter(({ movie_id }) => movie_id === movie.id)
      .flatMap(containedTitles)
      .find((each) => matcher.match(searchedTitle(titleKeys(each))));
    return title
      ? { ...movie, also_contains: title, other_titles: [title, ...movie.other_titles] }
      : [];
  });
}

/** With a year, TMDB is also asked without it, since the year on a box is often not the film's. */
async function askTmdb(tmdb: FilmSource, readings: Reading[], page: number): Promise<FilmPage> {
  const pages = await Promise.all(
    readings.flatMap(({ title, year }) => {
      const query = asQuery(title);
      const narrowed = year !== null && page === 1 ? [tmdb.search(query, 1, year)] : [];
      return [...narrowed, tmdb.search(query, page)];
    }),
  );
  const films = new Map(pages.flatMap((each) => each.films).map((film) => [film.tmdb_id, film]));
  return { films: [...films.values()], totalPages: Math.max(...pages.map((p) => p.totalPages)) };
}

/** When the text finds nothing as it is, a few other wordings are tried, for films that resemble it. */
export async function searchTmdb(tmdb: FilmSource, text: string, page: number): Promise<FilmPage> {
  const asTyped = await askTmdb(tmdb, readQuery(text), page);
  if (asTyped.films.length > 0 || page > 1) return asTyped;

  const readings = readLoosely(text);
  const { title, year } = readings.at(-1) as LooseReading;
  const resemblance = resemblanceTo(readings);
  const queries = otherQueries(readings).filter((query) => query !== asQuery(text));
  for (const query of queries.slice(0, MOST_REWORDINGS)) {
    const found = await askTmdb(tmdb, [reading(query, year)], 1);
    const films = found.films.filter(
      (film) => query === asQuery(title) || resemblance(film) >= ALIKE,
    );
    if (films.length > 0) return { films, totalPages: 1 };
  }
  return asTyped;
}

export function followLink(tmdb: FilmSource, { tmdbId, imdbId = '' }: Link): Promise<Film | null> {
  return tmdbId ? tmdb.film(tmdbId) : tmdb.findByImdbId(imdbId);
}

export const asCandidate = (film: Film): Candidate & Film => ({
  ...film,
  id: null,
  edition_count: 0,
});
