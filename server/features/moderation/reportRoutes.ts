import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { newReport, report } from '../../../src/utils/contract/api/report';
import type { Feature } from '../../http/feature';
import { idTaken } from '../../http/refusal';

export const reportRoutes: Feature = async (app, { database }) => {
  app.post(
    '/reports',
    {
      config: { hourly: 'reports' },
      schema: {
        summary: 'Tell the moderators of a review, a collector, an edition or a title',
        body: newReport,
        response: { 200: report },
      },
    },
    ({ session, body: { id = randomUUID(), ...fields } }) =>
      database.transaction(session, async (db) => {
        await db
          .insertInto('reports')
          .values({ id, ...fields })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        // A review is reported once, so this may be an earlier report of it.
        const sent = db
          .selectFrom('report_documents')
          .select('document')
          .where('target_id', '=', fields.target_id);
        return (await sent.orderBy(sql`id <> ${id}`).executeTakeFirstOrThrow(idTaken)).document;
      }),
  );
};
