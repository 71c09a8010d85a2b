import * as z from 'zod';
import { userRef } from './account';
import { copy } from './copy';
import { timestamp } from '../fields/values';
import { movie } from './movie';
import { LIMITS } from '../fields/limits';
import { pageLimit, pageOf, pageQuery } from './paging';

const event = z.object({ id: z.string(), actor: userRef, created_at: timestamp });

export const feedEvent = z
  .discriminatedUnion('type', [
    event.extend({ type: z.literal('copy_added'), copy }),
    event.extend({
      type: z.literal('review_posted'),
      movie,
      /** The body is cut to its first 280 characters. */
      review: z.object({ id: z.string(), rating: z.number(), body: z.string().nullable() }),
    }),
    /** `movies` are the first three of the list as it is now. */
    event.extend({ type: z.literal('top10_changed'), movies: z.array(movie) }),
    /** `count` is how many of the imported copies are still on the shelf. */
    event.extend({ type: z.literal('copies_imported'), count: z.number() }),
  ])
  .meta({ id: 'FeedEvent' });
export type FeedEvent = z.infer<typeof feedEvent>;

export const feedQuery = pageQuery.extend({ limit: pageLimit(LIMITS.feedPage) });
export const feedPage = pageOf(feedEvent);
