import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { button, fill, see, tap, tapes, test } from '../support/browser';
import { addCopies, signUp } from '../support/collectors';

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
    page.waitForResponse(/group=needs_choice/),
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

test('a pasted list is settled at one tap a choice, before the commit and after it', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await open(collector, 'imports');
  await tap(page, 'Paste a list');
  await fill(page, { Titles: 'Halloween;2010;Attic\nThe Thing;2012;Cellar\nM;1990;Shed' });
  await tap(page, 'Preview');
  await see(page, 'Need a choice (3)');
  await expect(button(page, /^Import \d/)).toBeHidden();
  await tap(page, /Halloween.*Several films/);
  await see(page, 'Attic');
  await tap(page, 'Halloween (1978)');
  await tap(page, 'The Thing (1982)');
  await see(page, 'Row 3: M');
  await tap(page, 'Close');
  await tap(page, 'Import 2 rows');
  await see(page, 'Still to settle');
  await page.reload();
  await tap(page, /M.*Several films/);
  await tap(page, 'M (1931)');
  await tap(page, 'See your shelf');
  await expect(tapes(page)).toHaveCount(3);
});

test('Match all gives hand-added titles their films', async ({ page, server, open }) => {
  const collector = await signUp(server);
  await addCopies(collector, ['alien vhs', 'Terminator, The', 'Our Wedding']);
  await open(collector, 'titles');
  await tap(page, 'Match all');
  await tap(page, 'Match 2 titles');
  await tap(page, 'See your shelf');
  await expect(tapes(page)).toHaveText([/Our Wedding/, /The Terminator/, /Alien/]);
});
