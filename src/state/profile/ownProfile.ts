import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { profile } from '../../utils/contract/api/people';
import { vcr } from '../../utils/contract/api/vcr';
import { accountId } from '../account/session';
import type { Thunk } from '../store';

/** The collector's own profile as it was last seen, for reading offline. */
export const ownProfile = z
  .object({ profile, topTenIds: z.array(z.string()), vcrs: z.array(vcr) })
  .partial();
export type OwnProfile = z.infer<typeof ownProfile>;

const initialState: OwnProfile = {};

export const ownProfileSlice = createSlice({
  name: 'ownProfile',
  initialState,
  reducers: {
    ownProfileSeen: (state, { payload }: PayloadAction<OwnProfile>) => ({ ...state, ...payload }),
  },
});
export const { ownProfileSeen } = ownProfileSlice.actions;

export const keepIfOwn =
  (userId: string, part: OwnProfile): Thunk<void> =>
  (dispatch, getState) => {
    if (userId === accountId(getState())) dispatch(ownProfileSeen(part));
  };
