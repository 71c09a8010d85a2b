import * as z from 'zod';
import {
  FILE_TOO_LARGE,
  importPage,
  type ImportPreview,
  importPreview,
  layoutChanges,
  previewQuery,
  rowChoice,
  rowParams,
  undoResult,
} from '../../../src/utils/contract/api/imports';
import { pageQuery } from '../../../src/utils/contract/api/paging';
import { LIMITS } from '../../../src/utils/contract/fields/limits';
import { idParams } from '../../../src/utils/contract/fields/values';
import type { SessionHash } from '../../db/viewer';
import { sendDownload } from '../../http/download';
import type { Feature } from '../../http/feature';
import { fetchPage } from '../../http/paging';
import { Refusal } from '../../http/refusal';
import { undoImport } from '../changes/undo';
import { resolveMovieId } from '../movies/resolveMovie';
import { wholeShelf } from '../shelf/wholeShelf';
import { allWants } from '../wants/readWants';
import { commitImport } from './commitImport';
import { createImport } from './createImport';
import { changeLayout, chooseForRow } from './editImport';
import { Matcher } from './matching/matcher';
import { markOwned } from './owned/markOwned';
import { readPreview, SUMMARY } from './readPreview';
import { exportShelf } from './sheet/exportShelf';
import { readSheet } from './sheet/readSheet';
import { titlesSheet } from './titlesSheet';

const NO_ROWS = { cursor: 0, limit: 0 };

export const importRoutes: Feature = async (app, { database, tmdb }) => {
  const params = idParams;
  const response = { 200: importPreview };
  const matcher = new Matcher(tmdb, app.log);
  app.addHook('onClose', () => matcher.stop());

  async function preview(
    session: SessionHash,
    id: string,
    query: z.output<typeof previewQuery> = NO_ROWS,
  ): Promise<ImportPreview> {
    const found = await database.transaction(session, (db) => readPreview(db, id, query));
    if (found.status === 'matching') matcher.resume({ database, session }, id);
    return found;
  }

  // The upload is taken as bytes whatever its type, since phones and browsers label CSV in many ways.
  await app.register(async (uploads) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_, bytes, done) => done(null, bytes));
    uploads.post(
      '/imports',
      {
        bodyLimit: LIMITS.import.bytes,
        schema: {
          summary: 'Start an import. The body is the CSV, TSV, text or .xlsx file itself',
          consumes: ['text/csv'],
          response,
        },
        errorHandler(error) {
          throw error.statusCode === 413 ? new Refusal(413, 'too_large', FILE_TOO_LARGE) : error;
        },
      },
      async ({ session, body = Buffer.alloc(0) }) =>
        preview(
          session,
          await createImport({ database, session }, await readSheet(body as Buffer)),
        ),
    );
  });

  app.post(
    '/me/titles/match',
    {
      schema: {
        summary: 'Start an import whose rows are your hand-added titles, to match them all',
        response,
      },
    },
    async ({ session }) => {
      if (!tmdb.isConfigured)
        throw new Refusal(
          409,
          'not_configured',
          'This server has no movie database to match them to.',
        );
      const caller = { database, session };
      return preview(session, await createImport(caller, await titlesSheet(caller), 'titles'));
    },
  );

  app.get(
    '/imports',
    {
      schema: {
        summary: 'Your imports, newest first',
        querystring: pageQuery,
        response: { 200: importPage },
      },
    },
    ({ session, query }) =>
      database.transaction(session, (db) =>
        fetchPage(db.selectFrom('imports').select(SUMMARY), query, (row) => row),
      ),
  );

  app.get(
    '/imports/:id',
    {
      schema: {
        summary: 'An import’s progress and rows',
        params,
        querystring: previewQuery,
        response,
      },
    },
    ({ session, params, query }) => preview(session, params.id, query),
  );

  app.patch(
    '/imports/:id',
    {
      schema: {
        summary: 'Change what the columns mean, or try the waiting rows again',
        params,
        body: layoutChanges,
        response,
      },
    },
    async ({ session, params: { id }, body }) => {
      await database.transaction(session, (db) => changeLayout(db, id, body));
      return preview(session, id);
    },
  );

  app.put(
    '/imports/:id/rows/:line',
    {
      schema: {
        summary: 'Settle one row. After the commit, that imports it at once',
        params: rowParams,
        body: rowChoice,
        response,
      },
    },
    async ({ session, params: { id, line }, body, log }) => {
      if (body.choice === 'movie')
        body.movie_id = await resolveMovieId({ database, session, tmdb }, body.movie_id, log);
      const film = await database.transaction(session, (db) => chooseForRow(db, id, line, body));
      if (film) await markOwned({ database, session }, id, film);
      const settled = await preview(session, id);
      if (settled.status !== 'done') return settled;
      await commitImport({ database, session }, id);
      return preview(session, id);
    },
  );

  app.post(
    '/imports/:id/commit',
    { schema: { summary: 'Add the matched rows to your shelf, all or nothing', params, response } },
    async ({ session, params: { id } }) => {
      await commitImport({ database, session }, id);
      return preview(session, id);
    },
  );

  app.delete(
    '/imports/:id',
    {
      schema: {
        summary: 'Discard or undo an import. Copies that you edited since are kept',
        params,
        response: { 200: undoResult },
      },
    },
    ({ session, params: { id } }) => undoImport({ database, session }, id),
  );

  app.get(
    '/shelf/export.csv',
    {
      schema: {
        summary: 'Your whole shelf as a spreadsheet',
        produces: ['text/csv'],
        response: { 200: z.string() },
      },
    },
    async ({ session }, reply) => {
      const csv = exportShelf(wholeShelf({ database, session }), allWants({ database, session }));
      return sendDownload(reply, 'vhs-shelf.csv', 'text/csv', csv);
    },
  );
};
