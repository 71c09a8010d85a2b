import { expect, type Page } from '@playwright/test';
import {
  button,
  doubleTap,
  field,
  fill,
  see,
  seeOneTape,
  tap,
  tapes,
  test,
} from '../support/browser';
import {
  addCopies,
  approvedEdition,
  newBarcode,
  signUp,
  signUpModerator,
  submitEdition,
} from '../support/collectors';

test.beforeEach(({ server }) =>
  server.operator.query(`update editions set status = 'rejected' where status = 'pending';
    update suggestions set status = 'rejected' where status = 'pending'`),
);

const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
const toast = (page: Page) => page.getByTestId('toast');

for (const apartMs of [120, 400]) {
  test(`a double tap ${apartMs} ms apart makes one decision, which is named and can be undone`, async ({
    page,
    server,
    open,
  }) => {
    const [creator, moderator] = [await signUp(server), await signUpModerator(server)];
    const editions = [];
    for (const title of ['First', 'Second', 'Third'])
      editions.push(await submitEdition(creator, { title }));
    const statuses = async () =>
      (await creator.all('/me/editions')).map(({ status }) => status).reverse();
    await open(moderator, `moderation/editions/${editions[0].id}`);
    await doubleTap(page, 'Approve', apartMs);
    await expect(toast(page)).toContainText('Approved: First · Vestron Video');
    await tap(page, 'Reject');
    await tap(page, 'Wrong year');
    await doubleTap(page, 'Reject with this note', apartMs);
    await expect(toast(page)).toContainText('Rejected: Second');
    await see(page, 'Third');
    expect(await statuses()).toEqual(['approved', 'rejected', 'pending']);

    await tap(page, 'Undo');
    await see(page, /^Second/);
    await expect(button(page, 'Approve')).toBeVisible();
    expect(await statuses()).toEqual(['approved', 'pending', 'pending']);
  });
}

test('a double tap on Submit edition or Add copy leaves the next form untouched', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  await open(collector, 'movies/101');
  await tap(page, 'Add new edition');
  await fill(page, { Distributor: 'Vestron', 'Release year': '2099' });
  await see(page, '2099 is in the future');
  await doubleTap(page, 'Submit edition', 300);
  await see(page, 'Add Copy');
  await tap(page, 'Back');
  await doubleTap(page, 'Add copy', 300);
  await expect(page.getByRole('status').filter({ hasText: 'Overall grade' })).toContainText(
    'Ungraded',
  );
  expect(await collector.all('/shelf')).toEqual([]);
});

test('a slow decision does not close the screen that is open by then', async ({
  page,
  server,
  open,
}) => {
  const [creator, moderator] = [await signUp(server), await signUpModerator(server)];
  await submitEdition(creator);
  const { promise: released, resolve: release } = Promise.withResolvers<void>();
  await page.route('**/approve', (route) => released.then(() => route.continue()));
  await open(moderator, 'moderation');
  await tap(page, /^Deathstalker/);
  await tap(page, 'Approve');
  await tap(page, 'Back');
  await tap(page, 'History');
  release();
  await expect(toast(page)).toContainText('Approved');
  await see(page, `Sent by ${creator.username}`);
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
});

test('saving a copy over an edited one leads back to that form, with no question', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  const [copy] = await addCopies(collector, ['Krull']);
  await open(collector, `copies/${copy.id}`);
  await fill(page, { Notes: 'Still typing' });
  await tap(page, 'About this film');
  await tap(page, /^Edition not identified/);
  await tap(page, 'Save');
  await expect(toast(page)).toHaveText('Krull is on your shelf');
  await expect(field(page, 'Notes')).toHaveValue('Still typing');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await tap(page, 'Save');
  await expect(tapes(page)).toHaveCount(2);
});

