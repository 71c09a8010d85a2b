import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { itemsOf, type LoadablePages } from '../../utils/loadable';
import { FailureNotice } from './Notice';
import { Loading, Pending } from './states';
import { GUTTER } from './theme';

/** What every list here has in common. A new row at the top must show, not push the view down. */
export const LIST_DEFAULTS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  maintainVisibleContentPosition: { disabled: true },
} as const;

export function usePullToRefresh(
  refresh: () => unknown,
): Pick<FlashListProps<never>, 'refreshing' | 'onRefresh'> {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  }
  return { refreshing, onRefresh: () => void onRefresh() };
}

interface Props<Item> {
  result: LoadablePages<Item>;
  row: (item: Item) => ReactElement | null;
  keyOf: (item: NoInfer<Item>) => string;
  empty: ReactElement | null;
  header?: ReactNode;
  footer?: ReactNode;
  columns?: number;
}

/** One of the API's lists, with its four states, more on scroll and pull-to-refresh. */
export function PagedList<Item>({
  result,
  row,
  keyOf,
  empty,
  header,
  footer,
  columns,
}: Props<Item>): ReactElement {
  const hasData = result.currentData !== undefined;
  const whenEmpty = result.hasNextPage ? null : empty;

  // A page may hold only rows that this app passes over, and then gives the list nothing to scroll.
  const hasMore = result.hasNextPage && !result.error;
  const isLastPageBlank = result.currentData?.pages.at(-1)?.items.length === 0;
  useEffect(() => {
    if (hasMore && isLastPageBlank && !result.isFetching) result.fetchNextPage?.();
  });

  return (
    <FlashList
      {...LIST_DEFAULTS}
      {...usePullToRefresh(result.refetch)}
      data={itemsOf(result)}
      renderItem={({ item }) => row(item)}
      keyExtractor={keyOf}
      numColumns={columns}
      contentContainerStyle={styles.content}
      onEndReachedThreshold={1}
      onEndReached={() => hasMore && result.fetchNextPage?.()}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {hasData && <FailureNotice error={result.error} retry={result.refetch} />}
        </View>
      }
      ListEmptyComponent={hasData ? whenEmpty : <Pending result={result} />}
      ListFooterComponent={
        <>
          {result.hasNextPage && result.isFetching && <Loading />}
          {footer}
        </>
      }
    />
  );
}

export const byId = ({ id }: { id: string }): string => id;

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: 24 },
  header: { gap: 16 },
});
