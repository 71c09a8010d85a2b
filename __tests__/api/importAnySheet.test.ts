import * as fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { approvedEdition, signUp } from '../support/collectors';
import { previewOf, upload, whenMatched, workbook } from '../support/importing';
import { SEEDED, serverForFile } from '../support/serverForFile';

// FUZZ_SECONDS runs it for that long, on a new seed.
const seconds = Number(process.env.FUZZ_SECONDS ?? 0);
const { server } = await serverForFile();
const contributor = await signUp(server);
await approvedEdition(server, contributor, {
  movie_id: (await contributor.get('/movies/101')).id,
  barcode: '028485150485',
  case_type: 'slipcase',
  release_year: 1984,
});

const pieces = [
  'a',
  'Z',
  '7',
  ' ',
  ',',
  ';',
  '"',
  "'",
  '\n',
  '\t',
  '😀',
  'é',
  '=',
  '(',
  ')',
  '-',
  '\\',
  'x'.repeat(57),
];
const junk = fc
  .string({ unit: fc.constantFrom(...pieces), maxLength: 6 })
  .map((text) => `q${text}k`);

/** For each header, cells that are understood and the text that shows that they were kept. */
const READABLE = {
  Year: { 1983: '1983', 1994: '1994', 1950: '1950', '1986 reissue': '1986 reissue' },
  'VHS Year': { 1984: '1984', 1999: '1999' },
  UPC: { 28485150485: '028485150485', '086112005539': '086112005539' },
  IMDb: { tt0000001: 'tt0000001' },
  Case: { Clamshell: 'clamshell', 'Big box': '"big_box":true', 'Sleeve, torn': 'torn' },
  Rental: { yes: '"rental"' },
  Screener: { x: '"screener":true' },
  Box: { '7/10': '"grade_box":7', 11: 'Box: 11' },
  Price: { '50¢': '0.50', '1,299': '1,299' },
  'Found on': { 45368: '2024-03-17', '01/02/2024': '01/02/2024' },
  Studio: { 'New World': 'New World' },
  Edition: { Signed: 'Signed' },
  Notes: { Fine: 'Fine' },
  Condition: { Good: 'Good' },
};
const TITLES = {
  Deathstalker: 'Deathstalker',
  'alien (Widescreen)': 'Widescreen',
  'Halloween VHS 1997': '1997',
  'Back to the Futur': 'Futur',
};
const cellOf = (known) =>
  fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...Object.entries<string>(known)) },
    junk.map((text) => [text, JSON.stringify(text).slice(1, -1)]),
  );
const sheets = fc.shuffledSubarray(Object.keys(READABLE), { minLength: 1 }).chain((headers) =>
  fc.record({
    headers: fc.constant(['Title', 'Row mark', ...headers]),
    delimiter: fc.constantFrom(',', ';', '\t'),
    rows: fc.array(
      fc.tuple(
        cellOf(TITLES),
        ...headers.map((name) => fc.oneof(cellOf(READABLE[name]), fc.constant(['', '']))),
      ),
      {
        minLength: 1,
        maxLength: 6,
      },
    ),
  }),
);
const loosely = (json) => json.replace(/(\\[nt]| )+/g, ' ');

async function check(property, numRuns) {
  const end = Date.now() + seconds * 500;
  do await fc.assert(property, { ...(!seconds && SEEDED), numRuns, endOnFailure: true });
  while (Date.now() < end);
}
const timeout = 60_000 + seconds * 1000;

test('every cell of an imported row is on its copy, edition or film', { timeout }, async () => {
  const collector = await signUp(server);
  await check(
    fc.asyncProperty(sheets, async ({ headers, delimiter, rows }) => {
      const cells = rows.map(([[title], ...rest], at) => [
        title,
        `row${at}`,
        ...rest.map(([cell]) => cell),
      ]);
      const {
        id,
        status,
        rows: read,
      } = await previewOf(server.url, collector, Papa.unparse([headers, ...cells], { delimiter }));
      expect([status, read.length]).toEqual(['ready', rows.length]);
      for (const { line, options } of read.filter(({ state }) => state === 'needs_choice')) {
        const { movie, edition } = options.at(-1);
        await collector.put(`/imports/${id}/rows/${line}`, {
          choice: 'movie',
          movie_id: movie.id,
          edition_id: edition?.id,
        });
      }
      await collector.post(`/imports/${id}/commit`);
      const shelf = await collector.all('/shelf');
      for (const [at, row] of rows.entries()) {
        const copy = JSON.stringify(shelf.find(({ notes }) => notes.includes(`row${at}`)));
        for (const [, kept] of row) expect(loosely(copy)).toContain(loosely(kept));
      }
      await collector.delete(`/imports/${id}`);
    }),
    25,
  );
});

test('any file at all ends ready or refused', { timeout }, async () => {
  const collector = await signUp(server);
  const text = fc.string({
    unit: fc.constantFrom(...pieces, 'Title', 'Year', '1985', 'vhs', '\r', '|', '\uFEFF', '\n'),
    maxLength: 40,
    size: 'max',
  });
  const damaged = fc.tuple(fc.nat(), fc.nat(255)).map(([at, byte]) => {
    const file = workbook({
      Tapes: [
        ['Title', 'Year'],
        ['Alien', 1979],
      ],
    });
    return file.fill(byte, at % file.length, (at % file.length) + 1);
  });
  await check(
    fc.asyncProperty(
      fc.oneof(
        text,
        text.map((rest) => `Title,Price\n${rest}`),
        damaged,
      ),
      async (file) => {
        const reply = await upload(server.url, collector, file);
        const { id } = await reply.json();
        if (reply.ok) expect((await whenMatched(collector, id)).status).toBe('ready');
        else expect([400, 413]).toContain(reply.status);
        if (reply.ok) await collector.post(`/imports/${id}/commit`);
      },
    ),
    60,
  );
});
