// The built command, as an operator meets it: at a terminal, beside other files, and on a host's PostgreSQL.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import {
  chmodSync,
  chownSync,
  copyFileSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import pg from 'pg';
import { programs, startCluster } from '../../scripts/postgresCluster';
import { addCopies, apiClient, PASSWORD, signUp } from '../support/collectors';
import { emptyPostgresDatabase } from '../support/databases';
import { runCommand } from '../support/serverProcess';

const scratch = mkdtempSync(join(tmpdir(), 'vhs-commands-'));
const settings = { DATA_DIR: join(scratch, 'data') };
const server = runCommand(['serve'], settings);
const url = await server.ready;
const run = (...args: string[]) => runCommand(args, settings).ended;

after(async () => {
  await server.stop();
  rmSync(scratch, { recursive: true });
});

test('backup and catalog export replace their own kind of file, and no other', async () => {
  const [backup, list, shelf, notes] = ['backup', 'list', 'shelf', 'notes'].map((name) =>
    join(scratch, name),
  );
  writeFileSync(notes, 'Barcode,Title\n');
  writeFileSync(shelf, `\uFEFF${await (await signUp({ url })).get('/shelf/export.csv')}`);
  for (const [command, own] of [
    ['backup', backup],
    ['catalog export', list],
  ]) {
    for (let round = 0; round < 2; round++)
      assert.equal((await run(...command.split(' '), own)).status, 0);
    for (const other of [shelf, notes, ...(own === list ? [backup] : [])]) {
      const before = readFileSync(other);
      assert.match((await run(...command.split(' '), other)).output, /left alone/);
      assert.deepEqual(readFileSync(other), before);
    }
  }
});

const hasScript = process.platform === 'linux' && spawnSync('script', ['--version']).status === 0;

test('user delete asks at a terminal, and not in a script', { skip: !hasScript }, async () => {
  const [asked, scripted] = [await signUp({ url }), await signUp({ url })];
  await addCopies(asked, ['Krull', 'Tron']);
  const atTerminal = (input: string) =>
    spawnSync(
      'script',
      ['-qec', `"${process.execPath}" dist/main.js user delete ${asked.username}`, '/dev/null'],
      {
        input,
        env: { ...process.env, ...settings, DATABASE_URL: '' },
        encoding: 'utf8',
      },
    ).stdout;
  assert.match(
    atTerminal('\n'),
    new RegExp(`Delete ${asked.username} .* with 2 tapes[^]*Nothing was deleted`),
  );
  await asked.get('/me');
  assert.match(atTerminal('y\n'), /has been deleted/);
  assert.match((await run('user', 'delete', scripted.username)).output, /has been deleted/);
});

test('text from users and files stays text in a terminal', async () => {
  await apiClient(url).post('/auth/signup', {
    username: 'turned',
    email: 'a\u202eb\u009b@example.com',
    password: PASSWORD,
  });
  const list = join(scratch, 'hostile.csv');
  writeFileSync(list, 'Barcode,Title\n"\x1b[2J\x07\nRow 9: forged",Krull\n');
  const outputs = [
    await run('user', 'list'),
    await run('catalog', 'load', list),
    await run('user', 'suspend', '\x1b[2J'),
  ]
    .map(({ output }) => output)
    .join('');
  assert.match(outputs, /turned[^]*Row 2[^]*no user named/);
  assert.doesNotMatch(outputs, /(?![\t\n])[\p{Cc}\p{Cf}]|^Row 9/mu);
});

async function outcomeOfStart(DATABASE_URL: string) {
  const started = runCommand(['serve'], { DATABASE_URL });
  return started.ready.then(
    () => started.stop().then(() => 'started'),
    (error) => error.message,
  );
}

test('on a shared PostgreSQL server', { skip: !programs }, async (context) => {
  const cluster = await startCluster(['fsync=off']);
  const admin = new pg.Client(cluster.url.replace('owner@', 'postgres@'));
  await admin.connect();
  context.after(() => admin.end().then(cluster.remove));

  await context.test('two first starts at once both start', async () => {
    const urls = [
      await emptyPostgresDatabase(cluster.url),
      await emptyPostgresDatabase(cluster.url),
    ];
    assert.deepEqual(await Promise.all(urls.map(outcomeOfStart)), ['started', 'started']);
  });

  await context.test('a second owner is told what to grant, and then starts', async () => {
    for (const sql of ['create role second login', 'create database second owner second'])
      await admin.query(sql);
    const theirs = cluster.url.replace('owner@', 'second@').replace(/vhs$/, 'second');
    await admin.query(/grant .*;/.exec(await outcomeOfStart(theirs))![0]);
    assert.equal(await outcomeOfStart(theirs), 'started');
  });

  await context.test(
    'a certificate that is not known names sslrootcert, which then works',
    async () => {
      const data = (await admin.query('show data_directory')).rows[0].data_directory;
      const [key, certificate] = [join(data, 'server.key'), join(scratch, 'root.crt')];
      const request =
        'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1,DNS:localhost';
      execFileSync('openssl', [...request.split(' '), '-keyout', key, '-out', certificate], {
        stdio: 'pipe',
      });
      copyFileSync(certificate, join(data, 'server.crt'));
      chownSync(key, statSync(data).uid, statSync(data).gid);
      chmodSync(key, 0o600);
      for (const sql of ['alter system set ssl = on', 'select pg_reload_conf()'])
        await admin.query(sql);
      assert.match(await outcomeOfStart(`${cluster.url}?sslmode=require`), /sslrootcert=/);
      assert.equal(
        await outcomeOfStart(`${cluster.url}?sslmode=require&sslrootcert=${certificate}`),
        'started',
      );
    },
  );
});
