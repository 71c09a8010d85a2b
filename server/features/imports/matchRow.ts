import type { Edition, EditionWithMovie } from '../../../src/utils/contract/edition';
import type { RowOption, RowState } from '../../../src/utils/contract/imports';
import { TmdbUnavailable } from '../../tmdb/throttle';
import type { Film } from '../../tmdb/replies';
import { cacheFilm } from '../movies/movieCache';
import { type Candidate, isStrong, rank } from '../movies/search/ranking';
import {
  asCandidate,
  findInCatalog,
  followLink,
  searchCatalog,
  type Searcher,
  searchTmdb,
} from '../movies/search/sources';
import type { Known } from './catalogLookup';
import { filmsFitting, readingsOf } from './chooseFilm';
import type { SheetRow } from './sheet/readRow';

export interface Outcome {
  state: RowState;
  movie_id?: string;
  edition?: Edition;
  reason?: string;
  options?: RowOption[];
}

const MOST_OPTIONS = 8;
const NEW_TITLE: Outcome = { state: 'matched' };
const WAITING: Outcome = {
  state: 'waiting',
  reason: 'The movie database was unreachable. Try again later.',
};

const ofEdition = (edition: Edition): Outcome => ({
  state: 'matched',
  movie_id: edition.movie_id,
  edition,
});

function choiceOf(reason: string, films: Candidate[]): Outcome {
  const options = films
    .slice(0, MOST_OPTIONS)
    .map(({ id, tmdb_id, title, release_year, poster_path }) => ({
      movie: { id: id ?? `${tmdb_id}`, tmdb_id, title, release_year, poster_path },
      edition: null,
    }));
  return { state: 'needs_choice', reason, options };
}

function amongEditions(editions: EditionWithMovie[]): Outcome | null {
  const [only, another] = editions;
  if (!another) return only ? ofEdition(only) : null;
  const options = editions
    .slice(0, MOST_OPTIONS)
    .map(({ movie, ...edition }) => ({ movie, edition }));
  return { state: 'needs_choice', reason: 'Several editions have this barcode.', options };
}

/** The catalog id of a film that may have come straight from TMDB. */
async function catalogId(
  searcher: Searcher,
  film: Candidate | (Candidate & Film),
): Promise<string> {
  if (film.id) return film.id;
  const [cached] = await findInCatalog(searcher, [], [{ tmdbId: film.tmdb_id as number }]);
  return (
    cached?.id ??
    cacheFilm((name, args) => searcher.database.call(searcher.session, name, args), film as Film)
  );
}

async function byIds(searcher: Searcher, row: SheetRow, known: Known): Promise<string | null> {
  if (known.byId) return known.byId.id;
  if (!searcher.tmdb.isConfigured || !(row.tmdb_id ?? row.imdb_id)) return null;
  const film = await followLink(searcher.tmdb, { tmdbId: row.tmdb_id, imdbId: row.imdb_id });
  return (
    film &&
    catalogId(searcher, asCandidate({ ...film, imdb_id: film.imdb_id ?? row.imdb_id ?? null }))
  );
}

async function byTitle(searcher: Searcher, row: SheetRow, known: Known): Promise<Outcome> {
  const readings = readingsOf(row);
  let fit = filmsFitting(known.byTitle, readings);
  let fromTmdb: Candidate[] = [];
  // The catalog's only film of that name need not be the only one there is.
  if (!fit.isCertain && searcher.tmdb.isConfigured) {
    const { films } = await searchTmdb(searcher.tmdb, readings, 1);
    fromTmdb = films
      .filter((film) => !known.byTitle.some((movie) => movie.tmdb_id === film.tmdb_id))
      .map(asCandidate);
    fit = filmsFitting([...known.byTitle, ...fromTmdb], readings);
  }
  const [only, another] = fit.films;
  if (another) return choiceOf('Several films have this title.', fit.films);
  if (only) return { state: 'matched', movie_id: await catalogId(searcher, only) };

  const close = (await searchCatalog(searcher, readings, 'close'))
    .filter(isStrong)
    .map(({ movie }) => movie);
  const others = fromTmdb.filter((film) => !close.some((movie) => movie.tmdb_id === film.tmdb_id));
  const near = rank([...close, ...others], readings).map(({ movie }) => movie);
  return near.length > 0 ? choiceOf('No film has quite this title and year.', near) : NEW_TITLE;
}

/** A row of our own export says exactly what it is, so nothing is guessed for it. */
async function asExported(searcher: Searcher, row: SheetRow, known: Known): Promise<Outcome> {
  const same = known.byTitle.find(
    (movie) => !movie.tmdb_id && movie.title === row.title && movie.release_year === row.year,
  );
  const movie_id = (await byIds(searcher, row, known)) ?? same?.id;
  return movie_id ? { state: 'matched', movie_id } : NEW_TITLE;
}

/** By our edition id, TMDB id, IMDb id, barcode, then title and year. */
export async function matchRow(
  searcher: Searcher,
  row: SheetRow,
  known: Known,
  isOwnExport: boolean,
): Promise<Outcome> {
  try {
    if (known.edition) return ofEdition(known.edition);
    if (isOwnExport) return await asExported(searcher, row, known);

    const movie_id = await byIds(searcher, row, known);
    if (movie_id) {
      const editions = known.byBarcode.filter((edition) => edition.movie_id === movie_id);
      return amongEditions(editions) ?? { state: 'matched', movie_id };
    }
    // Where releases share a barcode, the title may settle it.
    const titled = known.byBarcode.filter((edition) =>
      known.byTitle.some(({ id }) => id === edition.movie_id),
    );
    return (
      amongEditions(titled) ??
      amongEditions(known.byBarcode) ??
      (await byTitle(searcher, row, known))
    );
  } catch (error) {
    if (error instanceof TmdbUnavailable) return WAITING;
    throw error;
  }
}
