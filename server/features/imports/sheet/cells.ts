import * as z from 'zod';
import {
  barcode,
  hasValidCheckDigit,
  readTypedBarcode,
} from '../../../../src/utils/contract/tapes/barcode';
import { countKind } from '../../../../src/utils/contract/fields/fieldKinds';
import { id, oneToTen, year } from '../../../../src/utils/contract/fields/values';
import { type KindName, namesOf } from '../../../../src/utils/contract/fields/fieldTable';
import { squeeze } from '../../../../src/utils/contract/titles/fold';
import type { Layout } from '../../../../src/utils/contract/api/imports';
import { LIMITS } from '../../../../src/utils/contract/fields/limits';
import { price } from '../../../../src/utils/contract/tapes/price';
import { type Column, COLUMNS } from '../../../../src/utils/contract/fields/sheetColumns';
import { splitTags, tags } from '../../../../src/utils/contract/tapes/tags';
import { readLink } from '../../movies/search/links';
import { isInTheFuture, readDates } from './dates';

/** The values that a cell gives, or why it gives none. */
export type CellReading = Partial<Record<Column, unknown>> | string;
type Reader = (cell: string, column: Column, layout: Layout) => CellReading;

const MOST_COPIES_IN_A_ROW = 100;
const NO_VALUE = /^(n\/?a|none|null|unknown|[-–—?]+)$/i;

const by =
  (schema: z.ZodType, convert: (cell: string) => unknown = (cell) => cell): Reader =>
  (cell, column) => {
    const { data, error } = schema.safeParse(convert(cell));
    return error ? (error.issues[0]?.message ?? 'It could not be read.') : { [column]: data };
  };
/** For numbers, dates and keywords, where "n/a" means nothing and a long text is never right. */
const orBlank =
  (read: Reader): Reader =>
  (cell, ...rest) => {
    if (cell.length > LIMITS.shortText) return 'That is too long for this column.';
    return NO_VALUE.test(cell) ? {} : read(cell.normalize('NFKC'), ...rest);
  };

/** Spreadsheets may write 8 as 8.0 or 8,00. */
const whole = (cell: string): number => Number(/^(\d+)(?:[.,]0{1,2})?$/.exec(cell)?.[1] ?? NaN);

function yearIn(cell: string): number {
  const [only, another] = cell.replace(/^([12])[.,\s](\d{3})\b/, '$1$2').match(/\b\d{4}\b/g) ?? [];
  return another ? NaN : Number(only);
}

