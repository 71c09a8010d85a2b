import type { EditionWithMovie } from '../../../../src/utils/contract/api/edition';
import { groupedBy } from '../../../../src/utils/contract/common/groups';
import type { RowOption } from '../../../../src/utils/contract/api/imports';
import { plainest } from '../../../../src/utils/contract/titles/looseTitle';
import type { Movie } from '../../../../src/utils/contract/api/movie';
import type { CallSql } from '../../../db/viewer';
import type { Film } from '../../../tmdb/replies';
import { TmdbUnavailable } from '../../../tmdb/throttle';
import { cacheFoundFilm } from '../../movies/movieCache';
import type { Candidate } from '../../movies/search/ranking';
import { asCandidate, followLink, type Searcher } from '../../movies/search/sources';
import {
  choiceAmong,
  editionOption,
  filmOption,
  type KnownFilm,
  NEW_TITLE,
  type Outcome,
} from '../outcome';
import { readingOf } from '../rowCopy';
import type { SheetRow } from '../sheet/readRow';
import type { CatalogFinds } from './catalogLookup';
import { hasTitle, isOldEnough } from './chooseFilm';
import { findFilm } from './findFilm';

const WAITING: Outcome = {
  state: 'waiting',
  reason: 'The movie database was unreachable. Try again later.',
};

/** What a row's id or barcode points to. */
interface Lead {
  by: string;
  film: Candidate;
  editions: EditionWithMovie[];
}

const candidateOf = (movie: Movie): Candidate => ({
  ...movie,
  imdb_id: null,
  other_titles: [],
  edition_count: 1,
});

/** The film as the catalog has it, where it may have come straight from TMDB. */
async function inCatalog({ database, session }: Searcher, film: Candidate): Promise<KnownFilm> {
  const call: CallSql = (name, args) => database.call(session, name, args);
  return { ...film, id: film.id ?? (await cacheFoundFilm(call, film as Candidate & Film)) };
}

async function filmWithId(
  { tmdb }: Searcher,
  row: SheetRow,
  finds: CatalogFinds,
): Promise<Candidate | undefined> {
  if (finds.byId || !tmdb.isConfigured || !(row.tmdb_id ?? row.imdb_id)) return finds.byId;
  const film = await followLink(tmdb, { tmdbId: row.tmdb_id, imdbId: row.imdb_id });
  if (!film) return undefined;
  return asCandidate(row.tmdb_id ? film : { ...film, imdb_id: row.imdb_id ?? null });
}

async function leadsOf(searcher: Searcher, row: SheetRow, finds: CatalogFinds): Promise<Lead[]> {
  const filmOf = ({ movie }: EditionWithMovie): Candidate =>
    finds.byTitle.find(({ id }) => id === movie.id) ?? candidateOf(movie);
  if (finds.edition)
    return [{ by: 'edition id', film: filmOf(finds.edition), editions: [finds.edition] }];

  // An exported row that names no edition is a copy that was not identified.
  const byFilm = groupedBy(row.isExported ? [] : finds.byBarcode, ({ movie_id }) => [movie_id]);
  const film = await filmWithId(searcher, row, finds);
  if (film) return [{ by: 'id', film, editions: byFilm.get(film.id ?? '') ?? [] }];
  return [...byFilm.values()].map((editions) => ({
    by: 'barcode',
    film: filmOf(editions[0] as EditionWithMovie),
    editions,
  }));
}

const optionsOf = ({ film, editions }: Lead): RowOption[] =>
  editions.length > 0 ? editions.map(editionOption) : [filmOption(film)];

async function follow(searcher: Searcher, leads: Lead[]): Promise<Outcome> {
  const options = leads.flatMap(optionsOf);
  if (options.length > 1) return choiceAmong('Several editions have this barcode.', options);
  const { film, editions } = leads[0] as Lead;
  return { state: 'matched', movie: await inCatalog(searcher, film), edition: editions[0] };
}

/** An id or a barcode is believed only as far as the row's own title and years bear it out. */
async function byLeads(
  searcher: Searcher,
  row: SheetRow,
  finds: CatalogFinds,
  leads: Lead[],
): Promise<Outcome> {
  const possible = leads.filter(({ film }) => row.isExported || isOldEnough(film, row));
  const named = possible.filter(({ film }) => row.readings.some((each) => hasTitle(film, each)));
  const year = row.year ?? plainest(row.readings).year;
  const agreeing = named.filter(({ film }) => [null, film.release_year].includes(year));
  if (agreeing.length > 0) return follow(searcher, agreeing);

  const { films, isCertain, offers } = await findFilm(searcher, row, finds);
  const isOther = (movie: Candidate): boolean =>
    !leads.some(({ film }) =>
      movie.tmdb_id ? film.tmdb_id === movie.tmdb_id : film.id === movie.id,
    );
  const hasRival = films.length > 0 && films.every((movie) => movie.tmdb_id && isOther(movie));
  if (named.length > 0 && !(hasRival && isCertain)) return follow(searcher, named);

  const shortened = possible.filter(({ film }) => readingOf(row, film));
  if (shortened.length > 0 && !hasRival) return follow(searcher, shortened);
  return choiceAmong(`Its ${leads[0]?.by} belongs to a film with another title or year.`, [
    ...films.filter(isOther).slice(0, 2).map(filmOption),
    ...leads.flatMap(optionsOf),
    ...offers
      .filter((movie) => isOther(movie) && !films.slice(0, 2).includes(movie))
      .map(filmOption),
  ]);
}

async function byTitle(searcher: Searcher, row: SheetRow, finds: CatalogFinds): Promise<Outcome> {
  const { films, isSure, isCertain, offers } = await findFilm(searcher, row, finds);
  const [film, another] = films;
  const isContradicted =
    (row.imdb_id && (!isCertain || (film?.imdb_id ?? row.imdb_id) !== row.imdb_id)) ||
    (row.tmdb_id && !isCertain);
  if (film && isSure && !isContradicted)
    return { state: 'matched', movie: await inCatalog(searcher, film) };

  let reason = another
    ? 'Several films have this title.'
    : 'No film has quite this title and year.';
  if (isContradicted) reason = 'No film was found with its id.';
  return offers.length > 0 ? choiceAmong(reason, offers.map(filmOption)) : NEW_TITLE;
}

/** A title that this app exported is exact, so nothing is guessed for it. */
function asExported(row: SheetRow, finds: CatalogFinds): Outcome {
  const same = finds.byTitle.find(
    (movie) => !movie.tmdb_id && movie.title === row.title && movie.release_year === row.year,
  );
  return same ? { state: 'matched', movie: same as KnownFilm } : NEW_TITLE;
}

/** By our edition id, TMDB id, IMDb id or barcode, and then by title and year. */
export async function matchRow(
  searcher: Searcher,
  row: SheetRow,
  finds: CatalogFinds,
): Promise<Outcome> {
  try {
    const leads = await leadsOf(searcher, row, finds);
    if (leads.length > 0) return await byLeads(searcher, row, finds, leads);
    return row.isExported ? asExported(row, finds) : await byTitle(searcher, row, finds);
  } catch (error) {
    if (error instanceof TmdbUnavailable) return WAITING;
    throw error;
  }
}
