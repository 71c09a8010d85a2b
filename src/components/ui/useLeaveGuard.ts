import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useOverlays } from './Overlays';

/** Asks before unsaved work is left. Call what it returns once the work is saved or deleted. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const isDone = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isDone.current ||
      (await confirm({
        title: 'Discard your changes?',
        text: 'They have not been saved.',
        action: 'Discard',
        cancel: 'Keep editing',
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });
  return () => {
    isDone.current = true;
  };
}
