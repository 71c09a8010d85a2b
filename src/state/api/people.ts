import type { UserRef } from '../../utils/contract/api/account';
import type { Copy } from '../../utils/contract/api/copy';
import { type FeedEvent, feedPage } from '../../utils/contract/api/feed';
import type { Page } from '../../utils/contract/api/paging';
import {
  type FollowState,
  type Friendship,
  type Profile,
  profile,
  userPage,
} from '../../utils/contract/api/people';
import { copyPage, type ShelfNarrowing } from '../../utils/contract/api/shelf';
import { keepIfOwn } from '../profile/ownProfile';
import { api, byCursor, type Cursor, onReply } from './api';
import { segment } from './request';

export interface Link {
  kind: 'friends' | 'follows';
  userId: string;
  wanted: boolean;
  /** How the friendship stood on screen. */
  seen?: Friendship;
}

const list = { infiniteQueryOptions: byCursor, providesTags: ['People' as const] };

export const peopleApi = api.injectEndpoints({
  endpoints: (build) => ({
    profile: build.query<Profile, string>({
      query: (id) => ({ path: `/users/${segment(id)}`, reply: profile }),
      providesTags: ['People'],
      onQueryStarted: onReply((seen: Profile) => keepIfOwn(seen.id, { profile: seen })),
    }),
    shelfOf: build.infiniteQuery<Page<Copy>, ShelfNarrowing & { id: string }, Cursor>({
      ...list,
      query: ({ queryArg: { id, ...narrowing }, pageParam: cursor }) => ({
        path: `/users/${segment(id)}/shelf`,
        query: { ...narrowing, cursor },
        reply: copyPage,
      }),
    }),
    people: build.infiniteQuery<Page<UserRef>, string, Cursor>({
      ...list,
      query: ({ queryArg: q, pageParam: cursor }) => ({
        path: '/users',
        query: { q, cursor },
        reply: userPage,
      }),
    }),
    friends: build.infiniteQuery<Page<UserRef>, Friendship, Cursor>({
      ...list,
      query: ({ queryArg: state, pageParam: cursor }) => ({
        path: '/friends',
        query: { state, cursor },
        reply: userPage,
      }),
    }),
    follows: build.infiniteQuery<Page<UserRef>, FollowState, Cursor>({
      ...list,
      query: ({ queryArg: state, pageParam: cursor }) => ({
        path: '/follows',
        query: { state, cursor },
        reply: userPage,
      }),
    }),
    feed: build.infiniteQuery<Page<FeedEvent>, void, Cursor>({
      ...list,
      query: ({ pageParam: cursor }) => ({ path: '/feed', query: { cursor }, reply: feedPage }),
    }),
    link: build.mutation<null, Link>({
      query: ({ kind, userId, wanted, seen }) =>
        wanted
          ? { method: 'POST', path: `/${kind}`, body: { user_id: userId, seen } }
          : { method: 'DELETE', path: `/${kind}/${userId}`, query: { seen } },
      invalidatesTags: ['People'],
    }),
  }),
});
