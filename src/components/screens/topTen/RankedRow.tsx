import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import type { Copy } from '../../../utils/contract/api/copy';
import { joined } from '../../../utils/contract/common/phrases';
import { copySummary, describeCopy, gradeText } from '../../../utils/text/tapeText';
import { Poster } from '../../tape/Poster';
import { IconButton } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, TARGET, useColors } from '../../ui/theme';
import type { Drag } from './drag';
import { RankNumber } from './RankNumber';
import { useBrowserInput } from './useBrowserInput';
import { useRowDrag } from './useRowDrag';

const LONG_PRESS_MS = 300;
// Reanimated skips the spring by itself when the system asks for reduced motion.
const SPRING = { duration: 260, dampingRatio: 0.85 };
const ACTIONS = [
  { name: 'up', label: 'Move up' },
  { name: 'down', label: 'Move down' },
  { name: 'remove', label: 'Remove' },
];

interface Props {
  copy: Copy;
  index: number;
  isLast: boolean;
  drag: Drag;
  onDrop: (order: string[], id: string) => void;
  onMove: (id: string, by: number) => void;
  onRemove: (copy: Copy) => void;
}

export function RankedRow({
  copy,
  index,
  isLast,
  drag,
  onDrop,
  onMove,
  onRemove,
}: Props): ReactElement {
  const { ground, raised, muted } = useColors();
  const { id } = copy;
  const { title } = copy.movie;
  const { order, lift, top, rowHeight } = drag;

  const byHandle = useRowDrag(drag, id, onDrop, 0);
  const byLongPress = useRowDrag(drag, id, onDrop, LONG_PRESS_MS);
  const body = useBrowserInput(drag);

  const y = useSharedValue(index * rowHeight);
  useAnimatedReaction(
    () => ({
      isLifted: lift.get()?.id === id,
      held: top.get(),
      slot: order.get().indexOf(id) * rowHeight,
    }),
    (now, before) => {
      if (now.isLifted) y.set(now.held);
      else if (now.slot >= 0 && (now.slot !== before?.slot || before.isLifted))
        y.set(withSpring(now.slot, SPRING));
    },
  );
  const placed = useAnimatedStyle(() => ({ transform: [{ translateY: y.get() }] }));
  const lifted = useAnimatedStyle(() => {
    const isLifted = lift.get()?.id === id;
    return {
      zIndex: isLifted ? 1 : 0,
      backgroundColor: isLifted ? raised : ground,
      boxShadow: isLifted ? '0px 6px 20px rgba(0, 0, 0, 0.45)' : '0px 0px 0px rgba(0, 0, 0, 0)',
    };
  });

  function act({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'remove') onRemove(copy);
    else onMove(id, actionName === 'up' ? -1 : 1);
  }

  return (
    <Animated.View role="listitem" style={[styles.row, { height: rowHeight }, lifted, placed]}>
      <GestureDetector gesture={byHandle}>
        <View testID={`handle ${title}`} style={styles.handle}>
          <GripVertical size={18} color={muted} />
          <RankNumber id={id} order={order} />
        </View>
      </GestureDetector>
      <GestureDetector gesture={byLongPress} touchAction="pan-y">
        <View
          ref={body}
          accessible
          role="group"
          aria-label={`${index + 1}. ${describeCopy(copy)}`}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={act}
          style={styles.body}
        >
          <Poster movie={copy.movie} width={46} />
          <Stack fill gap={2}>
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {joined(gradeText(copy.overall_grade), copySummary(copy))}
            </Text>
          </Stack>
        </View>
      </GestureDetector>
      <View>
        <IconButton
          repeats
          label={`Move ${title} up`}
          icon={ChevronUp}
          disabled={index === 0}
          onPress={() => onMove(id, -1)}
        />
        <IconButton
          repeats
          label={`Move ${title} down`}
          icon={ChevronDown}
          disabled={isLast}
          onPress={() => onMove(id, 1)}
        />
      </View>
      <IconButton label={`Remove ${title}`} icon={X} tone="muted" onPress={() => onRemove(copy)} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 6,
    right: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
  },
  handle: {
    minWidth: TARGET,
    height: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    cursor: 'pointer',
  },
  body: { flex: 1, height: '100%', flexDirection: 'row', alignItems: 'center', gap: 10 },
});
