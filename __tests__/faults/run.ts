// Does its worst to the built server. `--short` is the form that `npm test` runs.
import assert from 'node:assert/strict';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { programs, startCluster } from '../../scripts/postgresCluster';
import { apiClient, signUp } from '../support/collectors';
import { previewOf } from '../support/importing';
import { runCommand } from '../support/serverProcess';
import { createWriter, crowd } from './load';
import './syncing';

const isShort = process.argv.includes('--short');
const [ROUNDS, CROWD, SECONDS] = isShort ? [3, 20, 2] : [50, 100, 60];
const FAULTY_DISK = ['--import', './__tests__/faults/faultyDisk.js'];

// Longer than a socket's path may be.
const scratch = mkdtempSync(join(tmpdir(), `vhs-faults-${'x'.repeat(100)}`));
const DATA_DIR = join(scratch, 'data');
const started: ReturnType<typeof runCommand>[] = [];
function run(args: string[], settings = {}, nodeArgs: string[] = []) {
  started.push(runCommand(args, { DATA_DIR, ...settings }, nodeArgs));
  return started.at(-1)!;
}
const serve = (settings = {}, nodeArgs: string[] = []) => run(['serve'], settings, nodeArgs);

async function until(isTrue: () => unknown) {
  for (let tries = 0; !(await isTrue()); tries++) {
    assert(tries < 12_000, 'waited a minute');
    await setTimeout(5);
  }
}

after(async () => {
  await Promise.all(started.map((each) => each.stop('SIGKILL')));
  rmSync(scratch, { recursive: true });
});

test('a kill during the first start, and another during migration, leave a folder that opens', async () => {
  const first = serve();
  await until(() => existsSync(join(DATA_DIR, 'database.new/PG_VERSION')));
  await first.stop('SIGKILL');
  assert(!existsSync(join(DATA_DIR, 'database')));

  // Nothing but a migration makes the files of new tables.
  const tableFiles = () => readdirSync(join(DATA_DIR, 'database/base'), { recursive: true }).length;
  const second = serve();
  await until(() => existsSync(join(DATA_DIR, 'database')));
  const before = tableFiles();
  await until(() => tableFiles() > before + 20);
  assert.doesNotMatch((await second.stop('SIGKILL')).output, /is at/);

  const third = serve();
  await signUp({ url: await third.ready });
  await third.stop();
});

test(`no acknowledged write is lost in ${ROUNDS} rounds of kill -9 under load`, async (context) => {
  let server = serve();
  const writer = await createWriter(await server.ready);
  for (let round = 0; round < ROUNDS; round++) {
    const target = writer.acknowledged.length + 10 + ((round * 37) % 90);
    const stop = writer.start(await server.ready);
    await until(() => writer.acknowledged.length >= target);
    await server.stop('SIGKILL');
    await stop();
    server = serve();
  }
  await writer.assertNothingLost(await server.ready);
  await server.stop();
  context.diagnostic(`${writer.acknowledged.length} acknowledged writes`);
});

test('each commit calls fsync, and on a failing disk nothing is acknowledged or lost', async () => {
  const [FSYNC_LOG, DISK_FULL_MARKER] = [join(scratch, 'fsyncs'), join(scratch, 'full')];
  const server = serve({ FSYNC_LOG, DISK_FULL_MARKER }, FAULTY_DISK);
  const writer = await createWriter(await server.ready);
  for (let count = 0; count < 5; count++) {
    const before = statSync(FSYNC_LOG).size;
    await writer.addOne(await server.ready);
    assert(statSync(FSYNC_LOG).size > before);
  }

  writeFileSync(DISK_FULL_MARKER, '');
  await assert.rejects(writer.addOne(await server.ready));
  const { status, output } = await server.ended;
  assert.equal(status, 1);
  assert.match(output, /free space/);
  const again = serve();
  await writer.assertNothingLost(await again.ready);
  await again.stop();
});

test('a second server is turned away, commands reach the first, and shutdown finishes a request', async () => {
  const server = serve({ LOG_LEVEL: 'info' });
  const url = await server.ready;
  const { username, email, token, get } = await signUp({ url });
  const second = await serve().ended;
  assert.equal(second.status, 1);
  assert.match(second.output, /already using/);

  await run(['moderator', 'add', username]).ended;
  assert.equal((await get('/me')).is_moderator, true);
  const file = join(scratch, 'live.vhsbackup');
  assert.equal((await run(['backup', file]).ended).status, 0);
  assert.deepEqual(
    [DATA_DIR, file].map((path) => statSync(path).mode & 0o777),
    [0o700, 0o600],
  );
  await get('/movies/search?q=secretterm');

  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const slow = request(`${url}/vcrs`, { method: 'POST', headers });
  const answered = new Promise((resolve) =>
    slow.on('response', (reply) => resolve(reply.statusCode)),
  );
  slow.write('{"brand":');
  await until(() => server.output().includes('"/vcrs"'));
  const stopping = server.stop();
  await until(() =>
    apiClient(url)
      .get('/health')
      .then(
        () => false,
        () => true,
      ),
  );
  slow.end('"JVC"}');
  assert.deepEqual([await answered, (await stopping).status], [200, 0]);
  for (const secret of [token, email, 'secretterm']) assert(!server.output().includes(secret));

  const moved = { DATA_DIR: join(scratch, 'moved') };
  assert.equal((await run(['restore', file], moved).ended).status, 0);
  assert.equal((await run(['moderator', 'list'], moved).ended).output.trim(), username);
});

