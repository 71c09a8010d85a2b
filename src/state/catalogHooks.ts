import { skipToken } from '@reduxjs/toolkit/query';
import type { EditionDetail } from '../utils/contract/edition';
import type { MovieDetail } from '../utils/contract/movieSearch';
import { isDenied } from '../utils/failure';
import type { Loadable } from '../utils/loadable';
import { editionsApi } from './api/editions';
import { moviesApi } from './api/movies';
import { useAppSelector } from './hooks';

/** The device's copy stands in while the server is slow or away, but not once it has said no. */
function orKept<Data>(result: Loadable<Data>, kept: Data | undefined): Loadable<Data> {
  return {
    ...result,
    currentData: isDenied(result.error) ? undefined : (result.currentData ?? kept),
  };
}

export function useMovie(id: string | undefined): Loadable<MovieDetail> {
  const kept = useAppSelector((state) =>
    state.recent.movies.find((movie) => movie.id === id || `${movie.tmdb_id}` === id),
  );
  return orKept(moviesApi.useMovieQuery(id ?? skipToken), kept);
}

export function useEdition(id: string): Loadable<EditionDetail> {
  const kept = useAppSelector((state) =>
    state.recent.editions.find((edition) => edition.id === id),
  );
  return orKept(editionsApi.useEditionQuery(id), kept);
}
