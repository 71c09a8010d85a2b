import type { Movie } from '../../../../src/utils/contract/movie';
import type { Reading } from './query';
import { tailKeys, type TitleKeys, titleKeys } from './titleKeys';

export interface Candidate extends Omit<Movie, 'id'> {
  id: string | null;
  imdb_id: string | null;
  other_titles: string[];
  edition_count: number;
}

export interface Ranked<Item extends Candidate = Candidate> {
  movie: Item;
  /** How well the title alone matches. */
  match: number;
  score: number;
}

export const MATCH = { exact: 100, same: 96, start: 80, slip: 76, later: 60, loose: 50 } as const;
const OTHER_TITLE_PENALTY = 3;
const VHS_ERA = { from: 1976, to: 2006 };

/** One letter added, dropped or changed, or two neighbours swapped. */
function isOneSlipApart(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const restAgrees = (skipA: number, skipB: number): boolean =>
    a.slice(at + skipA) === b.slice(at + skipB);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at] && restAgrees(2, 2);
  return isSwap || restAgrees(1, 1) || restAgrees(1, 0) || restAgrees(0, 1);
}

/** The share of letter pairs that two keys have in common, from 0 to 1. */
function overlap(a: string, b: string): number {
  const pairs = (key: string): Set<string> =>
    new Set(Array.from(key.slice(1), (_, at) => key.slice(at, at + 2)));
  const [ofA, ofB] = [pairs(a), pairs(b)];
  const shared = [...ofA].filter((pair) => ofB.has(pair)).length;
  return (2 * shared) / (ofA.size + ofB.size || 1);
}

function titleMatch(typed: TitleKeys, title: TitleKeys): number {
  const [asTyped = '', asTitled = ''] = [typed.whole[0], title.whole[0]];
  const any = (keys: string[], test: (key: string, query: string) => boolean): boolean =>
    keys.some((key) => typed.whole.some((query) => test(key, query)));

  if (asTyped === asTitled) return MATCH.exact;
  if (any(title.whole, (key, query) => key === query)) return MATCH.same;
  if (title.whole.some((key) => key.startsWith(asTyped))) return MATCH.start;
  if (asTyped.length > 2 && isOneSlipApart(asTyped, asTitled)) return MATCH.slip + 1;
  if (any(title.whole, (key, query) => query.length > 2 && isOneSlipApart(key, query))) {
    return MATCH.slip;
  }
  if (any(title.whole, (key, query) => key.startsWith(query))) return MATCH.slip;
  if (any(tailKeys(title), (key, query) => key.startsWith(query))) return MATCH.later;
  return Math.round(MATCH.loose * overlap(asTyped, asTitled));
}

/** A year only ranks. The one on a box is often the tape's, so an earlier film loses less. */
function yearFit(asked: number | null, released: number | null): number {
  if (asked === null) return 0;
  if (released === asked) return 5;
  if (released !== null && Math.abs(released - asked) === 1) return -2;
  return released === null || released < asked ? -6 : -7;
}

function rate<Item extends Candidate>(movie: Item, readings: Reading[]): Ranked<Item> {
  const titles = [movie.title, ...movie.other_titles].map(titleKeys);
  let best = { movie, match: 0, score: -Infinity };
  for (const each of readings) {
    const match = Math.max(
      ...titles.map((title, index) => titleMatch(each, title) - (index ? OTHER_TITLE_PENALTY : 0)),
    );
    const score = match + yearFit(each.year, movie.release_year);
    if (score > best.score) best = { movie, match, score };
  }
  return best;
}

export const isSameTitle = ({ match }: Ranked): boolean =>
  match >= MATCH.same - OTHER_TITLE_PENALTY;
export const isStrong = ({ match }: Ranked): boolean => match >= MATCH.slip - OTHER_TITLE_PENALTY;

const hasEditions = ({ movie }: Ranked): number => Number(movie.edition_count > 0);
const isOfTheEra = ({ movie: { release_year: year } }: Ranked): number =>
  Number(year !== null && year >= VHS_ERA.from && year <= VHS_ERA.to);

/** Best first. Among equals: films with editions, then the VHS era, then the order given. */
export function rank<Item extends Candidate>(movies: Item[], readings: Reading[]): Ranked<Item>[] {
  return movies
    .map((movie) => rate(movie, readings))
    .sort(
      (a, b) =>
        b.score - a.score || hasEditions(b) - hasEditions(a) || isOfTheEra(b) - isOfTheEra(a),
    );
}
