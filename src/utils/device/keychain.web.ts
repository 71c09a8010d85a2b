import type * as Native from './keychain';

// A browser has no keychain. The content security policy keeps other scripts away from this.
const KEY = 'session';

export const readToken: typeof Native.readToken = async () => localStorage.getItem(KEY);

export const writeToken: typeof Native.writeToken = async (token) =>
  token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY);
