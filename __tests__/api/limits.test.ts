import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { ownTables } from '../../server/db/migrate';
import { perform } from '../../server/commands/operations';
import { thisRelease } from '../../server/db/release';
import { applyCode, removeCode } from '../../server/db/schemaCode';
import { LIMITS } from '../../src/utils/contract/fields/limits';
import {
  addCopies,
  approvedEdition,
  PASSWORD,
  signUp,
  signUpModerator,
  submitEdition,
} from '../support/collectors';
import { importAll, previewOf } from '../support/importing';
import { startTestServer } from '../support/server';
import { SEEDED, serverForFile } from '../support/serverForFile';

const { server } = await serverForFile({ TMDB_TOKEN: '' });
const strict = await startTestServer(
  { RATE_LIMIT_PER_MINUTE: '100000', SIGN_UP: 'invite' },
  server,
);
afterAll(strict.close);
const { query } = server.operator;
const moderator = await signUpModerator(server);
const lastLine = async (operation) =>
  (await perform(operation, server.operator)).split('\n').at(-1);

async function statusOf(url, payload, { from = '192.0.2.1', token = '', method = 'POST' } = {}) {
  const headers = { 'x-forwarded-for': from, authorization: `Bearer ${token}` };
  return (await strict.app.inject({ method, url, payload, headers })).statusCode;
}
const newcomer = (username, invite_code) => ({
  username,
  email: `${username}@example.com`,
  password: PASSWORD,
  invite_code,
});

test('an invitation works once, outlasts a refusal, and expires', async () => {
  const join = (name, code) => statusOf('/auth/signup', newcomer(name, code));
  const { code } = await moderator.post('/moderation/invitations');
  expect((await (await signUp(server)).send('POST', '/moderation/invitations')).status).toBe(403);
  expect([await join(moderator.username), await join('guest', 'wrong')]).toEqual([403, 403]);
  expect(await join(moderator.username, code)).toBe(409);
  expect((await Promise.all([join('one', code), join('two', code.toLowerCase())])).sort()).toEqual([
    200, 403,
  ]);
  for (const [age, status] of [
    ['169 hours', 403],
    ['167 hours', 200],
  ]) {
    const printed = await lastLine({ name: 'invite' });
    await query('update private.invitations set expires_at = expires_at - $1::interval', [age]);
    expect(await join('late', printed)).toBe(status);
  }
});

test('wrong sign-ins stop only that client’s sign-ins, and only for a while', async () => {
  const { email, token } = await signUp(server);
  const signIn = (password, from) => statusOf('/auth/login', { email, password }, { from });
  const from = '2001:db8::ffff';
  const lockOut = async () => {
    for (let n = 1; n <= 10; n++) expect(await signIn('wrong', `2001:db8::${n}`)).toBe(401);
    expect(await signIn(PASSWORD, from)).toBe(429);
  };
  await lockOut();
  expect(await signIn(PASSWORD, '2001:db8:0:1::1')).toBe(200);
  expect(
    await statusOf(
      '/account/password',
      { current_password: 'x', password: PASSWORD },
      { from, token },
    ),
  ).toBe(403);
  expect(await statusOf('/account', { password: 'x' }, { from, token, method: 'DELETE' })).toBe(
    403,
  );
  await query(`update private.sign_in_attempts set made_at = made_at - interval '16 minutes'`);
  await lockOut();
  for (const [age, status] of [
    ['25 hours', 401],
    ['23 hours', 200],
  ]) {
    const code = await lastLine({ name: 'user', act: 'reset password', who: email });
    await query(
      'update private.credentials set reset_code_expires_at = reset_code_expires_at - $1::interval',
      [age],
    );
    expect(await statusOf('/auth/reset', { email, code, password: PASSWORD }, { from })).toBe(
      status,
    );
  }
});

const nothing = moderator.id.replace(/^.{8}/, '00000000');
test.each([
  ['sign-ups', '/auth/signup', newcomer('prober', 'wrong')],
  [
    'suggestions',
    '/suggestions',
    {
      target_type: 'edition',
      target_id: nothing,
      proposed_changes: { studio: 'x' },
      reason: 'It is on the box.',
    },
  ],
  ['reports', '/reports', { target_type: 'user', target_id: moderator.id, reason: 'Spam' }],
  ['friend requests', '/friends', { user_id: moderator.id }],
])('%s are limited by the hour, refusals included', async (kind, path, body) => {
  const sender = { from: '198.51.100.1', token: (await signUp(server)).token };
  for (let n = 0; n < LIMITS.hourly[kind]; n++)
    expect(await statusOf(path, body, sender)).not.toBe(429);
  expect(await statusOf(path, body, sender)).toBe(429);
  expect(await statusOf(path, body, { token: (await signUp(server)).token })).not.toBe(429);
});

