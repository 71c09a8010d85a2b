import * as z from 'zod';

/** An operator can replace each of these. */
export const DEFAULT_TEXTS = {
  rules: [
    '• Be civil. Harassment, hate and threats are not tolerated.',
    '• Post no adverts, spam, explicit or illegal material, and nobody’s private details.',
    '• Put only true details in the catalog.',
  ].join('\n'),
  terms: [
    'By having an account here, you agree to the community rules. Moderators remove what breaks them, and can suspend the account. Use Report to tell them, and Block to stop seeing somebody.',
    'What you write stays yours, and you let this server show it as your settings allow. Editions and corrections that you send become part of the shared catalog, which may be given to other clubs without your name.',
    'The service comes as it is, with no warranty. You can export your data or delete your account at any time.',
  ].join('\n\n'),
  privacy: [
    'There are no ads and no tracking. The app talks only to this server, whose operator can read what it stores.',
    'Other collectors see your username, reviews and VCRs. They see your tapes and grades if your shelf is public, or if you are friends. They never see your e-mail address, prices, places, notes, locations, tags or wants.',
    'Camera pictures never leave your device. The server passes film searches to TMDB, with nothing about who asked.',
    'Deleting your account removes your data from the service at once. Traces stay in backups until those are replaced, and in the database’s files until it reuses the space.',
  ].join('\n\n'),
};

/** What a server tells people before they sign up. */
export const notices = z.object({
  rules: z.string(),
  terms: z.string(),
  privacy: z.string(),
  contact: z.string().nullable(),
  by_invitation: z.boolean(),
});
export type Notices = z.infer<typeof notices>;
