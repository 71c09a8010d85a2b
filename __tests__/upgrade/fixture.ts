// What every earlier release is made to store, through its own API and commands.
import { addCopies, apiClient, befriend, signUp, submitEdition } from '../support/collectors';
import { previewOf } from '../support/importing';

const FINISHED = `Title,Year,Box,Price,Barcode,Date added
Alien,1979,7,2.50,,2924-03-01
Alien,1979,,,,2924-03-01
Jane Fonda's Workout,1982,5,,086112005539,`;
const UNFINISHED = `Title,Year,Format,Barcode,Notes
The Terminator,1984,VHS,028485150959,"Two lines
of notes"
Halloween,,VHS,,
Krull,1983,DVD,,
Sweatin' to the Oldies,,VHS,,`;

type Command = (...args: string[]) => Promise<string>;

async function fillCatalog(owner, friend, moderator) {
  const decide = (queue, { id, version }, action, more = {}) =>
    moderator.post(`/moderation/${queue}/${id}/${action}`, { version, ...more });
  const suggest = (target, proposed_changes, target_type = 'edition') =>
    friend.post('/suggestions', {
      target_type,
      target_id: target.id,
      proposed_changes,
      reason: 'It is on the box.',
    });
  const [film, other] = [await owner.get('/movies/101'), await owner.get('/movies/102')];

  const edition = await submitEdition(owner, {
    movie_id: film.id,
    barcode: '028485150485',
    big_box: true,
  });
  await decide('editions', edition, 'approve', { tidied: { distributor: 'VESTRON VIDEO' } });
  const duplicate = await submitEdition(friend, { movie_id: film.id });
  await decide('editions', duplicate, 'reject', { note: 'A duplicate.', duplicate_of: edition.id });
  const pending = await submitEdition(owner, { title: 'E.T. and Friends' });
  const moved = await submitEdition(owner, { title: 'Once in the Catalog' });
  await decide('editions', moved, 'approve');
  await decide(
    'suggestions',
    await suggest(moved, { movie_id: other.id }, 'movie_link'),
    'approve',
  );

  await suggest(edition, { catalog_number: 'Still waiting' });
  await decide('suggestions', await suggest(edition, { release_year: 1985 }), 'approve');
  await decide('suggestions', await suggest(edition, { screener: true }), 'reject', {
    note: 'No.',
  });
  await decide('suggestions', await suggest(edition, { studio: 'Taken back' }), 'approve');
  const [latest] = await moderator.all('/moderation/decisions');
  await moderator.post(`/moderation/decisions/${latest.id}/take-back`);
  return { edition, duplicate, pending, moved };
}

export async function writeFixture(url: string, command: Command) {
  const [owner, friend, moderator] = await Promise.all(
    ['owner', 'friend', 'moderator'].map((name) => signUp({ url }, name)),
  );
  await command('moderator', 'add', moderator.username);
  const editions = await fillCatalog(owner, friend, moderator);

  const graded = await owner.post('/copies', {
    edition_id: editions.edition.id,
    grade_box: 8,
    grade_label: 6,
    found_where: 'Église 📼',
    found_on: '2025-12-10',
    price_paid: '16.55',
    notes: 'Tab\t, line\n, separator\u2028 and \\',
  });
  for (const { id } of [editions.pending, editions.moved])
    await owner.post('/copies', { edition_id: id });
  await friend.post('/copies', { edition_id: editions.duplicate.id });
  const [hinted, deleted] = await addCopies(owner, ['となりのトトロ', 'Deleted'], {
    edition_hint: { barcode: '012345678905', distributor: 'Tokuma' },
  });
  await owner.put('/top10', { copy_ids: [hinted.id, graded.id] });
  await owner.put('/movies/101/review', { rating: 9, body: 'Best on tape.' });
  await owner.post('/vcrs', { brand: 'JVC', model: 'HR-S9800', hifi: true });
  const finished = await previewOf(url, owner, FINISHED);
  await owner.post(`/imports/${finished.id}/commit`);
  const unfinished = await previewOf(url, owner, UNFINISHED);

  await befriend(owner, friend);
  await moderator.post('/friends', { user_id: owner.id });
  await moderator.post('/follows', { user_id: owner.id });
  await friend.patch('/me', { shelf_public: false });
  await apiClient(url).send('POST', '/auth/login', { email: owner.email, password: 'wrong' });
  const resetCode = (await command('reset-password', friend.username)).trim().split('\n').at(-1);

  const synced = await owner.get('/shelf');
  await owner.delete(`/copies/${deleted.id}`);

  const asked: [typeof owner, string][] = [
    ...[
      '/me',
      '/shelf',
      '/me/editions',
      '/imports',
      `/imports/${unfinished.id}`,
      '/movies/101',
      `/users/${owner.id}`,
      `/users/${owner.id}/top10`,
      `/users/${owner.id}/vcrs`,
      `/users/${friend.id}/shelf`,
      '/friends?state=incoming',
      `/editions/${editions.edition.id}/activity`,
      '/editions?barcode=28485150485',
    ].map((path) => [owner, path]),
    ...['/shelf', '/feed', '/me/editions', '/me/suggestions'].map((path) => [friend, path]),
    ...['/feed', '/moderation/suggestions', '/moderation/decisions'].map((path) => [
      moderator,
      path,
    ]),
  ];
  const replies = [];
  for (const [{ token, get }, path] of asked) replies.push({ token, path, body: await get(path) });
  return {
    owner,
    friend,
    finished,
    unfinished,
    resetCode,
    synced,
    replies,
    deleted,
    editions,
  };
}
