import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CopyValues } from '../../utils/contract/fields/copyFields';

/** What carries over from one tape to the next while scanning a pile. */
export const HAUL_FIELDS = ['found_where', 'found_on', 'location'] as const;
export type Haul = Pick<CopyValues, (typeof HAUL_FIELDS)[number]>;

export const haulSlice = createSlice({
  name: 'haul',
  initialState: null as Haul | null,
  reducers: { haulChanged: (_, { payload }: PayloadAction<Haul | null>) => payload },
});
export const { haulChanged } = haulSlice.actions;
