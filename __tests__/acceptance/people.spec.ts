import { expect } from '@playwright/test';
import { button, choose, field, see, seeOneTape, tap, tapes, test } from '../support/browser';
import { addCopies, befriend, signUp } from '../support/collectors';
import { stored } from './deviceStorage';

test('your profile’s counts open your friends, followers and follows', async ({
  page,
  server,
  open,
}) => {
  const [me, friend, fan, idol] = await Promise.all([1, 2, 3, 4].map(() => signUp(server)));
  await befriend(me, friend);
  await fan.post('/follows', { user_id: me.id });
  await me.post('/follows', { user_id: idol.id });
  await addCopies(me, ['Krull']);
  await open(me, 'me');
  await see(page, /^1Copy$/);
  await tap(page, '1 Follower');
  await see(page, fan.username);
  await choose(page, 'Friends');
  await see(page, friend.username);
  await choose(page, 'Following');
  await tap(page, idol.username);
  await tap(page, 'Unfollow');
  await expect(button(page, 'Follow')).toBeVisible();
  await tap(page, 'Back');
  await see(page, 'You follow nobody yet');
  await tap(page, 'Back');
  await expect(button(page, '0 Following')).toBeVisible();
});

test('a request is declined on its sender’s profile', async ({ page, server, open }) => {
  const [me, asker] = [await signUp(server), await signUp(server)];
  await asker.post('/friends', { user_id: me.id });
  await open(me, 'people');
  await field(page, 'Search by username').fill(`@${asker.username}`);
  await tap(page, asker.username);
  await tap(page, 'Decline');
  await see(page, 'Add friend');
  expect(await asker.all('/friends?state=outgoing')).toEqual([]);
});

test('a long title leaves the rating on its feed row', async ({ page, server, open }) => {
  const [me, critic] = [await signUp(server), await signUp(server)];
  await me.post('/follows', { user_id: critic.id });
  const { id } = await critic.post('/movies', {
    title: 'The Incredibly Strange Creatures '.repeat(5),
  });
  await critic.put(`/movies/${id}/review`, { rating: 7 });
  await open(me, 'feed');
  await expect(page.getByText('7/10', { exact: true })).toBeInViewport({ ratio: 1 });
});

test('the grid shows what is known of a copy with no edition', async ({ page, server, open }) => {
  const me = await signUp(server);
  await addCopies(me, ['Krull'], {
    edition_hint: { distributor: 'Vestron Video', release_year: 1985 },
  });
  await open(me);
  await seeOneTape(page, /1985 · Vestron Not identified/);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('your own profile opens offline, with as much as the device has seen', async ({
    page,
    context,
    server,
    open,
  }) => {
    const me = await signUp(server);
    const [copy] = await addCopies(me, ['Krull', 'Tremors']);
    await me.put('/top10', { copy_ids: [copy.id] });
    await me.post('/vcrs', { brand: 'Panasonic' });
    await open(me);
    await expect.poll(() => stored(page)).toContain('syncToken');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.getByRole('tab', { name: 'Profile' }).click();
    await see(page, me.username);
    await expect(tapes(page)).toHaveCount(2);

    await context.setOffline(false);
    await expect
      .poll(() => stored(page))
      .toMatch(/^(?=.*Panasonic)(?=.*topTenIds)(?=.*friend_count)/);
    await context.setOffline(true);
    await page.reload();
    await expect(page.getByTestId('ranked')).toContainText('Krull');
    await see(page, 'Panasonic');
    await see(page, "You're offline");
    await expect(button(page, '0 Friends')).toBeVisible();
  });
});
