/** What a screen needs to know about data that is being fetched. A query's result has this shape. */
export interface Loadable<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  /** Changes with each fetch. */
  requestId?: string;
  refetch: () => unknown;
}

export interface LoadablePages<Item> extends Loadable<{ pages: { items: Item[] }[] }> {
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

export function onePage<Item>(items: Item[] | undefined): LoadablePages<Item>['currentData'] {
  return items && { pages: [{ items }] };
}

export function itemsOf<Item>({ currentData }: LoadablePages<Item>): Item[] {
  return currentData?.pages.flatMap((page) => page.items) ?? [];
}
