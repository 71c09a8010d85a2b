import { sql } from 'kysely';
import type { UserRef } from '../../../src/utils/contract/api/account';
import { idParams } from '../../../src/utils/contract/fields/values';
import { LIMITS } from '../../../src/utils/contract/fields/limits';
import type { Page, PageQuery } from '../../../src/utils/contract/api/paging';
import {
  followsQuery,
  friendRequest,
  friendsQuery,
  otherUser,
  otherUserParams,
  peopleQuery,
  type Profile,
  profile,
  seenFriendship,
  userPage,
} from '../../../src/utils/contract/api/people';
import type { SessionHash, Transaction } from '../../db/viewer';
import type { Feature } from '../../http/feature';
import { fetchPage } from '../../http/paging';
import { notFound } from '../../http/refusal';
import { callFunction } from '../../http/sqlFunctions';

// The row rules let a moderator read every name, which these lists must not show.
const IS_SEEN = sql<boolean>`id not in (select unseen_user_ids())`;

export const peopleRoutes: Feature = async (app, { database }) => {
  /** Every action on a collector answers with their profile as it is afterwards. */
  const profileAfter = (
    session: SessionHash,
    userId: string,
    action?: (db: Transaction) => Promise<unknown>,
  ): Promise<Profile> =>
    database.transaction(session, async (db) => {
      await action?.(db);
      const found = await callFunction(db, 'profile_document', userId);
      if (!found) throw notFound('collector');
      return found;
    });
  const response = { 200: profile };

  const linkedPeople = (
    session: SessionHash,
    links: 'viewer_friendships' | 'viewer_follows',
    query: PageQuery & { state: string },
  ): Promise<Page<UserRef>> =>
    database.transaction(session, (db) => {
      const people = db
        .selectFrom(db.dynamic.table(links).as('link'))
        .innerJoin('user_documents as u', 'u.id', 'link.user_id')
        .select(['u.id', 'link.created_at', 'u.document'])
        .where('state', '=', query.state)
        .where(IS_SEEN);
      return fetchPage(people, query, (row) => row.document);
    });

  app.get(
    '/users',
    {
      schema: {
        summary: 'Collectors whose username starts with the text',
        querystring: peopleQuery,
        response: { 200: userPage },
      },
    },
    async ({ session, query: { q, cursor = '' } }) => {
      const prefix = q.replace(/^@/, '').toLowerCase();
      if (!prefix) return { items: [], next_cursor: null };
      const size = LIMITS.page.default;
      // A range, because LIKE loses its index under a row rule. `~` sorts after any name's letters.
      const rows = await database.transaction(session, (db) =>
        db
          .selectFrom('users')
          .select(['id', 'username'])
          .where('username_key', '>=', prefix)
          .where('username_key', '<', `${prefix}~`)
          .where('username_key', '>', cursor.toLowerCase())
          .where(IS_SEEN)
          .orderBy('username_key')
          .limit(size + 1)
          .execute(),
      );
      const last = rows.length > size ? rows[size - 1] : undefined;
      return { items: rows.slice(0, size), next_cursor: last?.username ?? null };
    },
  );

  app.get(
    '/users/:id',
    { schema: { summary: 'A profile', params: idParams, response } },
    ({ session, params }) => profileAfter(session, params.id),
  );

  app.get(
    '/friends',
    {
      schema: {
        summary: 'Your friends, or your incoming or outgoing requests',
        querystring: friendsQuery,
        response: { 200: userPage },
      },
    },
    ({ session, query }) => linkedPeople(session, 'viewer_friendships', query),
  );

  app.post(
    '/friends',
    {
      config: { hourly: 'friend requests' },
      schema: { summary: 'Ask to be friends, or accept', body: friendRequest, response },
    },
    ({ session, body: { user_id, seen } }) =>
      profileAfter(session, user_id, async (db) => {
        // Whoever asks wants the friendship, however it stands by now. Accepting needs a request.
        if (seen && seen !== 'none')
          await callFunction(db, 'require_friendship', user_id, seen, 'friends');
        await callFunction(db, 'request_friendship', user_id);
      }),
  );

  app.delete(
    '/friends/:userId',
    {
      schema: {
        summary: 'Cancel, decline or unfriend',
        params: otherUserParams,
        querystring: seenFriendship,
        response,
      },
    },
    ({ session, params: { userId }, query: { seen } }) =>
      profileAfter(session, userId, async (db) => {
        if (seen) await callFunction(db, 'require_friendship', userId, seen, 'none');
        await callFunction(db, 'end_friendship', userId);
      }),
  );

  app.get(
    '/follows',
    {
      schema: {
        summary: 'Whom you follow, or who follows you',
        querystring: followsQuery,
        response: { 200: userPage },
      },
    },
    ({ session, query }) => linkedPeople(session, 'viewer_follows', query),
  );

  app.post(
    '/follows',
    { schema: { summary: 'Follow a collector', body: otherUser, response } },
    ({ session, body: { user_id } }) =>
      profileAfter(session, user_id, (db) =>
        db
          .insertInto('follows')
          .values({ followee_id: user_id })
          .onConflict((conflict) => conflict.doNothing())
          .execute(),
      ),
  );

  app.delete(
    '/follows/:userId',
    { schema: { summary: 'Stop following', params: otherUserParams, response } },
    ({ session, params: { userId } }) =>
      profileAfter(session, userId, (db) =>
        db.deleteFrom('follows').where('followee_id', '=', userId).execute(),
      ),
  );
};
