import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { namesOf } from '../../utils/contract/fields/fieldTable';
import { NO_FILTER, shelfFilter } from '../../utils/shelf/filters';
import { SORTS } from '../../utils/shelf/sorts';

export const preferences = shelfFilter.extend({
  sort: z.enum(namesOf(SORTS)),
  reversed: z.boolean(),
  layout: z.enum(['grid', 'list']),
});
export type Preferences = z.infer<typeof preferences>;

const initialState: Preferences = { sort: 'added', reversed: false, ...NO_FILTER, layout: 'grid' };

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
