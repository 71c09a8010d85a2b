import { VHS_ERA } from '../../../../src/utils/contract/fields/limits';
import type { Movie } from '../../../../src/utils/contract/api/movie';
import { titleKeys } from '../../../../src/utils/contract/titles/titleKeys';
import { overlap } from '../../../../src/utils/contract/titles/titleLikeness';
import {
  NEAR,
  type SearchedTitle,
  searchedTitle,
  TitleMatcher,
} from '../../../../src/utils/contract/titles/titleMatch';
import type { Reading } from '../../../../src/utils/contract/titles/titleQuery';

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

/** The most that a title counts for when it only shares pairs of letters with the query. */
export const LOOSE = 50;
const OTHER_TITLE_PENALTY = 3;

type RateTitle = (title: SearchedTitle) => number;

function raterFor(typed: Reading): RateTitle {
  const matcher = new TitleMatcher(typed);
  return (title) =>
    Math.max(matcher.match(title), matcher.nearMiss(title)) ||
    Math.round(LOOSE * overlap(typed.whole[0] ?? '', title.whole[0] ?? ''));
}

/** A year only ranks. The one on a box is often the tape's, so an earlier film loses less. */
function yearFit(asked: number | null, released: number | null): number {
  if (asked === null) return 0;
  if (released === asked) return 5;
  if (released !== null && Math.abs(released - asked) === 1) return -2;
  return released === null || released < asked ? -6 : -7;
}

function rate<Item extends Candidate>(
  movie: Item,
  readings: [RateTitle, number | null][],
): Ranked<Item> {
  const titles = [movie.title, ...movie.other_titles].map((each) => searchedTitle(titleKeys(each)));
  let best = { movie, match: 0, score: -Infinity };
  for (const [place, [rateTitle, year]] of readings.entries()) {
    const match = Math.max(
      ...titles.map((title, index) => rateTitle(title) - (index ? OTHER_TITLE_PENALTY : 0)),
    );
    // Of two that fit, the one that accounts for more of the text.
    const score = match + yearFit(year, movie.release_year) - place / 100;
    if (score > best.score) best = { movie, match, score };
  }
  return best;
}

export const isStrong = ({ match }: Ranked): boolean => match >= NEAR.slip - OTHER_TITLE_PENALTY;

const hasEditions = ({ movie }: Ranked): number => Number(movie.edition_count > 0);
const isOfTheEra = ({ movie: { release_year: year } }: Ranked): number =>
  Number(year !== null && year >= VHS_ERA.from && year <= VHS_ERA.to);

/** Best first. Among equals: films with editions, then the VHS era, then the order given. */
export function rank<Item extends Candidate>(movies: Item[], readings: Reading[]): Ranked<Item>[] {
  if (movies.length === 0) return [];
  const raters = readings.map((each): [RateTitle, number | null] => [raterFor(each), each.year]);
  return movies
    .map((movie) => rate(movie, raters))
    .sort(
      (a, b) =>
        b.score - a.score || hasEditions(b) - hasEditions(a) || isOfTheEra(b) - isOfTheEra(a),
    );
}
