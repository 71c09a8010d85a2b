import { expect, onTestFinished, test } from 'vitest';
import { perform } from '../../server/commands/operations';
import { DEFAULT_TEXTS } from '../../src/utils/contract/api/notices';
import {
  addCopies,
  apiClient,
  approvedEdition,
  befriend,
  PASSWORD,
  signUp,
  signUpModerator,
  submitEdition,
} from '../support/collectors';
import { startTestServer } from '../support/server';
import { serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();
const anybody = apiClient(server.url);
const logIn = (email: string, password: string, client = anybody) =>
  client.send('POST', '/auth/login', { email, password });

test('usernames and addresses are unique in any letter case', async () => {
  const { username, email } = await signUp(server);
  const attempt = (fields: object) =>
    anybody.send('POST', '/auth/signup', {
      username: 'unused',
      email: 'unused@example.com',
      password: PASSWORD,
      ...fields,
    });
  expect(await attempt({ username: username.toUpperCase() })).toMatchObject({
    status: 409,
    body: { error: { code: 'username_taken' } },
  });
  expect(await attempt({ email: email.toUpperCase() })).toMatchObject({
    status: 409,
    body: { error: { code: 'email_taken' } },
  });
  expect((await attempt({ password: 'short' })).body.error.fields).toEqual({
    password: 'Use at least 8 characters.',
  });
  expect((await logIn(email.toUpperCase(), PASSWORD)).body.user).toMatchObject({
    username,
    is_moderator: false,
  });
});

test('secrets are stored only as hashes', async () => {
  const { id, token } = await signUp(server);
  const stored = JSON.stringify(
    await server.operator.query(
      'select * from private.credentials join private.sessions using (user_id) where user_id = $1',
      [id],
    ),
  );
  expect(stored).toContain('$argon2id$');
  for (const secret of [token, PASSWORD]) expect(stored).not.toContain(secret);
});

test('a session ends on a password change, and after 90 idle days', async () => {
  const collector = await signUp(server);
  const change = (current_password: string) =>
    collector.send('POST', '/account/password', { current_password, password: 'a new password' });
  expect((await change('wrong')).status).toBe(403);
  const renewed = apiClient(server.url, (await change(PASSWORD)).body.token);
  expect((await collector.send('GET', '/me')).status).toBe(401);

  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [91, 401],
  ]) {
    await server.operator.query(
      `update private.sessions set last_used_at = last_used_at - $2 * interval '1 day' where user_id = $1`,
      [collector.id, days],
    );
    expect((await renewed.send('GET', '/shelf')).status).toBe(status);
  }
});

test('a reset code works once, and ends other sessions', async () => {
  const { email, username, send } = await signUp(server);
  const code = (
    await perform(
      { name: 'user', act: 'reset password', who: username },
      server.operator,
      server.config,
    )
  ).split('\n')[1];
  const reset = async (code: string) =>
    (await anybody.send('POST', '/auth/reset', { email, code, password: 'a new password' })).status;
  expect([await reset('AAAA'), await reset(code), await reset(code)]).toEqual([401, 200, 401]);
  expect([
    (await send('GET', '/me')).status,
    (await logIn(email, 'a new password')).status,
  ]).toEqual([401, 200]);
});

test('guesses are throttled across processes, even when sent at once', async () => {
  const second = await startTestServer({}, server);
  const { email } = await signUp(server);
  const guesses = Array.from({ length: 14 }, (_, index) =>
    logIn(email, 'wrong', apiClient([server, second][index % 2].url)),
  );
  expect((await Promise.all(guesses)).map(({ status }) => status).sort()).toEqual([
    ...Array(10).fill(401),
    ...Array(4).fill(429),
  ]);
  await second.close();
  await server.operator.query(
    `update private.sign_in_attempts set made_at = now() - interval '16 minutes'`,
  );
  expect((await logIn(email, PASSWORD)).status).toBe(200);
});

test('an account is exported whole, and deleting it leaves nothing of the user in any table', async () => {
  const [leaver, other] = [await signUpModerator(server, 'leaver'), await signUp(server)];
  const edition = await approvedEdition(server, leaver);
  const othersCopy = await other.post('/copies', { edition_id: edition.id });
  const [copy] = await addCopies(leaver, ['Our Wedding'], { notes: 'A private note' });
  const [gone] = await addCopies(leaver, ['Our Holiday']);
  await leaver.delete(`/copies/${gone.id}`);
  await leaver.put('/top10', { copy_ids: [copy.id] });
  await leaver.put(`/movies/${edition.movie_id}/review`, { rating: 3, body: 'A parting review' });
  await leaver.post('/vcrs', { brand: 'Leaving Brand' });
  await befriend(leaver, other);
  await leaver.post('/follows', { user_id: other.id });
  await other.post('/follows', { user_id: leaver.id });
  await leaver.post('/suggestions', {
    target_type: 'edition',
    target_id: edition.id,
    proposed_changes: { big_box: true },
    reason: 'It is a big box.',
  });
  const { id, version } = await submitEdition(other);
  await leaver.post(`/moderation/editions/${id}/approve`, { version });
  await fetch(`${server.url}/imports`, {
    method: 'POST',
    headers: { authorization: `Bearer ${leaver.token}` },
    body: 'Title\nAn Unfinished Import',
  });

  const traces = [
    leaver.id,
    leaver.username,
    'Our Wedding',
    'Our Holiday',
    'A private note',
    'A parting review',
    'Leaving Brand',
    copy.id,
  ];
  const exported = JSON.stringify(await leaver.get('/account/export.json'));
  expect(
    [...traces, leaver.email, 'It is a big box.'].filter((trace) => !exported.includes(trace)),
  ).toEqual([]);

  async function sweep() {
    const tables = await server.operator.query(
      `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'private')`,
    );
    const dumps = await Promise.all(
      tables.map(({ name }) => server.operator.query(`select t::text from ${name} t`)),
    );
    return [...traces, 'An Unfinished Import'].filter((trace) =>
      JSON.stringify(dumps).includes(trace),
    );
  }
  expect(await sweep()).toHaveLength(traces.length + 1);
  expect((await leaver.send('DELETE', '/account', { password: 'wrong' })).status).toBe(403);
  await leaver.delete('/account', { password: PASSWORD });
  expect(await sweep()).toEqual([]);
  expect(await other.all('/shelf')).toEqual([othersCopy]);
  expect(await other.get(`/editions/${edition.id}/activity`)).toMatchObject({
    suggestions: [{ reason: 'It is a big box.' }],
  });
});
test('the operator’s own text replaces the standard one, for somebody who is signed out', async () => {
  const TERMS_FILE = '__tests__/fixtures/terms.txt';
  const club = await startTestServer({ TERMS_FILE, CONTACT: 'club@example.com' }, server);
  onTestFinished(club.close);
  expect(await apiClient(club.url).get('/auth/signup')).toMatchObject({
    terms: 'Be kind, rewind.',
    rules: DEFAULT_TEXTS.rules,
    contact: 'club@example.com',
  });
});
