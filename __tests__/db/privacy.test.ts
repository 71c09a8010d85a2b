import { beforeAll, describe, expect, test } from 'vitest';
import {
  addCopies,
  apiClient,
  befriend,
  signUp,
  signUpModerator,
  submitEdition,
} from '../support/collectors';
import { serverForFile, sqlAs } from '../support/serverForFile';
import { previewOf } from '../support/importing';

const { server } = await serverForFile();
const owner = await signUp(server, 'owner');
const viewers = {
  'signed out': null,
  stranger: await signUp(server),
  follower: await signUp(server),
  'pending friend': await signUp(server),
  friend: await signUp(server),
  'former friend': await signUp(server),
  moderator: await signUpModerator(server),
  blocked: await signUp(server),
  blocking: await signUp(server),
  suspended: await signUp(server),
  owner,
};
for (const name of ['blocked', 'blocking']) {
  await befriend(viewers[name], owner);
  await viewers[name].post('/follows', { user_id: owner.id });
}
await owner.post('/blocks', { user_id: viewers.blocked.id });
await viewers.blocking.post('/blocks', { user_id: owner.id });
const suspend = ({ id }) =>
  viewers.moderator.post(`/moderation/users/${id}/suspend`, { note: 'Spam' });
await suspend(viewers.suspended);
await viewers.follower.post('/follows', { user_id: owner.id });
await viewers['pending friend'].post('/friends', { user_id: owner.id });
for (const name of ['friend', 'former friend']) await befriend(viewers[name], owner);
await owner.delete(`/friends/${viewers['former friend'].id}`);

const [copy] = await addCopies(owner, ['Shelved Home Video'], {
  price_paid: '77.77',
  found_where: 'Secret Shop',
  found_on: '2001-02-03',
  notes: 'Secret note',
  location: 'Secret box',
  tags: ['Secret tag'],
  mold: true,
  for_trade: true,
});
const [hidden] = await addCopies(owner, ['Hidden Home Video'], { hidden: true, for_trade: true });
const unused = await owner.post('/movies', { title: 'Unused Home Video' });
const { id: movie_id } = await owner.get('/movies/111');
const edition = await submitEdition(owner, { movie_id, distributor: 'Pending Label' });
await owner.put('/top10', { copy_ids: [hidden.id, copy.id] });
await owner.post('/wants', { movie_id, note: 'Secret want' });
await owner.put('/movies/111/review', { rating: 9, body: 'Public review' });
await owner.post('/vcrs', { brand: 'Public VCR' });
const { id: importId } = await previewOf(server.url, owner, 'Title\nImported Row');

type Rule = (name: string, isPublic: boolean) => boolean;
let isOwnerSuspended = false;
const signedIn: Rule = (name) =>
  isOwnerSuspended ? name === 'owner' : !['signed out', 'blocked', 'blocking'].includes(name);
const ownerOnly: Rule = (name) => name === 'owner';
const withShelf: Rule = (name, isPublic) =>
  signedIn(name, isPublic) && (isPublic || name === 'owner' || name === 'friend');
const inFeed =
  (rule: Rule): Rule =>
  (name, isPublic) =>
    ['follower', 'friend'].includes(name) && rule(name, isPublic);
const user = `/users/${owner.id}`;
const everywhere = [
  user,
  `${user}/shelf`,
  `${user}/top10`,
  '/feed',
  `/users?q=owner`,
  '/movies/111/reviews',
];

