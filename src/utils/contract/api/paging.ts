import * as z from 'zod';
import { LIMITS } from '../fields/limits';

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

type PageShape<Item extends z.ZodType> = {
  items: z.ZodArray<Item>;
  next_cursor: z.ZodNullable<z.ZodString>;
};

export function pageOf<Item extends z.ZodType>(item: Item): z.ZodObject<PageShape<Item>> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

export function pageLimit(size: {
  default: number;
  max: number;
}): z.ZodDefault<z.ZodCoercedNumber> {
  const message = `Ask for 1 to ${size.max} items a page.`;
  return z.coerce
    .number(message)
    .int(message)
    .min(1, message)
    .max(size.max, message)
    .default(size.default);
}

/** The place of a page's last row: its time in milliseconds and its id. Clients treat it as opaque. */
const cursor = z
  .string()
  .regex(
    /^(\d{1,15}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})?$/,
    'That page is no longer available. Start again from the top.',
  );

export const pageQuery = z.object({ cursor: cursor.optional(), limit: pageLimit(LIMITS.page) });
export type PageQuery = z.infer<typeof pageQuery>;

type Placed = Record<'id' | 'created_at', string>;

/** The order of the API's lists. */
export function newestFirst(a: Placed, b: Placed): number {
  if (a.created_at !== b.created_at) return a.created_at < b.created_at ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}

const BAD_PLACE = 'That page is no longer available. Start again from the top.';

/** For a list that is not in order of time. Its cursor is how many rows have been passed. */
export const countedPageQuery = z.object({
  cursor: z.coerce
    .number(BAD_PLACE)
    .int(BAD_PLACE)
    .min(0, BAD_PLACE)
    .max(1e6, BAD_PLACE)
    .default(0),
  limit: pageLimit({ ...LIMITS.page, default: LIMITS.page.max }),
});
export type CountedPageQuery = z.infer<typeof countedPageQuery>;
