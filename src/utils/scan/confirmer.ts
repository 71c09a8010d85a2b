import { barcodeKey, hasValidCheckDigit } from '../contract/tapes/barcode';

const READS_APART_MS = 2000;
const OUT_OF_SIGHT_MS = 2500;

export interface Confirmer {
  /** Takes each read from the camera. Returns a code once, when two reads in a row agree. */
  read: (value: string, now: number) => string | null;
  /** The camera was off for a while, so the last tape may still be in front of it. */
  resume: (now: number) => void;
}

export function createConfirmer(): Confirmer {
  let previous = { key: '', at: 0 };
  let accepted = { key: '', at: 0 };
  return {
    read(value, now) {
      if (!/^(\d{8}|\d{12,14})$/.test(value) || !hasValidCheckDigit(value)) return null;
      const seen = { key: barcodeKey(value), at: now };
      const agrees = seen.key === previous.key && now - previous.at < READS_APART_MS;
      const isStillInSight = seen.key === accepted.key && now - accepted.at < OUT_OF_SIGHT_MS;
      previous = seen;
      if (agrees || isStillInSight) accepted = seen;
      // Some readers put a zero before a UPC-A. Without it, the code is as printed on the box.
      return agrees && !isStillInSight ? value.replace(/^0(?=\d{12}$)/, '') : null;
    },
    resume(now) {
      accepted = { key: accepted.key, at: now };
    },
  };
}