// What it is, who may see it, a trace of it, and where to look by HTTP and by SQL.
const DATA: [string, Rule, string, string[], string | null][] = [
  ['copies', withShelf, copy.id, [`${user}/shelf`], 'copies'],
  [
    'the count of the copies that are not hidden',
    (name, isPublic) => name !== 'owner' && withShelf(name, isPublic),
    '"copy_count":1',
    [user],
    null,
  ],
  ['mold', withShelf, '"mold":true', [`${user}/shelf`], 'copies'],
  ['what is for trade', withShelf, copy.id, [`${user}/shelf?for_trade=true&q=home`], null],
  [
    'a hidden copy',
    ownerOnly,
    hidden.id,
    [...everywhere, `${user}/shelf?for_trade=true&q=home`],
    'copies',
  ],
  ['a hidden copy in the Top 10', ownerOnly, hidden.id, [`${user}/top10`], 'top_ten_entries'],
  ['the gap that it would leave', ownerOnly, '"position":2', [`${user}/top10`], null],
  [
    'its title',
    ownerOnly,
    'Hidden Home',
    [...everywhere, `/movies/${hidden.movie.id}`],
    'movie_documents',
  ],
  ['a want', ownerOnly, 'Secret want', [...everywhere, '/wants', '/movies/111'], 'want_documents'],
  ['the Top 10', withShelf, copy.id, [`${user}/top10`], 'top_ten_entries'],
  [
    'a shelved hand-added title',
    withShelf,
    'Shelved Home Video',
    [`/movies/${copy.movie.id}`],
    'movie_documents',
  ],
  [
    'an unused hand-added title',
    ownerOnly,
    'Unused Home Video',
    [`/movies/${unused.id}`, '/movies/search?q=unused+home'],
    'movie_documents',
  ],
  [
    'a hand-added title in search',
    ownerOnly,
    'Shelved Home Video',
    ['/movies/search?q=shelved+home'],
    null,
  ],
  ...['77.77', 'Secret Shop', '2001-02-03', 'Secret note', 'Secret box', 'Secret tag'].map(
    (trace): (typeof DATA)[0] => [trace, ownerOnly, trace, everywhere, 'copy_details'],
  ),
  ['the e-mail address', ownerOnly, owner.email, [...everywhere, '/me'], 'me_document()'],
  [
    'a pending edition',
    (name) => name === 'owner' || name === 'moderator',
    'Pending Label',
    [`/editions/${edition.id}`],
    'editions',
  ],
  [
    'who submitted it',
    (name) => name === 'owner' || name === 'moderator',
    owner.id,
    [`/editions/${edition.id}`],
    'edition_submissions',
  ],
  ['an import', ownerOnly, 'Imported Row', [`/imports/${importId}`], 'import_rows'],
  ['the collector', signedIn, owner.username, everywhere, `profile_document('${owner.id}')`],
  [
    'their row',
    (name, isPublic) => name === 'moderator' || signedIn(name, isPublic),
    owner.username,
    [],
    'users',
  ],
  ['review events', signedIn, 'review_posted', [], 'feed_events'],
  ['a review', signedIn, 'Public review', ['/movies/111/reviews'], 'reviews'],
  ['a VCR', signedIn, 'Public VCR', [`${user}/vcrs`], 'vcrs'],
  ['shelf events', withShelf, 'copy_added', [], 'feed_events'],
  ['shelf events in the feed', inFeed(withShelf), 'top10_changed', ['/feed'], null],
  ['review events in the feed', inFeed(signedIn), 'review_posted', ['/feed'], null],
];

describe.each(['public', 'private', 'suspended'])('with a %s owner', (standing) => {
  const isPublic = standing !== 'private';
  beforeAll(async () => {
    isOwnerSuspended = standing === 'suspended';
    if (isOwnerSuspended) await suspend(owner);
  });
  test.each(DATA)('who sees %s', async (_, rule, trace, paths, table) => {
    await owner.patch('/me', { shelf_public: isPublic });
    for (const [name, viewer] of Object.entries(viewers)) {
      const { send } = apiClient(server.url, viewer?.token);
      const replies = await Promise.all(paths.map(async (path) => (await send('GET', path)).body));
      if (paths.length > 0)
        expect(JSON.stringify(replies).includes(trace), `${name}, by HTTP`).toBe(
          rule(name, isPublic),
        );
      if (!table) continue;
      const rows = await sqlAs(
        server,
        viewer,
      )(Object.assign([`select * from ${table}`], { raw: [] }));
      expect(JSON.stringify(rows).includes(trace), `${name}, by SQL`).toBe(rule(name, isPublic));
    }
  });
});
