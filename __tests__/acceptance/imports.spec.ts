import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { see, tap, tapes, test } from '../support/browser';
import { signUp } from '../support/collectors';

async function upload(page: Page, text: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'Choose a file'),
  ]);
  await chooser.setFiles({ name: 'tapes.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('an import is mapped, has a tie resolved, is committed, exported and undone', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await open(collector);
  await tap(page, 'Import a spreadsheet');
  await upload(page, 'PK\0\0');
  await see(page, 'CSV UTF-8');
  await upload(page, 'Title,Format,Source\nHalloween,VHS,Attic\nThe Terminator,DVD,Attic\n');

  await tap(page, 'Columns');
  await tap(page, /^Source/);
  await page.getByRole('checkbox', { name: 'Found where' }).click();
  await Promise.all([
    page.waitForResponse(/state=needs_choice/),
    tap(page, 'Match all rows again'),
  ]);
  await tap(page, /Halloween.*Several films/);
  await tap(page, 'Halloween (1978)');
  await page.getByRole('checkbox', { name: 'Left out (1)' }).click();
  await tap(page, /Terminator.*DVD/);
  await tap(page, 'Put it back in');
  await tap(page, 'Import 2 rows');
  await tap(page, 'See your shelf');
  await expect(tapes(page)).toHaveCount(2);
  expect(await collector.all('/shelf')).toMatchObject([
    { found_where: 'Attic', movie: { tmdb_id: 103 } },
    { movie: { tmdb_id: 218 } },
  ]);

  await open(collector, 'imports');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Shelf as CSV')]);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(/^\uFEFF"Title".*"Halloween"/s);
  await tap(page, /^2 tapes imported/);
  await tap(page, 'Undo import');
  await tap(page, 'Undo');
  await expect(page.getByTestId('toast')).toHaveText('Removed 2 tapes');
  await tap(page, 'Back');
  await see(page, 'Your shelf is empty');
});
