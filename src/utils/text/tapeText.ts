import type { Copy } from '../contract/api/copy';
import type { Movie } from '../contract/api/movie';
import { joined } from '../contract/common/phrases';
import { EDITION_FIELDS } from '../contract/fields/editionFields';
import { namesOf } from '../contract/fields/fieldTable';
import { type Details } from '../contract/tapes/editionDetails';
import { type Described, detailsOf } from '../contract/tapes/ownDetails';
import { fieldText } from './fieldText';

export const NOT_IDENTIFIED = 'Edition not identified';
export const STATUS_WORDS = {
  approved: null,
  pending: 'pending edition',
  rejected: 'Edition rejected – choose another',
  merged: 'Merged into another edition',
  retired: 'Retired from the catalog',
} as const;

export const gradeText = (grade: number | null): string => grade?.toFixed(1) ?? 'Ungraded';

export const titleWithYear = ({
  title,
  release_year,
}: Pick<Movie, 'title' | 'release_year'>): string =>
  release_year ? `${title} (${release_year})` : title;

const TRAITS = namesOf(EDITION_FIELDS, ({ listed }) => listed !== false).sort(
  (a, b) => Number(EDITION_FIELDS[a].listed) - Number(EDITION_FIELDS[b].listed),
);

/** What sets an edition apart, most telling first. */
export function editionTraits(details: Details): string[] {
  return TRAITS.flatMap((name) => {
    const [field, value] = [EDITION_FIELDS[name], details[name]];
    if (!value || value === field.default) return [];
    if ('listedAs' in field) return field.listedAs(`${value}`);
    return value === true ? field.label : fieldText(field, value);
  });
}

export const editionName = (edition: Details): string =>
  joined(edition.release_year, edition.distributor || edition.studio, edition.variant_label) ||
  'Unnamed edition';

/** One short line, which is empty when nothing is known. */
export function detailsSummary(details: Details): string {
  const company = (details.distributor || details.studio)?.replace(
    / (home )?(video|entertainment)$/i,
    '',
  );
  return joined(details.release_year, company, details.variant_label ?? editionTraits(details)[0]);
}

export function editionSummary(edition: Details | null): string {
  return edition ? detailsSummary(edition) || 'Unnamed edition' : NOT_IDENTIFIED;
}

export function copySummary(copy: Described): string {
  const details = detailsOf(copy);
  return copy.edition ? editionSummary(details) : joined(detailsSummary(details), NOT_IDENTIFIED);
}

export function describeCopy(copy: Copy): string {
  const { movie, edition, overall_grade } = copy;
  const status = edition && STATUS_WORDS[edition.status];
  const grade = overall_grade === null ? 'Ungraded' : `grade ${gradeText(overall_grade)}`;
  return [movie.title, copySummary(copy), status, grade, copy.mold && 'mold']
    .filter(Boolean)
    .join(', ');
}
