import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { perform } from '../../server/commands/operations';
import {
  addCopies,
  approvedEdition,
  befriend,
  signUp,
  signUpModerator,
  submitEdition,
} from '../support/collectors';
import { upload } from '../support/importing';
import { serverForFile, sqlAs } from '../support/serverForFile';

const { server } = await serverForFile();
const moderator = await signUpModerator(server);
const pair = async () => [await signUp(server), await signUp(server)];
const report = (who, target_type, target_id, id = undefined) =>
  who.send('POST', '/reports', { id, target_type, target_id, reason: 'Spam' });
const reportsOf = async (id, viewer = moderator) =>
  (await viewer.all('/moderation/reports')).filter(({ target_id }) => target_id === id);
const takeBack = (id) => moderator.send('POST', `/moderation/decisions/${id}/take-back`);
const sees = async (who, review) =>
  (await who.all('/movies/111/reviews')).some(({ id }) => id === review.id);
const command = (act, who) => perform({ name: 'user', act, who }, server.operator);

test('a reported review goes from its reporter at once, and from all when it is removed', async () => {
  const [author, reporter] = await pair();
  const review = await author.put('/movies/111/review', { rating: 1, body: 'Buy discs' });
  const sent = await report(reporter, 'review', review.id, randomUUID());
  for (const id of [sent.body.id, undefined])
    expect((await report(reporter, 'review', review.id, id)).body).toEqual(sent.body);
  expect([await sees(reporter, review), await sees(moderator, review)]).toEqual([false, true]);

  await author.put('/movies/111/review', { rating: 1, body: 'Edited away' });
  await author.post('/blocks', { user_id: moderator.id });
  expect(await reportsOf(review.id)).toMatchObject([
    { quote: 'Buy discs', person: { id: author.id } },
  ]);
  await author.delete(`/blocks/${moderator.id}`);

  const path = `/moderation/reviews/${review.id}/remove`;
  expect((await moderator.send('POST', path, { note: ' ' })).status).toBe(400);
  expect((await reporter.send('POST', path, { note: 'No' })).status).toBe(403);
  const { decision_id } = await moderator.post(path, { note: 'An advert' });
  expect([await sees(moderator, review), await reportsOf(review.id)]).toEqual([false, []]);
  expect(await author.get('/movies/111')).toMatchObject({
    average_rating: null,
    my_review: { removal_note: 'An advert' },
  });
  expect((await author.send('PUT', '/movies/111/review', { rating: 2 })).body.error.code).toBe(
    'removed',
  );
  expect(JSON.stringify(await author.get('/account/export.json'))).not.toContain(reporter.id);
  expect(await sqlAs(server, author)`select id from reports`).toEqual([]);

  await takeBack(decision_id);
  expect([await sees(moderator, review), (await reportsOf(review.id)).length]).toEqual([true, 1]);
});

test('a moderator learns nothing of a report about themselves, and nobody reports what is hidden', async () => {
  const [reporter, reported] = [await signUp(server), await signUpModerator(server)];
  const { id } = (await report(reporter, 'user', reported.id)).body;
  expect(await reportsOf(reported.id, reported)).toEqual([]);
  expect((await reported.send('POST', `/moderation/reports/${id}/dismiss`)).status).toBe(409);
  const { decision_id } = await moderator.post(`/moderation/reports/${id}/dismiss`);
  expect(JSON.stringify(await reported.all('/moderation/decisions'))).not.toContain(decision_id);

  const unused = await reported.post('/movies', { title: 'Home video' });
  expect((await report(reporter, 'movie', unused.id)).status).toBe(404);
  expect((await report(reporter, 'user', reporter.id)).status).toBe(400);
  const edition = await approvedEdition(server, reported);
  await report(reporter, 'edition', edition.id);
  expect(await reportsOf(edition.id)).toHaveLength(1);
  await moderator.post(`/moderation/editions/${edition.id}/retire`, { note: 'Bogus' });
  expect(await reportsOf(edition.id)).toEqual([]);
});

