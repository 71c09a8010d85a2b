import type { Page } from '../../utils/contract/api/paging';
import { type Vcr, vcr, type VcrChanges, vcrPage } from '../../utils/contract/api/vcr';
import type { Failure } from '../../utils/failure';
import { keepIfOwn } from '../profile/ownProfile';
import { api, byCursor, type Cursor, onReply } from './api';
import { type Call, segment } from './request';

const GONE: Failure = {
  kind: 'refused',
  status: 404,
  code: 'not_found',
  message: 'That VCR is no longer on your list.',
};

const pageOfVcrs = (userId: string, cursor: Cursor): Call => ({
  path: `/users/${segment(userId)}/vcrs`,
  query: { cursor },
  reply: vcrPage,
});

export const vcrsApi = api.injectEndpoints({
  endpoints: (build) => ({
    vcrs: build.infiniteQuery<Page<Vcr>, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: id, pageParam: cursor }) => pageOfVcrs(id, cursor),
      providesTags: ['Vcrs'],
      onQueryStarted: onReply(({ pages }: { pages: Page<Vcr>[] }, userId: string) =>
        keepIfOwn(userId, { vcrs: pages[0]?.items }),
      ),
    }),
    vcr: build.query<Vcr, { userId: string; id: string }>({
      async queryFn({ userId, id }, _store, _options, send) {
        let cursor: Cursor = null;
        do {
          const { data, error } = await send(pageOfVcrs(userId, cursor));
          if (error) return { error };
          const page = data as Page<Vcr>;
          const found = page.items.find((each) => each.id === id);
          if (found) return { data: found };
          cursor = page.next_cursor;
        } while (cursor);
        return { error: GONE };
      },
    }),
    addVcr: build.mutation<Vcr, Vcr>({
      query: (body) => ({ method: 'POST', path: '/vcrs', body, reply: vcr }),
      invalidatesTags: ['Vcrs'],
    }),
    changeVcr: build.mutation<null, VcrChanges & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'PATCH', path: `/vcrs/${id}`, body }),
      invalidatesTags: ['Vcrs'],
    }),
    deleteVcr: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', path: `/vcrs/${id}` }),
      invalidatesTags: ['Vcrs'],
    }),
  }),
});
