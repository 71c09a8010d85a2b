import { expect } from '@playwright/test';
import { perform } from '../../server/commands/operations';
import { button, field, fill, see, signIn, signOut, tap, test } from '../support/browser';
import { PASSWORD, signUp } from '../support/collectors';

test('acceptance check 1: a new account has an empty shelf', async ({ page, server }) => {
  const taken = await signUp(server);
  await page.goto(server.url);
  await tap(page, 'Create an account');
  await fill(page, {
    Username: taken.username.toUpperCase(),
    'E-mail': 'new@example.com',
    Password: PASSWORD,
  });
  await tap(page, 'Sign up');
  await see(page, 'Accept the community rules');
  await field(page, 'I accept the community rules').click();
  await tap(page, 'Sign up');
  await see(page, 'That username is taken.');

  await fill(page, { Username: 'newcomer' });
  await tap(page, 'Sign up');
  await see(page, 'Your shelf is empty');
  await expect(button(page, 'Scan')).toBeVisible();
  await expect(button(page, 'Search')).toBeVisible();
  await page.reload();
  await see(page, 'Your shelf is empty');
});

test('sign-in tells a wrong password from no connection, and takes a reset code', async ({
  page,
  server,
}) => {
  const { email, username } = await signUp(server);
  await page.goto(server.url);
  await fill(page, { 'E-mail': email, Password: 'not the password' });
  await tap(page, 'Sign in');
  await see(page, 'Wrong password');
  await page.route('**/auth/login', (route) => route.abort());
  await tap(page, 'Sign in');
  await see(page, 'No connection');

  const printed = await perform(
    { name: 'user', act: 'reset password', who: username },
    server.operator,
    server.config,
  );
  await tap(page, 'Forgot your password?');
  await fill(page, {
    'One-time code': printed.split('\n')[1].toLowerCase(),
    'E-mail': email,
    'New password': 'a new password',
  });
  await tap(page, 'Set password');
  await see(page, 'Your shelf is empty');
});

test('settings rename, change the password, list VCRs and delete the account', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await open(collector, 'me');
  await tap(page, 'Edit VCRs');
  await tap(page, 'Add a VCR');
  await fill(page, { Brand: 'JVC', Model: 'HR-S9600' });
  await tap(page, 'Save');
  await tap(page, /JVC HR-S9600/);
  await fill(page, { Model: 'HR-S9900' });
  await tap(page, 'Save');
  await tap(page, /JVC HR-S9900/);
  await tap(page, 'Delete VCR');
  await tap(page, 'Delete');
  await see(page, 'No VCRs yet');

  await tap(page, 'Back');
  await tap(page, 'Settings');
  await fill(page, { Username: 'renamed' });
  await tap(page, 'Save');
  await expect(page.getByTestId('toast')).toHaveText('You are now renamed');
  await tap(page, 'Change password');
  await fill(page, { 'Current password': PASSWORD, 'New password': 'another password' });
  await tap(page, 'Change password');
  await signOut(page);
  await signIn(page, { email: collector.email, password: 'another password' });

  await page.getByRole('tab', { name: 'Profile' }).click();
  await tap(page, 'Settings');
  await tap(page, 'Delete account');
  for (const password of [PASSWORD, 'another password']) {
    await field(page, 'Password').fill(password);
    await tap(page, 'Delete my account');
    await tap(page, 'Delete for good');
    if (password === PASSWORD) await see(page, 'That password is wrong.');
  }
  await expect(button(page, 'Create an account')).toBeVisible();
});

test('an ended session returns to Sign in', async ({ page, server, open }) => {
  const collector = await signUp(server);
  await collector.post('/auth/logout');
  await open(collector);
  await expect(button(page, 'Create an account')).toBeVisible();
});
