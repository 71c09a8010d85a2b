import type { UserRef } from '../../utils/contract/api/account';
import type { Page } from '../../utils/contract/api/paging';
import { userPage } from '../../utils/contract/api/people';
import { type NewReport, type OpenReport, openReportPage } from '../../utils/contract/api/report';
import { api, byCursor, type Cursor } from './api';
import { segment } from './request';

export type Sanction = 'review' | 'user';

const invalidatesTags = ['People', 'Reviews', 'TopTen', 'Vcrs', 'Queue'] as const;

export const conductApi = api.injectEndpoints({
  endpoints: (build) => ({
    blocks: build.infiniteQuery<Page<UserRef>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({ path: '/blocks', query: { cursor }, reply: userPage }),
      providesTags: ['People'],
    }),
    block: build.mutation<null, string>({
      query: (user_id) => ({ method: 'POST', path: '/blocks', body: { user_id } }),
      invalidatesTags,
    }),
    unblock: build.mutation<null, string>({
      query: (userId) => ({ method: 'DELETE', path: `/blocks/${userId}` }),
      invalidatesTags,
    }),
    report: build.mutation<null, NewReport>({
      query: (body) => ({ method: 'POST', path: '/reports', body }),
      invalidatesTags,
    }),
    openReports: build.infiniteQuery<Page<OpenReport>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        path: '/moderation/reports',
        query: { cursor },
        reply: openReportPage,
      }),
      providesTags: ['Queue'],
    }),
    dismissReport: build.mutation<null, string>({
      query: (id) => ({ method: 'POST', path: `/moderation/reports/${id}/dismiss` }),
      invalidatesTags: ['Queue'],
    }),
    sanction: build.mutation<null, { kind: Sanction; id: string; note: string }>({
      query: ({ kind, id, ...body }) =>
        kind === 'review'
          ? { method: 'POST', path: `/moderation/reviews/${segment(id)}/remove`, body }
          : { method: 'POST', path: `/moderation/users/${segment(id)}/suspend`, body },
      invalidatesTags,
    }),
  }),
});
