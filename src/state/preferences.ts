import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { type Format, FORMATS, type Sort, SORTS } from '../utils/shelf/arrange';

export const preferences = z.object({
  sort: z.enum(Object.keys(SORTS) as Sort[]),
  reversed: z.boolean(),
  formats: z.array(z.enum(Object.keys(FORMATS) as Format[])),
  layout: z.enum(['grid', 'list']),
});
export type Preferences = z.infer<typeof preferences>;

const initialState: Preferences = { sort: 'added', reversed: false, formats: [], layout: 'grid' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferred: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});
export const { preferred } = preferencesSlice.actions;
