import { createHash, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { KindName } from '../../../src/utils/contract/fields/fieldTable';
import type { ImportSummary, Layout } from '../../../src/utils/contract/api/imports';
import { currencyOf, price } from '../../../src/utils/contract/tapes/price';
import { COLUMNS } from '../../../src/utils/contract/fields/sheetColumns';
import type { Caller } from '../../db/viewer';
import { dateOrderOf } from './sheet/dates';
import { columnFor } from './sheet/headers';
import type { Sheet } from './sheet/readSheet';

const BATCH_ROWS = 2000;
const MOST_OPEN_IMPORTS = 5;

function currencyNotice(prices: string[]): string | null {
  const signs = [
    ...new Set(prices.flatMap((cell) => (price.safeParse(cell).success && currencyOf(cell)) || [])),
  ];
  if (signs.length < 2) return null;
  return `The prices mix ${signs.slice(0, 5).join(' and ')}. They are kept with no currency, so totals will add them as they are.`;
}

/** Stores the rows, a batch at a time. The commit refuses an upload that was cut short. */
export async function createImport(
  { database, session }: Caller,
  { headers, rows, notice: unread }: Sheet,
  source: ImportSummary['source'] = 'sheet',
): Promise<string> {
  const fields = headers.map(columnFor);
  const cellsOfKind = (kind: KindName): string[] =>
    rows.flatMap(({ cells }) =>
      cells.filter((_, index) => COLUMNS[fields[index] ?? 'other'].kind === kind),
    );
  const layout: Layout = { headers, fields, date_order: dateOrderOf(cellsOfKind('date')) };
  const notice = [unread, currencyNotice(cellsOfKind('price'))].filter(Boolean).join('\n');
  // Of the cells, so that it is the same however the file was saved.
  const fingerprint = createHash('sha256')
    .update(JSON.stringify(rows.map((row) => row.cells)))
    .digest('hex');

  const id = randomUUID();
  await database.transaction(session, async (db) => {
    const oldest = db
      .selectFrom('imports')
      .select('id')
      .where('committed_at', 'is', null)
      .orderBy('created_at', 'desc');
    await db
      .deleteFrom('imports')
      .where('id', 'in', oldest.offset(MOST_OPEN_IMPORTS - 1))
      .execute();
    await db
      .insertInto('imports')
      .values({ id, fingerprint, layout, notice, source, row_count: rows.length })
      .execute();
  });
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    const batch = JSON.stringify(rows.slice(start, start + BATCH_ROWS));
    await database.transaction(session, (db) =>
      sql`insert into import_rows (import_id, line, cells, title_id)
        select ${id}, line, cells, title_id
        from jsonb_to_recordset(${batch}) as given (line int, cells jsonb, title_id uuid)`.execute(
        db,
      ),
    );
  }
  return id;
}
