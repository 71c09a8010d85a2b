import { useEffect, useEffectEvent } from 'react';
import type { OnKey } from './useKeys';

export function useKeys(onKey: OnKey): void {
  const hear = useEffectEvent((event: KeyboardEvent) => {
    const isTaken = (event.target as Element).closest('input, textarea, [role="dialog"]');
    if (isTaken || event.ctrlKey || event.metaKey || event.altKey || !onKey(event.key)) return;
    // Enter and the space bar would also press whichever button has the focus.
    event.preventDefault();
    event.stopPropagation();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => hear(event);
    addEventListener('keydown', listener, true);
    return () => removeEventListener('keydown', listener, true);
  }, []);
}
