import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { LIMITS } from '../../../../src/utils/contract/fields/limits';
import { Refusal } from '../../../http/refusal';
import { excerpt, storable } from '../../../storableText';
import type { Grid } from './grid';
import { findHeaderRow, ROWS_TO_SEARCH } from './headers';
import { tooLarge, unreadable } from './refusals';

const { unpackedBytes, rows, columns } = LIMITS.import;
const MOST_CELLS = rows * columns;
const MOST_PARTS = 2000;
// Deflate can grow a thousandfold, so it is fed a little at a time.
const STEP_BYTES = 8192;

const NOT_A_WORKBOOK = unreadable(
  'That workbook could not be read. In your spreadsheet, save it as .xlsx or as “CSV UTF-8”.',
);

export const isWorkbook = (file: Buffer): boolean =>
  file.subarray(0, 4).toString() === 'PK\x03\x04';

/** Counts the bytes as they come, since the sizes that an archive states may be false. */
function unpack(file: Buffer): Map<string, Buffer> {
  const parts = new Map<string, Buffer>();
  let size = 0;
  const archive = new Unzip((part) => {
    if (!/\.xml(\.rels)?$/.test(part.name)) return;
    if (parts.size > MOST_PARTS) throw NOT_A_WORKBOOK;
    const chunks: Uint8Array[] = [];
    part.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      if ((size += chunk.length) > unpackedBytes)
        throw tooLarge(unpackedBytes / 2 ** 20, 'MB, once unpacked,');
      chunks.push(chunk);
      if (isLast) parts.set(part.name, Buffer.concat(chunks));
    };
    part.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < file.length; at += STEP_BYTES) {
    archive.push(file.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= file.length);
  }
  return parts;
}

/** The reader makes every row, and fills each as far as the last column that has a value anywhere. */
function cellsSpanned(part: Buffer): number {
  let [height, width] = [0, 1];
  for (const [tag, address = ''] of part
    .toString('latin1')
    .matchAll(/<(?:\w+:)?(?:c|row)\s[^<>]*?\br\s*=\s*["']([^"'<>]*)[^<>]*>/g)) {
    const [, letters = '', row = Infinity] = /^([A-Z]*)(\d+)$/.exec(address) ?? [];
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    height = Math.max(height, Number(row));
    if (!tag.endsWith('/>')) width = Math.max(width, column);
  }
  return height * width;
}

function textOf(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.replace('T00:00:00.000Z', '') ?? '';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  // A spreadsheet shows fifteen digits, and stores 16.55 as 16.550000000000001.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return typeof value === 'string' ? storable(value) : '';
}

/** The first sheet that has a title column, or else the first that has anything. */
export async function readWorkbook(file: Buffer): Promise<Grid> {
  let sheets;
  try {
    const parts = unpack(file);
    const cells = [...parts.values()].reduce((sum, part) => sum + cellsSpanned(part), 0);
    if (cells > MOST_CELLS) throw tooLarge(MOST_CELLS, 'cells, empty ones included,');
    // Packed again, so that the reader gets only what was measured.
    sheets = await readXlsxFile(Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 })));
  } catch (error) {
    throw error instanceof Refusal ? error : NOT_A_WORKBOOK;
  }
  const filled = sheets
    .filter(({ data }) => data.length > 0)
    .map((each) => ({
      ...each,
      header: findHeaderRow(each.data.slice(0, ROWS_TO_SEARCH).map((row) => row.map(textOf))),
    }));
  const chosen = filled.find(({ header }) => header.index >= 0) ?? filled[0];
  if (!chosen) throw unreadable('That workbook is empty.');
  const others = filled
    .filter((each) => each !== chosen)
    .map(({ sheet }) => `“${excerpt(storable(sheet))}”`);
  return {
    header: chosen.header,
    eachRow: (take) => chosen.data.forEach((row) => take(row.map(textOf))),
    notice:
      others.length > 0
        ? `Only one sheet was read. To import ${others.slice(0, 5).join(' or ')}, save it as a file of its own.`
        : undefined,
  };
}
