import { expect } from '@playwright/test';
import { button, field, fill, see, seeOneTape, tap, test } from '../support/browser';
import { addCopies, signUp } from '../support/collectors';
import { FAULTS } from '../support/tmdbStandIn';

test('with TMDB down, search says so and a cached movie still opens', async ({
  page,
  server,
  tmdb,
  open,
}) => {
  const collector = await signUp(server);
  await collector.get('/movies/110');
  await open(collector, 'search');
  tmdb.fault = FAULTS[503];
  // No other test asks this, so the server has no reply of TMDB's to reuse.
  await field(page, 'Search by title').fill('childs pla');
  await see(page, 'The movie database is unreachable');
  tmdb.fault = null;
  await tap(page, /^Child's Play/);
  await see(page, "overview of Child's Play");
});

test('results page on scroll, show posters from our server, and ignore a late reply', async ({
  page,
  server,
  open,
}) => {
  await open(await signUp(server), 'search');
  const held = Promise.withResolvers<() => Promise<void>>();
  await page.route('**/movies/search?q=halloween&page=1', (route) =>
    held.resolve(() => route.continue()),
  );
  await field(page, 'Search by title').fill('halloween');
  const release = await held.promise;
  await field(page, 'Search by title').fill('death race 2000');
  await expect(page.locator('img[src*="/posters/w92/deathrace.png"]')).toHaveJSProperty(
    'naturalWidth',
    2,
  );
  await Promise.all([page.waitForResponse(/q=halloween&page/), release()]);
  await expect(button(page, /^Halloween/)).toHaveCount(0);

  await field(page, 'Search by title').fill('ninja academy');
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button(page, /^Ninja Academy 45/)).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('a hand-added title is checked first, corrected, and matched later', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await open(collector, 'search');
  await field(page, 'Search by title').fill('Mutilator');
  await tap(page, 'Add a title by hand');
  await tap(page, 'Add title');
  await see(page, 'Did you mean');
  await tap(page, 'None of these: add mine');
  await tap(page, 'Edit');
  await fill(page, { Title: 'Jane’s Workout', Year: '1987' });
  await tap(page, 'Save');
  await see(page, /Jane’s Workout +1987/);

  await addCopies(collector, ['Terminator'], { grade_box: 8 });
  await open(collector, 'titles');
  await button(page, 'Match').first().click();
  await tap(page, /^The Terminator 1984/);
  await page.getByRole('dialog').getByRole('button', { name: 'Match' }).click();
  await expect(button(page, 'Match')).toHaveCount(1);
  await tap(page, 'Back');
  await seeOneTape(page, /^The Terminator.*8.0/);
});
