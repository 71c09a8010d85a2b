import { expect } from '@playwright/test';
import { button, choose, field, fill, see, seeOneTape, tap, test } from '../support/browser';
import { addCopies, signUp } from '../support/collectors';

test('acceptance check 7: a private shelf opens to a friend', async ({ page, server, open }) => {
  const [owner, visitor] = [await signUp(server, 'owner'), await signUp(server, 'visitor')];
  await addCopies(owner, ['Phantasm']);
  await open(owner);
  await page.getByRole('switch', { name: 'Public shelf' }).click();
  await see(page, 'Private');

  await open(visitor, 'people');
  await field(page, 'Search by username').fill(owner.username.toUpperCase());
  await tap(page, owner.username);
  await see(page, 'This shelf is private');
  await tap(page, 'Add friend');
  await expect(button(page, 'Cancel request')).toBeVisible();

  await open(owner, 'friends');
  await tap(page, 'Accept');
  await see(page, 'No requests');
  await open(visitor, `users/${owner.id}`);
  await seeOneTape(page, /^Phantasm/);
  await tap(page, 'Unfriend');
  await page.getByRole('dialog').getByRole('button', { name: 'Unfriend' }).click();
  await see(page, 'This shelf is private');
});

test('acceptance check 8: a followed collector’s new copy tops the feed', async ({
  page,
  server,
  open,
}) => {
  const [followed, follower] = [await signUp(server, 'followed'), await signUp(server)];
  await open(follower, 'feed');
  await see(page, 'Follow collectors to see their finds');
  await addCopies(followed, ['Krull']);
  await tap(page, 'Search users');
  await field(page, 'Search by username').fill(followed.username);
  await tap(page, followed.username);
  await tap(page, 'Follow');
  await expect(button(page, 'Unfollow')).toBeVisible();
  await page.goBack();
  await page.goBack();
  await see(page, 'added Krull');

  await addCopies(followed, ['Tremors']);
  await tap(page, 'Refresh');
  const [newer, older] = [
    button(page, new RegExp(`^${followed.username} added Tremors`)),
    button(page, /added Krull/),
  ];
  expect((await newer.boundingBox())!.y).toBeLessThan((await older.boundingBox())!.y);
  await newer.click();
  await see(page, 'Another collector added this title');
});

test('acceptance check 12: a rating of 9 shows with its review, and moves the average', async ({
  page,
  server,
  open,
}) => {
  const other = await signUp(server);
  await other.put('/movies/105/review', { rating: 6, body: 'Not <b>bad</b>.' });
  await open(await signUp(server), 'movies/105');
  await see(page, 'Not <b>bad</b>.');
  await tap(page, 'Rate/Review');
  await choose(page, 'Rating 9');
  await fill(page, { Review: 'Better with tracking lines.' });
  await tap(page, 'Save');
  await see(page, '7.5');
  await tap(page, /Your review.*Better with tracking lines/);
  await tap(page, 'Delete review');
  await tap(page, 'Delete');
  await see(page, '6.0');
});
