import { expect } from '@playwright/test';
import { storeHints } from '../../server/commands/barcodeLists';
import {
  button,
  choose,
  field,
  fill,
  handScan,
  openAs,
  see,
  seeOneTape,
  tap,
  test,
} from '../support/browser';
import { approvedEdition, newBarcode, signUp, signUpModerator } from '../support/collectors';
import { startTestServer } from '../support/server';

test('an unknown barcode becomes a graded copy in ten taps, typing only its title', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await approvedEdition(server, await signUp(server), {
    distributor: 'Prism Video',
    barcode: '754321000011',
  });
  await open(collector, 'scan');
  await page.evaluate('window.taps = 0; addEventListener("click", () => taps++, true)');
  await handScan(page, '754321999995');
  await tap(page, 'Search by title');
  await expect(field(page, 'Search by title')).toBeFocused();
  await page.keyboard.type('death race 2000');
  for (const name of [/^Death Race 2000/, 'Add new edition']) await tap(page, name);
  await expect(button(page, 'Prism Video')).toBeVisible();
  await expect(field(page, 'Distributor')).toHaveValue('');
  await tap(page, 'Prism Video');
  await choose(page, 'Clamshell');
  await tap(page, 'Submit edition');
  for (const name of ['Box 8', 'Label 7', 'Playback 9']) await choose(page, name);
  await tap(page, 'Save');
  await seeOneTape(page, /Death Race 2000 Prism · Clamshell.*8\.0/);
  expect(await page.evaluate('taps')).toBe(10);
});

test.describe('with no TMDB key', () => {
  test.use({ watchdog: async ({ server: _ }, use) => use() });
  test('a search that finds nothing leads straight to the new edition', async ({ page }) => {
    const keyless = await startTestServer();
    await openAs(
      page,
      keyless.url,
      await signUp(keyless),
      'search?barcode=028485150485&query=Xtro (1982)',
    );
    await tap(page, 'Add “Xtro (1982)”');
    await expect(field(page, 'Barcode')).toHaveValue('028485150485');
    await keyless.close();
  });
});

test('a hint names an unknown code, says what is owned and wanted, and needs no typing', async ({
  page,
  server,
  open,
}) => {
  const [collector, barcode] = [await signUp(server), newBarcode()];
  await storeHints(server.operator, [
    {
      barcode,
      hint: { name: 'Vhs childs play', title: 'childs play', details: { distributor: 'MGM' } },
    },
  ]);
  const { id: movie_id } = await collector.get('/movies/110');
  for (const path of ['/copies', '/wants']) await collector.post(path, { movie_id });
  await open(collector, 'scan');
  await handScan(page, barcode);
  for (const text of ['“Vhs childs play”', 'You own 1 copy of a film', 'On your want list'])
    await see(page, text);
  for (const name of [/^Child's Play 1988/, 'Add new edition']) await tap(page, name);
  await expect(field(page, 'Distributor')).toHaveValue('MGM');
});

test('a duplicate is found by its distributor, proposed, merged and taken back', async ({
  page,
  server,
  open,
}) => {
  const [collector, moderator] = [await signUp(server), await signUpModerator(server)];
  const kept = await approvedEdition(server, collector, {
    title: 'Oasis',
    distributor: 'Wizard Video',
    catalog_number: 'W1',
  });
  const twin = await approvedEdition(server, collector, {
    movie_id: kept.movie_id,
    distributor: 'Wizard Video',
    catalog_number: 'W2',
  });
  await collector.post('/copies', { edition_id: twin.id });
  await open(collector, 'search?query=wizard');
  await tap(page, 'All from Wizard Video');
  await see(page, 'You own 1 of 2');
  for (const name of [
    /W2 On your shelf/,
    'Suggest fix',
    'A duplicate, or a bigger fault',
    'It repeats another edition',
    /W1/,
  ])
    await tap(page, name);
  await fill(page, { Reason: 'The same box twice.' });
  await tap(page, 'Propose it');
  await see(page, 'Merge into Wizard Video · W1');

  const [{ id }] = await collector.all('/me/suggestions');
  await open(moderator, `moderation/suggestions/${id}`);
  for (const text of ['This affects 1 copy', 'Is kept']) await see(page, text);
  await tap(page, 'Approve');
  await expect.poll(() => collector.all('/shelf')).toMatchObject([{ edition: { id: kept.id } }]);
  await open(moderator, 'moderation/decisions');
  await see(page, 'Editions merged');
  await button(page, 'Take back').first().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Take back' }).click();
  await expect.poll(() => collector.all('/shelf')).toMatchObject([{ edition: { id: twin.id } }]);
});

test('a moderator merges a hand-added title into its likely film', async ({
  page,
  server,
  open,
}) => {
  const moderator = await signUpModerator(server);
  const { movie_id } = await approvedEdition(server, moderator, {
    title: 'Ninja Academy 44',
    year: 1990,
  });
  await server.operator.query(`update movies set cached_at = '2000-01-01' where id = $1`, [
    movie_id,
  ]);
  await open(moderator, 'moderation');
  for (const name of ['Titles', /Likely Ninja Academy 44/]) await tap(page, name);
  await see(page, 'From TMDB');
  await tap(page, 'Merge them');
  await expect.poll(() => moderator.get(`/movies/${movie_id}`)).toMatchObject({ tmdb_id: 543 });
});
