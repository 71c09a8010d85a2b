import { expect, onTestFinished, test } from 'vitest';
import { migrate, schemaState } from '../../server/db/migrate';
import { rebuildTitleKeys } from '../../server/db/migrationSteps';
import { type Release, thisRelease } from '../../server/db/release';
import { addCopies, signUp } from '../support/collectors';
import { startTestServer } from '../support/server';

const current = thisRelease();
const withCode = (from: string, to: string, version = current.version): Release => ({
  ...current,
  version,
  code: current.code.map(({ name, sql }) => ({ name, sql: sql.replace(from, to) })),
});
const withMigration = (sql: string, step?): Release => ({
  ...current,
  migrations: [...current.migrations, { name: '999_next.sql', sql, step }],
});

async function running() {
  const server = await startTestServer();
  onTestFinished(server.close);
  const owner = await signUp(server);
  const [copy] = await addCopies(owner, ['The Empire Strikes Back'], { notes: 'Mine' });
  return {
    server,
    owner,
    copy,
    query: server.operator.query,
    upgradeTo: (release: Release) => server.operator.transaction((q) => migrate(q, release)),
  };
}

test('edited code is applied again under a running server, and tables keep all that they had', async () => {
  const { owner, copy, query, upgradeTo } = await running();
  const tableParts = `select count(*) from pg_attrdef union all select count(*) from pg_index`;
  const before = await query(tableParts);
  await owner.put(`/movies/${copy.movie.id}/review`, { rating: 9 });
  const reviews = await owner.get(`/movies/${copy.movie.id}/reviews`);

  const edited = withCode(
    'select r.id, r.movie_id, r.user_id,',
    'select 1 as extra, r.id, r.movie_id, r.user_id,',
  );
  expect(await schemaState(query, edited)).toBe('behind');
  await upgradeTo(edited);
  expect(await query('select extra from review_documents')).toEqual([{ extra: 1 }]);
  expect(await schemaState(query, edited)).toBe('current');
  expect(await query(tableParts)).toEqual(before);
  expect(await owner.get(`/movies/${copy.movie.id}/reviews`)).toEqual(reviews);
  expect(await owner.all('/shelf')).toEqual([copy]);
});

test('requests that overlap an upgrade wait for it, and none fails', async () => {
  const { owner, copy, upgradeTo } = await running();
  let isUpgrading = true;
  const busy = ['/shelf', '/feed', '/me/editions', `/movies/${copy.movie.id}`].map(async (path) => {
    while (isUpgrading) {
      await owner.get(path);
      await owner.patch(`/copies/${copy.id}`, { notes: path });
    }
  });
  const upgrades = async () => {
    for (const days of [91, 92, 93]) await upgradeTo(withCode('90 days', `${days} days`));
  };
  await Promise.all([...busy, upgrades().finally(() => (isUpgrading = false))]);
  expect((await owner.all('/shelf'))[0].notes).toMatch(/^\//);
});

test('code and grants that a release no longer has are gone', async () => {
  const { query, upgradeTo } = await running();
  const extra = `create function extra() returns int return 1; grant update (is_moderator) on users to vhs_app`;
  const remains = `select to_regproc('extra') is not null as function,
    has_column_privilege('vhs_app', 'users', 'is_moderator', 'update') as grant`;
  await upgradeTo({ ...current, code: [...current.code, { name: 'extra', sql: extra }] });
  expect(await query(remains)).toEqual([{ function: true, grant: true }]);
  await upgradeTo({ ...current, version: '99.0.0' });
  expect(await query(remains)).toEqual([{ function: false, grant: false }]);
});

test('an older process never puts older code back', async () => {
  const { upgradeTo } = await running();
  await upgradeTo(withCode('90 days', '91 days'));
  await expect(upgradeTo(current)).rejects.toThrow('newer release');
  await upgradeTo(withCode('90 days', '92 days', '98.10.0'));
  await expect(upgradeTo(withCode('90 days', '93 days', '98.9.0'))).rejects.toThrow(
    'newer release',
  );
});

test('a migration that was edited after it was applied is refused by name', async () => {
  const { upgradeTo } = await running();
  await upgradeTo(withMigration('create table one ()'));
  await expect(upgradeTo(withMigration('create table other ()'))).rejects.toThrow('999_next.sql');
  await expect(upgradeTo(current)).rejects.toThrow('newer release');
});

test('a migration or code that fails changes nothing', async () => {
  const { owner, copy, query, upgradeTo } = await running();
  const failing = async () => Promise.reject(new Error('Halfway'));
  await expect(upgradeTo(withMigration('delete from copies', failing))).rejects.toThrow('Halfway');
  await expect(upgradeTo(withCode('from feed_events f,', 'from nowhere f,'))).rejects.toThrow(
    'nowhere',
  );
  expect(await schemaState(query)).toBe('current');
  expect(await owner.all('/shelf')).toEqual([copy]);
});

test('a migration can run TypeScript, and its backfill fires no trigger', async () => {
  const { owner, copy, upgradeTo } = await running();
  const backfill = `update movies set title = 'Return of the Jedi'; update copies set grade_box = 3`;
  await upgradeTo(withMigration(backfill, rebuildTitleKeys));
  expect((await owner.get('/movies/search?q=jedi')).items).toMatchObject([{ id: copy.movie.id }]);
  expect((await owner.get('/movies/search?q=empire')).items).toEqual([]);
  expect(await owner.all('/shelf')).toMatchObject([{ grade_box: 3, updated_at: copy.updated_at }]);
});

test('migrations hold no code but what the tables themselves need', () => {
  const made = current.migrations.flatMap(
    ({ sql }) =>
      sql.match(/^(create (or replace )?(function|view|policy|trigger)|grant) \S+/gm) ?? [],
  );
  expect(made).toEqual(['create function viewer_id()', 'create function match_key(value']);
});
