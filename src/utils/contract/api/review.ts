import * as z from 'zod';
import { LIMITS } from '../fields/limits';
import { oneToTen, optionalText, timestamp } from '../fields/values';
import { userRef } from './account';
import { pageOf } from './paging';

export const reviewInput = z.object({
  rating: oneToTen,
  body: optionalText(LIMITS.reviewBody).optional(),
});
export type ReviewInput = z.infer<typeof reviewInput>;

export const reviewSave = reviewInput.extend({
  seen: reviewInput
    .nullish()
    .describe('The review that the edit started from, or null for none. 409 if it has changed.'),
});
export type ReviewSave = z.infer<typeof reviewSave>;

export const review = z
  .object({
    id: z.string(),
    movie_id: z.string(),
    user: userRef,
    rating: z.number(),
    body: z.string().nullable(),
    /** Why a moderator removed it. Only its author then sees the review. */
    removal_note: z.string().nullable(),
    created_at: timestamp,
    updated_at: timestamp,
  })
  .meta({ id: 'Review' });
export type Review = z.infer<typeof review>;

export const reviewPage = pageOf(review);
