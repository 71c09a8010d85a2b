import { useCallback, useEffect } from 'react';
import type * as Native from './useBrowserInput';

export const useBrowserInput: typeof Native.useBrowserInput = function useBrowserInput({
  lift,
  order,
}) {
  useEffect(() => {
    const cancelOnEscape = ({ key }: KeyboardEvent): void => {
      const lifted = lift.get();
      if (key !== 'Escape' || !lifted) return;
      lift.set(null);
      order.set(lifted.order);
    };
    addEventListener('keydown', cancelOnEscape);
    return () => removeEventListener('keydown', cancelOnEscape);
  }, [lift, order]);

  // A browser scrolls from the row and cancels its drag, unless the touch is claimed once lifted.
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
