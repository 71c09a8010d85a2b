import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { DEMO_PASSWORD } from '../../server/commands/demoSeed';
import { addCopies, signUp, submitEdition } from '../support/collectors';
import { install, see, server, tap, type, until } from '../support/phoneApp';
import { cachedFiles } from '../support/phoneFiles';

test('a file is imported, both exports keep their names, and signing out leaves none of them', async () => {
  await install(await signUp(server));
  await fireEvent.press(await see('Profile'));
  await tap('Settings');
  await tap('Import and export');
  await tap('Choose a file');
  phone.fileToPick = 'Title,Notes\nStep Aerobics,Léon’s';
  await tap('Choose a file');
  await tap(/^Import 1/);
  await see('See your shelf');
  await tap('Back');
  await tap('Shelf as CSV');
  await until(() => expect(phone.shared).toHaveLength(1));
  await tap('All data as JSON');
  const text = expect.stringContaining('Léon’s');
  await until(() =>
    expect(phone.shared).toEqual([
      { name: 'vhs-shelf.csv', type: 'text/csv', text },
      { name: 'vhs-account.json', type: 'application/json', text },
    ]),
  );
  await tap('Back');
  await tap('Sign out');
  await tap('Sign out');
  await until(() => expect(cachedFiles()).toEqual([]));
});

test('a question shows over a sheet, and what is under either is out of a screen reader’s reach', async () => {
  await install(await signUp(server));
  await fireEvent.press(await see('Profile'));
  for (const step of ['Settings', 'Import and export', 'Paste a list']) await tap(step);
  expect(screen.queryByRole('button', { name: 'Choose a file' })).toBeNull();
  await type('Titles', 'Step Aerobics');
  await tap('Close');
  await see('Discard your changes?');
  expect(screen.queryByLabelText('Titles')).toBeNull();
  await tap('Keep editing');
  expect(await screen.findByDisplayValue('Step Aerobics')).toBeOnTheScreen();
  await tap('Close');
  await tap('Discard');
  await see('Choose a file');
});

test('a collection is graded, identified, counted and edited in bulk', async () => {
  const collector = await signUp(server);
  const [{ movie }] = await addCopies(collector, ['Ghoulies'], {
    edition_hint: { distributor: 'Vestron' },
  });
  await collector.post('/wants', { movie_id: movie.id, note: 'A better box' });
  await install(collector);
  await see(/^1 tape/);
  for (const [entry, text] of [
    [/^Statistics/, 'Distributors'],
    [/^Want list/, /A better box/],
    [/^Identify many/, /Vestron|New editions/],
  ]) {
    await tap('More');
    await tap(entry);
    await see(text);
    await tap('Back');
  }
  await tap('More');
  await tap(/^Grade/);
  await tap('Box 8', 'radio');
  await tap(/^Save/);
  await until(async () => expect(await collector.all('/shelf')).toMatchObject([{ grade_box: 8 }]));
  await tap('Done');
  await tap('More');
  await tap(/^Select tapes/);
  await tap('All shown');
  await tap(/^Delete/);
  await tap(/^Delete/);
  await see('Your shelf is empty');
});

test('a moderator makes an invitation and approves an edition', async () => {
  const [sender, title] = [await signUp(server), `Tape ${randomUUID()}`];
  const { id } = await submitEdition(sender, { title, distributor: 'Magnum' });
  const isNow = (status) =>
    until(async () => expect((await sender.get(`/editions/${id}`)).status).toBe(status));
  await install({ email: 'sample_moderator@example.com', password: DEMO_PASSWORD });
  await fireEvent.press(await see('Profile'));
  await tap('Settings');
  for (const [entry, text] of [
    ['Blocked collectors', /blocked nobody/],
    [/^Terms/, /Be civil/],
  ]) {
    await tap(entry);
    await see(text);
    await tap('Back');
  }
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  for (const step of ['Invite a collector', 'Make an invitation', 'Share the link', 'Back'])
    await tap(step);
  expect(share.mock.calls[0][0].message).toContain(`${server.url}/app/sign-up?invite_code=`);

  for (const step of ['Moderation', new RegExp(title), 'Approve']) await tap(step);
  await isNow('approved');
});

test('a collector browses a distributor, reports an edition and proposes to retire it', async () => {
  const collector = await signUp(server);
  await install(collector);
  await tap('Search');
  await type('Search by title', 'SV-1003');
  await tap(/Repo Man/);
  await tap(/^All from/);
  await see(/You own 0 of/);
  for (const step of ['Back', 'Report this edition', 'Not a real release', 'Send report'])
    await tap(step);
  await see('Sent to the moderators');
  for (const step of ['Suggest fix', /^A duplicate/, 'It should not be in the catalog'])
    await tap(step);
  await see(/keep their copies/);
  expect((await collector.get('/account/export.json')).reports).toHaveLength(1);
});
