import { decisionPage } from '../../../src/utils/contract/api/moderation';
import { pageQuery } from '../../../src/utils/contract/api/paging';
import { idParams, noContent } from '../../../src/utils/contract/fields/values';
import type { Feature } from '../../http/feature';
import { fetchPage, PAGED_DOCUMENT } from '../../http/paging';
import { callFunction } from '../../http/sqlFunctions';
import { foldEditions } from '../editions/foldEditions';

export const historyRoutes: Feature = async (app, { database }) => {
  app.get(
    '/moderation/decisions',
    {
      schema: {
        summary: 'Past decisions, newest first',
        querystring: pageQuery,
        response: { 200: decisionPage },
      },
    },
    ({ session, query }) =>
      database.transaction(session, (db) =>
        fetchPage(
          db.selectFrom('decision_documents').select(PAGED_DOCUMENT),
          query,
          (row) => row.document,
        ),
      ),
  );

  app.post(
    '/moderation/decisions/:id/take-back',
    {
      schema: {
        summary: 'Undo a decision, which returns its item to the queue',
        params: idParams,
        response: { 204: noContent },
      },
    },
    async ({ session, params: { id } }, reply) => {
      await database.transaction(session, async (db) => {
        await callFunction(db, 'take_back', id);
        await foldEditions(db);
      });
      return reply.code(204).send();
    },
  );
};
