import { expect } from '@playwright/test';
import { API_LEVEL } from '../../src/utils/contract/api/apiLevel';
import { button, field, fill, see, seeOneTape, shown, tap, tapes, test } from '../support/browser';
import { addCopies, signUp, signUpModerator, submitEdition } from '../support/collectors';
import { store, stored } from './deviceStorage';
import { NEWER, playServer } from './otherServer';

test.describe('with a newer server', () => {
  test('unknown events are passed over, and pages of them do not end the feed', async ({
    page,
    server,
    open,
  }) => {
    const [reader, finder] = [await signUp(server), await signUp(server)];
    await reader.post('/follows', { user_id: finder.id });
    const fillers = Array.from({ length: 65 }, (_, index) => `Filler ${index}`);
    await addCopies(finder, ['Krull', ...fillers, 'Tremors', ...fillers]);
    const disguise = (event) =>
      event.copy.movie.title.startsWith('Filler') ? { id: event.id, type: 'want_added' } : event;
    await playServer(page, {
      level: NEWER,
      rewrite: (reply, { pathname }) =>
        pathname === '/feed' ? { ...reply, items: reply.items.map(disguise) } : reply,
    });
    await open(reader, 'feed');
    await see(page, 'Tremors');
    await see(page, 'Krull');
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  test('unknown choices keep a tape on the shelf, and an edit does not overwrite them', async ({
    page,
    server,
    open,
  }) => {
    const collector = await signUp(server);
    const edition = await submitEdition(collector, { case_type: 'slipcase', market: 'rental' });
    await collector.post('/copies', { edition_id: edition.id });
    await playServer(page, { level: NEWER, fields: { case_type: 'digipak', market: 'promo' } });
    await open(collector);
    await seeOneTape(page, /^Deathstalker/);

    await page.goto(`${server.url}/app/editions/${edition.id}/edit`);
    await fill(page, { Variant: 'Widescreen' });
    await tap(page, 'Save');
    await expect(page.getByTestId('toast')).toHaveText('It is waiting for a moderator');
    expect(await collector.get(`/editions/${edition.id}`)).toMatchObject({
      variant_label: 'Widescreen',
      case_type: 'slipcase',
      market: 'rental',
    });
  });

  test('columns with an unknown meaning cannot be overwritten, and the import goes on', async ({
    page,
    server,
    open,
  }) => {
    const collector = await signUp(server);
    await playServer(page, { level: NEWER, fields: { fields: ['title', 'shelf_mark'] } });
    await open(collector, 'imports');
    const choosing = page.waitForEvent('filechooser');
    await tap(page, 'Choose a file');
    const buffer = Buffer.from('Title,Mark\nAlien,B7\n');
    await (await choosing).setFiles({ name: 'tapes.csv', mimeType: 'text/csv', buffer });
    await tap(page, 'Columns');
    await expect(page.getByTestId('toast')).toHaveText(/Update the app/);
    await expect(button(page, /^Import \d row/)).toBeVisible();
  });

  test('a moderator must update before deciding on what may not all be shown', async ({
    page,
    server,
    open,
  }) => {
    const edition = await submitEdition(await signUp(server));
    await playServer(page, { level: NEWER });
    await open(await signUpModerator(server), `moderation/editions/${edition.id}`);
    await see(page, /cannot decide yet.*Update the app/);
    await expect(button(page, 'Approve')).toHaveCount(0);
  });

  test('a reply that cannot be read asks for a newer app', async ({ page, server, open }) => {
    const collector = await signUp(server);
    await addCopies(collector, ['Krull']);
    await playServer(page, { level: NEWER, fields: { title: { en: 'Krull' } } });
    await open(collector);
    await see(page, 'This app is older than its server. Update the app.');
  });
});

test('an older server is asked to update, and is sent no edit until it has', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await addCopies(collector, ['Krull']);
  await open(collector);
  await expect.poll(() => stored(page)).toContain('signature');
  await playServer(page, { level: API_LEVEL - 1 });
  await page.reload();
  await see(page, 'The server is older than this app. Ask whoever runs it to update it.');
  await tapes(page).click();
  await fill(page, { Notes: 'Ex-rental' });
  await tap(page, 'Save');
  await see(page, /^The server is older/);
  expect(await collector.all('/shelf')).toMatchObject([{ notes: null }]);

  await page.unrouteAll();
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Shelf' })).toBeVisible();
  expect(await collector.all('/shelf')).toMatchObject([{ notes: 'Ex-rental' }]);
});

test('a captive portal’s page is no connection, and deletes nothing', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  const [{ id }] = await addCopies(collector, ['Krull']);
  await page.route(`${server.url}/copies/${id}`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Sign in to the Wi-Fi</h1>' }),
  );
  await open(collector, `copies/${id}`);
  await tap(page, 'Delete copy');
  await tap(page, 'Delete');
  await expect(page.getByTestId('toast')).toHaveText(/^No connection/);
  await tap(page, 'Back');
  await expect(tapes(page)).toHaveCount(1);
});

test('a shelf that an older app cached shows with no server, and is then fetched afresh', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await addCopies(collector, ['Krull'], { found_where: 'A car boot sale' });
  const { items, sync_token } = await collector.get('/shelf');
  await open(collector);
  await expect.poll(() => stored(page)).toContain('signature');

  await page.goto(`${server.url}/health`);
  const prefix = `account/1/${collector.id}/`;
  const pieces = [{ key: `${prefix}piece/old`, count: 1 }];
  await store(page, {
    [pieces[0].key]: [{ ...items[0], found_where: undefined }],
    [`${prefix}manifest`]: { syncToken: sync_token, pieces },
  });
  await page.route(`${server.url}/shelf?*`, (route) => route.abort());
  await page.route(`${server.url}/shelf/changes?*`, (route) => route.abort());
  // The second start reads what the first one saved.
  for (let start = 0; start < 2; start++) {
    await page.goto(`${server.url}/app/`);
    await see(page, /^No connection/);
    await see(page, /^1 tape/);
    await seeOneTape(page, /^Krull/);
  }

  await page.unrouteAll();
  await tap(page, 'Retry');
  await expect(shown(page, /^No connection/)).toBeHidden();
  await tapes(page).click();
  await expect(field(page, 'Found where')).toHaveValue('A car boot sale');
  await expect.poll(() => stored(page)).toContain('signature');
  const synced = page.waitForResponse('**/shelf/changes?*');
  await page.reload();
  await synced;
});
