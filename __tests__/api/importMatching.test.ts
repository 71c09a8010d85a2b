import { expect, test, vi } from 'vitest';
import { apiClient, approvedEdition, signUp } from '../support/collectors';
import { importAll, previewOf, whenMatched } from '../support/importing';
import { startTestServer } from '../support/server';
import { serverForFile } from '../support/serverForFile';
import { FAULTS, film } from '../support/tmdbStandIn';

const { server, tmdb } = await serverForFile();
const more = {
  Goosebumps: 2015,
  'The Secret Garden': 1949,
  'The Lost Boys': 1987,
  'Evil Dead II': 1987,
  'Terminator 2: Judgment Day': 1991,
  Cargo: 1990,
  'Sealed Cargo': 1951,
  Fantasia: 1940,
  Ghostbusters: 1984,
  Friends: 1912,
};
tmdb.films.push(...Object.entries(more).map(([title, year], n) => film(900 + n, title, year)));
const contributor = await signUp(server);
const edition = await approvedEdition(server, contributor, {
  movie_id: (await contributor.get('/movies/101')).id,
  barcode: '028485150485',
  case_type: 'slipcase',
  hifi_stereo: true,
});
const importFile = async (file) => importAll(server.url, await signUp(server), file);
const offered = (row) => row.options.map(({ movie }) => `${movie.title} ${movie.release_year}`);

test.each([
  ['Alien,1979,028485150485,,', ['Alien 1979', 'Deathstalker 1983']],
  ['Deathstalker II,,028485150485,,', ['Deathstalker 1983']],
  ['Alien,1979,,tt0088247,', ['Alien 1979', 'The Terminator 1984']],
  ['The Thing,2011,,tt0084787,', ['The Thing 2011', 'The Thing 1982']],
  ['The Secret Garden,1993,,tt0108071,', ['The Secret Garden 1949']],
  ['Goosebumps,,,,', ['Goosebumps 2015']],
  ['Friends,,,,1996', ['Friends 1912']],
  ['Fantasia 2000,,,,', ['Fantasia 1940']],
  ['The Thing,,,,', ['The Thing 1982', 'The Thing 2011']],
  ['Ghostbusters (Bill Murray),,,,', ['Ghostbusters 1984']],
])('%s is a choice', async (row, films) => {
  const { preview, shelf } = await importFile(`Title,Year,UPC,IMDb,VHS Year\n${row}`);
  expect([preview.rows[0].state, offered(preview.rows[0]), shelf]).toEqual([
    'needs_choice',
    films,
    [],
  ]);
});

test.each([
  ['Goosebumps,,1996', { movie: { tmdb_id: null }, edition_hint: { release_year: 1996 } }],
  ['Back to the Future,1994,', { movie: { tmdb_id: 105 }, edition_hint: { release_year: 1994 } }],
  ['Back to the Future,1994,1998', { edition_hint: { release_year: 1998 }, notes: 'Year: 1994' }],
  ['Halloween,,1981', { movie: { tmdb_id: 103 } }],
  ['Vhs the lost boys,,', { movie: { title: 'The Lost Boys' }, notes: null }],
  [
    "Evil Dead 2 collector's edition big box,,",
    {
      movie: { title: 'Evil Dead II' },
      edition_hint: { big_box: true, variant_label: "collector's edition" },
    },
  ],
  [
    'Terminator 2 Judgement Day,,',
    { movie: { release_year: 1991 }, notes: 'Title: Terminator 2 Judgement Day' },
  ],
  ['Ghost Busters,,', { movie: { title: 'Ghostbusters' } }],
  ['Sealed Cargo,,', { movie: { title: 'Sealed Cargo' }, edition_hint: null }],
  ['Uncut Gymnastics [VHS],,', { movie: { title: 'Uncut Gymnastics', tmdb_id: null } }],
])('%s comes in whole', async (row, copy) => {
  expect((await importFile(`Title,Year,VHS Year\n${row}`)).shelf).toMatchObject([copy]);
});

test.each([
  ['Vhs the lost boys', 'The Lost Boys'],
  ['evil dead 2 special edition', 'Evil Dead II'],
  ['Terminator 2 Judgement Day', 'Terminator 2: Judgment Day'],
])('film search finds “%s” at TMDB', async (q, title) => {
  const other = await startTestServer(tmdb.settings);
  const { items } = await (await signUp(other)).get(`/movies/search?q=${q}`).finally(other.close);
  expect(items[0]).toMatchObject({ title, id: null });
});

