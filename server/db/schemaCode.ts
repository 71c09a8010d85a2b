import { RESTRICTED_ROLE } from './engine';
import type { Query } from './operator';
import { checksumOf, type Release } from './release';

/** A test on a row of pg_class or pg_proc that is named `it`. The prefix is that of its columns. */
export const isInAppSchema = (prefix: 'rel' | 'pro'): string => `
  ${prefix}namespace::regnamespace::text in ('public', 'private') and pg_has_role(${prefix}owner, 'usage')
  and not exists (select from pg_depend where objid = it.oid and deptype = 'e')`;

// Never with `cascade`, which would take column defaults and stored columns along. Each pass drops
// what nothing depends on any more, so what is left at the end is what the tables themselves need.
const REMOVE_CODE = `
  do $$ declare
    statement text;
    dropped_any boolean := true;
  begin
    for statement in
      with tables as (select oid::regclass as name from pg_class it where relkind = 'r' and ${isInAppSchema('rel')})
      select format('drop trigger %I on %s', tgname, name) from tables
        join pg_trigger on tgrelid = name and not tgisinternal
      union all select format('drop policy %I on %s', polname, name) from tables
        join pg_policy on polrelid = name
      union all select format('revoke all on %s from ${RESTRICTED_ROLE}', name) from tables
    loop
      execute statement;
    end loop;

    while dropped_any loop
      dropped_any := false;
      for statement in
        select format('drop view %s', oid::regclass) from pg_class it where relkind = 'v' and ${isInAppSchema('rel')}
        union all
        select format('drop function %s', oid::regprocedure) from pg_proc it where prokind = 'f' and ${isInAppSchema('pro')}
      loop
        begin
          execute statement;
          dropped_any := true;
        exception when dependent_objects_still_exist then null;
        end;
      end loop;
    end loop;
  end $$`;

async function hasHistory(query: Query): Promise<boolean> {
  const [table] = await query(`select to_regclass('schema_code') as name`);
  return Boolean(table?.name);
}

export async function removeCode(query: Query): Promise<void> {
  await query('drop view if exists request_gate');
  await query(REMOVE_CODE);
  if (await hasHistory(query)) await query('update schema_code set is_in_place = false');
}

export async function applyCode(query: Query, { code, version }: Release): Promise<void> {
  for (const { sql } of code) await query(sql);
  await query('insert into schema_code (checksum, release) values ($1, $2)', [
    checksumOf(...code),
    version,
  ]);
}

/** How the code in the database stands to this release's. */
export async function compareCode(
  query: Query,
  { code, version }: Release,
): Promise<'older' | 'same' | 'newer'> {
  if (!(await hasHistory(query))) return 'older';
  const history = await query<{ checksum: string; release: string; is_in_place: boolean }>(
    'select checksum, release, is_in_place from schema_code',
  );
  const [ours, last] = [checksumOf(...code), history.find((each) => each.is_in_place)];
  if (!last) return 'older';
  if (last.checksum === ours) return 'same';
  // Between two builds of one release, the one that has been replaced is the older.
  const order =
    last.release.localeCompare(version, 'en', { numeric: true }) ||
    Number(history.some(({ checksum }) => checksum === ours));
  return order > 0 ? 'newer' : 'older';
}
