import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Copy } from '../../utils/contract/api/copy';
import type { Failure } from '../../utils/failure';
import { applyChanges } from '../../utils/shelf/applyChanges';

export interface ShelfState {
  /** Newest first. */
  copies: Copy[];
  /** Set once `copies` is the whole shelf. Until then it is only the newest. */
  syncToken: string | null;
  /** How far the first fetch has come. */
  arriving?: { cursor: string; syncToken: string; total?: number };
  /** Cached by an app that knew other fields or choices. It shows until it has been fetched again. */
  isOutdated?: boolean;
  /** How many edits this device has made, so that a refresh can tell that it was overtaken. */
  edits: number;
  /** The copy that this device added last. */
  lastAdded?: Copy;
  failure: Failure | null;
}

export const shelfLoaded =
  createAction<Pick<ShelfState, 'copies' | 'syncToken' | 'isOutdated'>>('shelf/loaded');
export const pageArrived = createAction<{
  items: Copy[];
  cursor: string | null;
  syncToken: string;
  total?: number;
}>('shelf/pageArrived');
export const shelfFailed = createAction<Failure>('shelf/failed');
export const shelfEdited = createAction<{ saved?: Copy[]; deletedIds?: string[] }>('shelf/edited');

const EMPTY: ShelfState = { copies: [], syncToken: null, edits: 0, failure: null };

// Written by hand: Immer would walk and freeze 10,000 copies.
export function shelfReducer(state: ShelfState = EMPTY, action: UnknownAction): ShelfState {
  if (shelfLoaded.match(action))
    return { ...state, isOutdated: false, ...action.payload, failure: null };
  if (pageArrived.match(action)) {
    const { items, cursor, syncToken, total } = action.payload;
    const grown = { ...state, copies: applyChanges(state.copies, items, []), failure: null };
    return cursor
      ? { ...grown, arriving: { cursor, syncToken, total } }
      : { ...grown, arriving: undefined, syncToken };
  }
  if (shelfFailed.match(action)) return { ...state, failure: action.payload };
  if (!shelfEdited.match(action)) return state;
  const { saved = [], deletedIds = [] } = action.payload;
  const copies = applyChanges(state.copies, saved, deletedIds);
  const lastAdded = copies.length > state.copies.length ? saved[0] : state.lastAdded;
  return { ...state, copies, lastAdded, edits: state.edits + 1 };
}
