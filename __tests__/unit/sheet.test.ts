import { expect, test } from 'vitest';
import { dateOrderOf, readDates } from '../../server/features/imports/sheet/dates';
import { columnFor } from '../../server/features/imports/sheet/headers';
import { readRow } from '../../server/features/imports/sheet/readRow';
import { readSheet } from '../../server/features/imports/sheet/readSheet';

function read(text: string | Buffer) {
  const { headers, rows } = readSheet(Buffer.from(text));
  return rows.map(({ cells }) =>
    readRow(cells, { headers, fields: headers.map(columnFor), date_order: null }),
  );
}

const CLEAN = 'Title,Year,Price,Found on\nLéon,1994,16.55,2025-12-10\n';

test.each([
  '\uFEFFTitle;Year;Price;Found on\r\nLéon;1994;16,55;10 Dec 2025\r\n',
  'sep=;\nTITLE ; year;PRICE (EUR);found_on\n\n;;;\nLéon;1994,0;16,55 €;2025/12/10\n;;;',
  'Movie\t\t\t\r\rTitle\tYear\tPrice\tFound on\rLéon\t1994\t$16.55\tDecember 10th, 2025\r',
  '"Title"|"Year"|"Price"|"Found on"\n"Léon"|"1994-09-14"|"16.55"|"2025-12-10 23:30:00"',
])('%j reads like the clean file', (text) => expect(read(text)).toEqual(read(CLEAN)));

test('a Letterboxd list is read from its real header', () => {
  const preamble =
    'Letterboxd list export v7\nDate,Name,Tags,URL,Description\n2024-01-02,My tapes,,u,Mine\n\n';
  expect(
    read(`${preamble}Position,Name,Year,URL,Description\n1,Krull,1983,u,Big box\n`),
  ).toMatchObject([
    { title: 'Krull', year: 1983, copy: { notes: 'Big box\nPosition: 1\nURL: u' } },
  ]);
});

test('what cannot be read is named and kept, and never guessed', () => {
  const [row] = read('Title,Box,Found on,Price\nKrull,Good,01/02/2024,"1,299"');
  expect(row.copy).toEqual({
    notes: 'Box: Good\nFound on: 01/02/2024\nPrice: 1,299',
    edition_hint: null,
  });
  expect(row.messages).toEqual([
    expect.stringContaining('1 to 10'),
    expect.stringContaining('ambiguous'),
    expect.stringContaining('ambiguous'),
  ]);
  expect(read('Title,Price\nTotal,12')[0].doubt).toContain('a total');
  expect(read('Title,Year\nThing, The,1982')[0].doubt).toContain('more cells');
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
  ['Krull,1983\nAlien,1979', 'No title column'],
  ['Title\n"Krull\nAlien', 'Row 2 has a quotation mark'],
  ['item_type,price,added\nmovie,1,2024-01-01\nbook,2,2024-01-01', 'No title column'],
  ['Title\n', 'no rows'],
  [`Title\n${'Krull\n'.repeat(20_001)}`, '20,000 rows'],
])('refusal %#: the cause is named', (file, cause) => expect(() => read(file)).toThrow(cause));
