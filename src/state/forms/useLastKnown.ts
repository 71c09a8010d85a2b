import { useRef } from 'react';

/** The value, or the last one that there was. A form keeps what was typed when its subject goes. */
export function useLastKnown<Value>(value: Value | undefined): Value | undefined {
  const last = useRef(value);
  if (value) last.current = value;
  return last.current;
}
