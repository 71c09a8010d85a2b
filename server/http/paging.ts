import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { LIMITS } from '../../src/utils/contract/fields/limits';
import type { CountedPageQuery, Page, PageQuery } from '../../src/utils/contract/api/paging';

export type Order = 'newest first' | 'oldest first';
type Place = [time: string, id: string];

const START: Record<Order, Place> = {
  'newest first': ['infinity', 'ffffffff-ffff-ffff-ffff-ffffffffffff'],
  'oldest first': ['-infinity', '00000000-0000-0000-0000-000000000000'],
};

/** What a page needs of any `…_documents` view. */
export const PAGED_DOCUMENT = ['id', 'created_at', 'document'] as const;

/** The first page gets a place beyond every row, so that one indexed statement serves all pages. */
export function placeOf(cursor: string | undefined, order: Order = 'newest first'): Place {
  const [milliseconds, id] = cursor?.split('_') ?? [];
  return id ? [new Date(Number(milliseconds)).toISOString(), id] : START[order];
}

/** One page of a query that selects `id` and `created_at`, as whatever `toItem` makes of a row. */
export async function fetchPage<Db, Table extends keyof Db, Row extends Placed, Item>(
  query: SelectQueryBuilder<Db, Table, Row>,
  { cursor, limit }: PageQuery,
  toItem: (row: Row) => Item,
  order: Order = 'newest first',
): Promise<Page<Item>> {
  const [time, id] = placeOf(cursor, order);
  const [comparison, direction] = order === 'newest first' ? ['<', 'desc'] : ['>', 'asc'];
  const isPast: Expression<SqlBool> = sql`
    (created_at, id) ${sql.raw(comparison)} (${time}::timestamptz, ${id}::uuid)`;
  const rows = (await query
    .where(isPast)
    .orderBy(sql.raw(`created_at ${direction}, id ${direction}`))
    .limit(limit + 1)
    .execute()) as Row[];

  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    next_cursor: last ? `${Date.parse(last.created_at)}_${last.id}` : null,
  };
}

/** Takes rows that were fetched with a limit of one more than the page's. */
export const countedPage = <Item>(
  rows: Item[],
  { cursor, limit }: CountedPageQuery,
): Page<Item> => ({
  items: rows.slice(0, limit),
  next_cursor: rows.length > limit ? `${cursor + limit}` : null,
});

/** A whole list, a page at a time so that other requests get their turn. */
export async function* everyPage<Item>(
  read: (query: PageQuery) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const page = await read({ cursor, limit: LIMITS.shelfPage.max });
    yield page.items;
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
}

interface Placed {
  id: string;
  created_at: string;
}
