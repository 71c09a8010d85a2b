import type { Page } from '../../utils/contract/paging';
import { type Vcr, vcr, vcrPage } from '../../utils/contract/vcr';
import { api, byCursor, type Cursor } from './api';
import { segment } from './request';

export const vcrsApi = api.injectEndpoints({
  endpoints: (build) => ({
    vcrs: build.infiniteQuery<Page<Vcr>, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: id, pageParam: cursor }) => ({
        path: `/users/${segment(id)}/vcrs`,
        query: { cursor },
        reply: vcrPage,
      }),
      providesTags: ['Vcrs'],
    }),
    addVcr: build.mutation<Vcr, Vcr>({
      query: (body) => ({ method: 'POST', path: '/vcrs', body, reply: vcr }),
      invalidatesTags: ['Vcrs'],
    }),
    changeVcr: build.mutation<null, Partial<Vcr>>({
      query: ({ id, ...body }) => ({ method: 'PATCH', path: `/vcrs/${id}`, body }),
      invalidatesTags: ['Vcrs'],
    }),
    deleteVcr: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', path: `/vcrs/${id}` }),
      invalidatesTags: ['Vcrs'],
    }),
  }),
});
