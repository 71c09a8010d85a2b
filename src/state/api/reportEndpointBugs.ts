import { isRejected, type Middleware } from '@reduxjs/toolkit';
import { reportBug } from '../../utils/device/reportBug';

/** RTK Query turns a throw in an endpoint's own code into a failed call, which would hide it. */
export const reportEndpointBugs: Middleware = () => (next) => (action) => {
  if (isRejected(action)) {
    const { rejectedWithValue, aborted, condition } = action.meta;
    if (!rejectedWithValue && !aborted && !condition)
      reportBug(Object.assign(new Error(), action.error));
  }
  return next(action);
};
