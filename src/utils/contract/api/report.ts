import * as z from 'zod';
import { userRef } from './account';
import { id, text, timestamp } from '../fields/values';
import { LIMITS } from '../fields/limits';
import { movie } from './movie';
import { pageOf } from './paging';

const targetType = z.enum(['review', 'user', 'edition', 'movie']);

export const newReport = z.object({
  id: id.optional(),
  target_type: targetType,
  target_id: id,
  reason: text(LIMITS.reason.max).min(1, 'Say what is wrong.'),
});
export type NewReport = z.infer<typeof newReport>;

export const report = z
  .object({
    id: z.string(),
    target_type: targetType,
    target_id: z.string(),
    reason: z.string(),
    created_at: timestamp,
  })
  .meta({ id: 'Report' });
export type SentReport = z.infer<typeof report>;

/** A report as moderators see it. */
export const openReport = report.extend({
  reporter: userRef.nullable(),
  /** Who wrote what was reported. */
  person: userRef.nullable(),
  can_suspend: z.boolean(),
  /** The review's or the title's words when it was reported. */
  quote: z.string().nullable(),
  movie: movie.nullable(),
});
export type OpenReport = z.infer<typeof openReport>;
export const openReportPage = pageOf(openReport);
