import { expect } from '@playwright/test';
import {
  button,
  check,
  choose,
  field,
  fill,
  see,
  seeOneTape,
  tap,
  tapes,
  test,
} from '../support/browser';
import { addCopies, newBarcode, signUp, submitEdition } from '../support/collectors';
import { importAll } from '../support/importing';
import { loseNextReply } from '../support/lostReply';

const inDialog = (page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

test('a selection says what is out of sight, and its deletion is undone', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await addCopies(collector, ['Krull', 'Tron']);
  await open(collector);
  await tap(page, 'More');
  await tap(page, 'Select tapes');
  await check(page, /^Krull/);
  await field(page, 'Search your shelf').fill('tron');
  await expect(tapes(page)).toHaveCount(1);
  await check(page, /^Tron/);
  await tap(page, 'Delete');
  await see(page, /^1 selected tape is out of sight/);
  await tap(page, 'Delete 2 tapes');
  await see(page, 'Deleted 2 tapes.');
  await tap(page, 'Undo');
  await see(page, 'Undone for 2 tapes.');
  expect(await collector.all('/shelf')).toHaveLength(2);
});

test('Recent changes undoes an older change, and says what it kept', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  const copies = await addCopies(collector, ['Krull', 'Tron']);
  await collector.post('/copies/bulk-edit', {
    copy_ids: copies.map(({ id }) => id),
    changes: { location: 'Box 7' },
  });
  await collector.patch(`/copies/${copies[1].id}`, { location: 'Attic' });
  await open(collector);
  await tap(page, 'More');
  await tap(page, 'Recent changes');
  await see(page, 'Location: Box 7 · Krull, Tron');
  await loseNextReply(page, 'POST', '**/changes/*/undo');
  await button(page, 'Undo').nth(1).click();
  await inDialog(page, 'Undo');
  await expect(page.getByTestId('toast')).toHaveText(/^No connection/);
  await see(page, /· Undone$/);
  expect(await collector.all('/shelf')).toMatchObject([{ location: 'Attic' }, { location: null }]);

  await collector.patch(`/copies/${copies[1].id}`, { location: 'Garage' });
  await button(page, 'Undo').nth(1).click();
  await inDialog(page, 'Undo');
  await see(page, '1 tape has changed since, and those changes stay.');
});

test('a deleted tape comes back from its toast or from Recently deleted, or is erased', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  const [krull, tron] = await addCopies(collector, ['Krull', 'Tron'], { grade_box: 7 });
  await open(collector, `copies/${krull.id}`);
  await tap(page, 'Delete copy');
  await tap(page, 'Delete');
  await seeOneTape(page, /^Tron/);
  await tap(page, 'Undo');
  await expect(tapes(page)).toHaveCount(2);

  for (const { id } of [krull, tron]) await collector.delete(`/copies/${id}`);
  await tap(page, 'More');
  await tap(page, 'Recently deleted');
  await tap(page, 'Erase Tron');
  await tap(page, 'Erase');
  await expect(button(page, 'Restore')).toHaveCount(1);
  await tap(page, 'Restore');
  await see(page, 'Nothing deleted lately');
  await tap(page, 'Back');
  await seeOneTape(page, /^Krull.*grade 7/);
});

test('a note that another device saved meanwhile is asked about', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  const [{ id }] = await addCopies(collector, ['Krull']);
  await open(collector, `copies/${id}`);
  await fill(page, { Notes: 'From the desk' });
  await collector.patch(`/copies/${id}`, { notes: 'From the phone', grade_box: 4 });
  await tap(page, 'Save');
  await see(page, 'Notes: From the phone');
  await tap(page, 'Keep editing');
  await expect(field(page, 'Notes')).toHaveValue('From the desk');
  expect(await collector.all('/shelf')).toMatchObject([{ notes: 'From the phone' }]);
  await tap(page, 'Save');
  await tap(page, 'Replace it');
  await seeOneTape(page, /grade 4/);
  expect(await collector.all('/shelf')).toMatchObject([{ notes: 'From the desk' }]);
});

test('Change film offers to move one’s own pending edition too', async ({ page, server, open }) => {
  const collector = await signUp(server);
  const edition = await submitEdition(collector, { title: 'Wrong Film', barcode: newBarcode() });
  const { id } = await collector.post('/copies', { edition_id: edition.id });
  await open(collector, `copies/${id}`);
  await tap(page, 'Change film');
  await field(page, 'Search by title').fill('the terminator');
  await tap(page, /^The Terminator/);
  await tap(page, /not identified/);
  await expect(page.getByRole('switch', { name: 'Move the edition too' })).toBeChecked();
  await tap(page, 'Save');
  await seeOneTape(page, /^The Terminator Vestron pending edition/);
  expect(await collector.all(`/editions?barcode=${edition.barcode}`)).toMatchObject([
    { movie: { tmdb_id: 218 } },
  ]);
});

test('Identify many submits tapes that disagree as two editions, and undoes that', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await importAll(
    server.url,
    collector,
    `Title,Distributor,UPC,Big box\n1941,Thorn EMI,,yes\n1941,Thorn EMI,${newBarcode()},no`,
  );
  await open(collector, 'identify');
  await choose(page, 'To submit (2)');
  for (let round = 0; round < 2; round++) {
    await tap(page, 'Submit 2 editions');
    await see(page, '2 editions are waiting for a moderator.');
    await tap(page, 'Undo');
    await see(page, 'Undone for 2 tapes.');
    expect(await collector.all('/me/editions')).toEqual([]);
  }
});

test('saving a tape that another device deleted offers to restore it', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  const [{ id }] = await addCopies(collector, ['Krull']);
  await open(collector, `copies/${id}`);
  await fill(page, { Notes: 'Still here' });
  await collector.delete(`/copies/${id}`);
  await tap(page, 'Save');
  await tap(page, 'Restore and save');
  await expect.poll(() => collector.all('/shelf')).toMatchObject([{ id, notes: 'Still here' }]);
});
