import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { newestFirst } from '../../src/utils/contract/api/paging';
import {
  addCopies,
  approvedEdition,
  befriend,
  newBarcode,
  signUp,
  signUpModerator,
  submitEdition,
} from '../support/collectors';
import { importAll, previewOf, whenMatched } from '../support/importing';
import { serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();
const moderator = await signUpModerator(server);
const { query } = server.operator;

const idsOf = (copies) => copies.map(({ id }) => id);
const undo = (owner, { change_id }) => owner.post(`/changes/${change_id}/undo`);
const undoLatest = async (owner) =>
  undo(owner, { change_id: (await owner.get('/changes')).items[0].id });
const editMany = (owner, copies, changes) =>
  owner.post('/copies/bulk-edit', { copy_ids: idsOf(copies), changes });
const merge = (gone, kept) =>
  moderator.post(`/moderation/editions/${gone.id}/merge`, { into: kept.id });
const noted = (copy, notes) => `Title,Copy id,Notes\n${copy.movie.title},${copy.id},${notes}`;

async function matchAll(owner) {
  const { id } = await owner.post('/me/titles/match');
  await whenMatched(owner, id);
  await owner.post(`/imports/${id}/commit`);
}

describe('undo', () => {
  test('keeps later edits, takes tags one by one, and says what it kept', async () => {
    const owner = await signUp(server);
    const copies = await addCopies(owner, ['Krull', 'Tron'], { tags: ['old'], location: 'Attic' });
    const change = await editMany(owner, copies, {
      add_tags: ['signed'],
      remove_tags: ['old'],
      location: 'Box 7',
    });
    await owner.patch(`/copies/${copies[1].id}`, { tags: ['signed', 'rare'], location: 'Box 8' });
    const result = { restored: 1, removed: 0, kept: 1 };
    expect(await undo(owner, change)).toEqual(result);
    expect(await owner.all('/shelf')).toMatchObject([
      { tags: ['rare', 'old'], location: 'Box 8' },
      { tags: ['old'], location: 'Attic' },
    ]);

    await owner.patch(`/copies/${copies[0].id}`, { location: 'Box 7' });
    expect(await undo(owner, change)).toEqual(result);
    expect((await owner.all('/shelf'))[1].location).toBe('Box 7');
  });

  test('can itself be undone, and is nobody else’s', async () => {
    const owner = await signUp(server);
    const [copy] = await addCopies(owner, ['Krull'], { notes: 'Signed' });
    const [{ id }] = await owner.all('/changes');
    expect((await moderator.send('POST', `/changes/${id}/undo`)).status).toBe(404);
    expect((await moderator.send('GET', `/copies/${copy.id}/history`)).status).toBe(404);
    expect(await undoLatest(owner)).toEqual({ restored: 1, removed: 1, kept: 0 });
    expect(await owner.all('/shelf')).toEqual([]);
    await undoLatest(owner);
    expect(await owner.all('/shelf')).toMatchObject([{ id: copy.id, notes: 'Signed' }]);
  });

  test.each(['a merge', 'Match all', 'a bulk edit and its undo'])(
    'of an import is not spoiled by %s',
    async (between) => {
      const owner = await signUp(server);
      const [gone, kept] = [
        await approvedEdition(server, owner),
        await approvedEdition(server, owner),
      ];
      const subject =
        between === 'a merge'
          ? { edition_id: gone.id }
          : { movie_id: (await owner.post('/movies', { title: 'Alien' })).id };
      const copy = await owner.post('/copies', { ...subject, notes: 'From my uncle' });
      const file = `${noted(copy, '')}\nBack to the Future,${randomUUID()},`;
      const { done, shelf } = await importAll(server.url, owner, file);
      expect(shelf).toMatchObject([{ notes: null }, { notes: null }]);

      if (between === 'a merge') await merge(gone, kept);
      else if (between === 'Match all') await matchAll(owner);
      else await undo(owner, await editMany(owner, shelf, { location: 'Box 7' }));
      expect(await owner.delete(`/imports/${done.id}`)).toEqual({
        removed: 1,
        restored: 1,
        kept: 0,
      });
      expect(await owner.all('/shelf')).toMatchObject([{ id: copy.id, notes: 'From my uncle' }]);
      expect(await owner.all('/shelf/deleted')).toEqual([]);
    },
  );

  test('of an import’s change, from the list, removes the import and its wants too', async () => {
    const owner = await signUp(server);
    await importAll(server.url, owner, 'Title,Status\nAlien,\nThe Terminator,wish list');
    expect(await owner.all('/changes')).toMatchObject([
      { kind: 'import', count: 1, titles: ['Alien'] },
    ]);
    await undoLatest(owner);
    for (const path of ['/shelf', '/wants', '/imports', '/changes'])
      expect(await owner.all(path)).toEqual([]);
  });

  test('of a change of film brings back a title that was deleted since', async () => {
    const owner = await signUp(server);
    const [copy] = await addCopies(owner, ['Our Wedding']);
    await owner.patch(`/copies/${copy.id}`, { movie_id: (await owner.get('/movies/111')).id });
    await owner.delete(`/movies/${copy.movie.id}`);
    expect(await owner.all(`/copies/${copy.id}/history`)).toMatchObject([
      {
        kind: 'edit',
        before: { movie: { title: 'Our Wedding' } },
        after: { movie: { title: 'Alien' } },
      },
      { kind: 'add', before: null, after: { movie: { title: 'Our Wedding' } } },
    ]);
    await undoLatest(owner);
    expect(await owner.all('/shelf')).toMatchObject([{ movie: copy.movie }]);
    expect((await owner.get('/movies/search?q=our wedding')).items).toMatchObject([
      { on_shelf: true },
    ]);
  });
});

describe('an import', () => {
  test('keeps a note that was edited after its preview, and a want whose note was edited', async () => {
    const owner = await signUp(server);
    const [copy] = await addCopies(owner, ['Krull'], { notes: 'Old' });
    const file = `Title,Copy id,Notes,Price,Status\nKrull,${copy.id},From the file,2,\nAlien,,,,wish list`;
    const { id } = await previewOf(server.url, owner, file);
    await owner.patch(`/copies/${copy.id}`, { notes: 'By hand' });
    expect(await owner.post(`/imports/${id}/commit`)).toMatchObject({
      changed_count: 1,
      kept_count: 1,
    });
    expect(await owner.all('/shelf')).toMatchObject([{ notes: 'By hand', price_paid: '2.00' }]);

    await owner.patch(`/wants/${(await owner.all('/wants'))[0].id}`, { note: 'Big box only' });
    await owner.delete(`/imports/${id}`);
    expect(await owner.all('/wants')).toMatchObject([{ note: 'Big box only' }]);
  });

  test('keeps a row’s details when its edition is retired or withdrawn after the preview', async () => {
    const owner = await signUp(server);
    const fields = () => ({ barcode: newBarcode(), catalog_number: 'VA 5048' });
    const editions = [
      await approvedEdition(server, owner, fields()),
      await submitEdition(owner, fields()),
    ];
    const rows = editions.map(({ barcode }) => `Deathstalker,${barcode},Vestron,VA-5048`);
    const { id } = await previewOf(
      server.url,
      owner,
      ['Title,UPC,Distributor,Cat no', ...rows].join('\n'),
    );
    await moderator.post(`/moderation/editions/${editions[0].id}/retire`, { note: 'No.' });
    await owner.delete(`/editions/${editions[1].id}`);
    await owner.post(`/imports/${id}/commit`);
    expect(await owner.all('/shelf')).toMatchObject(
      editions.map(({ barcode }) => ({
        barcode,
        edition: null,
        edition_hint: { distributor: 'Vestron', catalog_number: 'VA-5048' },
      })),
    );
  });
});

describe('a deleted copy', () => {
  test('comes back with its id and details, but with no feed event or Top 10 place', async () => {
    const [owner, friend] = [await signUp(server), await signUp(server)];
    await befriend(owner, friend);
    const [copy] = await addCopies(owner, ['Krull'], {
      grade_box: 7,
      price_paid: 0,
      tags: ['a'],
      found_on: '2025-12-10',
    });
    await owner.put('/top10', { copy_ids: [copy.id] });
    const { sync_token } = await owner.get('/shelf');
    await owner.delete(`/copies/${copy.id}`);
    const same = { ...copy, updated_at: expect.any(String) };
    expect(await owner.all('/shelf/deleted')).toMatchObject([same]);
    expect([
      (await friend.send('POST', `/copies/${copy.id}/restore`)).status,
      (await friend.send('DELETE', `/shelf/deleted/${copy.id}`)).status,
      (
        await friend.send('POST', '/copies', {
          id: copy.id,
          movie_id: (await friend.get('/movies/111')).id,
        })
      ).status,
    ]).toEqual([404, 404, 409]);

    for (let tries = 0; tries < 2; tries++)
      expect(await owner.post(`/copies/${copy.id}/restore`)).toEqual(same);
    expect(await owner.get(`/shelf/changes?since=${sync_token}`)).toMatchObject({
      changed: [same],
      deleted_ids: [],
    });
    expect([
      await friend.all('/feed'),
      await owner.all(`/users/${owner.id}/top10`),
      await owner.all('/shelf/deleted'),
    ]).toEqual([[], [], []]);
  });

  test('follows a merge and a match, and otherwise returns with the words that it had', async () => {
    const owner = await signUp(server);
    const [gone, kept] = [
      await approvedEdition(server, owner, { barcode: newBarcode() }),
      await approvedEdition(server, owner),
    ];
    const pending = await submitEdition(owner, {
      title: 'Local Wrestling',
      year: 1991,
      catalog_number: '12',
    });
    const copies = [
      await owner.post('/copies', { edition_id: gone.id }),
      ...(await addCopies(owner, ['Alien'])),
      await owner.post('/copies', { edition_id: pending.id }),
    ];
    const change = await owner.post('/copies/bulk-delete', { copy_ids: idsOf(copies) });
    await merge(gone, kept);
    await owner.delete(`/editions/${pending.id}`);
    await owner.delete(`/movies/${pending.movie_id}`);
    await matchAll(owner);
    await query('select private.prune()');

    const expected = [
      {
        edition: null,
        movie: { title: 'Local Wrestling', release_year: 1991 },
        edition_hint: { distributor: 'Vestron Video', catalog_number: '12' },
      },
      { movie: { tmdb_id: 111 } },
      { edition: { id: kept.id }, barcode: gone.barcode },
    ];
    expect((await owner.all('/shelf/deleted')).sort(newestFirst)).toMatchObject(expected);
    expect(await undo(owner, change)).toMatchObject({ restored: 3 });
    expect(await owner.all('/shelf')).toMatchObject(expected);
  });

  test('does not show what its edition’s creator wrote after the approval was taken back', async () => {
    const [author, owner] = [await signUp(server), await signUp(server)];
    const { id, version } = await submitEdition(author);
    const { decision_id } = await moderator.post(`/moderation/editions/${id}/approve`, { version });
    const copy = await owner.post('/copies', { edition_id: id });
    await owner.delete(`/copies/${copy.id}`);
    await moderator.post(`/moderation/decisions/${decision_id}/take-back`);
    await author.patch(`/editions/${id}`, {
      distributor: 'Secret',
      movie_id: (await author.post('/movies', { title: 'Secret' })).id,
    });
    expect(JSON.stringify(await owner.get('/account/export.json'))).not.toContain('Secret');
    expect(await owner.post(`/copies/${copy.id}/restore`)).toMatchObject({
      movie: copy.movie,
      edition: null,
      edition_hint: { distributor: 'Vestron Video' },
    });
  });

  test.each(['erased', 'erased with the rest', '30 days old'])(
    'leaves no words behind once it is %s',
    async (how) => {
      const owner = await signUp(server);
      const [{ id, movie }] = await addCopies(owner, ['Home Movie'], { notes: 'Home Movie' });
      await owner.patch(`/copies/${id}`, { notes: 'Later' });
      await owner.delete(`/copies/${id}`);
      await owner.delete(`/movies/${movie.id}`);
      expect((await owner.get('/account/export.json')).history).toMatchObject([
        { after: { notes: 'Home Movie' } },
        { kind: 'edit' },
        { kind: 'delete', after: null },
      ]);
      if (how === '30 days old')
        await query(
          `update deleted_copies set deleted_at = now() - interval '30 days' where copy_id = $1`,
          [id],
        );
      else await owner.delete(`/shelf/deleted${how === 'erased' ? `/${id}` : ''}`);
      expect((await owner.send('POST', `/copies/${id}/restore`)).status).toBe(404);
      await query('select private.prune()');
      expect(JSON.stringify(await owner.get('/account/export.json'))).not.toContain('Home Movie');
      expect([
        await owner.all('/changes'),
        await query('select from private.remains where id = $1', [movie.id]),
      ]).toEqual([[], []]);
    },
  );
});

test('an edit that says what it saw is refused only if a field that it changes has changed', async () => {
  const owner = await signUp(server);
  const [{ id }] = await addCopies(owner, ['Krull'], { price_paid: 2, tags: ['a'] });
  const edit = async (fields, seen) =>
    (await owner.send('PATCH', `/copies/${id}`, { ...fields, seen })).body;
  await edit({ notes: 'Phone' }, { notes: null });
  expect([
    await edit({ notes: 'Desk', grade_box: 1 }, { notes: null, grade_box: null }),
    await edit({ notes: 'Phone' }, { notes: null }),
    await edit({ price_paid: 3, tags: [] }, { price_paid: 2, tags: ['a'], notes: null }),
  ]).toMatchObject([
    { error: { code: 'changed' } },
    { notes: 'Phone', grade_box: null },
    { notes: 'Phone', price_paid: '3.00' },
  ]);
  expect(await owner.all(`/copies/${id}/history`)).toMatchObject([
    { before: { price_paid: '2.00', tags: ['a'] }, after: { price_paid: '3.00', tags: [] } },
    { before: { notes: null }, after: { notes: 'Phone' } },
    { kind: 'add', after: { price_paid: '2.00', notes: null } },
  ]);
});

test('a change to many that is sent twice is made once, and one that changes nothing is not recorded', async () => {
  const owner = await signUp(server);
  const copies = await addCopies(owner, ['Krull']);
  expect(await editMany(owner, copies, { mold: false })).toEqual({ count: 1, change_id: null });
  const body = { copy_ids: idsOf(copies), change_id: randomUUID() };
  for (let tries = 0; tries < 2; tries++)
    expect(await owner.post('/copies/bulk-delete', body)).toEqual({
      count: 1,
      change_id: body.change_id,
    });
  const taken = await moderator.send('POST', '/copies/bulk-delete', {
    ...body,
    copy_ids: idsOf(await addCopies(moderator, ['Tron'])),
  });
  expect([taken.status, await moderator.all('/shelf')]).toMatchObject([409, [{}]]);
});

test('the record drops its oldest changes whole, by size and by age, and no deleted copy with them', async () => {
  const owner = await signUp(server);
  const copies = await addCopies(owner, ['Krull', 'Tron']);
  await owner.delete(`/copies/${copies[1].id}`);
  const { change_id } = await editMany(owner, [copies[0]], { location: 'Attic' });
  await query('update changes set bytes = 49999700 where id = $1', [change_id]);
  await owner.patch(`/copies/${copies[0].id}`, { notes: 'x'.repeat(5000) });
  expect(await owner.all('/changes')).toMatchObject([{ kind: 'edit', fields: ['notes'] }]);
  await query(`update changes set created_at = now() - interval '366 days' where owner_id = $1`, [
    owner.id,
  ]);
  await query('select private.prune()');
  expect(await query('select from copy_changes where copy_id = any ($1)', [idsOf(copies)])).toEqual(
    [],
  );
  expect(
    await query('select record_bytes from private.usage where user_id = $1', [owner.id]),
  ).toEqual([{ record_bytes: 0 }]);
  expect(await owner.post(`/copies/${copies[1].id}/restore`)).toMatchObject({
    movie: { title: 'Tron' },
  });
});

test('a request that would multiply is refused before it changes anything', async () => {
  const owner = await signUp(server);
  const edition = await submitEdition(owner, { extra_notes: 'x'.repeat(5000) });
  const made = await query(
    'insert into copies (owner_id, movie_id, edition_id) select $1, $2, $3 from generate_series(1, 5001) returning id',
    [owner.id, edition.movie_id, edition.id],
  );
  const copy_ids = idsOf(made);
  const replies = [
    await owner.send('POST', '/copies/bulk-edit', {
      copy_ids,
      changes: { notes: 'x'.repeat(5000) },
    }),
    await owner.send('POST', '/copies/submit-editions', { copy_ids }),
    await owner.send('POST', '/copies/bulk-set', {
      copies: copy_ids.map((id) => ({ id, edition_id: edition.id })),
    }),
    await owner.send('DELETE', `/editions/${edition.id}`),
    await owner.send('PATCH', `/editions/${edition.id}`, {
      movie_id: (await owner.get('/movies/111')).id,
    }),
  ];
  await query(
    `insert into copy_details (copy_id, owner_id, notes) select unnest($1::uuid[]), $2, repeat('x', 5000)`,
    [copy_ids, owner.id],
  );
  replies.push(await owner.send('POST', '/copies/bulk-delete', { copy_ids }));
  expect(replies.map(({ status, body }) => [status, body.error?.code])).toEqual(
    Array(6).fill([413, 'too_large']),
  );
  expect(await query('select from changes where owner_id = $1', [owner.id])).toEqual([]);
});

test('undoing an import keeps a tape whose title its owner has corrected or matched', async () => {
  const owner = await signUp(server);
  const { done, shelf } = await importAll(
    server.url,
    owner,
    'Title\nZzqx One\nQqwv Two\nXxjk Three',
  );
  await owner.patch(`/movies/${shelf[0].movie.id}`, { title: 'Our wedding' });
  await owner.post(`/movies/${shelf[1].movie.id}/match`, { tmdb_id: 111 });
  expect(await owner.delete(`/imports/${done.id}`)).toEqual({ removed: 1, kept: 2 });
});

test.each(['editions', 'movies', 'retire'])(
  'taking back a repair of %s returns tapes that were deleted on the way',
  async (kind) => {
    const owner = await signUp(server);
    const [gone, kept] = [
      await approvedEdition(server, moderator, { barcode: newBarcode() }),
      await approvedEdition(server, moderator),
    ];
    const subject = kind === 'movies' ? { movie_id: gone.movie_id } : { edition_id: gone.id };
    const [early, late] = [
      await owner.post('/copies', subject),
      await owner.post('/copies', subject),
    ];
    await owner.delete(`/copies/${early.id}`);
    const { decision_id } = await {
      editions: () => merge(gone, kept),
      movies: () =>
        moderator.post(`/moderation/movies/${gone.movie_id}/merge`, { into: kept.movie_id }),
      retire: () => moderator.post(`/moderation/editions/${gone.id}/retire`, { note: 'No.' }),
    }[kind]();
    await owner.post(`/copies/${early.id}/restore`);
    await owner.delete(`/copies/${late.id}`);
    await moderator.post(`/moderation/decisions/${decision_id}/take-back`);
    await owner.post(`/copies/${late.id}/restore`);
    expect(await owner.all('/shelf')).toEqual(
      [late, early].map((copy) => ({ ...copy, updated_at: expect.any(String) })),
    );
  },
);
