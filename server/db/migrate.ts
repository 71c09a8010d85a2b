import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../operatorError';
import { MIGRATIONS_DIR } from '../paths';
import { RESTRICTED_ROLE } from './engine';
import type { Query } from './operator';

const MIGRATION_LOCK = 1976;

// Roles belong to the whole server, so another database on it may have made this one already.
// From PostgreSQL 16 a role's creator is a member who may not yet SET ROLE.
const PREPARE = `
  do $$ begin
    if not exists (select from pg_roles where rolname = '${RESTRICTED_ROLE}') then
      create role ${RESTRICTED_ROLE} nologin;
    end if;
    if not pg_has_role('${RESTRICTED_ROLE}',
      case when current_setting('server_version_num')::int < 160000 then 'member' else 'set' end)
    then
      grant ${RESTRICTED_ROLE} to current_user;
    end if;
  end $$;
  create table if not exists migrations (name text primary key);
  alter table migrations enable row level security`;

export function knownMigrations(): string[] {
  return readdirSync(MIGRATIONS_DIR).sort();
}

export async function appliedMigrations(query: Query): Promise<string[]> {
  const [table] = await query(`select to_regclass('migrations') as name`);
  if (!table?.name) return [];
  const rows = await query<{ name: string }>('select name from migrations order by name');
  return rows.map((row) => row.name);
}

export function requireKnown(migrations: string[], what: string): void {
  const known = knownMigrations();
  if (migrations.some((name) => !known.includes(name))) {
    throw new OperatorError(
      `${what} is from a newer release, and nothing was changed. Install that release or a later one.`,
    );
  }
}

/** Applies what is missing. Run it in a transaction, which then holds the lock until it ends. */
export async function migrate(query: Query, wanted: string[] = knownMigrations()): Promise<void> {
  await query('select pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
  const applied = await appliedMigrations(query);
  requireKnown(applied, 'This database');
  const missing = wanted.filter((name) => !applied.includes(name));
  if (missing.length > 0) await query(PREPARE);
  for (const name of missing) {
    await query(readFileSync(join(MIGRATIONS_DIR, name), 'utf8'));
    await query('insert into migrations values ($1)', [name]);
  }
}
