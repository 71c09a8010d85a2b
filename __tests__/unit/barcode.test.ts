import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  barcodeKey,
  barcodeKeys,
  barcodeSpellings,
  checkDigit,
  hasValidCheckDigit,
} from '../../src/utils/contract/barcode';
import { createConfirmer } from '../../src/utils/scan/confirmer';

const digits = (length: number) =>
  fc.string({ unit: fc.constantFrom(...'0000123456789'), minLength: length, maxLength: length });

test('a UPC-E is expanded, not padded', () => {
  expect(barcodeKey('04965802')).toBe('00049000006582');
  expect(barcodeSpellings('049000006582')).toContain('04965802');
});

test('a wrong check digit is noticed only where there is one', () => {
  expect(
    ['028485150485', '028485150486', '2848515048', '04965802'].map(hasValidCheckDigit),
  ).toEqual([true, false, true, true]);
});

test('every way of writing one UPC-A finds it, and is found by it', async () => {
  await fc.assert(
    fc.property(digits(11), (body) => {
      const upc = body + checkDigit(body);
      const ways = [
        upc,
        `0${upc}`,
        `00${upc}`,
        body,
        upc.slice(1, 11),
        ...(upc[0] === '0' ? [upc.slice(1)] : []),
      ];
      for (const way of ways) {
        expect(barcodeSpellings(upc)).toContain(way);
        expect(barcodeSpellings(way)).toContain(upc);
        expect(barcodeKeys(way)).toContain(`00${upc}`);
      }
    }),
    { seed: 1976 },
  );
});

test('ten reads of one code are one scan, also after coming back', () => {
  const confirmer = createConfirmer();
  const readTenTimes = (from: number) =>
    Array.from({ length: 10 }, (_, index) =>
      confirmer.read('0028485150485', from + index * 30),
    ).filter(Boolean);
  expect(readTenTimes(10_000)).toEqual(['028485150485']);
  confirmer.resume(60_000);
  expect(readTenTimes(60_500)).toEqual([]);
  expect(readTenTimes(70_000)).toEqual(['028485150485']);
});

test('only a code that is read twice is used', () => {
  const confirmer = createConfirmer();
  const reads = ['2123714', '028485150486', '028485150485', '028485150485'];
  expect(reads.map((read, index) => confirmer.read(read, 10_000 + index * 30))).toEqual([
    null,
    null,
    null,
    '028485150485',
  ]);
});
