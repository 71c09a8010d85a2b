import { reportBug } from './device/reportBug';
import { isObject } from './json';

/** Every way that a request can fail. `message` is ready to show. */
export type Failure = { message: string } & (
  | { kind: 'offline' }
  /** A timeout or a network fault. A write may or may not have been saved. */
  | { kind: 'unreachable'; isGated?: true }
  /** A 5xx, a reply that does not fit the contract, or a bug in the app. */
  | { kind: 'fault' }
  /** The app or the server must be updated first. */
  | { kind: 'outdated' }
  | { kind: 'refused'; status: number; code: string; fields?: Record<string, string> }
);

const KINDS: unknown[] = [
  'offline',
  'unreachable',
  'fault',
  'outdated',
  'refused',
] satisfies Failure['kind'][];

/** A Failure as it is thrown. The store, and RTK Query's `unwrap`, hand over the plain value. */
export class FailureError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.message);
  }
}

export const OFFLINE: Failure = { kind: 'offline', message: "You're offline" };

export const UNREACHABLE: Failure = {
  kind: 'unreachable',
  message: 'No connection. Check your signal, then try again.',
};

/** A proxy or a network answered for the server. */
export const GATED: Failure = {
  kind: 'unreachable',
  isGated: true,
  message: 'No connection to the server: a sign-in page is in the way.',
};

export const FAULT: Failure = {
  kind: 'fault',
  message: 'Something went wrong. Try again in a moment.',
};

function expectedFailure(error: unknown): Failure | null {
  if (error instanceof FailureError) return error.failure;
  if (!isObject(error)) return null;
  // RTK Query abandons the calls of an account that has signed out.
  if (error.name === 'AbortError') return UNREACHABLE;
  return KINDS.includes(error.kind) ? (error as Failure) : null;
}

/** For looking at an error. The text of an unexpected one is not for collectors. */
export const asFailure = (error: unknown): Failure => expectedFailure(error) ?? FAULT;

/** For wherever an error stops travelling: anything but a Failure is a bug, and is reported. */
export function handleError(error: unknown): Failure {
  if (!expectedFailure(error)) reportBug(error);
  return asFailure(error);
}

/** The app works on when the device cannot store or read something, but a bug is still reported. */
export function handleDeviceError(error: unknown): null {
  if ([TypeError, ReferenceError, RangeError].some((kind) => error instanceof kind))
    reportBug(error);
  return null;
}

export function refusalCode(error: unknown): string | null {
  const failure = asFailure(error);
  return failure.kind === 'refused' ? failure.code : null;
}

/** The code of a refusal for want of a live session. */
export const SESSION_ENDED = 'signed_out';

/** The server says that the thing is gone, or is not for this viewer. */
export function isDenied(error: unknown): boolean {
  const failure = asFailure(error);
  return failure.kind === 'refused' && [403, 404].includes(failure.status);
}

/** A write that failed in this way may have been saved after all. */
export function isInDoubt(error: unknown): boolean {
  return ['unreachable', 'fault'].includes(asFailure(error).kind);
}

/** For input that the app itself turns down. */
export function refusal(message: string): FailureError {
  return new FailureError({ kind: 'refused', status: 400, code: 'invalid', message });
}
