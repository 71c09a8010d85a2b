import { expect, type Page } from '@playwright/test';
import { button, see, seeOneTape, tap, test } from '../support/browser';
import { addCopies, signUp, submitEdition } from '../support/collectors';
import { playServer } from './otherServer';

// These tests cause errors on purpose, so they take them before the watchdog does.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.reported = [];
    addEventListener('error', (event) => {
      window.reported.push(event.message);
      event.preventDefault();
    });
  }),
);
const reported = (page: Page) => page.evaluate(() => window.reported.join());

test('a screen that throws is reported, and offers Back and Try again', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await submitEdition(collector);
  await playServer(page, { fields: { created_at: 'not a date' } });
  await open(collector, 'contributions');
  await see(page, 'This screen stopped working');
  expect(await reported(page)).toContain('Invalid time value');
  await tap(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Shelf' })).toBeVisible();

  await page.goto(`${server.url}/app/contributions`);
  await see(page, 'This screen stopped working');
  await page.unrouteAll();
  await tap(page, 'Try again');
  await see(page, 'Deathstalker');
});

test('a tab that throws leaves the other tabs working', async ({ page, server, open }) => {
  const [reader, finder] = [await signUp(server), await signUp(server)];
  await reader.post('/follows', { user_id: finder.id });
  await addCopies(finder, ['Krull']);
  await playServer(page, { fields: { created_at: 'not a date' } });
  await open(reader, 'feed');
  await see(page, 'This screen stopped working');
  await expect(button(page, 'Back')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Shelf' }).click();
  await expect(page.getByRole('heading', { name: 'Shelf' })).toBeVisible();
});

test('an error outside every screen is reported, and the app starts again', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await addCopies(collector, ['Krull']);
  await page.addInitScript(() => {
    const set = () => {
      throw new Error('No titles today');
    };
    Object.defineProperty(document, 'title', { configurable: true, set });
  });
  await open(collector);
  await expect(page.getByText('The app stopped working')).toBeVisible();
  expect(await reported(page)).toContain('No titles today');
  await page.evaluate(() => delete document.title);
  await tap(page, 'Start again');
  await seeOneTape(page, /^Krull/);
});

test('a bug in an action is a plain message, and is reported', async ({ page, server, open }) => {
  await page.addInitScript(() => (URL.createObjectURL = undefined));
  await open(await signUp(server), 'imports');
  await tap(page, 'Shelf as CSV');
  await expect(page.getByTestId('toast')).toHaveText(
    'Something went wrong. Try again in a moment.',
  );
  expect(await reported(page)).toContain('createObjectURL is not a function');
});

test('a broken reply from a server of the same level is reported', async ({
  page,
  server,
  open,
}) => {
  await playServer(page, { fields: { sync_token: 7 } });
  await open(await signUp(server));
  await see(page, 'Something went wrong. Try again in a moment.');
  expect(await reported(page)).toMatch(/broke the contract.*sync_token/s);
});
