import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { GRADE_FIELDS } from '../../src/utils/contract/tapes/grade';
import { readPrice } from '../../src/utils/contract/tapes/price';
import { joinTags, splitTags } from '../../src/utils/contract/tapes/tags';
import { moved } from '../../src/utils/reorder';
import { savedPreferences } from '../../src/state/shelf/preferences';
import { filterCopies, NO_FILTER, SWITCHES } from '../../src/utils/shelf/filters';
import { sortCopies } from '../../src/utils/shelf/sorts';
import { chartsOf, spentOn } from '../../src/utils/shelf/statistics';
import { gradeMeaning } from '../../src/utils/text/gradeScale';
import { sampleCopy } from '../support/sampleCopy';

test('titles sort as a shop would file them', () => {
  const copies = [
    'Zombi',
    'The Thing',
    'eXistenZ',
    "A Bug's Life",
    'Alien',
    'Scream 10',
    'Scream 2',
  ].map((title) => sampleCopy(title));
  expect(sortCopies(copies, 'title', false).map((copy) => copy.movie.title)).toEqual([
    'Alien',
    "A Bug's Life",
    'eXistenZ',
    'Scream 2',
    'Scream 10',
    'The Thing',
    'Zombi',
  ]);
});

test('grades sort as numbers, with Ungraded last both ways', () => {
  const copies = [9.5, null, 2, 10].map((overall_grade) => sampleCopy('Krull', { overall_grade }));
  const grades = (reversed: boolean) =>
    sortCopies(copies, 'grade', reversed).map((copy) => copy.overall_grade);
  expect([grades(false), grades(true)]).toEqual([
    [10, 9.5, 2, null],
    [2, 9.5, 10, null],
  ]);
});

test.each([
  ['16,55', { price: '16.55' }],
  ['$0.50', { price: '0.50' }],
  ['0', { price: '0.00' }],
  ['', { price: null }],
  ['1.299,5 €', { price: '1299.50' }],
  ['1,299', { problem: expect.stringContaining('ambiguous') }],
  ['-2', { problem: expect.stringContaining('negative') }],
  ['two', { problem: expect.stringContaining('like 2.50') }],
])('the price "%s"', (typed, reading) => expect(readPrice(typed)).toEqual(reading));

test('initials are no article', () => {
  const titles = ['Airplane!', 'A.I. Artificial Intelligence', 'A. I. Rising', 'Akira', 'I, Robot'];
  const sorted = sortCopies(
    titles.map((title) => sampleCopy(title)),
    'title',
    false,
  );
  expect(sorted.map((copy) => copy.movie.title)).toEqual([1, 2, 0, 3, 4].map((at) => titles[at]));
});

test('two values of one field mean either, and two fields mean both', () => {
  const hints = [
    { case_type: 'clamshell', market: 'rental' },
    { case_type: 'slipcase' },
    { case_type: 'other', market: 'rental' },
  ];
  const copies = hints.map((edition_hint) => sampleCopy('Krull', { edition_hint }));
  expect(filterCopies(copies, { ...NO_FILTER, formats: ['clamshell', 'slipcase'] })).toEqual(
    copies.slice(0, 2),
  );
  expect(
    filterCopies(copies, { ...NO_FILTER, formats: ['clamshell', 'slipcase', 'rental'] }),
  ).toEqual(copies.slice(0, 1));
});

test('locations and prices sort as numbers, with blanks last both ways', () => {
  const copies = [
    [null, null],
    ['Box 10', '9.50'],
    ['box 2', '100.00'],
    ['Attic', '0.00'],
  ].map(([location, price_paid]) => sampleCopy('Krull', { location, price_paid }));
  expect(sortCopies(copies, 'location', false).map(({ location }) => location)).toEqual([
    'Attic',
    'box 2',
    'Box 10',
    null,
  ]);
  expect(sortCopies(copies, 'price_paid', true).map(({ price_paid }) => price_paid)).toEqual([
    '0.00',
    '9.50',
    '100.00',
    null,
  ]);
  expect([
    spentOn(Array(10_001).fill({ price_paid: '0.10' })),
    spentOn(copies.slice(0, 1)),
  ]).toEqual(['1,000.10', null]);
});

test('every bar of the statistics opens exactly the tapes that it counts', async () => {
  const tape = fc.record({
    overall_grade: fc.constantFrom(null, 1, 6.9, 7, 10),
    edition_hint: fc.record({ distributor: fc.constantFrom('', 'MGM/UA', 'mgm ua', 'Key') }),
    created_at: fc.constantFrom('2025-12-31T23:30:00.000Z', '2026-01-15T00:00:00.000Z'),
  });
  const property = fc.property(fc.array(tape), (tapes) => {
    const copies = tapes.map((fields) => sampleCopy('Krull', fields));
    for (const { count, filter } of Object.values(chartsOf(copies)).flat())
      expect(filterCopies(copies, { ...NO_FILTER, ...filter })).toHaveLength(count);
  });
  await fc.assert(property, { seed: 1976 });
});

test('any tags come back from their line as they were', async () => {
  const tag = fc
    .string({ unit: fc.constantFrom(...'a ,;"\n'), minLength: 1 })
    .filter((each) => each === each.trim());
  await fc.assert(
    fc.property(fc.array(tag), (list) => void expect(splitTags(joinTags(list))).toEqual(list)),
    { seed: 1976 },
  );
});

test('every grade of every part has words of its own', () => {
  const words = GRADE_FIELDS.flatMap((field) =>
    [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map((grade) => gradeMeaning(field, grade)),
  );
  expect(new Set(words.filter(Boolean)).size).toBe(50);
});

test('a move puts one item in its place and keeps the order of the rest', async () => {
  const items = [...'ABCDEFGHIJ'];
  await fc.assert(
    fc.property(fc.nat(9), fc.nat(9), (from, to) => {
      const result = moved(items, from, to);
      expect(result[to]).toBe(items[from]);
      expect(result.toSpliced(to, 1)).toEqual(items.toSpliced(from, 1));
    }),
    { seed: 1976 },
  );
});

test('a filter and a sort that 0.2.0 saved by their labels are still chosen', () => {
  const formats = ['Not identified', 'Only me', 'Hi-Fi Stereo', 'Sell-through', 'PAL'];
  const saved = { ...NO_FILTER, formats, sort: 'price', reversed: true, layout: 'list' };
  const read = savedPreferences.parse(saved);
  expect([read.formats.map((id) => SWITCHES[id].label), read.sort]).toEqual([
    formats,
    'price_paid',
  ]);
  expect(savedPreferences.parse(read)).toEqual(read);
});
