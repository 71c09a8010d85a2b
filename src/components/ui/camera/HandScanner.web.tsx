import { useRef } from 'react';
import { useKeys } from '../useKeys';
import type { HandScannerProps } from './HandScanner';

// Long enough for somebody who types the digits themselves.
const FORGET_AFTER_MS = 5000;

export function HandScanner({ onLine }: HandScannerProps): null {
  const typed = useRef({ line: '', at: 0 });
  useKeys((key) => {
    const line = Date.now() - typed.current.at > FORGET_AFTER_MS ? '' : typed.current.line;
    const isEnd = key === 'Enter' && line !== '';
    if (!isEnd && !(line ? /^[\dx -]$/i : /^\d$/).test(key)) return false;
    typed.current = { line: isEnd ? '' : line + key, at: Date.now() };
    if (isEnd) onLine(line);
    return true;
  });
  return null;
}
