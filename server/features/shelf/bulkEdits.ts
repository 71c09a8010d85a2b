import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import {
  type BulkChanges,
  type BulkResult,
  changesFor,
  type OwnChanges,
} from '../../../src/utils/contract/api/bulk';
import { sumOf } from '../../../src/utils/contract/common/groups';
import { LIMITS } from '../../../src/utils/contract/fields/limits';
import type { Transaction } from '../../db/viewer';
import { fieldRefusal, notFound } from '../../http/refusal';
import { callFunction, isAmong } from '../../http/sqlFunctions';
import { usableEditions } from '../editions/readEdition';
import { type SameEdit, writeCopies } from './copies';
import { type Identifiable, IS_OWN, lockOwnCopies, ownDetailsOf } from './ownCopies';
import { moveTo } from './subject';

export interface ManyCopies {
  change_id?: string;
  copy_ids: string[];
}

interface Size {
  /** How many of the copies get another edition. */
  moves?: number;
  /** The bytes that it writes. */
  written?: number;
}

const bytesOf = (value: unknown): number => Buffer.byteLength(JSON.stringify(value));

async function isRecorded(db: Transaction, id: string): Promise<boolean> {
  return !!(await db.selectFrom('changes').select('id').where('id', '=', id).executeTakeFirst());
}

/** Runs a change to many copies, once, and only if it is small enough. `work` may give its own count. */
export async function changeMany(
  db: Transaction,
  { change_id = randomUUID(), copy_ids }: ManyCopies,
  { moves = 0, written = 0 }: Size,
  work: (ids: string[], changeId: string) => Promise<number | void>,
): Promise<BulkResult> {
  const ids = [...new Set(copy_ids)];
  await callFunction(db, 'lock_shelf');
  if (await isRecorded(db, change_id)) return { count: ids.length, change_id };
  await callFunction(db, 'require_small_change', ids, moves, written);
  await lockOwnCopies(db, ids);
  const count = (await work(ids, change_id)) ?? ids.length;
  return { count, change_id: (await isRecorded(db, change_id)) ? change_id : null };
}

/** Copies that have the same tags get the same change. */
async function retaggings(
  db: Transaction,
  ids: string[],
  changes: BulkChanges,
): Promise<SameEdit[]> {
  const { rows } = await sql<{
    tags: string[] | null;
    ids: string[];
  }>`select tags, json_agg(asked) as ids
    from unnest(${ids}::uuid[]) asked left join copy_details on copy_id = asked group by tags`.execute(
    db,
  );
  return rows.map(({ tags, ids }) => {
    const patch = changesFor(tags ?? [], changes);
    if ((patch.tags?.length ?? 0) > LIMITS.tags.count)
      throw fieldRefusal(
        400,
        'invalid',
        'add_tags',
        `That would give a tape more than ${LIMITS.tags.count} tags.`,
      );
    return { ids, patch };
  });
}

export function editMany(
  db: Transaction,
  { changes, ...copies }: ManyCopies & { changes: BulkChanges },
): Promise<BulkResult> {
  const written = bytesOf(changes) * copies.copy_ids.length;
  return changeMany(db, copies, { written }, async (ids, changeId) => {
    const isRetagging = changes.add_tags ?? changes.remove_tags;
    const edits = isRetagging ? await retaggings(db, ids, changes) : [{ ids, patch: changes }];
    await writeCopies(db, 'bulk_edit', edits, changeId);
  });
}

export function setMany(
  db: Transaction,
  { copies, change_id }: { copies: OwnChanges[]; change_id?: string },
): Promise<BulkResult> {
  const asked = new Map(copies.map(({ id, ...changes }) => [id, changes]));
  const moving = copies.filter(({ edition_id }) => edition_id);
  const size = { moves: moving.length, written: bytesOf([...asked.values()]) };

  return changeMany(db, { copy_ids: [...asked.keys()], change_id }, size, async (_, changeId) => {
    const owned = await ownDetailsOf(
      db,
      moving.map(({ id }) => id),
    );
    const named = new Set(
      [...moving, ...owned.values()].flatMap(({ edition_id }) => edition_id ?? []),
    );
    const editions = new Map(
      (await usableEditions(db, isAmong('id', [...named]))).map(({ id, edition }) => [id, edition]),
    );

    const edits = [...asked].map(([id, { edition_id, ...fields }]) => {
      if (!edition_id) return { ids: [id], patch: fields };
      const edition = editions.get(edition_id);
      if (!edition) throw notFound('edition');
      const own = owned.get(id) as Identifiable;
      const subject = moveTo(
        { movie_id: edition.movie_id, edition },
        { ...own, edition: editions.get(own.edition_id ?? '') },
      );
      return { ids: [id], patch: { ...subject, ...fields } };
    });
    // The details of the editions that they leave may go with each of them.
    await callFunction(
      db,
      'require_small_change',
      [],
      0,
      sumOf(edits, ({ patch }) => bytesOf(patch)),
    );
    await writeCopies(db, moving.length > 0 ? 'identify' : 'bulk_edit', edits, changeId);
  });
}

export const deleteMany = (db: Transaction, copies: ManyCopies): Promise<BulkResult> =>
  changeMany(db, copies, {}, (ids, changeId) =>
    callFunction(db, 'delete_copies', changeId, ids).then(() => undefined),
  );

export async function moveCopies(
  db: Transaction,
  from: string,
  edition_id: string,
): Promise<BulkResult> {
  await callFunction(db, 'lock_shelf');
  const held = await db
    .selectFrom('shelved_copies')
    .select('id')
    .where('edition_id', '=', from)
    .where(IS_OWN)
    .execute();
  return setMany(db, { copies: held.map(({ id }) => ({ id, edition_id })) });
}
