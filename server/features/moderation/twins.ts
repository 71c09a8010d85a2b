import { sql } from 'kysely';
import { barcodeSpellings } from '../../../src/utils/contract/barcode';
import type { Edition, EditionWithMovie } from '../../../src/utils/contract/edition';
import type { Twin, TwinQuery } from '../../../src/utils/contract/moderation';
import type { SomeValues } from '../../../src/utils/contract/suggestion';
import type { Transaction } from '../../db/viewer';

const MOST_TWINS = 10;

/** Approved editions, and pending ones that the viewer may see, that look like the same release. */
export async function findTwins(db: Transaction, wanted: TwinQuery): Promise<Twin[]> {
  const spellings = wanted.barcode ? barcodeSpellings(wanted.barcode) : [];
  const sameBarcode = sql<boolean>`barcode = any (${spellings}::text[])`;
  const sameNumber = sql<boolean>`catalog_key = (
    select match_key(${wanted.distributor ?? ''}) || '/' || match_key(${wanted.catalog_number ?? ''}))`;

  const rows = await db
    .selectFrom('editions as e')
    .select([
      sql<EditionWithMovie>`(select with_movie from edition_documents d where d.id = e.id)`.as(
        'edition',
      ),
      sql<boolean>`(${sameBarcode}) is true`.as('same_barcode'),
      sql<boolean>`(${sameNumber}) is true`.as('same_catalog_number'),
    ])
    .where(sql<boolean>`(${sameBarcode} or ${sameNumber})`)
    .where('status', '<>', 'rejected')
    .$if(wanted.except !== undefined, (query) => query.where('id', '<>', wanted.except as string))
    .orderBy(sql`status, same_barcode desc, same_catalog_number desc, created_at`)
    .limit(MOST_TWINS)
    .execute();
  return rows.map(({ edition, ...likeness }) => ({ ...edition, ...likeness }));
}

export function twinsOf(db: Transaction, edition: Edition): Promise<Twin[]> {
  return findTwins(db, {
    except: edition.id,
    distributor: edition.distributor,
    barcode: edition.barcode ?? undefined,
    catalog_number: edition.catalog_number ?? undefined,
  });
}

/** The twins that an edition does not have now, and would have with these changes. */
export async function twinsGained(
  db: Transaction,
  edition: Edition,
  changes: SomeValues,
): Promise<Twin[]> {
  const [now, then] = [await twinsOf(db, edition), await twinsOf(db, { ...edition, ...changes })];
  return then.filter(({ id }) => !now.some((twin) => twin.id === id));
}
