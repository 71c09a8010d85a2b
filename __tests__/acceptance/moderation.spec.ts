import { expect } from '@playwright/test';
import { button, choose, fill, see, tap, tapes, test } from '../support/browser';
import {
  approvedEdition,
  newBarcode,
  signUp,
  signUpModerator,
  submitEdition,
} from '../support/collectors';

// Each test starts with an empty queue.
test.beforeEach(({ server }) =>
  server.operator.query(`update editions set status = 'rejected' where status = 'pending';
    update suggestions set status = 'rejected' where status = 'pending'`),
);

test('acceptance check 5: an approved edition appears for everybody, and the next item opens', async ({
  page,
  server,
  open,
}) => {
  const [creator, reader, moderator] = [
    await signUp(server),
    await signUp(server),
    await signUpModerator(server),
  ];
  const { movie_id } = await submitEdition(creator, {
    title: 'Trancers',
    distributor: 'vestron video',
  });
  await submitEdition(moderator, { title: 'Their Own' });
  await submitEdition(creator, { title: 'Dollman', barcode: '028485150486', release_year: 1970 });
  await open(moderator, 'moderation');
  await see(page, 'Pending Editions (3)');
  await see(page, 'another moderator is needed');
  await tap(page, /^Trancers/);
  await tap(page, 'Tidy and approve');
  await fill(page, { Distributor: 'Lightning Video' });
  await tap(page, 'Approve as tidied');
  await see(page, 'Tidying may change only');
  await fill(page, { Distributor: 'Vestron Video' });
  await tap(page, 'Approve as tidied');

  for (const flag of [
    'check digit is wrong',
    'before VHS existed',
    'before the film',
    'added by hand',
    '1 approved',
  ])
    await see(page, flag);
  await tap(page, 'Approve');
  await see(page, 'Pending Editions (1)');
  await open(reader, `movies/${movie_id}`);
  await see(page, 'Vestron Video');
});

test('acceptance check 6: an approved suggestion shows, is in the history, and can be taken back', async ({
  page,
  server,
  open,
}) => {
  const [author, moderator] = [await signUp(server), await signUpModerator(server)];
  const edition = await approvedEdition(server, author, { catalog_number: 'VA 5048' });
  await open(author, `movies/${edition.movie_id}`);
  await tap(page, 'Suggest fix');
  await fill(page, { 'Catalog number': 'VA 5049', Reason: 'Too short' });
  await tap(page, 'Submit suggestion');
  await see(page, 'Give a reason of 10 to 500');
  await fill(page, { Reason: 'It is printed on the spine.' });
  await tap(page, 'Submit suggestion');
  await tap(page, /^Vestron Video/);
  await see(page, 'Pending suggestions');

  await open(moderator, 'moderation');
  await choose(page, 'Suggestions (1)');
  await tap(page, /^Deathstalker/);
  await expect(page.getByRole('cell', { name: 'VA 5049, differs' })).toBeVisible();
  await tap(page, 'Approve');
  await see(page, 'All clear');
  await open(author, `editions/${edition.id}`);
  await expect(page.getByRole('cell', { name: 'VA 5049' })).toBeVisible();
  await see(page, 'Catalog number: VA 5048 → VA 5049');

  await open(moderator, 'moderation/decisions');
  await button(page, 'Take back').first().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Take back' }).click();
  await see(page, 'Taken back');
  expect(await author.get(`/editions/${edition.id}`)).toMatchObject({ catalog_number: 'VA 5048' });
});

