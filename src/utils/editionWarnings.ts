import { hasValidCheckDigit } from './contract/barcode';
import type { Movie } from './contract/movie';
import type { SomeValues } from './contract/suggestion';

const FIRST_VHS_YEAR = 1976;

/** Things that are allowed but probably mistakes. Contributors and moderators see the same list. */
export function editionWarnings(
  { barcode, release_year: year }: SomeValues,
  movie: Movie,
): string[] {
  return [
    barcode &&
      !hasValidCheckDigit(barcode) &&
      'The barcode’s check digit is wrong. A digit may be mistyped.',
    year &&
      year < FIRST_VHS_YEAR &&
      `${year} is before VHS existed. It should be the tape’s year, not the film’s.`,
    year &&
      year < (movie.release_year ?? 0) &&
      `The tape’s year is before the film’s (${movie.release_year}).`,
  ].filter((warning) => typeof warning === 'string' && warning !== '') as string[];
}
