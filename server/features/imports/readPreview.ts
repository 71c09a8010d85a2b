import { sql } from 'kysely';
import type * as z from 'zod';
import {
  type ImportPreview,
  type ImportRow,
  type previewQuery,
  rowGroup,
  type RowGroup,
  rowState,
} from '../../../src/utils/contract/api/imports';
import { sumOf } from '../../../src/utils/contract/common/groups';
import { numeral } from '../../../src/utils/contract/common/phrases';
import { LIMITS } from '../../../src/utils/contract/fields/limits';
import type { Transaction } from '../../db/viewer';
import { orNotFound } from '../../http/refusal';
import { excerpt } from '../../storableText';
import { standingChanges } from '../changes/undo';

export const SUMMARY = [
  'id',
  'status',
  'source',
  'row_count',
  'copy_count',
  'changed_count',
  'kept_count',
  'want_count',
  'created_at',
] as const;

const FAILED =
  'Matching stopped, because of a fault on the server. Nothing was lost, so try again.';
const UNSAID = { reason: null, noted: [], changes: [] };

type Query = z.output<typeof previewQuery>;
type Reading = Pick<ImportRow, 'title' | 'year' | 'copies' | 'messages' | 'options'>;

async function readRows(
  db: Transaction,
  id: string,
  { state, group, cursor, limit }: Query,
): Promise<ImportRow[]> {
  const rows = await db
    .selectFrom('import_rows as r')
    .select([
      'line',
      'state',
      'cells',
      'owned',
      sql<RowGroup>`row_group`.as('group'),
      sql<Reading>`reading - 'copy' - 'new_title' - 'seen'`.as('reading'),
      sql<ImportRow['values']>`coalesce(reading -> 'copy', '{}') - 'notes'`.as('values'),
      sql<ImportRow['movie']>`(select document from movie_documents m where m.id = r.movie_id)`.as(
        'movie',
      ),
      sql<
        ImportRow['edition']
      >`(select document from edition_documents e where e.id = (select current_edition(r.edition_id)))`.as(
        'edition',
      ),
    ])
    .where('import_id', '=', id)
    .where('state', state ? '=' : '<>', state ?? 'unread')
    .$if(group !== undefined, (some) => some.where('row_group', '=', group as string))
    .where(sql<boolean>`reading is not null`)
    .where('line', '>', cursor)
    .orderBy('line')
    .limit(limit + 1)
    .execute();
  return rows.map(({ reading, cells, ...row }) => ({
    ...UNSAID,
    ...reading,
    ...row,
    cells: cells.map((cell) => excerpt(cell, LIMITS.shortText)),
    ...(row.group === 'owned' && {
      reason: `Already on your ${'want' in reading ? 'want list' : 'shelf'}.`,
    }),
  }));
}

export async function readPreview(
  db: Transaction,
  id: string,
  query: Query,
): Promise<ImportPreview> {
  const { imported_on, notice, failure, staging_since, ...summary } = await db
    .selectFrom('imports as i')
    .select([...SUMMARY, 'layout', 'notice', 'failure', 'staging_since'])
    .select(
      sql<string | null>`(select max(committed_at)::date from imports where owner_id = i.owner_id
        and fingerprint = i.fingerprint and i.committed_at is null and source = 'sheet')`.as(
        'imported_on',
      ),
    )
    .where('id', '=', id)
    .executeTakeFirstOrThrow(orNotFound('import'));

  const tally = await db
    .selectFrom('import_rows')
    .select([
      'state',
      'row_group',
      sql<number>`count(*)`.as('rows'),
      sql<number>`sum(copies_to_add)`.as('copies'),
    ])
    .where('import_id', '=', id)
    .groupBy(['state', 'row_group'])
    .execute();
  const countsBy = <Name extends string>(
    column: 'state' | 'row_group',
    names: Name[],
  ): Record<Name, number> =>
    Object.fromEntries(
      names.map((name) => [name, sumOf(tally, (each) => (each[column] === name ? each.rows : 0))]),
    ) as Record<Name, number>;
  const counts = countsBy('state', rowState.options);
  const copies = sumOf(tally, (each) => each.copies);

  const isTooLarge = copies > LIMITS.import.rows;
  const warnings = [
    summary.status === 'failed' && (failure ?? FAILED),
    staging_since && 'Importing has begun, but has not finished. Import again to finish it.',
    isTooLarge &&
      `These rows come to ${numeral(copies)} copies, and one import can add ${numeral(LIMITS.import.rows)} at most. Leave some out, or split the file.`,
    imported_on &&
      `You already imported this file on ${imported_on}. Tapes that are on your shelf are left out.`,
    notice,
  ];
  const rows = await readRows(db, id, query);
  return {
    ...summary,
    counts,
    groups: countsBy('row_group', rowGroup.options),
    warning: warnings.filter(Boolean).join('\n') || null,
    can_commit: staging_since !== null || (!isTooLarge && counts.matched + counts.new_title > 0),
    can_undo: summary.want_count > 0 || (await standingChanges(db, id)).length > 0,
    rows: rows.slice(0, query.limit),
    next_cursor:
      rows.length > query.limit ? `${rows[query.limit - 1]?.line ?? query.cursor}` : null,
  };
}
