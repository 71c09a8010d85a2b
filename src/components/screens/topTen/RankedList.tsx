import { type ReactElement, useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Copy } from '../../../utils/contract/api/copy';
import { announce } from '../../../utils/device/announce';
import { moved } from '../../../utils/reorder';
import { useDrag } from './drag';
import { RankedRow } from './RankedRow';

interface Props {
  copies: Copy[];
  onOrder: (ids: string[]) => void;
  onRemove: (copy: Copy) => void;
}

export function RankedList({ copies, onOrder, onRemove }: Props): ReactElement {
  // Rows are all one height, which grows with the text.
  const rowHeight = Math.round(Math.max(90, 26 + 64 * useWindowDimensions().fontScale));
  const { drag, list } = useDrag(rowHeight);
  const ids = copies.map((copy) => copy.id);
  const order = ids.join();
  useLayoutEffect(() => {
    drag.lift.set(null);
    drag.order.set(order.split(','));
  }, [drag, order]);

  function reorder(next: string[], id: string): void {
    onOrder(next);
    const title = copies.find((copy) => copy.id === id)?.movie.title;
    announce(`${title} is now number ${next.indexOf(id) + 1} of ${next.length}`);
  }
  const move = (id: string, by: number): void =>
    reorder(moved(ids, ids.indexOf(id), ids.indexOf(id) + by), id);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Animated.ScrollView
        ref={list}
        testID="ranks"
        onLayout={({ nativeEvent }) => drag.viewHeight.set(nativeEvent.layout.height)}
      >
        <View role="list" aria-label="Top 10" style={{ height: copies.length * rowHeight }}>
          {copies.map((copy, index) => (
            <RankedRow
              key={copy.id}
              copy={copy}
              index={index}
              isLast={index === copies.length - 1}
              drag={drag}
              onDrop={reorder}
              onMove={move}
              onRemove={onRemove}
            />
          ))}
        </View>
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
