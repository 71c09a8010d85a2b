import { squeeze } from '../../../../src/utils/contract/titles/fold';
import { LIMITS } from '../../../../src/utils/contract/fields/limits';
import {
  type Column,
  COLUMN_NAMES,
  COLUMNS,
  headerOf,
} from '../../../../src/utils/contract/fields/sheetColumns';

const BY_HEADER = new Map(
  COLUMN_NAMES.flatMap((column) =>
    [headerOf(column), ...(COLUMNS[column].aliases?.split(', ') ?? [])].map(
      (name) => [squeeze(name), column] as const,
    ),
  ),
);

/** A remark in brackets, as in "Price (EUR)", does not change what a header means. */
export function columnFor(header: string): Column {
  return BY_HEADER.get(squeeze(header.slice(0, 60).replace(/\(.*\)/, ''))) ?? 'other';
}

export const ROWS_TO_SEARCH = 50;
// Further down, a lone "Film" is a title in a list.
const MOST_ROWS_ABOVE_A_LONE_HEADER = 3;

export interface HeaderRow {
  /** -1 if no row names a title column. */
  index: number;
  /** How many of its columns are known. Among equals, a wider row counts for a little more. */
  known: number;
}

export function findHeaderRow(rows: string[][]): HeaderRow {
  let [best, titleless] = [
    { index: -1, known: 0 },
    { index: -1, known: 0 },
  ];
  // Letterboxd puts the list's own name and description above the real header.
  const isLetterboxd = /^letterboxd list export/i.test(rows[0]?.[0] ?? '');
  let above = -1;
  for (const [index, row] of rows.slice(0, ROWS_TO_SEARCH).entries()) {
    const cells = row.slice(0, LIMITS.import.columns).filter((cell) => cell.trim());
    if (cells.length > 0) above++;
    if (isLetterboxd && !/^position$/i.test(cells[0]?.trim() ?? '')) continue;
    const columns = new Set(cells.map(columnFor).filter((column) => column !== 'other'));
    const known = columns.size + cells.length / 1000;
    const isListed =
      known < 2 && (above > MOST_ROWS_ABOVE_A_LONE_HEADER || /\d{4}/.test(cells.join()));
    if (columns.has('title') && known > best.known && !isListed) best = { index, known };
    else if (known >= Math.max(2, titleless.known) && !/\d{4}/.test(cells.join()))
      titleless = { index: -1, known };
  }
  // Under a header with no title, a cell that says "movie" is no header either.
  return best.index < 0 || (best.known < 2 && titleless.known >= 3) ? titleless : best;
}
