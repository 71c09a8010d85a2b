import { expect, type Page } from '@playwright/test';
import { perform } from '../../server/commands/operations';
import { choose, fill, see, tap, test } from '../support/browser';
import { addCopies, apiClient, PASSWORD, signUp } from '../support/collectors';
import { loseNextReply } from '../support/lostReply';

const toast = (page: Page) => page.getByTestId('toast');

const NEXT_STEPS = {
  Retry: (page: Page) => tap(page, 'Retry'),
  'a refresh': (page: Page) => page.evaluate(() => dispatchEvent(new Event('focus'))),
};

for (const [name, step] of Object.entries(NEXT_STEPS)) {
  test(`${name} finds that the password was changed, and stays signed in`, async ({
    page,
    server,
    open,
  }) => {
    await open(await signUp(server), 'settings/password');
    await loseNextReply(page, 'POST', '**/account/password');
    await fill(page, { 'Current password': PASSWORD, 'New password': 'another password' });
    await tap(page, 'Change password');
    await see(page, 'No connection');
    await step(page);
    await expect(toast(page)).toHaveText('Your password is changed');
    await see(page, 'Your shelf is empty');
    await page.reload();
    await see(page, 'Your shelf is empty');
  });

  test(`${name} finds that the account was deleted`, async ({ page, server, open }) => {
    await open(await signUp(server), 'settings/delete-account');
    await loseNextReply(page, 'DELETE', `${server.url}/account`);
    await fill(page, { Password: PASSWORD });
    await tap(page, 'Delete my account');
    await tap(page, 'Delete for good');
    await see(page, 'No connection');
    await step(page);
    await see(page, 'Your account has been deleted.');
  });
}

test('the password typed last counts, whether or not an earlier try arrived', async ({
  page,
  server,
  open,
}) => {
  const { email, ...me } = await signUp(server);
  await open({ email, ...me }, 'settings/password');
  await loseNextReply(page, 'POST', '**/account/password');
  await page.route('**/account/password', (route) => route.abort(), { times: 1 });
  for (const password of ['never arrives', 'reply is lost', 'the last one']) {
    await fill(page, { 'Current password': PASSWORD, 'New password': password });
    const sent = page.waitForRequest('**/account/password');
    await tap(page, 'Change password');
    await sent;
    if (password !== 'the last one') await see(page, 'No connection');
  }
  await expect(toast(page)).toHaveText('Your password is changed');
  await apiClient(server.url).post('/auth/login', { email, password: 'the last one' });
});

test('a second sign-up opens the account that the first made', async ({ page, server }) => {
  await page.goto(`${server.url}/app/sign-up`);
  await loseNextReply(page, 'POST', '**/auth/signup');
  await fill(page, { Username: 'lost_reply', 'E-mail': 'lost@example.com', Password: PASSWORD });
  await page.getByLabel('I accept the community rules').click();
  await tap(page, 'Sign up');
  await see(page, 'No connection');
  await fill(page, { Password: 'thought better of it' });
  await tap(page, 'Sign up');
  await see(page, 'Your earlier try may have made this account');
  await fill(page, { Password: PASSWORD });
  await tap(page, 'Sign up');
  await see(page, 'Your shelf is empty');
});

test('a reset code that was used by a lost try still leads in', async ({ page, server }) => {
  const { email, username } = await signUp(server);
  const printed = await perform(
    { name: 'user', act: 'reset password', who: username },
    server.operator,
    server.config,
  );
  await page.goto(`${server.url}/app/reset-password`);
  await loseNextReply(page, 'POST', '**/auth/reset');
  await fill(page, {
    'One-time code': printed.split('\n')[1],
    'E-mail': email,
    'New password': 'a new password',
  });
  await tap(page, 'Set password');
  await tap(page, 'Retry');
  await see(page, 'Your shelf is empty');
});

test('deleting a copy or a VCR again finishes the job', async ({ page, server, open }) => {
  const me = await signUp(server);
  const [copy] = await addCopies(me, ['Krull']);
  const vcr = await me.post('/vcrs', { brand: 'JVC' });
  for (const [screen, address, label] of [
    [`copies/${copy.id}`, `${server.url}/copies/*`, 'Delete copy'],
    [`vcr?vcrId=${vcr.id}`, `${server.url}/vcrs/*`, 'Delete VCR'],
  ]) {
    await open(me, screen);
    await loseNextReply(page, 'DELETE', address);
    await tap(page, label);
    await tap(page, 'Delete');
    await expect(toast(page)).toContainText('No connection');
    await tap(page, label);
    await tap(page, 'Delete');
    await see(page, 'Your shelf is empty');
  }
});

test('undoing an import again finishes the job', async ({ page, server, open }) => {
  const me = await signUp(server);
  const upload = await fetch(`${server.url}/imports`, {
    method: 'POST',
    headers: { authorization: `Bearer ${me.token}` },
    body: 'Title,Year\nAlien,1979\n',
  });
  const { id } = await upload.json();
  await expect.poll(async () => (await me.get(`/imports/${id}`)).status).toBe('ready');
  await me.post(`/imports/${id}/commit`);
  await open(me, `imports/${id}`);
  await loseNextReply(page, 'DELETE', `${server.url}/imports/*`);
  for (const outcome of ['No connection', 'The import is undone']) {
    await tap(page, 'Undo import');
    await tap(page, 'Undo');
    await expect(toast(page)).toContainText(outcome);
  }
  await see(page, 'Your shelf is empty');
});

test('a review edited after a lost reply is not taken for another device’s', async ({
  page,
  server,
  open,
}) => {
  const me = await signUp(server);
  await open(me, 'movies/111/review');
  await loseNextReply(page, 'PUT', '**/review');
  await choose(page, 'Rating 4');
  await tap(page, 'Save');
  await see(page, 'No connection');
  await choose(page, 'Rating 5');
  await tap(page, 'Save');
  await see(page, 'Your shelf is empty');
  expect((await me.get('/movies/111')).my_review.rating).toBe(5);
});
