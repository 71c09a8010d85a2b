import { idParams } from '../../../src/utils/contract/fields/values';
import { decided, explained } from '../../../src/utils/contract/api/moderation';
import { pageQuery } from '../../../src/utils/contract/api/paging';
import { openReportPage } from '../../../src/utils/contract/api/report';
import type { Feature } from '../../http/feature';
import { placeOf } from '../../http/paging';
import { sendJson } from '../../http/sqlFunctions';

const SANCTIONS = [
  ['/moderation/reviews/:id/remove', 'remove_review', 'Hide a review. Its author sees the note'],
  ['/moderation/users/:id/suspend', 'suspend_user', 'Suspend an account. Its owner sees the note'],
] as const;

export const conductRoutes: Feature = async (app, { database }) => {
  const params = idParams;
  const response = { 200: decided };

  app.get(
    '/moderation/reports',
    {
      schema: {
        summary: 'Open reports, oldest first',
        querystring: pageQuery,
        response: { 200: openReportPage },
      },
    },
    async ({ session, query: { cursor, limit } }, reply) =>
      sendJson(
        reply,
        await database.call(session, 'report_page', [...placeOf(cursor, 'oldest first'), limit]),
      ),
  );

  app.post(
    '/moderation/reports/:id/dismiss',
    { schema: { summary: 'Close a report, and do nothing about it', params, response } },
    async ({ session, params: { id } }) => ({
      decision_id: (await database.call(session, 'dismiss_report', [id])) as string,
    }),
  );

  for (const [path, sqlFunction, summary] of SANCTIONS) {
    app.post(
      path,
      { schema: { summary, params, body: explained, response } },
      async ({ session, params: { id }, body }) => ({
        decision_id: (await database.call(session, sqlFunction, [id, body.note])) as string,
      }),
    );
  }
};
