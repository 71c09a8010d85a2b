import * as z from 'zod';
import { userRef } from './account';
import { oneToTen, optionalText, timestamp } from './fields';
import { LIMITS } from './limits';
import { pageOf } from './paging';

export const reviewInput = z.object({
  rating: oneToTen,
  body: optionalText(LIMITS.reviewBody).optional(),
});
export type ReviewInput = z.infer<typeof reviewInput>;

export const review = z
  .object({
    id: z.string(),
    movie_id: z.string(),
    user: userRef,
    rating: z.number(),
    body: z.string().nullable(),
    created_at: timestamp,
    updated_at: timestamp,
  })
  .meta({ id: 'Review' });
export type Review = z.infer<typeof review>;

export const reviewPage = pageOf(review);
