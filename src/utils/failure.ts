/** Every way that a request can fail. `message` is ready to show. */
export type Failure = { message: string } & (
  | { kind: 'offline' }
  /** A timeout or a network fault. A write may or may not have been saved. */
  | { kind: 'unreachable' }
  /** A 5xx, or a reply that does not fit the contract. */
  | { kind: 'server' }
  | { kind: 'refused'; status: number; code: string; fields?: Record<string, string> }
);

export const OFFLINE: Failure = { kind: 'offline', message: "You're offline" };

export const UNREACHABLE: Failure = {
  kind: 'unreachable',
  message: 'No connection. Check your signal, then try again.',
};

export const SERVER_FAULT: Failure = {
  kind: 'server',
  message: 'Something went wrong. Try again in a moment.',
};

/** Whatever else was thrown is a fault, and its text is not for collectors. */
export function asFailure(error: unknown): Failure {
  return typeof error === 'object' && error && 'kind' in error ? (error as Failure) : SERVER_FAULT;
}

export function refusalCode(error: unknown): string | null {
  const failure = asFailure(error);
  return failure.kind === 'refused' ? failure.code : null;
}

/** For input that the app itself turns down. */
export function refusal(message: string): Failure {
  return { kind: 'refused', status: 400, code: 'invalid', message };
}
