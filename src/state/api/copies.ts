import {
  type BulkChanges,
  bulkResult,
  type BulkResult,
  changesFor,
  type FittingEditions,
  fittingPage,
  type OwnChanges,
} from '../../utils/contract/api/bulk';
import { copy, type Copy, type CopyEdit, type NewCopy } from '../../utils/contract/api/copy';
import type { Page } from '../../utils/contract/api/paging';
import type { CopyValues } from '../../utils/contract/fields/copyFields';
import { overallGrade } from '../../utils/contract/tapes/grade';
import { refreshShelf } from '../shelf/refresh';
import { shelfEdited } from '../shelf/slice';
import type { Thunk } from '../store';
import { api, byCursor, type Cursor, onReply } from './api';
import type { Call } from './request';

const onQueryStarted = onReply((saved: Copy) => shelfEdited({ saved: [saved] }));

/** Shows a change to many copies at once, where fetching them again would take long on a weak signal. */
const showChanges =
  (changesOf: (copy: Copy) => Partial<CopyValues> | undefined): Thunk<void> =>
  (dispatch, getState) => {
    const saved = getState().shelf.copies.flatMap((before) => {
      const changes = changesOf(before);
      const after = changes && { ...before, ...changes };
      return after ? { ...after, overall_grade: overallGrade(after) } : [];
    });
    dispatch(shelfEdited({ saved }));
    void dispatch(refreshShelf());
  };

/** `isRepeat` is set when an earlier try may have been saved, and other edits made since. */
export interface Try {
  change_id: string;
  isRepeat: boolean;
}
type SomeCopies = Try & { copy_ids: string[] };

const many = ({ isRepeat, ...body }: Try): Omit<Call, 'path'> => ({
  body,
  reply: bulkResult,
  isLarge: true,
});

export const copiesApi = api.injectEndpoints({
  endpoints: (build) => ({
    addCopy: build.mutation<Copy, NewCopy>({
      query: (body) => ({ method: 'POST', path: '/copies', body, reply: copy }),
      onQueryStarted,
    }),
    changeCopy: build.mutation<Copy, CopyEdit & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'PATCH', path: `/copies/${id}`, body, reply: copy }),
      onQueryStarted,
      invalidatesTags: ['TopTen'],
    }),
    deleteCopy: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', path: `/copies/${id}` }),
      onQueryStarted: onReply((_: null, id: string) => shelfEdited({ deletedIds: [id] })),
      invalidatesTags: ['TopTen'],
    }),
    editMany: build.mutation<BulkResult, SomeCopies & { changes: BulkChanges }>({
      query: (sent) => ({ ...many(sent), method: 'POST', path: '/copies/bulk-edit' }),
      onQueryStarted: onReply((_, { copy_ids, changes, isRepeat }) => {
        const ids = new Set(isRepeat ? [] : copy_ids);
        return showChanges(({ id, tags }) => (ids.has(id) ? changesFor(tags, changes) : undefined));
      }),
      invalidatesTags: ['TopTen'],
    }),
    identifyMany: build.mutation<BulkResult, Try & { copies: OwnChanges[] }>({
      query: (sent) => ({ ...many(sent), method: 'POST', path: '/copies/bulk-set' }),
      invalidatesTags: ['TopTen'],
    }),
    deleteMany: build.mutation<BulkResult, SomeCopies>({
      query: (sent) => ({ ...many(sent), method: 'POST', path: '/copies/bulk-delete' }),
      onQueryStarted: onReply((_, { copy_ids, isRepeat }) =>
        isRepeat ? refreshShelf() : shelfEdited({ deletedIds: copy_ids }),
      ),
      invalidatesTags: ['TopTen'],
    }),
    submitEditions: build.mutation<BulkResult, SomeCopies>({
      query: (sent) => ({ ...many(sent), method: 'POST', path: '/copies/submit-editions' }),
    }),
    fittingEditions: build.infiniteQuery<Page<FittingEditions>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        path: '/shelf/fitting-editions',
        query: { cursor },
        reply: fittingPage,
        isLarge: true,
      }),
      providesTags: ['Catalog'],
    }),
  }),
});
