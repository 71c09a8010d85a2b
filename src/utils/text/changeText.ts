import type { Change, ChangeKind } from '../contract/api/change';
import { counted } from '../contract/common/phrases';
import { COPY_FIELDS, type CopyFieldName, type CopyValues } from '../contract/fields/copyFields';
import { mapTable } from '../contract/fields/fieldTable';
import { LIMITS } from '../contract/fields/limits';
import { fieldText } from './fieldText';

const tapes = (count: number): string => counted(count, 'tape');

export function undoneText(restored: number, kept: number): string {
  if (kept === 0)
    return restored > 0 ? `Undone for ${tapes(restored)}` : 'There was nothing left to undo';
  const stays = `${tapes(kept)} ${kept === 1 ? 'has' : 'have'} changed since, and those changes stay`;
  return restored > 0 ? `Undone for ${tapes(restored)}. ${stays}` : stays;
}

const VERBS: Partial<Record<ChangeKind, string>> = {
  add: 'Added',
  identify: 'Identified',
  submit: 'Submitted editions for',
  import: 'Imported',
  delete: 'Deleted',
  restore: 'Restored',
  undo: 'Undid a change to',
};

export const changeTitle = ({ kind, count, titles: [title] }: Change): string =>
  `${VERBS[kind] ?? 'Edited'} ${count === 1 && title ? title : tapes(count)}`;

const LABELS: Partial<Record<string, string>> = {
  ...mapTable(COPY_FIELDS, ({ kind, label }) => (kind === 'grade' ? `${label} grade` : label)),
  movie_id: 'Film',
  edition_id: 'Edition',
  edition_hint: 'Own details',
};

/** A line for each of these fields that this app knows, with its value if that is given. */
export function fieldLines(names: string[], values: Partial<CopyValues>): string[] {
  return Object.entries(LABELS).flatMap(([key, label = '']) => {
    const name = key as CopyFieldName;
    if (!names.includes(name)) return [];
    return name in COPY_FIELDS && name in values
      ? `${label}: ${fieldText(COPY_FIELDS[name], values[name])}`
      : label;
  });
}

export const RESTORABLE = `Recently deleted keeps a tape for ${LIMITS.restorableDays} days, but not its Top 10 place.`;

export const UNDOING_AN_IMPORT =
  'The tapes that it added are erased for good, and its changes are taken back. What you have edited or ranked since stays.';
