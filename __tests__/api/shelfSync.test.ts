import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyChanges } from '../../src/utils/shelf/applyChanges';
import { addCopies, signUp, signUpModerator, submitEdition } from '../support/collectors';
import { SEEDED, serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();

test('after any mix of changes, concurrent ones included, a refresh equals a full fetch', async () => {
  const [owner, moderator] = [await signUp(server), await signUpModerator(server)];
  await addCopies(owner, ['First']);
  let { items: copies, sync_token: token } = await owner.get('/shelf');
  const pick = (n: number) => copies[n % copies.length] ?? { id: crypto.randomUUID(), movie: {} };
  const decide = (action: string) => async (n: number) => {
    const { items } = await moderator.get('/moderation/editions');
    const item = items[n % items.length];
    return (
      item &&
      moderator.send('POST', `/moderation/editions/${item.id}/${action}`, {
        version: item.version,
        note: `Note ${n}`,
      })
    );
  };
  const changes = {
    add: async (n: number) =>
      owner.post('/copies', {
        edition_id: (await submitEdition(owner, { title: `Film ${n}` })).id,
      }),
    grade: (n: number) => owner.send('PATCH', `/copies/${pick(n).id}`, { grade_box: (n % 10) + 1 }),
    note: (n: number) => owner.send('PATCH', `/copies/${pick(n).id}`, { notes: `Note ${n}` }),
    remove: (n: number) => owner.send('DELETE', `/copies/${pick(n).id}`),
    retitle: (n: number) =>
      server.operator.query('update movies set title = $2 where id = $1', [
        pick(n).movie.id,
        `Title ${n}`,
      ]),
    approve: decide('approve'),
    reject: decide('reject'),
  };
  async function refresh() {
    const reply = await owner.get(`/shelf/changes?since=${token}`);
    copies = applyChanges(copies, reply.changed, reply.deleted_ids);
    token = reply.sync_token;
    expect(copies).toHaveLength(reply.total);
  }

  const change = fc.tuple(fc.constantFrom('add', ...Object.keys(changes)), fc.nat(1000));
  await fc.assert(
    fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 8 }), async (batch) => {
      const writes = Promise.all(batch.map(([kind, n]) => changes[kind](n)));
      await refresh();
      await refresh();
      await writes;
      await refresh();
      expect(copies).toEqual(await owner.all('/shelf?limit=7'));
    }),
    { ...SEEDED, numRuns: 30, endOnFailure: true },
  );
});

test('an unchanged shelf costs a few bytes, and a token from elsewhere or long ago starts over', async () => {
  const owner = await signUp(server);
  await addCopies(owner, ['Krull', 'Alien']);
  const { sync_token } = await owner.get('/shelf');
  const [database, time, snapshot] = sync_token.split('_');
  const since = (token: string) => owner.get(`/shelf/changes?since=${token}`);
  expect(await since(sync_token)).toMatchObject({
    reset: false,
    changed: [],
    deleted_ids: [],
    total: 2,
  });
  expect(await since(`${crypto.randomUUID()}_${time}_${snapshot}`)).toEqual({ reset: true });
  expect(await since(`${database}_1_${snapshot}`)).toEqual({ reset: true });
});
