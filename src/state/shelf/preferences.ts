import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { namesOf } from '../../utils/contract/fields/fieldTable';
import { NO_FILTER, shelfFilter } from '../../utils/shelf/filters';
import { SORTS } from '../../utils/shelf/sorts';

const preferences = shelfFilter.extend({
  sort: z.enum(namesOf(SORTS)),
  reversed: z.boolean(),
  layout: z.enum(['grid', 'list']),
});
export type Preferences = z.infer<typeof preferences>;

/** Release 0.2.0 saved filters by their labels, and had another name for the sort by price. */
export const savedPreferences = z
  .looseObject({ formats: z.array(z.string()), sort: z.string() })
  .transform((saved): unknown => ({
    ...saved,
    formats: saved.formats.map((name) => name.toLowerCase().replace(/\W/g, '_')),
    sort: saved.sort === 'price' ? 'price_paid' : saved.sort,
  }))
  .pipe(preferences);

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
