import { createReadStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { text as readStream } from 'node:stream/consumers';
import type { BarcodeHint } from '../../src/utils/contract/api/edition';
import { counted, numeral } from '../../src/utils/contract/common/phrases';
import {
  EDITION_FIELD_NAMES,
  type EditionField,
} from '../../src/utils/contract/fields/editionFields';
import { pick } from '../../src/utils/contract/fields/fieldTable';
import type { Column } from '../../src/utils/contract/fields/sheetColumns';
import { barcodeKey } from '../../src/utils/contract/tapes/barcode';
import { type Details, filledFields } from '../../src/utils/contract/tapes/editionDetails';
import { plainest } from '../../src/utils/contract/titles/looseTitle';
import { withFieldLists } from '../db/fieldLists';
import type { Operator } from '../db/operator';
import { newTitleOf } from '../features/imports/rowCopy';
import { csvHeader, csvRows, type SheetValues } from '../features/imports/sheet/exportShelf';
import { columnFor } from '../features/imports/sheet/headers';
import { readRow, type SheetRow } from '../features/imports/sheet/readRow';
import { readSheet } from '../features/imports/sheet/readSheet';
import { OperatorError } from '../operatorError';
import { excerpt } from '../storableText';
import { requireReplaceable } from './files';

export interface StoredHint {
  barcode: string;
  hint: BarcodeHint;
}

const LIST_LIMITS = { rows: 1_000_000, bytes: 200 * 2 ** 20 };
const BATCH_ROWS = 2000;
const PROGRESS_ROWS = 50_000;
const MOST_NAMED = 20;
// The edition's id tells a reader that the file is this app's own, with its apostrophes.
const LISTED: Column[] = ['title', 'year', ...EDITION_FIELD_NAMES, 'tmdb_id', 'edition_id'];

/** The row's hint, or why it gives none. */
function hintOf(row: SheetRow): StoredHint | string {
  const { barcode, ...details } = { ...plainest(row.readings).details, ...row.copy.edition_hint };
  const unread = row.strays.find(({ column }) => column === 'barcode');
  if (!barcode)
    return unread ? `“${excerpt(unread.cell)}” is not a barcode.` : 'It has no barcode.';
  const { title, release_year } = newTitleOf(row);
  const filled = filledFields(details);
  return (
    row.fault ??
    row.doubt ?? {
      // A code with digits missing stays as it is, and is found as an edition's would be.
      barcode: barcode.length >= 12 ? barcodeKey(barcode) : barcode,
      hint: {
        name: row.title,
        title,
        year: release_year ?? undefined,
        details: filled.length > 0 ? pick<Details, EditionField>(details, filled) : undefined,
      },
    }
  );
}

/** Returns how many of them were new. */
export async function storeHints({ query }: Operator, hints: StoredHint[]): Promise<number> {
  const added = await query(
    `insert into barcode_hints select barcode, md5(hint::text)::uuid, hint
     from jsonb_to_recordset($1) as given (barcode text, hint jsonb) on conflict do nothing returning 1`,
    [JSON.stringify(hints)],
  );
  return added.length;
}

/** Reads the file here and stores it in batches, so that a running server is never held for long. */
export async function loadBarcodeList(
  file: string,
  store: (hints: StoredHint[]) => Promise<number>,
): Promise<string> {
  await store([]);
  const { headers, rows } = await readSheet(await readFile(file), LIST_LIMITS);
  const layout = { headers, fields: headers.map(columnFor), date_order: null };
  if (!layout.fields.includes('barcode'))
    throw new OperatorError(
      'No barcode column was found. Name one of the columns “Barcode” or “UPC”.',
    );

  let added = 0;
  const bad: string[] = [];
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    if (start > 0 && start % PROGRESS_ROWS === 0)
      console.log(`${numeral(start)} of ${numeral(rows.length)} rows`);
    const hints: StoredHint[] = [];
    for (const { line, cells } of rows.slice(start, start + BATCH_ROWS)) {
      const hint = hintOf(readRow(cells, layout));
      if (typeof hint === 'string') bad.push(`Row ${line}: ${hint.replace(/\s/g, ' ')}`);
      else hints.push(hint);
    }
    added += await store(hints);
  }
  return [
    ...bad.slice(0, MOST_NAMED),
    ...(bad.length > MOST_NAMED ? [`…and ${numeral(bad.length - MOST_NAMED)} more.`] : []),
    `${counted(added, 'hint')} added, ${numeral(rows.length - added - bad.length)} already known, ${counted(bad.length, 'bad row')}.`,
  ].join('\n');
}

/** A shelf's export starts alike, but has more columns after these. */
async function isExportedList(file: string): Promise<boolean> {
  const start = await readStream(createReadStream(file, { end: 4096 }));
  return /^\uFEFF?"Title","Year",.*"Edition id"\r\n/.test(start);
}

export async function exportBarcodeList({ query }: Operator, file: string): Promise<string> {
  await requireReplaceable(file, 'a list that this command wrote', isExportedList);
  let count = 0;
  async function* csv(): AsyncGenerator<string> {
    yield csvHeader(LISTED);
    for (let after: unknown = '00000000-0000-0000-0000-000000000000'; after;) {
      const rows = await query<SheetValues>(
        `select e.id as edition_id, title, m.release_year as year, tmdb_id, ${withFieldLists('{{e.edition_fields}}')}
         from editions e join movies m on m.id = movie_id
         where e.id > $1 and status = 'approved' and barcode is not null order by e.id limit ${BATCH_ROWS}`,
        [after],
      );
      yield csvRows(rows, LISTED);
      count += rows.length;
      after = rows.at(-1)?.edition_id;
    }
  }
  await writeFile(file, csv());
  return `Wrote the ${counted(count, 'approved edition')} with a barcode to ${file}`;
}
