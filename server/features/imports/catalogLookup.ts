import { sql } from 'kysely';
import { barcodeSpellings } from '../../../src/utils/contract/barcode';
import type { EditionWithMovie } from '../../../src/utils/contract/edition';
import { titleKeys } from '../../../src/utils/contract/titleKeys';
import type { Candidate } from '../movies/search/ranking';
import { findInCatalog, type Searcher } from '../movies/search/sources';
import { readingsOf } from './chooseFilm';
import type { SheetRow } from './sheet/readRow';

/** What the catalog has for a row. */
export interface Known {
  edition?: EditionWithMovie;
  byId?: Candidate;
  byBarcode: EditionWithMovie[];
  byTitle: Candidate[];
}

function indexed<Item>(
  items: Item[],
  keysOf: (item: Item) => unknown[],
): (keys: unknown[]) => Item[] {
  const index = new Map<unknown, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item))
      if (key != null && !index.get(key)?.push(item)) index.set(key, [item]);
  }
  return (keys) => [...new Set(keys.flatMap((key) => index.get(key) ?? []))];
}

/** Looks a whole batch up in two queries. The results are in the order of the rows. */
export async function lookUpInCatalog(searcher: Searcher, rows: SheetRow[]): Promise<Known[]> {
  const titles = rows.map((row) => readingsOf(row).flatMap((each) => each.whole));
  const spellings = rows.map(({ copy }) =>
    copy.edition_hint?.barcode ? barcodeSpellings(copy.edition_hint.barcode) : [],
  );
  const links = rows.map((row) => ({ tmdbId: row.tmdb_id, imdbId: row.imdb_id }));
  const movies = await findInCatalog(searcher, titles.flat(), links);
  const editions = await searcher.database.transaction(searcher.session, (db) =>
    db
      .selectFrom('edition_documents')
      .select('with_movie')
      .where('usable', '=', true)
      .where(
        sql<boolean>`(id = any (${rows.flatMap((row) => row.edition_id ?? [])}::uuid[])
          or barcode = any (${spellings.flat()}::text[]))`,
      )
      .execute(),
  );

  const moviesByTitle = indexed(movies, (movie) =>
    [movie.title, ...movie.other_titles].flatMap((title) => titleKeys(title).whole),
  );
  const moviesById = indexed(movies, (movie) => [movie.tmdb_id, movie.imdb_id]);
  const editionsBy = indexed(
    editions.map((row) => row.with_movie),
    (edition) => [edition.id, edition.barcode],
  );
  return rows.map((row, index) => ({
    edition: editionsBy([row.edition_id])[0],
    byId: moviesById([row.tmdb_id ?? row.imdb_id])[0],
    byBarcode: editionsBy(spellings[index] ?? []).filter(({ status }) => status !== 'rejected'),
    byTitle: moviesByTitle(titles[index] ?? []),
  }));
}
