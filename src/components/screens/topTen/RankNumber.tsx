import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { LIMITS } from '../../../utils/contract/fields/limits';
import { Text } from '../../ui/Text';

const HEIGHT = 36;
const RANKS = Array.from({ length: LIMITS.topTen }, (_, index) => index + 1).join('\n');

/** Every rank on one strip behind a window, like a tape counter, so it changes with no render. */
export function RankNumber({
  id,
  order,
}: {
  id: string;
  order: SharedValue<string[]>;
}): ReactElement {
  const wound = useAnimatedStyle(() => ({
    transform: [{ translateY: -HEIGHT * order.get().indexOf(id) }],
  }));
  return (
    <View aria-hidden style={styles.window}>
      <Animated.View testID="rank" style={[styles.strip, wound]}>
        <Text variant="number" tone="accentText" allowFontScaling={false} style={styles.ranks}>
          {RANKS}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { width: 30, height: HEIGHT, overflow: 'hidden' },
  strip: { height: HEIGHT * LIMITS.topTen },
  ranks: { lineHeight: HEIGHT, textAlign: 'center' },
});
