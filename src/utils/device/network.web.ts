import type * as Native from './network';

export const DEFAULT_SERVER: string = location.origin;
export const CAN_CHANGE_SERVER: boolean = false;

export const watchNetwork: typeof Native.watchNetwork = (report) => {
  const stop = new AbortController();
  const check = (): void => {
    if (!document.hidden) report(navigator.onLine);
  };
  // A window beside another is never hidden, and comes to the front by gaining focus.
  for (const event of ['online', 'offline', 'visibilitychange', 'focus']) {
    addEventListener(event, check, { signal: stop.signal });
  }
  check();
  return () => stop.abort();
};
export const askForLocalNetwork: typeof Native.askForLocalNetwork = () => Promise.resolve();
