import { OperatorError } from '../operatorError';
import type { Query } from './operator';
import { allCode, madeBy, revokeFromOthers } from './ownObjects';
import { prepareHost, rememberDefaultPrivileges } from './prepareHost';
import { checksumOf, type Migration, type Release, thisRelease } from './release';
import { applyCode, codeInPlace, compareCode, removeCode } from './schemaCode';

const MIGRATION_LOCK = 1976;

const LIST_MIGRATIONS = `
  create table if not exists migrations (name text primary key);
  alter table migrations enable row level security, add column if not exists checksum text`;

const fromNewerRelease = (what: string): OperatorError =>
  new OperatorError(
    `${what} is from a newer release, and nothing was changed. Install that release or a later one.`,
  );

/** Format 1 kept no checksums. Its migrations get theirs at the next upgrade. */
async function readApplied(query: Query): Promise<{ name: string; checksum: string | null }[]> {
  const [table] = await query(`select to_regclass('public.migrations') as name`);
  if (!table?.name) return [];
  const applied = await query<{ name: string; checksum: string | null }>(
    `select to_jsonb(m) ->> 'name' as name, to_jsonb(m) ->> 'checksum' as checksum from migrations m order by 1`,
  );
  if (applied[0]?.name === '001_accounts.sql') return applied;
  throw new OperatorError(
    'This database has a table named "migrations" that is not this server’s, and nothing was changed. Rename it, or use another database.',
  );
}

export async function appliedMigrations(query: Query): Promise<string[]> {
  return (await readApplied(query)).map(({ name }) => name);
}

/** Those of the release's migrations that the database has been given. */
async function migrationsInPlace(query: Query, release: Release): Promise<Migration[]> {
  const applied = await appliedMigrations(query);
  requireKnown(applied, 'This database', release);
  return release.migrations.filter(({ name }) => applied.includes(name));
}

/** The server's own tables, with their schemas. */
export async function ownTables(query: Query, release: Release): Promise<string[]> {
  const migrations = await migrationsInPlace(query, release);
  return migrations.length > 0 ? madeBy(migrations, 'table') : [];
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

/** Expects no code to be in place. */
async function applyMigrations(query: Query, migrations: Migration[]): Promise<void> {
  const applied = await appliedMigrations(query);
  const restoreDefaults = await rememberDefaultPrivileges(query);
  await prepareHost(query);
  await query(LIST_MIGRATIONS);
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
  await restoreDefaults();
}

/** Brings tables and code up to date. Run it in a transaction, which holds the lock until it ends. */
export async function migrate(query: Query, release: Release = thisRelease()): Promise<void> {
  const state = await lockedState(query, release);
  if (state === 'behind') await removeCode(query, await ownTables(query, release));
  if (state !== 'current') {
    await applyMigrations(query, release.migrations);
    await applyCode(query, release);
  }
  // At every start, since a host's own restore applies its default privileges again.
  await revokeFromOthers(query, release.migrations, await codeInPlace(query));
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
    const [tables, migrations] = [
      await ownTables(query, release),
      await migrationsInPlace(query, release),
    ];
    await removeCode(query, tables);
    const foreign = (await allCode(query)).find((name) =>
      tables.some((table) => name.endsWith(` on ${table}`)),
    );
    if (foreign)
      throw new OperatorError(`Restoring would drop the ${foreign}, so nothing was changed.`);
    await query(
      `drop table ${tables.join(', ')}; drop function ${madeBy(migrations, 'function').join(', ')}; drop schema private`,
    );
  }
  await applyMigrations(
    query,
    release.migrations.filter(({ name }) => wanted.includes(name)),
  );
}
