import type {
  ImportRow,
  ImportSummary,
  RowGroup,
  UndoResult,
} from '../../../utils/contract/api/imports';
import { counted, joined, numeral } from '../../../utils/contract/common/phrases';
import { titleWithYear } from '../../../utils/text/tapeText';

export const GROUP_NAMES = {
  needs_choice: 'Need a choice',
  waiting: 'Waiting',
  matched: 'Matched',
  update: 'Changes',
  new_title: 'New titles',
  want: 'Wants',
  owned: 'Already on your shelf',
  left_out: 'Left out',
} satisfies Partial<Record<RowGroup, string>>;
export type ShownGroup = keyof typeof GROUP_NAMES;

/** What a commit did, or what is still to do. */
export function progressText({
  source,
  row_count,
  copy_count,
  changed_count,
  kept_count,
  want_count,
}: ImportSummary): string {
  if (source === 'titles') {
    return copy_count === null
      ? `${counted(row_count, 'title')} to match`
      : `${counted(changed_count, 'title')} matched`;
  }
  if (copy_count === null) return `${counted(row_count, 'row')}, not imported yet`;
  return joined(
    `${counted(copy_count, 'tape')} imported`,
    changed_count > 0 && `${numeral(changed_count)} changed`,
    kept_count > 0 && `${numeral(kept_count)} kept your later edit`,
    want_count > 0 && counted(want_count, 'want'),
  );
}

export const importUndoneText = ({ removed, kept, restored = 0 }: UndoResult): string =>
  [
    `Removed ${counted(removed, 'tape')}`,
    restored > 0 && `restored ${numeral(restored)}`,
    kept > 0 && `kept ${numeral(kept)}`,
  ]
    .filter(Boolean)
    .join(', ');

export const rowTitle = ({ title, year }: ImportRow): string =>
  titleWithYear({ title, release_year: year });
