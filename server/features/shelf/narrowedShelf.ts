import { sql } from 'kysely';
import type { Copy } from '../../../src/utils/contract/api/copy';
import { foldText } from '../../../src/utils/contract/titles/fold';
import type { Movie } from '../../../src/utils/contract/api/movie';
import type { Page, PageQuery } from '../../../src/utils/contract/api/paging';
import type { ShelfNarrowing } from '../../../src/utils/contract/api/shelf';
import { titleKeys } from '../../../src/utils/contract/titles/titleKeys';
import { searchedTitle, TitleMatcher } from '../../../src/utils/contract/titles/titleMatch';
import { readQuery } from '../../../src/utils/contract/titles/titleQuery';
import type { Transaction } from '../../db/viewer';
import { fetchPage, PAGED_DOCUMENT } from '../../http/paging';
import { callFunction, isAmong } from '../../http/sqlFunctions';
import { wordsQuery } from '../editions/searchEditions';

/** SQL finds the titles that might fit, and the same rules as everywhere else say which do. */
async function titlesFitting(db: Transaction, owner: string, text: string): Promise<string[]> {
  const readings = readQuery(text);
  const keys = readings.flatMap(({ whole, bare }) => [
    ...whole,
    bare.toSorted((a, b) => b.length - a.length)[0] ?? '',
  ]);
  const titles = (await callFunction(db, 'titles_on_shelf', owner, keys)) as Movie[];
  return readings.flatMap((reading) => {
    const matcher = new TitleMatcher(reading);
    return titles
      .filter(({ release_year }) => (reading.year ?? release_year) === release_year)
      .filter(({ title }) => matcher.match(searchedTitle(titleKeys(title))))
      .map(({ id }) => id);
  });
}

export async function narrowedShelf(
  db: Transaction,
  owner: string,
  query: PageQuery & ShelfNarrowing,
): Promise<Page<Copy>> {
  await callFunction(db, 'require_visible_shelf', owner);
  let copies = db
    .selectFrom('copy_documents as c')
    .select(PAGED_DOCUMENT)
    .where('owner_id', '=', owner);
  if (query.for_trade) copies = copies.where('for_trade', '=', true);
  if (query.wanted) {
    copies = copies.where(sql<boolean>`exists (
      select from wants w where w.movie_id = c.movie_id and (w.edition_id is null or w.edition_id = c.edition_id))`);
  }
  if (query.q) {
    copies =
      copies.where(sql<boolean>`(${isAmong('movie_id', await titlesFitting(db, owner, query.q))}
      or edition_id in (select editions_matching(${wordsQuery(foldText(query.q).split(' '))})))`);
  }
  return fetchPage(copies, query, (row) => row.document);
}
