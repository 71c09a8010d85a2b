import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type * as z from 'zod';
import type { Copy, copyChanges, newCopy } from '../../../src/utils/contract/api/copy';
import {
  PRIVATE_COPY_FIELDS,
  SHARED_COPY_FIELDS,
} from '../../../src/utils/contract/fields/copyFields';
import { detailsBeyond } from '../../../src/utils/contract/tapes/editionDetails';
import { pick } from '../../../src/utils/contract/fields/fieldTable';
import type { Transaction } from '../../db/viewer';
import { idTaken, orNotFound, Refusal } from '../../http/refusal';
import { isAmong } from '../../http/sqlFunctions';
import { currentEdition } from '../editions/readEdition';
import { titleToBuildOn } from '../movies/titleToBuildOn';

type Changes = z.output<typeof copyChanges>;

export interface Subject {
  movie_id: string;
  edition_id: string | null;
}

const hasValues = (fields: object): boolean => Object.keys(fields).length > 0;

/** The movie and edition that a request names, or undefined if it names neither. */
export async function findSubject(db: Transaction, changes: Changes): Promise<Subject | undefined> {
  if (changes.edition_id) {
    return db
      .selectFrom('editions')
      .select(['movie_id', 'id as edition_id'])
      .where('id', '=', currentEdition(changes.edition_id))
      .executeTakeFirstOrThrow(orNotFound('edition'));
  }
  if (!changes.movie_id) return undefined;
  return { movie_id: await titleToBuildOn(db, changes.movie_id), edition_id: null };
}

async function saveDetails(db: Transaction, copyId: string, changes: Changes): Promise<void> {
  const { barcode = changes.edition_hint?.barcode } = changes;
  const details = pick({ ...changes, barcode }, [...PRIVATE_COPY_FIELDS, 'edition_hint']);
  if (!hasValues(details)) return;
  await db
    .insertInto('copy_details')
    .values({ copy_id: copyId, ...details })
    .onConflict((conflict) => conflict.column('copy_id').doUpdateSet(details))
    .execute();
}

async function readOwnCopy(
  db: Transaction,
  owner: string,
  id: string,
  whenMissing: () => Error = orNotFound('copy'),
): Promise<Copy> {
  const { document } = await db
    .selectFrom('copy_documents')
    .select('document')
    .where('id', '=', id)
    .where('owner_id', '=', owner)
    .executeTakeFirstOrThrow(whenMissing);
  return document;
}

/** Refuses with 404 for a copy that the viewer cannot see, and with 403 for somebody else's. */
async function refuseCopy(db: Transaction, id: string): Promise<never> {
  const copy = db.selectFrom('copies').select('id').where('id', '=', id);
  await copy.executeTakeFirstOrThrow(orNotFound('copy'));
  throw new Refusal(403, 'forbidden', 'That copy is not yours.');
}

/** Every edit locks the copy before its details, so two at once queue instead of deadlocking. */
export async function lockOwnCopies(db: Transaction, ids: string[]): Promise<void> {
  const copies = db.selectFrom('copies').select('id').where(isAmong('id', ids)).orderBy('id');
  const locked = new Set((await copies.forNoKeyUpdate().execute()).map(({ id }) => id));
  const missing = ids.find((id) => !locked.has(id));
  if (missing) await refuseCopy(db, missing);
}

/** The viewer's own copies among these. */
export async function ownCopies(
  db: Transaction,
  column: 'id' | 'movie_id',
  ids: string[],
): Promise<Copy[]> {
  const copies = db.selectFrom('copy_documents').select('document').where(isAmong(column, ids));
  return (await copies.where(sql<boolean>`owner_id = (select viewer_id())`).execute()).map(
    ({ document }) => document,
  );
}

/** Sending an id again returns the copy that it made the first time. */
export async function addCopy(
  db: Transaction,
  owner: string,
  input: z.output<typeof newCopy>,
): Promise<Copy> {
  const { id = randomUUID() } = input;
  const subject = (await findSubject(db, input)) as Subject;
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('copies')
    .values({ id, ...pick(input, SHARED_COPY_FIELDS), ...subject })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows) await saveDetails(db, id, input);
  return readOwnCopy(db, owner, id, idTaken);
}

export async function changeCopy(
  db: Transaction,
  owner: string,
  id: string,
  changes: Changes,
): Promise<Copy> {
  await lockOwnCopies(db, [id]);
  const columns = {
    ...pick(changes, [...SHARED_COPY_FIELDS, 'edition_id']),
    ...(await findSubject(db, changes)),
  };
  if (hasValues(columns))
    await db.updateTable('copies').set(columns).where('id', '=', id).execute();

  await saveDetails(db, id, changes);
  const saved = await readOwnCopy(db, owner, id);
  if (!changes.edition_id || !saved.edition || !saved.edition_hint) return saved;

  const edition_hint = detailsBeyond(saved.edition_hint, saved.edition);
  await saveDetails(db, id, { edition_hint });
  return readOwnCopy(db, owner, id);
}

export async function deleteCopy(db: Transaction, id: string): Promise<void> {
  const deletion = db.deleteFrom('copies').where('id', '=', id);
  if (!(await deletion.executeTakeFirstOrThrow()).numDeletedRows) await refuseCopy(db, id);
}
