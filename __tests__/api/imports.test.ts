import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { approvedEdition, type Collector, signUp, submitEdition } from '../support/collectors';
import { importAll, previewOf, upload, whenMatched } from '../support/importing';
import { SEEDED, serverForFile } from '../support/serverForFile';
import { FAULTS } from '../support/tmdbStandIn';

const { server, tmdb } = await serverForFile();
const contributor = await signUp(server);
const { id: movie_id } = await contributor.get('/movies/101');
const edition = await approvedEdition(server, contributor, {
  movie_id,
  barcode: '028485150485',
  case_type: 'slipcase',
});
const sample = (name: string) => readFileSync(`__tests__/fixtures/imports/${name}.csv`);

async function importFile(file: string | Buffer, collector?: Collector) {
  return importAll(server.url, collector ?? (await signUp(server)), file);
}

test('plain.csv gives five copies', async () => {
  const { shelf, collector } = await importFile(sample('plain'));
  expect(shelf).toMatchObject([
    {
      edition: { id: edition.id },
      overall_grade: 7.7,
      price_paid: '0.50',
      found_on: '2025-12-10',
      notes: null,
    },
    { edition: { id: edition.id }, overall_grade: 5, notes: 'Ex-rental, sun-faded spine' },
    { movie: { tmdb_id: 109 }, edition: null, price_paid: '16.55' },
    {
      movie: { tmdb_id: 110 },
      price_paid: '0.00',
      notes: 'Two lines\nof notes',
      edition_hint: { case_type: 'clamshell' },
    },
    { movie: { tmdb_id: null, title: 'Step Aerobics with Friends' }, found_where: 'Garage' },
  ]);
  expect(await collector.all('/me/editions')).toEqual([]);
});

test('excel-europe.csv gives four copies, and the tape’s year finds the film', async () => {
  const { shelf, preview } = await importFile(sample('excel-europe'));
  expect(shelf).toMatchObject([
    {
      edition: { id: edition.id },
      found_on: '2026-01-31',
      price_paid: '2.00',
      notes: 'Condition: Good',
      overall_grade: null,
    },
    {
      movie: { tmdb_id: 102 },
      found_on: '2025-12-10',
      price_paid: '16.55',
      edition_hint: { case_type: 'slipcase' },
    },
    { movie: { tmdb_id: 105, release_year: 1985 } },
    {
      movie: { tmdb_id: 103 },
      notes: 'Condition: =great',
      barcode: '086112005539',
      edition_hint: { big_box: true },
    },
  ]);
  expect(preview.rows[1].messages).toEqual([expect.stringContaining('rounded this barcode')]);
});

test('clz-like.csv gives one copy, and libib-like.csv two, with the rest listed as left out', async () => {
  const clz = await importFile(sample('clz-like'));
  expect(clz.shelf).toMatchObject([{ movie: { tmdb_id: 218 }, price_paid: '3.00' }]);
  expect(clz.shelf[0].edition_hint).toEqual({ studio: 'Hemdale, Pacific Western' });
  expect(clz.preview.rows.map((row) => row.reason)).toEqual([
    null,
    expect.stringContaining('DVD'),
    null,
  ]);
  expect(await clz.collector.all('/wants')).toMatchObject([{ movie: { tmdb_id: 108 } }]);
  const libib = await importFile(sample('libib-like'));
  expect(libib.shelf).toMatchObject(Array(2).fill({ edition: { id: edition.id } }));
  expect(libib.preview.rows[1]).toMatchObject({ title: 'Dune', state: 'left_out' });
});

test('the same file warns; a commit is one feed row, safe to retry, and undone', async () => {
  const [collector, follower] = [await signUp(server), await signUp(server)];
  await follower.post('/follows', { user_id: collector.id });
  const { preview, shelf } = await importFile(sample('plain'), collector);
  await collector.post(`/imports/${preview.id}/commit`);
  expect(await follower.all('/feed')).toMatchObject([{ type: 'copies_imported', count: 5 }]);
  expect(
    await server.operator.query('select from import_rows where import_id = $1', [preview.id]),
  ).toEqual([]);
  expect((await follower.send('DELETE', `/imports/${preview.id}`)).status).toBe(404);

  const again = await previewOf(server.url, collector, sample('plain'));
  expect([preview.warning, again.warning]).toEqual([
    null,
    expect.stringContaining('already imported'),
  ]);
  await collector.delete(`/imports/${again.id}`);
  await collector.patch(`/copies/${shelf[2].id}`, { notes: 'Edited' });
  expect(await collector.delete(`/imports/${preview.id}`)).toEqual({ removed: 4, kept: 1 });
  expect([
    await collector.all('/shelf'),
    await collector.all('/me/titles'),
    await follower.all('/feed'),
  ]).toMatchObject([[{ notes: 'Edited' }], [], []]);
});

