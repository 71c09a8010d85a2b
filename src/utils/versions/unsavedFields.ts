import { COPY_FIELDS } from '../contract/fields/copyFields';
import { EDITION_FIELDS } from '../contract/fields/editionFields';
import type { FieldTable } from '../contract/fields/fieldTable';
import { isObject } from '../json';

function missingFrom(table: FieldTable, sent: unknown, saved: unknown): string[] {
  if (!isObject(sent) || !isObject(saved)) return [];
  const isFilledIn = (name: string, blank: unknown): boolean =>
    sent[name] !== undefined && JSON.stringify(sent[name]) !== JSON.stringify(blank);
  return Object.entries(table)
    .filter(([name, field]) => !(name in saved) && isFilledIn(name, field.default))
    .map(([, { label }]) => label);
}

/**
 * The labels of the fields that were filled in, and that the saved copy or edition came back
 * without. An older server drops what it does not know, and still answers with success.
 */
export function unsavedFields(sent: unknown, saved: unknown): string[] {
  if (!isObject(sent) || !isObject(saved)) return [];
  // A copy on a 0.1.0 server has no barcode of its own, but answers to this one.
  const details = saved.edition ?? saved.edition_hint;
  const { barcode } = sent;
  const kept = isObject(details) && details.barcode === barcode ? { ...saved, barcode } : saved;
  return [
    ...missingFrom({ ...COPY_FIELDS, ...EDITION_FIELDS }, sent, kept),
    ...missingFrom(EDITION_FIELDS, sent.edition_hint, saved.edition_hint),
  ];
}
