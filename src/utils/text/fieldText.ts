import type { Field } from '../contract/fields/fieldTable';
import { joinTags } from '../contract/tapes/tags';

/** A field's value, as a table of details shows it. */
export function fieldText(
  { choices }: Field,
  value: string | string[] | number | boolean | null | undefined,
): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (Array.isArray(value)) return joinTags(value) || '—';
  return choices?.[String(value)] ?? String(value || '—');
}
