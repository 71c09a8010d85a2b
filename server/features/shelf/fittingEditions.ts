import { sql } from 'kysely';
import type { FittingEditions } from '../../../src/utils/contract/api/bulk';
import type { Edition } from '../../../src/utils/contract/api/edition';
import { standsFor } from '../../../src/utils/contract/api/movie';
import type { Page, PageQuery } from '../../../src/utils/contract/api/paging';
import { groupedBy, uniqueBy } from '../../../src/utils/contract/common/groups';
import {
  EDITION_FIELD_NAMES,
  type EditionFields,
} from '../../../src/utils/contract/fields/editionFields';
import { barcodeSpellings } from '../../../src/utils/contract/tapes/barcode';
import type { Details } from '../../../src/utils/contract/tapes/editionDetails';
import {
  detailsOfCopy,
  disagree,
  type Mark,
  MARKS,
  marksOf,
  MOST_COMPARED,
  sharedMark,
  type Unidentified,
} from '../../../src/utils/contract/tapes/sameEdition';
import { nameKey } from '../../../src/utils/contract/titles/editionKeys';
import type { Caller, Transaction } from '../../db/viewer';
import { fetchPage, PAGED_DOCUMENT } from '../../http/paging';
import { isAmong } from '../../http/sqlFunctions';
import { usableEditions } from '../editions/readEdition';
import { IS_OWN } from './ownCopies';

const MOST_FITTING = 5;
// Beyond what a real shelf meets. Those that share a number are read first.
const MOST_CANDIDATES = 3000;

type Open = Unidentified & { id: string };

export interface Fit<Item> {
  copy: Item;
  /** Those that agree with it come first. */
  editionIds: string[];
  mark: Mark;
  agreeing: number;
}

/** The usable editions that share a barcode with one of these descriptions, or a film and another mark. */
async function candidatesFor(
  db: Transaction,
  said: Details[],
  films: string[],
): Promise<(EditionFields & Pick<Edition, 'id' | 'movie_id'>)[]> {
  const keysOf = (name: 'catalog_number' | 'distributor'): string[] =>
    [...new Set(said.map((each) => nameKey(each[name])))].filter(Boolean);
  const spellings = [
    ...new Set(said.flatMap(({ barcode }) => (barcode ? barcodeSpellings(barcode) : []))),
  ];
  const hasNumber = sql<boolean>`barcode = any (${spellings}::text[]) or (${isAmong('movie_id', films)} and number_key = any (${keysOf('catalog_number')}::text[]))`;
  const near = await db
    .selectFrom('editions')
    .select(['id', 'movie_id', 'merged_into', ...EDITION_FIELD_NAMES])
    .where(
      sql<boolean>`(status in ('approved', 'merged')
      or (status = 'pending' and id in (select edition_id from edition_submissions where created_by = (select viewer_id()))))`,
    )
    .where(
      sql<boolean>`(${hasNumber} or (${isAmong('movie_id', films)} and distributor_key = any (${keysOf('distributor')}::text[])))`,
    )
    .orderBy(sql`(${hasNumber}) is not true`)
    .limit(MOST_CANDIDATES)
    .execute();
  const kept = await usableEditions(
    db,
    isAmong(
      'id',
      near.flatMap(({ id, merged_into }) => (merged_into ? id : [])),
    ),
  );
  return [
    ...near.filter(({ merged_into }) => !merged_into),
    ...kept.map(({ edition, barcode }) => ({ ...edition, barcode })),
  ];
}

/** The catalog's editions that these unidentified copies could be, for each that has any. */
export async function findFitting<Item extends Open>(
  db: Transaction,
  copies: Item[],
): Promise<Fit<Item>[]> {
  const said = copies.map(detailsOfCopy);
  const found = await candidatesFor(db, said, [...new Set(copies.map(({ movie }) => movie.id))]);
  // A barcode finds an edition under any film, and so does that of an edition that was merged into it.
  const under = (film: string, details: Details): string[] =>
    marksOf(details).map((mark) => (mark.startsWith('barcode') ? mark : `${film} ${mark}`));
  const index = groupedBy(found, (edition) => under(edition.movie_id, edition));

  return copies.flatMap((copy, at) => {
    const own = said[at] as Details;
    const near = new Set(
      under(copy.movie.id, own).flatMap((key) => index.get(key)?.slice(0, MOST_COMPARED) ?? []),
    );
    const byMark = groupedBy(near, (edition) => [sharedMark(own, edition)]);
    const mark = MARKS.find((each) => byMark.has(each));
    if (!mark) return [];
    const fitting = uniqueBy(byMark.get(mark) ?? [], ({ id }) => id);
    const agreeing = fitting.filter((edition) => !disagree(own, edition));
    const editionIds = [...new Set([...agreeing, ...fitting])]
      .slice(0, MOST_FITTING)
      .map(({ id }) => id);
    return { copy, editionIds, mark, agreeing: agreeing.length };
  });
}

/** Reads on, a transaction at a time, until it has a page's worth or the shelf ends. */
export async function pageOfFitting(
  { database, session }: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<FittingEditions>> {
  const items: FittingEditions[] = [];
  do {
    const [page, fits] = await database.transaction(session, async (db) => {
      const open = db
        .selectFrom('copy_documents')
        .select(PAGED_DOCUMENT)
        .where(IS_OWN)
        .where('edition_id', 'is', null);
      const page = await fetchPage(open, { cursor, limit }, (row) => row.document);
      return [page, await findFitting(db, page.items)] as const;
    });
    const named = [...new Set(fits.flatMap(({ editionIds }) => editionIds))];
    const found = await database.transaction(session, (db) =>
      usableEditions(db, isAmong('id', named)),
    );
    const editionOf = new Map(found.map(({ id, edition }) => [id, edition]));
    for (const { copy, editionIds, mark, agreeing } of fits) {
      const editions = editionIds.flatMap((id) => editionOf.get(id) ?? []);
      if (!editions[0]) continue;
      const isOnItsFilm = standsFor(copy.movie, editions[0].movie);
      const is_sure = mark !== 'distributor' && agreeing === 1 && isOnItsFilm;
      items.push({ copy_id: copy.id, editions, is_sure, disagrees: agreeing === 0 });
    }
    cursor = page.next_cursor ?? undefined;
  } while (cursor && items.length < limit);
  return { items, next_cursor: cursor ?? null };
}
