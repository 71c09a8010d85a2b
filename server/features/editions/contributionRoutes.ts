import { sql } from 'kysely';
import { copiesMoved } from '../../../src/utils/contract/api/bulk';
import { editionDetail } from '../../../src/utils/contract/api/edition';
import {
  companyPage,
  companyQuery,
  submittedEditionPage,
  twinPage,
  twinQuery,
} from '../../../src/utils/contract/api/moderation';
import { pageQuery } from '../../../src/utils/contract/api/paging';
import {
  type EditionActivity,
  editionActivity,
  editionEdit,
} from '../../../src/utils/contract/api/suggestion';
import { uniqueBy } from '../../../src/utils/contract/common/groups';
import { LIMITS } from '../../../src/utils/contract/fields/limits';
import { idParams, noContent } from '../../../src/utils/contract/fields/values';
import { nameKey } from '../../../src/utils/contract/titles/editionKeys';
import { squeeze } from '../../../src/utils/contract/titles/fold';
import type { Feature } from '../../http/feature';
import { fetchPage } from '../../http/paging';
import { Refusal } from '../../http/refusal';
import { callFunction } from '../../http/sqlFunctions';
import { withOwnTitle } from '../movies/titleToBuildOn';
import { moveCopies } from '../shelf/bulkEdits';
import { foldEditions } from './foldEditions';
import { readEdition, selectSubmissions, toSubmission } from './readEdition';
import { findTwins } from './twins';

type Activity = EditionActivity['history'][number] & { is_pending: boolean };

/** What any collector can do for the catalog. */
export const contributionRoutes: Feature = async (app, { database }) => {
  const params = idParams;

  app.get(
    '/editions/similar',
    {
      schema: {
        summary: 'Editions with this barcode, or this distributor and catalog number',
        querystring: twinQuery,
        response: { 200: twinPage },
      },
    },
    async ({ session, query }) => ({
      items: await database.transaction(session, (db) => findTwins(db, query)),
      next_cursor: null,
    }),
  );

  app.get(
    '/editions/companies',
    {
      schema: {
        summary:
          'Studios or distributors of approved editions, and of yours, that start with the text',
        querystring: companyQuery,
        response: { 200: companyPage },
      },
    },
    async ({ session, query: { field, q, barcode = null } }) => {
      const names = await database.transaction(session, (db) =>
        q === undefined
          ? callFunction(db, 'likely_distributors', barcode)
          : callFunction(db, 'company_names', field, nameKey(q)),
      );
      return { items: uniqueBy(names, squeeze), next_cursor: null };
    },
  );

  app.patch(
    '/editions/:id',
    {
      schema: {
        summary: 'Edit your pending edition, or correct a rejected one and send it again',
        params,
        body: editionEdit,
        response: { 200: editionDetail },
      },
    },
    ({ session, params: { id }, body: { version = null, ...changes } }) =>
      database.transaction(session, async (db) => {
        await readEdition(db, id);
        await callFunction(db, 'edit_edition', id, await withOwnTitle(db, changes), version);
        await foldEditions(db);
        return readEdition(db, id);
      }),
  );

  app.delete(
    '/editions/:id',
    {
      schema: {
        summary: 'Withdraw your pending or rejected edition. Its copies stay, not identified',
        params,
        response: { 204: noContent },
      },
    },
    async ({ session, params: { id } }, reply) => {
      await database.transaction(session, async (db) => {
        await readEdition(db, id);
        await callFunction(db, 'withdraw_edition', id);
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/editions/:id/move-copies',
    {
      schema: {
        summary: 'Move your copies of a duplicate to the approved edition that it repeats',
        params,
        response: { 200: copiesMoved },
      },
    },
    ({ session, params: { id } }) =>
      database.transaction(session, async (db) => {
        const duplicate = await readEdition(db, id);
        if (!duplicate.duplicate_of)
          throw new Refusal(409, 'changed', 'This is not marked as a duplicate.');
        const { change_id } = await moveCopies(db, duplicate.id, duplicate.duplicate_of);
        return { ...(await readEdition(db, duplicate.duplicate_of)), change_id };
      }),
  );

  app.get(
    '/editions/:id/activity',
    {
      schema: {
        summary: 'An edition’s pending suggestions and approved changes, newest first',
        params,
        response: { 200: editionActivity },
      },
    },
    ({ session, params: { id } }) =>
      database.transaction(session, async (db) => {
        const edition = await readEdition(db, id);
        const { rows } = await sql<Activity>`
          select id, is_pending, target_type, reason, created_at,
            with_movie_named(before) as before, with_movie_named(after) as after
          from edition_activity(${edition.id}) order by created_at desc limit ${LIMITS.page.max}`.execute(
          db,
        );
        return {
          suggestions: rows.filter((row) => row.is_pending),
          history: rows.filter((row) => !row.is_pending),
        };
      }),
  );

  app.get(
    '/me/editions',
    {
      schema: {
        summary: 'The editions that you submitted, newest first',
        querystring: pageQuery,
        response: { 200: submittedEditionPage },
      },
    },
    ({ session, viewerId, query }) =>
      database.transaction(session, (db) => {
        const own = sql<boolean>`id = any (array(
          select edition_id from edition_submissions where created_by = ${viewerId}))`;
        return fetchPage(selectSubmissions(db).where(own), query, toSubmission);
      }),
  );
};
