import { StackActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { guardPage } from '../../utils/device/browser';
import { useOverlays } from './Overlays';
import { useOnReturn } from './useOnReturn';

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  text: 'They have not been saved.',
  action: 'Discard',
  cancel: 'Keep editing',
};

/** Asks before unsaved work is left. Call what it returns once the work is saved or deleted. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  const { confirm } = useOverlays();
  const isDone = useRef(false);
  const allowLeaving = (): void => void (isDone.current = true);
  // A form that was covered when its save ended stays open, and can be edited again.
  useOnReturn(() => (isDone.current = false));

  useEffect(() => (hasChanges ? guardPage() : undefined), [hasChanges]);
  usePreventRemove(hasChanges, ({ data }) => {
    function leave(): void {
      allowLeaving();
      navigation.dispatch(data.action);
    }
    const routes = navigation.getState()?.routes ?? [];
    const covering = routes.length - 1 - routes.findIndex((route) => route.key === key);
    if (isDone.current) leave();
    // The question would seem to be about the screen on top. The way back ends here instead.
    else if (covering > 0)
      navigation.dispatch({ ...StackActions.pop(covering), source: undefined });
    else void confirm(DISCARD_QUESTION).then((isSure) => isSure && leave());
  });
  return allowLeaving;
}
