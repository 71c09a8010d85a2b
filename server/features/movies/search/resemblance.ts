import { type LooseReading, titleParts } from '../../../../src/utils/contract/titles/looseTitle';
import { type TitleKeys, titleKeys } from '../../../../src/utils/contract/titles/titleKeys';
import { likeness } from '../../../../src/utils/contract/titles/titleLikeness';
import type { Candidate } from './ranking';

type Titled = Pick<Candidate, 'title' | 'other_titles'>;

export const titlesOf = (movie: Titled): TitleKeys[] =>
  [movie.title, ...movie.other_titles].map(titleKeys);

/** Rates films from 0 to 1 against every reading of a text, and against each part of it. */
export function resemblanceTo(readings: LooseReading[]): (movie: Titled) => number {
  const core = (readings.at(-1) as LooseReading).title;
  const weighted = [
    ...readings.map((keys) => ({ keys, weight: 1 })),
    ...titleParts(core).map((part) => ({
      keys: titleKeys(part),
      weight: 0.6 + (0.4 * part.length) / core.length,
    })),
  ];
  return (movie) =>
    Math.max(
      ...titlesOf(movie).flatMap((title) =>
        weighted.map(({ keys, weight }) => weight * likeness(keys, title)),
      ),
    );
}
