import * as z from 'zod';
import { userRef } from './account';
import { barcode } from './barcode';
import { editionDetail, editionInput, editionWithMovie } from './edition';
import { id, optionalText, text, timestamp } from './fields';
import { LIMITS } from './limits';
import { pageOf } from './paging';
import { change, suggestion } from './suggestion';

const version = z.int32('Send the version that you saw.');
export const approval = z.object({ version, note: optionalText(LIMITS.reason.max).optional() });
export const editionApproval = approval.extend({
  /** The same text in better letter case, spacing or punctuation. */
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
  except: id.optional(),
});
export type TwinQuery = z.infer<typeof twinQuery>;

export const companyQuery = z.object({
  field: z.enum(['studio', 'distributor']),
  q: text(LIMITS.shortText),
});
export type CompanyQuery = z.infer<typeof companyQuery>;
export const companyPage = pageOf(z.string());

export const submittedEdition = editionDetail.omit({ owner_count: true });
export type SubmittedEdition = z.infer<typeof submittedEdition>;
export const submittedEditionPage = pageOf(submittedEdition);

const record = z.object({ approved: z.number(), rejected: z.number() });
export type ContributorRecord = z.infer<typeof record>;

/** `twins` come closest first. */
export const editionReview = submittedEdition.extend({ twins: z.array(twin), record });
export type EditionReview = z.infer<typeof editionReview>;

export const suggestionReview = suggestion.extend({ record });
export type SuggestionReview = z.infer<typeof suggestionReview>;

export const queueCounts = z.object({ editions: z.number(), suggestions: z.number() });
export type QueueCounts = z.infer<typeof queueCounts>;

export const decision = change
  .extend({
    suggestion_id: z.string().nullable(),
    verdict: z.enum(['approved', 'rejected']),
    note: z.string().nullable(),
    taken_back_at: timestamp.nullable(),
    moderator: userRef.nullable(),
    edition: editionWithMovie,
  })
  .meta({ id: 'Decision' });
export type Decision = z.infer<typeof decision>;
export const decisionPage = pageOf(decision);

export const nextItem = z.object({ id: z.string().nullable() });
export type NextItem = z.infer<typeof nextItem>;
