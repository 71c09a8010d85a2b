import type * as Native from './reportBug';

/** It reaches the console and the page's `error` listeners, as if nothing had caught it. */
export const reportBug: typeof Native.reportBug = (error) => reportError(error);
