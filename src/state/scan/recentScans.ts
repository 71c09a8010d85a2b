import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { isSameBarcode } from '../../utils/contract/tapes/barcode';
import { timestamp } from '../../utils/contract/fields/values';

/** The codes that were scanned last, newest first, so that a haul can be finished at home. */
export const recentScans = z.array(z.object({ code: z.string(), at: timestamp }));
export type RecentScans = z.infer<typeof recentScans>;

const MOST_SCANS = 50;

export const recentScansSlice = createSlice({
  name: 'recentScans',
  initialState: [] as RecentScans,
  reducers: {
    codeScanned: (state, { payload }: PayloadAction<RecentScans[number]>) =>
      [payload, ...state.filter(({ code }) => !isSameBarcode(code, payload.code))].slice(
        0,
        MOST_SCANS,
      ),
    scansReplaced: (_, { payload }: PayloadAction<RecentScans>) => payload,
  },
});
export const { codeScanned, scansReplaced } = recentScansSlice.actions;
