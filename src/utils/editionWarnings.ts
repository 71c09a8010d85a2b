import { hasValidCheckDigit } from './contract/tapes/barcode';
import { filledFields } from './contract/tapes/editionDetails';
import type { EditionFields } from './contract/fields/editionFields';
import { VHS_ERA } from './contract/fields/limits';
import type { Twin } from './contract/api/moderation';
import type { Movie } from './contract/api/movie';
import { joined } from './contract/common/phrases';
import { editionName } from './text/tapeText';

export const BLANK_EDITION = 'Nothing is filled in, so this edition cannot be told from any other.';

export const isBlankEdition = (values: Partial<EditionFields>): boolean =>
  filledFields(values).length === 0;

function yearWarnings(year: number, movie: Movie): (string | false)[] {
  return [
    year < VHS_ERA.from &&
      `${year} is before VHS existed. It should be the tape’s year, not the film’s.`,
    year > new Date().getFullYear() && `${year} is in the future.`,
    year < (movie.release_year ?? 0) &&
      `The tape’s year is before the film’s (${movie.release_year}).`,
  ];
}

/** Things that are allowed but probably mistakes. Contributors and moderators see the same list. */
export function valueWarnings(
  { barcode, release_year: year }: Partial<EditionFields>,
  movie: Movie,
): string[] {
  return [
    !!barcode &&
      !hasValidCheckDigit(barcode) &&
      'The barcode’s check digit is wrong. A digit may be mistyped.',
    ...(year ? yearWarnings(year, movie) : []),
  ].filter((warning) => warning !== false);
}

/** The warnings about an edition that has been submitted. */
export function editionWarnings(values: EditionFields, movie: Movie): string[] {
  return isBlankEdition(values) ? [BLANK_EDITION] : valueWarnings(values, movie);
}

export function twinWarning(twin: Twin): string {
  const shared = [twin.same_barcode && 'barcode', twin.same_catalog_number && 'catalog number'];
  const which = twin.status === 'approved' ? 'an approved' : 'a pending';
  return `Possible duplicate: ${which} edition has the same ${shared.filter(Boolean).join(' and ')}: ${joined(twin.movie.title, editionName(twin))}.`;
}
