import { idParams } from '../../../src/utils/contract/fields';
import { LIMITS } from '../../../src/utils/contract/limits';
import {
  friendsQuery,
  otherUser,
  otherUserParams,
  peopleQuery,
  type Profile,
  profile,
  userPage,
} from '../../../src/utils/contract/people';
import type { SessionHash, Transaction } from '../../db/viewer';
import type { Feature } from '../../http/feature';
import { fetchPage } from '../../http/paging';
import { notFound } from '../../http/refusal';
import { callFunction } from '../../http/sqlFunctions';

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
      const size = LIMITS.page.default;
      // A range, because LIKE loses its index under a row rule. `~` sorts after any name's letters.
      const rows = await database.transaction(session, (db) =>
        db
          .selectFrom('users')
          .select(['id', 'username'])
          .where('username_key', '>=', prefix)
          .where('username_key', '<', `${prefix}~`)
          .where('username_key', '>', cursor.toLowerCase())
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
    ({ session, query }) =>
      database.transaction(session, (db) => {
        const people = db
          .selectFrom('viewer_friendships as f')
          .innerJoin('user_documents as u', 'u.id', 'f.user_id')
          .select(['u.id', 'f.created_at', 'u.document'])
          .where('state', '=', query.state);
        return fetchPage(people, query, (row) => row.document);
      }),
  );

  app.post(
    '/friends',
    { schema: { summary: 'Ask to be friends, or accept', body: otherUser, response } },
    ({ session, body: { user_id } }) =>
      profileAfter(session, user_id, (db) => callFunction(db, 'request_friendship', user_id)),
  );

  app.delete(
    '/friends/:userId',
    { schema: { summary: 'Cancel, decline or unfriend', params: otherUserParams, response } },
    ({ session, params: { userId } }) =>
      profileAfter(session, userId, (db) => callFunction(db, 'end_friendship', userId)),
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
