import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useOverlays } from './Overlays';

const QUESTION = {
  title: 'Discard your changes?',
  text: 'They have not been saved.',
  action: 'Discard',
  cancel: 'Keep editing',
};

/** Asks before unsaved work is left. Call what it returns once the work is saved or deleted. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const isDone = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isDone.current) leave();
    else void confirm(QUESTION).then((isSure) => isSure && leave());
  });
  return () => {
    isDone.current = true;
  };
}
