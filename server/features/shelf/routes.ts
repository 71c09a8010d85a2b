import { copy, copyEdit, newCopy } from '../../../src/utils/contract/api/copy';
import {
  copyPage,
  otherShelfQuery,
  shelfChanges,
  shelfChangesQuery,
  shelfPage,
  shelfPlan,
  shelfPlanQuery,
  shelfQuery,
} from '../../../src/utils/contract/api/shelf';
import { LIMITS } from '../../../src/utils/contract/fields/limits';
import { idParams, noContent } from '../../../src/utils/contract/fields/values';
import type { Feature } from '../../http/feature';
import { placeOf } from '../../http/paging';
import { sendJson } from '../../http/sqlFunctions';
import { addCopy, changeCopy, deleteCopy } from './copies';
import { narrowedShelf } from './narrowedShelf';

export const shelfRoutes: Feature = async (app, { database }) => {
  app.get(
    '/shelf',
    {
      config: { singleTrip: true },
      schema: {
        summary: 'Your copies, newest first',
        querystring: shelfQuery,
        response: { 200: shelfPage },
      },
    },
    async ({ session, query }, reply) => {
      return sendJson(
        reply,
        await database.call(session, 'own_shelf_page', [...placeOf(query.cursor), query.limit]),
      );
    },
  );

  app.get(
    '/shelf/pages',
    {
      config: { singleTrip: true },
      schema: {
        summary: 'The cursors of your shelf’s pages, for fetching several at once',
        querystring: shelfPlanQuery,
        response: { 200: shelfPlan },
      },
    },
    async ({ session, query }, reply) =>
      sendJson(reply, await database.call(session, 'shelf_plan', [query.first, query.limit])),
  );

  app.get(
    '/shelf/changes',
    {
      config: { singleTrip: true },
      schema: {
        summary: 'What changed on your shelf since a sync token',
        querystring: shelfChangesQuery,
        response: { 200: shelfChanges },
      },
    },
    async ({ session, query }, reply) => {
      return sendJson(
        reply,
        await database.call(session, 'shelf_changes', [query.since, LIMITS.shelfPage.max]),
      );
    },
  );

  app.get(
    '/users/:id/shelf',
    {
      config: { singleTrip: true },
      schema: {
        summary: 'A collector’s copies, newest first; 403 if the shelf is private',
        params: idParams,
        querystring: otherShelfQuery,
        response: { 200: copyPage },
      },
    },
    async ({ session, params, query }, reply) => {
      if (query.q || query.for_trade || query.wanted)
        return database.transaction(session, (db) => narrowedShelf(db, params.id, query));
      return sendJson(
        reply,
        await database.call(session, 'shelf_page', [
          params.id,
          ...placeOf(query.cursor),
          query.limit,
        ]),
      );
    },
  );

  app.post(
    '/copies',
    { schema: { summary: 'Add a copy', body: newCopy, response: { 200: copy } } },
    ({ session, body }) => database.transaction(session, (db) => addCopy(db, body)),
  );

  app.patch(
    '/copies/:id',
    {
      schema: {
        summary: 'Change a copy',
        params: idParams,
        body: copyEdit,
        response: { 200: copy },
      },
    },
    ({ session, params, body }) =>
      database.transaction(session, (db) => changeCopy(db, params.id, body)),
  );

  app.delete(
    '/copies/:id',
    { schema: { summary: 'Delete a copy', params: idParams, response: { 204: noContent } } },
    async ({ session, params }, reply) => {
      await database.transaction(session, (db) => deleteCopy(db, params.id));
      return reply.code(204).send();
    },
  );
};
