import {
  areSameTitle,
  isNumber,
  isUnspaced,
  keyOf,
  neededWords,
  standardWord,
  type TitleKeys,
} from './titleKeys';

/** The ways in which a title can fit what was typed, and how much each counts. */
export const MATCH = {
  exact: 100,
  /** But for its article, or the spelling of a number. */
  same: 96,
  /** It starts with those very words. */
  leading: 82,
  start: 80,
  /** From a later word on. */
  later: 60,
  /** Each word, in any order. */
  words: 56,
} as const;

/** Scores for a title that is not what was typed, though it may be what was meant. */
export const NEAR = {
  /** One letter is wrong. */
  slip: 76,
  /** It starts so, but goes on to another number: "Rocky III" for "Rocky II". */
  otherNumber: 70,
  /** Each word, some with a letter wrong. */
  wordSlips: 52,
} as const;

const SHORTEST_WITH_A_SLIP = { key: 3, word: 4 };

export interface SearchedTitle {
  whole: string[];
  /** Its spellings, as in `| the thing | thing `. Each word has a space on both sides. */
  text: string;
}

export function searchedTitle({ words, bare, standard, whole }: TitleKeys): SearchedTitle {
  let text = `| ${words.join(' ')} `;
  if (bare !== words) text += `| ${bare.join(' ')} `;
  if (standard !== bare) text += `| ${standard.join(' ')} `;
  return { whole, text };
}

/** One letter added, dropped or changed, or two neighbours swapped. */
export function isOneSlipApart(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const restAgrees = (skipA: number, skipB: number): boolean =>
    a.slice(at + skipA) === b.slice(at + skipB);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at] && restAgrees(2, 2);
  return isSwap || restAgrees(1, 1) || restAgrees(1, 0) || restAgrees(0, 1);
}

const escaped = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
const withAnySpaces = (key: string): string => [...key].map(escaped).join(' ?');
const wordStart = (word: string): string => (isUnspaced(word) ? '' : ' ');

/**
 * A pattern for a text whose words have spaces around them. A word matches from its start. A number
 * matches whole, in any spelling, so that "V" finds "Vampire" and "5" but never "VI".
 */
export function wordPattern(word: string): string {
  const standard = standardWord(word);
  if (/^\d+$/.test(word)) return ` ${word}(?!\\d)`;
  if (isNumber(word)) return ` (?:${standard} |${word}(?![ivx]+ ))`;
  return wordStart(word) + (standard === word ? escaped(word) : `(?:${word}|${standard} )`);
}

/** A pattern that finds all that was typed, as one phrase with spaces anywhere. */
function phrasePattern({ words, bare, standard, whole }: TitleKeys): string {
  const last = words.at(-1) ?? '';
  if (!isNumber(last)) return `(?:${whole.map(withAnySpaces).join('|')})`;
  const asNumber = `${withAnySpaces(keyOf(standard))}(?!\\d)`;
  if (/^\d+$/.test(last)) return `(?:${asNumber}|${withAnySpaces(keyOf(words))}(?!\\d))`;
  const asWord = [words, bare].map((each) => `${withAnySpaces(keyOf(each))}(?![ivx]+ )`);
  return `(?:${[asNumber, ...asWord].join('|')})`;
}

/** Rates titles against one query. Both give 0 for a title that does not fit. */
export class TitleMatcher {
  private readonly anywhere: RegExp;
  private readonly atStart: RegExp;
  private readonly leading: RegExp;
  private readonly words: { word: string; pattern: RegExp }[];

  constructor(private readonly typed: TitleKeys) {
    const phrase = phrasePattern(typed);
    this.anywhere = new RegExp(wordStart(typed.whole[0] ?? '') + phrase);
    this.atStart = new RegExp(`\\| ${phrase}`);
    this.leading = new RegExp(`\\| ${phrase} `);
    this.words = neededWords(typed.bare).map((word) => ({
      word,
      pattern: new RegExp(wordPattern(word)),
    }));
  }

  match({ whole, text }: SearchedTitle): number {
    if (!this.anywhere.test(text)) {
      const hasEach =
        this.words.length > 1 && this.words.every(({ pattern }) => pattern.test(text));
      return hasEach ? MATCH.words : 0;
    }
    if (!this.atStart.test(text)) return MATCH.later;
    if (!this.leading.test(text)) return MATCH.start;
    if (whole[0] === this.typed.whole[0]) return MATCH.exact;
    return areSameTitle({ whole }, this.typed) ? MATCH.same : MATCH.leading;
  }

  nearMiss({ whole, text }: SearchedTitle): number {
    let isOtherNumber = false;
    for (const typed of this.typed.whole) {
      for (const key of whole) {
        if (typed.length >= SHORTEST_WITH_A_SLIP.key && isOneSlipApart(key, typed)) {
          return NEAR.slip + Number(key === whole[0] && typed === this.typed.whole[0]);
        }
        isOtherNumber ||= key.startsWith(typed);
      }
    }
    if (isOtherNumber) return NEAR.otherNumber;
    const hasEach = this.words.every(
      ({ word, pattern }) => pattern.test(text) || hasSlipOf(word, text),
    );
    return hasEach && this.words.length > 0 ? NEAR.wordSlips : 0;
  }
}

function hasSlipOf(word: string, text: string): boolean {
  if (word.length < SHORTEST_WITH_A_SLIP.word || isNumber(word)) return false;
  // One slip leaves a half of the word as it was, which is quick to look for.
  const [head, tail] = [word.slice(0, (word.length - 1) / 2), word.slice(-word.length / 2)];
  if (!text.includes(` ${head}`) && !text.includes(`${tail} `)) return false;
  return text.split(' ').some((its) => isOneSlipApart(its, word));
}
