import type { Copy } from '../../../src/utils/contract/copy';
import { LIMITS } from '../../../src/utils/contract/limits';
import type { ShelfPage } from '../../../src/utils/contract/shelf';
import type { SessionHash, ViewerDatabase } from '../../db/viewer';
import { placeOf } from '../../http/paging';

/** The viewer's copies, newest first, a page at a time so that other requests get their turn. */
export async function* wholeShelf(
  database: ViewerDatabase,
  session: SessionHash,
): AsyncGenerator<Copy[]> {
  let cursor: string | undefined;
  do {
    const args = [...placeOf(cursor), LIMITS.shelfPage.max] as const;
    const json = await database.call(session, 'own_shelf_page', args);
    const page = JSON.parse(json as string) as ShelfPage;
    yield page.items;
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
}
