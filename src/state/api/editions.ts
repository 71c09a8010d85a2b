import { copiesMoved, type CopiesMoved } from '../../utils/contract/api/bulk';
import {
  type BarcodeLookup,
  barcodeLookup,
  type Edition,
  type EditionDetail,
  editionDetail,
  editionPage,
  type EditionSearch,
  editionSearch,
  type EditionSearchQuery,
  type NewEdition,
} from '../../utils/contract/api/edition';
import {
  companyPage,
  type CompanyQuery,
  type SubmittedEdition,
  submittedEditionPage,
  type Twin,
  twinPage,
  type TwinQuery,
} from '../../utils/contract/api/moderation';
import type { Page } from '../../utils/contract/api/paging';
import {
  type EditionActivity,
  editionActivity,
  type EditionEdit,
  type NewSuggestion,
  type Suggestion,
  suggestion,
  type SuggestionEdit,
  suggestionPage,
} from '../../utils/contract/api/suggestion';
import { viewed } from '../catalog/recent';
import { refreshShelf } from '../shelf/refresh';
import { api, byCursor, type Cursor, onReply } from './api';
import { segment } from './request';

const reply = editionDetail;
const keepOnDevice = onReply((edition: EditionDetail) => viewed({ editions: [edition] }));
const catalog = ['Catalog' as const];

export const editionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    editionsByBarcode: build.query<BarcodeLookup, string>({
      query: (barcode) => ({ path: '/editions', query: { barcode }, reply: barcodeLookup }),
      providesTags: catalog,
    }),
    searchEditions: build.infiniteQuery<EditionSearch, Partial<EditionSearchQuery>, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam: cursor }) => ({
        path: '/editions/search',
        query: { ...queryArg, cursor },
        reply: editionSearch,
      }),
      providesTags: catalog,
    }),
    moreEditions: build.infiniteQuery<Page<Edition>, { movieId: string; from: string }, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: { movieId, from }, pageParam }) => ({
        path: `/movies/${movieId}/editions`,
        query: { cursor: pageParam ?? from },
        reply: editionPage,
      }),
      providesTags: catalog,
    }),
    edition: build.query<EditionDetail, string>({
      query: (id) => ({ path: `/editions/${segment(id)}`, reply }),
      providesTags: catalog,
      onQueryStarted: keepOnDevice,
    }),
    editionActivity: build.query<EditionActivity, string>({
      query: (id) => ({ path: `/editions/${segment(id)}/activity`, reply: editionActivity }),
      providesTags: catalog,
    }),
    similarEditions: build.query<Page<Twin>, TwinQuery>({
      query: (query) => ({ path: '/editions/similar', query, reply: twinPage }),
    }),
    companies: build.query<Page<string>, CompanyQuery>({
      query: (query) => ({ path: '/editions/companies', query, reply: companyPage }),
    }),
    myEditions: build.infiniteQuery<Page<SubmittedEdition>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        path: '/me/editions',
        query: { cursor },
        reply: submittedEditionPage,
      }),
      providesTags: catalog,
    }),
    mySuggestions: build.infiniteQuery<Page<Suggestion>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        path: '/me/suggestions',
        query: { cursor },
        reply: suggestionPage,
      }),
      providesTags: catalog,
    }),
    addEdition: build.mutation<EditionDetail, NewEdition>({
      query: (body) => ({ method: 'POST', path: '/editions', body, reply }),
      onQueryStarted: keepOnDevice,
      invalidatesTags: catalog,
    }),
    editEdition: build.mutation<EditionDetail, EditionEdit & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'PATCH', path: `/editions/${id}`, body, reply }),
      invalidatesTags: catalog,
      onQueryStarted: onReply(refreshShelf),
    }),
    withdrawEdition: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', path: `/editions/${id}` }),
      invalidatesTags: [...catalog, 'TopTen'],
      onQueryStarted: onReply(refreshShelf),
    }),
    moveCopies: build.mutation<CopiesMoved, string>({
      query: (id) => ({ method: 'POST', path: `/editions/${id}/move-copies`, reply: copiesMoved }),
      invalidatesTags: [...catalog, 'TopTen'],
      onQueryStarted: onReply(refreshShelf),
    }),
    amendSuggestion: build.mutation<Suggestion, SuggestionEdit & { id: string }>({
      query: ({ id, ...body }) => ({
        method: 'PATCH',
        path: `/suggestions/${id}`,
        body,
        reply: suggestion,
      }),
      invalidatesTags: catalog,
    }),
    suggest: build.mutation<Suggestion, NewSuggestion>({
      query: (body) => ({ method: 'POST', path: '/suggestions', body, reply: suggestion }),
      invalidatesTags: catalog,
    }),
  }),
});