const readBarcode: Reader = (cell, column, layout) => {
  if (/^\d[.,]?\d*e\+?\d+$/i.test(cell)) {
    return 'The spreadsheet rounded this barcode, and its digits are lost. Format the column as text.';
  }
  const digits = readTypedBarcode(cell.replace(/^'|[.,]0{1,2}$/g, ''));
  // A column of numbers drops a leading zero. The check digit shows when that is what happened.
  const lostZero =
    !cell.startsWith("'") && digits.length === 11 && hasValidCheckDigit(`0${digits}`);
  return by(barcode)(lostZero ? `0${digits}` : digits, column, layout);
};

const readCase: Reader = (cell) => {
  const words = squeeze(cell);
  const bigBox = words.includes('bigbox') ? { big_box: true } : null;
  if (/clam/.test(words)) return { case_type: 'clamshell', ...bigBox };
  if (/slip|sleeve|cardboard/.test(words)) return { case_type: 'slipcase', ...bigBox };
  return bigBox ?? (words === 'other' ? { case_type: 'other' } : 'That is not a known case type.');
};

const readYesOrNo: Reader = (cell, column) => {
  if (/^(y|yes|true|1|x|✓|ja|wahr|oui)$/i.test(cell)) return { [column]: true };
  return /^(n|no|false|0|nein|falsch|non)$/i.test(cell) ? { [column]: false } : 'Write yes or no.';
};

const readMarket: Reader = (cell) => {
  const words = squeeze(cell);
  if (/^(ex)?rental$|^(y|yes|true|x)$/.test(words)) return { market: 'rental' };
  if (/^(sellthrough|retail)$/.test(words)) return { market: 'sell_through' };
  return /^(unknown|n|no|false)$/.test(words)
    ? { market: 'unknown' }
    : 'Write rental or sell-through.';
};

const readChoice: Reader = (cell, column) => {
  const { choices = {} } = COLUMNS[column];
  const [value] = namesOf(choices).filter((each) =>
    [each, choices[each] ?? ''].map(squeeze).includes(squeeze(cell)),
  );
  return value ? { [column]: value } : `Write one of: ${Object.values(choices).join(', ')}.`;
};

const readDate: Reader = (cell, column, { date_order }) => {
  const dates = readDates(cell, date_order);
  const [date, another] = dates;
  if (!date) return 'That is not a date. Write it like 2025-12-10.';
  if (dates.every(isInTheFuture)) return 'That date is in the future.';
  return another
    ? `This date is ambiguous: it may be ${date} or ${another}. Choose day first or month first.`
    : { [column]: date };
};

const readAdded: Reader = (cell, column, layout) => {
  const reading = readDate(cell, column, layout);
  if (typeof reading === 'string') return reading;
  const isInstant = z.iso.datetime().safeParse(cell).success;
  const added = isInstant ? cell : `${reading.created_at as string}T12:00:00Z`;
  if (added < '1971') return 'That is too long ago.';
  // Later today would put it above the tapes that are added next.
  return Date.parse(added) > Date.now() ? {} : { created_at: added };
};

const imdbId = (cell: string): unknown =>
  readLink(/^\d+$/.test(cell) ? `tt${cell.padStart(7, '0')}` : cell)?.imdbId;

const BY_KIND: Record<KindName, Reader> = {
  text: (cell, column, layout) => by(COLUMNS[column].input ?? z.never())(cell, column, layout),
  choice: orBlank(readChoice),
  flag: orBlank(readYesOrNo),
  year: orBlank(by(year, yearIn)),
  grade: orBlank(by(oneToTen, (cell) => whole(cell.replace(/\s*\/\s*10$/, '')))),
  date: orBlank(readDate),
  price: orBlank(by(price)),
  barcode: orBlank(readBarcode),
  count: orBlank(by(countKind.input, whole)),
  tags: by(tags, splitTags),
};

/** Columns that take more spellings than their kind does, or that have no kind. */
const BY_COLUMN: Partial<Record<Column, Reader>> = {
  case_type: orBlank(readCase),
  market: readMarket,
  created_at: orBlank(readAdded),
  edition_id: by(id),
  copy_id: by(id),
  tmdb_id: orBlank(
    by(z.int32('That is not a TMDB id.').min(1), (cell) => readLink(cell)?.tmdbId ?? whole(cell)),
  ),
  imdb_id: orBlank(by(z.string('That is not an IMDb id.'), imdbId)),
  copies: orBlank(
    by(
      z
        .int('Write a whole number.')
        .max(MOST_COPIES_IN_A_ROW, `A row can stand for ${MOST_COPIES_IN_A_ROW} copies at most.`),
      whole,
    ),
  ),
};

/** Undefined for the columns that `readRow` reads itself. */
export function readCell(cell: string, column: Column, layout: Layout): CellReading | undefined {
  const { kind } = COLUMNS[column];
  return (BY_COLUMN[column] ?? (kind && BY_KIND[kind]))?.(cell, column, layout);
}

/** Whether a cell that was read has words besides, like "Clamshell, cracked" or "1986 reissue". */
export function saysMore(cell: string, column: Column): boolean {
  if (NO_VALUE.test(cell)) return false;
  if (COLUMNS[column].kind === 'year')
    return /\p{L}|\?/u.test(cell) && readDates(cell, null).length === 0;
  return (
    column === 'case_type' &&
    !/^(clam|shell|slip|case|cover|sleeve|cardboard|big|box|other)+$/.test(squeeze(cell))
  );
}
