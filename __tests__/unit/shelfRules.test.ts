import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readPrice } from '../../src/utils/contract/price';
import { moved } from '../../src/utils/reorder';
import { filterCopies, sortCopies } from '../../src/utils/shelf/arrange';
import { copiesWithBarcode } from '../../src/utils/shelf/ownership';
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

test('the shelf is searched in every field, and a copy with no edition counts by its barcode', () => {
  const edition_hint = {
    distributor: 'Vestron',
    catalog_number: 'VA-5048',
    barcode: '028485150485',
  };
  const wanted = sampleCopy('Child’s Play', {
    edition_hint,
    found_where: 'Église',
    notes: 'Sun-faded',
  });
  const copies = [sampleCopy('Alien'), wanted];
  for (const query of [
    'childs',
    'CHILDSPLAY',
    'vestron play',
    'va5048',
    '28485-15048',
    'eglise',
    'sun faded',
  ]) {
    expect(filterCopies(copies, query), query).toEqual([wanted]);
  }
  expect(copiesWithBarcode(copies, '0028485150485')).toEqual([wanted]);
});

test('a move puts one item in its place and keeps the order of the rest', () => {
  const items = [...'ABCDEFGHIJ'];
  fc.assert(
    fc.property(fc.nat(9), fc.nat(9), (from, to) => {
      const result = moved(items, from, to);
      expect(result[to]).toBe(items[from]);
      expect(result.toSpliced(to, 1)).toEqual(items.toSpliced(from, 1));
    }),
    { seed: 1976 },
  );
});
