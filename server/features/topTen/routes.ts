import { idParams } from '../../../src/utils/contract/fields/values';
import { topTen, topTenInput } from '../../../src/utils/contract/api/topTen';
import type { Feature } from '../../http/feature';
import { callFunction, sendJson } from '../../http/sqlFunctions';

export const topTenRoutes: Feature = async (app, { database }) => {
  const response = { 200: topTen };

  app.get(
    '/users/:id/top10',
    {
      config: { singleTrip: true },
      schema: {
        summary: 'A collector’s Top 10; 403 if the shelf is private',
        params: idParams,
        response,
      },
    },
    async ({ session, params }, reply) =>
      sendJson(reply, await database.call(session, 'top_ten_of', [params.id])),
  );

  app.put(
    '/top10',
    { schema: { summary: 'Replace your Top 10, best first', body: topTenInput, response } },
    ({ session, viewerId, body }) =>
      database.transaction(session, async (db) => {
        await callFunction(db, 'save_top_ten', body.copy_ids, body.seen ?? null);
        return callFunction(db, 'top_ten_of', viewerId);
      }),
  );
};
