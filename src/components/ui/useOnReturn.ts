import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Runs each time the screen comes back into view, though not when it first opens. */
export function useOnReturn(act: () => unknown): void {
  const latest = useRef(act);
  latest.current = act;
  const hasOpened = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasOpened.current) latest.current();
      hasOpened.current = true;
    }, []),
  );
}
