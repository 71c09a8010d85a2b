import type { Query } from '../operator';
import { isInAppSchema } from '../schemaCode';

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
  /** Quoted, with its schema. */
  name: string;
  /** Quoted, and separated by commas. */
  columns: string;
}

/** Every table that holds data. */
export async function tablesToCopy(query: Query): Promise<Table[]> {
  // Transaction ids and generated columns are made afresh by the database that restores.
  return query<Table>(`
    select format('%s.%I', relnamespace::regnamespace, relname) as name, (
      select string_agg(quote_ident(attname), ', ' order by attnum) from pg_attribute
      where attrelid = it.oid and attnum > 0 and not attisdropped and attgenerated = ''
        and atttypid <> 'xid8'::regtype
    ) as columns
    from pg_class it
    where relkind = 'r' and ${isInAppSchema('rel')}
      and relname not in ('migrations', 'schema_code', 'instance', 'job_runs', 'usage')
    order by name`);
}
