import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { type Drag, dropRow, followFinger, liftRow } from './drag';

/** A gesture that drags one row, at once or after it has been held. */
export function useRowDrag(
  drag: Drag,
  id: string,
  onDrop: (order: string[], id: string) => void,
  holdMs: number,
): PanGesture {
  return usePanGesture({
    minDistance: holdMs > 0 ? undefined : 0,
    activateAfterLongPress: holdMs,
    onActivate: ({ absoluteY }) => {
      'worklet';
      liftRow(drag, id, absoluteY);
    },
    onUpdate: ({ absoluteY }) => {
      'worklet';
      if (drag.lift.get()?.id !== id) return;
      drag.fingerY.set(absoluteY);
      followFinger(drag);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      dropRow(drag, id, canceled, onDrop);
    },
  });
}
