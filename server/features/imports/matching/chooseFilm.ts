import { VHS_ERA } from '../../../../src/utils/contract/fields/limits';
import {
  afterName,
  type LooseReading,
  plainest,
} from '../../../../src/utils/contract/titles/looseTitle';
import {
  areSameTitle,
  isNumber,
  keyOf,
  titleKeys,
  type TitleKeys,
} from '../../../../src/utils/contract/titles/titleKeys';
import {
  ALIKE,
  numbersIn,
  tellingWords,
} from '../../../../src/utils/contract/titles/titleLikeness';
import { isOneSlipApart } from '../../../../src/utils/contract/titles/titleMatch';
import type { Candidate } from '../../movies/search/ranking';
import { resemblanceTo, titlesOf } from '../../movies/search/resemblance';
import type { SheetRow } from '../sheet/readRow';

type Dated = Pick<Candidate, 'release_year'>;

export interface Fit {
  /** Several are a tie, which only the user may break. */
  films: Candidate[];
  /** There is one, and it may be matched without asking. */
  isSure: boolean;
  /** No other film could fit better, so there is no need to look further. */
  isCertain: boolean;
}

const NO_FIT: Fit = { films: [], isSure: false, isCertain: false };
// Few silent films came out on tape, and many a television series shares a name with one.
const FIRST_TALKIES = 1930;
const SHORTEST_WITH_A_SURE_SLIP = 16;

const isOfTapeAge = (made: number): boolean => made >= FIRST_TALKIES && made <= VHS_ERA.to;
const yearsOf = (row: SheetRow, reading: LooseReading): number[] =>
  [row.year, reading.year].filter((year) => year !== null);
const tapeYearOf = ({ copy }: SheetRow): number | null => copy.edition_hint?.release_year ?? null;

/** A film is never newer than its tape. A plain year may be the film's, and one out. */
export function isOldEnough(
  { release_year }: Dated,
  row: SheetRow,
  reading: LooseReading = plainest(row.readings),
): boolean {
  const latest = Math.min(
    tapeYearOf(row) ?? Infinity,
    ...yearsOf(row, reading).map((year) => year + 1),
  );
  return (release_year ?? 0) <= latest;
}

export const hasTitle = (movie: Candidate, reading: TitleKeys): boolean =>
  titlesOf(movie).some((title) => areSameTitle(reading, title));

/** "Terminator 2" or "Wrath of Khan" for a numbered film with a subtitle, or a long title with one slip. */
function hasNearlyTitle({ title }: Candidate, reading: LooseReading): boolean {
  const [whole, main, subtitle] = [title, ...title.split(/: | [-–] /, 2)].map(titleKeys) as [
    TitleKeys,
    TitleKeys,
    TitleKeys?,
  ];
  if (subtitle && main.standard.length > 1 && isNumber(main.standard.at(-1) ?? '')) {
    const isDistinct = tellingWords(subtitle).length > 1 && subtitle.bare.length > 2;
    if (areSameTitle(reading, main) || (isDistinct && areSameTitle(reading, subtitle))) return true;
  }
  const key = keyOf(reading.standard);
  return (
    key.length >= SHORTEST_WITH_A_SURE_SLIP &&
    reading.standard.length > 2 &&
    numbersIn(reading) === numbersIn(whole) &&
    isOneSlipApart(key, keyOf(whole.standard))
  );
}

function fitAmong(titled: Candidate[], row: SheetRow, reading: LooseReading): Fit {
  const years = yearsOf(row, reading);
  const possible = titled.filter((movie) => isOldEnough(movie, row, reading));
  const own = titled.find(
    (movie) => !movie.tmdb_id && !movie.edition_count && movie.release_year === (years[0] ?? null),
  );
  const exact = own
    ? [own]
    : possible.filter(({ release_year }) => years.includes(release_year ?? 0));
  if (exact.length > 0) return { films: exact, isSure: exact.length === 1, isCertain: true };

  // The year may be the tape's, which comes after the film's.
  const films = possible.filter((movie) => !movie.tmdb_id || movie.release_year);
  const [only, another] = films;
  const made = only?.release_year ?? 0;
  const isLikelyOnTape = !only?.tmdb_id || isOfTapeAge(made);
  // In "Fantasia 2000" the number is no year, unless the film's own is close to it.
  const isYearInDoubt = reading.year !== null && !reading.isPlain;
  const isSure =
    years.some((year) => Math.abs(year - made) <= 1) || (isLikelyOnTape && !isYearInDoubt);
  return { films, isSure: !!only && !another && isSure, isCertain: false };
}

/** Most tapes came out within two years of their film. */
function isOfItsTime({ release_year: made }: Dated, row: SheetRow): boolean {
  const years = [tapeYearOf(row), row.year, row.readings.at(-1)?.year];
  return years.some((year) => year && made && year >= made && year - made <= 2);
}

/** The films that a row's title and years can mean. The reading that keeps most of the title wins. */
export function filmsFitting(candidates: Candidate[], row: SheetRow): Fit {
  // One word is too little to go by: "Barney's Halloween" is not "Halloween".
  function isPresented(movie: Candidate, { title }: LooseReading): boolean {
    const rest = titleKeys(afterName(title));
    return rest.bare.length > 1 && isOfItsTime(movie, row) && hasTitle(movie, rest);
  }
  for (const fits of [hasTitle, hasNearlyTitle, isPresented]) {
    for (const reading of row.readings) {
      const fit = fitAmong(
        candidates.filter((movie) => fits(movie, reading)),
        row,
        reading,
      );
      const [first] = fit.films;
      if (!first) continue;
      // "#2" may number a second tape as well as a sequel.
      const isCounted = /#\s?\d+$/.test(reading.title) && !first.title.includes('#');
      const isWhole =
        fits === hasTitle && reading.title.length >= plainest(row.readings).title.length;
      return { ...fit, isSure: fit.isSure && !isCounted, isCertain: fit.isCertain && isWhole };
    }
  }
  return NO_FIT;
}

function timeliness(movie: Candidate, row: SheetRow): number {
  if (isOfItsTime(movie, row)) return 0.15;
  const made = movie.release_year ?? 0;
  if (movie.tmdb_id && !isOfTapeAge(made)) return -0.15;
  return made >= VHS_ERA.from ? 0.03 : 0;
}

export interface Offer {
  movie: Candidate;
  resemblance: number;
}

/** The films that may be meant, best first. TMDB vouches for some by titles that it does not show. */
export function filmsToOffer(
  candidates: Candidate[],
  row: SheetRow,
  vouchedFor: Set<unknown>,
): Offer[] {
  const rate = resemblanceTo(row.readings);
  const score = ({ movie, resemblance }: Offer): number => resemblance + timeliness(movie, row);
  return candidates
    .filter((movie) => isOldEnough(movie, row))
    .map((movie) => ({ movie, resemblance: rate(movie) }))
    .filter((offer) => score(offer) >= ALIKE || vouchedFor.has(offer.movie.tmdb_id))
    .sort((a, b) => score(b) - score(a));
}
