import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { DEMO_PASSWORD } from '../../server/commands/demoSeed';
import { readConfig } from '../../server/config';
import { takeDailyBackup, upgrade } from '../../server/db/backup/automatic';
import { backUp } from '../../server/db/backup/backUp';
import { tablesToCopy } from '../../server/db/backup/format';
import { restore } from '../../server/db/backup/restore';
import { POSTGRES_MAJOR } from '../../server/db/embedded/dataFolder';
import { migrate } from '../../server/db/migrate';
import type { OpenDatabase } from '../../server/db/open';
import { thisRelease } from '../../server/db/release';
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

async function everyRow({ operator }: OpenDatabase, release?) {
  const rows = {};
  for (const { name, columns } of await tablesToCopy(operator.query, release)) {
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

test('the first release’s backup restores, and goes to the other engine and back unchanged', async () => {
  const first = await serverOn(embeddedDatabase());
  await restore(first.operator, FIRST_RELEASE);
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
    [gzipSync(text.replace(/"grade_box": \d+/, '"grade_box": 77')), 'damaged'],
    ...[0.1, 0.3, 0.5, 0.7, 0.9, 0.9999].map((share): [Buffer, string] => {
      const at = Math.floor(whole.length * share);
      return [Buffer.from(whole.with(at, whole[at] ^ 4)), 'damaged'];
    }),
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

const withMigration = (sql: string) => {
  const release = thisRelease();
  return { ...release, migrations: [...release.migrations, { name: '999_next.sql', sql }] };
};

async function copiedThroughBackup(tables: string, rows: string) {
  const [from, to] = [await serverOn(testDatabase()), await serverOn(testDatabase())];
  const release = withMigration(tables);
  await from.operator.transaction((query) => migrate(query, release));
  await from.operator.query(rows);
  const file = join(folder, 'unusual');
  await backUp(from.operator, file, release);
  await restore(to.operator, file, release);
  expect(await everyRow(to, release)).toEqual(await everyRow(from, release));
  return { restored: to, lines: gunzipSync(readFileSync(file)).toString().split('\n') };
}

test('tables that refer to themselves and to each other restore, with their keys', async () => {
  const { restored } = await copiedThroughBackup(
    `create table hens (id int primary key, younger int references hens, egg int);
     create table eggs (id int primary key, hen int references hens);
     alter table hens add foreign key (egg) references eggs`,
    `with laid as (insert into eggs values (1, 1))
     insert into hens select n, nullif(n + 1, 2501), 1 from generate_series(1, 2500) n`,
  );
  await expect(restored.operator.query('delete from eggs')).rejects.toThrow('hens_egg_fkey');
});

test('large rows never share a batch', async () => {
  const { lines } = await copiedThroughBackup(
    'create table bulky (id int, words text)',
    `insert into bulky select n, repeat('x', case when n % 100 = 0 then 1000000 else 1 end) from generate_series(1, 1200) n`,
  );
  expect(Math.max(...lines.map((line) => line.length))).toBeLessThan(1_001_000);
});

function backupsIn(name: string, names: string[]) {
  const config = readConfig({ DATA_DIR: join(folder, name), BACKUPS_TO_KEEP: '3' });
  const backups = join(config.dataDir, 'backups');
  mkdirSync(backups, { recursive: true });
  for (const each of names) writeFileSync(join(backups, each), '');
  return { config, backups, listed: () => readdirSync(backups).sort() };
}
const DAILIES = [1, 2, 3].map((day) => `2001-01-0${day}T000000-daily.vhsbackup`);

test('an upgrade that fails at each start keeps one good backup of its own, and every other', async () => {
  const server = await serverOn(embeddedDatabase());
  await signUp(server);
  const others = [...DAILIES, '2001-01-04T000000-before-upgrade.vhsbackup'];
  const { config, backups, listed } = backupsIn('failing', others);
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  for (let start = 0; start < 7; start++) {
    vi.advanceTimersByTime(5000);
    await expect(upgrade(server.operator, config, withMigration('select 1 / 0'))).rejects.toThrow(
      /nothing was changed.*zero/,
    );
  }
  expect(listed()).toEqual([...others, expect.stringContaining('before-upgrade')]);
  const later = await serverOn(embeddedDatabase());
  await restore(later.operator, join(backups, listed().at(-1)!));
  expect(await everyRow(later)).toEqual(await everyRow(server));
});

test('a change of code alone is backed up first, and a start with no change is not', async () => {
  const { operator } = await serverOn(embeddedDatabase());
  const { config, listed } = backupsIn('code', []);
  await upgrade(operator, config);
  expect(listed()).toEqual([]);
  const release = thisRelease();
  await upgrade(operator, config, {
    ...release,
    code: [...release.code, { name: 'more', sql: 'select' }],
  });
  expect(listed()).toEqual([expect.stringContaining('before-upgrade')]);
});

test('a daily backup drops the oldest dailies, old upgrades’ and cut-off ones, and nobody’s own', async () => {
  const { operator } = await serverOn(embeddedDatabase());
  const recent = `${new Date().toISOString().slice(0, 10)}T000000-before-upgrade-abc.vhsbackup`;
  const dropped = [
    '2001-01-04T000000-before-upgrade.vhsbackup',
    '2001-01-05T000000-daily.vhsbackup.partial',
  ];
  const { config, listed } = backupsIn('daily', [...DAILIES, ...dropped, recent, 'mine.vhsbackup']);
  await takeDailyBackup(operator, config);
  expect(listed()).toEqual([
    ...DAILIES.slice(1),
    recent,
    expect.stringContaining('daily'),
    'mine.vhsbackup',
  ]);
});
