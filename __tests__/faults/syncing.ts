// What a device is told about its shelf, across a crash and across two server processes.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { programs, startCluster } from '../../scripts/postgresCluster';
import { applyChanges } from '../../src/utils/shelf/applyChanges';
import { addCopies, apiClient, signUp, submitEdition } from '../support/collectors';
import { runCommand } from '../support/serverProcess';

test('a device that synced after a refused write still hears of an edit made after a kill', async (context) => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'vhs-sync-'));
  let server = runCommand(['serve'], { DATA_DIR });
  context.after(() => server.stop().then(() => rmSync(DATA_DIR, { recursive: true })));
  const url = await server.ready;
  const [owner, other] = [await signUp({ url }), await signUp({ url })];
  const [copy] = await addCopies(owner, ['Krull']);
  for (let count = 0; count < 5; count++) {
    assert.equal((await owner.send('PATCH', '/me', { username: other.username })).status, 409);
  }
  const { sync_token } = await owner.get('/shelf');
  await server.stop('SIGKILL');

  server = runCommand(['serve'], { DATA_DIR });
  const device = apiClient(await server.ready, owner.token);
  const edited = await device.patch(`/copies/${copy.id}`, { grade_box: 4 });
  await addCopies(await signUp({ url: await server.ready }), ['Alien', 'Tron', 'Jaws']);
  assert.deepEqual((await device.get(`/shelf/changes?since=${sync_token}`)).changed, [edited]);
});

test('two processes on one PostgreSQL', { skip: !programs }, async (context) => {
  const cluster = await startCluster(['fsync=off']);
  const settings = { DATABASE_URL: cluster.url };
  const servers = [1, 2].map(() => runCommand(['serve'], settings));
  context.after(() => Promise.all(servers.map((server) => server.stop())).then(cluster.remove));
  const urls = await Promise.all(servers.map((server) => server.ready));
  const owner = await signUp({ url: urls[0] });
  const devices = urls.map((url) => apiClient(url, owner.token));

  await context.test('a shelf stays in sync while both write and either answers', async () => {
    let { items: copies, sync_token: token } = await owner.get('/shelf');
    async function catchUp(device) {
      const reply = await device.get(`/shelf/changes?since=${token}`);
      copies = applyChanges(copies, reply.changed, reply.deleted_ids);
      token = reply.sync_token;
    }
    const [shared] = await addCopies(owner, ['Shared']);
    for (let round = 0; round < 25; round++) {
      const writes = Promise.all(
        devices.map(async (device) => {
          const [kept, dropped] = await addCopies(device, ['Kept', 'Dropped']);
          await device.patch(`/copies/${shared.id}`, { notes: kept.id });
          await device.delete(`/copies/${dropped.id}`);
        }),
      );
      for (const device of [...devices, ...devices]) await catchUp(device);
      await writes;
    }
    await catchUp(devices[1]);
    assert.equal(copies.length, 51);
    assert.deepEqual(copies, await owner.all('/shelf'));
  });

  await context.test('of two moderators on one edition, exactly one decides', async () => {
    const moderators = await Promise.all(urls.map((url) => signUp({ url })));
    for (const { username } of moderators)
      await runCommand(['moderator', 'add', username], settings).ended;
    const VERDICTS = ['approved', 'rejected'];
    for (let round = 0; round < 20; round++) {
      const { id, version } = await submitEdition(owner);
      const replies = await Promise.all(
        ['approve', 'reject'].map((action, at) =>
          moderators[at].send('POST', `/moderation/editions/${id}/${action}`, {
            version,
            note: 'No',
          }),
        ),
      );
      const statuses = replies.map(({ status }) => status);
      assert.deepEqual([...statuses].sort(), [200, 409]);
      assert.equal((await owner.get(`/editions/${id}`)).status, VERDICTS[statuses.indexOf(200)]);
    }
  });
});
