import type { Generated } from 'kysely';

/**
 * The tables and views that routes can query. Each file in `tables/` adds its own to this
 * interface. Timestamps arrive as ISO strings; dates and decimals arrive as text.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

/** Columns that an insert may leave out. */
export type WithDefaults<Row> = { [Column in keyof Row]: Generated<Row[Column]> };
