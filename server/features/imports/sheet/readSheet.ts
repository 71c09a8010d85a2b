import Papa from 'papaparse';
import { LIMITS } from '../../../../src/utils/contract/limits';
import { Refusal } from '../../../http/refusal';
import { columnFor } from './headers';

export interface Sheet {
  headers: string[];
  /** `line` is the row's number in a spreadsheet program. */
  rows: { line: number; cells: string[] }[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const ROWS_TO_SEARCH = 50;
const MOST_COLUMNS = LIMITS.import.columns;
// Spreadsheets are often saved with empty rows to spare.
const MOST_LINES = 1_100_000;

const unreadable = (message: string): Refusal => new Refusal(400, 'unreadable_file', message);
const NOT_CSV = unreadable(
  'That is not a UTF-8 CSV file. In your spreadsheet, choose Save As or Export, then “CSV UTF-8”.',
);
const TOO_LONG = new Refusal(
  413,
  'too_large',
  `A file can have ${LIMITS.import.rows.toLocaleString('en')} rows at most. Split it in two.`,
);

function decode(file: Buffer): string {
  if (file.includes(0)) throw NOT_CSV;
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file).replace(/\r\n?/g, '\n');
  } catch {
    throw NOT_CSV;
  }
}

/** The separator and the row under which the most columns are known, the title among them. */
function findHeader(text: string): { delimiter: string; index: number } {
  let best = { delimiter: ',', index: -1, known: 0 };
  let mostKnown = 0;
  for (const delimiter of SEPARATORS) {
    const { data } = Papa.parse<string[]>(text.slice(0, 100_000), {
      delimiter,
      newline: '\n',
      preview: ROWS_TO_SEARCH,
    });
    for (const [index, cells] of data.entries()) {
      // Letterboxd puts the list's own name and description above the real header.
      if (/^letterboxd list export/i.test(text) && !/^position$/i.test(cells[0]?.trim() ?? ''))
        continue;
      const columns = new Set(cells.slice(0, MOST_COLUMNS).map(columnFor));
      // Among equals, the wider row: a lone "Movie" above the header is a heading.
      const known =
        columns.size +
        Math.min(cells.filter(Boolean).length, MOST_COLUMNS) / 1000 -
        Number(columns.has('other'));
      mostKnown = Math.max(mostKnown, Math.floor(known));
      if (columns.has('title') && known > best.known) best = { delimiter, index, known };
    }
  }
  // Under a header with no title, a cell that says "movie" is no header either.
  if (best.index < 0 || (best.known < 2 && mostKnown > 2)) {
    throw unreadable(
      'No title column was found. Save it as CSV, with a row that names the columns and one called “Title”.',
    );
  }
  return best;
}

export function readSheet(file: Buffer): Sheet {
  const text = decode(file);
  const { delimiter, index } = findHeader(text);
  const sheet: Sheet = { headers: [], rows: [] };
  let line = 0;

  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      if (++line <= index) return;
      if (errors.length > 0)
        throw unreadable(`Row ${line} has a quotation mark that is not closed or not doubled.`);
      const width = data.findLastIndex((cell) => cell.trim() !== '') + 1;
      if (width > MOST_COLUMNS)
        throw unreadable(`Row ${line} has more than ${MOST_COLUMNS} columns.`);
      const cells = data.slice(0, width).map((cell) => cell.trim());

      if (line === index + 1)
        sheet.headers = data.slice(0, MOST_COLUMNS).map((cell) => cell.trim());
      else if (width > 0 && !cells.every((cell, at) => cell === sheet.headers[at] && width > 1)) {
        if (cells.join('') !== '```') sheet.rows.push({ line, cells });
      }
      if (sheet.rows.length > LIMITS.import.rows || line > MOST_LINES) throw TOO_LONG;
    },
  });
  if (sheet.rows.length === 0) throw unreadable('The file has a header, but no rows under it.');
  return sheet;
}
