import { feedPage, feedQuery } from '../../../src/utils/contract/api/feed';
import type { Feature } from '../../http/feature';
import { placeOf } from '../../http/paging';
import { sendJson } from '../../http/sqlFunctions';

export const feedRoutes: Feature = async (app, { database }) => {
  app.get(
    '/feed',
    {
      config: { singleTrip: true },
      schema: {
        summary: 'What friends and followed collectors did, newest first',
        querystring: feedQuery,
        response: { 200: feedPage },
      },
    },
    async ({ session, query }, reply) => {
      return sendJson(
        reply,
        await database.call(session, 'feed_page', [...placeOf(query.cursor), query.limit]),
      );
    },
  );
};
