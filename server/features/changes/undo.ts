import { sql } from 'kysely';
import type { Undone } from '../../../src/utils/contract/api/change';
import type { UndoResult } from '../../../src/utils/contract/api/imports';
import { sumOf } from '../../../src/utils/contract/common/groups';
import type { Caller, Transaction } from '../../db/viewer';
import { orNotFound } from '../../http/refusal';

/** Works in short steps, so that others get their turn. Asking again gives the same answer. */
export async function undoChange(
  { database, session }: Caller,
  id: string,
): Promise<Undone & { import_id: string | null }> {
  while ((await database.call(session, 'undo_step', [id])) === 'true');
  return database.transaction(session, (db) =>
    db
      .selectFrom('changes')
      .select(['restored', 'removed', 'kept', 'import_id'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(orNotFound('change')),
  );
}

/** An import's changes that still stand, newest first. Rows that were settled later made their own. */
export async function standingChanges(db: Transaction, importId: string): Promise<string[]> {
  const changes = await db
    .selectFrom('changes')
    .select('id')
    .where('import_id', '=', importId)
    .where(sql<boolean>`undone_at is null`)
    .orderBy('created_at', 'desc')
    .execute();
  return changes.map(({ id }) => id);
}

/** Undoes all that an import did, and deletes it. */
export async function undoImport(caller: Caller, id: string): Promise<UndoResult> {
  const { database, session } = caller;
  const results: Undone[] = [];
  for (const change of await database.transaction(session, (db) => standingChanges(db, id)))
    results.push(await undoChange(caller, change));
  while ((await database.call(session, 'discard_step', [id])) === 'true');
  const restored = sumOf(results, (each) => each.restored - each.removed);
  return {
    removed: sumOf(results, (each) => each.removed),
    kept: sumOf(results, (each) => each.kept),
    ...(restored > 0 && { restored }),
  };
}
