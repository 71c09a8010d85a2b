import * as z from 'zod';
import { readTypedBarcode } from '../contract/tapes/barcode';
import {
  type FieldTable,
  type KindName,
  mapTable,
  type ValuesOf,
} from '../contract/fields/fieldTable';
import { joinTags, splitTags } from '../contract/tapes/tags';
import { readTypedDate } from '../dates';

// The contract's rules, behind the step from what is typed into a field to what is sent.

const TAPPED = ['choice', 'flag', 'grade'] as const satisfies KindName[];
const isTapped = (kind: KindName): boolean => TAPPED.some((tapped) => tapped === kind);

/** A form holds text for whatever is typed, and the value itself for whatever is tapped. */
export type Typed<Table extends FieldTable> = {
  [Name in keyof Table]: Table[Name]['kind'] extends (typeof TAPPED)[number]
    ? ValuesOf<Table>[Name]
    : string;
};

export const readTypedYear = (text: string): number | null =>
  text.trim() === '' ? null : Number(text);

const READERS: Partial<Record<KindName, (text: string) => unknown>> = {
  year: readTypedYear,
  barcode: readTypedBarcode,
  tags: splitTags,
  count: (text) => Number(text.trim() || 1),
  date: (text) => readTypedDate(text.trim()) || null,
};

export function formSchema<Table extends FieldTable>(
  table: Table,
): z.ZodType<ValuesOf<Table>, Typed<Table>> {
  const shape = mapTable(table as FieldTable, ({ kind, input }) => {
    const read = READERS[kind];
    return read ? z.string().transform(read).pipe(input) : input;
  });
  return z.object(shape) as never;
}

/** What a form starts with. A value that is not given takes its field's default. */
export function asTyped<Table extends FieldTable>(
  table: Table,
  values: Partial<ValuesOf<Table>>,
): Typed<Table> {
  return mapTable(table as FieldTable, (field, name) => {
    const value = (values[name] ?? field.default) as string | string[] | number | null;
    if (Array.isArray(value)) return joinTags(value);
    return isTapped(field.kind) ? value : String(value ?? '');
  }) as Typed<Table>;
}
