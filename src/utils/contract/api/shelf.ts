import * as z from 'zod';
import { copy } from './copy';
import { text } from '../fields/values';
import { LIMITS } from '../fields/limits';
import { pageLimit, pageOf, pageQuery } from './paging';

export const shelfQuery = pageQuery.extend({ limit: pageLimit(LIMITS.shelfPage) });

export const otherShelfQuery = shelfQuery.extend({
  q: text(LIMITS.searchQuery.max).optional().describe('A title, a distributor or a catalog number'),
  for_trade: z.stringbool().optional(),
  wanted: z.stringbool().optional().describe('Only what is on your want list'),
});
export type ShelfNarrowing = Omit<z.infer<typeof otherShelfQuery>, 'cursor' | 'limit'>;

/** Copies, newest first. */
export const copyPage = pageOf(copy);

/** Keep the `sync_token` of the first page, fetch the rest, then ask for the changes since it. */
export const shelfPage = copyPage.extend({ sync_token: z.string() });
export type ShelfPage = z.infer<typeof shelfPage>;

export const shelfPlanQuery = z.object({
  first: shelfQuery.shape.limit,
  limit: shelfQuery.shape.limit,
});

/** Where each page after the first starts at present. */
export const shelfPlan = z.object({ total: z.number(), cursors: z.array(z.string()) });

export const shelfChangesQuery = z.object({
  since: z
    .string()
    .max(4000)
    .regex(/^[\da-f-]{36}_\d{1,11}_[\d:,]+$/, 'That is not a sync token.'),
});

export const shelfChanges = z.discriminatedUnion('reset', [
  /** The token is too old or from another database, or too much changed: fetch the shelf again. */
  z.object({ reset: z.literal(true) }),
  z.object({
    reset: z.literal(false),
    /** Copies that are new, or whose own fields, edition or movie changed. */
    changed: z.array(copy),
    deleted_ids: z.array(z.string()),
    /** How many copies the shelf has once these changes are applied. */
    total: z.number(),
    sync_token: z.string(),
  }),
]);
