import type * as z from 'zod';
import {
  importPage,
  importPreview,
  type ImportRow,
  type ImportSummary,
  layout,
  type LayoutChanges,
  type RowChoice,
  type RowGroup,
  type UndoResult,
  undoResult,
} from '../../utils/contract/api/imports';
import type { Page } from '../../utils/contract/api/paging';
import { refreshShelf } from '../shelf/refresh';
import { api, byCursor, type Cursor, onReply } from './api';
import { segment } from './request';

/** `layout` is null when a column has a meaning that this app does not know, and so cannot send back. */
const reply = importPreview.extend({ layout: layout.nullable() });
export type ImportPreview = z.infer<typeof reply>;

const providesTags = ['Imports' as const];
const invalidatesTags = providesTags;
const onQueryStarted = onReply(refreshShelf);

export const importsApi = api.injectEndpoints({
  endpoints: (build) => ({
    imports: build.infiniteQuery<Page<ImportSummary>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        path: '/imports',
        query: { cursor },
        reply: importPage,
      }),
      providesTags,
    }),
    importProgress: build.query<ImportPreview, string>({
      query: (id) => ({ path: `/imports/${segment(id)}`, query: { limit: 0 }, reply }),
      providesTags,
    }),
    importRows: build.infiniteQuery<Page<ImportRow>, { id: string; group: RowGroup }, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: { id, group }, pageParam: cursor }) => ({
        path: `/imports/${id}`,
        query: { group, cursor, limit: 50 },
        reply,
      }),
      transformResponse: ({ rows, next_cursor }: ImportPreview) => ({ items: rows, next_cursor }),
      providesTags,
    }),
    upload: build.mutation<ImportPreview, Blob | string>({
      query: (file) => ({ method: 'POST', path: '/imports', file, reply, isLarge: true }),
      invalidatesTags,
    }),
    matchAllTitles: build.mutation<ImportPreview, void>({
      query: () => ({ method: 'POST', path: '/me/titles/match', reply, isLarge: true }),
      invalidatesTags,
    }),
    changeLayout: build.mutation<null, LayoutChanges & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'PATCH', path: `/imports/${id}`, body }),
      invalidatesTags,
    }),
    settleRow: build.mutation<ImportPreview, RowChoice & { id: string; line: number }>({
      query: ({ id, line, ...body }) => ({
        method: 'PUT',
        path: `/imports/${id}/rows/${line}`,
        body,
        reply,
      }),
      invalidatesTags,
      onQueryStarted,
    }),
    commitImport: build.mutation<ImportPreview, string>({
      query: (id) => ({ method: 'POST', path: `/imports/${id}/commit`, reply, isLarge: true }),
      invalidatesTags: [...invalidatesTags, 'Catalog'],
      onQueryStarted,
    }),
    undoImport: build.mutation<UndoResult | null, string>({
      query: (id) => ({
        method: 'DELETE',
        path: `/imports/${id}`,
        reply: undoResult.nullable(),
        isLarge: true,
      }),
      // After a lost reply, the import stays on screen with a way to try again.
      invalidatesTags: (_, error) => (error ? [] : invalidatesTags),
      onQueryStarted,
    }),
    download: build.mutation<Blob, '/shelf/export.csv' | '/account/export.json'>({
      query: (path) => ({ path, reply: 'file', isLarge: true }),
    }),
  }),
});
