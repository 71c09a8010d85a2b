import { expect } from '@playwright/test';
import {
  check,
  choose,
  doubleTap,
  field,
  fill,
  handScan,
  see,
  tap,
  tapes,
  test,
} from '../support/browser';
import { addCopies, approvedEdition, newBarcode, signUp } from '../support/collectors';
import { stored } from './deviceStorage';

test('a grading run takes four taps a tape, or digits and Enter', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await addCopies(collector, ['Third', 'Second', 'First']);
  await addCopies(collector, ['Graded'], { grade_box: 5 });
  await open(collector);
  await tap(page, 'Sort and filter');
  await check(page, 'Ungraded');
  for (const name of ['Done', 'More', 'Grade 3 tapes']) await tap(page, name);
  for (const name of ['Box 8', 'Sleeve 7', 'Label 6']) await choose(page, name);
  await see(page, 'Light shelf wear');
  await doubleTap(page, 'Save and next', 200);
  await see(page, 'Grading 2 of 3');
  await tap(page, 'Skip');
  await tap(page, 'Back one');
  await see(page, 'Grading 2 of 3');
  await page.keyboard.type('09n8\n');
  await see(page, 'Grading 3 of 3');
  for (const name of ['Skip', 'Done']) await tap(page, name);
  await expect(tapes(page)).toHaveText([/Third/]);
  expect(await collector.all('/shelf')).toMatchObject([
    {},
    { overall_grade: 7 },
    { grade_box: 10, grade_label: null, grade_seal: 8 },
    {},
  ]);
});

test('held and tapped tapes are edited together, undone after a lost reply, and deleted', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await addCopies(collector, ['Krull'], { location: 'Box 7', tags: ['signed'] });
  await addCopies(collector, ['Tron', 'Big'], { location: 'Attic' });
  const before = (await collector.all('/shelf')).map(({ updated_at, ...copy }) => copy);
  await open(collector);
  await tapes(page).first().click({ delay: 700 });
  await tapes(page).nth(1).click();
  await see(page, '2 selected');
  await tap(page, 'Edit');
  for (const name of ['Location', 'Add tags', 'Mold']) await check(page, name);
  await page.route('**/bulk-edit', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  for (const name of ['Box 7', 'signed', 'Change 2 tapes', 'Retry']) await tap(page, name);
  await expect(tapes(page)).toHaveText([/MOLD/, /MOLD/, /Krull/]);
  expect(await collector.all('/shelf')).toMatchObject(
    Array(3).fill({ location: 'Box 7', tags: ['signed'] }),
  );
  await tap(page, 'Undo');
  await expect.poll(() => collector.all('/shelf')).toMatchObject(before);

  for (const name of ['More', 'Select tapes', 'All shown', 'Delete', 'Delete 3 tapes'])
    await tap(page, name);
  await see(page, 'Your shelf is empty');
});

test('filters and statistics say what is where, and what it cost', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await addCopies(collector, ['Krull', 'Tron'], {
    location: 'Box 7',
    price_paid: '1.25',
    grade_box: 8,
  });
  await addCopies(collector, ['Big'], { location: 'Attic', price_paid: 4, grade_box: 3 });
  await open(collector);
  for (const name of ['Sort and filter', 'Location']) await tap(page, name);
  await check(page, 'Box 7');
  await tap(page, 'Done');
  await see(page, '2 of 3 tapes · Paid 2.50');
  for (const name of ['More', 'Statistics']) await tap(page, name);
  await see(page, '6.50');
  await tap(page, '3: 1 tape');
  await expect(tapes(page)).toHaveText([/Big/]);
  await check(page, 'Grade 3');

  await page.setViewportSize({ width: 1280, height: 800 });
  for (const name of ['Show as list', 'Sort by Price', 'Sort by Price']) await tap(page, name);
  await expect(tapes(page)).toHaveText([/Tron.*1\.25.*Box 7/, /Krull/, /Big.*Attic/]);
});

test('a wanted film is known to Search, Movie and Scan with no signal, and is crossed off', async ({
  page,
  context,
  server,
  open,
}) => {
  const collector = await signUp(server);
  const { movie_id, barcode } = await approvedEdition(server, await signUp(server), {
    title: 'Xtro',
    barcode: newBarcode(),
  });
  await open(collector, `movies/${movie_id}`);
  for (const name of ['Want this film', 'Open']) await tap(page, name);
  await fill(page, { Note: 'Under 5' });
  await tap(page, 'Save');
  await expect.poll(() => stored(page)).toContain('Under 5');
  await page.route('**/wants?*', (route) => route.abort());
  await page.goto(`${server.url}/app/scan`);
  await see(page, 'Type the code');
  await context.setOffline(true);
  await handScan(page, barcode);
  await see(page, 'On your want list');
  await tap(page, 'Search by title');
  await field(page, 'Search by title').fill('xtro');
  await see(page, 'Any edition · Under 5');
  await tap(page, 'Back');

  await context.setOffline(false);
  await tap(page, /^Xtro/);
  await tap(page, 'Location, tags and marks');
  await fill(page, { Location: 'Box 2' });
  await tap(page, 'Save and scan next');
  await handScan(page, barcode);
  await expect(field(page, 'Location')).toHaveValue('Box 2');
  expect(await collector.all('/wants')).toEqual([]);
});

test('many tapes are identified or submitted after one look', async ({ page, server, open }) => {
  const collector = await signUp(server);
  const { movie_id, barcode } = await approvedEdition(server, collector, { barcode: newBarcode() });
  for (const edition_hint of [
    { barcode },
    { barcode },
    { distributor: 'Thorn' },
    { distributor: 'Key' },
  ])
    await collector.post('/copies', { movie_id, edition_hint });
  await open(collector, 'identify');
  await tap(page, 'Identify 2 tapes');
  await see(page, 'None fits yet');
  await choose(page, 'To submit (2)');
  await check(page, /Key/);
  await tap(page, 'Submit 1 edition');
  await see(page, 'To submit (1)');
  expect((await collector.all('/shelf')).map(({ edition }) => edition?.status)).toEqual([
    undefined,
    'pending',
    'approved',
    'approved',
  ]);
});

test('a home recording is hidden as it is added, and a friend’s shelf narrows to its trades', async ({
  page,
  server,
  open,
}) => {
  const [collector, friend] = [await signUp(server), await signUp(server)];
  await addCopies(friend, ['Kept']);
  await addCopies(friend, ['Spare'], { for_trade: true });
  const { id } = await collector.post('/movies', { title: 'Our Wedding' });
  await open(collector, `movies/${id}/add-copy`);
  await page.getByRole('switch', { name: 'Hide it from everybody' }).click();
  await tap(page, 'Save');
  await expect(tapes(page)).toContainText('Only me');
  await open(collector, `users/${friend.id}`);
  await tap(page, 'Search this shelf');
  await check(page, 'For trade');
  await expect(tapes(page)).toHaveText([/Spare/]);
});
