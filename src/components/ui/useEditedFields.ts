import { useRef, useState } from 'react';
import { changedFields } from '../../utils/changedFields';

/**
 * Picks out what was edited on a form. Sending only that keeps changes from another device, and
 * values that this app does not know. A field from an earlier try is picked again, since a try that
 * failed may have been saved after all.
 */
export function useEditedFields<Original extends object>(
  start: Original,
): <Values extends Partial<Record<keyof Original, unknown>>>(values: Values) => Partial<Values> {
  const [original] = useState(start);
  const edited = useRef(new Set<string>());
  return (values) => {
    const changed = changedFields<object>(original, values);
    for (const name of Object.keys(changed)) edited.current.add(name);
    const entries = Object.entries(values).filter(([name]) => edited.current.has(name));
    return Object.fromEntries(entries) as Partial<typeof values>;
  };
}
