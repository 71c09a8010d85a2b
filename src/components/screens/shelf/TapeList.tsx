import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Preferences } from '../../../state/shelf/preferences';
import type { Copy } from '../../../utils/contract/api/copy';
import { NearMisses } from '../../tape/NearMisses';
import { TapeCard, useTapeGrid } from '../../tape/TapeCard';
import { TapeRow } from '../../tape/TapeRow';
import { LIST_DEFAULTS, usePullToRefresh } from '../../ui/PagedList';
import { GUTTER } from '../../ui/theme';
import { TABLE_FROM, TableHeader, TableRow } from './TapeTable';
import type { Selection } from './useSelection';

interface Props {
  copies: Copy[];
  nearMisses: Copy[];
  layout: Preferences['layout'];
  /** When this changes, the list starts from the top. */
  arrangement: string;
  selection: Selection;
  refresh: () => unknown;
  empty: ReactElement;
}

export function TapeList({
  copies,
  nearMisses,
  layout,
  arrangement,
  selection: { ids: selected, toggle },
  refresh,
  empty,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { columns, width } = useTapeGrid('wide');
  const list = useRef<FlashListRef<Copy>>(null);
  useLayoutEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [arrangement],
  );

  const open = useCallback(
    (copy: Copy) => navigation.navigate('EditCopy', { copyId: copy.id }),
    [navigation],
  );
  const isTable = useWindowDimensions().width >= TABLE_FROM && layout === 'list';
  const renderItem = useCallback<ListRenderItem<Copy>>(
    ({ item }) => {
      const tape = {
        copy: item,
        onOpen: selected ? toggle : open,
        onHold: toggle,
        checked: selected?.has(item.id),
      };
      if (layout === 'grid') return <TapeCard {...tape} width={width} />;
      return isTable ? <TableRow {...tape} /> : <TapeRow {...tape} />;
    },
    [layout, isTable, width, open, selected, toggle],
  );

  // With no key extractor, a new order redraws the cells in place instead of making new ones.
  return (
    <>
      {isTable && <TableHeader />}
      <FlashList
        {...LIST_DEFAULTS}
        {...usePullToRefresh(refresh)}
        key={layout}
        ref={list}
        testID="tapes"
        data={copies}
        // About a row each way. Every keystroke may redraw all that is mounted.
        drawDistance={150}
        renderItem={renderItem}
        numColumns={layout === 'grid' ? columns : 1}
        ListEmptyComponent={empty}
        ListFooterComponent={<NearMisses copies={nearMisses} onOpen={open} />}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

// The last row can scroll clear of the buttons that float over it.
const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER, paddingBottom: 88 } });
