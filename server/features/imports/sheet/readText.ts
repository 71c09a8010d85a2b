import Papa from 'papaparse';
import { LIMITS } from '../../../../src/utils/contract/fields/limits';
import type { Grid } from './grid';
import { findHeaderRow, ROWS_TO_SEARCH } from './headers';
import { tooLarge, unreadable } from './refusals';

const SEPARATORS = [',', ';', '\t', '|'];
// Spreadsheets are often saved with empty rows to spare.
const MOST_LINES = 1_100_000;
const SAMPLE_LENGTH = 100_000;

const NOT_TEXT = unreadable(
  'That is not a UTF-8 CSV file. In your spreadsheet, choose Save As or Export, then “CSV UTF-8”.',
);

function decode(file: Buffer): string {
  if (file.includes(0)) throw NOT_TEXT;
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file).replace(/\r\n?/g, '\n');
  } catch {
    throw NOT_TEXT;
  }
}

/** Quotes a cell like `"Crocodile" Dundee` properly. Well-quoted cells are matched only to pass them. */
function withQuotesMended(text: string, separator: string): string {
  const end = `${separator}\\n`;
  const quoted = `"[^"]*(?:""[^"]*){0,${LIMITS.import.cell}}" *(?=[${end}]|$)`;
  return text.replace(
    new RegExp(`(?<=^|[${end}])(?:${quoted}|("[^"${end}]+"[^${end}]+))`, 'g'),
    (cell, loose?: string) => (loose ? `"${cell.replaceAll('"', '""')}"` : cell),
  );
}

const isMost = <Item>(items: Item[], holds: (item: Item) => boolean): boolean =>
  items.filter(holds).length * 2 >= items.length;

/** With no header, a comma separates only where a year follows it: titles have commas of their own. */
function hasColumns(rows: string[][], separator: string): boolean {
  const filled = rows.filter((cells) => cells.some((cell) => cell.trim()));
  if (separator === '\t') return filled.some((cells) => cells.length > 1);
  if (separator !== ',') return isMost(filled, (cells) => cells.length > 1);
  return isMost(filled, (cells) => cells.slice(0, -1).some((cell) => /^\s*\d{4,}\s*$/.test(cell)));
}

/** A line of a plain list, as a title and perhaps a year. */
function listCells(line: string): string[] {
  const [, title = line, year] = /^(.*)[,;|] *"?(\d{4})?"? *$/.exec(line) ?? [];
  const unquoted = /^"(.*)"$/.exec(title.trim())?.[1]?.replaceAll('""', '"') ?? title;
  return year ? [unquoted, year] : [unquoted];
}

export function readText(file: Buffer): Grid {
  const text = decode(file);
  const samples = SEPARATORS.map((delimiter) => {
    const sample = withQuotesMended(text.slice(0, SAMPLE_LENGTH), delimiter);
    const { data } = Papa.parse<string[]>(sample, {
      delimiter,
      newline: '\n',
      preview: ROWS_TO_SEARCH,
    });
    return { delimiter, data, header: findHeaderRow(data) };
  });
  const [best] = samples.toSorted((a, b) => b.header.known - a.header.known);
  const chosen = best?.header.known
    ? best
    : samples.findLast(({ data, delimiter }) => hasColumns(data, delimiter));
  const header = chosen?.header ?? { index: -1, known: 0 };

  function eachRow(take: (cells: string[]) => void): void {
    if (text.split('\n', MOST_LINES + 1).length > MOST_LINES)
      throw tooLarge(LIMITS.import.rows, 'rows');
    if (!chosen) return text.split('\n').forEach((line) => take(listCells(line)));
    const { delimiter, data: sample } = chosen;
    const isOneColumn = sample[header.index]?.length === 1;
    let line = 0;
    Papa.parse<string[]>(withQuotesMended(text, delimiter), {
      delimiter,
      newline: '\n',
      step({ data, errors }) {
        if (++line > header.index && errors.length > 0)
          throw unreadable(`Row ${line} has a quotation mark that is not closed or not doubled.`);
        take(isOneColumn ? [data.join(delimiter)] : data);
      },
    });
  }
  return { header, eachRow };
}
