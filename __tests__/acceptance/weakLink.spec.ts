import { expect } from '@playwright/test';
import { field, handScan, see, seeOneTape, tap, test } from '../support/browser';
import { approvedEdition, newBarcode, signUp } from '../support/collectors';
import { importAll } from '../support/importing';

/** Keeps these requests waiting until what it returns is called. */
async function hold(page, pattern) {
  const { promise, resolve } = Promise.withResolvers<void>();
  await page.route(pattern, (route) => promise.then(() => route.continue()));
  return resolve;
}

test('a shelf is searched as it arrives, and goes on whole after a failure and a change', async ({
  page,
  server,
  open,
}) => {
  const rows = ['Aerobics', 'Bowling', 'Cooking', 'Darts', 'Fishing', 'Golf', 'Hockey'].map(
    (name) => `${name} at Home,100`,
  );
  const { collector, shelf } = await importAll(
    server.url,
    await signUp(server),
    `Title,Quantity\n${rows.join('\n')}`,
  );
  const { cursors } = await collector.get('/shelf/pages?first=60&limit=250');
  await page.route(`**/shelf?cursor=${cursors[2]}*`, (route) => route.abort(), { times: 1 });
  await open(collector);
  await see(page, 'Loading 560 of 700');
  await field(page, 'Search your shelf').fill('golf');
  await see(page, 'Golf at Home');

  await collector.delete(`/copies/${shelf[0].id}`);
  await collector.patch(`/copies/${shelf[1].id}`, { notes: 'Signed' });
  await page.route('**/shelf?limit=60', (route) => route.abort());
  await field(page, 'Search your shelf').fill('signed');
  await tap(page, 'Retry');
  await see(page, '1 of 699 tapes');
  await seeOneTape(page, /^Aerobics/);
});

test('an owned tape opens before the server answers, which may then name more editions', async ({
  page,
  server,
  open,
}) => {
  const [collector, barcode] = [await signUp(server), newBarcode()];
  const { id, movie_id } = await approvedEdition(server, collector, {
    title: 'Twice Issued',
    barcode,
  });
  await approvedEdition(server, collector, { movie_id, barcode, distributor: 'Avid' });
  await collector.post('/copies', { edition_id: id });
  await open(collector);
  await see(page, '1 tape');
  const release = await hold(page, '**/editions?*');
  await tap(page, 'Add a tape');
  await handScan(page, barcode);
  await see(page, 'Not my edition');
  release();
  await tap(page, 'Compare');
  await see(page, 'Avid');
});

test('a film shows its heading at once, and asks for its reviews in the same round trip', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  const { movie_id } = await approvedEdition(server, collector, { title: 'Quick Heading' });
  await open(collector, 'search?query=quick%20heading');
  const release = await hold(page, `${server.url}/movies/${movie_id}`);
  const reviews = page.waitForResponse('**/reviews?*');
  await tap(page, /^Quick Heading/);
  expect((await reviews).status()).toBe(200);
  await see(page, 'Quick Heading');
  release();
  await see(page, 'Nobody has reviewed');
});
