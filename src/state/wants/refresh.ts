import type * as z from 'zod';
import { LIMITS } from '../../utils/contract/fields/limits';
import { wantPage } from '../../utils/contract/api/want';
import { handleError } from '../../utils/failure';
import { type Call, request, type Store } from '../api/request';
import { rememberAccount } from '../account/session';
import { wantsChecked, wantsLoaded } from './slice';

/** Fetches the want list if it has changed. */
export async function refreshWants(store: Store): Promise<void> {
  const held = store.getState().wants;
  const isSameAccount = rememberAccount(store);
  const fetchPage = (query: Call['query']): Promise<z.infer<typeof wantPage>> =>
    request(store, {
      path: '/wants',
      query: { ...query, limit: LIMITS.shelfPage.max },
      reply: wantPage,
    });
  try {
    const known = held.isOutdated ? undefined : held.syncToken;
    const { stamp, items, next_cursor } = await fetchPage({ known });
    for (let cursor = next_cursor; cursor;) {
      const page = await fetchPage({ cursor });
      items.push(...page.items);
      cursor = page.next_cursor;
    }
    // An edit made meanwhile may be missing from the reply.
    if (store.getState().wants.items !== held.items) return await refreshWants(store);
    store.dispatch(stamp === known ? wantsChecked(null) : wantsLoaded({ items, syncToken: stamp }));
  } catch (error) {
    const failure = handleError(error);
    if (isSameAccount()) store.dispatch(wantsChecked(failure));
  }
}
