import { expect, test } from 'vitest';
import { applyChanges } from '../../src/utils/shelf/applyChanges';
import {
  addCopies,
  approvedEdition,
  befriend,
  newBarcode,
  PASSWORD,
  signUp,
  submitEdition,
} from '../support/collectors';
import { importAll } from '../support/importing';
import { serverForFile, sqlAs } from '../support/serverForFile';

const { server } = await serverForFile();
const idsOf = (items) => items.map(({ id }) => id);

test('a change to many is all or nothing, and reaches other devices', async () => {
  const [owner, other] = [await signUp(server), await signUp(server)];
  const copies = [
    ...(await addCopies(owner, ['Krull'], { tags: ['Horror', 'old'] })),
    ...(await addCopies(owner, ['Tron'])),
  ];
  const [foreign] = await addCopies(other, ['Big']);
  const before = await owner.get('/shelf');
  const changes = {
    location: 'Box 7',
    grade_box: 6,
    mold: true,
    add_tags: ['horror'],
    remove_tags: ['OLD'],
  };
  for (const path of ['/copies/bulk-edit', '/copies/bulk-delete'])
    expect(
      (await owner.send('POST', path, { copy_ids: idsOf([...copies, foreign]), changes })).status,
    ).toBe(403);
  await sqlAs(
    server,
    other,
  )`select edit_copies(gen_random_uuid(), 'edit', ${JSON.stringify([{ ids: idsOf(copies), patch: changes }])}),
    delete_copies(gen_random_uuid(), ${idsOf(copies)})`;
  expect(await owner.all('/shelf')).toEqual(before.items);

  await owner.post('/copies/bulk-edit', { copy_ids: idsOf(copies), changes });
  const { changed } = await owner.get(`/shelf/changes?since=${before.sync_token}`);
  expect(applyChanges([], changed, [])).toMatchObject([
    { location: 'Box 7', overall_grade: 6, mold: true, tags: ['horror'] },
    { location: 'Box 7', tags: ['Horror'] },
  ]);
  expect(await owner.post('/copies/bulk-delete', { copy_ids: idsOf(copies) })).toEqual({
    count: 2,
    change_id: expect.any(String),
  });
});

test('many copies cannot be put on another’s pending edition, even by SQL', async () => {
  const [owner, other] = [await signUp(server), await signUp(server)];
  const [{ id }] = await addCopies(owner, ['Krull']);
  const { id: edition_id, movie_id } = await submitEdition(other);
  expect(
    (await owner.send('POST', '/copies/bulk-set', { copies: [{ id, edition_id }] })).status,
  ).toBe(404);
  await expect(
    sqlAs(
      server,
      owner,
    )`select edit_copies(gen_random_uuid(), 'edit', ${JSON.stringify([{ ids: [id], patch: { edition_id, movie_id } }])})`,
  ).rejects.toMatchObject({ code: '42501' });
});

test('hiding copies takes away every trace of them, and showing them brings their events back', async () => {
  const [owner, friend] = [await signUp(server), await signUp(server)];
  await befriend(owner, friend);
  const { id: edition_id } = await approvedEdition(server, friend);
  await owner.post('/copies', { edition_id });
  const copy_ids = idsOf((await importAll(server.url, owner, 'Title,Qty\nAlien,3')).shelf);
  await owner.put('/top10', { copy_ids });
  const hide = (ids, hidden) =>
    owner.post('/copies/bulk-edit', { copy_ids: ids, changes: { hidden } });

  await hide(copy_ids.slice(0, 1), true);
  expect(await friend.all('/feed')).toMatchObject([
    { type: 'top10_changed' },
    { count: 2 },
    { type: 'copy_added' },
  ]);
  await hide(copy_ids, true);
  await owner.put('/top10', { copy_ids: copy_ids.toReversed() });
  expect([
    await friend.all('/feed'),
    (await friend.get(`/editions/${edition_id}`)).owner_count,
  ]).toEqual([[], 0]);
  await hide(copy_ids, false);
  expect(await friend.all('/feed')).toMatchObject([{ count: 3 }, { type: 'copy_added' }]);
});