test('a tie or a near miss is never chosen, and with TMDB away a row waits', async () => {
  const { preview, shelf } = await importFile('Title\nThe Thing\nDeathstalkr\n');
  expect([preview.rows.map((row) => [row.state, row.options.length]), shelf]).toEqual([
    [
      ['needs_choice', 2],
      ['needs_choice', 1],
    ],
    [],
  ]);

  const collector = await signUp(server);
  tmdb.fault = FAULTS[503];
  const { id, rows } = await previewOf(server.url, collector, 'Title\n1941\n');
  tmdb.fault = null;
  await collector.patch(`/imports/${id}`, {});
  expect([rows, (await whenMatched(collector, id)).rows]).toMatchObject([
    [{ state: 'waiting' }],
    [{ movie: { tmdb_id: 114 } }],
  ]);
});

test('a file over 20 MB is refused by name', async () => {
  const reply = await server.app.inject({
    method: 'POST',
    url: '/imports',
    headers: { authorization: `Bearer ${contributor.token}`, 'content-type': 'text/csv' },
    body: Buffer.alloc(21e6, 'a'),
  });
  expect([reply.statusCode, reply.json().error.message]).toEqual([
    413,
    expect.stringContaining('20 MB'),
  ]);
  expect((await upload(server.url, contributor, '')).status).toBe(400);
});

test('export, then import, changes nothing, and no cell runs as a formula', async () => {
  const pieces = [
    '=',
    '+',
    '-',
    '@',
    "'",
    '"',
    ',',
    ';',
    '\n',
    '\t',
    ' ',
    'é',
    '📼',
    '007',
    '1E5',
    'N/A',
    'Thing, The',
    '="1"',
    'Title',
    '\\',
  ];
  const text = fc
    .string({ unit: fc.constantFrom(...pieces), minLength: 1, maxLength: 5 })
    .filter((each) => each.trim() !== '');
  const hint = fc.record({
    distributor: text,
    catalog_number: text,
    extra_notes: text,
    barcode: fc.constantFrom('028485150485', '28485150485', '00000017'),
    big_box: fc.boolean(),
    market: fc.constantFrom('rental', 'unknown'),
  });
  const copy = fc.record({
    title: text,
    notes: fc.option(text),
    found_where: fc.option(text),
    grade_seal: fc.option(fc.integer({ min: 1, max: 10 })),
    price_paid: fc.constantFrom(null, '0', '1299.5'),
    found_on: fc.constantFrom(null, '2024-02-01'),
    edition_hint: fc.option(hint),
  });
  const comparable = ({ id, updated_at, movie, ...rest }) => ({
    ...rest,
    movie: { ...movie, id: movie.tmdb_id },
  });

  await fc.assert(
    fc.asyncProperty(fc.array(copy, { minLength: 12, maxLength: 12 }), async (copies) => {
      const owner = await signUp(server);
      await owner.post('/copies', { edition_id: edition.id, barcode: '086112005539' });
      for (const { title, ...fields } of copies)
        await owner.post('/copies', {
          ...fields,
          movie_id: (await owner.post('/movies', { title })).id,
        });
      const csv = await owner.get('/shelf/export.csv');
      expect(
        Papa.parse<string[]>(csv)
          .data.flat()
          .filter((cell) => /^[=+@-]|^0\d+$/.test(cell)),
      ).toEqual([]);
      const sorted = (shelf) =>
        shelf
          .map(comparable)
          .map((each) => JSON.stringify(each))
          .sort();
      expect(sorted((await importFile(csv)).shelf)).toEqual(sorted(await owner.all('/shelf')));
    }),
    { ...SEEDED, numRuns: 8, endOnFailure: true },
  );
});

test('an edition that the account cannot see arrives as not identified, with its details', async () => {
  const owner = await signUp(server);
  await owner.post('/copies', {
    edition_id: (await submitEdition(owner, { movie_id, catalog_number: '0042' })).id,
  });
  expect((await importFile(await owner.get('/shelf/export.csv'))).shelf).toMatchObject([
    {
      movie: { id: movie_id },
      edition: null,
      edition_hint: { distributor: 'Vestron Video', catalog_number: '0042' },
    },
  ]);
});

test('a date in the future is a message on its row, and stays in the notes', async () => {
  const owner = await signUp(server);
  const file = `Title,Date added,Found on
    Alien,2924-03-01,
    Alien,2924-03-01T10:00:00Z,
    Alien,,01/02/2924
    Alien,${new Date().toISOString().slice(0, 10)},`;
  const { id, rows } = await previewOf(server.url, owner, file);
  const inFuture = [expect.stringContaining('in the future')];
  expect(rows.map((row) => row.messages)).toEqual([inFuture, inFuture, inFuture, []]);
  await owner.post(`/imports/${id}/commit`);
  const copies = await owner.all('/shelf');
  expect(copies.filter(({ notes }) => notes?.includes('2924'))).toHaveLength(3);
  expect(copies.filter(({ created_at }) => Date.parse(created_at) > Date.now())).toEqual([]);
});
