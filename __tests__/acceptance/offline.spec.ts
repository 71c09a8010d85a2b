import { expect } from '@playwright/test';
import {
  button,
  choose,
  field,
  fill,
  openAs,
  see,
  seeOneTape,
  signIn,
  signOut,
  tap,
  tapes,
  test,
} from '../support/browser';
import { addCopies, signUp } from '../support/collectors';
import { startTestServer } from '../support/server';
import { stored } from './deviceStorage';

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance check 11: offline, the shelf shows and a save is blocked', async ({
    page,
    context,
    server,
    open,
  }) => {
    const collector = await signUp(server);
    const { id: movie_id } = await collector.get('/movies/111');
    await collector.post('/copies', { movie_id });
    await open(collector, 'movies/111');
    await see(page, '1 copy on your shelf');
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    await context.setOffline(true);
    await page.goto(`${server.url}/app/`);
    await tapes(page).click();
    await choose(page, 'Box 3');
    await fill(page, { Notes: 'Typed with no signal' });
    await tap(page, 'Save');
    await expect(page.getByTestId('toast')).toHaveText("You're offline");
    await tap(page, 'About this film');
    await see(page, 'overview of Alien');
    await tap(page, 'Back');
    await expect(field(page, 'Notes')).toHaveValue('Typed with no signal');

    const refreshed = page.waitForResponse('**/shelf/changes?*');
    await context.setOffline(false);
    await refreshed;
    expect(await collector.all('/shelf')).toMatchObject([{ notes: null }]);
  });
});

test('a failing server leaves the cached shelf with Retry, which brings changes', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  const [first] = await addCopies(collector, ['Krull']);
  await open(collector);
  await expect.poll(() => stored(page)).toContain('syncToken');
  await collector.delete(`/copies/${first.id}`);
  await addCopies(collector, ['Tremors']);

  await page.route('**/shelf/changes?*', (route) =>
    route.fulfill({ status: 502, body: 'Bad gateway' }),
  );
  await page.reload();
  await expect(button(page, 'Retry')).toBeVisible();
  await seeOneTape(page, /^Krull/);
  await page.unrouteAll();
  await tap(page, 'Retry');
  await seeOneTape(page, /^Tremors/);
});

test('a slow reply for somebody who signed out leaves nothing behind', async ({
  page,
  context,
  server,
  open,
}) => {
  const [first, second] = [await signUp(server, 'first'), await signUp(server, 'second')];
  await addCopies(first, ['Private Tape One']);
  await addCopies(second, ['Tremors']);
  await open(first);
  await expect.poll(() => stored(page)).toContain('Private Tape One');
  await addCopies(first, ['Private Tape Two']);

  const fetched = Promise.withResolvers<() => Promise<void>>();
  await page.route(
    '**/shelf/changes?*',
    (route) => route.fetch().then((response) => fetched.resolve(() => route.fulfill({ response }))),
    { times: 1 },
  );
  await page.goto(`${server.url}/app/settings`);
  const deliver = await fetched.promise;
  await signOut(page);
  await signIn(page, second);
  await deliver();
  await expect.poll(() => stored(page)).toContain('Tremors');
  await context.setOffline(true);

  for (const trace of ['Private Tape', first.username, first.token]) {
    expect((await stored(page)) + (await page.content())).not.toContain(trace);
  }
});

test('a screen that could not load offline loads by itself when the signal returns', async ({
  page,
  context,
  server,
  open,
}) => {
  await open(await signUp(server));
  await expect(page.getByRole('heading', { name: 'Shelf' })).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Feed' }).click();
  await see(page, 'This needs a connection');
  await context.setOffline(false);
  await see(page, 'Follow collectors to see their finds');
});

test.describe('once it has been visited', () => {
  // The watchdog would take this test's own server for another host.
  test.use({ serviceWorkers: 'allow', watchdog: async ({ server: _ }, use) => use() });

  test('the app reloads with its server stopped, and can go on a home screen', async ({
    page,
    server,
  }) => {
    const own = await startTestServer({}, server);
    const collector = await signUp(own);
    await addCopies(collector, ['Krull']);
    await openAs(page, own.url, collector);
    await expect.poll(() => stored(page)).toContain('syncToken');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const browser = await page.context().newCDPSession(page);
    const { errors, manifest } = await browser.send('Page.getAppManifest');
    expect([errors, manifest.startUrl]).toEqual([[], `${own.url}/app/`]);
    for (const { url } of manifest.icons!)
      expect((await fetch(url)).headers.get('content-type')).toBe('image/png');

    await own.close();
    await page.reload();
    await seeOneTape(page, /^Krull/);
  });
});

test('an open app catches up when it comes to the front', async ({ page, server, open }) => {
  const collector = await signUp(server);
  await addCopies(collector, ['Krull']);
  await open(collector);
  await see(page, '1 tape');
  await page.waitForLoadState('networkidle');
  await addCopies(collector, ['Tremors']);
  await page.evaluate(() => dispatchEvent(new Event('focus')));
  await expect(tapes(page)).toHaveCount(2);
});