test('a block ends every tie, and none can be made while it stands, even at the same moment', async () => {
  const [one, other] = await pair();
  await befriend(one, other);
  const tie = () =>
    Promise.all(
      ['/friends', '/follows'].flatMap((path) => [
        one.send('POST', path, { user_id: other.id }),
        other.send('POST', path, { user_id: one.id }),
      ]),
    );
  await Promise.all([tie(), one.post('/blocks', { user_id: other.id }), tie()]);
  expect((await tie()).map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect([await one.all('/blocks'), await other.all('/blocks')]).toEqual([
    [{ id: other.id, username: other.username }],
    [],
  ]);
  await other.delete(`/blocks/${one.id}`);
  expect((await other.send('GET', `/users/${one.id}`)).status).toBe(404);
  await one.delete(`/blocks/${other.id}`);
  for (const [who, whom] of [
    [one, other],
    [other, one],
  ])
    expect(await who.get(`/users/${whom.id}`)).toMatchObject({
      friendship: 'none',
      following: false,
    });
});

test('what is hidden never ends a feed early', async () => {
  const [reader, shown] = await pair();
  await reader.post('/follows', { user_id: shown.id });
  for (const hide of [
    (them) => reader.post('/blocks', { user_id: them.id }),
    (them) => them.post('/blocks', { user_id: reader.id }),
    (them) => command('suspend', them.username),
    (_, review) => report(reader, 'review', review.id),
    (_, review) => moderator.post(`/moderation/reviews/${review.id}/remove`, { note: 'No' }),
  ]) {
    const them = await signUp(server);
    await reader.post('/follows', { user_id: them.id });
    await addCopies(shown, ['Krull']);
    await hide(them, await them.put('/movies/111/review', { rating: 5 }));
  }
  expect((await reader.all('/feed?limit=2')).map(({ actor }) => actor.id)).toEqual(
    Array(5).fill(shown.id),
  );
});

test('a suspended collector adds and edits nothing, but can read, export, delete, block and go private', async () => {
  const [them, other] = await pair();
  const [copy] = await addCopies(them, ['Krull']);
  const [pending, approved] = [await submitEdition(them), await approvedEdition(server, other)];
  await them.post('/copies', { edition_id: approved.id });
  const suspend = ({ id }) =>
    moderator.send('POST', `/moderation/users/${id}/suspend`, { note: 'Abuse' });
  const traces = async () => [
    (await other.get(`/editions/${approved.id}`)).owner_count,
    (await moderator.all('/moderation/editions')).filter(({ id }) => id === pending.id).length,
  ];
  expect((await suspend(await signUpModerator(server))).status).toBe(403);
  await takeBack((await suspend(them)).body.decision_id);
  expect(await traces()).toEqual([1, 1]);
  await suspend(them);
  expect(await traces()).toEqual([0, 0]);

  for (const [method, path, body] of [
    ['POST', '/copies', { movie_id: copy.movie.id }],
    ['PATCH', `/copies/${copy.id}`, { notes: 'x' }],
    ['POST', '/copies/bulk-edit', { copy_ids: [copy.id], changes: { for_trade: true } }],
    ['POST', '/movies', { title: 'x' }],
    ['POST', '/editions', { movie_id: approved.movie_id }],
    ['PATCH', `/editions/${pending.id}`, { studio: 'x' }],
    [
      'POST',
      '/suggestions',
      {
        target_type: 'edition',
        target_id: approved.id,
        proposed_changes: { studio: 'x' },
        reason: 'It is on the box.',
      },
    ],
    ['PUT', '/movies/111/review', { rating: 1 }],
    ['PUT', '/top10', { copy_ids: [copy.id] }],
    ['POST', '/vcrs', { brand: 'x' }],
    ['POST', '/friends', { user_id: other.id }],
    ['POST', '/follows', { user_id: other.id }],
    ['POST', '/reports', { target_type: 'user', target_id: other.id, reason: 'x' }],
    ['PATCH', '/me', { username: 'renamed' }],
  ])
    expect((await them.send(method, path, body)).body.error?.code, path).toBe('suspended');
  expect((await upload(server.url, them, 'Title\nKrull')).status).toBe(403);
  expect(await them.get('/account/export.json')).toMatchObject({
    account: { suspension_note: 'Abuse' },
    copies: [{}, { id: copy.id }],
  });
  expect(await them.get('/shelf/export.csv')).toContain('Krull');
  await them.patch('/me', { shelf_public: false });
  await them.post('/blocks', { user_id: other.id });
  await them.delete(`/copies/${copy.id}`);
  expect((await them.send('POST', `/copies/${copy.id}/restore`)).body.error.code).toBe('suspended');
  await them.delete(`/shelf/deleted/${copy.id}`);
  await them.delete('/account', { password: them.password });
});

test('the operator lists, suspends, restores and deletes accounts', async () => {
  const them = await signUpModerator(server);
  const line = async () =>
    (await perform({ name: 'list users' }, server.operator))
      .split('\n')
      .find((each) => each.includes(them.email));
  await command('suspend', them.username.toUpperCase());
  expect(await line()).toMatch(/moderator\tsuspended$/);
  expect((await them.send('GET', '/moderation/reports')).status).toBe(403);
  const [latest] = (await moderator.get('/moderation/decisions')).items;
  expect((await takeBack(latest.id)).status).toBe(403);
  await command('restore', them.email.toUpperCase());
  await them.get('/moderation/reports');
  await command('delete', them.username);
  expect(await line()).toBeUndefined();
  await expect(command('delete', them.username)).rejects.toThrow('no user named');
});

test('a dismissed report’s words go with its sender, even if the dismissal was taken back', async () => {
  const [reporter, other] = await pair();
  for (const reason of ['Words that stand', 'Words taken back']) {
    const { id } = await reporter.post('/reports', {
      target_type: 'user',
      target_id: other.id,
      reason,
    });
    const { decision_id } = await moderator.post(`/moderation/reports/${id}/dismiss`);
    if (reason.endsWith('back')) await takeBack(decision_id);
  }
  const kept = async () =>
    JSON.stringify([
      await moderator.all('/moderation/decisions'),
      await moderator.get('/account/export.json'),
    ]);
  expect(await kept()).toContain('Words that stand');
  await reporter.delete('/account', { password: reporter.password });
  expect(await kept()).not.toMatch(/Words (that stand|taken back)/);
});

test('what a repair would move is not counted for a pending edition or a private title', async () => {
  const [sender] = await pair();
  const { id, movie_id } = await submitEdition(sender);
  await sender.post('/copies', { edition_id: id });
  for (const target of [id, movie_id])
    expect((await moderator.send('GET', `/moderation/impact/${target}`)).status).toBe(404);
});