test('a rejection that comes while its owner edits is read first, and the edition can move', async ({
  page,
  server,
  open,
}) => {
  const [creator, moderator] = [await signUp(server), await signUpModerator(server)];
  const { id } = await submitEdition(creator, { title: 'Wrong Film' });
  await creator.post('/copies', { edition_id: id });
  await open(creator, `editions/${id}/edit`);
  await fill(page, { Studio: 'Typed first' });
  await moderator.post(`/moderation/editions/${id}/reject`, { version: 1, note: 'Wrong movie' });
  await tap(page, 'Save');
  await see(page, 'The moderator’s note: Wrong movie');

  await tap(page, 'It belongs to another movie');
  await see(page, 'No films found');
  await expect(button(page, /by hand$/)).toHaveCount(0);
  await fill(page, { 'Search by title': 'Right Film' });
  await tap(page, 'Add “Right Film” by hand');
  await tap(page, 'Send again');
  await seeOneTape(page, /^Right Film/);
  await open(moderator, `moderation/editions/${id}`);
  await see(page, 'The note was: Wrong movie');
  await see(page, 'Typed first');
});

test('a blank edition is asked about, and can be withdrawn with its title', async ({
  page,
  server,
  open,
}) => {
  const creator = await signUp(server);
  const movie = await creator.post('/movies', { title: 'Slip of the Thumb' });
  await open(creator, `movies/${movie.id}`);
  await tap(page, 'Add new edition');
  await tap(page, 'Submit edition');
  await inDialog(page, 'Submit it');
  await see(page, 'Add Copy');
  await tap(page, 'Back');
  await tap(page, /^Unnamed edition/);
  await tap(page, 'Edit');
  await tap(page, 'Withdraw this edition');
  await inDialog(page, 'Withdraw');
  await see(page, 'You added this title by hand');
  await tap(page, 'Edit');
  await tap(page, 'Delete this title');
  await inDialog(page, 'Delete');
  await see(page, 'Your shelf is empty');
  expect(await creator.all('/me/titles')).toEqual([]);
});

test('a suggestion is sent once after a lost reply, and its moderator sees all that has changed', async ({
  page,
  server,
  open,
}) => {
  const [author, moderator] = [await signUp(server), await signUpModerator(server)];
  const { id } = await approvedEdition(server, author, { release_year: 1984 });
  const { barcode } = await approvedEdition(server, author, {
    title: 'Twin',
    barcode: newBarcode(),
  });
  await page.route('**/suggestions', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await open(author, `editions/${id}/suggest`);
  await fill(page, { Barcode: barcode, Reason: 'It is on the back.' });
  await see(page, 'Another edition has this barcode');
  await tap(page, 'Submit suggestion');
  await see(page, 'No connection');
  await fill(page, { Studio: 'Orion', Reason: 'Both are on the back.' });
  await tap(page, 'Submit suggestion');
  await expect(toast(page)).toContainText('Thank you');
  const sent = await author.all('/me/suggestions');
  expect(sent).toMatchObject([
    { after: { barcode, studio: 'Orion' }, reason: 'Both are on the back.' },
  ]);

  await server.operator.query(`update editions set release_year = 1990 where id = $1`, [id]);
  await open(moderator, `moderation/suggestions/${sent[0].id}`);
  for (const text of ['has changed since this was suggested', 'Then: 1984', 'Possible duplicate'])
    await see(page, text);
  await page.setViewportSize({ width: 260, height: 844 });
  await see(page, `Proposed: ${barcode}`);
});

test('My contributions moves the copies of a duplicate', async ({ page, server, open }) => {
  const [creator, moderator] = [await signUp(server), await signUpModerator(server)];
  const original = await approvedEdition(server, moderator);
  const { id } = await submitEdition(creator, { movie_id: original.movie_id });
  await creator.post('/copies', { edition_id: id });
  await moderator.post(`/moderation/editions/${id}/reject`, {
    version: 1,
    note: 'Twin',
    duplicate_of: original.id,
  });
  await open(creator, 'contributions');
  await tap(page, 'Move my copies');
  await expect(button(page, 'Move my copies')).toHaveCount(0);
  expect(await creator.all('/shelf')).toMatchObject([{ edition: { id: original.id } }]);
});
