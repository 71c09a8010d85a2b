import { expect, type Page } from '@playwright/test';
import { button, field, fill, see, signIn, tap, tapes, test } from '../support/browser';
import { addCopies, signUp } from '../support/collectors';
import { stored } from './deviceStorage';

async function typeUntilSessionEnds(page: Page, server, open) {
  const me = await signUp(server);
  const [copy] = await addCopies(me, ['Private Tape']);
  await open(me, `copies/${copy.id}`);
  await fill(page, { Notes: 'Half a thought' });
  await expect.poll(() => stored(page)).toContain('Private Tape');
  await me.post('/auth/logout');
  return me;
}

test('an ended session says why, and the same account carries on where it was', async ({
  page,
  server,
  open,
}) => {
  const me = await typeUntilSessionEnds(page, server, open);
  await tap(page, 'Save');
  await see(page, 'Your session has ended');
  await expect(field(page, 'E-mail')).toHaveValue(me.email);
  await expect(field(page, 'Notes')).toHaveCount(0);
  await expect.poll(() => stored(page)).not.toMatch(/Private Tape|@example/);

  await fill(page, { Password: 'not the password' });
  await tap(page, 'Sign in');
  await see(page, 'Wrong password');
  await fill(page, { Password: me.password });
  await tap(page, 'Sign in');
  await expect(field(page, 'Notes')).toHaveValue('Half a thought');
  await tap(page, 'Retry');
  await expect(tapes(page)).toHaveCount(1);
  await expect.poll(() => stored(page)).toContain('Half a thought');
});

test('another account finds nothing of an ended session, not even an open question', async ({
  page,
  server,
  open,
}) => {
  await typeUntilSessionEnds(page, server, open);
  await tap(page, 'Delete copy');
  await page.evaluate(() => dispatchEvent(new Event('focus')));
  await see(page, 'Your session has ended');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await signIn(page, await signUp(server));
  await see(page, 'Your shelf is empty');
  await expect(page).toHaveURL(/\/app\/shelf$/);
  expect((await stored(page)) + (await page.content())).not.toMatch(/Private Tape|Half a thought/);
});

test('a screen that an ended session could not load loads after signing in', async ({
  page,
  server,
  open,
}) => {
  const me = await signUp(server);
  await me.post('/auth/logout');
  await open(me, 'feed');
  await fill(page, { Password: me.password });
  await tap(page, 'Sign in');
  await see(page, 'Follow collectors to see their finds');
});

test('Sign out asks first, and warns when there is no way back in', async ({
  page,
  context,
  server,
  open,
}) => {
  await open(await signUp(server), 'settings');
  await tap(page, 'Sign out');
  await see(page, 'comes back when you sign in');
  await tap(page, 'Cancel');
  await context.setOffline(true);
  await tap(page, 'Sign out');
  await see(page, 'until you are back online');
  await tap(page, 'Sign out anyway');
  await expect(button(page, 'Create an account')).toBeVisible();
  await expect(page.getByText('Your session has ended')).toHaveCount(0);
});
