import assert from 'node:assert/strict';
import { apiClient, type Collector, signUp } from '../support/collectors';

/** Adds copies from several connections until told to stop, and remembers which were acknowledged. */
export async function createWriter(url: string) {
  const collector = await signUp({ url });
  const { id: movie_id } = await collector.post('/movies', { title: 'Krull' });
  const acknowledged: string[] = [];

  const addOne = async (address: string) => {
    acknowledged.push(
      (await apiClient(address, collector.token).post('/copies', { movie_id, notes: 'Kept' })).id,
    );
  };

  function start(...addresses: string[]) {
    let isStopped = false;
    const lanes = [0, 1, 2, 3].map(async (lane) => {
      while (!isStopped)
        await addOne(addresses[lane % addresses.length]).catch(
          () => new Promise((resume) => setTimeout(resume, 10)),
        );
    });
    return () => ((isStopped = true), Promise.all(lanes));
  }

  async function assertNothingLost(address: string) {
    const shelf = await apiClient(address, collector.token).all('/shelf?limit=1000');
    const kept = new Set(shelf.map((copy) => copy.id));
    assert.deepEqual(
      acknowledged.filter((id) => !kept.has(id)),
      [],
    );
    assert.deepEqual(
      shelf.filter((copy) => copy.notes !== 'Kept'),
      [],
      'half a write survived',
    );
  }
  return { collector, acknowledged, addOne, start, assertNothingLost };
}

/** Users write and read at once, each with a secret that no other reply may hold. */
export async function crowd(addresses: string[], size: number, seconds: number) {
  const users: Collector[] = await Promise.all(
    Array.from({ length: size }, (_, index) =>
      signUp({ url: addresses[index % addresses.length] }),
    ),
  );
  const deadline = Date.now() + seconds * 1000;
  let replies = 0;
  await Promise.all(
    users.map(async (user, index) => {
      const neighbour = users[(index + 1) % size];
      const { id: movie_id } = await user.post('/movies', { title: 'Krull' });
      await user.post('/follows', { user_id: neighbour.id });
      do {
        const saved = await user.post('/copies', { movie_id, notes: `secret:${user.id}` });
        assert.equal(saved.notes, `secret:${user.id}`);
        const me = await user.get('/me');
        assert.equal(me.email, user.email);
        const seen = await Promise.all(
          ['/shelf?limit=5', `/users/${neighbour.id}/shelf?limit=5`, '/feed?limit=5'].map((path) =>
            user.get(path),
          ),
        );
        assert.deepEqual([...new Set(JSON.stringify(seen).match(/secret:[\w-]+/g))], [saved.notes]);
        replies += 5;
      } while (Date.now() < deadline);
    }),
  );
  return replies;
}
