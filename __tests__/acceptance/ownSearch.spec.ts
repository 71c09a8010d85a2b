import { expect } from '@playwright/test';
import { button, field, see, seeOneTape, shown, tap, tapes, test } from '../support/browser';
import { addCopies, signUp } from '../support/collectors';
import { FAULTS } from '../support/tmdbStandIn';

test('a part that is not owned is said not to be, above its near misses', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await addCopies(collector, ['Rocky III', 'Rocky V', 'Rocky']);
  await open(collector);
  await field(page, 'Search your shelf').fill('rocky 2');
  await see(page, 'No tapes match');
  await see(page, 'Close, but not a match');
  await expect(tapes(page)).toHaveCount(0);
  await field(page, 'Search your shelf').fill('rocky 5');
  await seeOneTape(page, /^Rocky V/);
});

test('a filter says what it hides from a search, and never hides a new tape', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await addCopies(collector, ['Krull'], { edition_hint: { big_box: true } });
  await addCopies(collector, ['Tremors']);
  await open(collector);
  await tap(page, 'Sort and filter');
  await page.getByRole('checkbox', { name: 'Big box' }).click();
  await tap(page, 'Done');
  await field(page, 'Search your shelf').fill('tremors');
  await see(page, 'Your filter hides 1 match');

  await tap(page, 'Search all films');
  await field(page, 'Search by title').fill('deathstalker');
  await tap(page, /^Deathstalker 1983(?!.*by hand)/);
  await tap(page, /^Edition not identified/);
  await tap(page, 'Save');
  await expect(tapes(page)).toHaveCount(3);
});

test('Search answers from the shelf with no signal, but not before it has all of it', async ({
  page,
  context,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await addCopies(collector, ['Ghostbusters'], { grade_box: 8 });
  const { promise: released, resolve: release } = Promise.withResolvers<void>();
  await page.route('**/shelf?*', (route) => released.then(() => route.continue()));
  await open(collector, 'search');
  await field(page, 'Search by title').fill('the ghostbusters');
  await see(page, 'Checking your shelf');
  release();
  await see(page, '1 tape on your shelf');

  await context.setOffline(true);
  await field(page, 'Search by title').fill('krull');
  await see(page, 'Nothing on your shelf matches');
  await field(page, 'Search by title').fill('ghost busters');
  await tap(page, /^Ghostbusters/);
  await see(page, 'Edit Copy');
});

test('a title that is added by hand is offered its year, and Search then has it', async ({
  page,
  server,
  open,
}) => {
  await open(await signUp(server), 'search');
  await field(page, 'Search by title').fill('Wrestlemania 1985');
  await see(page, 'No films found');
  await tap(page, 'Add a title by hand');
  await tap(page, 'Use 1985 as the year');
  await tap(page, 'Add title');
  await see(page, 'You added this title by hand');
  await tap(page, 'Back');
  await expect(button(page, /^Wrestlemania 1985 · Added by hand/)).toBeVisible();
});

test('in an outage Search does not blame the spelling, and can be tried again', async ({
  page,
  server,
  tmdb,
  open,
}) => {
  await open(await signUp(server), 'search');
  tmdb.fault = FAULTS[503];
  await field(page, 'Search by title').fill('mutilator');
  await see(page, 'The movie database could not be asked');
  tmdb.fault = null;
  await expect(shown(page, 'Check the spelling')).toHaveCount(0);
  await tap(page, 'Retry');
  await expect(button(page, /^The Mutilator 1984/)).toBeVisible();
});
