// A function that runs as the tables' owner is bound by no row rule, so each is tried here.
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { hashSecret } from '../../server/features/accounts/tokens';
import {
  addCopies,
  approvedEdition,
  signUp,
  signUpModerator,
  submitEdition,
} from '../support/collectors';
import { previewOf } from '../support/importing';
import { serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();
const [victim, moderator, blocked, suspended] = [
  await signUp(server),
  await signUpModerator(server),
  await signUp(server),
  await signUpModerator(server),
];

const [copy, deleted] = await addCopies(victim, ['Secret title', 'Secret deleted'], {
  notes: 'Secret note',
});
await victim.delete(`/copies/${deleted.id}`);
await victim.delete(`/movies/${deleted.movie.id}`);
await victim.put('/top10', { copy_ids: [copy.id] });
const pending = await submitEdition(victim, {
  title: 'Secret pending',
  distributor: 'Secret label',
  also_contains: 'Secret too',
});
const approved = await approvedEdition(server, moderator);
const suggestion = await victim.post('/suggestions', {
  target_type: 'edition',
  target_id: approved.id,
  proposed_changes: { big_box: true },
  reason: 'It is on the box.',
});
const review = await victim.put('/movies/111/review', { rating: 9 });
const report = await victim.post('/reports', {
  target_type: 'edition',
  target_id: approved.id,
  reason: 'Secret reason',
});
const { id: importId } = await previewOf(server.url, victim, 'Title\nSecret row');
const rejected = await submitEdition(victim, { title: 'Secret rejected' });
const { decision_id } = await moderator.post(`/moderation/editions/${rejected.id}/reject`, {
  version: 1,
  note: 'Secret verdict',
});
const [change] = await victim.all('/changes');
await victim.patch('/me', { shelf_public: false });
await victim.post('/blocks', { user_id: blocked.id });
await server.operator.query(`select private.suspend($1, 'Spam')`, [suspended.id]);

const IDS = [
  victim,
  copy,
  copy.movie,
  deleted,
  deleted.movie,
  pending,
  approved,
  suggestion,
  review,
  report,
  change,
]
  .map(({ id }) => id)
  .concat(importId, decision_id);

/** Arguments that would do harm, by their names. Any other id is each of the victim's in turn. */
const ARGUMENTS = {
  action: 'edition_retire',
  verdict: 'approved',
  kind: 'edit',
  field: 'distributor',
  seen: null,
  wanted: 'none',
  twin: null,
  kept: null,
  words: 'secret:*',
  start: 'secret',
  film_id: 111,
  address_key: victim.email,
  fields: JSON.stringify({ movie_id: copy.movie.id }),
  edits: JSON.stringify([{ ids: [copy.id], patch: { notes: 'Mine' } }]),
  titles: JSON.stringify([{ id: randomUUID(), title: 'Mine', keys: {} }]),
  'film jsonb': JSON.stringify({ tmdb_id: 111, title: 'Mine', overview: '', other_titles: [] }),
};
const BY_TYPE = {
  text: 'Secret title',
  'text[]': ['secret', 'secrettitle'],
  integer: 1,
  'integer[]': [111],
  boolean: false,
  jsonb: '{}',
  json: '[]',
  'timestamp with time zone': 'infinity',
};

/** What each viewer may change: their own things, and TMDB's films in the cache. */
const OWN =
  'begin_attempt block_user delete_account_step change_password cache_tmdb_movie forget_tmdb_details'.split(
    ' ',
  );
const MAY_WRITE = {
  'signed out': ['begin_attempt'],
  suspended: OWN,
  blocked: [...OWN, 'add_titles'],
};

const functions = await server.operator.query<{ name: string; args: [string, string][] }>(`
  select proname as name, array(
    select json_build_array(proargnames[place], type::regtype) from unnest(proargtypes) with ordinality as argument (type, place)
  ) as args
  from pg_proc where prosecdef and has_function_privilege('vhs_app', oid, 'execute') order by name`);
const tables = await server.operator.query(`select oid::regclass as name from pg_class
  where relkind = 'r' and relnamespace::regnamespace::text in ('public', 'private') and relname <> 'schema_code'`);
const everything = `select ${tables.map(({ name }) => `(select sum(hashtext(t::text)) from ${name} t) as "${name}"`).join()}`;

function valueFor([name, type]: [string, string], id: string) {
  for (const key of [`${name} ${type}`, name]) if (key in ARGUMENTS) return ARGUMENTS[key];
  return { uuid: id, 'uuid[]': [id], ...BY_TYPE }[type];
}

test.each([
  ['signed out', null],
  ['suspended', suspended],
  ['blocked', blocked],
])('none shows or changes anything of another’s for a viewer who is %s', async (who, viewer) => {
  const [leaking, writing] = [new Set(), new Set()];
  let answered = 0;
  await server.operator.transaction(async (query) => {
    const stored = async () => JSON.stringify(await query(everything));
    const before = await stored();
    for (const { name, args } of functions) {
      for (const id of args.some(([, type]) => type.startsWith('uuid')) ? IDS : ['']) {
        await query(`savepoint trial; set local row_security = on; set local role vhs_app`);
        await query('select enter_session($1)', [viewer && hashSecret(viewer.token)]);
        const call = `select ${name}(${args.map(([, type], at) => `$${at + 1}::${type}`).join(', ')})::text as result`;
        const outcome = await query(
          call,
          args.map((arg) => valueFor(arg, id)),
        ).then(
          async (rows) => {
            answered++;
            await query('set local role none');
            if ((await stored()) !== before) writing.add(name);
            return JSON.stringify(rows);
          },
          (error) => error.message,
        );
        if (new RegExp(`Secret|argon2|${victim.email}`).test(outcome)) leaking.add(name);
        await query('rollback to trial; release trial');
      }
    }
  });
  expect(answered).toBeGreaterThan(150);
  // Signing in needs the hash that the password is checked against.
  expect([...leaking]).toEqual(viewer ? [] : ['begin_attempt']);
  expect([...writing].filter((name) => !MAY_WRITE[who].includes(name))).toEqual([]);
});
