import * as z from 'zod';
import { COPY_FIELDS } from '../fields/copyFields';
import { columnOf } from '../fields/fieldTable';
import { LIMITS } from '../fields/limits';
import { COLUMN_NAMES } from '../fields/sheetColumns';
import { id, timestamp } from '../fields/values';
import { edition } from './edition';
import { movie, movieParams } from './movie';
import { pageOf } from './paging';

export const FILE_TOO_LARGE = `A file can be ${LIMITS.import.bytes / 2 ** 20} MB at most. Split it in two.`;

const fields = z.array(z.enum(COLUMN_NAMES)).max(LIMITS.import.columns);
const dateOrder = z.enum(['day_first', 'month_first']).nullable();

export const layout = z.object({ headers: z.array(z.string()), fields, date_order: dateOrder });
export type Layout = z.infer<typeof layout>;

/** With neither field, it only tries the waiting rows again. */
export const layoutChanges = z.object({ fields, date_order: dateOrder }).partial();
export type LayoutChanges = z.infer<typeof layoutChanges>;

export const rowState = z.enum([
  'unread',
  'matched',
  'new_title',
  'needs_choice',
  'waiting',
  'left_out',
]);
export type RowState = z.infer<typeof rowState>;

/** A row's state, but that `update` and `want` are set apart from `matched`, and `owned` from `left_out`. */
export const rowGroup = z.enum([...rowState.options, 'update', 'want', 'owned']);
export type RowGroup = z.infer<typeof rowGroup>;

const option = z.object({
  /** `id` is a catalog uuid, or the TMDB id of a film that is not cached yet. */
  movie,
  edition: edition.nullable(),
});
export type RowOption = z.infer<typeof option>;

export const importRow = z.object({
  line: z.number(),
  state: rowState,
  group: rowGroup,
  cells: z.array(z.string()),
  title: z.string(),
  year: z.number().nullable(),
  copies: z.number(),
  /** How many of those copies are on the shelf already, and will not be added. */
  owned: z.number(),
  /** The copy's own fields, as they were read. */
  values: z.object(columnOf(COPY_FIELDS, 'reply')).partial(),
  /** The headers of the cells that went into the notes. */
  noted: z.array(z.string()),
  /** What an update does to its copy. */
  changes: z.array(z.object({ label: z.string(), before: z.string(), after: z.string() })),
  /** Why it is not matched. */
  reason: z.string().nullable(),
  /** About cells that could not be read, or that differ from the catalog. */
  messages: z.array(z.string()),
  movie: movie.nullable(),
  edition: edition.nullable(),
  options: z.array(option),
});
export type ImportRow = z.infer<typeof importRow>;

export const importSummary = z.object({
  id: z.string(),
  status: z.enum(['matching', 'ready', 'done', 'failed']),
  /** The rows of a sheet become copies. Those of `titles` are hand-added titles, which get their films. */
  source: z.enum(['sheet', 'titles']),
  row_count: z.number(),
  /** Set by the commit. */
  copy_count: z.number().nullable(),
  /** How many copies or titles the commit changed. */
  changed_count: z.number(),
  /** How many copies kept a field that their owner had edited since the preview. */
  kept_count: z.number(),
  want_count: z.number(),
  created_at: timestamp,
});
export type ImportSummary = z.infer<typeof importSummary>;
export const importPage = pageOf(importSummary);

export const importPreview = importSummary.extend({
  layout,
  counts: z.record(rowState, z.number()),
  groups: z.record(rowGroup, z.number()),
  /** What to know before the commit, or why the import failed. */
  warning: z.string().nullable(),
  /** False when there is nothing to commit, or too much. */
  can_commit: z.boolean(),
  /** False before the commit, and once the record no longer holds it. */
  can_undo: z.boolean(),
  rows: z.array(importRow),
  next_cursor: z.string().nullable(),
});
export type ImportPreview = z.infer<typeof importPreview>;

export const previewQuery = z.object({
  state: rowState.optional(),
  group: rowGroup.optional(),
  cursor: z.coerce
    .number()
    .int()
    .min(0)
    .max(2 ** 31 - 1)
    .default(0),
  limit: z.coerce.number().int().min(0).max(2000, 'Ask for at most 2000 rows.').default(2000),
});

export const rowParams = z.object({ id, line: z.coerce.number().pipe(z.int32()) });

export const rowChoice = z.discriminatedUnion('choice', [
  z.object({ choice: z.enum(['leave_out', 'put_back', 'new_title']) }),
  z.object({
    choice: z.literal('movie'),
    movie_id: movieParams.shape.id,
    edition_id: id.optional(),
  }),
]);
export type RowChoice = z.infer<typeof rowChoice>;

export const undoResult = z.object({
  removed: z.number(),
  kept: z.number(),
  restored: z.number().optional(),
});
export type UndoResult = z.infer<typeof undoResult>;
