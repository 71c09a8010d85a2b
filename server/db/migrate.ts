import { OperatorError } from '../operatorError';
import { RESTRICTED_ROLE } from './engine';
import type { Query } from './operator';
import { checksumOf, type Migration, type Release, thisRelease } from './release';
import { applyCode, compareCode, isInAppSchema, removeCode } from './schemaCode';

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
  alter table migrations enable row level security, add column if not exists checksum text`;

const fromNewerRelease = (what: string): OperatorError =>
  new OperatorError(
    `${what} is from a newer release, and nothing was changed. Install that release or a later one.`,
  );

/** Format 1 kept no checksums. Its migrations get theirs at the next upgrade. */
async function readApplied(query: Query): Promise<{ name: string; checksum: string | null }[]> {
  const [table] = await query(`select to_regclass('migrations') as name`);
  if (!table?.name) return [];
  return query(
    `select name, to_jsonb(m) ->> 'checksum' as checksum from migrations m order by name`,
  );
}

export async function appliedMigrations(query: Query): Promise<string[]> {
  return (await readApplied(query)).map(({ name }) => name);
}

export function requireKnown(names: string[], what: string, { migrations }: Release): void {
  const known = migrations.map(({ name }) => name);
  if (names.some((name) => !known.includes(name))) throw fromNewerRelease(what);
}

/** Whether `migrate` has work to do. It refuses a database that this release must not touch. */
export async function schemaState(
  query: Query,
  release: Release = thisRelease(),
): Promise<'empty' | 'behind' | 'current'> {
  const applied = await readApplied(query);
  if (applied.length === 0) return 'empty';
  for (const { name, checksum } of applied) {
    const known = release.migrations.find((migration) => migration.name === name);
    if (!known) throw fromNewerRelease('This database');
    if (checksum !== null && checksum !== checksumOf(known)) {
      throw new OperatorError(
        `The migration ${name} is not the one that this database was given, and nothing was changed. ` +
          'Put that file back as it was, and make the change in a new migration.',
      );
    }
  }
  const code = await compareCode(query, release);
  if (code === 'newer') throw fromNewerRelease('This database');
  return code === 'same' && applied.length === release.migrations.length ? 'current' : 'behind';
}

async function lockedState(query: Query, release: Release): ReturnType<typeof schemaState> {
  await query('select pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
  return schemaState(query, release);
}

async function applyMigrations(query: Query, migrations: Migration[]): Promise<void> {
  await query(PREPARE);
  await removeCode(query);
  const applied = await appliedMigrations(query);
  for (const migration of migrations) {
    if (!applied.includes(migration.name)) {
      await query(migration.sql);
      await migration.step?.(query);
      // A table with checks still waiting cannot be altered.
      await query('set constraints all immediate');
    }
    await query(
      'insert into migrations values ($1, $2) on conflict (name) do update set checksum = $2',
      [migration.name, checksumOf(migration)],
    );
  }
}

/** Brings tables and code up to date. Run it in a transaction, which holds the lock until it ends. */
export async function migrate(query: Query, release: Release = thisRelease()): Promise<void> {
  if ((await lockedState(query, release)) === 'current') return;
  await applyMigrations(query, release.migrations);
  await applyCode(query, release);
}

/**
 * Replaces all tables with empty ones as these migrations made them. They have no code, so rows load
 * without triggers.
 */
export async function rebuildTables(
  query: Query,
  wanted: string[],
  release: Release,
): Promise<void> {
  if ((await lockedState(query, release)) !== 'empty') {
    await removeCode(query);
    const tables = await query<{ name: string }>(
      `select oid::regclass as name from pg_class it where relkind = 'r' and ${isInAppSchema('rel')}`,
    );
    await query(`drop table ${tables.map(({ name }) => name).join(', ')}; drop schema private`);
  }
  await applyMigrations(
    query,
    release.migrations.filter(({ name }) => wanted.includes(name)),
  );
}
