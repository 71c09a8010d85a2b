import { hash, verify } from '@node-rs/argon2';
import type { FastifyRequest } from 'fastify';
import type { ViewerDatabase } from '../../db/viewer';
import { clientOf } from '../../http/rates';
import { fieldRefusal } from '../../http/refusal';
import { callFunction } from '../../http/sqlFunctions';

/** Argon2id, at the library's default cost. Keyboards compose accents differently, hence NFKC. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function emailKey(email: string): string {
  return email.normalize('NFC').toLowerCase();
}

// The field that holds the password, for each action that asks for it again.
const CONFIRMED = { 'password change': 'current_password', deletion: 'password' };

interface Attempt {
  email: string;
  purpose: 'sign-in' | 'reset' | keyof typeof CONFIRMED;
}

/** Counts a guess at this address, or refuses one too many. Returns the stored password hash. */
export function beginAttempt(
  database: ViewerDatabase,
  request: FastifyRequest,
  { email, purpose }: Attempt,
): Promise<string | null> {
  return database.call(request.session, 'begin_attempt', [
    emailKey(email),
    clientOf(request),
    purpose,
  ]);
}

/** The stored hash if the password is right, and otherwise null. */
export async function checkPassword(
  database: ViewerDatabase,
  request: FastifyRequest,
  attempt: Attempt,
  password: string,
): Promise<string | null> {
  const stored = await beginAttempt(database, request, attempt);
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
  purpose: keyof typeof CONFIRMED,
  password: string,
): Promise<void> {
  const { email } = await database.transaction(request.session, (db) =>
    callFunction(db, 'me_document'),
  );
  if (!(await checkPassword(database, request, { email, purpose }, password))) {
    throw fieldRefusal(403, 'wrong_password', CONFIRMED[purpose], 'That password is wrong.');
  }
}
