import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { newestFirst } from '../../utils/contract/api/paging';
import type { Want } from '../../utils/contract/api/want';
import type { Failure } from '../../utils/failure';
import type { WholeList } from '../storage/listCache';

/** `syncToken` is the server's stamp, and is empty until the list is here. */
export interface WantsState extends WholeList<Want> {
  failure: Failure | null;
}

const initialState: WantsState = { items: [], syncToken: '', failure: null };

export const wantsSlice = createSlice({
  name: 'wants',
  initialState,
  reducers: {
    wantsLoaded: (_, { payload }: PayloadAction<WholeList<Want>>) => ({
      ...payload,
      failure: null,
    }),
    wantsChecked: (state, { payload }: PayloadAction<Failure | null>) =>
      void (state.failure = payload),
    wantSaved(state, { payload }: PayloadAction<Want>) {
      state.items = [payload, ...state.items.filter(({ id }) => id !== payload.id)].sort(
        newestFirst,
      );
    },
    wantDeleted(state, { payload }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== payload);
    },
  },
});
export const { wantsLoaded, wantsChecked, wantSaved, wantDeleted } = wantsSlice.actions;