test('cells that differ from a known edition are kept, and the row says so', async () => {
  const { preview, shelf } = await importFile(
    'Title,UPC,Case,Rental,Screener,Studio,Hi-Fi,Distributor\nDeathstalker,028485150485,Clamshell,yes,yes,New World,no,Vestron',
  );
  expect(preview.rows[0].messages).toEqual([
    expect.stringMatching(/differs.*Studio.*Case.*Screener/),
  ]);
  expect([shelf[0].edition.id, shelf[0].edition_hint]).toEqual([
    edition.id,
    {
      case_type: 'clamshell',
      market: 'rental',
      screener: true,
      studio: 'New World',
      hifi_stereo: false,
    },
  ]);
});

test('a message may cut a cell in the middle of an emoji', async () => {
  const prices = [0, 1, 2].map(
    (n) => `Free! My neighbour was clearing out his garage last summer${' '.repeat(n)}😀`,
  );
  const { shelf } = await importFile(
    ['Title,Price', ...prices.map((price) => `Alien,${price}`)].join('\n'),
  );
  expect(shelf.map(({ notes }) => notes)).toEqual(prices.map((price) => `Price: ${price}`));
});

test('a fault while matching has a state and a message, and can be tried again', async () => {
  const quiet = await startTestServer({ ...tmdb.settings, LOG_LEVEL: 'silent' }, server);
  const collector = await signUp(quiet);
  await server.operator.query(
    `alter table import_rows add constraint fault check (state = 'unread') not valid`,
  );
  const preview = await previewOf(quiet.url, collector, 'Alien (1979)');
  await server.operator.query('alter table import_rows drop constraint fault');
  expect(preview).toMatchObject({
    status: 'failed',
    warning: expect.stringContaining('try again'),
  });
  await collector.patch(`/imports/${preview.id}`, {});
  expect(await whenMatched(collector, preview.id)).toMatchObject({
    status: 'ready',
    counts: { matched: 1 },
  });
  await quiet.close();
});

test('the preview says when there are too many copies', async () => {
  const preview = await previewOf(
    server.url,
    await signUp(server),
    `Title,Year,Qty\n${'Deathstalker,1983,100\n'.repeat(201)}`,
  );
  expect(preview).toMatchObject({
    can_commit: false,
    warning: expect.stringContaining('20,100 copies'),
  });
});

test('after an outage the first retry works, and imports at once queue behind a search', async () => {
  const listOf = (name) =>
    Array.from({ length: 20 }, (_, n) => `${name}${'abcdefghijklmnopqrst'[n]}`).join('\n');
  const collector = await signUp(server);
  tmdb.fault = FAULTS[503];
  const { id, counts } = await previewOf(server.url, collector, listOf('Outage'));
  tmdb.fault = null;
  await collector.patch(`/imports/${id}`, {});
  const previews = [
    whenMatched(collector, id),
    ...['Qa', 'Qb', 'Qc', 'Qd'].map((name) => previewOf(server.url, collector, listOf(name))),
  ];
  await vi.waitUntil(() => tmdb.calls.some((call) => call.includes('query=qd')), 20_000);
  expect((await collector.get('/movies/search?q=death race')).provider).toBe('ok');
  expect(tmdb.calls.filter((call) => call.includes('query=q')).length).toBeLessThan(80);
  expect([
    counts.waiting,
    ...(await Promise.all(previews)).map((each) => each.counts.new_title),
  ]).toEqual(Array(6).fill(20));
});

test('titles that came in with no TMDB key are all matched later, by their ids too', async () => {
  const keyless = await startTestServer();
  const file =
    'Title,Year,IMDb\nThe Thing,,tt0084787\nBack to the Future,1994,\nHalloween,,\nOur Wedding,,';
  const {
    collector: { token },
    shelf,
  } = await importAll(keyless.url, await signUp(keyless), file);
  expect(shelf[0]).toMatchObject({ movie: { tmdb_id: null }, notes: 'IMDb id: tt0084787' });

  const later = await startTestServer(tmdb.settings, keyless);
  const collector = apiClient(later.url, token);
  const { id } = await collector.post('/me/titles/match');
  const { rows } = await whenMatched(collector, id);
  expect(rows.map(({ state }) => state)).toEqual([
    'matched',
    'needs_choice',
    'left_out',
    'matched',
  ]);
  await collector.post(`/imports/${id}/commit`);
  expect(
    await collector.put(`/imports/${id}/rows/2`, { choice: 'movie', movie_id: '103' }),
  ).toMatchObject({ changed_count: 3 });
  expect(await collector.all('/shelf')).toMatchObject([
    { movie: { tmdb_id: 108 } },
    { movie: { tmdb_id: 105 }, edition_hint: { release_year: 1994 } },
    { movie: { tmdb_id: 103 } },
    { movie: { tmdb_id: null } },
  ]);
  expect(await collector.all('/me/titles')).toMatchObject([{ title: 'Our Wedding' }]);
  await later.close();
  await keyless.close();
});
