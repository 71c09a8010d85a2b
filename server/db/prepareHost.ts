// What a database needs before the first migration, on whichever host it is.
import { OperatorError } from '../operatorError';
import { RESTRICTED_ROLE } from './engine';
import type { Query } from './operator';

// Roles belong to the whole server, so another database on it may have made this one, or be making it now.
// From PostgreSQL 16 a role's creator is a member who may not yet SET ROLE.
const JOIN_ROLE = `
  do $$ begin
    if not exists (select from pg_roles where rolname = '${RESTRICTED_ROLE}') then
      begin
        create role ${RESTRICTED_ROLE} nologin;
      exception when duplicate_object or unique_violation then null;
      end;
    end if;
    if not pg_has_role('${RESTRICTED_ROLE}',
      case when current_setting('server_version_num')::int < 160000 then 'member' else 'set' end)
    then
      begin
        grant ${RESTRICTED_ROLE} to current_user;
      exception when unique_violation then null;
      end;
    end if;
  end $$`;

async function joinRole(query: Query): Promise<void> {
  const [names] = await query<Record<'owner' | 'database', string> & { has_role: boolean }>(
    `select quote_ident(current_user) as owner, quote_ident(current_database()) as database,
       to_regrole('${RESTRICTED_ROLE}') is not null as has_role`,
  );
  await query(JOIN_ROLE).catch((error: Error & { code?: string }) => {
    if (error.code !== '42501' || !names) throw error;
    throw new OperatorError(
      [
        `${names.owner} may not use the role ${RESTRICTED_ROLE}, and nothing was changed. Have a superuser run:`,
        ...(names.has_role ? [] : [`  create role ${RESTRICTED_ROLE} nologin;`]),
        `  grant ${RESTRICTED_ROLE} to ${names.owner};`,
        'Every member of that role can act as this server in any database that it may connect to. So if',
        'there are others, also run this for each of their databases, as for this one:',
        `  revoke connect on database ${names.database} from public;`,
      ].join('\n'),
    );
  });
}

/** Migrations and code name pg_trgm's operators with no schema, and a host may have it in one of its own. */
const FIND_TRIGRAMS = `
  select set_config('search_path', concat_ws(', ', 'public, pg_temp', (
    select extnamespace::regnamespace from pg_extension where extname = 'pg_trgm' and extnamespace <> 'public'::regnamespace
  )), true)`;

async function requireTrigramsInReach(query: Query): Promise<void> {
  const [closed] = await query<Record<'schema' | 'owner', string>>(
    `select extnamespace::regnamespace as schema, quote_ident(current_user) as owner
     from pg_extension where extname = 'pg_trgm' and not has_schema_privilege(extnamespace, 'usage')`,
  );
  if (!closed) return;
  throw new OperatorError(
    `pg_trgm is in a schema that ${closed.owner} may not use, and nothing was changed. Have a superuser run:\n` +
      `  grant usage on schema ${closed.schema} to ${closed.owner};`,
  );
}

export async function prepareHost(query: Query): Promise<void> {
  await joinRole(query);
  await requireTrigramsInReach(query);
  await query(FIND_TRIGRAMS);
}

/**
 * The first migration stops the owner's new functions from being public, the operator's own among them.
 * What this returns puts that setting back as it was.
 */
export async function rememberDefaultPrivileges(query: Query): Promise<() => Promise<unknown>> {
  const withheld = await query(`
    select from pg_default_acl where defaclrole = (select oid from pg_roles where rolname = current_user)
      and defaclnamespace = 0 and defaclobjtype = 'f' and 0 not in (select grantee from aclexplode(defaclacl))`);
  return async () =>
    withheld.length > 0 || query('alter default privileges grant execute on functions to public');
}
