import { noContent } from '../../../src/utils/contract/fields/values';
import { pageQuery } from '../../../src/utils/contract/api/paging';
import { otherUser, otherUserParams, userPage } from '../../../src/utils/contract/api/people';
import type { Feature } from '../../http/feature';
import { fetchPage, PAGED_DOCUMENT } from '../../http/paging';

export const blockRoutes: Feature = async (app, { database }) => {
  const response = { 204: noContent };

  app.get(
    '/blocks',
    {
      schema: {
        summary: 'Whom you have blocked',
        querystring: pageQuery,
        response: { 200: userPage },
      },
    },
    ({ session, query }) =>
      database.transaction(session, (db) =>
        fetchPage(
          db.selectFrom('block_documents').select(PAGED_DOCUMENT),
          query,
          (row) => row.document,
        ),
      ),
  );

  app.post(
    '/blocks',
    {
      schema: {
        summary: 'Hide a collector and yourself from each other, and end every tie',
        body: otherUser,
        response,
      },
    },
    async ({ session, body }, reply) => {
      await database.call(session, 'block_user', [body.user_id]);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/blocks/:userId',
    { schema: { summary: 'Unblock', params: otherUserParams, response } },
    async ({ session, params }, reply) => {
      await database.transaction(session, (db) =>
        db.deleteFrom('blocks').where('blocked_id', '=', params.userId).execute(),
      );
      return reply.code(204).send();
    },
  );
};
