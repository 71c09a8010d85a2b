import { type ShelfPage, shelfPage, shelfPlan } from '../../utils/contract/api/shelf';
import { request, type Store } from '../api/request';

// The first page only has to fill the screen. The others are as large as a phone reads without a stall.
export const PAGE_SIZES = { first: 60, limit: 250 };
// Enough to keep a weak link busy through each round trip.
const AHEAD = 2;

/**
 * Hands over the shelf's pages in order, from this cursor on. The server's plan only says which to ask
 * for early: each page names the next, so a shelf that changes meanwhile is still read whole.
 */
export async function fetchPages(
  store: Store,
  from: string | undefined,
  take: (page: ShelfPage, total: number | undefined) => void,
): Promise<void> {
  const asked = new Map<string | undefined, Promise<ShelfPage>>();
  function ask(cursor: string | undefined): Promise<ShelfPage> {
    const query = { cursor, limit: cursor ? PAGE_SIZES.limit : PAGE_SIZES.first };
    const page = asked.get(cursor) ?? request(store, { path: '/shelf', query, reply: shelfPage });
    asked.set(cursor, page);
    // Its failure is met when its turn comes, if that ever does.
    page.catch(() => undefined);
    return page;
  }

  const first = ask(from);
  const planning = request(store, {
    path: '/shelf/pages',
    query: PAGE_SIZES,
    reply: shelfPlan,
  }).catch(() => undefined);
  let page = await first;
  take(page, undefined);
  while (page.next_cursor) {
    const { cursors = [], total } = (await planning) ?? {};
    const next = ask(page.next_cursor);
    const after = cursors.indexOf(page.next_cursor) + 1;
    if (after > 0) for (const cursor of cursors.slice(after, after + AHEAD)) void ask(cursor);
    page = await next;
    take(page, total);
  }
}