test('unidentified copies find their editions, and the rest are submitted, each once', async () => {
  const owner = await signUp(server);
  const known = await approvedEdition(server, await signUp(server), {
    barcode: newBarcode(),
    catalog_number: 'VA 5048',
  });
  const hints = [
    { barcode: `0${known.barcode}` },
    { catalog_number: 'va-5048' },
    { distributor: 'vestron video' },
    { distributor: 'Thorn', catalog_number: 'T 1' },
    { catalog_number: 't-1', big_box: true },
    { distributor: 'Thorn', catalog_number: 'T 2' },
    { big_box: true },
  ];
  const copies = [];
  for (const edition_hint of hints)
    copies.push(await owner.post('/copies', { movie_id: known.movie_id, edition_hint }));
  const { items } = await owner.get('/shelf/fitting-editions');
  expect(copies.map(({ id }) => items.find(({ copy_id }) => copy_id === id)?.is_sure)).toEqual([
    true,
    true,
    false,
    ...Array(4),
  ]);

  const replies = await Promise.all(
    [1, 2].map(() => owner.post('/copies/submit-editions', { copy_ids: idsOf(copies) })),
  );
  expect(replies.map(({ count }) => count).sort()).toEqual([0, 2]);
  expect(await owner.all('/me/editions')).toContainEqual(
    expect.objectContaining({ distributor: 'Thorn', big_box: true, status: 'pending' }),
  );
  expect((await owner.all('/shelf')).filter(({ edition }) => edition)).toHaveLength(3);
});

test('a want is made once, keeps its title alive, and is sent again only when it changes', async () => {
  const owner = await signUp(server);
  const title = await owner.post('/movies', { title: 'Termnator' });
  const want = await owner.post('/wants', { movie_id: title.id, note: 'Cheap' });
  expect(await owner.post('/wants', { movie_id: title.id })).toEqual(want);
  expect((await owner.send('DELETE', `/movies/${title.id}`)).status).toBe(409);
  const { id: movie_id } = await owner.post(`/movies/${title.id}/match`, { tmdb_id: 218 });
  const { stamp } = await owner.get('/wants');
  expect((await owner.get(`/wants?known=${stamp}`)).items).toEqual([]);
  const { barcode } = await approvedEdition(server, await signUp(server), {
    movie_id,
    barcode: newBarcode(),
  });
  expect((await owner.get(`/wants?known=${stamp}`)).items).toMatchObject([
    { note: 'Cheap', barcodes: [barcode] },
  ]);
  expect((await owner.get('/account/export.json')).wants).toMatchObject([{ id: want.id }]);
  await owner.delete('/account', { password: PASSWORD });
  expect(await server.operator.query('select from wants where id = $1', [want.id])).toEqual([]);
});

test('wish-list rows become wants, which an export carries, and CLZ’s columns are known', async () => {
  const file = `Title,Collection Status,Storage Device,Tags,Purchase Price
    Alien,In Collection,Box 7,"space; scary",$2
    The Terminator,On Wish List,,,£3
    Lost Recital,wishlist,,,`;
  const { collector, preview, shelf, done } = await importAll(
    server.url,
    await signUp(server),
    file,
  );
  expect([preview.warning, done.want_count, shelf]).toMatchObject([
    expect.stringContaining('mix $ and £'),
    2,
    [{ location: 'Box 7', tags: ['space', 'scary'] }],
  ]);
  const notesOf = async (who) =>
    (await who.all('/wants')).map(({ movie, note }) => `${movie.title} ${note}`).sort();
  const csv = await collector.get('/shelf/export.csv');
  for (const who of [collector, await signUp(server)]) {
    expect((await importAll(server.url, who, csv)).shelf).toHaveLength(1);
    expect(await notesOf(who)).toEqual(['Lost Recital null', 'The Terminator Price: 3.00']);
  }
  await collector.delete(`/imports/${preview.id}`);
  expect([await notesOf(collector), await collector.all('/me/titles')]).toEqual([[], []]);
});

test('another collector’s shelf is searched by the same title rules, and narrowed', async () => {
  const [owner, visitor] = [await signUp(server), await signUp(server)];
  await addCopies(owner, ['Rocky V', 'Rocky VI', 'The Empire Strikes Back']);
  const { id: edition_id, movie_id } = await approvedEdition(server, owner);
  await owner.post('/copies', { edition_id, for_trade: true, location: 'Rocky' });
  await visitor.post('/wants', { movie_id });
  const found = async (query) =>
    (await visitor.all(`/users/${owner.id}/shelf?${query}`)).map(({ movie }) => movie.title);
  expect(
    await Promise.all(['q=rocky 5', 'q=rocky v', 'q=back empire', 'q=tron'].map(found)),
  ).toEqual([['Rocky V'], ['Rocky V'], ['The Empire Strikes Back'], []]);
  for (const query of ['q=vestron', 'for_trade=true', 'wanted=true'])
    expect(await found(query)).toEqual(['Deathstalker']);
});
