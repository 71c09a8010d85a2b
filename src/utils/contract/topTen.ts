import * as z from 'zod';
import { copy } from './copy';
import { id } from './fields';
import { LIMITS } from './limits';
import { pageOf } from './paging';

export const TOP_TEN_FULL = `Your Top 10 is full: the limit is ${LIMITS.topTen}.`;

export const topTenInput = z.object({ copy_ids: z.array(id).max(LIMITS.topTen, TOP_TEN_FULL) });

export const topTen = pageOf(z.object({ position: z.number(), copy }));
export type TopTen = z.infer<typeof topTen>;
