import {
  changePage,
  deletedPage,
  historyPage,
  undone,
} from '../../../src/utils/contract/api/change';
import { copy } from '../../../src/utils/contract/api/copy';
import { pageQuery } from '../../../src/utils/contract/api/paging';
import { LIMITS } from '../../../src/utils/contract/fields/limits';
import { idParams, noContent } from '../../../src/utils/contract/fields/values';
import type { Transaction } from '../../db/viewer';
import type { Feature } from '../../http/feature';
import { fetchPage, PAGED_DOCUMENT } from '../../http/paging';
import { notFound } from '../../http/refusal';
import { callFunction } from '../../http/sqlFunctions';
import { readOwnCopy } from '../shelf/ownCopies';
import { standingChanges, undoChange, undoImport } from './undo';

/** What the collector has done to their copies, and the ways back. */
export const changeRoutes: Feature = async (app, { database }) => {
  const params = idParams;
  const querystring = pageQuery;

  app.get(
    '/changes',
    {
      schema: {
        summary: 'Your changes to copies, newest first',
        querystring,
        response: { 200: changePage },
      },
    },
    ({ session, query }) =>
      database.transaction(session, (db) =>
        fetchPage(
          db.selectFrom('change_documents').select(PAGED_DOCUMENT),
          query,
          (row) => row.document,
        ),
      ),
  );

  app.post(
    '/changes/:id/undo',
    {
      schema: {
        summary: 'Undo a change. What you have changed since is kept',
        params,
        response: { 200: undone },
      },
    },
    async ({ session, params: { id } }) => {
      const caller = { database, session };
      const { import_id, ...result } = await undoChange(caller, id);
      const standing =
        import_id && (await database.transaction(session, (db) => standingChanges(db, import_id)));
      if (import_id && standing?.length === 0) await undoImport(caller, import_id);
      return result;
    },
  );

  app.get(
    '/copies/:id/history',
    {
      schema: {
        summary: 'What has changed one of your copies, newest first',
        params,
        querystring,
        response: { 200: historyPage },
      },
    },
    ({ session, params: { id }, query }) =>
      database.transaction(session, async (db) => {
        if (!(await callFunction(db, 'present_values', id))) throw notFound('copy');
        const entries = db
          .selectFrom('history_documents')
          .select(PAGED_DOCUMENT)
          .where('copy_id', '=', id);
        return fetchPage(entries, query, (row) => row.document);
      }),
  );

  app.get(
    '/shelf/deleted',
    {
      schema: {
        summary: `The copies that you deleted in the last ${LIMITS.restorableDays} days, latest first`,
        querystring,
        response: { 200: deletedPage },
      },
    },
    ({ session, query }) =>
      database.transaction(session, (db) =>
        fetchPage(
          db.selectFrom('deleted_copy_documents').select(PAGED_DOCUMENT),
          query,
          (row) => row.document,
        ),
      ),
  );

  app.post(
    '/copies/:id/restore',
    {
      schema: { summary: 'Put a deleted copy back on your shelf', params, response: { 200: copy } },
    },
    ({ session, params: { id } }) =>
      database.transaction(session, async (db) => {
        await callFunction(db, 'restore_copy', id);
        return readOwnCopy(db, id);
      }),
  );

  app.delete(
    '/shelf/deleted/:id',
    {
      schema: {
        summary: 'Erase a deleted copy and its history for good',
        params,
        response: { 204: noContent },
      },
    },
    async ({ session, params: { id } }, reply) => {
      if ((await database.call(session, 'erase_deleted', [[id]])) === '0')
        throw notFound('deleted copy');
      return reply.code(204).send();
    },
  );

  app.delete(
    '/shelf/deleted',
    { schema: { summary: 'Erase all your deleted copies for good', response: { 204: noContent } } },
    async ({ session }, reply) => {
      const eraseSome = async (db: Transaction): Promise<number> => {
        const some = await db
          .selectFrom('deleted_copy_documents')
          .select('id')
          .limit(LIMITS.shelfPage.max)
          .execute();
        return callFunction(
          db,
          'erase_deleted',
          some.map(({ id }) => id),
        );
      };
      while ((await database.transaction(session, eraseSome)) > 0);
      return reply.code(204).send();
    },
  );
};
