import * as z from 'zod';
import { copy } from './copy';
import { id } from '../fields/values';
import { LIMITS } from '../fields/limits';
import { pageOf } from './paging';

export const TOP_TEN_FULL = `Your Top 10 is full: the limit is ${LIMITS.topTen}.`;

const copyIds = z.array(id).max(LIMITS.topTen, TOP_TEN_FULL);

export const topTenInput = z.object({
  copy_ids: copyIds,
  seen: copyIds.optional().describe('The list that the edit started from. 409 if it has changed.'),
});
export type TopTenInput = z.infer<typeof topTenInput>;

export const topTen = pageOf(z.object({ position: z.number(), copy }));
export type TopTen = z.infer<typeof topTen>;
