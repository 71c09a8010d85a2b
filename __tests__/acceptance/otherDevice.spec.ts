import { expect } from '@playwright/test';
import { button, choose, field, fill, see, tap, tapes, test } from '../support/browser';
import { addCopies, signUp } from '../support/collectors';

test('a friend request that was answered or withdrawn meanwhile is left as it is', async ({
  page,
  server,
  open,
}) => {
  const [me, asked, asker] = [await signUp(server), await signUp(server), await signUp(server)];
  await me.post('/friends', { user_id: asked.id });
  await open(me, `users/${asked.id}`);
  await see(page, 'Cancel request');
  await asked.post('/friends', { user_id: me.id });
  await tap(page, 'Cancel request');
  await expect(page.getByTestId('toast')).toContainText('just become friends');
  await see(page, 'Unfriend');

  await asker.post('/friends', { user_id: me.id });
  await open(me, 'friends');
  await see(page, asker.username);
  await asker.delete(`/friends/${me.id}`);
  await tap(page, 'Accept');
  await expect(page.getByTestId('toast')).toContainText('no longer open');
  await see(page, 'No requests');
  expect(await me.all('/friends?state=outgoing')).toEqual([]);
});

test('Rate/Review opens on the saved review, and asks before it replaces a newer one', async ({
  page,
  server,
  open,
}) => {
  const me = await signUp(server);
  const saved = async () => (await me.get('/movies/111')).my_review.body;
  await open(me, 'movies/111');
  await see(page, 'overview of Alien');
  await me.put('/movies/111/review', { rating: 9, body: 'From the desk' });
  await tap(page, 'Rate/Review');
  await expect(field(page, 'Review')).toHaveValue('From the desk');

  await me.put('/movies/111/review', { rating: 8, body: 'Second thoughts' });
  await fill(page, { Review: 'From the phone' });
  await tap(page, 'Save');
  await see(page, '8/10 · Second thoughts');
  await tap(page, 'Keep editing');
  expect(await saved()).toBe('Second thoughts');
  await tap(page, 'Save');
  await tap(page, 'Replace it');
  await see(page, 'overview of Alien');
  expect(await saved()).toBe('From the phone');
});

test('Edit VCR opens on the saved notes, and keeps a change to another field', async ({
  page,
  server,
  open,
}) => {
  const me = await signUp(server);
  for (let count = 0; count < 50; count++) await me.post('/vcrs', { brand: 'Funai' });
  const { id } = await me.post('/vcrs', { brand: 'JVC', notes: 'New belts' });
  await open(me, `vcr?vcrId=${id}`);
  await expect(field(page, 'Notes')).toHaveValue('New belts');
  await me.patch(`/vcrs/${id}`, { notes: 'New heads' });
  await fill(page, { Model: 'HR' });
  await tap(page, 'Save');
  await see(page, 'Your shelf is empty');
  expect((await me.all(`/users/${me.id}/vcrs`)).at(-1)).toMatchObject({
    model: 'HR',
    notes: 'New heads',
  });

  const [first] = await me.all(`/users/${me.id}/vcrs`);
  await open(me, 'vcrs');
  await see(page, 'Funai');
  await me.patch(`/vcrs/${first.id}`, { notes: 'Eats tapes' });
  await button(page, 'Funai').first().click();
  await expect(field(page, 'Notes')).toHaveValue('Eats tapes');
  await me.patch(`/vcrs/${first.id}`, { notes: 'Mended' });
  await fill(page, { Notes: 'For parts' });
  await tap(page, 'Save');
  await see(page, 'Funai · Mended');
});

test('a failed sync drops no tape from the Top 10, and a newer list is asked about', async ({
  page,
  server,
  open,
}) => {
  const me = await signUp(server);
  const [krull] = await addCopies(me, ['Krull']);
  await open(me, 'me');
  await expect(tapes(page)).toHaveCount(1);
  await page.route('**/shelf/changes?*', (route) => route.abort());
  const [tremors] = await addCopies(me, ['Tremors']);
  await me.put('/top10', { copy_ids: [krull.id, tremors.id] });
  await tap(page, 'Edit Top 10');
  await tap(page, 'Move Tremors up');
  await expect(page.getByText('deleted on another device')).toHaveCount(0);
  await me.put('/top10', { copy_ids: [krull.id] });
  await tap(page, 'Save');
  await see(page, 'Your Top 10 was changed on another device');
  await tap(page, 'Replace it');
  await expect(page.getByTestId('ranked')).toHaveText([/Tremors/, /Krull/]);
});

test('a feed that was read far down still refreshes on return', async ({ page, server, open }) => {
  const [me, other] = [await signUp(server), await signUp(server)];
  await me.post('/follows', { user_id: other.id });
  await addCopies(other, ['Oldest', ...Array(35).fill('Krull')]);
  await open(me, 'feed');
  await see(page, 'added Krull');
  await page.mouse.move(150, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('added Oldest')).toBeInViewport({ timeout: 300 });
  }).toPass();
  const leaveAndReturn = async () => {
    for (const name of ['Shelf', 'Feed']) await page.getByRole('tab', { name }).click();
  };
  await leaveAndReturn();
  await page.waitForResponse('**/feed?cursor=*');
  await expect(page.getByText('added Oldest')).toBeInViewport();

  await other.patch('/me', { shelf_public: false });
  await leaveAndReturn();
  await see(page, 'Follow collectors to see their finds');
});

test('a deleted collector’s profile leaves the screen', async ({ page, server, open }) => {
  const [me, other] = [await signUp(server), await signUp(server)];
  await addCopies(other, ['Krull']);
  await open(me, `users/${other.id}`);
  await tapes(page).click();
  await see(page, 'No ratings yet');
  await other.delete('/account', { password: other.password });
  await tap(page, 'Back');
  await see(page, 'That collector was not found.');
  await expect(page.getByText(other.username)).toHaveCount(0);
});

test('a review is not erased from a cache that could not be refreshed', async ({
  page,
  context,
  server,
  open,
}) => {
  const me = await signUp(server);
  const rareScreens = page.waitForEvent('requestfinished', (request) =>
    request.url().includes('/rare-'),
  );
  await open(me, 'movies/111');
  await see(page, 'overview of Alien');
  await rareScreens;
  await context.setOffline(true);
  await me.put('/movies/111/review', { rating: 9, body: 'From the desk' });
  await tap(page, 'Rate/Review');
  await choose(page, 'Rating 4');
  await tap(page, 'Save');
  await see(page, "You're offline");
  await context.setOffline(false);
  await see(page, 'You’re back online');
  await tap(page, 'Retry');
  await see(page, '9/10 · From the desk');
});
