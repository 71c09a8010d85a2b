import { sql } from 'kysely';
import { EDITION_FIELD_NAMES } from '../../../src/utils/contract/fields/editionFields';
import { editionKeys } from '../../../src/utils/contract/titles/editionKeys';
import type { Transaction } from '../../db/viewer';
import { callFunction } from '../../http/sqlFunctions';

/** Call it after whatever adds or changes editions, in the same transaction, so that they can be found. */
export async function foldEditions(db: Transaction): Promise<void> {
  const changed = await db
    .selectFrom('editions')
    .select(['id', ...EDITION_FIELD_NAMES])
    .where(sql<boolean>`search_words is null`)
    .execute();
  if (changed.length === 0) return;
  const keys = changed.map((edition) => ({ id: edition.id, ...editionKeys(edition) }));
  await callFunction(db, 'store_edition_keys', JSON.stringify(keys));
}
