import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MIGRATIONS_DIR, SCHEMA_DIR } from '../paths';
import { VERSION } from '../version';
import { withFieldLists } from './fieldLists';
import { MIGRATION_STEPS, type Step } from './migrationSteps';

export interface SqlFile {
  name: string;
  sql: string;
}

export interface Migration extends SqlFile {
  /** TypeScript that runs after the SQL, in the same transaction. */
  step?: Step;
}

/** What one release wants of its database. Both lists are in the order in which they are applied. */
export interface Release {
  version: string;
  /** Tables, constraints, indexes and backfills. Each is applied once. */
  migrations: Migration[];
  /** Functions, views, policies, triggers and grants. All is applied again when any of it changes. */
  code: SqlFile[];
}

function readSql(folder: string): SqlFile[] {
  return readdirSync(folder)
    .filter((name) => /^\d.*\.sql$/.test(name))
    .sort()
    .map((name) => ({ name, sql: readFileSync(join(folder, name), 'utf8') }));
}

export function thisRelease(): Release {
  return {
    version: VERSION,
    migrations: readSql(MIGRATIONS_DIR).map((file) => ({
      ...file,
      step: MIGRATION_STEPS[file.name],
    })),
    code: readSql(SCHEMA_DIR).map(({ name, sql }) => ({ name, sql: withFieldLists(sql) })),
  };
}

export function checksumOf(...files: SqlFile[]): string {
  return createHash('sha256')
    .update(files.map(({ sql }) => sql).join('\0'))
    .digest('hex');
}
