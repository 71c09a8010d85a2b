import { useCallback } from 'react';
import type * as Native from './useHeldTouch';

/** A browser scrolls from the row and cancels its drag, unless the touch is claimed once it is lifted. */
export const useHeldTouch: typeof Native.useHeldTouch = function useHeldTouch({ lift }) {
  return useCallback(
    (view: unknown) => {
      const claim = (event: Event): void => {
        if (lift.get() && event.cancelable) event.preventDefault();
      };
      const element = view as HTMLElement | null;
      element?.addEventListener('touchmove', claim, { passive: false });
      return () => element?.removeEventListener('touchmove', claim);
    },
    [lift],
  );
};
