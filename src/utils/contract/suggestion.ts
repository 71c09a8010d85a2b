import * as z from 'zod';
import { userRef } from './account';
import { editionInput, editionValues, editionWithMovie, reviewStatus } from './edition';
import { id, text, timestamp } from './fields';
import { LIMITS } from './limits';
import { movie } from './movie';
import { pageOf } from './paging';

const { min, max } = LIMITS.reason;
// Counted in characters, as the database counts them.
export const reason = text(max).refine(
  (value) => [...value].length >= min,
  `Give a reason of ${min} to ${max} characters.`,
);

const common = z.object({ id: id.optional(), target_id: id, reason });
const NOT_EDITABLE = 'That changes a field that cannot be changed here.';
export const editionChanges = z.strictObject(editionInput.partial().shape, NOT_EDITABLE);

export const newSuggestion = z.discriminatedUnion('target_type', [
  common.extend({ target_type: z.literal('edition'), proposed_changes: editionChanges }),
  common.extend({
    target_type: z.literal('movie_link'),
    proposed_changes: z.strictObject({ movie_id: id }, NOT_EDITABLE),
  }),
]);
export type NewSuggestion = z.input<typeof newSuggestion>;

/** Some of an edition's values. `movie` is null when it is a title that the viewer cannot see. */
export const someValues = editionValues
  .extend({ movie_id: z.string(), movie: movie.nullable() })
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
    target_type: z.enum(['edition', 'movie_link']),
    target_id: z.string(),
    proposed_changes: someValues,
    reason: z.string(),
    status: reviewStatus,
    review_note: z.string().nullable(),
    version: z.number(),
    author: userRef.nullable(),
    /** The target as it is now. `before` is how it was when the suggestion was made. */
    edition: editionWithMovie.nullable(),
  })
  .meta({ id: 'Suggestion' });
export type Suggestion = z.infer<typeof suggestion>;

export const suggestionPage = pageOf(suggestion);

const explainedChanges = z.array(change.extend({ reason: z.string() }));
export const editionActivity = z.object({
  suggestions: explainedChanges,
  history: explainedChanges,
});
export type EditionActivity = z.infer<typeof editionActivity>;
