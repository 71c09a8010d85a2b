import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { approvedEdition, newBarcode, signUp } from '../support/collectors';
import { importAll, previewOf, whenMatched } from '../support/importing';
import { serverForFile, sqlAs } from '../support/serverForFile';

const { server } = await serverForFile();
const importAs = (collector, file) => importAll(server.url, collector, file);
const groups = ({ preview }) => preview.rows.map(({ group }) => group);

test('your own export changes only what was edited in it, and Undo restores that', async () => {
  const collector = await signUp(server);
  const { id: edition_id } = await approvedEdition(server, collector, { barcode: newBarcode() });
  await collector.post('/copies', { edition_id, grade_box: 4, notes: '=sum', price_paid: 2 });
  const first = await importAs(
    collector,
    'Title,Box,Case\nAlien,5,Clamshell\nOur Wedding,,\nMy Recital,,',
  );
  const csv = await collector.get('/shelf/export.csv');
  const unchanged = await importAs(collector, csv);
  expect([groups(unchanged), unchanged.preview.can_commit, unchanged.shelf]).toEqual([
    Array(4).fill('owned'),
    false,
    first.shelf,
  ]);

  const [alien, wedding, recital, tape] = Papa.parse(csv, {
    header: true,
    skipEmptyLines: true,
  }).data;
  const edited = await importAs(
    collector,
    Papa.unparse([
      { ...alien, Box: '9', Case: 'slipcase' },
      { ...wedding, Title: 'Our Wedding Day' },
      { ...recital, Price: 'a song' },
      { ...tape, Notes: '', Price: 'dear', Screener: 'yes' },
      { ...tape, Box: '10' },
      { Title: 'the terminator' },
    ]),
  );
  expect(groups(edited)).toEqual([...Array(4).fill('update'), 'matched', 'matched']);
  expect(edited.preview.rows[0].changes).toEqual([
    { label: 'Case', before: 'clamshell', after: 'slipcase' },
    { label: 'Box', before: '5', after: '9' },
  ]);
  expect(edited.done).toMatchObject({ copy_count: 2, changed_count: 4 });
  expect(first.shelf.map(({ id }) => edited.shelf.find((copy) => copy.id === id))).toMatchObject([
    { grade_box: 9, edition_hint: { case_type: 'slipcase' } },
    { movie: { title: 'Our Wedding Day' } },
    { notes: 'Price: a song' },
    {
      notes: 'Price: dear',
      price_paid: '2.00',
      edition: { id: edition_id },
      edition_hint: { screener: true },
    },
  ]);
  expect(edited.shelf[0].movie.tmdb_id).toBe(218);

  await collector.patch(`/copies/${first.shelf[2].id}`, { notes: 'By hand' });
  expect(await collector.delete(`/imports/${edited.preview.id}`)).toEqual({
    removed: 2,
    restored: 3,
    kept: 1,
  });
  expect(await collector.all('/shelf')).toEqual(
    first.shelf
      .with(2, { ...first.shelf[2], notes: 'By hand' })
      .map((copy) => ({ ...copy, updated_at: expect.any(String) })),
  );
});

test('rows that agree with owned copies are left out copy for copy, unless they are put back', async () => {
  const collector = await signUp(server);
  const { id: movie_id } = await collector.get('/movies/111');
  for (const grade_box of [3, 8])
    await collector.post('/copies', { movie_id, grade_box, found_where: 'Attic' });
  const { id, rows } = await previewOf(
    server.url,
    collector,
    'Title,Box,Qty\nAlien,,1\nAlien,3,2\nAlien,5,1',
  );
  expect(rows).toMatchObject([
    { state: 'left_out', reason: 'Already on your shelf.' },
    { state: 'matched', owned: 1 },
    { state: 'matched', owned: 0 },
  ]);
  await collector.put(`/imports/${id}/rows/2`, { choice: 'put_back' });
  await whenMatched(collector, id);
  expect((await collector.post(`/imports/${id}/commit`)).copy_count).toBe(3);
});

test('two previews of one file add its tapes once', async () => {
  const collector = await signUp(server);
  const file = readFileSync('__tests__/fixtures/imports/plain.csv');
  const waiting = await previewOf(server.url, collector, file);
  await importAs(collector, file);
  expect((await collector.post(`/imports/${waiting.id}/commit`)).copy_count).toBe(0);
});

test('choices outlast a change of columns, and unsettled rows outlast the commit', async () => {
  const collector = await signUp(server);
  const file = 'Title,Found on\nHalloween,01/02/2024\nAlien,\nThe Thing,\nM,';
  const { id } = await previewOf(server.url, collector, file);
  const settle = (line, choice) => collector.put(`/imports/${id}/rows/${line}`, choice);
  await settle(2, { choice: 'movie', movie_id: '104' });
  await settle(3, { choice: 'leave_out' });
  await settle(4, { choice: 'new_title' });
  await collector.patch(`/imports/${id}`, { date_order: 'day_first' });
  await whenMatched(collector, id);
  expect(await collector.post(`/imports/${id}/commit`)).toMatchObject({
    copy_count: 2,
    counts: { needs_choice: 1 },
  });
  const [halloween] = await collector.all('/shelf');
  expect(halloween).toMatchObject({ movie: { tmdb_id: 104 }, found_on: '2024-02-01', notes: null });

  await collector.patch(`/copies/${halloween.id}`, { grade_box: 2 });
  expect(await settle(5, { choice: 'movie', movie_id: '113' })).toMatchObject({
    status: 'done',
    copy_count: 3,
  });
  expect(await collector.delete(`/imports/${id}`)).toEqual({ removed: 2, kept: 1 });
});

test('tapes that were added at one moment keep their order', async () => {
  let file = 'Title,Date added\nOne Tape,2024-03-01\nTwo Tapes,2024-03-01\nRed Tape,2024-03-01';
  for (let round = 0; round < 2; round++) {
    const { collector, shelf } = await importAs(await signUp(server), file);
    expect(shelf.map(({ movie }) => movie.title)).toEqual(['One Tape', 'Two Tapes', 'Red Tape']);
    file = await collector.get('/shelf/export.csv');
  }
});

test.each(['finished', 'discarded', 'pruned'])(
  'a commit that is cut short shows nothing, and can be %s',
  async (ending) => {
    const [collector, follower] = [await signUp(server), await signUp(server)];
    await follower.post('/follows', { user_id: collector.id });
    const { id } = await previewOf(server.url, collector, `Title,Qty\n${'Alien,100\n'.repeat(10)}`);
    await sqlAs(server, collector)`select commit_step(${id}, 20000)`;
    const stored = async () =>
      (await server.operator.query('select from copies where owner_id = $1', [collector.id]))
        .length;
    expect(await stored()).toBe(800);
    expect([
      await collector.all('/shelf'),
      await follower.all('/feed'),
      await follower.get(`/users/${collector.id}`),
    ]).toMatchObject([[], [], { copy_count: 0 }]);

    if (ending === 'finished')
      await Promise.all([1, 2].map(() => collector.post(`/imports/${id}/commit`)));
    else if (ending === 'discarded') await collector.delete(`/imports/${id}`);
    else await server.operator.query('delete from imports where id = $1', [id]);
    const count = ending === 'finished' ? 1000 : 0;
    expect([await stored(), (await collector.all('/shelf?limit=1000')).length]).toEqual([
      count,
      count,
    ]);
  },
);
