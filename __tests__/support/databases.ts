import { createHash, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import pg from 'pg';
import { embeddedEngine, startPglite } from '../../server/db/embedded/engine';
import { migrate } from '../../server/db/migrate';
import { waysInto } from '../../server/db/open';
import { openPostgres } from '../../server/db/postgres';
import { thisRelease } from '../../server/db/release';

const schemaHash = createHash('sha256')
  .update(JSON.stringify(thisRelease()))
  .digest('hex')
  .slice(0, 12);

/** Migrates once for each version of the schema, and clones that. */
export async function embeddedDatabase() {
  const template = `.cache/database-${schemaHash}.tar`;
  if (!existsSync(template)) {
    const pglite = await startPglite();
    const first = waysInto(await embeddedEngine(pglite));
    await first.operator.transaction(migrate);
    const dump = await pglite.dumpDataDir('none');
    mkdirSync('.cache', { recursive: true });
    writeFileSync(`${template}.${process.pid}`, Buffer.from(await dump.arrayBuffer()));
    renameSync(`${template}.${process.pid}`, template);
    return first;
  }
  const loadDataDir = new Blob([readFileSync(template)]);
  return waysInto(await embeddedEngine(await startPglite({ loadDataDir })));
}

/** The address of a new, empty database on that server. */
export async function emptyPostgresDatabase(serverUrl: string) {
  const name = `test_${randomBytes(6).toString('hex')}`;
  const admin = new pg.Client(serverUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;
}

export async function postgresDatabase(serverUrl: string) {
  const opened = waysInto(openPostgres(await emptyPostgresDatabase(serverUrl), 10));
  await opened.operator.transaction(migrate);
  return opened;
}

export function testDatabase() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  return serverUrl ? postgresDatabase(serverUrl) : embeddedDatabase();
}
