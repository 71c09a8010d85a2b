/** Thrown by a route to answer with the contract's error shape. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export function fieldRefusal(
  status: number,
  code: string,
  field: string,
  message: string,
): Refusal {
  return new Refusal(status, code, message, { [field]: message });
}

/** A hidden row and a missing row answer alike. */
export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `That ${thing} was not found.`);
}

/** For Kysely's `executeTakeFirstOrThrow`. */
export function orNotFound(thing: string): () => Refusal {
  return () => notFound(thing);
}

/** The app chooses the ids of new rows. This one already names a row that is not the sender's. */
export function idTaken(): Refusal {
  return new Refusal(409, 'id_taken', 'That id is already in use.');
}

/** The write would replace something other than what its sender saw. */
export function changedSinceSeen(thing: string): Refusal {
  return new Refusal(409, 'changed', `${thing} has changed since you opened it.`);
}
