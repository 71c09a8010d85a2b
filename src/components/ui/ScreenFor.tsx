import { type ReactElement, useRef, useState } from 'react';
import type { Loadable } from '../../utils/loadable';
import { Screen } from './Screen';
import { Pending } from './states';

interface Props<Data> {
  title: string;
  result: Loadable<Data>;
  /** Draws the whole screen. */
  children: (data: Data) => ReactElement;
}

/**
 * For a form that starts from fetched values. It waits for fresh ones, and then stays open
 * whatever becomes of the query, so that nothing typed is lost.
 */
export function ScreenFor<Data>({ title, result, children }: Props<Data>): ReactElement {
  const first = useRef<Data>(undefined);
  // A query shows what it has cached for one render before it starts to fetch again.
  const [cachedRequest] = useState(result.isFetching ? undefined : result.requestId);
  const isFetching = result.isFetching || (!!cachedRequest && result.requestId === cachedRequest);
  if (!isFetching) first.current ??= result.currentData;
  if (first.current !== undefined) return children(first.current);
  return (
    <Screen title={title}>
      <Pending result={{ ...result, isFetching }} />
    </Screen>
  );
}
