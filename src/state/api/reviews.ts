import type { Page } from '../../utils/contract/api/paging';
import { type Review, reviewPage, type ReviewSave } from '../../utils/contract/api/review';
import { api, byCursor, type Cursor } from './api';
import { segment } from './request';

export const reviewsApi = api.injectEndpoints({
  endpoints: (build) => ({
    reviews: build.infiniteQuery<Page<Review>, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: id, pageParam: cursor }) => ({
        path: `/movies/${segment(id)}/reviews`,
        query: { cursor, limit: 20 },
        reply: reviewPage,
      }),
      providesTags: ['Reviews'],
    }),
    saveReview: build.mutation<null, ReviewSave & { movieId: string }>({
      query: ({ movieId, ...body }) => ({ method: 'PUT', path: `/movies/${movieId}/review`, body }),
      invalidatesTags: ['Reviews'],
    }),
    deleteReview: build.mutation<null, string>({
      query: (movieId) => ({ method: 'DELETE', path: `/movies/${movieId}/review` }),
      invalidatesTags: ['Reviews'],
    }),
  }),
});
