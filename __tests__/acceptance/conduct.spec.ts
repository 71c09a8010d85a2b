import { expect } from '@playwright/test';
import { button, choose, field, fill, see, shown, tap, tapes, test } from '../support/browser';
import { addCopies, approvedEdition, signUp, signUpModerator } from '../support/collectors';

test('a review is reported and removed, its author suspended, and that taken back', async ({
  page,
  server,
  open,
}) => {
  const [author, reader, moderator] = [
    await signUp(server),
    await signUp(server),
    await signUpModerator(server),
  ];
  const { movie_id } = await approvedEdition(server, reader, { title: 'Reported Film' });
  await author.put(`/movies/${movie_id}/review`, { rating: 1, body: 'Cheap discs here' });
  await open(reader, `movies/${movie_id}`);
  await tap(page, 'Report this review');
  await tap(page, 'Spam or an advert');
  await tap(page, 'Send report');
  await see(page, 'Nobody has reviewed');

  await open(moderator, 'moderation');
  await choose(page, /^Reports/);
  await see(page, 'Cheap discs here');
  await button(page, 'Remove review').last().click();
  await fill(page, { 'Note that they will see': 'No adverts' });
  await tap(page, 'Confirm with this note');
  await expect(shown(page, 'Cheap discs here')).toBeHidden();
  await open(moderator, `users/${author.id}`);
  await tap(page, 'Report');
  await tap(page, 'Suspend account');
  await fill(page, { 'Note that they will see': 'Again and again' });
  await tap(page, 'Confirm with this note');
  await see(page, 'That collector was not found');

  await open(author, `movies/${movie_id}`);
  await see(page, 'only you see it: No adverts');
  await tap(page, 'Back');
  await see(page, 'Your account is suspended: Again and again');
  await open(moderator, 'moderation/decisions');
  await button(page, 'Take back').first().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Take back' }).click();
  await see(page, 'Taken back by');
  expect(await author.get('/me')).toMatchObject({ suspension_note: null });
});

test('a collector is blocked from their profile, and unblocked in Settings', async ({
  page,
  server,
  open,
}) => {
  const [collector, pest] = [await signUp(server), await signUp(server)];
  await open(collector, `users/${pest.id}`);
  await tap(page, 'Block');
  await page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await see(page, 'Your shelf is empty');
  await open(collector, 'settings');
  await tap(page, 'Blocked collectors');
  await see(page, pest.username);
  await tap(page, 'Unblock');
  await see(page, 'You have blocked nobody');
});

test('a moderator’s link signs somebody up, who can read the terms first', async ({
  page,
  server,
  open,
}) => {
  await open(await signUpModerator(server), 'moderation/invite');
  await tap(page, 'Make an invitation');
  const link = await shown(page, /invite_code=/).innerText();
  await page.evaluate(() => localStorage.clear());
  Object.assign(server.config, { isByInvitation: true, contact: 'club@example.com' });
  try {
    await page.goto(link);
    await expect(field(page, 'Invitation code')).toHaveValue(link.split('=')[1]);
    await fill(page, {
      Username: 'invited',
      'E-mail': 'invited@example.com',
      Password: 'be kind rewind',
    });
    await tap(page, 'Terms, privacy and contact');
    await see(page, 'club@example.com');
    await tap(page, 'Back');
    await field(page, 'I accept the community rules').click();
    await tap(page, 'Sign up');
    await see(page, 'Your shelf is empty');
  } finally {
    server.config.isByInvitation = false;
  }
});

test('a suspension shows in an app that was already open', async ({ page, server, open }) => {
  const [them, moderator] = [await signUp(server), await signUpModerator(server)];
  await addCopies(them, ['Krull']);
  await open(them);
  await tapes(page).click();
  await moderator.post(`/moderation/users/${them.id}/suspend`, { note: 'Spam' });
  await tap(page, 'Back');
  await see(page, 'Your account is suspended: Spam');
});