test('each edition of a bulk submission counts towards the hourly limit', async () => {
  const rows = Array.from({ length: LIMITS.hourly.editions }, (_, n) => `Tape ${n % 150},N-${n}`);
  const { collector, shelf } = await importAll(
    server.url,
    await signUp(server),
    `Title,Catalog number\n${rows.join('\n')}`,
  );
  const ids = shelf.map(({ id }) => id);
  while (ids.length > 0)
    expect(
      await statusOf(
        '/copies/submit-editions',
        { copy_ids: ids.splice(0, LIMITS.editionsAtOnce) },
        collector,
      ),
    ).toBe(200);
  expect(await statusOf('/editions', { movie_id: shelf[0].movie.id }, collector)).toBe(429);
});

const use = ({ id }, column, amount) =>
  query(`update private.usage set ${column} = $2 where user_id = $1`, [id, amount]);

test('an account holds 100,000 copies, and one that has more still works', async () => {
  const owner = await signUp(server);
  const [copy] = await addCopies(owner, ['Krull']);
  const add = () => owner.send('POST', '/copies', { movie_id: copy.movie.id });
  await use(owner, 'copies', 99_999);
  const { id } = await previewOf(server.url, owner, 'Title,Quantity\nTremors,2');
  expect((await owner.send('POST', `/imports/${id}/commit`)).body.error.code).toBe(
    'too_many_copies',
  );
  expect((await Promise.all([add(), add()])).map(({ status }) => status).sort()).toEqual([
    200, 413,
  ]);
  await use(owner, 'copies', 150_000);
  await owner.patch(`/copies/${copy.id}`, { grade_box: 5, notes: 'Still mine' });
  await owner.delete(`/copies/${copy.id}`);
  expect(await owner.all('/shelf')).toHaveLength(1);
});

test('stored text has a total, which a quantity cannot multiply past', async () => {
  const owner = await signUp(server);
  const rows = Array.from({ length: 200 }, (_, n) => `Tape ${n},100,${'録'.repeat(5000)}`);
  const { id } = await previewOf(server.url, owner, `Title,Quantity,Notes\n${rows.join('\n')}`);
  expect((await owner.send('POST', `/imports/${id}/commit`)).body.error.code).toBe('too_much_text');

  const [copy] = await addCopies(owner, ['Krull'], { notes: 'a' });
  const write = async (notes) =>
    (await owner.send('PATCH', `/copies/${copy.id}`, { notes })).status;
  await use(owner, 'bytes', 200e6 - 1);
  expect([await write('ab'), await write('abc')]).toEqual([200, 413]);
  await use(owner, 'bytes', 300e6);
  expect([await write('cd'), await write('c')]).toEqual([200, 200]);
  await use(owner, 'bytes', 200e6 - 3000);
  expect(
    await previewOf(server.url, owner, `Title,Notes\nTremors,${'a'.repeat(2000)}`),
  ).toMatchObject({
    status: 'failed',
    warning: expect.stringContaining('200 MB'),
  });
});

test('the running count of what an account stores equals a fresh one', async () => {
  const owner = await signUp(server);
  const own = async (edition, notes) =>
    owner.post('/copies', { edition_id: edition.id, notes }).then(() => edition);
  const steps = [
    (notes) => addCopies(owner, ['Krull'], { notes }),
    (notes) =>
      addCopies(owner, ['Krull'], { notes }).then(([{ id }]) => owner.delete(`/copies/${id}`)),
    (notes) => owner.post('/vcrs', { brand: 'JVC', notes }),
    (notes) => previewOf(server.url, owner, `Title,Notes\nCritters,${notes}`),
    (notes) =>
      importAll(server.url, owner, `Title,Notes\nGhoulies,${notes}`).then(({ done }) =>
        owner.delete(`/imports/${done.id}`),
      ),
    async (notes) => owner.delete(`/editions/${(await own(await submitEdition(owner), notes)).id}`),
    async (notes) =>
      owner.patch(`/editions/${(await submitEdition(owner)).id}`, { extra_notes: notes }),
    async (notes) =>
      moderator.post(
        `/moderation/editions/${(await own(await approvedEdition(server, owner), notes)).id}/retire`,
        { note: 'No' },
      ),
  ];
  for (const [step, notes] of await fc.sample(fc.tuple(fc.constantFrom(...steps), fc.lorem()), {
    ...SEEDED,
    numRuns: 40,
  }))
    await step(notes);
  const counts = () =>
    query('select * from private.usage where user_id = any ($1) and bytes <> 0', [
      [owner.id, moderator.id],
    ]);
  const running = await counts();
  await server.operator.transaction(async (inside) =>
    removeCode(inside, await ownTables(inside, thisRelease())).then(() =>
      applyCode(inside, thisRelease()),
    ),
  );
  expect(await counts()).toEqual(running);
  expect(running).toHaveLength(1);
});

test('a deleted account’s title is pruned once its last use has gone', async () => {
  const owner = await signUp(server);
  const { id, movie_id } = await submitEdition(owner);
  await owner.delete('/account', { password: PASSWORD });
  const afterPruning = () =>
    query('select private.prune()').then(() =>
      query('select from movies where id = $1', [movie_id]),
    );
  expect(await afterPruning()).toHaveLength(1);
  await query('delete from editions where id = $1', [id]);
  expect(await afterPruning()).toHaveLength(0);
});
