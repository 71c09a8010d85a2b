import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readPrice } from '../../src/utils/contract/price';
import { moved } from '../../src/utils/reorder';
import { filterCopies, sortCopies } from '../../src/utils/shelf/arrange';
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
  expect(filterCopies(copies, ['Clamshell', 'Slipcase'])).toEqual(copies.slice(0, 2));
  expect(filterCopies(copies, ['Clamshell', 'Slipcase', 'Rental'])).toEqual(copies.slice(0, 1));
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
