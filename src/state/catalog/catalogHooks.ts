import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { Copy } from '../../utils/contract/api/copy';
import type { EditionDetail } from '../../utils/contract/api/edition';
import type { MovieDetail } from '../../utils/contract/api/movieSearch';
import { isDenied } from '../../utils/failure';
import type { Loadable } from '../../utils/loadable';
import { editionsApi } from '../api/editions';
import { moviesApi } from '../api/movies';
import { useAppSelector } from '../hooks';
import { useWants } from '../wants/useWants';

const UNKNOWN_DETAILS = {
  overview: '',
  average_rating: null,
  review_count: 0,
  my_review: null,
  editable: false,
  added_by_another: false,
  anothers: false,
  editions_cursor: null,
};

/** What a copy or a want is of. */
export type Subject = Pick<Copy, 'movie' | 'edition'>;

/** The device's copy stands in while the server is slow or away, but not once it has said no. */
function orKept<Data>(result: Loadable<Data>, kept: Data | undefined): Loadable<Data> {
  return {
    ...result,
    currentData: isDenied(result.error) ? undefined : (result.currentData ?? kept),
  };
}

/** What the shelf and the want list know of a film, which is enough to add a copy of it. */
function fromOwnLists(owned: Subject[], id: string | undefined): MovieDetail | undefined {
  const mentions = owned.filter(({ movie }) => movie.id === id || `${movie.tmdb_id}` === id);
  const editions = new Map(
    mentions.flatMap(({ edition }) => (edition ? [[edition.id, edition] as const] : [])),
  );
  return (
    mentions[0] && { ...UNKNOWN_DETAILS, ...mentions[0].movie, editions: [...editions.values()] }
  );
}

export function useMovie(id: string | undefined): Loadable<MovieDetail> {
  const kept = useAppSelector((state) =>
    state.recent.movies.find((movie) => movie.id === id || `${movie.tmdb_id}` === id),
  );
  return orKept(moviesApi.useMovieQuery(id ?? skipToken), kept);
}

/** A film with no wait: one that was never opened shows in part, if it is owned or wanted. */
export function useMovieAtOnce(
  id: string | undefined,
): Loadable<MovieDetail> & { isPartial: boolean } {
  const result = useMovie(id);
  const [copies, wants] = [useAppSelector((state) => state.shelf.copies), useWants()];
  const isPartial = !result.currentData;
  const part = useMemo(
    () => (isPartial && id ? fromOwnLists([...copies, ...wants], id) : undefined),
    [isPartial, copies, wants, id],
  );
  return { ...orKept(result, part), isPartial };
}

export function useEdition(id: string | undefined): Loadable<EditionDetail> {
  const kept = useAppSelector((state) =>
    state.recent.editions.find((edition) => edition.id === id),
  );
  return orKept(editionsApi.useEditionQuery(id ?? skipToken), kept);
}
