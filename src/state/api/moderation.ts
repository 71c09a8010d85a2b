import {
  type CatalogTitle,
  catalogTitlePage,
  type Decided,
  decided,
  type Decision,
  type DecisionInput,
  decisionPage,
  type EditionReview,
  editionReview,
  type NextItem,
  nextItem,
  type QueueCounts,
  queueCounts,
  type RepairImpact,
  repairImpact,
  type SubmittedEdition,
  submittedEditionPage,
  type SuggestionReview,
  suggestionReview,
} from '../../utils/contract/api/moderation';
import type { Page } from '../../utils/contract/api/paging';
import { type Suggestion, suggestionPage } from '../../utils/contract/api/suggestion';
import { refreshShelf } from '../shelf/refresh';
import { api, byCursor, type Cursor, onReply } from './api';
import { segment } from './request';

export type Queue = 'editions' | 'suggestions';
export type Verdict = DecisionInput & { action: 'approve' | 'reject' };

const providesTags = ['Queue' as const];
const changesCatalog = {
  invalidatesTags: ['Queue' as const, 'Catalog' as const],
  onQueryStarted: onReply(refreshShelf),
};

export const moderationApi = api.injectEndpoints({
  endpoints: (build) => ({
    queueCounts: build.query<QueueCounts, void>({
      query: () => ({ path: '/moderation/counts', reply: queueCounts }),
      providesTags,
    }),
    pendingEditions: build.infiniteQuery<Page<SubmittedEdition>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        path: '/moderation/editions',
        query: { cursor },
        reply: submittedEditionPage,
      }),
      providesTags,
    }),
    pendingSuggestions: build.infiniteQuery<Page<Suggestion>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        path: '/moderation/suggestions',
        query: { cursor },
        reply: suggestionPage,
      }),
      providesTags,
    }),
    // These two never refresh by themselves: a decision must apply to what the moderator read.
    editionReview: build.query<EditionReview, string>({
      query: (id) => ({ path: `/moderation/editions/${segment(id)}`, reply: editionReview }),
      keepUnusedDataFor: 0,
    }),
    suggestionReview: build.query<SuggestionReview, string>({
      query: (id) => ({ path: `/moderation/suggestions/${segment(id)}`, reply: suggestionReview }),
      keepUnusedDataFor: 0,
    }),
    nextItem: build.query<NextItem, { queue: Queue; after: string }>({
      query: ({ queue, after }) => ({
        path: `/moderation/${queue}/${after}/next`,
        reply: nextItem,
      }),
    }),
    decide: build.mutation<Decided, Verdict & { queue: Queue; id: string }>({
      query: ({ queue, id, action, ...body }) => ({
        method: 'POST',
        path: `/moderation/${queue}/${id}/${action}`,
        body,
        reply: decided,
      }),
      ...changesCatalog,
    }),
    decisions: build.infiniteQuery<Page<Decision>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        path: '/moderation/decisions',
        query: { cursor },
        reply: decisionPage,
      }),
      providesTags,
    }),
    repairImpact: build.query<RepairImpact, string>({
      query: (id) => ({ path: `/moderation/impact/${id}`, reply: repairImpact }),
    }),
    merge: build.mutation<
      Decided,
      { kind: 'editions' | 'movies'; id: string; into: string; note: string }
    >({
      query: ({ kind, id, ...body }) => ({
        method: 'POST',
        path: `/moderation/${kind}/${id}/merge`,
        body,
        reply: decided,
      }),
      ...changesCatalog,
    }),
    retire: build.mutation<Decided, { id: string; note: string }>({
      query: ({ id, ...body }) => ({
        method: 'POST',
        path: `/moderation/editions/${id}/retire`,
        body,
        reply: decided,
      }),
      ...changesCatalog,
    }),
    catalogTitles: build.infiniteQuery<Page<CatalogTitle>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        path: '/moderation/titles',
        query: { cursor },
        reply: catalogTitlePage,
      }),
      providesTags,
    }),
    takeBack: build.mutation<null, string>({
      query: (id) => ({ method: 'POST', path: `/moderation/decisions/${id}/take-back` }),
      ...changesCatalog,
    }),
  }),
});
