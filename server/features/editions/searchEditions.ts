import type { EditionSearch, EditionSearchQuery } from '../../../src/utils/contract/api/edition';
import { cutKey, nameKey } from '../../../src/utils/contract/titles/editionKeys';
import { foldText } from '../../../src/utils/contract/titles/fold';
import type { Transaction } from '../../db/viewer';
import { countedPage } from '../../http/paging';
import { callFunction, isAmong } from '../../http/sqlFunctions';
import { usableEditions } from './readEdition';

/** A text-search query for editions with the start of each word, or of all of them run together. */
export function wordsQuery(words: string[]): string {
  // Folding leaves nothing that such a query treats specially.
  const starts = (some: string[]): string =>
    some.map((word) => `'${cutKey(word) || '-'}':*`).join(' & ');
  return `${starts(words)} | ${starts([words.join('')])}`;
}

export async function searchEditions(
  db: Transaction,
  query: EditionSearchQuery,
): Promise<EditionSearch> {
  const words = query.q ? wordsQuery(foldText(query.q).split(' ')) : null;
  const found = await callFunction(
    db,
    'search_editions',
    words,
    query.distributor ? nameKey(query.distributor) : null,
    query.cursor,
    query.limit + 1,
  );
  const { ids, ...counts } = found as Pick<EditionSearch, 'total' | 'owned'> & { ids: string[] };
  const editions = (await usableEditions(db, isAmong('id', ids))).sort(
    (a, b) => ids.indexOf(a.id) - ids.indexOf(b.id),
  );
  return {
    ...countedPage(
      editions.map(({ edition }) => edition),
      query,
    ),
    ...counts,
  };
}
