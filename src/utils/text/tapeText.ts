import type { Copy } from '../contract/copy';
import type { Edition } from '../contract/edition';
import { EDITION_FIELDS, type EditionFields } from '../contract/editionFields';
import type { Movie } from '../contract/movie';
import { joined } from './phrases';

export const NOT_IDENTIFIED = 'Edition not identified';
export const STATUS_WORDS = {
  approved: null,
  pending: 'pending edition',
  rejected: 'Edition rejected – choose another',
} as const;

export const gradeText = (grade: number | null): string => grade?.toFixed(1) ?? 'Ungraded';

export const titleWithYear = ({
  title,
  release_year,
}: Pick<Movie, 'title' | 'release_year'>): string =>
  release_year ? `${title} (${release_year})` : title;

/** What sets an edition apart, most telling first. */
export function editionTraits(edition: Partial<EditionFields>): string[] {
  const { big_box, screener, case_type = 'other', market = 'unknown', hifi_stereo } = edition;
  return [
    big_box && EDITION_FIELDS.big_box.label,
    screener && EDITION_FIELDS.screener.label,
    case_type !== 'other' && EDITION_FIELDS.case_type.choices[case_type],
    market !== 'unknown' && EDITION_FIELDS.market.choices[market],
    hifi_stereo && 'Hi-Fi',
  ].filter((trait) => trait !== false && trait !== undefined);
}

export const editionName = (edition: Edition): string =>
  joined(edition.release_year, edition.distributor || edition.studio, edition.variant_label) ||
  'Unnamed edition';

export function editionSummary(edition: Edition | null): string {
  if (!edition) return NOT_IDENTIFIED;
  const company = (edition.distributor || edition.studio).replace(
    / (home )?(video|entertainment)$/i,
    '',
  );
  const trait = edition.variant_label ?? editionTraits(edition)[0];
  return joined(edition.release_year, company, trait) || 'Unnamed edition';
}

export function describeCopy({ movie, edition, overall_grade }: Copy): string {
  const status = edition && STATUS_WORDS[edition.status];
  const grade = overall_grade === null ? 'Ungraded' : `grade ${gradeText(overall_grade)}`;
  return [movie.title, editionSummary(edition), status, grade].filter(Boolean).join(', ');
}
