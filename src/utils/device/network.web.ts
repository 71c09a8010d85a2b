import type * as Native from './network';

export const DEFAULT_SERVER: string = location.origin;
export const CAN_CHANGE_SERVER: boolean = false;

export const watchNetwork: typeof Native.watchNetwork = (report) => {
  const stop = new AbortController();
  const check = (): void => {
    if (!document.hidden) report(navigator.onLine);
  };
  for (const event of ['online', 'offline', 'visibilitychange']) {
    addEventListener(event, check, { signal: stop.signal });
  }
  check();
  return () => stop.abort();
};
