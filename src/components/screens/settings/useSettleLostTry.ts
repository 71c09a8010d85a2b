import { useEffect, useRef } from 'react';
import { useAppSelector } from '../../../state/hooks';
import type { Action } from '../../ui/useAction';

/** For an action that ends the session. If that ends after a lost reply, the action finds out why. */
export function useSettleLostTry(action: Action, lostTry: () => unknown): void {
  const hasEnded = useAppSelector(({ session }) => session.ended !== null);
  const hasTried = useRef(false);
  useEffect(() => {
    if (!hasEnded) hasTried.current = false;
    else if (!hasTried.current && !action.busy && lostTry()) {
      hasTried.current = true;
      action.run();
    }
  });
}
