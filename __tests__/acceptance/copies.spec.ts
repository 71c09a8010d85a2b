import { expect } from '@playwright/test';
import { button, choose, field, fill, see, seeOneTape, tap, tapes, test } from '../support/browser';
import { addCopies, approvedEdition, signUp } from '../support/collectors';

test('acceptance check 3: a third copy is a third entry, and only one', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  const { id: edition_id, movie_id } = await approvedEdition(server, collector);
  for (const grade_box of [4, 9]) await collector.post('/copies', { edition_id, grade_box });
  await open(collector, `movies/${movie_id}`);
  await tap(page, 'Add copy');
  await see(page, 'You own 2 copies of this edition');

  await page.route('**/copies', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(page, 'Save');
  await see(page, 'No connection');
  await choose(page, 'Playback 5');
  await button(page, 'Retry').dblclick();
  await expect(tapes(page)).toHaveCount(3);
  expect((await collector.all('/shelf')).map((copy) => copy.overall_grade)).toEqual([5, 9, 4]);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('a date stays on its day', async ({ page, server, open }) => {
      const collector = await signUp(server);
      await addCopies(collector, ['Krull'], { found_on: '2025-12-10' });
      await open(collector);
      for (const notes of ['one', 'two', 'three']) {
        await tapes(page).click();
        await see(page, '10 December 2025');
        await fill(page, { Notes: notes });
        await tap(page, 'Save');
      }
      await expect
        .poll(() => collector.all('/shelf'))
        .toMatchObject([{ found_on: '2025-12-10', notes: 'three' }]);
    });
  });
}

test('a copy keeps its grades through a change of film, asks before losing edits, and is deleted', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await addCopies(collector, ['Alein'], {
    grade_box: 7,
    edition_hint: { catalog_number: 'K-1090' },
  });
  await open(collector);
  await tapes(page).click();
  await fill(page, { 'Price paid': '1,299' });
  await tap(page, 'Save');
  await see(page, 'is ambiguous');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');

  await tap(page, 'Change film');
  await field(page, 'Search by title').fill('alien');
  await tap(page, /^Alien 1979/);
  await tap(page, 'Add new edition');
  await expect(field(page, 'Catalog number')).toHaveValue('K-1090');
  await tap(page, 'Submit edition');
  await expect(field(page, 'Price paid')).toHaveValue('1,299');
  await fill(page, { 'Price paid': '16,55' });
  await tap(page, 'Save');
  await seeOneTape(page, /^Alien.*pending edition grade 7.0/);
  expect(await collector.all('/shelf')).toMatchObject([{ price_paid: '16.55' }]);

  await tapes(page).click();
  await tap(page, 'Delete copy');
  await tap(page, 'Delete');
  await see(page, 'Your shelf is empty');
});

test('the shelf searches, sorts and filters, and remembers how', async ({ page, server, open }) => {
  const collector = await signUp(server);
  await addCopies(collector, ['Zombi', 'Léon'], { edition_hint: { big_box: true } });
  await addCopies(collector, ['Alien'], { notes: 'Sun-faded spine' });
  await open(collector);
  await field(page, 'Search your shelf').fill('leon');
  await seeOneTape(page, /^Léon/);
  await field(page, 'Search your shelf').fill('sun faded');
  await see(page, '1 of 3 tapes');

  await tap(page, 'Sort and filter');
  await choose(page, 'Title');
  await choose(page, 'Z to A');
  await page.getByRole('checkbox', { name: 'Big box' }).click();
  await tap(page, 'Done');
  await tap(page, 'Show as list');
  await tap(page, 'Clear search');
  await expect(button(page, /Ungraded$/)).toHaveText([/Zombi/, /Léon/]);
  await page.reload();
  await see(page, '2 of 3 tapes · Z to A');
  await expect(page.getByRole('checkbox', { name: 'Big box' })).toBeChecked();
  await expect(button(page, 'Show as grid')).toBeVisible();
});

test('Change edition is part of the form: it can be undone, discarded or saved', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  const first = await approvedEdition(server, collector);
  const second = await approvedEdition(server, collector, {
    movie_id: first.movie_id,
    distributor: 'Thorn EMI',
  });
  await collector.post('/copies', { edition_id: first.id });
  await open(collector);
  for (const [taps, { id }] of [
    [['Undo', 'Back'], first],
    [['Back', 'Discard'], first],
    [['Save'], second],
  ]) {
    await tapes(page).click();
    await tap(page, 'Change edition');
    await button(page, 'Use this').last().click();
    await see(page, 'Save to change it from');
    await see(page, 'Thorn EMI');
    for (const name of taps) await tap(page, name);
    await expect(tapes(page)).toBeVisible();
    expect(await collector.all('/shelf')).toMatchObject([{ edition: { id } }]);
  }
});
