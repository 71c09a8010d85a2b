import * as z from 'zod';
import { userRef } from './account';
import { barcode } from './barcode';
import { EDITION_FIELDS } from './editionFields';
import { id, timestamp } from './fields';
import { columnOf } from './fieldTable';
import { movie } from './movie';

export const reviewStatus = z.enum(['pending', 'approved', 'rejected']);
export type ReviewStatus = z.infer<typeof reviewStatus>;

export const editionInput = z.object(columnOf(EDITION_FIELDS, 'input'));
export const editionValues = z.object(columnOf(EDITION_FIELDS, 'reply'));

export const newEdition = editionInput.partial().extend({ id: id.optional(), movie_id: id });
export type NewEdition = z.input<typeof newEdition>;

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
