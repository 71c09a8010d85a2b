import * as z from 'zod';
import { LIMITS } from '../fields/limits';

const KEY_LENGTH = 14;
const BARCODE_DIGITS = new RegExp(`^\\d{${LIMITS.barcode.min},${LIMITS.barcode.max}}$`);
const GAPS = /[\s\u2010-\u2015+-]+/;

export function checkDigit(body: string): string {
  let sum = 0;
  for (let fromRight = 0; fromRight < body.length; fromRight++) {
    sum += Number(body[body.length - 1 - fromRight]) * (fromRight % 2 === 0 ? 3 : 1);
  }
  return String((10 - (sum % 10)) % 10);
}

const checksOut = (digits: string): boolean => digits.endsWith(checkDigit(digits.slice(0, -1)));
const pad = (digits: string): string => digits.padStart(KEY_LENGTH, '0');

/** The UPC-A that eight digits stand for, or null if they are no valid UPC-E. */
export function expandUpcE(digits: string): string | null {
  if (!/^[01]\d{7}$/.test(digits)) return null;
  const body = digits.slice(1, 7);
  const layout = Number(body[5]);
  let middle = `${body.slice(0, 5)}0000${layout}`;
  if (layout <= 2) middle = `${body.slice(0, 2)}${layout}0000${body.slice(2, 5)}`;
  else if (layout <= 4) middle = `${body.slice(0, layout)}00000${body.slice(layout, 5)}`;
  const expanded = `${digits[0]}${middle}${digits[7]}`;
  return checksOut(expanded) ? expanded : null;
}

function isbnCheck(nine: string): string {
  const sum = [...nine].reduce((total, digit, at) => total + Number(digit) * (at + 1), 0);
  return sum % 11 === 10 ? 'X' : String(sum % 11);
}

/** The 978 barcode that a valid ISBN-10 is printed over. */
function isbnBarcode(isbn: string): string | null {
  const nine = isbn.slice(0, 9);
  const isValid = /^\d{9}$/.test(nine) && isbn.toUpperCase() === nine + isbnCheck(nine);
  return isValid ? `978${nine}${checkDigit(`978${nine}`)}` : null;
}

const isUpcOrEan = (digits: string): boolean => /^\d{12,13}$/.test(digits) && checksOut(digits);

/** The UPC-A or EAN-13 that is left without a price add-on of two or five digits. */
function beforeAddOn(digits: string): string | undefined {
  return /^\d{14,}$/.test(digits)
    ? [digits.slice(0, -2), digits.slice(0, -5)].find(isUpcOrEan)
    : undefined;
}

/** The code in what was typed: without gaps or a price add-on, and as digits for an ISBN with an X. */
export function readTypedBarcode(typed: string): string {
  const groups = typed
    .trim()
    .replace(/^ISBN(-1[03]\b)?:?/i, '')
    .split(GAPS);
  const whole = groups.join('');
  if (/^(\d{2}|\d{5})$/.test(groups.at(-1) ?? '')) {
    // A gap shows where the add-on starts, even if all the digits happen to check out together.
    const code = readTypedBarcode(groups.slice(0, -1).join(''));
    const isTooLong = whole.length > KEY_LENGTH && code.length === 10 && !beforeAddOn(whole);
    if (isUpcOrEan(code) || expandUpcE(code) || isTooLong) return code;
  }
  if (/x$/i.test(whole)) return isbnBarcode(whole) ?? whole;
  return whole.length === KEY_LENGTH && checksOut(whole) ? whole : (beforeAddOn(whole) ?? whole);
}

/** Plain digits of an allowed length are kept exactly as they were sent. */
export const barcode = z
  .string('Enter the digits under the barcode.')
  .overwrite((sent) => (BARCODE_DIGITS.test(sent) ? sent : readTypedBarcode(sent)))
  .regex(BARCODE_DIGITS, `A barcode has ${LIMITS.barcode.min} to ${LIMITS.barcode.max} digits.`);

/** The 14-digit key of a whole code, as a scanner reports it. */
export function barcodeKey(digits: string): string {
  return pad(expandUpcE(digits) ?? digits);
}

function keysAsWhole(digits: string): string[] {
  const readings: (string | null)[] = [];
  if (digits.length === 8) {
    readings.push(expandUpcE(digits));
  } else if (digits.length === 9) {
    // A keypad has no X, and a spreadsheet drops a leading zero.
    readings.push(isbnBarcode(`${digits}X`), isbnBarcode(`0${digits}`));
  } else if (digits.length === 10) {
    readings.push(isbnBarcode(digits));
    // The box printed only the middle ten of a UPC-A, whose first digit can be any.
    for (let first = 0; first <= 9; first++) {
      readings.push(`${first}${digits}${checkDigit(`${first}${digits}`)}`);
    }
  } else if (digits.length === 11) {
    readings.push(digits + checkDigit(digits));
  }
  return [...new Set([digits, ...readings.filter((reading) => reading !== null)].map(pad))];
}

/** The keys to look for, in turn. Fourteen digits are one code first, and then one with an add-on. */
export function keysInTurn(digits: string): string[][] {
  const shorter = beforeAddOn(digits);
  return shorter ? [keysAsWhole(digits), [pad(shorter)]] : [keysAsWhole(digits)];
}

/**
 * Every 14-digit key that the digits may stand for. Two codes match when they share a key, so a
 * code that was stored with digits missing is still found by a scan, and the other way round.
 */
export const barcodeKeys = (digits: string): string[] => keysInTurn(digits).flat();

export function isSameBarcode(one: string, other: string): boolean {
  const keys = barcodeKeys(one);
  return barcodeKeys(other).some((key) => keys.includes(key));
}

/** False only when the code is long enough to carry a check digit and that digit is wrong. */
export function hasValidCheckDigit(digits: string): boolean {
  if (digits.length >= 9 && digits.length <= 11) return true;
  return checksOut(digits) || expandUpcE(digits) !== null;
}

function upcESpellings(upcA: string): string[] {
  const middle = upcA.slice(1, 11);
  const bodies = [
    `${middle.slice(0, 2)}${middle.slice(7)}${middle[2]}`,
    `${middle.slice(0, 3)}${middle.slice(8)}3`,
    `${middle.slice(0, 4)}${middle[9]}4`,
    `${middle.slice(0, 5)}${middle[9]}`,
  ];
  return bodies.map((body) => `${upcA[0]}${body}${upcA[11]}`);
}

function isbnSpellings(key: string): string[] {
  if (!key.startsWith('0978')) return [];
  const nine = key.slice(4, 13);
  const isbn = nine + isbnCheck(nine).replace('X', '');
  return [isbn, isbn.slice(1)];
}

/** Every way of entering a code that has one of these keys, for a lookup by equality on an index. */
export function spellingsOf(keys: string[]): string[] {
  const candidates = keys.flatMap((key) => {
    const upcA = key.slice(2);
    const shortened = [0, 1, 2, 3, 4, 5, 6].map((dropped) => key.slice(dropped));
    return [
      ...shortened,
      upcA.slice(1, 11),
      upcA.slice(0, 11),
      ...upcESpellings(upcA),
      ...isbnSpellings(key),
    ];
  });
  return [...new Set(candidates)].filter((candidate) =>
    keysAsWhole(candidate).some((key) => keys.includes(key)),
  );
}

export const barcodeSpellings = (digits: string): string[] => spellingsOf(barcodeKeys(digits));
