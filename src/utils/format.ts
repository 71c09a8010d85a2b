import type { Copy } from './contract/copy';
import type { Edition, EditionField, EditionFields } from './contract/edition';
import type { Movie } from './contract/movie';

export const CASE_LABELS = {
  clamshell: 'Clamshell',
  slipcase: 'Slipcase',
  other: 'Other',
} as const;
export const MARKET_LABELS = {
  rental: 'Rental',
  sell_through: 'Sell-through',
  unknown: 'Unknown',
} as const;

export const FIELD_LABELS: Record<EditionField, string> = {
  studio: 'Studio',
  distributor: 'Distributor',
  release_year: 'Release year',
  catalog_number: 'Catalog number',
  barcode: 'Barcode',
  case_type: 'Case type',
  big_box: 'Big box',
  market: 'Market',
  hifi_stereo: 'Hi-Fi Stereo',
  screener: 'Screener',
  variant_label: 'Variant',
  extra_notes: 'Other notes',
};

export const NOT_IDENTIFIED = 'Edition not identified';
export const STATUS_WORDS = {
  approved: null,
  pending: 'pending edition',
  rejected: 'Edition rejected – choose another',
} as const;

export const joined = (...parts: (string | number | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');

export const counted = (count: number, one: string, many: string = `${one}s`): string =>
  `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${count === 1 ? one : many}`;

export const gradeText = (grade: number | null): string => grade?.toFixed(1) ?? 'Ungraded';

export const titleWithYear = ({
  title,
  release_year,
}: Pick<Movie, 'title' | 'release_year'>): string =>
  release_year ? `${title} (${release_year})` : title;

export function fieldText(values: Partial<EditionFields>, field: EditionField): string {
  const value = values[field];
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (field === 'case_type' && values.case_type) return CASE_LABELS[values.case_type];
  if (field === 'market' && values.market) return MARKET_LABELS[values.market];
  return String(value || '—');
}

/** What sets an edition apart, most telling first. */
export function editionTraits(edition: Partial<EditionFields>): string[] {
  const { big_box, screener, case_type = 'other', market = 'unknown', hifi_stereo } = edition;
  return [
    big_box && FIELD_LABELS.big_box,
    screener && FIELD_LABELS.screener,
    case_type !== 'other' && CASE_LABELS[case_type],
    market !== 'unknown' && MARKET_LABELS[market],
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
