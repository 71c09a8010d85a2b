import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { exportBarcodeList, loadBarcodeList, storeHints } from '../../server/commands/barcodeLists';
import { searchShelf } from '../../src/utils/shelf/search';
import { approvedEdition, newBarcode, signUp, submitEdition } from '../support/collectors';
import { startTestServer } from '../support/server';
import { serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();
const [owner, other] = [await signUp(server), await signUp(server)];
const folder = mkdtempSync(join(tmpdir(), 'vhs-lists-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('editions are found by distributor, number and second film, in the order of their numbers', async () => {
  const made = [];
  for (const catalog_number of ['VA 1000', 'VA-999', 'VA5048'])
    made.push(
      await approvedEdition(server, owner, {
        catalog_number,
        distributor: 'Lightning/Vestron',
        also_contains: catalog_number === 'VA5048' ? 'Léon II\nAmazons' : null,
      }),
    );
  await submitEdition(other, { distributor: 'Lightning/Vestron' });
  await owner.post('/copies', { edition_id: made[0].id });
  const numbers = async (query) =>
    (await owner.all(`/editions/search?limit=2&${query}`)).map((each) => each.catalog_number);
  for (const query of ['q=vestron', 'distributor=lightning vestron'])
    expect(await numbers(query)).toEqual(['VA-999', 'VA 1000', 'VA5048']);
  for (const q of ['va 5048', 'VA5048', 'vestron 5048', 'amazons', 'leon'])
    expect(await numbers(`q=${q}`)).toEqual(['VA5048']);
  for (const q of ['tron', "'\\:*"]) expect(await numbers(`q=${q}`)).toEqual([]);
  expect(await owner.get('/editions/search?q=vestron')).toMatchObject({ owned: 1, total: 3 });
  expect((await other.get('/movies/search?source=catalog&q=leon 2')).items).toMatchObject([
    { id: made[2].movie_id, also_contains: 'Léon II' },
  ]);
  const copy = await other.post('/copies', { edition_id: made[2].id });
  expect(searchShelf([copy], 'the amazons').matches).toEqual([copy]);
});

test('distributors are offered by the barcode’s company, then by your own, pending ones too', async () => {
  const collector = await signUp(server);
  await approvedEdition(server, owner, { distributor: 'Prefix Video', barcode: '0712345000019' });
  await submitEdition(other, { distributor: 'Secret Video', barcode: '712345000026' });
  await submitEdition(collector, { distributor: 'Sleaze Video' });
  const names = async (query) =>
    (await collector.get(`/editions/companies?field=distributor&${query}`)).items;
  expect([await names('barcode=712345999993'), await names('q=s')]).toEqual([
    ['Prefix Video', 'Sleaze Video'],
    ['Sleaze Video'],
  ]);
});

test.each([
  ['Media Home Ent.', 'M-131', false, 1],
  ['', 'm 131', true, 1],
  ['Media', '131', true, 1],
  ['Magnum', 'M131', false, 0],
  ['Media', 'M1310', true, 0],
])('%s / %s has the right twins', async (distributor, number, isSameFilm, count) => {
  const collector = await signUp(server);
  const { movie_id } = await submitEdition(collector, {
    distributor: 'Media Home Entertainment',
    catalog_number: 'M131',
  });
  const query = `distributor=${distributor}&catalog_number=${number}${isSameFilm ? `&movie_id=${movie_id}` : ''}`;
  expect((await collector.get(`/editions/similar?${query}`)).items).toHaveLength(count);
});

test('a film’s editions and a barcode’s come in pages', async () => {
  const { movie_id, barcode } = await approvedEdition(server, owner, { barcode: newBarcode() });
  await server.operator.query(
    `insert into editions (movie_id, barcode, status) select $1, $2, 'approved' from generate_series(1, 229)`,
    [movie_id, barcode],
  );
  const { editions, editions_cursor } = await owner.get(`/movies/${movie_id}`);
  expect([editions.length, editions_cursor]).toEqual([100, '100']);
  for (const path of [`/movies/${movie_id}/editions`, `/editions?barcode=${barcode}`])
    expect(new Set((await owner.all(path)).map(({ id }) => id)).size).toBe(230);
});

test('a list loads once, names its bad rows, and an export of the catalog seeds another server', async () => {
  const [file, barcode] = [join(folder, 'list.tsv'), newBarcode()];
  const load = (target) => loadBarcodeList(file, (hints) => storeHints(target.operator, hints));
  writeFileSync(
    file,
    `UPC\tTitle\n${barcode}\tVhs the lost boys (clamshell)\n12\tShort\n${newBarcode()}\t\n`,
  );
  expect(await load(server)).toMatch(
    /Row 3: “12”.*Row 4: It has no title.*1 hint added, 0 already known, 2 bad rows/s,
  );
  expect(await load(server)).toContain('0 hints added, 1 already known');
  expect(await other.get(`/editions?barcode=0${barcode}`)).toMatchObject({
    items: [],
    hints: [
      {
        name: 'Vhs the lost boys (clamshell)',
        title: 'the lost boys',
        details: { case_type: 'clamshell' },
      },
    ],
  });

  await approvedEdition(server, owner, {
    title: '=Krull',
    barcode,
    catalog_number: '0042',
    video_standard: 'pal',
  });
  rmSync(file);
  await exportBarcodeList(server.operator, file);
  expect(readFileSync(file, 'utf8')).not.toMatch(
    new RegExp(`${owner.id}|${owner.username}|Secret Video`),
  );
  const club = await startTestServer();
  await load(club);
  const { hints } = await (
    await signUp(club)
  )
    .get(`/editions?barcode=${barcode}`)
    .finally(club.close);
  expect(hints).toMatchObject([
    { title: '=Krull', year: 1983, details: { catalog_number: '0042', video_standard: 'pal' } },
  ]);
});
