import * as z from 'zod';
import { userRef } from './account';
import { barcode, stripBarcode } from './barcode';
import { id, optionalText, text, timestamp, year } from './fields';
import { LIMITS } from './limits';
import { movie } from './movie';

export const caseType = z.enum(['clamshell', 'slipcase', 'other'], 'Choose a case type.');

export const market = z.enum(['rental', 'sell_through', 'unknown'], 'Choose a market.');

export const reviewStatus = z.enum(['pending', 'approved', 'rejected']);
export type ReviewStatus = z.infer<typeof reviewStatus>;

const company = text(LIMITS.shortText)
  .nullable()
  .transform((name) => name ?? '');

const optionalBarcode = z
  .string('Send the barcode as text, so that it keeps its zeros.')
  .nullable()
  .transform((typed) => stripBarcode(typed ?? '') || null)
  .pipe(barcode.nullable());

/** What a collector may say about an edition: new editions, edits and suggestions all use it. */
export const editionFields = z.object({
  studio: company,
  distributor: company,
  release_year: year.nullable(),
  catalog_number: optionalText(LIMITS.shortText),
  barcode: optionalBarcode,
  case_type: caseType,
  big_box: z.boolean(),
  market,
  hifi_stereo: z.boolean(),
  screener: z.boolean(),
  variant_label: optionalText(LIMITS.shortText),
  extra_notes: optionalText(LIMITS.notes),
});
export type EditionFields = z.output<typeof editionFields>;
export type EditionField = keyof EditionFields;
export const EDITION_FIELDS: readonly EditionField[] = editionFields.keyof().options;

export const newEdition = editionFields.partial().extend({ id: id.optional(), movie_id: id });
export type NewEdition = z.input<typeof newEdition>;

/** The same fields in a reply, where nothing needs cleaning. */
export const editionValues = z.object({
  studio: z.string(),
  distributor: z.string(),
  release_year: z.number().nullable(),
  catalog_number: z.string().nullable(),
  barcode: z.string().nullable(),
  case_type: caseType,
  big_box: z.boolean(),
  market,
  hifi_stereo: z.boolean(),
  screener: z.boolean(),
  variant_label: z.string().nullable(),
  extra_notes: z.string().nullable(),
});

export const edition = editionValues
  .extend({
    id: z.string(),
    movie_id: z.string(),
    status: reviewStatus,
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
