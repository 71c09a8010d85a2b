import { hash, verify } from '@node-rs/argon2';
import type { FastifyRequest } from 'fastify';
import type { ViewerDatabase } from '../../db/viewer';
import { fieldRefusal } from '../../http/refusal';
import { callFunction } from '../../http/sqlFunctions';

/** Argon2id, at the library's default cost. Keyboards compose accents differently, hence NFKC. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function emailKey(email: string): string {
  return email.normalize('NFC').toLowerCase();
}

/** Counts a guess at this address, or refuses one too many. Returns the stored password hash. */
export function beginAttempt(
  database: ViewerDatabase,
  request: FastifyRequest,
  email: string,
): Promise<string | null> {
  return database.call(request.session, 'begin_attempt', [emailKey(email), request.ip]);
}

/** The stored hash if the password is right, and otherwise null. */
export async function checkPassword(
  database: ViewerDatabase,
  request: FastifyRequest,
  email: string,
  password: string,
): Promise<string | null> {
  const stored = await beginAttempt(database, request, email);
  if (stored === null) {
    // Takes as long as a real check, so that the delay does not tell who has an account.
    await hashPassword(password);
    return null;
  }
  return (await verify(stored, password.normalize('NFKC'))) ? stored : null;
}

/** Refuses with 403, since a 401 would sign the user out. */
export async function confirmPassword(
  database: ViewerDatabase,
  request: FastifyRequest,
  field: string,
  password: string,
): Promise<void> {
  const { email } = await database.transaction(request.session, (db) =>
    callFunction(db, 'me_document'),
  );
  if (!(await checkPassword(database, request, email, password))) {
    throw fieldRefusal(403, 'wrong_password', field, 'That password is wrong.');
  }
}
