import { sql } from 'kysely';
import type * as z from 'zod';
import {
  type ImportPreview,
  type ImportRow,
  type previewQuery,
  rowState,
} from '../../../src/utils/contract/imports';
import type { Transaction } from '../../db/viewer';
import { orNotFound } from '../../http/refusal';

export const SUMMARY = ['id', 'status', 'row_count', 'copy_count', 'created_at'] as const;

export async function readPreview(
  db: Transaction,
  id: string,
  { state, cursor, limit }: z.output<typeof previewQuery>,
): Promise<ImportPreview> {
  const { imported_on, ...summary } = await db
    .selectFrom('imports as i')
    .select([...SUMMARY, 'layout'])
    .select(
      sql<string | null>`(select max(committed_at)::date from imports
        where owner_id = i.owner_id and fingerprint = i.fingerprint and i.status <> 'done')`.as(
        'imported_on',
      ),
    )
    .where('id', '=', id)
    .executeTakeFirstOrThrow(orNotFound('import'));

  const ofImport = db.selectFrom('import_rows as r').where('import_id', '=', id);
  const tally = await ofImport
    .select(['state', sql<number>`count(*)`.as('count')])
    .groupBy('state')
    .execute();
  const counts = rowState.options.map((name) => [
    name,
    tally.find((each) => each.state === name)?.count ?? 0,
  ]);

  const found = await ofImport
    .select([
      'line',
      'state',
      sql<
        Omit<ImportRow, 'line' | 'state' | 'movie' | 'edition'>
      >`reading - 'copy' - 'new_title'`.as('reading'),
      sql<ImportRow['movie']>`(select document from movie_documents m where m.id = r.movie_id)`.as(
        'movie',
      ),
      sql<
        ImportRow['edition']
      >`(select document from edition_documents e where e.id = r.edition_id)`.as('edition'),
    ])
    .where('state', state ? '=' : '<>', state ?? 'unread')
    .where(sql<boolean>`reading is not null`)
    .where('line', '>', cursor)
    .orderBy('line')
    .limit(limit + 1)
    .execute();

  return {
    ...summary,
    counts: Object.fromEntries(counts) as ImportPreview['counts'],
    warning:
      imported_on &&
      `You already imported this file on ${imported_on}. Importing it again adds every tape a second time.`,
    rows: found.slice(0, limit).map(({ reading, ...row }) => ({ ...reading, ...row })),
    next_cursor: found.length > limit ? `${found[limit - 1]?.line ?? cursor}` : null,
  };
}
