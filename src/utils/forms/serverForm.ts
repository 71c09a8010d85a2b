import * as z from 'zod';
import { invitationIn } from '../contract/api/account';

const address = z
  .string()
  .trim()
  .overwrite((typed) =>
    (typed.includes('://') ? typed : `https://${typed}`).replace(/(\b\/app(\/.*)?|\/+)$/, ''),
  )
  .regex(/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i, 'Enter an address like https://tapes.example.org')
  .refine((typed) => __DEV__ || /^https:/i.test(typed), 'The app needs an https:// address.');

/** It takes any link into the app, and keeps the code of an invitation. */
export const serverForm = z
  .object({ server: z.string() })
  .transform(({ server }) => ({ server, invite_code: invitationIn(server) }))
  .pipe(z.object({ server: address, invite_code: z.union([z.string(), z.undefined()]) }));
