import * as z from 'zod';
import { LIMITS } from '../fields/limits';
import { id, text, timestamp, year } from '../fields/values';
import { userRef } from './account';
import { editionInput, editionValues, editionWithMovie, reviewStatus } from './edition';
import { movie } from './movie';
import { titleFields } from './movieSearch';
import { pageOf } from './paging';

const { min, max } = LIMITS.reason;
// Counted in characters, as the database counts them.
export const reason = text(max).refine(
  (value) => [...value].length >= min,
  `Give a reason of ${min} to ${max} characters.`,
);

const common = z.object({ id: id.optional(), target_id: id, reason });
const NOT_EDITABLE = 'That changes a field that cannot be changed here.';
const editionChanges = z.strictObject(editionInput.partial().shape, NOT_EDITABLE);
const movieChange = z.strictObject({ movie_id: id }, NOT_EDITABLE);

const editionChange = z.strictObject({ edition_id: id }, NOT_EDITABLE);
const naming = z.strictObject(
  { title: titleFields.shape.title, year: year.nullable() },
  NOT_EDITABLE,
);

/** A film's repair is proposed through one of its editions. */
export const repairKind = z.enum([
  'edition_merge',
  'edition_retire',
  'movie_merge',
  'movie_rename',
]);
export type RepairKind = z.infer<typeof repairKind>;
export const targetType = z.enum(['edition', 'movie_link', ...repairKind.options]);

/** With `version`, a rejection that came since is not written over. */
export const editionEdit = editionChanges.extend({ movie_id: id, version: z.int32() }).partial();
export type EditionEdit = z.input<typeof editionEdit>;

export const suggestionEdit = z
  .object({
    proposed_changes: z.union([editionChanges, movieChange, editionChange, naming], NOT_EDITABLE),
    reason,
  })
  .partial();
export type SuggestionEdit = z.input<typeof suggestionEdit>;

export const newSuggestion = z.discriminatedUnion('target_type', [
  common.extend({ target_type: z.literal('edition'), proposed_changes: editionChanges }),
  common.extend({
    target_type: z.enum(['movie_link', 'movie_merge']),
    proposed_changes: movieChange,
  }),
  common.extend({ target_type: z.literal('edition_merge'), proposed_changes: editionChange }),
  common.extend({
    target_type: z.literal('edition_retire'),
    proposed_changes: z.strictObject({}, NOT_EDITABLE).default({}),
  }),
  common.extend({ target_type: z.literal('movie_rename'), proposed_changes: naming }),
]);
export type NewSuggestion = z.input<typeof newSuggestion>;

/** Some of an edition's values. `movie` is null when it is a title that the viewer cannot see. */
export const someValues = editionValues
  .extend({ movie_id: z.string(), movie: movie.nullable() })
  // What a repair leads to.
  .extend({
    edition_id: z.string(),
    edition: editionWithMovie.nullable(),
    title: z.string(),
    year: z.number().nullable(),
  })
  .partial()
  .meta({ id: 'SomeValues' });
export type SomeValues = z.infer<typeof someValues>;

export const change = z.object({
  id: z.string(),
  before: someValues,
  after: someValues,
  created_at: timestamp,
});

export const suggestion = change
  .extend({
    target_type: targetType,
    target_id: z.string(),
    proposed_changes: someValues,
    reason: z.string(),
    status: reviewStatus,
    review_note: z.string().nullable(),
    version: z.number(),
    author: userRef.nullable(),
    /** The whole target as it was when the suggestion was made, and whether any of it has changed. */
    edition_then: someValues,
    target_changed: z.boolean(),
    /** The target as it is now. */
    edition: editionWithMovie.nullable(),
  })
  .meta({ id: 'Suggestion' });
export type Suggestion = z.infer<typeof suggestion>;

export const suggestionPage = pageOf(suggestion);

const explainedChanges = z.array(change.extend({ reason: z.string(), target_type: z.string() }));
export const editionActivity = z.object({
  suggestions: explainedChanges,
  history: explainedChanges,
});
export type EditionActivity = z.infer<typeof editionActivity>;
