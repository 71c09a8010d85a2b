import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  barcode,
  barcodeKey,
  barcodeKeys,
  barcodeSpellings,
  checkDigit,
  hasValidCheckDigit,
  isSameBarcode,
  readTypedBarcode,
} from '../../src/utils/contract/tapes/barcode';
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

test('a price add-on is passed over, with or without a gap', async () => {
  const body = fc.oneof(digits(11), digits(12));
  await fc.assert(
    fc.property(body, fc.oneof(digits(2), digits(5)), (body, addOn) => {
      const code = body + checkDigit(body);
      expect(barcode.parse(`${code} ${addOn}`)).toBe(code);
      expect(barcodeSpellings(barcode.parse(code + addOn))).toContain(code);
      expect(isSameBarcode(readTypedBarcode(code + addOn), code)).toBe(true);
    }),
    { seed: 1976, numRuns: 500 },
  );
});

test.each([
  ['0 28485 15048 5 01995', '028485150485'],
  ['28485 15048 01995', '2848515048'],
  ['28485 15048', '2848515048'],
  ['04965802 12', '04965802'],
  ['00028485150485', '00028485150485'],
  ['4 988102 04213 2', '4988102042132'],
  ['ISBN 0-8044-2957-X', '9780804429573'],
  ['080442957x 51995', '9780804429573'],
])('%s is read as %s', (typed, code) => {
  expect(barcode.parse(typed)).toBe(code);
});

test.each(['0-8044-2958-X', '02848515048601995', '028485150485 0199', '12', 'X'])(
  '%s is refused',
  (typed) => {
    expect(barcode.safeParse(typed).success).toBe(false);
  },
);

test('an ISBN-10 finds the barcode under it, and is found by it', async () => {
  await fc.assert(
    fc.property(digits(9), (nine) => {
      const code = `978${nine}${checkDigit(`978${nine}`)}`;
      const sum = [...nine].reduce((total, digit, at) => total + Number(digit) * (10 - at), 0);
      const isbn = nine + '0123456789X'[(11 - (sum % 11)) % 11];
      for (const way of [isbn, isbn.replace('X', '')].map((typed) => barcode.parse(typed))) {
        expect(barcodeSpellings(way)).toContain(code);
        expect(barcodeSpellings(code)).toContain(way);
      }
    }),
    { seed: 1976, numRuns: 300 },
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
