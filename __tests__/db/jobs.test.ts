import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readConfig } from '../../server/config';
import { jobsFor } from '../../server/jobs/jobs';
import { runDueJobs } from '../../server/jobs/scheduler';
import { addCopies, apiClient, signUp } from '../support/collectors';
import { previewOf } from '../support/importing';
import { serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();
const { operator } = server;
const never = new AbortController().signal;
const newLog = () => ({ warn: vi.fn(), error: vi.fn() });
const pass = (interval: string) =>
  operator.query('update private.job_runs set started_at = started_at - $1::interval', [interval]);

function embeddedJobs() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'vhs-jobs-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const jobs = jobsFor(readConfig({ DATA_DIR }), operator, server.app.tmdb);
  return { jobs, backups: () => readdirSync(join(DATA_DIR, 'backups')) };
}

test.skipIf(process.env.TEST_DATABASE_URL)(
  'every scheduled job runs without an error',
  async () => {
    const { jobs, backups } = embeddedJobs();
    for (const job of jobs) await job.run(never);
    expect(backups()).toEqual([expect.stringContaining('daily')]);
  },
);

test('a job that is due runs in only one process, and not again until its time', async () => {
  const jobs = [
    { name: 'count', every: '1 hour', retryAfter: '1 minute', run: vi.fn(async () => {}) },
  ];
  await Promise.all([1, 2, 3].map(() => runDueJobs(operator, jobs, newLog(), never)));
  await pass('59 minutes');
  await runDueJobs(operator, jobs, newLog(), never);
  expect(jobs[0].run).toHaveBeenCalledOnce();
});

test('a daily backup that was killed or failed runs again soon, and the log says so', async () => {
  const { jobs, backups } = embeddedJobs();
  const [backup, log] = [jobs.find(({ name }) => name === 'backup')!, newLog()];
  // A killed run has made its claim, and never comes back.
  await new Promise((started) => {
    void runDueJobs(
      operator,
      [{ ...backup, run: () => new Promise(() => started(null)) }],
      log,
      never,
    );
  });
  await pass('1 minute');
  await runDueJobs(
    operator,
    [{ ...backup, run: () => Promise.reject(new Error('Full')) }],
    log,
    never,
  );
  expect(log.warn).toHaveBeenCalledWith(expect.stringContaining('did not finish'));
  expect(log.error).toHaveBeenCalledWith(expect.stringContaining('Full'));
  await pass('2 minutes');
  await runDueJobs(operator, [backup], log, never);
  expect(backups()).toHaveLength(1);
});

test('pruning deletes what has expired, and keeps what is a little younger', async () => {
  for (const { email, ...user } of [await signUp(server, 'old'), await signUp(server, 'young')]) {
    const [gone] = await addCopies(user, ['Deleted', 'Kept']);
    await user.delete(`/copies/${gone.id}`);
    await user.post(`/imports/${(await previewOf(server.url, user, 'Title\nFinished')).id}/commit`);
    await previewOf(server.url, user, 'Title\nUnfinished');
    await apiClient(server.url).send('POST', '/auth/login', { email, password: 'wrong' });
  }
  const [old] = await operator.query(`select id from users where username like 'old%'`);
  const LIFETIMES = [
    ['private.sessions', 'last_used_at', '90 days', 'user_id = $1'],
    ['deleted_copies', 'deleted_at', '61 days', 'owner_id = $1'],
    ['imports', 'created_at', '7 days', 'owner_id = $1'],
    [
      'private.sign_in_attempts',
      'made_at',
      '15 minutes',
      'email_hash = (select private.digest(email_key) from private.credentials where user_id = $1)',
    ],
  ];
  for (const [table, column, lifetime, isOld] of LIFETIMES) {
    await operator.query(
      `update ${table} set ${column} = now() - interval '${lifetime}' * case when ${isOld} then 1.01 else 0.95 end`,
      [old.id],
    );
  }
  await operator.query('select private.prune()');

  const left = {};
  for (const [table, , , isOld] of LIFETIMES) {
    const rows = await operator.query(`select ${isOld} as is_old from ${table} order by 1`, [
      old.id,
    ]);
    left[table] = rows.map(({ is_old }) => (is_old ? 'old' : 'young'));
  }
  expect(left).toEqual({
    'private.sessions': ['young'],
    deleted_copies: ['young'],
    // The old one that stays is finished, and can still be undone.
    imports: ['young', 'young', 'old'],
    'private.sign_in_attempts': ['young'],
  });
  expect(await operator.query('select from copies')).toHaveLength(4);
});
