import {
  type Change,
  changePage,
  type DeletedCopy,
  deletedPage,
  undone,
  type Undone,
} from '../../utils/contract/api/change';
import { copy, type Copy } from '../../utils/contract/api/copy';
import type { Page } from '../../utils/contract/api/paging';
import { shelfEdited } from '../shelf/slice';
import { api, byCursor, type Cursor, onReply } from './api';

const providesTags = ['Changes' as const];

export const changesApi = api.injectEndpoints({
  endpoints: (build) => ({
    changes: build.infiniteQuery<Page<Change>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        path: '/changes',
        query: { cursor },
        reply: changePage,
      }),
      providesTags,
    }),
    undo: build.mutation<Undone, string>({
      query: (id) => ({
        method: 'POST',
        path: `/changes/${id}/undo`,
        reply: undone,
        isLarge: true,
      }),
      invalidatesTags: [...providesTags, 'TopTen', 'Catalog', 'Imports'],
    }),
    deletedCopies: build.infiniteQuery<Page<DeletedCopy>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        path: '/shelf/deleted',
        query: { cursor },
        reply: deletedPage,
      }),
      providesTags,
    }),
    restoreCopy: build.mutation<Copy, string>({
      query: (id) => ({ method: 'POST', path: `/copies/${id}/restore`, reply: copy }),
      onQueryStarted: onReply((saved: Copy) => shelfEdited({ saved: [saved] })),
      invalidatesTags: providesTags,
    }),
    eraseCopy: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', path: `/shelf/deleted/${id}` }),
      invalidatesTags: providesTags,
    }),
    eraseAll: build.mutation<null, void>({
      query: () => ({ method: 'DELETE', path: '/shelf/deleted', isLarge: true }),
      invalidatesTags: providesTags,
    }),
  }),
});
