import { fieldRefusal, Refusal } from './refusal';

interface DatabaseError extends Error {
  code?: string;
  hint?: string;
  column?: string;
  constraint?: string;
}

const BY_CONSTRAINT: Record<string, Refusal> = {
  username_taken: fieldRefusal(409, 'username_taken', 'username', 'That username is taken.'),
  email_taken: fieldRefusal(409, 'email_taken', 'email', 'That e-mail address has an account.'),
  not_own_friend: new Refusal(400, 'invalid', 'You can’t add yourself as a friend.'),
  not_own_blocker: new Refusal(400, 'invalid', 'You can’t block yourself.'),
  not_own_follower: new Refusal(400, 'invalid', 'You can’t follow yourself.'),
};

const INVALID = new Refusal(400, 'invalid', 'One of those values is not allowed.');
const COLLIDED = new Refusal(409, 'conflict', 'Something else changed this just now. Try again.');
const UNAVAILABLE = new Refusal(503, 'unavailable', 'The database is busy. Try again shortly.');

/** By SQLSTATE, or by its two-character class. */
const BY_STATE: Record<string, Refusal> = {
  '22': INVALID,
  '23': INVALID,
  '23503': new Refusal(404, 'not_found', 'Something that this refers to was not found.'),
  '23505': COLLIDED,
  '40': COLLIDED,
  '42501': new Refusal(403, 'forbidden', 'You are not allowed to do that.'),
  '57': UNAVAILABLE,
};

/** Translates a rule that the database enforced. Anything else is a fault, and gives null. */
export function refusalFromDatabase(error: DatabaseError): Refusal | null {
  const { code = '', hint = 'refused', column, constraint = '', message } = error;
  const status = /^VH(\d{3})$/.exec(code)?.[1];
  if (status) {
    return new Refusal(Number(status), hint, message, column ? { [column]: message } : undefined);
  }
  return BY_CONSTRAINT[constraint] ?? BY_STATE[code] ?? BY_STATE[code.slice(0, 2)] ?? null;
}
