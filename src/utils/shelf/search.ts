import type { Copy } from '../contract/api/copy';
import { year } from '../contract/fields/values';
import { barcode } from '../contract/tapes/barcode';
import { detailsOf } from '../contract/tapes/ownDetails';
import { foldText } from '../contract/titles/fold';
import { isUnspaced, neededWords, standardWord, titleKeys } from '../contract/titles/titleKeys';
import { MATCH, TitleMatcher, wordPattern } from '../contract/titles/titleMatch';
import { splitYear } from '../contract/titles/titleQuery';
import { type CopyKeys, keysOfAll, letterSet, splitAtDigits } from './copyKeys';
import { copiesWithBarcode } from './ownership';

export interface Found {
  /** Best first. Equals keep the order in which they were given. */
  matches: Copy[];
  /** Not what was typed, though they may be what was meant. */
  nearMisses: Copy[];
}

type Rate = (keys: CopyKeys) => number;

/** Below any match of the title alone. */
const IN_DETAILS = { phrase: 30, words: 20 };
const MOST_NEAR_MISSES = 9;
// With this many titles found, what was typed was hardly a slip.
const ENOUGH_TITLES = 5;
const SHORTEST_START = { word: 3, number: 5 };

// Several times quicker than `flat`.
const joinGroups = (groups: Copy[][]): Copy[] => ([] as Copy[]).concat(...groups);

function bestFirst(candidates: CopyKeys[], rate: Rate): Map<number, Copy[]> {
  const groups = new Map<number, Copy[]>();
  for (const keys of candidates) {
    const score = rate(keys);
    if (score > 0 && !groups.get(score)?.push(keys.copy)) groups.set(score, [keys.copy]);
  }
  return new Map([...groups].sort(([a], [b]) => b - a));
}

/** Details are full of small words and numbers, so a short one matches only whole. */
function detailPattern(words: string[]): RegExp {
  const parts = splitAtDigits(words.join(' ')).split(' ');
  const [first = '', last = ''] = [parts[0], parts.at(-1)];
  const isDigits = /^\d+$/.test(last);
  const isWhole = last.length < SHORTEST_START[isDigits ? 'number' : 'word'] && !isUnspaced(last);
  const letters = [...parts.join('')].join(' ?');
  return new RegExp(`${isUnspaced(first) ? '' : ' '}${letters}${isWhole ? ' ' : ''}`);
}

const isYear = (word: string): boolean => year.safeParse(Number(word)).success;

/** A number stays with the word before it, as in "box 7". A year stands alone. */
function termsOf(words: string[]): string[][] {
  const terms: string[][] = [];
  for (const word of words) {
    const isAttached = /^\d+$/.test(word) && !isYear(word);
    if (!isAttached || !terms.at(-1)?.push(word)) terms.push([word]);
  }
  return terms;
}

function detailRater(query: string): Rate {
  const { words, bare } = titleKeys(query);
  if (foldText(query) === '') return () => 0;
  const phrase = detailPattern(words);
  const terms = termsOf(neededWords(bare)).map((term) => ({
    inTitle: term.map((word) => new RegExp(wordPattern(word))),
    inDetails: detailPattern(term),
  }));
  return ({ title, details }) => {
    if (phrase.test(details)) return IN_DETAILS.phrase;
    const hasEach =
      terms.length > 1 &&
      terms.every(
        ({ inTitle, inDetails }) =>
          inDetails.test(details) || inTitle.every((pattern) => pattern.test(title.text)),
      );
    return hasEach ? IN_DETAILS.words : 0;
  };
}

/** A year may be the film's or the tape's. The film's counts for more, and neither for 0. */
function yearFit(copy: Copy, asked: number): number {
  const { movie } = copy;
  if (movie.release_year === asked) return 0.2;
  return detailsOf(copy).release_year === asked ? 0.1 : 0;
}

function titleRaters(query: string): Record<'match' | 'nearMiss', Rate> {
  const asTyped = new TitleMatcher(titleKeys(query));
  const dated = splitYear(query);
  if (!dated) {
    return {
      match: ({ title }) => asTyped.match(title),
      nearMiss: ({ title }) => asTyped.nearMiss(title),
    };
  }
  const undated = new TitleMatcher(titleKeys(dated.title));
  return {
    match({ copy, title }) {
      const fit = yearFit(copy, dated.year);
      const match = fit && undated.match(title);
      return Math.max(asTyped.match(title), match && match + fit);
    },
    // The right title with another year is a near miss too.
    nearMiss({ copy, title }) {
      const near = undated.match(title) || undated.nearMiss(title);
      return Math.max(asTyped.nearMiss(title), near && near + yearFit(copy, dated.year));
    },
  };
}

/**
 * A quick first sieve: each word's letters must be in the title, or its start in the details. With
 * `slips`, the title may lack one letter of each word.
 */
function candidatesFor(copies: Copy[], query: string, slips: boolean): CopyKeys[] {
  const terms = termsOf(neededWords(titleKeys(query).bare));
  let kept = keysOfAll(copies);
  for (const [word = ''] of terms.sort(([a = ''], [b = '']) => b.length - a.length)) {
    const wanted = letterSet(word) & letterSet(standardWord(word));
    const [first = ''] = splitAtDigits(word).split(' ');
    const start = isUnspaced(word) ? first : ` ${first}`;
    if (slips && isYear(word) && terms.length > 1) continue;
    kept = kept.filter(({ letters, details }) => {
      const lacking = wanted & ~letters;
      return slips ? (lacking & (lacking - 1)) === 0 : lacking === 0 || details.includes(start);
    });
  }
  return kept;
}

/** Searches titles first, then everything else that a copy or its edition shows. */
export function searchShelf(copies: Copy[], typed: string): Found {
  const query = typed.trim();
  if (query === '') return { matches: copies, nearMisses: [] };
  const title = titleRaters(query);
  const details = detailRater(query);
  const found = bestFirst(
    candidatesFor(copies, query, false),
    (keys) => title.match(keys) || details(keys),
  );
  const code = barcode.safeParse(query).data;
  const scanned = code ? copiesWithBarcode(copies, code) : [];
  const matches = scanned.length > 0 ? scanned : joinGroups([...found.values()]);
  const [best = 0] = found.keys();
  const titles = joinGroups(
    [...found].map(([score, group]) => (score > IN_DETAILS.phrase ? group : [])),
  );
  if (best >= MATCH.same || titles.length >= ENOUGH_TITLES) return { matches, nearMisses: [] };

  const matched = new Set(matches);
  const near = bestFirst(candidatesFor(copies, query, true), (keys) =>
    matched.has(keys.copy) ? 0 : title.nearMiss(keys),
  );
  return { matches, nearMisses: joinGroups([...near.values()]).slice(0, MOST_NEAR_MISSES) };
}
