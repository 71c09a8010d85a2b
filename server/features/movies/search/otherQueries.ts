import { articleFirst } from '../../../../src/utils/contract/titles/fold';
import {
  type LooseReading,
  plainest,
  titleParts,
} from '../../../../src/utils/contract/titles/looseTitle';
import {
  isNumber,
  neededWords,
  ROMAN_NUMERALS,
  standardWord,
} from '../../../../src/utils/contract/titles/titleKeys';
import { tellingWords } from '../../../../src/utils/contract/titles/titleLikeness';

/** "3" becomes "iii", and "III" or "three" becomes "3". */
const otherNumeral = (word: string): string =>
  ROMAN_NUMERALS[Number(word) - 1] ?? standardWord(word);

/** The likeliest to hold the film's name without the slip or the extra word. */
function fewerWords(words: string[]): string[] {
  const longest = words.toSorted((a, b) => b.length - a.length);
  const starts = longest.map((word) => word.slice(0, Math.max(4, word.length / 2)));
  if (words.length <= 2) return [words.join(' '), ...longest, ...starts];
  const half = Math.floor(words.length / 2);
  const longestTwo = words.filter((word) => longest.indexOf(word) < 2);
  return [words.slice(0, half), words.slice(half), longest.slice(0, 1), longestTwo].map((some) =>
    some.join(' '),
  );
}

/** What else to ask TMDB, which finds only titles that have every word. The closest come first. */
export function otherQueries(readings: LooseReading[]): string[] {
  const core = readings.at(-1) as LooseReading;
  const words = neededWords(core.bare);
  const queries = [
    plainest(readings).title,
    core.title,
    words.some(isNumber) ? words.map(otherNumeral).join(' ') : '',
    ...titleParts(core.title).slice(0, 2),
    words.length === 2 && !words.some(isNumber) ? words.join('') : '',
    ...fewerWords(tellingWords({ standard: words.filter((word) => !isNumber(word)) })),
  ];
  return [...new Set(queries.map(asQuery))].filter((query) => query.length > 2);
}

export const asQuery = (title: string): string => articleFirst(title).toLowerCase();
