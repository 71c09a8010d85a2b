import { sql } from 'kysely';
import type { Edition, EditionWithMovie } from '../../../src/utils/contract/api/edition';
import {
  type Twin,
  type TwinQuery,
  twinQueryFor,
} from '../../../src/utils/contract/api/moderation';
import type { SomeValues } from '../../../src/utils/contract/api/suggestion';
import { uniqueBy } from '../../../src/utils/contract/common/groups';
import { barcodeSpellings } from '../../../src/utils/contract/tapes/barcode';
import { isSameCompany } from '../../../src/utils/contract/tapes/editionDetails';
import { nameKey } from '../../../src/utils/contract/titles/editionKeys';
import { squeeze } from '../../../src/utils/contract/titles/fold';
import type { Transaction } from '../../db/viewer';

const MOST_TWINS = 10;

const MOST_CANDIDATES = 300;

const digitsOf = (text?: string | null): string =>
  text?.replace(/\D/g, '').replace(/^0+/, '') ?? '';

/** A number is the same on one film or from one company. With both, its letters may have been left off. */
function hasSameNumber(
  edition: Edition,
  { catalog_number, distributor = '', movie_id }: TwinQuery,
): boolean {
  if (!catalog_number || !edition.catalog_number) return false;
  const signs = [edition.movie_id === movie_id, isSameCompany(edition.distributor, distributor)];
  if (squeeze(catalog_number) === squeeze(edition.catalog_number)) return signs.some(Boolean);
  return (
    signs.every(Boolean) &&
    digitsOf(catalog_number) !== '' &&
    digitsOf(catalog_number) === digitsOf(edition.catalog_number)
  );
}

/** Approved editions, and pending ones that the viewer may see, that look like the same release. */
export async function findTwins(db: Transaction, wanted: TwinQuery): Promise<Twin[]> {
  const spellings = wanted.barcode ? barcodeSpellings(wanted.barcode) : [];
  const sameBarcode = sql<boolean>`barcode = any (${spellings}::text[])`;
  const sameFilm = sql<boolean>`movie_id = ${wanted.movie_id ?? null}`;
  const rows = await db
    .selectFrom('editions as e')
    .select([
      sql<EditionWithMovie | null>`(select with_movie from edition_documents d where d.id = (select coalesce(e.merged_into, e.id)))`.as(
        'edition',
      ),
      sql<boolean>`(${sameBarcode}) is true`.as('same_barcode'),
    ])
    .where(
      sql<boolean>`(${sameBarcode} or number_key = ${nameKey(wanted.catalog_number)}
      or (${sameFilm} and strpos(number_key, ${digitsOf(wanted.catalog_number) || null}) > 0))`,
    )
    .orderBy(sql`status, same_barcode desc, (${sameFilm}) desc, created_at`)
    .limit(MOST_CANDIDATES)
    .execute();
  const twins = rows.flatMap(({ edition, same_barcode }) => {
    if (
      !edition ||
      edition.id === wanted.except ||
      !['approved', 'pending'].includes(edition.status)
    )
      return [];
    const same_catalog_number = hasSameNumber(edition, wanted);
    return same_barcode || same_catalog_number
      ? { ...edition, same_barcode, same_catalog_number }
      : [];
  });
  return uniqueBy(twins, ({ id }) => id).slice(0, MOST_TWINS);
}

export function twinsOf(db: Transaction, edition: Edition): Promise<Twin[]> {
  return findTwins(db, twinQueryFor(edition));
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
