import { LIMITS } from '../../../../src/utils/contract/fields/limits';
import { withGuessedHeaders } from './plainList';
import { readText } from './readText';
import { isWorkbook, readWorkbook } from './readWorkbook';
import { tooLarge, unreadable } from './refusals';

export interface Sheet {
  headers: string[];
  /** `line` is the row's number in a spreadsheet program. */
  rows: { line: number; cells: string[] }[];
  notice?: string;
}

const { columns: MOST_COLUMNS, cell: LONGEST_CELL } = LIMITS.import;

function requireShort(cells: string[], limit: number, line: number): void {
  if (cells.some((cell) => cell.length > limit))
    throw unreadable(
      `Row ${line} has a cell of more than ${limit.toLocaleString('en')} characters.`,
    );
}

export async function readSheet(
  file: Buffer,
  most: Record<'rows' | 'bytes', number> = LIMITS.import,
): Promise<Sheet> {
  const { header, eachRow, notice } = isWorkbook(file) ? await readWorkbook(file) : readText(file);
  const sheet: Sheet = { headers: [], rows: [], notice };
  let [line, size] = [0, 0];

  eachRow((written) => {
    if (++line <= header.index) return;
    const width = written.findLastIndex((cell) => cell.trim() !== '') + 1;
    if (width > MOST_COLUMNS)
      throw unreadable(`Row ${line} has more than ${MOST_COLUMNS} columns.`);
    const cells = written.slice(0, width).map((cell) => cell.trim());
    const isHeader = line === header.index + 1;
    requireShort(cells, isHeader ? LIMITS.shortText : LONGEST_CELL, line);

    const repeatsHeader = width > 1 && cells.every((cell, at) => cell === sheet.headers[at]);
    const text = cells.join('');
    if (isHeader) sheet.headers = written.slice(0, MOST_COLUMNS).map((cell) => cell.trim());
    else if (!repeatsHeader && !/^(```\w*)?$/.test(text)) sheet.rows.push({ line, cells });

    if (sheet.rows.length > most.rows) throw tooLarge(most.rows, 'rows');
    // A workbook stores a text once, however many cells have it.
    if ((size += text.length) > most.bytes) throw tooLarge(most.bytes / 2 ** 20, 'MB of text');
  });

  if (header.index < 0 && header.known > 0) {
    throw unreadable('No title column was found. Name one of the columns “Title”.');
  }
  if (sheet.rows.length === 0) throw unreadable('The file has no rows to import.');
  return header.index < 0 ? { ...withGuessedHeaders(sheet.rows), notice } : sheet;
}
