import { groupedBy } from '../contract/common/groups';
import { barcodeKey, hasValidCheckDigit } from '../contract/tapes/barcode';

const READS_APART_MS = 2000;
const OUT_OF_SIGHT_MS = 2500;

const isCode = (value: string): boolean =>
  /^(\d{8}|\d{12,14})$/.test(value) && hasValidCheckDigit(value);

/** Some readers put a zero before a UPC-A. */
const asPrinted = (value: string): string => value.replace(/^0(?=\d{12}$)/, '');

/**
 * The codes to believe of those read from one picture. ZXing's count once any other read agrees. The line
 * reader can make one mistake several times, so alone it needs three reads, and three for each of any rival.
 */
export function agreedCodes(byZxing: string[], byLines: string[]): string[] {
  const reads = groupedBy([...byZxing, ...byLines].filter(isCode), (code) => [barcodeKey(code)]);
  const ranked = [...reads.values()].sort((a, b) => b.length - a.length);
  const agreed = ranked.filter(
    (alike) => alike.length > 1 && byZxing.some((code) => alike.includes(code)),
  );
  const [most = [], rival] = ranked;
  if (agreed.length === 0 && most.length >= 3 * (rival?.length ?? 1)) agreed.push(most);
  return agreed.map(([first]) => asPrinted(first as string));
}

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
      if (!isCode(value)) return null;
      const seen = { key: barcodeKey(value), at: now };
      const agrees = seen.key === previous.key && now - previous.at < READS_APART_MS;
      const isStillInSight = seen.key === accepted.key && now - accepted.at < OUT_OF_SIGHT_MS;
      previous = seen;
      if (agrees || isStillInSight) accepted = seen;
      return agrees && !isStillInSight ? asPrinted(value) : null;
    },
    resume(now) {
      accepted = { key: accepted.key, at: now };
    },
  };
}
