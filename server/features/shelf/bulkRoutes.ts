import {
  bulkEdit,
  bulkResult,
  bulkSet,
  fittingPage,
  fittingQuery,
  someCopies,
} from '../../../src/utils/contract/api/bulk';
import type { Feature } from '../../http/feature';
import { deleteMany, editMany, setMany } from './bulkEdits';
import { pageOfFitting } from './fittingEditions';
import { submitEditions } from './submitEditions';

// Room for the most copies that one call takes, each with a few fields.
const bodyLimit = 8 * 2 ** 20;

/** Many copies at once. Each change is all or nothing. */
export const bulkRoutes: Feature = async (app, { database }) => {
  const response = { 200: bulkResult };

  app.post(
    '/copies/bulk-edit',
    { bodyLimit, schema: { summary: 'Make one change to many copies', body: bulkEdit, response } },
    ({ session, body }) => database.transaction(session, (db) => editMany(db, body)),
  );

  app.post(
    '/copies/bulk-set',
    {
      bodyLimit,
      schema: {
        summary: 'Give each of many copies its own values or edition',
        body: bulkSet,
        response,
      },
    },
    ({ session, body }) => database.transaction(session, (db) => setMany(db, body)),
  );

  app.post(
    '/copies/bulk-delete',
    { bodyLimit, schema: { summary: 'Delete many copies', body: someCopies, response } },
    ({ session, body }) => database.transaction(session, (db) => deleteMany(db, body)),
  );

  app.get(
    '/shelf/fitting-editions',
    {
      schema: {
        summary: 'Your unidentified copies that fit an edition in the catalog',
        querystring: fittingQuery,
        response: { 200: fittingPage },
      },
    },
    ({ session, query }) => pageOfFitting({ database, session }, query),
  );

  app.post(
    '/copies/submit-editions',
    {
      bodyLimit,
      schema: {
        summary: 'Submit the editions that unidentified copies describe, each once',
        body: someCopies,
        response,
      },
    },
    ({ session, body }, reply) =>
      database.transaction(session, async (db) => {
        const submitted = await submitEditions(db, body);
        await app.countHourly(reply, 'editions', submitted.count);
        return submitted;
      }),
  );
};
