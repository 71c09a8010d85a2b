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
    /** With no id, it erases them all. */
    erase: build.mutation<null, { id?: string }>({
      query: ({ id }) => ({
        method: 'DELETE',
        path: id ? `/shelf/deleted/${id}` : '/shelf/deleted',
        isLarge: !id,
      }),
      invalidatesTags: providesTags,
    }),
  }),
});
