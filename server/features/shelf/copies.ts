import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type * as z from 'zod';
import type { ChangeKind } from '../../../src/utils/contract/api/change';
import type { copyChanges, copyEdit, newCopy } from '../../../src/utils/contract/api/copy';
import { type Copy } from '../../../src/utils/contract/api/copy';
import { COPY_FIELDS, type CopyValues } from '../../../src/utils/contract/fields/copyFields';
import { namesOf, pick } from '../../../src/utils/contract/fields/fieldTable';
import type { Transaction } from '../../db/viewer';
import { changedSinceSeen, idTaken } from '../../http/refusal';
import { callFunction } from '../../http/sqlFunctions';
import { lockOwnCopies, type OwnCopy, readOwnCopy } from './ownCopies';
import { findSubject, moveTo, NEW_COPY, type Subject } from './subject';

type Changes = z.output<typeof copyChanges>;
type Edit = z.output<typeof copyEdit>;

export interface SameEdit {
  ids: string[];
  patch: object;
}

/** Hands edits to the database's one writer. The caller has locked the copies. */
export async function writeCopies(
  db: Transaction,
  kind: ChangeKind,
  edits: SameEdit[],
  changeId: string = randomUUID(),
): Promise<void> {
  await callFunction(db, 'edit_copies', changeId, kind, JSON.stringify(edits));
}

/** A barcode among a request's details is the copy's own. */
function fieldsOf({
  edition_hint,
  barcode = edition_hint?.barcode,
  ...changes
}: Changes): Partial<CopyValues> {
  return pick({ ...changes, barcode }, namesOf(COPY_FIELDS));
}

/** Sending an id again returns the copy that it made the first time. */
export async function addCopy(db: Transaction, input: z.output<typeof newCopy>): Promise<Copy> {
  const { id = randomUUID() } = input;
  const subject = moveTo((await findSubject(db, input)) as Subject, NEW_COPY, input.edition_hint);
  await callFunction(db, 'add_copy', id, { ...subject, ...fieldsOf(input) });
  return readOwnCopy(db, id, idTaken);
}

/** Repeating an edit that succeeded is no conflict. */
function requireAsSeen(own: OwnCopy, patch: object, seen: Edit['seen'] = {}): void {
  const stored = { ...own, movie_id: own.movie.id };
  for (const [name, value] of Object.entries(patch) as [keyof typeof seen, unknown][]) {
    if (name in seen && ![seen[name], value].some((each) => isDeepStrictEqual(each, stored[name])))
      throw changedSinceSeen('This tape');
  }
}

export async function changeCopy(
  db: Transaction,
  id: string,
  { seen, ...changes }: Edit,
): Promise<Copy> {
  await lockOwnCopies(db, [id]);
  const own = await readOwnCopy(db, id);
  const named = await findSubject(db, changes);
  const subject = named ?? {
    movie_id: own.movie.id,
    edition: changes.edition_id === null ? null : own.edition,
  };
  const isMoved = subject.movie_id !== own.movie.id || subject.edition?.id !== own.edition?.id;
  const patch = {
    ...((isMoved || 'edition_hint' in changes) && moveTo(subject, own, changes.edition_hint)),
    ...fieldsOf(changes),
  };
  requireAsSeen(own, patch, seen);
  await writeCopies(db, 'edit', [{ ids: [id], patch }]);
  return readOwnCopy(db, id);
}

export async function deleteCopy(db: Transaction, id: string): Promise<void> {
  await lockOwnCopies(db, [id]);
  await callFunction(db, 'delete_copies', randomUUID(), [id]);
}
