import * as z from 'zod';
import { barcode, hasValidCheckDigit, stripBarcode } from '../../../../src/utils/contract/barcode';
import { copyFields } from '../../../../src/utils/contract/copy';
import { editionFields } from '../../../../src/utils/contract/edition';
import { id, year } from '../../../../src/utils/contract/fields';
import { oneToTen } from '../../../../src/utils/contract/grade';
import type { Column, Layout } from '../../../../src/utils/contract/imports';
import { LIMITS } from '../../../../src/utils/contract/limits';
import { readLink } from '../../movies/search/query';
import { readDates } from './dates';
import { squeeze } from './headers';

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
  const digits = stripBarcode(cell.replace(/^'|[.,]0{1,2}$/g, ''));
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

const readDate: Reader = (cell, column, { date_order }) => {
  const [date, another] = readDates(cell, date_order);
  if (another)
    return `This date is ambiguous: it may be ${date} or ${another}. Choose day first or month first.`;
  return date ? { [column]: date } : 'That is not a date. Write it like 2025-12-10.';
};

const readAdded: Reader = (cell, column, layout) => {
  if (z.iso.datetime().safeParse(cell).success && cell >= '1971') return { created_at: cell };
  const reading = readDate(cell, column, layout);
  if (typeof reading === 'string') return reading;
  const date = String(reading.created_at);
  return date >= '1971' ? { created_at: `${date}T12:00:00Z` } : 'That is too long ago.';
};

const grade = orBlank(by(oneToTen, (cell) => whole(cell.replace(/\s*\/\s*10$/, ''))));
const imdbId = (cell: string): unknown =>
  readLink(/^\d+$/.test(cell) ? `tt${cell.padStart(7, '0')}` : cell)?.imdbId;
const { shape: edition } = editionFields;
const { shape: copy } = copyFields;

/** Columns that are not listed here are read by `readRow` itself. */
export const READERS: Partial<Record<Column, Reader>> = {
  year: orBlank(by(year, yearIn)),
  release_year: orBlank(by(year, yearIn)),
  studio: by(edition.studio),
  distributor: by(edition.distributor),
  catalog_number: by(edition.catalog_number),
  variant_label: by(edition.variant_label),
  extra_notes: by(edition.extra_notes),
  barcode: orBlank(readBarcode),
  case_type: orBlank(readCase),
  market: readMarket,
  big_box: orBlank(readYesOrNo),
  hifi_stereo: orBlank(readYesOrNo),
  screener: orBlank(readYesOrNo),
  grade_box: grade,
  grade_sleeve: grade,
  grade_label: grade,
  grade_seal: grade,
  grade_playback: grade,
  found_where: by(copy.found_where),
  found_on: orBlank(readDate),
  created_at: orBlank(readAdded),
  price_paid: orBlank(by(copy.price_paid)),
  edition_id: by(id),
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
