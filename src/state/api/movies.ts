import type { Movie } from '../../utils/contract/api/movie';
import {
  type About,
  about,
  type FoundMovie,
  type MovieDetail,
  movieDetail,
  type MovieSearch,
  movieSearch,
  type TitleFields,
  titlePage,
} from '../../utils/contract/api/movieSearch';
import type { Page } from '../../utils/contract/api/paging';
import { viewed } from '../catalog/recent';
import { refreshShelf } from '../shelf/refresh';
import { api, byCursor, type Cursor, onReply } from './api';
import { segment } from './request';

const reply = movieDetail;
const keepOnDevice = onReply((movie: MovieDetail) => viewed({ movies: [movie] }));
const changesShelf = {
  invalidatesTags: ['Catalog' as const],
  onQueryStarted: onReply(refreshShelf),
};

export const moviesApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchCatalog: build.query<MovieSearch, string>({
      query: (q) => ({
        path: '/movies/search',
        query: { q, source: 'catalog' },
        reply: movieSearch,
      }),
      keepUnusedDataFor: 0,
      providesTags: ['Catalog'],
    }),
    searchMovies: build.infiniteQuery<MovieSearch, string, number>({
      infiniteQueryOptions: { initialPageParam: 1, getNextPageParam: (last) => last.next_page },
      query: ({ queryArg: q, pageParam: page }) => ({
        path: '/movies/search',
        query: { q, page },
        reply: movieSearch,
      }),
      keepUnusedDataFor: 0,
      providesTags: ['Catalog'],
    }),
    alikeMovies: build.query<FoundMovie[], TitleFields>({
      query: ({ title, release_year }) => ({
        path: '/movies/search',
        // The full stop lets a one-letter title through, and is not searched for.
        query: { q: `${title.slice(0, 190)}. ${release_year ?? ''}` },
        reply: movieSearch,
      }),
      transformResponse: ({ items }: MovieSearch) =>
        items.filter((row) => row.strong_match).slice(0, 5),
    }),
    movie: build.query<MovieDetail, string>({
      query: (id) => ({ path: `/movies/${segment(id)}`, reply }),
      providesTags: ['Catalog', 'Reviews'],
      onQueryStarted: keepOnDevice,
    }),
    myTitles: build.infiniteQuery<Page<Movie>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        path: '/me/titles',
        query: { cursor },
        reply: titlePage,
      }),
      providesTags: ['Catalog'],
    }),
    addTitle: build.mutation<MovieDetail, TitleFields & { id: string }>({
      query: (body) => ({ method: 'POST', path: '/movies', body, reply }),
      onQueryStarted: keepOnDevice,
      invalidatesTags: ['Catalog'],
    }),
    correctTitle: build.mutation<MovieDetail, Partial<TitleFields> & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'PATCH', path: `/movies/${id}`, body, reply }),
      ...changesShelf,
    }),
    deleteTitle: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', path: `/movies/${id}` }),
      invalidatesTags: ['Catalog'],
    }),
    matchTitle: build.mutation<MovieDetail, { id: string; tmdb_id: number }>({
      query: ({ id, ...body }) => ({ method: 'POST', path: `/movies/${id}/match`, body, reply }),
      ...changesShelf,
    }),
    about: build.query<About, void>({ query: () => ({ path: '/about', reply: about }) }),
  }),
});
