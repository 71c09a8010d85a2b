import type * as Native from './keychain';

// A browser has no keychain. The content security policy keeps other scripts away from this.
const KEY = 'session';

// Storage that is blocked throws, and callers expect that as a rejection.
const asPromise = <Value>(work: () => Value): Promise<Value> => Promise.resolve().then(work);

export const readToken: typeof Native.readToken = () => asPromise(() => localStorage.getItem(KEY));

export const writeToken: typeof Native.writeToken = (token) =>
  asPromise(() => (token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY)));
