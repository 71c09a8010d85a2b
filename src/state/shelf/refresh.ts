import type { Copy } from '../../utils/contract/api/copy';
import { shelfChanges } from '../../utils/contract/api/shelf';
import { FailureError, handleError, refusal } from '../../utils/failure';
import { applyChanges } from '../../utils/shelf/applyChanges';
import { keysOf } from '../../utils/shelf/copyKeys';
import { refreshMe } from '../account/refreshMe';
import { rememberAccount } from '../account/session';
import { request, type Store } from '../api/request';
import type { Thunk } from '../store';
import { refreshWants } from '../wants/refresh';
import { fetchPages, PAGE_SIZES } from './fetchPages';
import { pageArrived, shelfFailed, shelfLoaded, type ShelfState } from './slice';

type WholeShelf = Pick<ShelfState, 'copies'> & { syncToken: string };

/** A device with no shelf shows each page as it comes, and goes on from where a failure left it. */
async function fetchAll(store: Store): Promise<WholeShelf> {
  const { syncToken: held, arriving } = store.getState().shelf;
  const isSameAccount = rememberAccount(store);
  const copies: Copy[] = [];
  let syncToken = arriving?.syncToken ?? '';
  await fetchPages(store, arriving?.cursor, ({ items, next_cursor: cursor, sync_token }, total) => {
    syncToken ||= sync_token;
    items.forEach(keysOf);
    if (held) copies.push(...items);
    else if (isSameAccount()) store.dispatch(pageArrived({ items, cursor, syncToken, total }));
  });
  return { copies: held ? copies : store.getState().shelf.copies, syncToken };
}

/** Null when the server cannot say what changed, or when its count shows that something is amiss. */
async function catchUp(store: Store, shelf: WholeShelf): Promise<WholeShelf | null> {
  const query = { since: shelf.syncToken };
  const changes = await request(store, { path: '/shelf/changes', query, reply: shelfChanges });
  if (changes.reset) return null;
  const copies = applyChanges(shelf.copies, changes.changed, changes.deleted_ids);
  return copies.length === changes.total ? { copies, syncToken: changes.sync_token } : null;
}

async function refresh(store: Store): Promise<void> {
  const { copies, syncToken, isOutdated } = store.getState().shelf;

  const isSameAccount = rememberAccount(store);

  try {
    let shelf: WholeShelf | null = syncToken && !isOutdated ? { copies, syncToken } : null;
    let edits;
    // An edit made meanwhile may be missing from the reply, which would undo it on screen.
    do {
      edits = store.getState().shelf.edits;
      shelf = shelf && (await catchUp(store, shelf));
      if (!shelf) {
        shelf = await fetchAll(store);
        if (shelf.copies.length > PAGE_SIZES.first) shelf = (await catchUp(store, shelf)) ?? shelf;
      }
    } while (edits !== store.getState().shelf.edits && isSameAccount());
    if (isSameAccount()) store.dispatch(shelfLoaded(shelf));
  } catch (error) {
    const failure = handleError(error);
    if (isSameAccount()) store.dispatch(shelfFailed(failure));
  }
}

/** Brings the device's shelf, wants and account up to date. Refreshes take turns, after the cache has been read. */
export const refreshShelf = (): Thunk<Promise<void>> => (dispatch, getState, shelfQueue) =>
  shelfQueue.addUnlessWaiting(async () => {
    const store = { dispatch, getState };
    if (getState().session.current)
      await Promise.all([refresh(store), refreshWants(store), refreshMe(store)]);
  });

/** One of the collector's copies, as the server has it now. */
export const freshCopy =
  (id: string): Thunk<Promise<Copy>> =>
  async (dispatch, getState) => {
    await dispatch(refreshShelf());
    const { copies, failure } = getState().shelf;
    if (failure) throw new FailureError(failure);
    const copy = copies.find((each) => each.id === id);
    if (!copy) throw refusal('This tape is no longer on your shelf.');
    return copy;
  };
