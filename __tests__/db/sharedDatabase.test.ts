// An operator's database may hold their own things, and its host may have roles and extensions of its own.
import { mkdtempSync, readFileSync, rmSync, statSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { perform } from '../../server/commands/operations';
import { readConfig } from '../../server/config';
import { upgrade } from '../../server/db/backup/automatic';
import { embeddedEngine, startPglite } from '../../server/db/embedded/engine';
import { waysInto } from '../../server/db/open';
import { allCode } from '../../server/db/ownObjects';
import { openPostgres } from '../../server/db/postgres';
import { thisRelease } from '../../server/db/release';
import { addCopies, signUp } from '../support/collectors';
import { emptyPostgresDatabase } from '../support/databases';
import { startTestServer } from '../support/server';

const folder = mkdtempSync(join(tmpdir(), 'vhs-shared-'));
afterAll(() => rmSync(folder, { recursive: true }));

const OWN_THINGS = `create table visits (id int); insert into visits values (1);
  create view visit_count as select count(*) from visits;
  create function stamp() returns trigger language plpgsql as 'begin return new; end';
  create trigger stamp before insert on visits for each row execute function stamp();
  create policy anybody on visits using (true)`;

async function databaseWith(sql: string) {
  const url = process.env.TEST_DATABASE_URL;
  const opened = waysInto(
    url
      ? openPostgres(await emptyPostgresDatabase(url), 2)
      : await embeddedEngine(await startPglite()),
  );
  onTestFinished(opened.close);
  await opened.operator.query(sql);
  function start(version?: string) {
    const release = thisRelease();
    if (version)
      Object.assign(release, { version }).code.push({ name: 'later', sql: `-- ${version}` });
    return upgrade(
      opened.operator,
      { ...readConfig({}), databaseUrl: 'no backup is taken' },
      release,
    );
  }
  return { ...opened, query: opened.operator.query, start };
}

test('the operator’s own things outlast a first start and an upgrade, or else are named', async () => {
  const { query, start } = await databaseWith(OWN_THINGS);
  const theirs = await allCode(query);
  await start();
  await query('create trigger stamp before insert on vcrs for each row execute function stamp()');
  await start('98.0.0');
  expect(await allCode(query)).toEqual(
    expect.arrayContaining([...theirs, 'trigger stamp on public.vcrs']),
  );
  expect([theirs.length, await query('select from pg_default_acl')]).toEqual([4, []]);

  await query('create view my_report as select count(*) from copy_documents');
  const before = await allCode(query);
  await expect(start('99.0.0')).rejects.toThrow(/nothing was changed[^]*my_report/);
  expect(await allCode(query)).toEqual(before);
});

test.each([
  ['create table migrations (id int)', 'migrations'],
  ['create table users (id int)', 'users'],
  ['create function wants_stamp() returns int return 1', 'wants_stamp'],
])('after "%s", the start is refused by that name', async (sql, name) => {
  const { query, start } = await databaseWith(sql);
  await expect(start()).rejects.toThrow(`"${name}"`);
  expect(await query(`select from pg_namespace where nspname = 'private'`)).toEqual([]);
});

test('default privileges give no other role anything, and each start takes back what was given', async () => {
  const role = `public_api_${Date.now()}`;
  const { query, start } = await databaseWith(`create role ${role};
    alter default privileges in schema public grant all on functions to ${role}, public;
    alter default privileges grant all on tables to ${role}; alter default privileges grant all on schemas to ${role};
    create table visits (id int)`);
  const reachable = async () =>
    (
      await query(
        `select relname::text as name from pg_class where relnamespace::regnamespace::text in ('public', 'private')
        and relkind in ('r', 'v') and (has_any_column_privilege($1, oid, 'select, insert, update') or has_table_privilege($1, oid, 'delete, truncate'))
      union all select proname from pg_proc p where pronamespace::regnamespace::text in ('public', 'private')
        and has_function_privilege($1, oid, 'execute') and not exists (select from pg_depend where objid = p.oid and deptype = 'e')
      union all select 'private' where has_schema_privilege($1, 'private', 'usage')`,
        [role],
      )
    ).map(({ name }) => name);
  await start();
  expect(await reachable()).toEqual(['visits']);
  await query(
    `grant select (email) on private.credentials to ${role}; grant all on copies to ${role}; grant execute on function viewer_id to public`,
  );
  await start();
  expect(await reachable()).toEqual(['visits']);
});

test('pg_trgm may be in a schema of its own', async () => {
  const opened = await databaseWith(
    'create schema "Extensions"; create extension pg_trgm schema "Extensions"',
  );
  await opened.start();
  const server = await startTestServer({}, opened);
  const owner = await signUp(server);
  await addCopies(owner, ['The Empire Strikes Back']);
  expect((await owner.get('/movies/search?q=empire strkes bakc')).items).toHaveLength(1);
  await server.close();
});

test('a backup leaves the operator’s own tables out, and one by 0.2.0 that has them still restores', async () => {
  const [from, to] = [await databaseWith(OWN_THINGS), await databaseWith(OWN_THINGS)];
  const file = join(folder, 'backup');
  await from.start();
  await to.start();
  await perform({ name: 'backup', file }, from.operator);
  const lines = gunzipSync(readFileSync(file)).toString();
  expect(lines).not.toContain('visits');
  writeFileSync(file, gzipSync(lines.replace(/end\n$/, 'public.visits\t[{"id": 2}]\nend\n')));
  expect(await perform({ name: 'restore', file }, to.operator)).toMatch(
    /public.visits is not this server’s[^]*Restored/,
  );
  expect(await to.query('table visit_count')).toEqual([{ count: 1 }]);
});

test('a dump that was restored with no privileges gets them again at the next start', async () => {
  const opened = await databaseWith('select');
  await opened.start();
  await opened.query(`revoke all on all tables in schema public from vhs_app;
    revoke all on all functions in schema public from vhs_app`);
  await opened.start();
  const server = await startTestServer({}, opened);
  expect(await addCopies(await signUp(server), ['Krull'])).toHaveLength(1);
  await server.close();
});

test('the operator’s own column is named when a restore passes over it, and their key when it holds an account', async () => {
  const [from, to] = [await databaseWith('select'), await databaseWith('select')];
  await from.start();
  const server = await startTestServer({}, from);
  const member = await signUp(server);
  await from.query(`alter table users add member_no int default 7;
    create table members (user_id uuid references users); insert into members select id from users`);
  await expect(member.delete('/account', { password: member.password })).rejects.toThrow(
    /operator’s own records/,
  );

  const [file, link] = [join(folder, 'members'), join(folder, 'link')];
  writeFileSync(file, '');
  writeFileSync(`${file}.partial`, 'mine');
  symlinkSync(file, link);
  await perform({ name: 'backup', file: link }, from.operator);
  await server.close();
  expect([readFileSync(`${file}.partial`, 'utf8'), statSync(file).mode & 0o777]).toEqual([
    'mine',
    0o600,
  ]);
  expect(await perform({ name: 'restore', file }, to.operator)).toMatch(
    /column public.users.member_no/,
  );
});
