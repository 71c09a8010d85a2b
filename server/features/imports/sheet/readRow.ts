import { isSameBarcode } from '../../../../src/utils/contract/tapes/barcode';
import type { Copy } from '../../../../src/utils/contract/api/copy';
import { COPY_FIELDS } from '../../../../src/utils/contract/fields/copyFields';
import { EDITION_FIELD_NAMES } from '../../../../src/utils/contract/fields/editionFields';
import { namesOf, pick } from '../../../../src/utils/contract/fields/fieldTable';
import { articleFirst, foldText } from '../../../../src/utils/contract/titles/fold';
import type { Layout } from '../../../../src/utils/contract/api/imports';
import { LIMITS } from '../../../../src/utils/contract/fields/limits';
import {
  type LooseReading,
  readExactly,
  readLoosely,
} from '../../../../src/utils/contract/titles/looseTitle';
import type { Column } from '../../../../src/utils/contract/fields/sheetColumns';
import { excerpt } from '../../../storableText';
import { readCell, saysMore } from './cells';
import { isOwnExport, unescapeCell } from './exportShelf';

export interface SheetRow {
  title: string;
  /** The ways to read that title, longest first. */
  readings: LooseReading[];
  year: number | null;
  copies: number;
  tmdb_id?: number;
  imdb_id?: string;
  edition_id?: string;
  copy_id?: string;
  /** This app wrote the row, so its title is exact. */
  isExported: boolean;
  /** It is on a wish list, so it becomes a want unless the user says that they own it. */
  isWanted: boolean;
  /** The copy's own fields. `edition_hint` holds whatever the row says of its edition. */
  copy: Partial<Copy>;
  /** The cells that have no place but the notes. */
  strays: { header: string; cell: string; column: Column }[];
  messages: string[];
  /** Why it is left out unless the user says otherwise. */
  doubt: string | null;
  /** Why it cannot come in as it is. */
  fault: string | null;
}

const OTHER_FORMATS =
  /dvd|blu|laser|\bld\b|uhd|4k|digital|beta|\bced\b|vcd|\bcd\b|book|music|game|vinyl/i;
const WANTED = /wish|\bwant|to buy|looking for/i;
const NOT_OWNED = /on order|ordered|\bsold\b|not in coll|not owned|^(n|no|false)$/i;
const PLAINLY_FINE =
  /^(vhs|movie|film|in collection|owned?|have|yes|y|x|true|(on )?(wish|want) ?list|want(ed)?)$/i;
const MOST_MESSAGES = 8;

function doubtAbout(column: Column, header: string, cell: string): string | null {
  if (column === 'title' && /^(grand |sub)?totals?:?$/i.test(cell)) return 'It looks like a total.';
  if (column === 'format' && OTHER_FORMATS.test(cell) && !/vhs/i.test(cell))
    return `Its format is “${excerpt(cell)}”, not VHS.`;
  return column === 'ownership' && NOT_OWNED.test(cell)
    ? `${header} says “${excerpt(cell)}”.`
    : null;
}

const isSame = (a: unknown, b: unknown, column: string): boolean =>
  column === 'barcode' ? isSameBarcode(a as string, b as string) : a === b;

/** An export has a copy's id, or at least the instant at which it was added. A typed row has neither. */
function wasExported(cells: string[], layout: Layout): boolean {
  const cellOf = (column: Column): string => cells[layout.fields.indexOf(column)] ?? '';
  return isOwnExport(layout) && (cellOf('copy_id') !== '' || cellOf('created_at').endsWith('Z'));
}

function faultOf(title: string): string | null {
  if (!title.trim()) return 'It has no title.';
  return title.length > LIMITS.title ? `Its title is over ${LIMITS.title} characters.` : null;
}

/** No cell is lost: one that has no column, or cannot be read, is a stray. */
export function readRow(cells: string[], layout: Layout, isForced: boolean = false): SheetRow {
  const isExported = wasExported(cells, layout);
  const values: Record<string, unknown> = {};
  const strays: SheetRow['strays'] = [];
  const [notes, messages]: [string[], string[]] = [[], []];
  let doubt =
    cells.length > layout.headers.length
      ? 'It has more cells than the header, so they may have shifted.'
      : null;

  for (const [index, written] of cells.entries()) {
    const column = layout.fields[index] ?? 'other';
    const header = layout.headers[index] || `Column ${index + 1}`;
    // ="0123" is how people keep a spreadsheet from touching digits.
    const cell =
      isOwnExport(layout) && column !== 'barcode'
        ? unescapeCell(written)
        : written.replace(/^="(.*)"$/, '$1');
    if (cell === '') continue;
    if (!isExported) doubt ??= doubtAbout(column, header, cell);

    const reading = column === 'title' ? { title: cell } : readCell(cell, column, layout);
    const given = typeof reading === 'object' ? Object.entries(reading) : null;
    if (column === 'notes') notes.push(cell);
    else if (
      given?.every(([name, value]) => !(name in values) || isSame(values[name], value, name))
    ) {
      for (const [name, value] of given) values[name] ??= value;
      if (saysMore(cell, column)) strays.push({ header, cell, column: 'other' });
    } else if (!(['format', 'ownership'].includes(column) && PLAINLY_FINE.test(foldText(cell)))) {
      strays.push({ header, cell, column });
      // What cannot be read must not show a tape that was meant to be hidden.
      if (column === 'hidden') values.hidden = true;
      if (typeof reading === 'string')
        messages.push(`${header} “${excerpt(cell)}”: ${reading} It is kept in the notes.`);
    }
  }

  const hint = pick(values, EDITION_FIELD_NAMES);
  const { title: written = '', year = null, copies = 1, ...ids } = values as Partial<SheetRow>;
  const fault = faultOf(written);
  const title = isExported || fault ? excerpt(written, LIMITS.title) : articleFirst(written);
  return {
    title,
    readings: isExported ? readExactly(title) : readLoosely(title),
    year,
    copies: Math.max(copies, 1),
    ...pick(ids, ['tmdb_id', 'imdb_id', 'edition_id', 'copy_id']),
    isExported,
    isWanted: !isForced && WANTED.test(cells[layout.fields.indexOf('ownership')] ?? ''),
    copy: {
      ...pick(values, [...namesOf(COPY_FIELDS), 'created_at']),
      notes: notes.join('\n') || null,
      edition_hint: Object.keys(hint).length > 0 ? hint : null,
    } as Partial<Copy>,
    strays,
    messages: messages.slice(0, MOST_MESSAGES),
    doubt: doubt ?? (copies === 0 ? 'Its quantity is 0.' : null),
    fault,
  };
}
