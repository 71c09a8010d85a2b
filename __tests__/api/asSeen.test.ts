import { expect, test } from 'vitest';
import { addCopies, befriend, signUp } from '../support/collectors';
import { serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();
const pair = async () => [await signUp(server), await signUp(server)];

const REACH = {
  none: async () => undefined,
  outgoing: (me, other) => me.post('/friends', { user_id: other.id }),
  incoming: (me, other) => other.post('/friends', { user_id: me.id }),
  friends: befriend,
};

// What each button leaves, when the friendship really stands at none, outgoing, incoming and friends.
test.each([
  ['Add friend', 'POST', 'none', ['outgoing', 'outgoing', 'friends', 'friends']],
  ['Accept', 'POST', 'incoming', [409, 409, 'friends', 'friends']],
  ['Cancel request', 'DELETE', 'outgoing', ['none', 'none', 409, 409]],
  ['Decline', 'DELETE', 'incoming', ['none', 409, 'none', 409]],
  ['Unfriend', 'DELETE', 'friends', ['none', 409, 409, 'none']],
])('%s does what it says or nothing', async (_, method, seen, outcomes) => {
  const [me, other] = await pair();
  for (const [index, [standing, reach]] of Object.entries(REACH).entries()) {
    await me.delete(`/friends/${other.id}`);
    await reach(me, other);
    const { status } = await (method === 'POST'
      ? me.send(method, '/friends', { user_id: other.id, seen })
      : me.send(method, `/friends/${other.id}?seen=${seen}`));
    const { friendship } = await me.get(`/users/${other.id}`);
    expect([status, friendship], standing).toEqual(
      outcomes[index] === 409 ? [409, standing] : [200, outcomes[index]],
    );
  }
});

test('of a cancel and an accept at the same moment, exactly one wins', async () => {
  const [me, other] = await pair();
  for (let round = 0; round < 15; round++) {
    await me.delete(`/friends/${other.id}`);
    await me.post('/friends', { user_id: other.id });
    const [cancel, accept] = await Promise.all([
      me.send('DELETE', `/friends/${other.id}?seen=outgoing`),
      other.send('POST', '/friends', { user_id: me.id, seen: 'incoming' }),
    ]);
    const { friendship } = await me.get(`/users/${other.id}`);
    expect([cancel.status, accept.status]).toEqual(friendship === 'none' ? [200, 409] : [409, 200]);
  }
});

test('a review replaces only the one that was seen, and may be sent twice', async () => {
  const me = await signUp(server);
  const put = async (body) => (await me.send('PUT', '/movies/111/review', body)).status;
  const first = { rating: 9, body: 'Long thoughts' };
  expect([await put({ ...first, seen: null }), await put({ ...first, seen: null })]).toEqual([
    200, 200,
  ]);
  for (const seen of [null, { rating: 9 }, { ...first, rating: 8 }])
    expect(await put({ rating: 5, seen })).toBe(409);
  expect((await me.get('/movies/111')).my_review).toMatchObject(first);
  expect(await put({ rating: 5, seen: first })).toBe(200);
  expect(await put({ rating: 6, seen: { rating: 5, body: null } })).toBe(200);
  expect(await put({ rating: 7 })).toBe(200);
});

test('a VCR refuses a change only to a field that has changed', async () => {
  const [me, other] = await pair();
  const seen = await me.post('/vcrs', { brand: 'JVC' });
  const patch = (body, who = me) => who.send('PATCH', `/vcrs/${seen.id}`, { ...body, seen });
  for (let tries = 0; tries < 2; tries++)
    expect((await patch({ notes: 'New belts' })).status).toBe(200);
  expect((await patch({ notes: null, hifi: true })).status).toBe(409);
  expect((await patch({ model: 'X' }, other)).status).toBe(403);
  expect((await patch({ model: 'HR' })).body).toMatchObject({
    model: 'HR',
    notes: 'New belts',
    hifi: false,
  });
});

test('a Top 10 replaces only the list that was seen, less any deleted copy', async () => {
  const me = await signUp(server);
  const [a, b, c] = (await addCopies(me, ['A', 'B', 'C'])).map((copy) => copy.id);
  const put = async (copy_ids, seen) => (await me.send('PUT', '/top10', { copy_ids, seen })).status;
  expect([await put([a, b, c], []), await put([a, b, c], [])]).toEqual([200, 200]);
  expect([await put([a], []), await put([a], [b, a, c])]).toEqual([409, 409]);
  await me.delete(`/copies/${b}`);
  expect(await put([c, a], [a, b, c])).toBe(200);
});
