import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Movie } from '../../utils/contract/api/movie';

/** The row that a film was last opened from, which gives its heading at once. `id` may be a TMDB id. */
export const chosenMovieSlice = createSlice({
  name: 'chosenMovie',
  initialState: null as Movie | null,
  reducers: { movieChosen: (_, { payload }: PayloadAction<Movie>) => payload },
});
export const { movieChosen } = chosenMovieSlice.actions;
