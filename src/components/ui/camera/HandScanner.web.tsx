import { useEffect, useEffectEvent } from 'react';
import type { HandScannerProps } from './HandScanner';

// Long enough for somebody who types the digits themselves.
const FORGET_AFTER_MS = 5000;

export function HandScanner({ onLine }: HandScannerProps): null {
  const finish = useEffectEvent(onLine);
  useEffect(() => {
    let [line, lastKeyAt] = ['', 0];
    function onKey(event: KeyboardEvent): void {
      if (event.timeStamp - lastKeyAt > FORGET_AFTER_MS) line = '';
      lastKeyAt = event.timeStamp;
      if (/^[\dx -]$/i.test(event.key)) line = (line + event.key).trimStart();
      if (line === '' || ![' ', 'Enter'].includes(event.key)) return;
      // These two would also press whichever button has the focus.
      event.preventDefault();
      event.stopPropagation();
      if (event.key === ' ') return;
      finish(line);
      line = '';
    }
    addEventListener('keydown', onKey, true);
    return () => removeEventListener('keydown', onKey, true);
  }, []);
  return null;
}
