import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { barcodeSpellings } from '../../../src/utils/contract/tapes/barcode';
import type { BulkResult, FittingEditions } from '../../../src/utils/contract/api/bulk';
import type { Copy } from '../../../src/utils/contract/api/copy';
import { EDITION_FIELDS } from '../../../src/utils/contract/fields/editionFields';
import { columnOf } from '../../../src/utils/contract/fields/fieldTable';
import { groupedBy, uniqueBy } from '../../../src/utils/contract/common/groups';
import { LIMITS } from '../../../src/utils/contract/fields/limits';
import { standsFor } from '../../../src/utils/contract/api/movie';
import { newestFirst, type Page, type PageQuery } from '../../../src/utils/contract/api/paging';
import {
  detailsOfCopy,
  editionsDescribedBy,
  sharedMark,
} from '../../../src/utils/contract/tapes/sameEdition';
import type { Transaction } from '../../db/viewer';
import { fetchPage, PAGED_DOCUMENT } from '../../http/paging';
import { Refusal } from '../../http/refusal';
import { isAmong } from '../../http/sqlFunctions';
import { usableEditions } from '../editions/readEdition';
import { setMany } from './bulkEdits';
import { lockOwnCopies, ownCopies } from './copies';

const MOST_FITTING = 5;

export function unidentifiedCopies(
  db: Transaction,
  owner: string,
  query: PageQuery,
): Promise<Page<Copy>> {
  const copies = db
    .selectFrom('copy_documents')
    .select(PAGED_DOCUMENT)
    .where('owner_id', '=', owner);
  return fetchPage(copies.where('edition_id', 'is', null), query, (row) => row.document);
}

/** The catalog's editions that these copies could be, for each that has any. */
export async function findFitting(db: Transaction, copies: Copy[]): Promise<FittingEditions[]> {
  const open = copies.filter((copy) => !copy.edition && (copy.barcode ?? copy.edition_hint));
  const spellings = open.map(({ barcode }) => (barcode ? barcodeSpellings(barcode) : []));
  const ofFilms = isAmong(
    'movie_id',
    open.map(({ movie }) => movie.id),
  );
  const editions = await usableEditions(
    db,
    sql`status <> 'rejected' and (${ofFilms} or barcode = any (${spellings.flat()}::text[]))`,
  );
  const index = groupedBy(editions, ({ edition, barcode }) => [edition.movie_id, barcode]);

  return open.flatMap((copy, at) => {
    const near = new Set(
      [copy.movie.id, ...(spellings[at] ?? [])].flatMap((key) => index.get(key) ?? []),
    );
    const byMark = groupedBy(near, ({ edition, barcode }) => [
      sharedMark(detailsOfCopy(copy), { ...edition, barcode }),
    ]);
    const numbered = byMark.get('barcode') ?? byMark.get('catalog_number');
    const found = numbered ?? byMark.get('distributor') ?? [];
    const fitting = uniqueBy(
      found.map(({ edition }) => edition),
      ({ id }) => id,
    );
    const [first, another] = fitting;
    if (!first) return [];
    const is_sure = !!numbered && !another && standsFor(copy.movie, first.movie);
    return { copy_id: copy.id, editions: fitting.slice(0, MOST_FITTING), is_sure };
  });
}

/** Submits the editions that these copies describe. One that has or fits an edition by now is passed over. */
export async function submitEditionsOf(db: Transaction, ids: string[]): Promise<BulkResult> {
  await lockOwnCopies(db, ids);
  const copies = (await ownCopies(db, 'id', ids)).sort(newestFirst);
  const fitted = new Set((await findFitting(db, copies)).map(({ copy_id }) => copy_id));
  const submissions = editionsDescribedBy(
    copies.filter(({ id, edition }) => !edition && !fitted.has(id)),
  );
  if (submissions.length > LIMITS.editionsAtOnce)
    throw new Refusal(
      400,
      'invalid',
      `Submit ${LIMITS.editionsAtOnce} editions at a time, at most.`,
    );
  if (submissions.length === 0) return { count: 0 };

  const made = submissions.map((each) => ({ ...each, edition_id: randomUUID() }));
  const blank = columnOf(EDITION_FIELDS, 'default');
  await db
    .insertInto('editions')
    .values(
      made.map(({ edition_id, details, copies: [{ movie }] }) => ({
        ...blank,
        ...details,
        id: edition_id,
        movie_id: movie.id,
      })),
    )
    .execute();
  await setMany(
    db,
    made.flatMap(({ edition_id, copies }) => copies.map(({ id }) => ({ id, edition_id }))),
  );
  return { count: made.length };
}