test('on a full disk, a first start and a later one both name the cause', async () => {
  const DISK_FULL_MARKER = join(scratch, 'full');
  writeFileSync(DISK_FULL_MARKER, '');
  for (const folder of [join(scratch, 'first start'), DATA_DIR]) {
    const { status, output } = await serve({ DISK_FULL_MARKER, DATA_DIR: folder }, FAULTY_DISK)
      .ended;
    assert.equal(status, 1);
    assert.match(output, /free space/);
    assert.doesNotMatch(output, /^\s+at /m);
  }
});

test('a command with a mistyped DATA_DIR says so, and touches nothing', async () => {
  const [existing, missing] = [join(scratch, 'photos'), join(scratch, 'nowhere')];
  mkdirSync(existing, { mode: 0o755 });
  for (const args of [
    ['backup', join(scratch, 'never')],
    ['moderator', 'list'],
  ]) {
    for (const folder of [existing, missing]) {
      assert.match((await run(args, { DATA_DIR: folder }).ended).output, /no data here/);
    }
  }
  assert.deepEqual(
    [readdirSync(existing), statSync(existing).mode & 0o777, existsSync(missing)],
    [[], 0o755, false],
  );
});

test('a folder from another PostgreSQL major is refused untouched, and bad settings are named', async () => {
  const marker = join(DATA_DIR, 'database/PG_VERSION');
  const [major, control] = [
    readFileSync(marker),
    () => readFileSync(join(DATA_DIR, 'database/global/pg_control')),
  ];
  const before = control();
  writeFileSync(marker, '12\n');
  assert.match((await serve().ended).output, /PostgreSQL 12.*vhs-tracker backup/);
  assert.deepEqual(control(), before);
  writeFileSync(marker, major);
  assert.deepEqual(await serve({ PORT: 'eighty' }).ended, {
    status: 1,
    output: 'PORT must be a whole number from 0 to 65535.\n',
  });
});

test(`${CROWD} users at once never see one another’s private data, on the embedded database`, async (context) => {
  const server = serve();
  context.diagnostic(`${await crowd([await server.ready], CROWD, SECONDS)} replies checked`);
  await server.stop();
});

const skip = !programs && isShort && 'PostgreSQL is not installed';
test(
  'two processes migrate at once, survive a crash of PostgreSQL, and keep users apart',
  { skip },
  async (context) => {
    const cluster = await startCluster();
    context.after(cluster.remove);
    const servers = [1, 2].map(() => serve({ DATABASE_URL: cluster.url }));
    const urls = await Promise.all(servers.map((server) => server.ready));
    const writer = await createWriter(urls[0]);
    const stop = writer.start(...urls);
    for (const mode of ['immediate', 'fast']) {
      const target = writer.acknowledged.length + 100;
      await until(() => writer.acknowledged.length >= target);
      cluster.restart(mode);
    }
    await stop();
    for (const url of urls) {
      await until(() =>
        writer.addOne(url).then(
          () => true,
          () => false,
        ),
      );
      await writer.assertNothingLost(url);
    }
    context.diagnostic(`${await crowd(urls, CROWD, SECONDS)} replies checked`);
    await Promise.all(servers.map((server) => server.stop()));
  },
);
test(
  'the largest account that is allowed exports under a 512 MB heap',
  { skip: isShort },
  async () => {
    const server = serve({ DATA_DIR: join(scratch, 'largest') }, ['--max-old-space-size=512']);
    const url = await server.ready;
    const owner = await signUp({ url });
    // One wide character doubles the memory of a whole string.
    const notes = `録${'a'.repeat(1800)}`;
    let movie_id;
    for (let batch = 0; batch < 5; batch++) {
      const rows = Array.from({ length: 200 }, (_, n) => `Tape ${batch * 200 + n},100,"${notes}"`);
      const { id } = await previewOf(url, owner, `Title,Quantity,Notes\n${rows.join('\n')}`);
      await owner.post(`/imports/${id}/commit`);
      movie_id ??= (await owner.get('/shelf?limit=1')).items[0].movie.id;
    }
    assert.equal((await owner.send('POST', '/copies', { movie_id })).status, 413);
    assert.equal((await owner.get('/account/export.json')).copies.length, 100_000);
    assert.equal((await owner.get('/shelf/export.csv')).split('\n').length, 100_002);
    await server.stop();
  },
);
