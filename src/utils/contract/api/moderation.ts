import * as z from 'zod';
import { LIMITS } from '../fields/limits';
import { id, optionalText, text, timestamp } from '../fields/values';
import { barcode } from '../tapes/barcode';
import { userRef } from './account';
import { type Edition, editionDetail, editionInput, editionWithMovie } from './edition';
import { movie, movieParams } from './movie';
import { pageOf } from './paging';
import { change, repairKind, suggestion } from './suggestion';

const version = z.int32('Send the version that you saw.');
export const approval = z.object({ version, note: optionalText(LIMITS.reason.max).optional() });
export const editionApproval = approval.extend({
  /** The edition's own text in better letter case, spacing or punctuation. */
  tidied: z.strictObject(editionInput.partial().shape).optional(),
});
export const rejectionNote = text(LIMITS.reason.max).min(
  1,
  'Say why, so that the contributor can put it right.',
);
export const rejection = z.object({ version, note: rejectionNote });
export const editionRejection = rejection.extend({ duplicate_of: id.nullable().optional() });
export type DecisionInput = z.input<typeof editionApproval> & { duplicate_of?: string | null };

export const twin = editionWithMovie
  .extend({ same_barcode: z.boolean(), same_catalog_number: z.boolean() })
  .meta({ id: 'Twin' });
export type Twin = z.infer<typeof twin>;
export const twinPage = pageOf(twin);

export const twinQuery = z.object({
  barcode: barcode.optional(),
  distributor: text(LIMITS.shortText).optional(),
  catalog_number: text(LIMITS.shortText).optional(),
  movie_id: id.optional(),
  except: id.optional(),
});
export type TwinQuery = z.infer<typeof twinQuery>;

export const twinQueryFor = (edition: Edition): TwinQuery => ({
  except: edition.id,
  movie_id: edition.movie_id,
  distributor: edition.distributor,
  barcode: edition.barcode ?? undefined,
  catalog_number: edition.catalog_number ?? undefined,
});

export const companyQuery = z.object({
  field: z.enum(['studio', 'distributor']),
  q: text(LIMITS.shortText)
    .optional()
    .describe('Without it: the likeliest distributors, by the barcode and your own editions'),
  barcode: barcode.optional(),
});
export type CompanyQuery = z.infer<typeof companyQuery>;
export const companyPage = pageOf(z.string());

export const submittedEdition = editionDetail.omit({ owner_count: true });
export type SubmittedEdition = z.infer<typeof submittedEdition>;
export const submittedEditionPage = pageOf(submittedEdition);

const record = z.object({ approved: z.number(), rejected: z.number() });
export type ContributorRecord = z.infer<typeof record>;

/** `twins` come closest first. */
export const editionReview = submittedEdition.extend({
  twins: z.array(twin),
  record,
  /** Those that its creator has answered by sending it again, newest first. */
  earlier_rejections: z.array(z.object({ note: z.string().nullable(), created_at: timestamp })),
});
export type EditionReview = z.infer<typeof editionReview>;

/** `twins` are those that the edition would gain. */
export const suggestionReview = suggestion.extend({ record, twins: z.array(twin) });
export type SuggestionReview = z.infer<typeof suggestionReview>;

export const queueCounts = z.object({
  editions: z.number(),
  suggestions: z.number(),
  reports: z.number(),
});
export type QueueCounts = z.infer<typeof queueCounts>;

export const decision = change
  .extend({
    action: z.enum([
      'edition',
      'suggestion',
      ...repairKind.options,
      'review_remove',
      'user_suspend',
      'report_dismiss',
    ]),
    /** Whose conduct it was about, and the words in question. */
    person: userRef.nullable(),
    quote: z.string().nullable(),
    by_operator: z.boolean(),
    suggestion_id: z.string().nullable(),
    verdict: z.enum(['approved', 'rejected']),
    note: z.string().nullable(),
    taken_back_at: timestamp.nullable(),
    moderator: userRef.nullable(),
    author: userRef.nullable(),
    taken_back_by: userRef.nullable(),
    /** What a suggestion asked for, whatever became of it. */
    proposal: change
      .pick({ before: true, after: true })
      .extend({ reason: z.string(), target_type: z.string() })
      .nullable(),
    /** Why the viewer cannot take it back. Null if they can. */
    take_back_obstacle: z.string().nullable(),
    /** Null for an act that was not about an edition. */
    edition: editionWithMovie.nullable(),
  })
  .meta({ id: 'Decision' });
export type Decision = z.infer<typeof decision>;
export const decisionPage = pageOf(decision);

/** Comes with the item that was decided, for taking that back. */
export const decided = z.object({ decision_id: z.string() });
export type Decided = z.infer<typeof decided>;

export const nextItem = z.object({ id: z.string().nullable() });
export type NextItem = z.infer<typeof nextItem>;

export const merging = approval
  .pick({ note: true })
  .extend({ into: z.coerce.string().pipe(movieParams.shape.id) });
export const editionMerging = merging.extend({ into: id });
export const explained = z.object({ note: text(LIMITS.reason.max).min(1, 'Say why.') });

export const repairImpact = z.object({
  editions: z.number(),
  copies: z.number(),
  wants: z.number(),
  reviews: z.number(),
});
export type RepairImpact = z.infer<typeof repairImpact>;

/** A hand-added title that has joined the catalog. The likely film's `id` may be its TMDB id. */
export const catalogTitle = movie.extend({ likely: movie.nullable() });
export type CatalogTitle = z.infer<typeof catalogTitle>;
export const catalogTitlePage = pageOf(catalogTitle);
