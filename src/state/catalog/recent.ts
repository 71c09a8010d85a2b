import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { editionDetail } from '../../utils/contract/api/edition';
import { movieDetail } from '../../utils/contract/api/movieSearch';

/** Movies and editions that were opened lately, newest first, for reading offline. */
export const recent = z.object({ movies: z.array(movieDetail), editions: z.array(editionDetail) });
export type Recent = z.infer<typeof recent>;

const MOST_ITEMS = 100;
// At three bytes a character at worst, both lists together stay under 1 MB.
const MOST_CHARACTERS = 160_000;

function withNewest<Item extends { id: string }>(items: Item[], added: Item[]): Item[] {
  const older = items.filter((item) => !added.some(({ id }) => id === item.id));
  let size = 0;
  return [...added, ...older]
    .slice(0, MOST_ITEMS)
    .filter((item) => (size += JSON.stringify(item).length) < MOST_CHARACTERS);
}

const initialState: Recent = { movies: [], editions: [] };

export const recentSlice = createSlice({
  name: 'recent',
  initialState,
  reducers: {
    viewed: (state, { payload }: PayloadAction<Partial<Recent>>) => ({
      movies: withNewest(state.movies, payload.movies ?? []),
      editions: withNewest(state.editions, payload.editions ?? []),
    }),
    recentCleared: () => initialState,
  },
});
export const { viewed, recentCleared } = recentSlice.actions;
