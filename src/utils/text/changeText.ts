import type { Change, ChangeKind } from '../contract/api/change';
import { counted } from '../contract/common/phrases';
import { COPY_FIELDS } from '../contract/fields/copyFields';
import { mapTable } from '../contract/fields/fieldTable';
import { LIMITS } from '../contract/fields/limits';

const tapes = (count: number): string => counted(count, 'tape');

export function undoneText(restored: number, kept: number): string {
  if (kept === 0)
    return restored > 0 ? `Undone for ${tapes(restored)}` : 'There was nothing left to undo';
  const stays = `${tapes(kept)} ${kept === 1 ? 'has' : 'have'} changed since, and those changes stay`;
  return restored > 0 ? `Undone for ${tapes(restored)}. ${stays}` : stays;
}

const VERBS: Record<ChangeKind, string> = {
  add: 'Added',
  edit: 'Edited',
  bulk_edit: 'Edited',
  identify: 'Identified',
  submit: 'Submitted editions for',
  import: 'Imported',
  delete: 'Deleted',
  restore: 'Restored',
  undo: 'Undid a change to',
  match: 'Matched',
  move: 'Moved',
  withdraw: 'Withdrew the edition of',
  merge: 'Merged',
  retire: 'Retired the edition of',
  take_back: 'Took back a repair of',
};

export const changeTitle = ({ kind, count, titles: [title] }: Change): string =>
  `${VERBS[kind]} ${count === 1 && title ? title : tapes(count)}`;

const LABELS: Partial<Record<string, string>> = {
  ...mapTable(COPY_FIELDS, ({ kind, label }) => (kind === 'grade' ? `${label} grade` : label)),
  movie_id: 'Film',
  edition_id: 'Edition',
  edition_hint: 'Own details',
};

/** The labels of those of a copy's fields that this app knows, in the order of its forms. */
export const fieldLabels = (names: string[]): string[] =>
  Object.entries(LABELS).flatMap(([name, label]) => (label && names.includes(name) ? label : []));

export const RESTORABLE = `Recently deleted keeps a tape for ${LIMITS.restorableDays} days, but not its Top 10 place.`;

export const UNDOING_AN_IMPORT =
  'The tapes that it added are erased, and its changes are taken back. What you have edited or ranked since stays.';
