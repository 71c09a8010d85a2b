import * as z from 'zod';
import { edition, editionFields, editionValues } from './edition';
import { calendarDate, id, optionalText, timestamp } from './fields';
import { grades } from './grade';
import { LIMITS } from './limits';
import { movie } from './movie';
import { price } from './price';

export const copyFields = grades.extend({
  found_where: optionalText(LIMITS.shortText),
  found_on: calendarDate.nullable(),
  price_paid: price,
  notes: optionalText(LIMITS.notes),
  /** The barcode and other details that a copy with no edition came with. */
  edition_hint: editionFields.partial().nullable(),
});

/** Naming an edition also sets its movie. Naming only a movie leaves the edition not identified. */
export const copyChanges = copyFields.extend({ edition_id: id.nullable(), movie_id: id }).partial();
export type CopyChanges = z.input<typeof copyChanges>;

export const newCopy = copyChanges
  .extend({ id: id.optional() })
  .refine((copy) => copy.edition_id ?? copy.movie_id, {
    path: ['movie_id'],
    message: 'Choose an edition or a movie.',
  });
export type NewCopy = z.input<typeof newCopy>;

/** A copy in any reply. For anyone but the owner, the five fields from `found_where` on are null. */
export const copy = grades
  .extend({
    id: z.string(),
    movie,
    /** Null when it is not identified, or when the viewer may not see it. */
    edition: edition.nullable(),
    overall_grade: z.number().nullable(),
    created_at: timestamp,
    updated_at: timestamp,
    found_where: z.string().nullable(),
    found_on: z.string().nullable(),
    price_paid: z.string().nullable(),
    notes: z.string().nullable(),
    edition_hint: editionValues.partial().nullable(),
  })
  .meta({ id: 'Copy' });
export type Copy = z.infer<typeof copy>;
