import { expect } from '@playwright/test';
import { button, choose, field, fill, see, seeOneTape, tap, tapes, test } from '../support/browser';
import { approvedEdition, newBarcode, signUp } from '../support/collectors';

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  test('acceptance check 2: a scanned edition is graded 7.0, and opens once', async ({
    page,
    server,
    camera,
    open,
  }) => {
    const collector = await signUp(server);
    const barcode = newBarcode();
    await approvedEdition(server, collector, { barcode, release_year: 1985, big_box: true });
    await camera.show(barcode);
    let lookups = 0;
    page.on('request', (request) => request.url().includes('/editions?barcode') && lookups++);
    await open(collector);
    await tap(page, 'Scan');
    await see(page, '1985 · Vestron Video');

    await tap(page, 'Back');
    await page.waitForFunction(() => document.querySelector('video')!.currentTime > 1);
    expect(lookups).toBe(1);
    await tap(page, /Deathstalker/);
    await choose(page, 'Box 8');
    await choose(page, 'Label 6');
    await tap(page, 'Save');
    await seeOneTape(page, 'Deathstalker 1985 · Vestron · Big box grade 7.0');
  });

  test('acceptance check 4: an unknown barcode becomes a pending edition', async ({
    page,
    server,
    camera,
    open,
  }) => {
    const [creator, other] = [await signUp(server), await signUp(server)];
    const barcode = newBarcode();
    await camera.show(barcode);
    await open(creator, 'scan');
    await see(page, 'No edition in the catalog has this barcode');
    await tap(page, 'Search by title');
    await field(page, 'Search by title').fill('the thing');
    await tap(page, /^The Thing 2011/);
    await tap(page, 'Back');
    await tap(page, /^The Thing 1982/);
    await tap(page, 'Add new edition');
    await expect(field(page, 'Barcode')).toHaveValue(barcode);
    await fill(page, { Distributor: 'Secret Video' });
    await tap(page, 'Submit edition');
    await tap(page, 'Save');
    await expect(tapes(page)).toContainText('pending edition');

    const [{ edition }] = await creator.all('/shelf');
    await open(other, 'movies/108');
    await see(page, 'overview of The Thing');
    await expect(page.getByText('Secret Video')).toHaveCount(0);
    await open(other, `editions/${edition.id}`);
    await see(page, 'That edition was not found.');
  });

  test('a haul keeps its place and date, at one tap a tape', async ({
    page,
    server,
    camera,
    open,
  }) => {
    const collector = await signUp(server);
    const codes = [newBarcode(), newBarcode(), newBarcode()];
    for (const [index, barcode] of codes.entries())
      await approvedEdition(server, collector, { barcode, title: `Haul ${index}` });
    await camera.show(codes[0]);
    await open(collector, 'scan');
    await fill(page, { 'Found where': 'Church sale', 'Found on': '20251210' });
    for (const index of [0, 1, 2]) {
      await expect(button(page, 'Save and scan next')).toBeVisible();
      await see(page, new RegExp(`^Haul ${index} +1983`));
      await camera.show(codes[index + 1] ?? codes[index]);
      await tap(page, 'Save and scan next');
    }
    await see(page, 'You own 1 copy of this edition');
    expect(await collector.all('/shelf')).toMatchObject(
      Array(3).fill({ found_where: 'Church sale', found_on: '2025-12-10' }),
    );
  });

  test('another edition is noticed, and offline the device still answers', async ({
    page,
    context,
    server,
    camera,
    open,
  }) => {
    const collector = await signUp(server);
    const owned = await approvedEdition(server, collector, { barcode: newBarcode() });
    const other = await approvedEdition(server, collector, {
      barcode: newBarcode(),
      movie_id: owned.movie_id,
    });
    await collector.post('/copies', { edition_id: owned.id, grade_box: 9 });
    await camera.show(other.barcode);
    await open(collector, 'scan');
    await expect(button(page, 'Not my edition')).toBeVisible();
    await see(page, 'You own 1 copy of another edition');

    await context.setOffline(true);
    await camera.show(owned.barcode);
    await tap(page, 'Back');
    await see(page, 'You own 1 copy of this edition: 9.0');
  });
});

test('acceptance check 10: a denied camera is explained', async ({ page, server, open }) => {
  await open(await signUp(server), 'scan');
  await see(page, 'Scanning needs the camera');
  await tap(page, 'Settings');
  await see(page, 'site settings');
  await tap(page, 'Search');
  await expect(field(page, 'Search by title')).toBeVisible();
});

test('a typed code that editions share opens a chooser, and never says no too early', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  const barcode = newBarcode();
  for (const title of ['First', 'Second'])
    await approvedEdition(server, collector, { barcode, title });
  const { promise: released, resolve: release } = Promise.withResolvers<void>();
  await page.route('**/shelf?*', (route) => released.then(() => route.continue()));
  await open(collector, 'scan');
  await tap(page, 'Type the code');
  await fill(page, { Barcode: `${barcode.slice(1, 6)} ${barcode.slice(6, 11)}` });
  await tap(page, 'Look up');
  await see(page, 'Several editions share this barcode');
  await see(page, 'Checking your shelf');
  release();
  await see(page, 'Not on your shelf by this barcode');
  await tap(page, /^Second/);
  await expect(button(page, 'Save')).toBeVisible();
});
