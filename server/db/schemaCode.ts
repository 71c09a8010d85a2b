import { RESTRICTED_ROLE } from './engine';
import type { Query } from './operator';
import { allCode, madeBy, releasedCode } from './ownObjects';
import { prepareHost } from './prepareHost';
import { checksumOf, type Release } from './release';

async function hasHistory(query: Query): Promise<boolean> {
  const [table] = await query(`select to_regclass('public.schema_code') as name`);
  return Boolean(table?.name);
}

export async function codeInPlace(query: Query): Promise<string[]> {
  const [applied] = (await hasHistory(query))
    ? await query<{ objects: string[] | null }>(
        `select to_jsonb(s) -> 'objects' as objects from schema_code s where is_in_place`,
      )
    : [];
  const listed = new Set(applied?.objects ?? releasedCode());
  return (await allCode(query)).filter((name) => listed.has(name));
}

// Never with `cascade`, which would take the operator's own things along. Each pass drops what nothing
// depends on any more. When none is left of those, the first refusal names what is in the way.
const DROP_ALL = `
  do $$ declare
    remaining text[] := current_setting('app.dropping');
    name text;
    count_before int;
  begin
    while remaining <> '{}' loop
      count_before := cardinality(remaining);
      foreach name in array remaining loop
        begin
          execute 'drop ' || name;
          remaining := array_remove(remaining, name);
        exception when dependent_objects_still_exist then null;
        end;
      end loop;
      if cardinality(remaining) = count_before then
        execute 'drop ' || remaining[1];
      end if;
    end loop;
  end $$`;

/** Drops the code that the server made, and its grants on these tables. */
export async function removeCode(query: Query, tables: string[]): Promise<void> {
  const isGate = (name: string): number => Number(name === 'view public.request_gate');
  const code = (await codeInPlace(query)).sort((a, b) => isGate(b) - isGate(a));
  await prepareHost(query);
  await query(`select set_config('app.dropping', $1::text[]::text, true)`, [code]);
  await query(DROP_ALL);
  await query(`revoke all on ${tables.join(', ')} from ${RESTRICTED_ROLE}`);
  if (await hasHistory(query)) await query('update schema_code set is_in_place = false');
}

export async function applyCode(
  query: Query,
  { code, version, migrations }: Release,
): Promise<void> {
  const before = new Set(await allCode(query));
  await query(`select set_config('app.tables', $1::text[]::text, true)`, [
    madeBy(migrations, 'table'),
  ]);
  for (const { sql } of code) await query(sql);
  const made = (await allCode(query)).filter((name) => !before.has(name));
  await query('insert into schema_code (checksum, release, objects) values ($1, $2, $3)', [
    checksumOf(...code),
    version,
    made,
  ]);
}

/** A dump that was restored with no privileges, or on a server without the role, has lost them. */
async function hasGrants(query: Query): Promise<boolean> {
  const [role] = await query(
    `select has_table_privilege(to_regrole('${RESTRICTED_ROLE}')::oid, to_regclass('public.request_gate')::oid, 'select') as may`,
  );
  return role?.may === true;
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
  if (last.checksum === ours) return (await hasGrants(query)) ? 'same' : 'older';
  // Between two builds of one release, the one that has been replaced is the older.
  const order =
    last.release.localeCompare(version, 'en', { numeric: true }) ||
    Number(history.some(({ checksum }) => checksum === ours));
  return order > 0 ? 'newer' : 'older';
}
