import { useEffect, useState } from 'react';

/** The value, once it has stopped changing for a moment. */
export function useSettled<Value>(value: Value, delayMs: number = 200): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
