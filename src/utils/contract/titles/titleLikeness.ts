import { areSameTitle, isNumber, keyOf, type TitleKeys } from './titleKeys';
import { isOneSlipApart } from './titleMatch';

/** From here on, a title is worth offering for what was typed. */
export const ALIKE = 0.6;

const SMALL_WORDS = new Set(['a', 'an', 'of', 'in', 'on', 'to', 'for', 'at', 'with', 'or']);

/** The words that tell one title from another. */
export function tellingWords({ standard }: Pick<TitleKeys, 'standard'>): string[] {
  const words = standard.filter((word) => !SMALL_WORDS.has(word));
  return words.length > 0 ? words : standard;
}

/** The share of letter pairs that two keys have in common, from 0 to 1. */
export function overlap(a: string, b: string): number {
  const pairs = (key: string): Set<string> =>
    new Set(Array.from(key.slice(1), (_, at) => key.slice(at, at + 2)));
  const [ofA, ofB] = [pairs(a), pairs(b)];
  const shared = [...ofA].filter((pair) => ofB.has(pair)).length;
  return (2 * shared) / (ofA.size + ofB.size || 1);
}

const isSameWord = (a: string, b: string): boolean =>
  a === b || (a.length + b.length > 8 && !isNumber(a) && isOneSlipApart(a, b));

/** How much of these words, by their letters, the others have too. */
function shareOf(words: string[], others: string[]): number {
  const shared = words.filter((word) => others.some((other) => isSameWord(word, other)));
  return shared.join('').length / (words.join('').length || 1);
}

export const numbersIn = ({ standard }: TitleKeys): string => standard.filter(isNumber).join(' ');

/** How likely a title is to be what was meant, from 0 to 1, where words may be missing or extra. */
export function likeness(typed: TitleKeys, title: TitleKeys): number {
  if (areSameTitle(typed, title)) return 1;
  const [typedWords, titleWords] = [tellingWords(typed), tellingWords(title)];
  const [typedKey, titleKey] = [keyOf(typedWords), keyOf(titleWords)];
  if (typedKey.length > 3 && isOneSlipApart(typedKey, titleKey)) {
    return numbersIn(typed) === numbersIn(title) ? 0.9 : 0.75;
  }
  const [ofTyped, ofTitle] = [shareOf(typedWords, titleWords), shareOf(titleWords, typedWords)];
  const sameStart = typedKey.startsWith(titleKey) || titleKey.startsWith(typedKey) ? 0.1 : 0;
  if (ofTyped > 0.85) return 0.7 * ofTyped + sameStart + 0.15 * ofTitle;
  return Math.max(
    ofTitle === 1 ? 0.42 + sameStart + 0.4 * ofTyped : 0,
    (1.9 * ofTyped * ofTitle) / (ofTyped + ofTitle || 1),
    0.85 * overlap(typedKey, titleKey),
  );
}