test('a rejected edition shows its note, and is corrected and sent again', async ({
  page,
  server,
  open,
}) => {
  const [creator, moderator] = [await signUp(server), await signUpModerator(server)];
  const edition = await submitEdition(creator);
  await creator.post('/copies', { edition_id: edition.id });
  await open(moderator, `moderation/editions/${edition.id}`);
  await tap(page, 'Reject');
  await tap(page, 'Reject with this note');
  await see(page, 'Say why');
  await tap(page, 'Wrong year');
  await tap(page, 'Reject with this note');
  await expect(page.getByTestId('toast')).toContainText('Rejected: Deathstalker');

  await open(creator, 'contributions');
  await see(page, 'Rejected: The year should be');
  await tap(page, 'Back');
  await expect(tapes(page)).toContainText('Edition rejected – choose another');
  await tapes(page).click();
  await see(page, 'The year should be');
  await tap(page, 'Correct it and send it again');
  await fill(page, { 'Release year': '1985' });
  await tap(page, 'Send again');
  await see(page, 'pending edition');
});

test('a duplicate is warned of, spotted, and its copies move in one tap', async ({
  page,
  server,
  open,
}) => {
  const [first, second, moderator] = [
    await signUp(server),
    await signUp(server),
    await signUpModerator(server),
  ];
  const original = await approvedEdition(server, first, {
    distributor: 'Warner Home Video',
    catalog_number: '11388',
    barcode: newBarcode(),
  });
  await open(second, `movies/${original.movie_id}/new-edition`);
  await fill(page, { Barcode: `00${original.barcode}` });
  await see(page, 'Another edition has this barcode');
  await fill(page, { Barcode: '', Distributor: 'warn' });
  await tap(page, 'Warner Home Video');
  await see(page, 'This film has a similar edition');
  await fill(page, { Distributor: 'warner home video', 'Catalog number': '11 388' });
  await see(page, 'Another edition has this catalog number');
  await tap(page, 'Submit edition');
  await choose(page, 'Box 9');
  await tap(page, 'Save');
  await expect(tapes(page)).toHaveCount(1);
  const [copy] = await second.all('/shelf');

  await open(moderator, `moderation/editions/${copy.edition.id}`);
  await see(page, 'an approved edition has the same catalog number');
  await tap(page, 'Duplicate of…');
  await tap(page, /Warner Home Video/);
  await expect(page.getByTestId('toast')).toContainText('Rejected: Deathstalker');
  await open(second, `copies/${copy.id}`);
  await tap(page, 'Move my copies to the approved edition');
  await see(page, 'No. 11388');
  expect(await second.all('/shelf')).toMatchObject([
    { id: copy.id, grade_box: 9, edition: { id: original.id } },
  ]);
});

test('a stale suggestion shows then, now and proposed, and an edition can move to another movie', async ({
  page,
  server,
  open,
}) => {
  const [author, moderator] = [await signUp(server), await signUpModerator(server)];
  const edition = await approvedEdition(server, author, {
    title: 'Aleen',
    catalog_number: 'Then-1',
  });
  const { id } = await author.post('/suggestions', {
    target_type: 'edition',
    target_id: edition.id,
    proposed_changes: { catalog_number: 'Proposed-3' },
    reason: 'It is on the spine.',
  });
  await server.operator.query(`update editions set catalog_number = 'Now-2' where id = $1`, [
    edition.id,
  ]);
  await open(author, `editions/${edition.id}`);
  await tap(page, 'Suggest fix');
  await tap(page, 'It belongs to another movie');
  await fill(page, { 'Search by title': 'alien' });
  await tap(page, /^Alien 1979/);
  await fill(page, { Reason: 'The title is misspelt.' });
  await tap(page, 'Submit suggestion');
  await see(page, 'Movie: Aleen (1983) → Alien (1979)');

  await open(moderator, `moderation/suggestions/${id}`);
  await see(page, 'has changed since this was suggested');
  await expect(page.getByRole('table').first().getByRole('cell')).toHaveText([
    'Then: Then-1',
    'Now: Now-2',
    'Proposed: Proposed-3',
  ]);
  await tap(page, 'Approve');
  await see(page, 'The title is misspelt.');
  await tap(page, 'Approve');
  await expect
    .poll(() => author.get(`/editions/${edition.id}`))
    .toMatchObject({ movie: { tmdb_id: 111 } });
});
