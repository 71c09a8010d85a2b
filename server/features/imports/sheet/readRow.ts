import { isSameBarcode } from '../../../../src/utils/contract/barcode';
import type { Copy } from '../../../../src/utils/contract/copy';
import { COPY_FIELDS } from '../../../../src/utils/contract/copyFields';
import { EDITION_FIELD_NAMES } from '../../../../src/utils/contract/editionFields';
import { namesOf, pick } from '../../../../src/utils/contract/fieldTable';
import { articleFirst, foldText } from '../../../../src/utils/contract/fold';
import type { Layout } from '../../../../src/utils/contract/imports';
import { LIMITS } from '../../../../src/utils/contract/limits';
import type { Column } from '../../../../src/utils/contract/sheetColumns';
import { readCell } from './cells';
import { isOwnExport, unescapeCell } from './exportShelf';

export interface SheetRow {
  title: string;
  year: number | null;
  copies: number;
  tmdb_id?: number;
  imdb_id?: string;
  edition_id?: string;
  /** The copy's own fields. `edition_hint` holds whatever the row says of its edition. */
  copy: Partial<Copy>;
  messages: string[];
  /** Why it is left out unless the user says otherwise. */
  doubt: string | null;
  /** Why it cannot come in as it is. */
  fault: string | null;
}

const OTHER_FORMATS =
  /dvd|blu|laser|\bld\b|uhd|4k|digital|beta|\bced\b|vcd|\bcd\b|book|music|game|vinyl/i;
const NOT_OWNED = /wish|want|order|sold|not in/i;
const PLAINLY_FINE = /^(vhs|movie|film|in collection|owned)$/i;

function doubtAbout(column: Column, cell: string): string | null {
  if (column === 'title' && /^(grand |sub)?totals?:?$/i.test(cell)) return 'It looks like a total.';
  if (column === 'format' && OTHER_FORMATS.test(cell) && !/vhs/i.test(cell))
    return `Its format is “${cell}”, not VHS.`;
  return column === 'ownership' && NOT_OWNED.test(cell) ? `It is marked “${cell}”.` : null;
}

const isSame = (a: unknown, b: unknown, column: string): boolean =>
  column === 'barcode' ? isSameBarcode(a as string, b as string) : a === b;

/** No cell is lost: one that has no column, or cannot be read, goes into the private notes. */
export function readRow(cells: string[], layout: Layout): SheetRow {
  const isOwn = isOwnExport(layout);
  const values: Record<string, unknown> = {};
  const [notes, strays, messages]: [string[], string[], string[]] = [[], [], []];
  let doubt =
    cells.length > layout.headers.length
      ? 'It has more cells than the header, so they may have shifted.'
      : null;

  for (const [index, written] of cells.entries()) {
    const column = layout.fields[index] ?? 'other';
    const header = layout.headers[index] || `Column ${index + 1}`;
    // ="0123" is how people keep a spreadsheet from touching digits.
    const cell =
      isOwn && column !== 'barcode' ? unescapeCell(written) : written.replace(/^="(.*)"$/, '$1');
    if (cell === '') continue;
    if (!isOwn) doubt ??= doubtAbout(column, cell);

    const reading = column === 'title' ? { title: cell } : readCell(cell, column, layout);
    const given = typeof reading === 'object' ? Object.entries(reading) : null;
    if (typeof reading === 'string') messages.push(`${header} “${cell.slice(0, 60)}”: ${reading}`);
    if (column === 'notes') notes.push(cell);
    else if (
      given?.every(([name, value]) => !(name in values) || isSame(values[name], value, name))
    ) {
      for (const [name, value] of given) values[name] ??= value;
    } else if (!(['format', 'ownership'].includes(column) && PLAINLY_FINE.test(foldText(cell)))) {
      strays.push(`${header}: ${cell}`);
    }
  }

  const hint = pick(values, EDITION_FIELD_NAMES);
  const { title = '', year = null, copies = 1, ...ids } = values as Partial<SheetRow>;
  const allNotes = [...notes, ...strays].join('\n');

  let fault = null;
  if (!title) fault = 'It has no title.';
  else if (title.length > LIMITS.title) fault = `Its title is over ${LIMITS.title} characters.`;
  else if (allNotes.length > LIMITS.notes)
    fault = `Its notes and other cells come to over ${LIMITS.notes} characters.`;

  return {
    title: isOwn ? title : articleFirst(title.slice(0, LIMITS.title)),
    year,
    copies: Math.max(copies, 1),
    ...pick(ids, ['tmdb_id', 'imdb_id', 'edition_id']),
    copy: {
      ...pick(values, [...namesOf(COPY_FIELDS), 'created_at']),
      notes: allNotes || null,
      edition_hint: Object.keys(hint).length > 0 ? hint : null,
    } as Partial<Copy>,
    messages,
    doubt: doubt ?? (copies === 0 ? 'Its quantity is 0.' : null),
    fault,
  };
}
