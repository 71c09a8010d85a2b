import { resetInput, session, signInInput } from '../../../src/utils/contract/api/account';
import { noContent } from '../../../src/utils/contract/fields/values';
import type { Feature } from '../../http/feature';
import { clientOf } from '../../http/rates';
import { fieldRefusal, Refusal } from '../../http/refusal';
import { beginAttempt, checkPassword, emailKey, hashPassword } from './passwords';
import { openSession } from './sessions';
import { hashCode } from './tokens';

export const signInRoutes: Feature = async (app, { database }) => {
  app.post(
    '/auth/login',
    {
      config: { public: true },
      schema: { summary: 'Sign in', body: signInInput, response: { 200: session } },
    },
    async (request) => {
      const { email, password } = request.body;
      const checkedHash = await checkPassword(
        database,
        request,
        { email, purpose: 'sign-in' },
        password,
      );
      const opened =
        checkedHash &&
        (await openSession((hash) =>
          database.call(null, 'sign_in', [emailKey(email), clientOf(request), checkedHash, hash]),
        ));
      if (!opened) throw new Refusal(401, 'wrong_password', 'Wrong password or e-mail address.');
      return opened;
    },
  );

  app.post(
    '/auth/reset',
    {
      config: { public: true },
      schema: {
        summary: 'Set a new password with a one-time code from the operator',
        body: resetInput,
        response: { 200: session },
      },
    },
    async (request) => {
      const { email, code, password } = request.body;
      await beginAttempt(database, request, { email, purpose: 'reset' });
      const args = [
        emailKey(email),
        hashCode(code),
        clientOf(request),
        await hashPassword(password),
      ] as const;
      const opened = await openSession((hash) =>
        database.call(null, 'reset_password', [...args, hash]),
      );
      if (!opened) {
        throw fieldRefusal(401, 'wrong_code', 'code', 'That code is wrong, used or out of date.');
      }
      return opened;
    },
  );

  app.post(
    '/auth/logout',
    { schema: { summary: 'End this session', response: { 204: noContent } } },
    async (request, reply) => {
      await database.call(request.session, 'sign_out', [request.session]);
      return reply.code(204).send();
    },
  );
};
