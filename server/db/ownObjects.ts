// The database may hold its operator's things too. This says which are the server's.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MIGRATIONS_DIR } from '../paths';
import { RESTRICTED_ROLE } from './engine';
import type { Query } from './operator';
import type { Migration } from './release';

const qualified = (name: string): string => (name.includes('.') ? name : `public.${name}`);

/** The tables or functions that these migrations leave, with their schemas. */
export function madeBy(migrations: Migration[], type: 'table' | 'function'): string[] {
  const names = new Set(type === 'table' ? ['public.migrations'] : []);
  const statements = new RegExp(`(?:^|;)\\s*(create|drop) ${type} ([\\w.]+)`, 'gm');
  for (const [, verb, name = ''] of migrations.flatMap(({ sql }) => [...sql.matchAll(statements)]))
    names[verb === 'create' ? 'add' : 'delete'](qualified(name));
  return [...names];
}

// PostgreSQL's own spelling of a function's arguments differs between its versions, so this does not use it.
const FUNCTIONS = `
  select format('function %s.%I(%s)', pronamespace::regnamespace, proname, (
    select string_agg(replace(format('%s.%I', typnamespace::regnamespace, typname), 'pg_catalog.', ''), ',' order by place)
    from unnest(proargtypes) with ordinality as argument (type, place) join pg_type on pg_type.oid = type
  )) as name, proowner as owner, coalesce(proacl, acldefault('f', proowner)) as rights
  from pg_proc where pronamespace::regnamespace::text in ('public', 'private')`;

/** Every function, view, trigger and policy, each in the words that follow `drop`. */
export async function allCode(query: Query): Promise<string[]> {
  const objects = await query<{ name: string }>(`
    select name from (${FUNCTIONS}) functions
    union all select type || ' ' || identity from (
      select tableoid, oid from pg_class where relkind = 'v' and relnamespace::regnamespace::text in ('public', 'private')
      union all select tableoid, oid from pg_trigger where not tgisinternal
      union all select tableoid, oid from pg_policy
    ) as found (catalog, id), pg_identify_object(catalog, id, 0)`);
  return objects.map(({ name }) => name);
}

/** What 0.1.0 and 0.2.0 made. They kept no list of it in the database. */
export const releasedCode = (): string[] =>
  readFileSync(join(MIGRATIONS_DIR, 'released_code.txt'), 'utf8').trim().split('\n');

/**
 * Takes back what the database's default privileges, or anybody, gave other roles of what these migrations
 * and this code made. Some hosts give a role that serves the public a right to whatever is created.
 */
export async function revokeFromOthers(
  query: Query,
  migrations: Migration[],
  code: string[],
): Promise<void> {
  const grants = await query<{ statement: string }>(
    `select distinct format(
       'revoke all on %s from %s cascade', regexp_replace(name, '^view', 'table'),
       case grantee when 0 then 'public' else grantee::regrole::text end
     ) as statement
     from (
       ${FUNCTIONS}
       union all select type || ' ' || identity, relowner, rights
       from pg_class c, pg_identify_object(c.tableoid, c.oid, 0),
         lateral (select relacl union all select attacl from pg_attribute where attrelid = c.oid) as given (rights)
       where relnamespace::regnamespace::text in ('public', 'private')
       union all select 'schema ' || nspname, nspowner, nspacl from pg_namespace
     ) found, aclexplode(rights)
     where grantee not in (owner, '${RESTRICTED_ROLE}'::regrole) and (name = any ($1) or split_part(name, '(', 1) = any ($2))`,
    [
      ['schema private', ...madeBy(migrations, 'table').map((name) => `table ${name}`), ...code],
      madeBy(migrations, 'function').map((name) => `function ${name}`),
    ],
  );
  if (grants.length > 0) await query(grants.map(({ statement }) => statement).join('; '));
}
