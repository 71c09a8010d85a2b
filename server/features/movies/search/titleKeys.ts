import { articleFirst, foldText, withoutArticle } from '../../../../src/utils/contract/fold';

const NUMBER_NAMES = [
  'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx',
  'one two three four five six seven eight nine ten eleven twelve thirteen',
];
const SAME_WORDS = new Map([
  ...NUMBER_NAMES.flatMap((names) =>
    names.split(' ').map((name, index): [string, string] => [name, `${index + 1}`]),
  ),
  ...Object.entries({ doctor: 'dr', mister: 'mr', saint: 'st', versus: 'vs', volume: 'vol' }),
]);
const OPTIONAL_WORDS = new Set(['and', 'part', 'the']);
const MAX_KEY_LENGTH = 80;
const MAX_TAILS = 8;

// Spaces are left out of keys, so that "Spider Man" and "Spiderman" are one.
const join = (words: string[]): string => [...words.join('')].slice(0, MAX_KEY_LENGTH).join('');
const standardize = (words: string[]): string[] =>
  words.filter((word) => !OPTIONAL_WORDS.has(word)).map((word) => SAME_WORDS.get(word) ?? word);
const distinct = (keys: string[]): string[] => [...new Set(keys)].filter(Boolean);

export interface TitleKeys {
  words: string[];
  /** The title as written comes first. Then without its article, and with numbers as digits. */
  whole: string[];
}

/** Titles and queries are folded alike. They match when any of their keys do. */
export function titleKeys(title: string): TitleKeys {
  // A title of nothing but punctuation is kept as it is.
  const folded = foldText(articleFirst(title)) || title.trim();
  const words = folded.split(' ');
  const bare = withoutArticle(folded).split(' ');
  return { words, whole: distinct([words, bare, standardize(bare)].map(join)) };
}

/** Keys that start at each later word, so that "empire strikes" finds its film. */
export function tailKeys({ words }: TitleKeys): string[] {
  const tails = words.slice(1, 1 + MAX_TAILS).map((_, index) => join(words.slice(index + 1)));
  return distinct(tails);
}

/** What the database stores for a movie: each key, and whether it spells a whole title. */
export function storedKeys(title: string, otherTitles: string[] = []): Record<string, boolean> {
  const tails = tailKeys(titleKeys(title)).map((key) => [key, false]);
  const whole = [title, ...otherTitles].flatMap((each) => titleKeys(each).whole);
  return Object.fromEntries([...tails, ...whole.map((key) => [key, true])]) as Record<
    string,
    boolean
  >;
}
