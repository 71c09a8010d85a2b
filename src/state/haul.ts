import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The place and date that carry over from one tape to the next while scanning a pile. */
export interface Haul {
  found_where: string | null;
  found_on: string | null;
}

export const haulSlice = createSlice({
  name: 'haul',
  initialState: null as Haul | null,
  reducers: { haulChanged: (_, { payload }: PayloadAction<Haul | null>) => payload },
});
export const { haulChanged } = haulSlice.actions;
