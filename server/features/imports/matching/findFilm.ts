import { plainest } from '../../../../src/utils/contract/titles/looseTitle';
import { titleKeys } from '../../../../src/utils/contract/titles/titleKeys';
import { numbersIn } from '../../../../src/utils/contract/titles/titleLikeness';
import type { FilmPage } from '../../../tmdb/replies';
import { asQuery, otherQueries } from '../../movies/search/otherQueries';
import { type Candidate, isStrong } from '../../movies/search/ranking';
import { asCandidate, searchCatalog, type Searcher } from '../../movies/search/sources';
import type { SheetRow } from '../sheet/readRow';
import type { CatalogFinds } from './catalogLookup';
import { filmsFitting, filmsToOffer, type Fit } from './chooseFilm';

export interface Finding extends Fit {
  /** Best first. */
  offers: Candidate[];
}

const MOST_CALLS = 5;
// A film this close is the one, or nothing is: fewer words would only find worse.
const CLOSE_ENOUGH = 0.85;

/** Asks TMDB for a row's title, and then in other words, until something fits. */
async function askTmdb(
  { tmdb }: Searcher,
  row: SheetRow,
  found: Candidate[],
  vouchedFor: Set<unknown>,
): Promise<void> {
  const first = asQuery(plainest(row.readings).title);
  const year = row.readings.at(-1)?.year ?? row.year ?? row.copy.edition_hint?.release_year;
  let calls = 0;

  async function ask(query: string, page: number, year?: number): Promise<FilmPage> {
    calls++;
    const reply = await tmdb.search(query, page, year);
    for (const film of reply.films)
      if (!found.some((movie) => movie.tmdb_id === film.tmdb_id)) found.push(asCandidate(film));
    return reply;
  }

  for (const query of new Set([first, ...otherQueries(row.readings)])) {
    if (calls >= MOST_CALLS) return;
    const { films, totalPages } = await ask(query, 1);
    if (query === first) for (const film of films) vouchedFor.add(film.tmdb_id);

    // A short title is lost among longer ones, and its namesakes with it.
    const isCrowded = totalPages > 1 && row.readings.some(({ title }) => asQuery(title) === query);
    const further: [page: number, year?: number][] = year
      ? [[1, year], [1, year - 1], [2]]
      : [[2], [3]];
    for (const [page, year] of isCrowded ? further : []) {
      if (page <= totalPages && !filmsFitting(found, row).isCertain) await ask(query, page, year);
    }
    const [best] = filmsToOffer(found, row, vouchedFor);
    if (
      filmsFitting(found, row).isSure ||
      (best && best.resemblance >= CLOSE_ENOUGH && !first.includes('#'))
    )
      return;
  }
}

/** Looks for a row's film by its title and years, in the catalog and then at TMDB. */
export async function findFilm(
  searcher: Searcher,
  row: SheetRow,
  finds: CatalogFinds,
): Promise<Finding> {
  const found = [...finds.byTitle];
  const vouchedFor = new Set();
  // The catalog's only film of that name need not be the only one there is.
  if (!filmsFitting(found, row).isCertain && searcher.tmdb.isConfigured) {
    await askTmdb(searcher, row, found, vouchedFor);
  }
  if (filmsFitting(found, row).films.length === 0) {
    const close = (await searchCatalog(searcher, row.readings, 'close')).filter(isStrong);
    const isNew = ({ id, tmdb_id }: Candidate): boolean =>
      !found.some((movie) => (tmdb_id ? movie.tmdb_id === tmdb_id : movie.id === id));
    // A collector's own "Wrestlemania 5" is no reason to ask about "Wrestlemania 6".
    const mayBeMeant = (movie: Candidate): boolean =>
      !!movie.tmdb_id ||
      (!finds.filmsOnly && numbersIn(titleKeys(movie.title)) === numbersIn(plainest(row.readings)));
    found.push(
      ...close.map(({ movie }) => movie).filter((movie) => isNew(movie) && mayBeMeant(movie)),
    );
  }
  return {
    ...filmsFitting(found, row),
    offers: filmsToOffer(found, row, vouchedFor).map(({ movie }) => movie),
  };
}
