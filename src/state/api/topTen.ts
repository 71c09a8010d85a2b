import { type TopTen, topTen, type TopTenInput } from '../../utils/contract/api/topTen';
import { keepIfOwn } from '../profile/ownProfile';
import { api, onReply } from './api';
import { segment } from './request';

export const topTenApi = api.injectEndpoints({
  endpoints: (build) => ({
    topTen: build.query<TopTen, string>({
      query: (userId) => ({ path: `/users/${segment(userId)}/top10`, reply: topTen }),
      providesTags: ['TopTen'],
      onQueryStarted: onReply(({ items }: TopTen, userId: string) =>
        keepIfOwn(userId, { topTenIds: items.map(({ copy }) => copy.id) }),
      ),
    }),
    saveTopTen: build.mutation<null, TopTenInput>({
      query: (body) => ({ method: 'PUT', path: '/top10', body }),
      invalidatesTags: ['TopTen'],
    }),
  }),
});
