import { readFile } from 'node:fs/promises';
import {
  invitation,
  type Session,
  session,
  signUpInput,
} from '../../../src/utils/contract/api/account';
import { namesOf } from '../../../src/utils/contract/fields/fieldTable';
import { DEFAULT_TEXTS, notices } from '../../../src/utils/contract/api/notices';
import type { Feature } from '../../http/feature';
import { emailKey, hashPassword } from './passwords';
import { openSession } from './sessions';
import { hashCode, newCode } from './tokens';

export const signUpRoutes: Feature = async (app, { config, database }) => {
  const texts = { ...DEFAULT_TEXTS };
  for (const name of namesOf(texts)) {
    const file = config.textFiles[name];
    if (file) texts[name] = (await readFile(file, 'utf8')).trim();
  }

  app.get(
    '/auth/signup',
    {
      config: { public: true },
      schema: {
        summary:
          'The rules, terms, privacy notice and contact, and whether sign-up needs an invitation',
        response: { 200: notices },
      },
    },
    async () => ({ ...texts, contact: config.contact, by_invitation: config.isByInvitation }),
  );

  app.post(
    '/auth/signup',
    {
      config: { public: true, hourly: 'sign-ups' },
      schema: { summary: 'Create an account', body: signUpInput, response: { 200: session } },
    },
    async ({ body: { username, email, password, invite_code } }) => {
      const invited = config.isByInvitation ? hashCode(invite_code ?? '') : null;
      const args = [
        username,
        email,
        emailKey(email),
        await hashPassword(password),
        invited,
      ] as const;
      return (await openSession((hash) =>
        database.call(null, 'sign_up', [...args, hash]),
      )) as Session;
    },
  );

  app.post(
    '/moderation/invitations',
    {
      schema: {
        summary: 'Make a code that lets one person sign up',
        response: { 200: invitation },
      },
    },
    async (request) => {
      const { code, hash } = newCode();
      return {
        code,
        expires_at: (await database.call(request.session, 'issue_invitation', [hash])) as string,
      };
    },
  );
};
