import { sql } from 'kysely';
import { barcodeSpellings } from '../../../../src/utils/contract/tapes/barcode';
import type { EditionWithMovie } from '../../../../src/utils/contract/api/edition';
import { groupedBy, uniqueBy } from '../../../../src/utils/contract/common/groups';
import { isAmong } from '../../../http/sqlFunctions';
import { usableEditions } from '../../editions/readEdition';
import type { Candidate } from '../../movies/search/ranking';
import { titlesOf } from '../../movies/search/resemblance';
import { findInCatalog, type Searcher } from '../../movies/search/sources';
import type { SheetRow } from '../sheet/readRow';

/** What the catalog has for a row. */
export interface CatalogFinds {
  edition?: EditionWithMovie;
  byId?: Candidate;
  byBarcode: EditionWithMovie[];
  byTitle: Candidate[];
  /** Titles that were added by hand do not count. */
  filmsOnly: boolean;
}

function indexed<Item>(
  items: Item[],
  keysOf: (item: Item) => unknown[],
): (keys: unknown[]) => Item[] {
  const index = groupedBy(items, (item) => keysOf(item).filter(Boolean));
  return (keys) => [...new Set(keys.flatMap((key) => index.get(key) ?? []))];
}

/** Looks a whole batch up in two queries. The results are in the order of the rows. */
export async function lookUpInCatalog(
  searcher: Searcher,
  rows: SheetRow[],
  filmsOnly: boolean,
): Promise<CatalogFinds[]> {
  const titles = rows.map((row) => row.readings.flatMap((each) => each.whole));
  const spellings = rows.map(({ copy }) => (copy.barcode ? barcodeSpellings(copy.barcode) : []));
  const links = rows.map((row) => ({ tmdbId: row.tmdb_id, imdbId: row.imdb_id }));
  const found = await findInCatalog(searcher, titles.flat(), links);
  const movies = found.filter((movie) => !filmsOnly || movie.tmdb_id);
  const editions = await searcher.database.transaction(searcher.session, (db) =>
    usableEditions(
      db,
      sql`(${isAmong(
        'id',
        rows.flatMap((row) => row.edition_id ?? []),
      )} or barcode = any (${spellings.flat()}::text[]))`,
    ),
  );

  const moviesByTitle = indexed(movies, (movie) => titlesOf(movie).flatMap(({ whole }) => whole));
  const moviesById = indexed(movies, (movie) => [movie.tmdb_id, movie.imdb_id]);
  const foundBy = indexed(editions, ({ id, barcode }) => [id, barcode]);
  const editionsBy = (keys: unknown[]): EditionWithMovie[] =>
    uniqueBy(
      foundBy(keys).map(({ edition }) => edition),
      ({ id }) => id,
    );
  return rows.map((row, index) => ({
    edition: editionsBy([row.edition_id])[0],
    byId: moviesById([row.tmdb_id ?? row.imdb_id])[0],
    byBarcode: editionsBy(spellings[index] ?? []).filter(({ status }) => status !== 'rejected'),
    byTitle: moviesByTitle(titles[index] ?? []),
    filmsOnly,
  }));
}
