import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { feedPage } from '../../src/utils/contract/api/feed';
import { addCopies, signUp } from '../support/collectors';
import { SEEDED, serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();

async function followedPair() {
  const [actor, follower] = [await signUp(server), await signUp(server)];
  await follower.post('/follows', { user_id: actor.id });
  const types = async (cursor = '') =>
    feedPage.parse(await follower.get(`/feed?cursor=${cursor}`)).items.map((event) => event.type);
  return { actor, follower, types };
}

test('after going private only the review shows, on old cursors too', async () => {
  const { actor, follower, types } = await followedPair();
  const [copy] = await addCopies(actor, ['Krull']);
  await actor.put('/top10', { copy_ids: [copy.id] });
  await actor.put('/movies/111/review', { rating: 9 });
  const { next_cursor } = await follower.get('/feed?limit=1');
  expect(await types(next_cursor)).toEqual(['top10_changed', 'copy_added']);
  await actor.patch('/me', { shelf_public: false });
  expect([await types(), await types(next_cursor)]).toEqual([['review_posted'], []]);
});

test('an edited review or unchanged Top 10 makes no event, and events go with their subjects', async () => {
  const { actor, types } = await followedPair();
  const [copy] = await addCopies(actor, ['Krull']);
  for (const rating of [4, 8]) {
    await actor.put('/top10', { copy_ids: [copy.id] });
    await actor.put('/movies/101/review', { rating });
  }
  expect(await types()).toHaveLength(3);
  expect(await actor.get('/movies/101')).toMatchObject({ average_rating: 8, review_count: 1 });
  await actor.delete(`/copies/${copy.id}`);
  await actor.delete('/movies/101/review');
  expect(await types()).toEqual([]);
});

test('paging the feed while events arrive repeats and skips nothing', async () => {
  const follower = await signUp(server);
  const { id: movie_id } = await follower.get('/movies/111');
  const actors = await Promise.all([1, 2, 3, 4, 5].map(() => signUp(server)));
  for (const { id } of actors) await follower.post('/follows', { user_id: id });
  const added = [];
  const add = async (n: number) => added.push((await actors[n].post('/copies', { movie_id })).id);

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(4), { maxLength: 4 }),
      fc.integer({ min: 2, max: 9 }),
      async (authors, limit) => {
        await Promise.all(authors.map(add));
        const expected = [...added].sort();
        const seen = [];
        for (let cursor = ''; cursor !== null;) {
          const page = await follower.get(`/feed?limit=${limit}&cursor=${cursor}`);
          seen.push(...page.items);
          cursor = page.next_cursor;
          if (seen.length <= limit * 2) await add(limit % 5);
        }
        expect(seen.map((event) => event.copy.id).sort()).toEqual(expected);
        expect(seen.map((event) => event.created_at)).toEqual(
          seen
            .map((event) => event.created_at)
            .sort()
            .reverse(),
        );
      },
    ),
    { ...SEEDED, numRuns: 10, endOnFailure: true },
  );
});

test('after a refusal, asking back is a new request', async () => {
  const [a, b] = [await signUp(server), await signUp(server)];
  await a.post('/friends', { user_id: b.id });
  await b.delete(`/friends/${a.id}`);
  expect([await a.all('/friends?state=outgoing'), await b.all('/friends?state=incoming')]).toEqual([
    [],
    [],
  ]);
  expect(await b.post('/friends', { user_id: a.id })).toMatchObject({
    friendship: 'outgoing',
    friend_count: 0,
  });
  expect(await b.post('/friends', { user_id: a.id })).toMatchObject({ friendship: 'outgoing' });
  expect(await a.post('/friends', { user_id: b.id })).toMatchObject({
    friendship: 'friends',
    friend_count: 1,
  });
});

test('two who ask at once are friends, and nobody befriends or follows themselves', async () => {
  const [a, b] = [await signUp(server), await signUp(server)];
  await Promise.all([a.post('/friends', { user_id: b.id }), b.post('/friends', { user_id: a.id })]);
  expect(await a.all('/friends')).toEqual([{ id: b.id, username: b.username }]);
  for (const path of ['/friends', '/follows']) {
    expect((await a.send('POST', path, { user_id: a.id })).status).toBe(400);
    expect((await a.send('POST', path, { user_id: crypto.randomUUID() })).status).toBe(404);
  }
});

test('a VCR is added once, and only its owner changes it', async () => {
  const [owner, other] = [await signUp(server), await signUp(server)];
  const vcr = await owner.post('/vcrs', { brand: 'JVC' });
  await owner.post('/vcrs', vcr);
  expect((await other.send('PATCH', `/vcrs/${vcr.id}`, { hifi: true })).status).toBe(403);
  expect((await other.send('DELETE', `/vcrs/${vcr.id}`)).status).toBe(403);
  expect(await other.all(`/users/${owner.id}/vcrs`)).toEqual([vcr]);
});
