import { sql } from 'kysely';
import type { Copy } from '../../../src/utils/contract/api/copy';
import type { Details } from '../../../src/utils/contract/tapes/editionDetails';
import type { OwnDetails } from '../../../src/utils/contract/tapes/ownDetails';
import type { Transaction } from '../../db/viewer';
import { notFound, orNotFound, Refusal } from '../../http/refusal';
import { callFunction, isAmong } from '../../http/sqlFunctions';

/** A copy with what its owner's replies leave out. */
export type OwnCopy = Copy & OwnDetails & { edition_id: string | null };

export const IS_OWN = sql<boolean>`owner_id = (select viewer_id())`;

/** The viewer's own copies among these. */
export async function ownCopies(db: Transaction, ids: string[]): Promise<OwnCopy[]> {
  const rows = await db
    .selectFrom('copy_documents as c')
    .select([
      'document',
      'edition_id',
      sql<Details | null>`(select confirmed_details from copy_details where copy_id = c.id)`.as(
        'confirmed_details',
      ),
    ])
    .where(isAmong('id', ids))
    .where(IS_OWN)
    .execute();
  return rows.map(({ document, ...stored }) => ({ ...document, ...stored }));
}

export async function readOwnCopy(
  db: Transaction,
  id: string,
  whenMissing: () => Error = orNotFound('copy'),
): Promise<OwnCopy> {
  const [copy] = await ownCopies(db, [id]);
  if (!copy) throw whenMissing();
  return copy;
}

/**
 * Takes the shelf's turn for a change to these copies. Refuses with 404 for one that the viewer cannot
 * see, and with 403 for somebody else's.
 */
export async function lockOwnCopies(db: Transaction, ids: string[]): Promise<void> {
  await callFunction(db, 'lock_shelf');
  const { own, seen } = await db
    .selectFrom('shelved_copies')
    .where(isAmong('id', ids))
    .select([
      sql<number>`count(*) filter (where ${IS_OWN})`.as('own'),
      sql<number>`count(*)`.as('seen'),
    ])
    .executeTakeFirstOrThrow();
  if (seen < ids.length) throw notFound('copy');
  if (own < seen) throw new Refusal(403, 'forbidden', 'That copy is not yours.');
}

export type Identifiable = OwnDetails &
  Pick<Copy, 'id' | 'barcode' | 'created_at'> & { movie_id: string; edition_id: string | null };

/** Only what identifying needs of these copies, which is far quicker to read than all. */
export async function ownDetailsOf(
  db: Transaction,
  ids: string[],
): Promise<Map<string, Identifiable>> {
  const rows = await db
    .selectFrom('copy_states')
    .select([
      'id',
      'movie_id',
      'edition_id',
      'edition_hint',
      'confirmed_details',
      'barcode',
      'created_at',
    ])
    .where(isAmong('id', ids))
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}
