import * as z from 'zod';
import { COPY_FIELDS, copyFieldsWith } from '../fields/copyFields';
import { columnOf, pick } from '../fields/fieldTable';
import { id, timestamp } from '../fields/values';
import { edition, editionInput, editionValues } from './edition';
import { movie } from './movie';

/** Naming an edition also sets its movie. Naming only a movie leaves the edition not identified. */
export const copyChanges = z
  .object({
    ...columnOf(COPY_FIELDS, 'input'),
    /** Edition details that no edition of the copy holds. A `barcode` in it is the copy's own. */
    edition_hint: editionInput.partial().nullable(),
    edition_id: id.nullable(),
    movie_id: id,
  })
  .partial();
export type CopyChanges = z.input<typeof copyChanges>;

const seen = z
  .object({
    ...columnOf(COPY_FIELDS, 'reply'),
    ...columnOf(pick(COPY_FIELDS, copyFieldsWith({ kind: 'price' })), 'input'),
    edition_hint: editionValues.partial().nullable(),
    edition_id: id.nullable(),
    movie_id: id,
  })
  .partial()
  .describe('What the changed fields held on screen. 409 if one of them holds something else now.');

export const copyEdit = copyChanges.extend({ seen: seen.optional() });
export type CopyEdit = z.input<typeof copyEdit>;

export const newCopy = copyChanges
  .extend({ id: id.optional() })
  .refine((copy) => copy.edition_id ?? copy.movie_id, {
    path: ['movie_id'],
    error: 'Choose an edition or a movie.',
  });
export type NewCopy = z.input<typeof newCopy>;

/** A copy in any reply. To anyone but the owner, `edition_hint` and the private fields are blank. */
export const copy = z
  .object({
    ...columnOf(COPY_FIELDS, 'reply'),
    id: z.string(),
    movie,
    /** Null when it is not identified, or when the viewer may not see it. */
    edition: edition.nullable(),
    overall_grade: z.number().nullable(),
    created_at: timestamp,
    updated_at: timestamp,
    edition_hint: editionValues.partial().nullable(),
  })
  .meta({ id: 'Copy' });
export type Copy = z.infer<typeof copy>;
