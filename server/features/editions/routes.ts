import { randomUUID } from 'node:crypto';
import {
  barcodeLookup,
  type BarcodeLookup,
  barcodeQuery,
  editionDetail,
  editionSearch,
  editionSearchQuery,
  newEdition,
} from '../../../src/utils/contract/api/edition';
import { countedPageQuery } from '../../../src/utils/contract/api/paging';
import { idParams } from '../../../src/utils/contract/fields/values';
import { keysInTurn, spellingsOf } from '../../../src/utils/contract/tapes/barcode';
import type { Feature } from '../../http/feature';
import { idTaken } from '../../http/refusal';
import { callFunction, sendJson } from '../../http/sqlFunctions';
import { withOwnTitle } from '../movies/titleToBuildOn';
import { foldEditions } from './foldEditions';
import { readEdition } from './readEdition';
import { searchEditions } from './searchEditions';

export const editionRoutes: Feature = async (app, { database }) => {
  app.get(
    '/editions',
    {
      config: { singleTrip: true },
      schema: {
        summary: 'Approved editions, and your pending ones, with this barcode in any spelling',
        querystring: countedPageQuery.extend(barcodeQuery.shape),
        response: { 200: barcodeLookup },
      },
    },
    async ({ session, query }, reply) => {
      let page: string | null = null;
      for (const keys of keysInTurn(query.barcode)) {
        const { items = [], hints = [] } = JSON.parse(page ?? '{}') as Partial<BarcodeLookup>;
        if (items.length + hints.length > 0) break;
        page = await database.call(session, 'editions_by_barcode', [
          spellingsOf(keys),
          query.cursor,
          query.limit,
        ]);
      }
      return sendJson(reply, page);
    },
  );

  app.get(
    '/editions/search',
    {
      schema: {
        summary: 'Editions by distributor or catalog number, in the order of those',
        querystring: editionSearchQuery,
        response: { 200: editionSearch },
      },
    },
    ({ session, query }) => database.transaction(session, (db) => searchEditions(db, query)),
  );

  app.get(
    '/editions/:id',
    { schema: { summary: 'One edition', params: idParams, response: { 200: editionDetail } } },
    ({ session, params }) => database.transaction(session, (db) => readEdition(db, params.id)),
  );

  app.post(
    '/editions',
    {
      config: { hourly: 'editions' },
      schema: {
        summary: 'Submit an edition, which is pending until a moderator decides',
        body: newEdition,
        response: { 200: editionDetail },
      },
    },
    ({ session, body: { id = randomUUID(), ...fields } }) =>
      database.transaction(session, async (db) => {
        await db
          .insertInto('editions')
          .values({ id, ...(await withOwnTitle(db, fields)) })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        if (!(await callFunction(db, 'submitted_by_viewer', id))) throw idTaken();
        await foldEditions(db);
        return readEdition(db, id);
      }),
  );
};
