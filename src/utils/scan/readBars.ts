import { checkDigit, expandUpcE } from '../contract/tapes/barcode';

/** Each digit is four runs that add up to seven modules. Even parity is the same runs backwards. */
const ODD = ['3211', '2221', '2122', '1411', '1132', '1231', '1114', '1312', '1213', '3112'].map(
  (runs) => [...runs].map(Number),
);
const PATTERNS = [...ODD, ...ODD.map((runs) => [...runs].reverse())] as Runs[];
type Runs = [number, number, number, number];

/** The parities of the first six digits, 1 for even, spell a digit that has no bars of its own. */
const EAN_FIRST_DIGIT =
  '000000 001011 001101 001110 010011 011001 011100 010101 010110 011010'.split(' ');
const UPC_E_CHECK_DIGIT =
  '111000 110100 110010 110001 101100 100110 100011 101010 101001 100101'.split(' ');

const WORST_FIT = 1.6;
const QUIET_MODULES = 3;

interface Half {
  digits: string;
  parities: string;
  /** The width of one module at its end. */
  module: number;
}

function readDigits(
  widths: number[],
  from: number,
  count: number,
  startModule: number,
): Half | null {
  const half = { digits: '', parities: '', module: startModule };
  for (let at = from; at < from + count * 4; at += 4) {
    const [a, b, c, d] = widths.slice(at, at + 4) as Runs;
    const module = (a + b + c + d) / 7;
    if (!(Math.abs(module / half.module - 1) < (at === from ? 0.4 : 0.22))) return null;

    // Ink spread and blur move both edges of a bar, but not the distance from one bar to the next.
    let best = -1;
    let bestFit = WORST_FIT;
    for (let index = 0; index < PATTERNS.length; index++) {
      const pattern = PATTERNS[index] as Runs;
      const first = (a + b) / module - pattern[0] - pattern[1];
      const second = (b + c) / module - pattern[1] - pattern[2];
      const ink = (a + c) / module - pattern[0] - pattern[2];
      const fit = 2 * (first * first + second * second) + 0.25 * ink * ink;
      if (fit < bestFit) [best, bestFit] = [index, fit];
    }
    if (best < 0) return null;
    half.digits += best % 10;
    half.parities += best < 10 ? '0' : '1';
    half.module = module;
  }
  return half;
}

/** Whether the runs from here are a guard: one module each, judged by pairs. */
function isGuard(widths: number[], from: number, count: number, module: number): boolean {
  for (let at = from; at < from + count - 1; at++) {
    const pair = ((widths[at] as number) + (widths[at + 1] as number)) / module;
    if (!(pair > 1.25 && pair < 2.75)) return false;
  }
  return true;
}

const isQuiet = (width: number | undefined, module: number, modules = QUIET_MODULES): boolean =>
  width !== undefined && width > module * modules;

function readEan(widths: number[], start: number, module: number, size: 4 | 6): string | null {
  const left = readDigits(widths, start + 3, size, module);
  const middle = start + 3 + size * 4;
  if (!left || !isGuard(widths, middle, 5, left.module)) return null;
  const right = readDigits(widths, middle + 5, size, left.module);
  const end = middle + 5 + size * 4;
  if (!right || right.parities.includes('1') || !isGuard(widths, end, 3, right.module)) return null;

  const first = EAN_FIRST_DIGIT.indexOf(left.parities.padEnd(6, '0'));
  if (first < 0 || (size === 4 && first > 0) || !isQuiet(widths[end + 3], right.module, 2))
    return null;
  const code = `${size === 6 ? first : ''}${left.digits}${right.digits}`;
  return code.endsWith(checkDigit(code.slice(0, -1))) ? code : null;
}

function readUpcE(widths: number[], start: number, module: number): string | null {
  const half = readDigits(widths, start + 3, 6, module);
  if (!half || !isGuard(widths, start + 27, 6, half.module)) return null;
  // Wider than any space inside a longer code, whose left half looks much like this.
  if (!isQuiet(widths[start + 33], half.module, 4.5)) return null;
  return expandUpcE(`0${half.digits}${UPC_E_CHECK_DIGIT.indexOf(half.parities)}`);
}

/** The first UPC or EAN code in alternating light and dark runs, read from left to right. */
export function readBars(widths: number[]): string | null {
  for (let start = 1; start + 33 < widths.length; start += 2) {
    const module =
      ((widths[start] as number) +
        2 * (widths[start + 1] as number) +
        (widths[start + 2] as number)) /
      4;
    if (!isQuiet(widths[start - 1], module, 2) || !isGuard(widths, start, 3, module)) continue;
    const code =
      readEan(widths, start, module, 6) ??
      readEan(widths, start, module, 4) ??
      readUpcE(widths, start, module);
    if (code) return code;
  }
  return null;
}
