import type { Copy } from '../contract/api/copy';
import type { Edition } from '../contract/api/edition';
import { containedTitles } from '../contract/tapes/editionDetails';
import { EDITION_FIELDS, type EditionFields } from '../contract/fields/editionFields';
import type { Movie } from '../contract/api/movie';
import { joined } from '../contract/common/phrases';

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

/** What sets an edition apart, most telling first. */
export function editionTraits(edition: Partial<EditionFields>): string[] {
  const { big_box, screener, case_type = 'other', market = 'unknown', hifi_stereo } = edition;
  const { video_standard = 'unknown', tape_count = 1, also_contains } = edition;
  return [
    !!also_contains && `With ${containedTitles(edition).slice(0, 3).join(', ')}`,
    big_box && EDITION_FIELDS.big_box.label,
    screener && EDITION_FIELDS.screener.label,
    case_type !== 'other' && EDITION_FIELDS.case_type.choices[case_type],
    market !== 'unknown' && EDITION_FIELDS.market.choices[market],
    hifi_stereo && 'Hi-Fi',
    video_standard !== 'unknown' && EDITION_FIELDS.video_standard.choices[video_standard],
    tape_count > 1 && `${tape_count} tapes`,
  ].filter((trait) => trait !== false && trait !== undefined);
}

export const editionName = (edition: Edition): string =>
  joined(edition.release_year, edition.distributor || edition.studio, edition.variant_label) ||
  'Unnamed edition';

/** One short line, which is empty when nothing is known. */
export function detailsSummary(details: Partial<EditionFields>): string {
  const company = (details.distributor || details.studio)?.replace(
    / (home )?(video|entertainment)$/i,
    '',
  );
  return joined(details.release_year, company, details.variant_label ?? editionTraits(details)[0]);
}

export function editionSummary(edition: Edition | null): string {
  return edition ? detailsSummary(edition) || 'Unnamed edition' : NOT_IDENTIFIED;
}

/** A copy's edition, or the details that it came with while it has none. */
export function copySummary({ edition, edition_hint }: Copy): string {
  return joined(!edition && detailsSummary(edition_hint ?? {}), editionSummary(edition));
}

export function describeCopy(copy: Copy): string {
  const { movie, edition, overall_grade } = copy;
  const status = edition && STATUS_WORDS[edition.status];
  const grade = overall_grade === null ? 'Ungraded' : `grade ${gradeText(overall_grade)}`;
  return [movie.title, copySummary(copy), status, grade, copy.mold && 'mold']
    .filter(Boolean)
    .join(', ');
}
