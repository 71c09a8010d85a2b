import type * as z from 'zod';
import type { Kind } from './fieldKinds';

export type KindName =
  'text' | 'choice' | 'flag' | 'year' | 'grade' | 'date' | 'price' | 'barcode' | 'tags' | 'count';

/** One row of `COPY_FIELDS` or `EDITION_FIELDS`. Its name there is its name in JSON and in SQL. */
export interface Field extends Kind<KindName, unknown> {
  label: string;
  /** A line of help on its form. */
  hint?: string;
  /** Its heading in a spreadsheet, where that is not its label. */
  header?: string;
  /** Other headings that an import takes for it, separated by commas. */
  aliases?: string;
  /** Its name as a way to sort the shelf, and as a column of the table. Without one it is neither. */
  sortedAs?: string;
}

export type FieldTable = Record<string, Field>;
export type ValuesOf<Table extends FieldTable> = {
  [Name in keyof Table]: z.output<Table[Name]['input']>;
};

export function namesOf<Name extends string, Row>(
  table: Record<Name, Row>,
  isWanted: (row: Row) => boolean = () => true,
): Name[] {
  return (Object.keys(table) as Name[]).filter((name) => isWanted(table[name]));
}

export function mapTable<Name extends string, Row, Value>(
  table: Record<Name, Row>,
  valueOf: (row: Row, name: Name) => Value,
): Record<Name, Value> {
  const entries = namesOf(table).map((name) => [name, valueOf(table[name], name)]);
  return Object.fromEntries(entries) as Record<Name, Value>;
}

/** One property of every field, such as the schemas that make up a request. */
export function columnOf<Table extends FieldTable, Property extends keyof Field>(
  table: Table,
  property: Property,
): { [Name in keyof Table]: Table[Name][Property] } {
  return mapTable<string, Field, unknown>(table, (field) => field[property]) as never;
}

/** Those of the named values that are given. */
export function pick<Values extends object, Name extends keyof Values>(
  values: Values,
  names: readonly Name[],
): Pick<Values, Name> {
  const given = names.filter((name) => values[name] !== undefined);
  return Object.fromEntries(given.map((name) => [name, values[name]])) as Pick<Values, Name>;
}
