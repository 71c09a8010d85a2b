import { randomUUID } from 'node:crypto';
import { idParams, noContent } from '../../../src/utils/contract/fields/values';
import { pageQuery } from '../../../src/utils/contract/api/paging';
import {
  newVcr,
  type Vcr,
  vcr,
  vcrChanges,
  type VcrFields,
  vcrPage,
} from '../../../src/utils/contract/api/vcr';
import type { Transaction } from '../../db/viewer';
import type { Feature } from '../../http/feature';
import { fetchPage } from '../../http/paging';
import { changedSinceSeen, idTaken, orNotFound, Refusal } from '../../http/refusal';

const COLUMNS = ['id', 'brand', 'model', 'hifi', 'notes'] as const;

async function readOwnVcr(
  db: Transaction,
  viewerId: string,
  id: string,
  whenNotOwn: Refusal = new Refusal(403, 'forbidden', 'That VCR is not yours.'),
): Promise<Vcr> {
  const { owner_id, ...found } = await db
    .selectFrom('vcrs')
    .select([...COLUMNS, 'owner_id'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(orNotFound('VCR'));
  if (owner_id !== viewerId) throw whenNotOwn;
  return found;
}

export const vcrRoutes: Feature = async (app, { database }) => {
  app.get(
    '/users/:id/vcrs',
    {
      schema: {
        summary: 'A collector’s VCRs, which are always public',
        params: idParams,
        querystring: pageQuery,
        response: { 200: vcrPage },
      },
    },
    ({ session, params, query }) =>
      database.transaction(session, async (db) => {
        await db
          .selectFrom('users')
          .select('id')
          .where('id', '=', params.id)
          .executeTakeFirstOrThrow(orNotFound('collector'));
        const vcrs = db
          .selectFrom('vcrs')
          .select([...COLUMNS, 'created_at'])
          .where('owner_id', '=', params.id);
        return fetchPage(vcrs, query, (row) => row, 'oldest first');
      }),
  );

  app.post(
    '/vcrs',
    { schema: { summary: 'Add a VCR', body: newVcr, response: { 200: vcr } } },
    ({ session, viewerId, body: { id = randomUUID(), ...fields } }) =>
      database.transaction(session, async (db) => {
        await db
          .insertInto('vcrs')
          .values({ id, ...fields })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        return readOwnVcr(db, viewerId, id, idTaken());
      }),
  );

  app.patch(
    '/vcrs/:id',
    {
      schema: {
        summary: 'Change a VCR',
        params: idParams,
        body: vcrChanges,
        response: { 200: vcr },
      },
    },
    ({ session, viewerId, params, body: { seen = {}, ...changes } }) =>
      database.transaction(session, async (db) => {
        const names = Object.keys(changes) as (keyof VcrFields)[];
        if (names.length > 0) {
          let update = db.updateTable('vcrs').set(changes).where('id', '=', params.id);
          for (const name of names.filter((each) => each in seen)) {
            update = update.where((eb) =>
              eb.or(
                [seen, changes].map((side) => eb(name, 'is not distinct from', side[name] ?? null)),
              ),
            );
          }
          await update.execute();
        }
        const saved = await readOwnVcr(db, viewerId, params.id);
        if (names.some((name) => saved[name] !== changes[name])) throw changedSinceSeen('That VCR');
        return saved;
      }),
  );

  app.delete(
    '/vcrs/:id',
    { schema: { summary: 'Delete a VCR', params: idParams, response: { 204: noContent } } },
    async ({ session, viewerId, params }, reply) => {
      await database.transaction(session, async (db) => {
        await readOwnVcr(db, viewerId, params.id);
        await db.deleteFrom('vcrs').where('id', '=', params.id).execute();
      });
      return reply.code(204).send();
    },
  );
};
