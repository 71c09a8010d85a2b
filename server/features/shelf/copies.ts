import { randomUUID } from 'node:crypto';
import type * as z from 'zod';
import type { Copy, copyChanges, newCopy } from '../../../src/utils/contract/copy';
import type { Transaction } from '../../db/viewer';
import { idTaken, orNotFound, Refusal } from '../../http/refusal';

type Changes = z.output<typeof copyChanges>;
type Details = Pick<Changes, 'found_where' | 'found_on' | 'price_paid' | 'notes' | 'edition_hint'>;

interface Subject {
  movie_id: string;
  edition_id: string | null;
}

const hasValues = (fields: object): boolean => Object.values(fields).some((v) => v !== undefined);

/** The movie and edition that a request names, or undefined if it names neither. */
async function findSubject(db: Transaction, changes: Changes): Promise<Subject | undefined> {
  if (changes.edition_id) {
    return db
      .selectFrom('editions')
      .select(['movie_id', 'id as edition_id'])
      .where('id', '=', changes.edition_id)
      .executeTakeFirstOrThrow(orNotFound('edition'));
  }
  if (!changes.movie_id) return undefined;
  const movie = await db
    .selectFrom('movies')
    .select('id')
    .where('id', '=', changes.movie_id)
    .executeTakeFirstOrThrow(orNotFound('movie'));
  return { movie_id: movie.id, edition_id: null };
}

async function saveDetails(db: Transaction, copyId: string, details: Details): Promise<void> {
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
async function requireOwnCopy(db: Transaction, owner: string, id: string): Promise<void> {
  const { owner_id } = await db
    .selectFrom('copies')
    .select('owner_id')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(orNotFound('copy'));
  if (owner_id !== owner) throw new Refusal(403, 'forbidden', 'That copy is not yours.');
}

/** Sending an id again returns the copy that it made the first time. */
export async function addCopy(
  db: Transaction,
  owner: string,
  input: z.output<typeof newCopy>,
): Promise<Copy> {
  const {
    id = randomUUID(),
    found_where,
    found_on,
    price_paid,
    notes,
    edition_hint,
    ...own
  } = input;
  const subject = (await findSubject(db, input)) as Subject;
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('copies')
    .values({ id, ...own, ...subject })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows) {
    await saveDetails(db, id, { found_where, found_on, price_paid, notes, edition_hint });
  }
  return readOwnCopy(db, owner, id, idTaken);
}

export async function changeCopy(
  db: Transaction,
  owner: string,
  id: string,
  changes: Changes,
): Promise<Copy> {
  await requireOwnCopy(db, owner, id);
  const { found_where, found_on, price_paid, notes, edition_hint, ...own } = changes;
  const columns = { ...own, ...(await findSubject(db, changes)) };
  if (hasValues(columns))
    await db.updateTable('copies').set(columns).where('id', '=', id).execute();

  // A real edition takes the place of the details that were kept for finding one.
  const hint = changes.edition_id ? null : edition_hint;
  await saveDetails(db, id, { found_where, found_on, price_paid, notes, edition_hint: hint });
  return readOwnCopy(db, owner, id);
}

export async function deleteCopy(db: Transaction, owner: string, id: string): Promise<void> {
  await requireOwnCopy(db, owner, id);
  await db.deleteFrom('copies').where('id', '=', id).execute();
}
