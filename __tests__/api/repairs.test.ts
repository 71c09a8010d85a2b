import { setTimeout } from 'node:timers/promises';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyChanges } from '../../src/utils/shelf/applyChanges';
import { approvedEdition, newBarcode, signUp, signUpModerator } from '../support/collectors';
import { importAll } from '../support/importing';
import { SEEDED, serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();
const moderator = await signUpModerator(server);
const merge = (kind, id, into) =>
  moderator.send('POST', `/moderation/${kind}/${id}/merge`, { into });
const takeBack = (id) => moderator.send('POST', `/moderation/decisions/${id}/take-back`);

test('a merged edition’s id and barcode lead to the kept one, until that is taken back', async () => {
  const owner = await signUp(server);
  const kept = await approvedEdition(server, owner);
  const gone = await approvedEdition(server, owner, { barcode: newBarcode() });
  await owner.post('/wants', { movie_id: gone.movie_id, edition_id: gone.id });
  expect(
    (await owner.send('POST', `/moderation/editions/${gone.id}/merge`, { into: kept.id })).status,
  ).toBe(403);
  const { body } = await merge('editions', gone.id, kept.id);
  expect([
    (await merge('editions', kept.id, gone.id)).status,
    (await merge('editions', kept.id, kept.id)).status,
  ]).toEqual([409, 400]);

  const stranger = await signUp(server);
  const { shelf } = await importAll(
    server.url,
    stranger,
    `Title,UPC\nDeathstalker,${gone.barcode}`,
  );
  expect([
    await stranger.get(`/editions/${gone.id}`),
    ...(await stranger.all(`/editions?barcode=${gone.barcode}`)),
    (await stranger.post('/copies', { edition_id: gone.id })).edition,
    shelf[0].edition,
    (await owner.all('/wants'))[0].edition,
  ]).toMatchObject(Array(5).fill({ id: kept.id }));
  await takeBack(body.decision_id);
  expect(await owner.all('/wants')).toMatchObject([
    { edition: { id: gone.id, status: 'approved' } },
  ]);
});

test('a retired edition leaves its copies their details, and its creator cannot bring it back', async () => {
  const owner = await signUp(server);
  const { id, barcode } = await approvedEdition(server, owner, { barcode: newBarcode() });
  await owner.post('/copies', { edition_id: id, grade_box: 7 });
  const { decision_id } = await moderator.post(`/moderation/editions/${id}/retire`, {
    note: 'A bootleg.',
  });
  expect(await owner.all('/shelf')).toMatchObject([
    { edition: null, grade_box: 7, barcode, edition_hint: { distributor: 'Vestron Video' } },
  ]);
  expect(await owner.all(`/editions?barcode=${barcode}`)).toEqual([]);
  expect([
    (await owner.send('PATCH', `/editions/${id}`, { big_box: true })).status,
    (await owner.send('POST', '/copies', { edition_id: id })).status,
  ]).toEqual([409, 403]);
  await takeBack(decision_id);
  expect(await owner.all('/shelf')).toMatchObject([{ edition: { id }, edition_hint: null }]);
});

test('a catalog title is renamed by a proposal, listed with its likely film, and merged into that', async () => {
  const owner = await signUp(server);
  const { id: target_id, movie_id } = await approvedEdition(server, owner, { title: 'Termnator' });
  async function approve(target_type, proposed_changes) {
    const { id, version } = await owner.post('/suggestions', {
      target_type,
      target_id,
      proposed_changes,
      reason: 'It is on the box.',
    });
    return moderator.post(`/moderation/suggestions/${id}/approve`, { version });
  }
  const renamed = await approve('movie_rename', { title: 'The Terminator', year: 1984 });
  const { likely } = (await moderator.all('/moderation/titles')).find(({ id }) => id === movie_id);
  expect((await owner.get('/movies/search?q=terminator')).items).toHaveLength(2);
  const merged = await approve('movie_merge', { movie_id: likely.id });
  expect([
    ...(await owner.get('/movies/search?q=terminator')).items,
    await owner.get(`/movies/${movie_id}`),
  ]).toMatchObject([{ tmdb_id: 218, edition_count: 1 }, { tmdb_id: 218 }]);
  expect((await moderator.all('/moderation/decisions')).slice(0, 2)).toMatchObject([
    { action: 'movie_merge' },
    { action: 'movie_rename' },
  ]);
  for (const { decision_id } of [merged, renamed]) await takeBack(decision_id);
  expect((await owner.get('/movies/search?q=termnator')).items[0]).toMatchObject({
    title: 'Termnator',
    edition_count: 1,
  });
});

test('no run of merges, retirements and take-backs loses anything, and a device catches up', async () => {
  const step = fc.tuple(
    fc.constantFrom('editions', 'movies', 'retire', 'take back'),
    fc.nat(3),
    fc.nat(3),
  );
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 8, maxLength: 12 }),
    async (steps) => {
      const owner = await signUp(server);
      const texts = ['First text', 'Second text', 'x'.repeat(4995), 'y'.repeat(3000)];
      const editions = [];
      for (const [at, body] of texts.entries()) {
        const edition = await approvedEdition(server, owner, { catalog_number: `${at}` });
        const { id: edition_id, movie_id } = edition;
        for (const subject of [{ movie_id, edition_id }, { movie_id }]) {
          await owner.post('/copies', { ...subject, grade_box: at + 1, notes: `Note ${at}` });
          await owner.post('/wants', { ...subject, note: `Want ${at}` });
        }
        await owner.put(`/movies/${movie_id}/review`, { rating: 5, body });
        editions.push(edition);
      }
      const start = await owner.get('/shelf');
      let { items: device, sync_token } = start;
      const made = [];

      for (const [act, a, b] of steps) {
        const key = act === 'movies' ? 'movie_id' : 'id';
        let reply;
        if (act === 'take back') reply = await takeBack(made[a % made.length] ?? owner.id);
        else if (act === 'retire')
          reply = await moderator.send('POST', `/moderation/editions/${editions[a].id}/retire`, {
            note: 'No.',
          });
        else reply = await merge(act, editions[a][key], editions[b][key]);
        expect(reply.body.error?.code ?? 'done').toMatch(
          /^(done|invalid|not_in_catalog|not_found|already_decided|changed)$/,
        );
        if (reply.body.decision_id) made.unshift(reply.body.decision_id);

        const changes = await owner.get(`/shelf/changes?since=${sync_token}`);
        [device, sync_token] = [
          applyChanges(device, changes.changed, changes.deleted_ids),
          changes.sync_token,
        ];
        expect(device).toEqual(await owner.all('/shelf'));
        expect(device).toMatchObject(
          start.items.map(({ id, grade_box, notes }) => ({ id, grade_box, notes })),
        );
        expect((await owner.all('/wants')).filter(({ movie, note }) => movie && note)).toHaveLength(
          8,
        );
        const shown = JSON.stringify(
          await Promise.all(
            editions.map(({ movie_id }) => moderator.all(`/movies/${movie_id}/reviews`)),
          ),
        );
        expect(texts.filter((text) => !shown.includes(text)).map((text) => text[0])).toEqual([]);
      }
    },
  );
  await fc.assert(property, { ...SEEDED, numRuns: 12, endOnFailure: true });
});

test.each(['editions', 'movies'])(
  'a copy that is added during a merge of %s ends on the kept one',
  async (kind) => {
    const owner = await signUp(server);
    for (let round = 0; round < 8; round++) {
      const [gone, kept] = [
        await approvedEdition(server, owner),
        await approvedEdition(server, owner),
      ];
      const key = kind === 'editions' ? 'id' : 'movie_id';
      const add = (n) =>
        setTimeout(n * 2).then(() =>
          owner.post(
            '/copies',
            kind === 'movies' && n % 2 ? { movie_id: gone.movie_id } : { edition_id: gone.id },
          ),
        );
      await Promise.all([
        setTimeout(round).then(() => merge(kind, gone[key], kept[key])),
        ...[0, 1, 2, 3, 4, 5].map(add),
      ]);
      expect((await owner.get('/shelf?limit=6')).items).toMatchObject(
        Array(6).fill({ movie: { id: kept.movie_id } }),
      );
    }
  },
);
