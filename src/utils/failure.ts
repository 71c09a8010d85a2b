/** Every way that a request can fail. `message` is ready to show. */
export type Failure = { message: string } & (
  | { kind: 'offline' }
  /** A timeout or a network fault. A write may or may not have been saved. */
  | { kind: 'unreachable' }
  /** A 5xx, or a reply that does not fit the contract. */
  | { kind: 'server' }
  | { kind: 'refused'; status: number; code: string; fields?: Record<string, string> }
);
