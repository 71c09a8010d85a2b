import * as z from 'zod';
import { LIMITS } from '../fields/limits';
import { isStorableText, text, timestamp } from '../fields/values';

export const username = z
  .string('Enter a username.')
  .trim()
  .regex(
    new RegExp(`^\\w{${LIMITS.username.min},${LIMITS.username.max}}$`),
    `Use ${LIMITS.username.min} to ${LIMITS.username.max} letters, digits or underscores.`,
  );

const email = text(LIMITS.email).regex(
  /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/,
  'Enter an e-mail address, like you@example.com.',
);

const enteredPassword = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(LIMITS.password.max, `A password has at most ${LIMITS.password.max} characters.`);

const newPassword = z
  .string('Choose a password.')
  .min(LIMITS.password.min, `Use at least ${LIMITS.password.min} characters.`)
  .max(LIMITS.password.max, `Use at most ${LIMITS.password.max} characters.`)
  .refine(isStorableText, 'This has a character that can’t be saved. Type it again.');

export const signUpInput = z.object({
  email,
  password: newPassword,
  username,
  invite_code: text(LIMITS.shortText).nullish(),
});
export type SignUpInput = z.infer<typeof signUpInput>;

export const invitation = z.object({ code: z.string(), expires_at: timestamp });
export type Invitation = z.infer<typeof invitation>;

/** Opens Sign up with the code filled in. */
export const invitationPath = (code: string): string => `/app/sign-up?invite_code=${code}`;
export const invitationIn = (link: string): string | undefined =>
  /[?&]invite_code=([\w-]+)/.exec(link)?.[1];

export const signInInput = z.object({ email, password: enteredPassword });
export type SignInInput = z.infer<typeof signInInput>;

export const resetInput = z.object({
  email,
  code: text(LIMITS.shortText).min(1, 'Enter the code that you were given.'),
  password: newPassword,
});
export type ResetInput = z.infer<typeof resetInput>;

export const passwordChange = z.object({
  current_password: enteredPassword,
  password: newPassword,
});
export type PasswordChange = z.infer<typeof passwordChange>;

export const accountDeletion = z.object({ password: enteredPassword });
export type AccountDeletion = z.infer<typeof accountDeletion>;

export const meChanges = z.object({ username, shelf_public: z.boolean() }).partial();
export type MeChanges = z.infer<typeof meChanges>;

export const userRef = z.object({ id: z.string(), username: z.string() }).meta({ id: 'UserRef' });
export type UserRef = z.infer<typeof userRef>;

export const me = userRef
  .extend({
    email: z.string(),
    is_moderator: z.boolean(),
    shelf_public: z.boolean(),
    /** Why the account is suspended, if it is. */
    suspension_note: z.string().nullable(),
    created_at: timestamp,
  })
  .meta({ id: 'Me' });
export type Me = z.infer<typeof me>;

export const session = z.object({ token: z.string(), user: me }).meta({ id: 'Session' });
export type Session = z.infer<typeof session>;
