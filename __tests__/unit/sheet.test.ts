import { expect, test } from 'vitest';
import { NEW_TITLE } from '../../server/features/imports/outcome';
import { copyOfRow, newTitleOf } from '../../server/features/imports/rowCopy';
import { dateOrderOf, readDates } from '../../server/features/imports/sheet/dates';
import { columnFor } from '../../server/features/imports/sheet/headers';
import { readRow } from '../../server/features/imports/sheet/readRow';
import { readSheet } from '../../server/features/imports/sheet/readSheet';
import { workbook } from '../support/importing';

async function read(text: string | Buffer) {
  const { headers, rows } = await readSheet(Buffer.from(text));
  return rows.map(({ cells }) => {
    const row = readRow(cells, { headers, fields: headers.map(columnFor), date_order: null });
    const { title, release_year: year } = newTitleOf(row);
    return { title, year, imdb_id: row.imdb_id, doubt: row.doubt, ...copyOfRow(row, NEW_TITLE) };
  });
}

const CLEAN = 'Title,Year,Price,Found on\nLéon,1994,16.55,2025-12-10\n';

test.each([
  '\uFEFFTitle;Year;Price;Found on\r\nLéon;1994;16,55;10 Dec 2025\r\n',
  'sep=;\nTITLE ; year;PRICE (EUR);found_on\n\n;;;\nLéon;1994,0;16,55 €;2025/12/10\n;;;',
  'Movie\t\t\t\r\rTitle\tYear\tPrice\tFound on\rLéon\t1994\t$16.55\tDecember 10th, 2025\r',
  '"Title"|"Year"|"Price"|"Found on"\n"Léon"|"1994-09-14"|"16.55"|"2025-12-10 23:30:00"',
  'Title,Year,Price,Found on\nLéon,1994,16.55,46001',
  workbook({
    Cover: [['My tapes']],
    Tapes: [
      [],
      ['Title', 'Year', 'Price', 'Found on'],
      ['Léon', 1994, 16.55, new Date('2025-12-10')],
    ],
  }),
])('file %# reads like the clean one', async (text) =>
  expect(await read(text)).toEqual(await read(CLEAN)),
);

test.each([
  'Jaws (1975)\nPlanes, Trains and Automobiles (1987)\n\n1941 (1979)',
  'Jaws;1975\nPlanes, Trains and Automobiles;1987\n1941;1979',
  'Jaws,1975\nPlanes, Trains and Automobiles,1987\n"1941",1979',
  '1975\tJaws\n1987\tPlanes, Trains and Automobiles\n1979\t1941',
  '1. Jaws - 1975\n2. Planes, Trains and Automobiles [1987]\n3. 1941 (VHS, 1979)',
  'Title\nJaws (1975)\nPlanes, Trains and Automobiles (1987)\n1941 (1979)',
])('the plain list %j is read', async (text) => {
  expect((await read(text)).map(({ title, year, doubt }) => [title, year, doubt])).toEqual([
    ['Jaws', 1975, null],
    ['Planes, Trains and Automobiles', 1987, null],
    ['1941', 1979, null],
  ]);
});

test('a title that could be a header, or starts with a quotation, is a title', async () => {
  const titles = async (text) => (await read(text)).map(({ title }) => title);
  expect(await titles('Jaws\nAlien\nKrull\nTron\nFilm\nBig')).toHaveLength(6);
  expect(
    await titles('Title\tYear\n"Crocodile" Dundee\t1986\n"Two\n""Lines"" here"\t1990'),
  ).toEqual(['"Crocodile" Dundee', 'Two "Lines" here']);
});

test('small change and yen are prices', async () => {
  const rows = await read('Title;Price\nA;50¢\nB;50c\nC;5p\nD;¥1,500');
  expect(rows.map(({ copy }) => copy.price_paid)).toEqual(['0.50', '0.50', '0.05', '1500.00']);
});

test('IMDb’s export gives its ids, and a status says what is not owned', async () => {
  expect(await read('Position,Const,Title\n1,tt0078748,Alien')).toMatchObject([
    { imdb_id: 'tt0078748' },
  ]);
  const rows = await read('Title,Status\nA,On order\nB,In working order\nC,Sold');
  expect(rows.map(({ doubt }) => doubt !== null)).toEqual([true, false, true]);
});

test('the sheets of a workbook that were not read are named', async () => {
  const file = workbook({ Tapes: [['Title'], ['Jaws']], Wanted: [['Title'], ['Tron']] });
  expect((await readSheet(file)).notice).toContain('“Wanted”');
});

test('a Letterboxd list is read from its real header', async () => {
  const preamble =
    'Letterboxd list export v7\nDate,Name,Tags,URL,Description\n2024-01-02,My tapes,,u,Mine\n\n';
  expect(
    await read(`${preamble}Position,Name,Year,URL,Description\n1,Krull,1983,u,Big box\n`),
  ).toMatchObject([
    { title: 'Krull', year: 1983, copy: { notes: 'Big box\nPosition: 1\nURL: u' } },
  ]);
});

test('what cannot be read is named and kept, and never guessed', async () => {
  const [row] = await read('Title,Box,Found on,Price\nKrull,Good,01/02/2024,"1,299"');
  expect(row.copy).toEqual({
    notes: 'Box: Good\nFound on: 01/02/2024\nPrice: 1,299',
    edition_hint: null,
    confirmed_details: null,
  });
  expect(row.messages).toEqual([
    expect.stringContaining('1 to 10'),
    expect.stringContaining('ambiguous'),
    expect.stringContaining('ambiguous'),
  ]);
  expect((await read('Title,Price\nTotal,12'))[0].doubt).toContain('a total');
  expect((await read('Title,Year\nThing, The,1982'))[0].doubt).toContain('more cells');
});

test('the order of dates comes from the file’s own evidence', () => {
  expect(
    [['1/2/24', '31/1/24'], ['1/31/24'], ['1/2/24'], ['31/1/24', '1/31/24']].map(dateOrderOf),
  ).toEqual(['day_first', 'month_first', null, null]);
  expect(readDates('1/2/24', 'month_first')).toEqual(['2024-01-02']);
});

test.each([
  [Buffer.from(CLEAN, 'latin1'), 'CSV UTF-8'],
  [Buffer.from(CLEAN, 'utf16le'), 'CSV UTF-8'],
  [`Title,${'x'.repeat(300_000)}\n${'Krull,1\n'.repeat(1000)}`, 'more than 200 characters'],
  [`${'x'.repeat(300_000)},Title\n${'1,Krull\n'.repeat(1000)}`, 'more than 32,767 characters'],
  [workbook({ Bomb: { xml: ' '.repeat(110e6) } }), '100 MB'],
  [workbook({ Sparse: { xml: '<row r="999999"><c r="XFD999999"><v>1</v></c></row>' } }), 'cells'],
  ['PK\x03\x04 and no more', 'could not be read'],
  ['Title\n"Krull\nAlien', 'Row 2 has a quotation mark'],
  ['item_type,price,added\nmovie,1,2024-01-01\nbook,2,2024-01-01', 'No title column'],
  ['Title\n', 'no rows'],
  [`Title\n${'Krull\n'.repeat(20_001)}`, '20,000 rows'],
])('refusal %#: the cause is named', (file, cause) => expect(read(file)).rejects.toThrow(cause));
