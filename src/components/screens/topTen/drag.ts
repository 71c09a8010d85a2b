import { type ComponentRef, useMemo } from 'react';
import type { ScrollView } from 'react-native';
import {
  type AnimatedRef,
  makeMutable,
  scrollTo,
  type SharedValue,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { tick } from '../../../utils/device/haptics';
import { edgeSpeed, moved } from '../../../utils/reorder';

interface Lift {
  id: string;
  /** The order to go back to if the drag is cancelled. */
  order: string[];
  /** Where the row was in the list's view, and where the finger was on the screen. */
  viewTop: number;
  fingerY: number;
}

/** A drag's whole state. It lives on the UI thread, and React hears of it only on drop. */
export interface Drag {
  order: SharedValue<string[]>;
  lift: SharedValue<Lift | null>;
  fingerY: SharedValue<number>;
  /** The lifted row's distance from the top of the list. */
  top: SharedValue<number>;
  scrolled: SharedValue<number>;
  viewHeight: SharedValue<number>;
  rowHeight: number;
}

function tickSlot(): void {
  tick('slot');
}

export function liftRow(drag: Drag, id: string, fingerY: number): void {
  'worklet';
  if (drag.lift.get()) return;
  const order = drag.order.get();
  drag.top.set(order.indexOf(id) * drag.rowHeight);
  drag.fingerY.set(fingerY);
  drag.lift.set({ id, order, fingerY, viewTop: drag.top.get() - drag.scrolled.get() });
  scheduleOnRN(tickSlot);
}

/** Keeps the row under the finger, and gives it the slot that it is nearest to. */
export function followFinger(drag: Drag): void {
  'worklet';
  const lift = drag.lift.get();
  if (!lift) return;
  const order = drag.order.get();
  const wanted = lift.viewTop + drag.fingerY.get() - lift.fingerY + drag.scrolled.get();
  const top = Math.max(0, Math.min((order.length - 1) * drag.rowHeight, wanted));
  drag.top.set(top);
  const [from, to] = [order.indexOf(lift.id), Math.round(top / drag.rowHeight)];
  if (from === to) return;
  drag.order.set(moved(order, from, to));
  scheduleOnRN(tickSlot);
}

export function dropRow(
  drag: Drag,
  id: string,
  canceled: boolean,
  onDrop: (order: string[], id: string) => void,
): void {
  'worklet';
  const lift = drag.lift.get();
  if (lift?.id !== id) return;
  drag.lift.set(null);
  if (canceled) drag.order.set(lift.order);
  else scheduleOnRN(onDrop, drag.order.get(), id);
}

type List = AnimatedRef<ComponentRef<typeof ScrollView>>;

/** Makes the state, and scrolls the list while a row is held near its edge. */
export function useDrag(rowHeight: number): { drag: Drag; list: List } {
  const list: List = useAnimatedRef();
  const scrolled = useScrollOffset(list);
  const values = useMemo(
    () => ({
      order: makeMutable<string[]>([]),
      lift: makeMutable<Lift | null>(null),
      fingerY: makeMutable(0),
      top: makeMutable(0),
      viewHeight: makeMutable(0),
    }),
    [],
  );
  const drag = useMemo(() => ({ ...values, scrolled, rowHeight }), [values, scrolled, rowHeight]);

  useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const lift = drag.lift.get();
    if (!lift) return;
    const travelled = drag.fingerY.get() - lift.fingerY;
    const speed = edgeSpeed(lift.viewTop + travelled + rowHeight / 2, drag.viewHeight.get());
    // Only in the direction of travel, so that lifting a row at the edge does not set it off.
    if (speed * travelled > 0) {
      const end = Math.max(0, drag.order.get().length * rowHeight - drag.viewHeight.get());
      const step = (speed * Math.min(timeSincePreviousFrame ?? 0, 100)) / 1000;
      drag.scrolled.set(Math.max(0, Math.min(end, drag.scrolled.get() + step)));
      scrollTo(list, 0, drag.scrolled.get(), false);
    }
    followFinger(drag);
  });
  return { drag, list };
}
