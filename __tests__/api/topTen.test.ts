import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCopies, signUp } from '../support/collectors';
import { SEEDED, serverForFile, sqlAs } from '../support/serverForFile';

const { server } = await serverForFile();
const owner = await signUp(server);
const { id: movie_id } = await owner.get('/movies/111');
const newCopy = async () => (await owner.post('/copies', { movie_id })).id as string;
const shelfOf = (count: number) => Promise.all(Array.from({ length: count }, newCopy));

async function savedIds() {
  const entries = await owner.all(`/users/${owner.id}/top10`);
  expect(entries.map((entry) => entry.position)).toEqual(entries.map((_, index) => index + 1));
  return entries.map((entry) => entry.copy.id);
}

test('the database refuses an eleventh, a repeat and another’s copy, and the list stays', async () => {
  const ids = await shelfOf(11);
  const [others] = await addCopies(await signUp(server), ['Krull']);
  await owner.put('/top10', { copy_ids: ids.slice(0, 2) });
  for (const [wanted, status] of [
    [ids, 400],
    [[ids[0], ids[0]], 400],
    [[others.id], 403],
    [[crypto.randomUUID()], 404],
  ]) {
    await expect(sqlAs(server, owner)`select save_top_ten(${wanted})`).rejects.toMatchObject({
      code: `VH${status}`,
    });
    expect((await owner.send('PUT', '/top10', { copy_ids: wanted })).status).toBe(status);
  }
  await expect(sqlAs(server, owner)`update top_ten_entries set position = 9`).rejects.toMatchObject(
    { code: '42501' },
  );
  expect(await savedIds()).toEqual(ids.slice(0, 2));
});

test('adds, moves, removals and deletions always leave positions 1 to n', async () => {
  const shelf = await shelfOf(12);
  const places = fc.shuffledSubarray([...shelf.keys()], { maxLength: 10 });
  await fc.assert(
    fc.asyncProperty(
      places,
      fc.uniqueArray(fc.nat(11), { maxLength: 3 }),
      async (chosen, deleted) => {
        const copy_ids = chosen.map((index) => shelf[index]);
        await owner.put('/top10', { copy_ids });
        for (const index of deleted) {
          await owner.delete(`/copies/${shelf[index]}`);
          shelf[index] = await newCopy();
        }
        expect(await savedIds()).toEqual(copy_ids.filter((id) => shelf.includes(id)));
      },
    ),
    { ...SEEDED, numRuns: 30, endOnFailure: true },
  );
});

test('so do saves and deletions at once, with no fault or deadlock', async () => {
  for (let round = 0; round < 10; round++) {
    const ids = await shelfOf(10);
    await owner.put('/top10', { copy_ids: ids });
    const replies = await Promise.all([
      owner.send('PUT', '/top10', { copy_ids: ids.toReversed() }),
      ...[0, 4, 5].map((index) => owner.send('DELETE', `/copies/${ids[index]}`)),
      owner.send('PUT', '/top10', { copy_ids: ids.slice(round % 7) }),
    ]);
    expect(replies.filter(({ status }) => ![200, 204, 404].includes(status))).toEqual([]);
    expect(await savedIds()).not.toContain(ids[4]);
  }
});
