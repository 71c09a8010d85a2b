import * as z from 'zod';
import { edition } from './edition';
import { id, optionalText, timestamp } from '../fields/values';
import { LIMITS } from '../fields/limits';
import { movie } from './movie';
import { pageOf } from './paging';
import { shelfQuery } from './shelf';

export const wantNote = z.object({ note: optionalText(LIMITS.notes) });

export const newWant = wantNote
  .partial()
  .extend({ id: id.optional(), movie_id: id, edition_id: id.nullish() });
export type NewWant = z.input<typeof newWant>;

export const want = z
  .object({
    id: z.string(),
    movie,
    /** Null when any edition will do. */
    edition: edition.nullable(),
    note: z.string().nullable(),
    /** Those of the wanted editions, so that a scan with no signal can tell. */
    barcodes: z.array(z.string()),
    created_at: timestamp,
  })
  .meta({ id: 'Want' });
export type Want = z.infer<typeof want>;

export const wantsQuery = shelfQuery.extend({
  known: z
    .string()
    .max(100)
    .optional()
    .describe('The stamp of the list that you hold. If it is still good, no items are sent.'),
});
export const wantPage = pageOf(want).extend({ stamp: z.string() });
