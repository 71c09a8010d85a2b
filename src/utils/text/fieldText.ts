import type { Field } from '../contract/fields/fieldTable';

/** A field's value, as a table of details shows it. */
export function fieldText(
  { choices }: Field,
  value: string | number | boolean | null | undefined,
): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return choices?.[String(value)] ?? String(value || '—');
}
