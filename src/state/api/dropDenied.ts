import { isRejectedWithValue, type Middleware } from '@reduxjs/toolkit';
import { isDenied } from '../../utils/failure';
import { api } from './api';

interface Asked {
  type: 'query' | 'mutation';
  endpointName: never;
  originalArgs: never;
}

/** RTK Query keeps the last good reply through any failure. What is gone or private must not stay. */
export const dropDenied: Middleware = (store) => (next) => (action) => {
  if (isRejectedWithValue(action) && isDenied(action.payload)) {
    const { type, endpointName, originalArgs } = action.meta.arg as Asked;
    if (type === 'query') {
      const clear = { op: 'replace' as const, path: [], value: undefined };
      store.dispatch(api.util.patchQueryData(endpointName, originalArgs, [clear]) as never);
    }
  }
  return next(action);
};
