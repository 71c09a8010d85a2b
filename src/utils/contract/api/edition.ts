import * as z from 'zod';
import { EDITION_FIELDS } from '../fields/editionFields';
import { columnOf } from '../fields/fieldTable';
import { LIMITS } from '../fields/limits';
import { id, text, timestamp } from '../fields/values';
import { barcode } from '../tapes/barcode';
import { userRef } from './account';
import { movie } from './movie';
import { countedPageQuery, pageOf } from './paging';

export const reviewStatus = z.enum(['pending', 'approved', 'rejected']);

/** Only its creator and moderators ever see an edition that has left the catalog. */
export const editionStatus = z.enum([...reviewStatus.options, 'merged', 'retired']);
export type EditionStanding = z.infer<typeof editionStatus>;

export const editionInput = z.object(columnOf(EDITION_FIELDS, 'input'));
export const editionValues = z.object(columnOf(EDITION_FIELDS, 'reply'));

export const newEdition = editionInput.partial().extend({ id: id.optional(), movie_id: id });
export type NewEdition = z.input<typeof newEdition>;

export const edition = editionValues
  .extend({
    id: z.string(),
    movie_id: z.string(),
    status: editionStatus,
    /** Why it was rejected. Null on any other edition. */
    review_note: z.string().nullable(),
    /** The approved edition that a rejected one repeats. */
    duplicate_of: z.string().nullable(),
  })
  .meta({ id: 'Edition' });
export type Edition = z.infer<typeof edition>;

export const editionWithMovie = edition.extend({ movie }).meta({ id: 'EditionWithMovie' });
export type EditionWithMovie = z.infer<typeof editionWithMovie>;

export const editionDetail = editionWithMovie
  .extend({
    owner_count: z.number(),
    version: z.number(),
    created_at: timestamp,
    /** Only the creator and moderators are told who that is. */
    created_by: userRef.nullable(),
  })
  .meta({ id: 'EditionDetail' });
export type EditionDetail = z.infer<typeof editionDetail>;

export const barcodeQuery = z.object({ barcode });

export const barcodeHint = z
  .object({
    /** As the list has it. */
    name: z.string(),
    /** The film's title in that name, and its year, as far as they can be told. */
    title: z.string(),
    year: z.number().optional(),
    details: editionValues.partial().optional(),
  })
  .meta({ id: 'BarcodeHint' });
export type BarcodeHint = z.infer<typeof barcodeHint>;

export const barcodeLookup = pageOf(editionWithMovie).extend({
  hints: z.array(barcodeHint),
});
export type BarcodeLookup = z.infer<typeof barcodeLookup>;

export const editionPage = pageOf(edition);

export const editionSearchQuery = countedPageQuery
  .extend({
    q: text(LIMITS.searchQuery.max)
      .optional()
      .describe('A distributor, a catalog number, or a title that it also contains'),
    distributor: text(LIMITS.shortText)
      .optional()
      .describe('In place of q: all the editions of this distributor'),
  })
  .refine(({ q, distributor }) => q || distributor, {
    path: ['q'],
    error: 'Type something to search for.',
  });
export type EditionSearchQuery = z.infer<typeof editionSearchQuery>;

/** With how many there are in all, and how many of those the viewer owns. */
export const editionSearch = pageOf(editionWithMovie).extend({
  total: z.number(),
  owned: z.number(),
});
export type EditionSearch = z.infer<typeof editionSearch>;
