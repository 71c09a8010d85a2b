import { type TopTen, topTen } from '../../utils/contract/topTen';
import { api } from './api';
import { segment } from './request';

export const topTenApi = api.injectEndpoints({
  endpoints: (build) => ({
    topTen: build.query<TopTen, string>({
      query: (userId) => ({ path: `/users/${segment(userId)}/top10`, reply: topTen }),
      providesTags: ['TopTen'],
    }),
    saveTopTen: build.mutation<null, string[]>({
      query: (copy_ids) => ({ method: 'PUT', path: '/top10', body: { copy_ids } }),
      invalidatesTags: ['TopTen'],
    }),
  }),
});
