import type { Copy } from '../../../src/utils/contract/api/copy';
import type { ShelfPage } from '../../../src/utils/contract/api/shelf';
import type { Caller } from '../../db/viewer';
import { everyPage, placeOf } from '../../http/paging';

/** The viewer's copies, newest first. */
export const wholeShelf = ({ database, session }: Caller): AsyncGenerator<Copy[]> =>
  everyPage(async ({ cursor, limit }) => {
    const json = await database.call(session, 'own_shelf_page', [...placeOf(cursor), limit]);
    return JSON.parse(json as string) as ShelfPage;
  });
