import {
  type BulkChanges,
  bulkResult,
  type BulkResult,
  changesFor,
  type FittingEditions,
  fittingPage,
  type OwnChanges,
} from '../../utils/contract/api/bulk';
import { type Copy, copy, type CopyChanges, type NewCopy } from '../../utils/contract/api/copy';
import type { CopyValues } from '../../utils/contract/fields/copyFields';
import { overallGrade } from '../../utils/contract/tapes/grade';
import type { Page } from '../../utils/contract/api/paging';
import { refreshShelf } from '../shelf/refresh';
import { shelfEdited } from '../shelf/slice';
import type { Thunk } from '../store';
import { api, onReply } from './api';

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

const many = { reply: bulkResult, isLarge: true } as const;

export const copiesApi = api.injectEndpoints({
  endpoints: (build) => ({
    addCopy: build.mutation<Copy, NewCopy>({
      query: (body) => ({ method: 'POST', path: '/copies', body, reply: copy }),
      onQueryStarted,
    }),
    changeCopy: build.mutation<Copy, CopyChanges & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'PATCH', path: `/copies/${id}`, body, reply: copy }),
      onQueryStarted,
      invalidatesTags: ['TopTen'],
    }),
    deleteCopy: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', path: `/copies/${id}` }),
      onQueryStarted: onReply((_: null, id: string) => shelfEdited({ deletedIds: [id] })),
      invalidatesTags: ['TopTen'],
    }),
    editMany: build.mutation<BulkResult, { copy_ids: string[]; changes: BulkChanges }>({
      query: (body) => ({ ...many, method: 'POST', path: '/copies/bulk-edit', body }),
      onQueryStarted: onReply((_, { copy_ids, changes }) => {
        const ids = new Set(copy_ids);
        return showChanges(({ id, tags }) => (ids.has(id) ? changesFor(tags, changes) : undefined));
      }),
      invalidatesTags: ['TopTen'],
    }),
    setMany: build.mutation<BulkResult, OwnChanges[]>({
      query: (copies) => ({ ...many, method: 'POST', path: '/copies/bulk-set', body: { copies } }),
      onQueryStarted: onReply((_, copies) => {
        const byId = new Map(copies.map(({ id, edition_id, ...fields }) => [id, fields]));
        return showChanges(({ id }) => byId.get(id));
      }),
      invalidatesTags: ['TopTen', 'Catalog'],
    }),
    deleteMany: build.mutation<BulkResult, string[]>({
      query: (copy_ids) => ({
        ...many,
        method: 'POST',
        path: '/copies/bulk-delete',
        body: { copy_ids },
      }),
      onQueryStarted: onReply((_, deletedIds) => shelfEdited({ deletedIds })),
      invalidatesTags: ['TopTen'],
    }),
    fittingEditions: build.query<Page<FittingEditions>, void>({
      query: () => ({ path: '/shelf/fitting-editions', reply: fittingPage, isLarge: true }),
      providesTags: ['Catalog'],
    }),
    submitEditions: build.mutation<BulkResult, string[]>({
      query: (copy_ids) => ({
        ...many,
        method: 'POST',
        path: '/copies/submit-editions',
        body: { copy_ids },
      }),
    }),
  }),
});
