import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { DEMO_PASSWORD } from '../../server/commands/demoSeed';
import { readConfig } from '../../server/config';
import { takeAutomaticBackup, upgrade } from '../../server/db/backup/automatic';
import { backUp } from '../../server/db/backup/backUp';
import { tablesToCopy } from '../../server/db/backup/format';
import { restore } from '../../server/db/backup/restore';
import { POSTGRES_MAJOR } from '../../server/db/embedded/dataFolder';
import { embeddedEngine, startPglite } from '../../server/db/embedded/engine';
import { appliedMigrations, buildTables, knownMigrations } from '../../server/db/migrate';
import { type OpenDatabase, waysInto } from '../../server/db/open';
import { jobsFor } from '../../server/jobs/jobs';
import { runDueJobs } from '../../server/jobs/scheduler';
import { addCopies, apiClient, signUp } from '../support/collectors';
import { embeddedDatabase, testDatabase } from '../support/databases';
import { startTestServer } from '../support/server';

const FIRST_RELEASE = '__tests__/fixtures/release-0.1.0.vhsbackup';
const folder = mkdtempSync(join(tmpdir(), 'vhs-backups-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function serverOn(opening: Promise<OpenDatabase>) {
  const opened = await opening;
  const server = await startTestServer({}, opened);
  onTestFinished(() => server.close().then(opened.close));
  return server;
}

async function everyRow({ operator }: OpenDatabase) {
  const rows = {};
  for (const { name, columns } of await tablesToCopy(operator.query)) {
    rows[name] = (
      await operator.query(
        `select to_jsonb(r)::text as row from (select ${columns} from ${name}) r`,
      )
    )
      .map(({ row }) => row)
      .sort();
  }
  return rows;
}

test('the first release’s backup restores whole, and goes to the other engine and back unchanged', async () => {
  const first = await serverOn(embeddedDatabase());
  await restore(first.operator, FIRST_RELEASE);
  const restored = await everyRow(first);
  for (const line of gunzipSync(readFileSync(FIRST_RELEASE)).toString().split('\n').slice(1, -2)) {
    const [table, rows] = line.split('\t');
    expect(restored[table], table).toHaveLength(JSON.parse(rows).length);
  }

  const collector = await signUp(first);
  await addCopies(collector, ['Léon 📼'], {
    notes: 'Tab\t, line\n, separator\u2028 and \\',
    price_paid: '0.10',
  });
  const { sync_token } = await collector.get('/shelf');
  const expected = await everyRow(first);
  let from = first;
  for (const to of [await serverOn(testDatabase()), await serverOn(embeddedDatabase())]) {
    await backUp(from.operator, join(folder, 'moving'));
    await restore(to.operator, join(folder, 'moving'));
    expect(await everyRow(to)).toEqual(expected);
    expect(
      await apiClient(to.url, collector.token).get(`/shelf/changes?since=${sync_token}`),
    ).toEqual({ reset: true });
    from = to;
  }
  const { token } = await apiClient(from.url).post('/auth/login', {
    email: 'sample_collector@example.com',
    password: DEMO_PASSWORD,
  });
  expect(await apiClient(from.url, token).all('/shelf')).toHaveLength(19);
  expect((await from.operator.query('show server_version'))[0].server_version).toMatch(
    new RegExp(`^${POSTGRES_MAJOR}\\.`),
  );
});

test('restore refuses a cut-off, foreign or newer file, and a database with data, changing nothing', async () => {
  const server = await serverOn(testDatabase());
  const whole = readFileSync(FIRST_RELEASE);
  const text = gunzipSync(whole).toString();
  const refusals: [Buffer, string][] = [
    [whole.subarray(0, -4), 'cut off'],
    [whole.subarray(0, whole.length / 2), 'cut off'],
    [gzipSync(text.replace(/end\n$/, '')), 'cut off'],
    [Buffer.from('Title,Year'), 'not a backup'],
    [gzipSync(text.replace('"migrations":[', '"migrations":["999_future.sql",')), 'newer release'],
  ];
  for (const [content, cause] of refusals) {
    writeFileSync(join(folder, 'bad'), content);
    await expect(restore(server.operator, join(folder, 'bad'))).rejects.toThrow(cause);
    expect(Object.values(await everyRow(server)).flat()).toEqual([]);
  }
  await signUp(server);
  const before = await everyRow(server);
  await expect(restore(server.operator, FIRST_RELEASE)).rejects.toThrow('has data');
  expect(await everyRow(server)).toEqual(before);
});

test('an upgrade is backed up first, few backups are kept, and newer data is refused', async () => {
  const { operator, close } = waysInto(await embeddedEngine(await startPglite()));
  onTestFinished(close);
  const config = readConfig({ DATA_DIR: folder, BACKUPS_TO_KEEP: '2' });
  const backups = () => readdirSync(join(folder, 'backups'));
  await operator.transaction((query) => buildTables(query, knownMigrations().slice(0, 3)));
  await operator.query(`insert into users (username) values ('early')`);
  await upgrade(operator, config);

  const later = waysInto(await embeddedEngine(await startPglite()));
  onTestFinished(later.close);
  await restore(later.operator, join(folder, 'backups', backups()[0]));
  expect(await appliedMigrations(later.operator.query)).toEqual(knownMigrations());
  expect(await later.operator.query('select username from users')).toEqual([{ username: 'early' }]);

  for (const name of ['2001-01-01T000000-daily.vhsbackup', 'mine.vhsbackup'])
    writeFileSync(join(folder, 'backups', name), '');
  await takeAutomaticBackup(operator, config, 'daily');
  expect(
    backups()
      .map((name) => name.replace(/^[\dT-]+/, ''))
      .sort(),
  ).toEqual(['before-upgrade.vhsbackup', 'daily.vhsbackup', 'mine.vhsbackup']);

  await operator.query(`insert into migrations values ('999_future.sql')`);
  await expect(upgrade(operator, config)).rejects.toThrow('newer release');
});

test('every scheduled job runs without an error', async () => {
  const { operator, app } = await serverOn(embeddedDatabase());
  const jobs = jobsFor(readConfig({ DATA_DIR: join(folder, 'jobs') }), operator, app.tmdb);
  for (const job of jobs) await job.run(new AbortController().signal);
  expect(readdirSync(join(folder, 'jobs/backups'))).toEqual([expect.stringContaining('daily')]);
});

test('a job that is due runs in only one process', async () => {
  const { operator, app } = await serverOn(testDatabase());
  let runs = 0;
  const jobs = [{ name: 'count', every: '1 hour', run: async () => runs++ }];
  await Promise.all(
    [1, 2, 3].map(() => runDueJobs(operator, jobs, app.log, new AbortController().signal)),
  );
  expect(runs).toBe(1);
});
