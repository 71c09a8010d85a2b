import * as z from 'zod';
import { COPY_FIELDS } from '../fields/copyFields';
import { columnOf } from '../fields/fieldTable';
import { timestamp } from '../fields/values';
import { copy } from './copy';
import { edition } from './edition';
import { movie } from './movie';
import { pageOf } from './paging';

export const changeKind = z.enum([
  'add',
  'edit',
  'bulk_edit',
  'identify',
  'submit',
  'import',
  'delete',
  'restore',
  'undo',
  // What became of a copy's film or edition. These have no undo, and show only in its history.
  'match',
  'own_title',
  'own_edition',
  'correct',
  'withdraw',
  'merge',
  'retire',
  'take_back',
]);
export type ChangeKind = z.infer<typeof changeKind>;

const changedValues = z
  .object({
    ...columnOf(COPY_FIELDS, 'reply'),
    edition_hint: copy.shape.edition_hint,
    movie_id: z.string(),
    edition_id: z.string().nullable(),
    movie: movie.nullable(),
    edition: edition.nullable(),
  })
  .partial()
  .meta({ id: 'ChangedValues' });

/** Something that the collector did to one copy or to many. */
export const ownChange = z
  .object({
    id: z.string(),
    kind: changeKind,
    count: z.number(),
    /** Some of its films, and the names of the fields that it changed. */
    titles: z.array(z.string()),
    fields: z.array(z.string()),
    /** What it wrote, where that was the same for each copy. */
    values: changedValues,
    created_at: timestamp,
    undone_at: timestamp.nullable(),
  })
  .meta({ id: 'Change' });
export type Change = z.infer<typeof ownChange>;
export const changePage = pageOf(ownChange);

/** In copies. `removed` are among the `restored`, and one that is `kept` has a later edit that stays. */
export const undone = z.object({ restored: z.number(), removed: z.number(), kept: z.number() });
export type Undone = z.infer<typeof undone>;

/** What one change did to one copy. `before` is null if it added the copy, and `after` if it deleted it. */
export const historyEntry = z.object({
  change_id: z.string(),
  copy_id: z.string(),
  kind: changeKind,
  created_at: timestamp,
  before: changedValues.nullable(),
  after: changedValues.nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntry>;
export const historyPage = pageOf(historyEntry);

export const deletedCopy = copy.extend({ deleted_at: timestamp });
export type DeletedCopy = z.infer<typeof deletedCopy>;
export const deletedPage = pageOf(deletedCopy);
