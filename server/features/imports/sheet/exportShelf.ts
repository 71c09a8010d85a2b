import Papa from 'papaparse';
import type { Copy } from '../../../../src/utils/contract/api/copy';
import type { Layout } from '../../../../src/utils/contract/api/imports';
import type { Want } from '../../../../src/utils/contract/api/want';
import { namesOf } from '../../../../src/utils/contract/fields/fieldTable';
import { type Column, COLUMNS, headerOf } from '../../../../src/utils/contract/fields/sheetColumns';
import { detailsOf } from '../../../../src/utils/contract/tapes/ownDetails';
import { joinTags } from '../../../../src/utils/contract/tapes/tags';

const EXPORTED = namesOf(COLUMNS, (column) => !column.isImportOnly);
const NEVER_TEXT = namesOf(COLUMNS, ({ kind }) => kind === 'date' || kind === 'price');

export const isOwnExport = ({ fields }: Layout): boolean =>
  fields.includes('edition_id') || fields.includes('copy_id');

const FORMULA = /^['=+@\t\r＝＋－＠-]/;
// Anything but a plain whole number would be rounded, stripped of zeros or made into a date.
const NUMBER_LIKE = /^(?![1-9]\d{0,6}$)\d[\d\s.,/:eE+-]*$/;

/** An apostrophe in front makes a spreadsheet leave the text alone. */
const escapeCell = (text: string): string =>
  FORMULA.test(text) || NUMBER_LIKE.test(text) ? `'${text}` : text;
export const unescapeCell = (cell: string): string => cell.replace(/^'/, '');

export type SheetValues = Partial<Record<Column, string | string[] | number | boolean | null>>;

export function tapeValuesOf(copy: Omit<Copy, 'movie'>): SheetValues {
  const details = detailsOf(copy);
  return { ...details, ...copy, edition_id: copy.edition?.id, barcode: details.barcode };
}

export function sheetValuesOf(copy: Copy): SheetValues {
  const { title, release_year: year, tmdb_id } = copy.movie;
  return { ...tapeValuesOf(copy), title, year, tmdb_id, copy_id: copy.id };
}

export function cellText(value: SheetValues[Column]): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return Array.isArray(value) ? joinTags(value) : String(value ?? '');
}

const wantValues = ({ note, ...want }: Want): SheetValues => ({
  ...sheetValuesOf(want as unknown as Copy),
  notes: note,
  ownership: 'wish list',
});

function cellsOf(values: SheetValues, columns: Column[]): string[] {
  return columns.map((column) => {
    const text = cellText(values[column]);
    return typeof values[column] === 'number' || NEVER_TEXT.includes(column)
      ? text
      : escapeCell(text);
  });
}

const lines = (rows: string[][]): string => `${Papa.unparse(rows, { quotes: true })}\r\n`;

/** The byte order mark is what makes Excel read accents as UTF-8. */
export const csvHeader = (columns: Column[]): string => `\uFEFF${lines([columns.map(headerOf)])}`;

export const csvRows = (rows: SheetValues[], columns: Column[]): string =>
  rows.length > 0 ? lines(rows.map((row) => cellsOf(row, columns))) : '';

export async function* exportShelf(
  pages: AsyncIterable<Copy[]>,
  wants: AsyncIterable<Want[]>,
): AsyncGenerator<string> {
  yield csvHeader(EXPORTED);
  for await (const page of pages) yield csvRows(page.map(sheetValuesOf), EXPORTED);
  for await (const page of wants) yield csvRows(page.map(wantValues), EXPORTED);
}
