import {
  type BulkChanges,
  type BulkResult,
  changesFor,
  type OwnChanges,
} from '../../../src/utils/contract/api/bulk';
import { type Details, detailsBeyond } from '../../../src/utils/contract/tapes/editionDetails';
import { LIMITS } from '../../../src/utils/contract/fields/limits';
import type { Transaction } from '../../db/viewer';
import { fieldRefusal, notFound } from '../../http/refusal';
import { callFunction, isAmong } from '../../http/sqlFunctions';
import { usableEditions } from '../editions/readEdition';
import { lockOwnCopies } from './copies';

type ChangesById = [id: string, changes: object][];

async function write(db: Transaction, changes: ChangesById): Promise<BulkResult> {
  const byId = Object.fromEntries(changes);
  await callFunction(db, 'edit_copies', byId);
  return { count: Object.keys(byId).length };
}

export async function editMany(
  db: Transaction,
  ids: string[],
  changes: BulkChanges,
): Promise<BulkResult> {
  await lockOwnCopies(db, ids);
  const tagged = db
    .selectFrom('copy_details')
    .select(['copy_id', 'tags'])
    .where(isAmong('copy_id', ids));
  const rows = (changes.add_tags ?? changes.remove_tags) ? await tagged.execute() : [];
  const tagsOf = new Map(rows.map((row) => [row.copy_id, row.tags]));
  return write(
    db,
    ids.map((id) => {
      const own = changesFor(tagsOf.get(id) ?? [], changes);
      if ((own.tags?.length ?? 0) > LIMITS.tags.count)
        throw fieldRefusal(
          400,
          'invalid',
          'add_tags',
          `That would give a tape more than ${LIMITS.tags.count} tags.`,
        );
      return [id, own];
    }),
  );
}

export async function setMany(db: Transaction, copies: OwnChanges[]): Promise<BulkResult> {
  await lockOwnCopies(
    db,
    copies.map(({ id }) => id),
  );
  const identified = copies.filter(({ edition_id }) => edition_id);
  const hints = await db
    .selectFrom('copy_details')
    .select(['copy_id', 'edition_hint'])
    .where(
      isAmong(
        'copy_id',
        identified.map(({ id }) => id),
      ),
    )
    .execute();
  const editions = await usableEditions(
    db,
    isAmong(
      'id',
      identified.map(({ edition_id }) => edition_id as string),
    ),
  );
  const hintOf = new Map(hints.map((row) => [row.copy_id, row.edition_hint as Details | null]));
  const editionOf = new Map(editions.map(({ id, edition }) => [id, edition]));

  return write(
    db,
    copies.map(({ id, ...changes }) => {
      if (!changes.edition_id) return [id, changes];
      const edition = editionOf.get(changes.edition_id);
      if (!edition) throw notFound('edition');
      return [
        id,
        {
          ...changes,
          movie_id: edition.movie_id,
          edition_hint: detailsBeyond(hintOf.get(id) ?? {}, edition),
        },
      ];
    }),
  );
}

export async function deleteMany(db: Transaction, ids: string[]): Promise<BulkResult> {
  await lockOwnCopies(db, ids);
  const { numDeletedRows } = await db
    .deleteFrom('copies')
    .where(isAmong('id', ids))
    .executeTakeFirstOrThrow();
  return { count: Number(numDeletedRows) };
}
