import { expect, onTestFinished, test, vi } from 'vitest';
import { migrate } from '../../server/db/migrate';
import { waysInto } from '../../server/db/open';
import { openPostgres } from '../../server/db/postgres';
import { addCopies, signUp } from '../support/collectors';
import { emptyPostgresDatabase } from '../support/databases';
import { startPooler } from '../support/pooler';
import { startTestServer } from '../support/server';
import { sqlAs } from '../support/serverForFile';

const postgres = process.env.TEST_DATABASE_URL!;

async function shelfWithSecret(server) {
  const [owner, stranger] = [await signUp(server), await signUp(server)];
  const [copy] = await addCopies(owner, ['Krull'], { notes: 'Under the stairs' });
  return { owner, stranger, copy };
}

test.runIf(postgres).each(['transaction', 'session'] as const)(
  'behind a pooler in %s mode, requests keep their row rules',
  async (mode) => {
    const direct = await emptyPostgresDatabase(postgres);
    const pooler = await startPooler(direct, mode);
    const [opened, watcher] = [pooler.url, direct].map((url) => waysInto(openPostgres(url, 4)));
    await opened.operator.transaction(migrate);
    const server = await startTestServer({}, opened);
    onTestFinished(() => server.close().then(opened.close).then(watcher.close).then(pooler.stop));
    const { owner, stranger, copy } = await shelfWithSecret(server);

    const others = `select from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`;
    if (mode === 'transaction') {
      await vi.waitUntil(async () => (await watcher.operator.query(others)).length === 0, 20_000);
    }
    await Promise.all(
      Array.from({ length: 20 }, async () => {
        const { items } = await stranger.get(`/users/${owner.id}/shelf`);
        expect(items).toMatchObject([{ id: copy.id, notes: null }]);
        expect(await sqlAs(server, stranger)`select notes from copy_details`).toEqual([]);
        expect((await owner.patch(`/copies/${copy.id}`, { grade_box: 5 })).notes).toBe(copy.notes);
        // The operator shares those connections, and must not inherit the role.
        expect(await opened.operator.query('select from private.credentials')).toHaveLength(2);
      }),
    );
  },
);

test('a connection that has lost its role serves nothing', async () => {
  const server = await startTestServer({ LOG_LEVEL: 'silent' });
  onTestFinished(server.close);
  const { owner, stranger, copy } = await shelfWithSecret(server);
  await sqlAs(server, stranger)`reset role`;

  for (const path of [`/users/${owner.id}/shelf`, `/movies/${copy.movie.id}`]) {
    expect((await stranger.send('GET', path)).status).toBe(500);
  }
  await expect(sqlAs(server, stranger)`select notes from copy_details`).rejects.toThrow('pooler');
});
