import Papa from 'papaparse';
import type { Copy } from '../../../../src/utils/contract/copy';
import { namesOf } from '../../../../src/utils/contract/fieldTable';
import type { Layout } from '../../../../src/utils/contract/imports';
import { type Column, COLUMNS, headerOf } from '../../../../src/utils/contract/sheetColumns';

const EXPORTED = namesOf(COLUMNS, (column) => !column.isImportOnly);
const NEVER_TEXT = namesOf(COLUMNS, ({ kind }) => kind === 'date' || kind === 'price');

export const isOwnExport = ({ fields }: Layout): boolean => fields.includes('edition_id');

const FORMULA = /^['=+@\t\r＝＋－＠-]/;
// Anything but a plain whole number would be rounded, stripped of zeros or made into a date.
const NUMBER_LIKE = /^(?![1-9]\d{0,6}$)\d[\d\s.,/:eE+-]*$/;

/** An apostrophe in front makes a spreadsheet leave the text alone. */
const escapeCell = (text: string): string =>
  FORMULA.test(text) || NUMBER_LIKE.test(text) ? `'${text}` : text;
export const unescapeCell = (cell: string): string => cell.replace(/^'/, '');

function cellsOf(copy: Copy): string[] {
  const { title, release_year: year, tmdb_id } = copy.movie;
  const values: Partial<Record<Column, string | number | boolean | null>> = {
    ...(copy.edition ?? copy.edition_hint),
    ...copy,
    ...{ title, year, tmdb_id, edition_id: copy.edition?.id },
    barcode: copy.barcode ?? copy.edition?.barcode,
  };
  return EXPORTED.map((column) => {
    const value = values[column] ?? '';
    if (typeof value === 'boolean') return value ? 'yes' : 'no';
    return typeof value === 'string' && !NEVER_TEXT.includes(column)
      ? escapeCell(value)
      : String(value);
  });
}

const lines = (rows: string[][]): string => `${Papa.unparse(rows, { quotes: true })}\r\n`;

/** The byte order mark is what makes Excel read accents as UTF-8. */
export async function exportShelf(pages: AsyncIterable<Copy[]>): Promise<string> {
  let csv = `\uFEFF${lines([EXPORTED.map(headerOf)])}`;
  for await (const page of pages) if (page.length > 0) csv += lines(page.map(cellsOf));
  return csv;
}
