import * as z from 'zod';
import { LIMITS } from './limits';

const KEY_LENGTH = 14;
const BARCODE_DIGITS = new RegExp(`^\\d{${LIMITS.barcode.min},${LIMITS.barcode.max}}$`);

/** Removes the spaces and hyphens that people type between digits. */
export function stripBarcode(typed: string): string {
  return typed.replace(/[\s\u2010-\u2015-]/g, '');
}

export const barcode = z
  .string('Enter the digits under the barcode.')
  .overwrite(stripBarcode)
  .regex(BARCODE_DIGITS, `A barcode has ${LIMITS.barcode.min} to ${LIMITS.barcode.max} digits.`);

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

/** The 14-digit key of a whole code, as a scanner reports it. */
export function barcodeKey(digits: string): string {
  return pad(expandUpcE(digits) ?? digits);
}

/**
 * Every 14-digit key that the digits may stand for. Two codes match when they share a key, so a
 * code that was stored with digits missing is still found by a scan, and the other way round.
 */
export function barcodeKeys(digits: string): string[] {
  const readings: string[] = [];
  if (digits.length === 8) {
    const upcA = expandUpcE(digits);
    if (upcA) readings.push(upcA);
  } else if (digits.length === 10) {
    // The box printed only the middle ten of a UPC-A, whose first digit can be any.
    for (let first = 0; first <= 9; first++) {
      readings.push(`${first}${digits}${checkDigit(`${first}${digits}`)}`);
    }
  } else if (digits.length === 11) {
    readings.push(digits + checkDigit(digits));
  }
  return [...new Set([digits, ...readings].map(pad))];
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

/** Every way of entering a code that matches these digits, for a lookup by equality on an index. */
export function barcodeSpellings(digits: string): string[] {
  const keys = barcodeKeys(digits);
  const candidates = keys.flatMap((key) => {
    const upcA = key.slice(2);
    const shortened = [0, 1, 2, 3, 4, 5, 6].map((dropped) => key.slice(dropped));
    return [...shortened, upcA.slice(1, 11), upcA.slice(0, 11), ...upcESpellings(upcA)];
  });
  return [...new Set(candidates)].filter((candidate) =>
    barcodeKeys(candidate).some((key) => keys.includes(key)),
  );
}
