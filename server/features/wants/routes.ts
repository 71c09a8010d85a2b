import { randomUUID } from 'node:crypto';
import {
  newWant,
  want,
  wantNote,
  wantPage,
  wantsQuery,
} from '../../../src/utils/contract/api/want';
import { idParams, noContent } from '../../../src/utils/contract/fields/values';
import type { Feature } from '../../http/feature';
import { idTaken, orNotFound } from '../../http/refusal';
import { callFunction } from '../../http/sqlFunctions';
import { findSubject, type Subject } from '../shelf/subject';
import { pageOfWants, readWant } from './readWants';

export const wantRoutes: Feature = async (app, { database }) => {
  const params = idParams;
  const response = { 200: want };

  app.get(
    '/wants',
    {
      config: { singleTrip: true },
      schema: {
        summary: 'Your want list, newest first',
        querystring: wantsQuery,
        response: { 200: wantPage },
      },
    },
    ({ session, query }) =>
      database.transaction(session, async (db) => {
        const stamp = await callFunction(db, 'wants_stamp');
        const page =
          stamp === query.known ? { items: [], next_cursor: null } : await pageOfWants(db, query);
        return { ...page, stamp };
      }),
  );

  app.post(
    '/wants',
    {
      schema: {
        summary: 'Want a film or an edition. Wanting it again gives the same want',
        body: newWant,
        response,
      },
    },
    ({ session, body: { id = randomUUID(), note, ...named } }) =>
      database.transaction(session, async (db) => {
        const { movie_id, edition } = (await findSubject(db, named)) as Subject;
        const subject = { movie_id, edition_id: edition?.id ?? null };
        const earlier = await db
          .selectFrom('wants')
          .select('id')
          .where('movie_id', '=', subject.movie_id)
          .where('edition_id', 'is not distinct from', subject.edition_id)
          .executeTakeFirst();
        if (!earlier) {
          await db
            .insertInto('wants')
            .values({ id, note, ...subject })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
        } else if (note) {
          await db.updateTable('wants').set({ note }).where('id', '=', earlier.id).execute();
        }
        return readWant(db, earlier?.id ?? id, idTaken);
      }),
  );

  app.patch(
    '/wants/:id',
    { schema: { summary: 'Change a want’s note', params, body: wantNote, response } },
    ({ session, params: { id }, body }) =>
      database.transaction(session, async (db) => {
        await db.updateTable('wants').set(body).where('id', '=', id).execute();
        return readWant(db, id);
      }),
  );

  app.delete(
    '/wants/:id',
    { schema: { summary: 'Cross a want off', params, response: { 204: noContent } } },
    async ({ session, params: { id } }, reply) => {
      await database.transaction(session, (db) =>
        db
          .deleteFrom('wants')
          .where('id', '=', id)
          .returning('id')
          .executeTakeFirstOrThrow(orNotFound('want')),
      );
      return reply.code(204).send();
    },
  );
};
