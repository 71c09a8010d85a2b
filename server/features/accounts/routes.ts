import * as z from 'zod';
import {
  accountDeletion,
  me,
  meChanges,
  passwordChange,
  type Session,
  session,
} from '../../../src/utils/contract/api/account';
import { noContent } from '../../../src/utils/contract/fields/values';
import { sendDownload } from '../../http/download';
import type { Feature } from '../../http/feature';
import { clientOf } from '../../http/rates';
import { Refusal } from '../../http/refusal';
import { callFunction, sendJson } from '../../http/sqlFunctions';
import { exportAccount } from './exportAccount';
import { confirmPassword, hashPassword } from './passwords';
import { openSession } from './sessions';

const HELD_BY_OPERATOR =
  'The operator’s own records refer to this account. Ask whoever runs this server to delete it.';

export const accountRoutes: Feature = async (app, { database }) => {
  app.get(
    '/me',
    { config: { singleTrip: true }, schema: { summary: 'Your account', response: { 200: me } } },
    async (request, reply) =>
      sendJson(reply, await database.call(request.session, 'me_document', [])),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change your username or privacy',
        body: meChanges,
        response: { 200: me },
      },
    },
    ({ session, viewerId, body }) =>
      database.transaction(session, async (db) => {
        if (Object.keys(body).length > 0) {
          await db.updateTable('users').set(body).where('id', '=', viewerId).execute();
        }
        return callFunction(db, 'me_document');
      }),
  );

  app.post(
    '/account/password',
    {
      schema: {
        summary: 'Change your password, which ends every session and starts a new one',
        body: passwordChange,
        response: { 200: session },
      },
    },
    async (request) => {
      await confirmPassword(database, request, 'password change', request.body.current_password);
      const newHash = await hashPassword(request.body.password);
      return (await openSession((hash) =>
        database.call(request.session, 'change_password', [clientOf(request), newHash, hash]),
      )) as Session;
    },
  );

  app.get(
    '/account/export.json',
    {
      schema: {
        summary: 'Everything that is stored about you',
        response: { 200: z.record(z.string(), z.unknown()) },
      },
    },
    async ({ session }, reply) =>
      sendDownload(
        reply,
        'vhs-account.json',
        'application/json',
        exportAccount({ database, session }),
      ),
  );

  app.delete(
    '/account',
    {
      schema: {
        summary: 'Delete your account',
        body: accountDeletion,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await confirmPassword(database, request, 'deletion', request.body.password);
      try {
        while ((await database.call(request.session, 'delete_account_step', [])) === 'true');
      } catch (error) {
        const { code, constraint } = error as { code?: string; constraint?: string };
        if (code !== '23503') throw error;
        request.log.error(`The foreign key ${constraint} stops an account from being deleted.`);
        throw new Refusal(409, 'in_use', HELD_BY_OPERATOR);
      }
      return reply.code(204).send();
    },
  );
};
