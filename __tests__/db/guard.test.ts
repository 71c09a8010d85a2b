import { expect, test } from 'vitest';
import { addCopies, approvedEdition, signUp, submitEdition } from '../support/collectors';
import { serverForFile, sqlAs } from '../support/serverForFile';

const { server } = await serverForFile();
const [owner, intruder] = [await signUp(server), await signUp(server)];
const as = sqlAs(server, intruder);
const DENIED = { code: '42501' };
const names = async (sql: string) => (await server.operator.query(sql)).map((row) => row.name);

test('every table, view and function is guarded', async () => {
  const ours = `::regnamespace::text in ('public', 'private')`;
  const functions = `select proname as name from pg_proc p where pronamespace${ours}
    and not exists (select from pg_depend where objid = p.oid and deptype = 'e')`;
  expect((await names(functions)).length).toBeGreaterThan(50);
  for (const unguarded of [
    `select relname as name from pg_class where relnamespace${ours} and relkind = 'r' and not relrowsecurity`,
    `select relname as name from pg_class where relnamespace${ours} and relkind in ('v', 'm') and coalesce(reloptions::text, '') !~ 'security_invoker=true'`,
    `select relname as name from pg_class where relnamespace${ours} and relkind = 'r' and has_table_privilege('vhs_app', oid, 'insert, update, truncate')`,
    `${functions} and prosecdef and coalesce(proconfig::text, '') !~ 'search_path=public, pg_temp'`,
    `${functions} and has_function_privilege('public', oid, 'execute')`,
    `${functions} and pronamespace = 'private'::regnamespace and has_function_privilege('vhs_app', oid, 'execute')`,
    `select rolname as name from pg_roles where rolname = 'vhs_app' and (rolsuper or rolbypassrls or has_schema_privilege(oid, 'private', 'usage'))`,
  ]) {
    expect(await names(unguarded), unguarded).toEqual([]);
  }
  expect(await as`select current_user`).toEqual([{ current_user: 'vhs_app' }]);
});

test('secrets and flags are out of reach', async () => {
  const { id } = await submitEdition(intruder);
  await expect(as`select email from private.credentials`).rejects.toMatchObject(DENIED);
  await expect(as`select token_hash from private.sessions`).rejects.toMatchObject(DENIED);
  await expect(as`select created_by from movies`).rejects.toMatchObject(DENIED);
  await expect(as`update users set is_moderator = true`).rejects.toMatchObject(DENIED);
  await expect(as`update editions set status = 'approved' where id = ${id}`).rejects.toMatchObject(
    DENIED,
  );
  await expect(
    as`insert into friendships (requester_id, addressee_id, status) values (${owner.id}, ${intruder.id}, 'accepted')`,
  ).rejects.toMatchObject(DENIED);
  expect(await as`select begin_attempt(${owner.email}, 'here', 'sign-in') as hash`).toEqual([
    { hash: null },
  ]);
});

test('another’s rows cannot be written, or pointed at when hidden', async () => {
  const [copy, deleted] = await addCopies(owner, ['Krull', 'Tron']);
  await owner.delete(`/copies/${deleted.id}`);
  const pending = await submitEdition(owner);
  await owner.post('/vcrs', { brand: 'JVC' });
  await owner.put('/movies/111/review', { rating: 5 });
  const before = await owner.get('/account/export.json');

  await expect(as`update copies set grade_box = 1`).rejects.toMatchObject(DENIED);
  await expect(as`delete from copies`).rejects.toMatchObject(DENIED);
  await as`select erase_deleted(${[deleted.id]}), restore_copy(${deleted.id})`;
  await expect(as`select undo_step(${before.history[0].change_id})`).rejects.toMatchObject({
    code: 'VH404',
  });
  expect(
    await as`select id from changes union all select copy_id from copy_changes
    union all select id from deleted_documents(${[deleted.id]})`,
  ).toEqual([]);
  await as`update reviews set rating = 1`;
  await as`delete from vcrs`;
  await as`update users set shelf_public = false`;
  await expect(
    as`insert into copy_details (copy_id, notes) values (${copy.id}, 'Mine')`,
  ).rejects.toMatchObject(DENIED);
  await expect(
    as`insert into copies (owner_id, movie_id) values (${owner.id}, ${copy.movie.id})`,
  ).rejects.toMatchObject(DENIED);
  await expect(
    as`select add_copy(gen_random_uuid(), ${{ movie_id: pending.movie_id, edition_id: pending.id }})`,
  ).rejects.toMatchObject(DENIED);
  await expect(
    as`insert into editions (movie_id) values (${pending.movie_id})`,
  ).rejects.toMatchObject(DENIED);
  await expect(
    as`insert into reviews (movie_id, rating) values (${pending.movie_id}, 1)`,
  ).rejects.toMatchObject(DENIED);
  await expect(
    as`select edit_edition(${pending.id}, '{"big_box": true}', null)`,
  ).rejects.toMatchObject({
    code: 'VH403',
  });
  expect(await owner.get('/account/export.json')).toEqual(before);
});

test('a suggestion passes an edition’s own rules, and touches only the listed fields', async () => {
  const { id, version } = await approvedEdition(server, owner);
  const suggest = (changes: object) =>
    as`insert into suggestions (target_type, target_id, proposed_changes, reason) values ('edition', ${id}, ${changes}, 'It is on the box.')`;
  await expect(suggest({ status: 'rejected' })).rejects.toMatchObject({ code: 'VH400' });
  await expect(suggest({ barcode: 'abc' })).rejects.toMatchObject({ code: '23514' });
  await suggest({ barcode: '12345678' });
  expect(await owner.get(`/editions/${id}`)).toMatchObject({ barcode: null, version });
});

test('a transaction inside another throws, and one that has ended cannot be used', async () => {
  await expect(server.database.transaction(null, () => as`select`)).rejects.toThrow('already open');
  const ended = await server.database.transaction(null, async (db) => ({ db }));
  await expect(ended.db.selectFrom('users').selectAll().execute()).rejects.toThrow('has ended');
});
