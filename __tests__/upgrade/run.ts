// What each earlier release stored must open whole in this one, on both engines.
import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { allCode } from '../../server/db/ownObjects';
import { buildRelease } from '../../scripts/buildRelease';
import { programs, startCluster } from '../../scripts/postgresCluster';
import { emptyPostgresDatabase } from '../support/databases';
import { runCommand } from '../support/serverProcess';
import { startTmdbStandIn } from '../support/tmdbStandIn';
import { writeFixture } from './fixture';
import { assertEveryRowKept, assertStillWorks } from './expectations';
import * as format1 from './format1';
import * as format2 from './format2';

const RELEASES = {
  '0.1.0': { commit: '0bc73e3', tables: 21, format: format1 },
  '0.2.0': { commit: '7301d22', tables: 28, format: format2 },
};

const scratch = mkdtempSync(join(tmpdir(), 'vhs-upgrade-'));
const tmdb = await startTmdbStandIn();
const cluster = programs && (await startCluster(['fsync=off']));
const started: ReturnType<typeof runCommand>[] = [];

const embedded = () => ({ DATA_DIR: mkdtempSync(join(scratch, 'data-')) });
const postgres = async () => ({ DATABASE_URL: await emptyPostgresDatabase(cluster.url) });

/** One build's commands, on one database. */
function commandsOn(place: Record<string, string>, program?: string) {
  function start(...args: string[]) {
    started.push(runCommand(args, { ...tmdb.settings, ...place }, [], program));
    return started.at(-1)!;
  }
  async function run(...args: string[]) {
    const { status, output } = await start(...args).ended;
    assert.equal(status, 0, output);
    return output;
  }
  return { start, run };
}

function rowsIn(file: string): Record<string, object[]> {
  const tables = {};
  for (const line of gunzipSync(readFileSync(file)).toString().split('\n').slice(1, -2)) {
    const [table, rows] = line.split('\t');
    (tables[table] ??= []).push(...JSON.parse(rows));
  }
  return tables;
}

async function sqlOn({ DATABASE_URL }, sql: string) {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  return (await client.query(sql).finally(() => client.end())).rows;
}

/** Nothing of the earlier release's code is left, and the operator's own view is. */
async function assertCodeAsFresh(upgraded) {
  const fresh = await postgres();
  const server = commandsOn(fresh).start('serve');
  await server.ready;
  await server.stop();
  const codeOf = (place) => allCode((sql) => sqlOn(place, sql));
  assert.deepEqual(
    (await codeOf(upgraded)).sort(),
    [...(await codeOf(fresh)), 'view public.my_report'].sort(),
  );
}

after(async () => {
  await Promise.all(started.map((each) => each.stop('SIGKILL')));
  tmdb.close();
  cluster?.remove();
  rmSync(scratch, { recursive: true });
});

for (const [version, { commit, tables, format }] of Object.entries(RELEASES)) {
  test(`what ${version} stored`, async (context) => {
    const program = await buildRelease(commit);
    const [folder, backup] = [embedded(), join(scratch, `${version}.vhsbackup`)];
    const old = commandsOn(folder, program);
    const oldServer = old.start('serve');
    const [url, kill] = [await oldServer.ready, () => oldServer.stop('SIGKILL')];
    const own = await format.write(url, old.run, scratch);
    const fixture = await writeFixture(url, old.run);
    if ('interrupt' in format) Object.assign(own, await format.interrupt(url, kill));
    await oldServer.stop();
    await old.run('backup', backup);
    const stored = rowsIn(backup);
    assert.equal(Object.keys(stored).length, tables, 'every table is filled');

    async function opensWhole(place: Record<string, string>) {
      const now = commandsOn(place);
      const server = now.start('serve');
      const url = await server.ready;
      await now.run('backup', join(scratch, 'now'));
      assertEveryRowKept(stored, rowsIn(join(scratch, 'now')), own.borrowedId);
      await assertStillWorks(url, fixture);
      await format.check(url, own);
      await server.stop();
    }

    await context.test('opens whole from its data folder, which is backed up first', async () => {
      await opensWhole(folder);
      const [taken] = readdirSync(join(folder.DATA_DIR, 'backups'));
      assert.deepEqual(rowsIn(join(folder.DATA_DIR, 'backups', taken)), stored);
    });

    await context.test('opens whole from its backup, on the embedded engine', async () => {
      const place = embedded();
      await commandsOn(place).run('restore', backup);
      await opensWhole(place);
    });

    await context.test(
      'opens whole from its backup, on PostgreSQL',
      { skip: !cluster },
      async () => {
        const place = await postgres();
        await commandsOn(place).run('restore', backup);
        await opensWhole(place);
      },
    );

    await context.test(
      'opens whole from its PostgreSQL database, which only serve upgrades',
      { skip: !cluster },
      async () => {
        const place = await postgres();
        const [before, now] = [commandsOn(place, program), commandsOn(place)];
        await before.run('restore', backup);
        await sqlOn(place, 'create view my_report as select count(*) from users');
        assert.match((await now.start('moderator', 'list').ended).output, /older release/);
        await now.run('backup', join(scratch, 'by the newer'));
        assert.match(await before.run('moderator', 'list'), /^moderator_/);
        await opensWhole(place);
        await assertCodeAsFresh(place);
        assert.match((await before.start('serve').ended).output, /newer release/);
      },
    );
  });
}
