import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { Page } from '../../utils/contract/api/paging';
import { type Failure, handleError } from '../../utils/failure';
import { type Call, request, type Store } from './request';

const baseQuery: BaseQueryFn<Call, unknown, Failure> = (call, store) =>
  request(store as Store, call).then(
    (data) => ({ data }),
    (error: unknown) => ({ error: handleError(error) }),
  );

/** Each resource adds its endpoints from its own file. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Catalog', 'Queue', 'Reviews', 'People', 'TopTen', 'Vcrs', 'Imports', 'Changes'],
  // What is cached shows at once, and is then checked.
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

export type Cursor = string | null;

/** Options for an infinite query over one of the API's lists. */
export const byCursor = {
  initialPageParam: null as Cursor,
  getNextPageParam: (last: Page<unknown>): Cursor => last.next_cursor,
};

interface Lifecycle<Reply> {
  queryFulfilled: Promise<{ data: Reply }>;
  dispatch: (action: never) => unknown;
}

/** An `onQueryStarted` that dispatches an action for a good reply. The caller shows failures. */
export function onReply<Reply, Input = unknown>(
  actionFor: (reply: Reply, input: Input) => object,
): (input: Input, lifecycle: Lifecycle<Reply>) => Promise<void> {
  return (input, { queryFulfilled, dispatch }) =>
    queryFulfilled.then(
      ({ data }) => void dispatch(actionFor(data, input) as never),
      () => undefined,
    );
}
