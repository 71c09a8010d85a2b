import { articleFirst, foldText } from './fold';

export const ROMAN_NUMERALS =
  'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx'.split(' ');
const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen'.split(' ');
const SAME_WORDS = new Map([
  ...[ROMAN_NUMERALS, NUMBER_WORDS].flatMap((names) =>
    names.map((name, index): [string, string] => [name, `${index + 1}`]),
  ),
  ...Object.entries({ doctor: 'dr', mister: 'mr', saint: 'st', versus: 'vs', volume: 'vol' }),
]);
const ARTICLES = new Set(['the', 'a', 'an']);
const OPTIONAL_WORDS = new Set(['and', 'part', 'the']);
const MAX_KEY_LENGTH = 80;
const MAX_TAILS = 16;
// Thai, kana and Han are written without spaces, so a word may start at any character.
const UNSPACED = /[\u0e01-\u0e2e\u3041-\u3096\u30a1-\u30fa\u3400-\u9fff]/g;

/** "II" and "two" are 2, and "doctor" is "dr". */
export const standardWord = (word: string): string => SAME_WORDS.get(word) ?? word;
export const isNumber = (word: string): boolean => /^\d+$/.test(standardWord(word));
export const isUnspaced = (word: string): boolean => word.search(UNSPACED) === 0;
const isReworded = (word: string): boolean => SAME_WORDS.has(word) || OPTIONAL_WORDS.has(word);
export const neededWords = (words: string[]): string[] =>
  words.filter((word) => !OPTIONAL_WORDS.has(word));

/** Spaces are left out of keys, so that "Spider Man" and "Spiderman" are one. */
export function keyOf(words: string[]): string {
  const key = words.join('');
  return key.length > MAX_KEY_LENGTH ? [...key].slice(0, MAX_KEY_LENGTH).join('') : key;
}

export interface TitleKeys {
  words: string[];
  /** The words without the article. */
  bare: string[];
  /** Those again, without "and", "part" and "the", and each in its standard form. */
  standard: string[];
  /** A key for each of the three that differs. The title as written comes first. */
  whole: string[];
}

/** Titles and queries are folded alike. */
export function titleKeys(title: string): TitleKeys {
  // A title of nothing but punctuation is kept as it is.
  const folded = foldText(articleFirst(title)) || title.trim();
  const words = folded.split(' ');
  const bare = words.length > 1 && ARTICLES.has(words[0] as string) ? words.slice(1) : words;
  const standard = bare.some(isReworded) ? neededWords(bare).map(standardWord) : bare;
  const whole = [keyOf(words)];
  if (bare !== words) whole.push(keyOf(bare));
  if (standard !== bare && standard.length > 0) whole.push(keyOf(standard));
  return { words, bare, standard, whole };
}

/** They are one title, but for an article, spacing or the spelling of a number. */
export const areSameTitle = (
  one: Pick<TitleKeys, 'whole'>,
  other: Pick<TitleKeys, 'whole'>,
): boolean => one.whole.some((key) => other.whole.includes(key));

function tailsOf(words: string[]): string[] {
  const parts = words.join(' ').replace(UNSPACED, ' $&').trim().split(/ +/);
  return parts.slice(1, 1 + MAX_TAILS).map((_, index) => keyOf(parts.slice(index + 1)));
}

/** Keys that start at each later word, so that "empire strikes" finds its film. */
export function tailKeys({ words, standard }: TitleKeys): string[] {
  return [...tailsOf(words), ...(standard.some(isNumber) ? tailsOf(standard) : [])];
}

/** What the database stores for a movie: each key, and whether it spells a whole title. */
export function storedKeys(title: string, otherTitles: string[] = []): Record<string, boolean> {
  // A film has dozens of other titles. Only those with no spaces are found by their later words.
  const unspaced = otherTitles.filter((other) => other.search(UNSPACED) >= 0);
  const tails = [title, ...unspaced].flatMap((each) => tailKeys(titleKeys(each)));
  const whole = [title, ...otherTitles].flatMap((each) => titleKeys(each).whole);
  return Object.fromEntries([
    ...tails.map((key) => [key, false] as const),
    ...whole.map((key) => [key, true] as const),
  ]);
}
