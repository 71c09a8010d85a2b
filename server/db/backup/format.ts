import { ownTables } from '../migrate';
import type { Query } from '../operator';
import { type Release, thisRelease } from '../release';

/**
 * A backup is gzipped lines: a header, then for each batch of rows the table's name, a tab and a
 * JSON array, then `end`. Gzip's own checksum catches damage.
 */
export const FORMAT = { name: 'vhs-tracker backup', version: 1 };
export const LAST_LINE = 'end';

export interface Header {
  name: string;
  version: number;
  migrations: string[];
  taken_at: string;
}

export interface Table {
  /** With its schema. */
  name: string;
  /** Quoted, and separated by commas. */
  columns: string;
}

const NOT_COPIED = ['migrations', 'schema_code', 'instance', 'job_runs', 'usage'];

/** Every table of the server's that holds data. */
export async function tablesToCopy(
  query: Query,
  release: Release = thisRelease(),
): Promise<Table[]> {
  // Transaction ids and generated columns are made afresh by the database that restores.
  return query<Table>(
    `select name, (
      select string_agg(quote_ident(attname), ', ' order by attnum) from pg_attribute
      where attrelid = name::regclass and attnum > 0 and not attisdropped and attgenerated = ''
        and atttypid <> 'xid8'::regtype
    ) as columns
    from unnest($1::text[]) name where split_part(name, '.', 2) <> all ($2) order by name`,
    [await ownTables(query, release), NOT_COPIED],
  );
}

/** Whether a file that starts so is a backup. */
export const startsBackup = (text: string): boolean => text.startsWith(`{"name":"${FORMAT.name}"`);
