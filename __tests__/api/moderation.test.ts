import { expect, test } from 'vitest';
import { refreshMovies } from '../../server/jobs/refreshMovies';
import { approvedEdition, signUp, signUpModerator, submitEdition } from '../support/collectors';
import { serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();
const [author, stranger] = [await signUp(server), await signUp(server)];
const [moderator, second] = [await signUpModerator(server), await signUpModerator(server)];
const statuses = async (...replies: Promise<{ status: number }>[]) =>
  (await Promise.all(replies)).map(({ status }) => status);

const suggest = (target_id: string, proposed_changes: object, target_type = 'edition') =>
  author.send('POST', '/suggestions', {
    target_type,
    target_id,
    proposed_changes,
    reason: 'It says so on the box.',
  });
async function approveSuggestion(editionId: string, changes: object, type?: string) {
  const { id, version } = (await suggest(editionId, changes, type)).body;
  await moderator.post(`/moderation/suggestions/${id}/approve`, { version });
  return (await moderator.get('/moderation/decisions')).items.find(
    (decision) => decision.suggestion_id === id,
  );
}
const takeBack = async ({ id }: { id: string }) =>
  (await second.send('POST', `/moderation/decisions/${id}/take-back`)).status;

test('of two moderators on one item, one wins and the other gets 409', async () => {
  for (let round = 0; round < 8; round++) {
    const { id, version } = await submitEdition(author);
    const [approving, rejecting] = await statuses(
      moderator.send('POST', `/moderation/editions/${id}/approve`, { version }),
      second.send('POST', `/moderation/editions/${id}/reject`, { version, note: 'No.' }),
    );
    expect([approving, rejecting].sort()).toEqual([200, 409]);
    expect((await author.get(`/editions/${id}`)).status).toBe(
      approving === 200 ? 'approved' : 'rejected',
    );
  }
});

test('of an edit and an approval, one wins, and nothing unseen is approved', async () => {
  for (let round = 0; round < 8; round++) {
    const { id, version } = await submitEdition(author);
    const [editing, approving] = await statuses(
      author.send('PATCH', `/editions/${id}`, { distributor: 'Unseen' }),
      moderator.send('POST', `/moderation/editions/${id}/approve`, { version }),
    );
    expect([editing, approving].sort()).toEqual([200, 409]);
    expect(await author.get(`/editions/${id}`)).toMatchObject(
      editing === 200 ? { status: 'pending' } : { distributor: 'Vestron Video' },
    );
  }
});

test('nothing shows a pending or rejected edition to a stranger', async () => {
  const { movie_id } = await approvedEdition(server, author, { title: 'Hidden Twins' });
  const fields = {
    movie_id,
    distributor: 'Zzz Secret',
    studio: 'Zzz Secret',
    catalog_number: 'Z1',
    barcode: '028485150959',
  };
  const [pending, rejected] = [
    await submitEdition(author, fields),
    await submitEdition(author, fields),
  ];
  await moderator.post(`/moderation/editions/${rejected.id}/reject`, {
    version: 1,
    note: 'Zzz note',
  });
  await stranger.post('/follows', { user_id: author.id });
  for (const { id } of [pending, rejected]) {
    await author.put('/top10', {
      copy_ids: [(await author.post('/copies', { edition_id: id })).id],
    });
    expect(
      await statuses(
        stranger.send('GET', `/editions/${id}`),
        stranger.send('GET', `/editions/${id}/activity`),
        stranger.send('PATCH', `/editions/${id}`, {}),
      ),
    ).toEqual([404, 404, 404]);
  }
  const paths = [
    '/editions?barcode=028485150959',
    '/editions/similar?barcode=028485150959&distributor=zzzsecret&catalog_number=z1',
    '/editions/companies?field=distributor&q=z',
    '/editions/companies?field=studio&q=z',
    `/movies/${movie_id}`,
    `/users/${author.id}/shelf`,
    `/users/${author.id}/top10`,
    '/feed',
  ];
  for (const path of paths)
    expect(JSON.stringify(await stranger.get(path)), path).not.toMatch(
      new RegExp(`Zzz|${pending.id}|${rejected.id}`),
    );
  expect((await stranger.get('/movies/search?q=hidden+twins')).items[0].edition_count).toBe(1);
  expect(
    await statuses(
      stranger.send('GET', '/moderation/editions'),
      stranger.send('GET', '/moderation/counts'),
    ),
  ).toEqual([403, 403]);
  expect((await moderator.get(paths[1])).items).toMatchObject([{ id: pending.id }]);
});

test('a suggestion needs a real change to a listed field', async () => {
  const { id } = await approvedEdition(server, author);
  const refused = [
    {},
    { distributor: 'Vestron Video' },
    { status: 'rejected' },
    { movie_id: id },
    { barcode: '12' },
  ];
  expect(await statuses(...refused.map((changes) => suggest(id, changes)))).toEqual(
    refused.map(() => 400),
  );
  expect(
    (await suggest(id, { distributor: 'Vestron Video', big_box: true })).body.proposed_changes,
  ).toEqual({ big_box: true });
});

test('a movie link moves copies but not reviews, and publishes the corrected title', async () => {
  const edition = await approvedEdition(server, author, { title: 'Mispelt' });
  const copy = await stranger.post('/copies', { edition_id: edition.id });
  await stranger.put(`/movies/${edition.movie_id}/review`, { rating: 4 });
  const { id: movie_id } = await author.post('/movies', { title: 'Misspelt' });
  await suggest(edition.id, { movie_id }, 'movie_link');
  expect(JSON.stringify(await stranger.get(`/editions/${edition.id}/activity`))).not.toContain(
    'Misspelt',
  );

  const decision = await approveSuggestion(edition.id, { movie_id }, 'movie_link');
  expect((await stranger.all('/shelf'))[0]).toMatchObject({
    id: copy.id,
    updated_at: copy.updated_at,
    movie: { title: 'Misspelt' },
  });
  expect(await stranger.get(`/movies/${movie_id}`)).toMatchObject({ review_count: 0 });
  expect(await takeBack(decision)).toBe(204);
  expect((await stranger.all('/shelf'))[0].movie.title).toBe('Mispelt');
});

test('a change cannot be taken back once it has been changed again', async () => {
  const { id } = await approvedEdition(server, author);
  const [earlier, unrelated, later] = [
    await approveSuggestion(id, { catalog_number: 'A' }),
    await approveSuggestion(id, { screener: true }),
    await approveSuggestion(id, { catalog_number: 'B' }),
  ];
  expect(later).toMatchObject({
    moderator: { id: moderator.id },
    before: { catalog_number: 'A' },
    after: { catalog_number: 'B' },
  });
  expect([
    await takeBack(earlier),
    await takeBack(unrelated),
    await takeBack(later),
    await takeBack(later),
    await takeBack(earlier),
  ]).toEqual([409, 204, 204, 409, 204]);
  expect(await author.get(`/editions/${id}`)).toMatchObject({
    catalog_number: null,
    screener: false,
  });
});

test('an approval cannot be taken back while another collector owns the edition', async () => {
  const { id, version } = await submitEdition(author, { distributor: 'vestron' });
  await moderator.post(`/moderation/editions/${id}/approve`, {
    version,
    tidied: { distributor: 'Vestron' },
  });
  const [decision] = (await moderator.get('/moderation/decisions')).items;
  const copy = await stranger.post('/copies', { edition_id: id });
  expect(await takeBack(decision)).toBe(409);
  await stranger.delete(`/copies/${copy.id}`);
  expect(await takeBack(decision)).toBe(204);
  expect(await author.get(`/editions/${id}`)).toMatchObject({
    status: 'pending',
    distributor: 'vestron',
  });
});

const decisionOf = async (id: string) =>
  (await second.all('/moderation/decisions')).find((decision) => decision.id === id);

test('an edit does not erase a rejection that its creator has not seen', async () => {
  const { id, version } = await submitEdition(author);
  await author.patch(`/editions/${id}`, { version, studio: 'First try' });
  await author.patch(`/editions/${id}`, { version, studio: 'Retry' });
  await moderator.post(`/moderation/editions/${id}/reject`, { version: 3, note: 'Read me' });
  expect((await author.send('PATCH', `/editions/${id}`, { version })).status).toBe(409);
  const seen = await author.get(`/editions/${id}`);
  expect(seen).toMatchObject({ review_note: 'Read me', studio: 'Retry' });
  expect((await author.patch(`/editions/${id}`, { version: seen.version })).status).toBe('pending');
});

test('a suggestion says when any part of its target has changed, and what twins it would make', async () => {
  const { id } = await approvedEdition(server, author, { release_year: 1984 });
  const twin = await approvedEdition(server, stranger, { barcode: '012345678905' });
  const { body: waiting } = await suggest(id, { barcode: '012345678905' });
  const review = () => moderator.get(`/moderation/suggestions/${waiting.id}`);
  expect(await review()).toMatchObject({ target_changed: false, twins: [{ id: twin.id }] });
  const change = await approveSuggestion(id, { release_year: 1990 });
  expect(await review()).toMatchObject({
    target_changed: true,
    edition_then: { release_year: 1984 },
  });
  await takeBack(change);
  expect((await review()).target_changed).toBe(false);
});

test('its author can amend a suggestion until it is decided, and a moderator must look again', async () => {
  const { id: edition, movie_id } = await approvedEdition(server, author);
  const { id, version } = (await suggest(edition, { big_box: true })).body;
  const amend = (who, proposed_changes) =>
    who.send('PATCH', `/suggestions/${id}`, { proposed_changes, reason: 'A better reason.' });
  expect(await statuses(amend(stranger, { screener: true }), amend(author, { movie_id }))).toEqual([
    404, 400,
  ]);
  const { body } = await amend(author, { screener: true });
  expect([body.after, body.reason]).toEqual([{ screener: true }, 'A better reason.']);
  expect(
    (await moderator.send('POST', `/moderation/suggestions/${id}/approve`, { version })).status,
  ).toBe(409);
  await moderator.post(`/moderation/suggestions/${id}/approve`, { version: body.version });
  expect((await amend(author, { big_box: true })).status).toBe(409);
});

test('a change whose values still stand can be taken back, whatever happened between', async () => {
  const { id } = await approvedEdition(server, author);
  const first = await approveSuggestion(id, { catalog_number: 'A' });
  for (const catalog_number of ['B', 'A']) await approveSuggestion(id, { catalog_number });
  expect(await takeBack(first)).toBe(204);
  expect(await decisionOf(first.id)).toMatchObject({
    author: { id: author.id },
    taken_back_by: { id: second.id },
  });
});

test('taking an approval back spares waiting suggestions, and returns its duplicates to the queue', async () => {
  const [original, repeat] = [await submitEdition(author), await submitEdition(stranger)];
  const { decision_id } = await moderator.post(`/moderation/editions/${original.id}/approve`, {
    version: 1,
  });
  await moderator.post(`/moderation/editions/${repeat.id}/reject`, {
    version: 1,
    note: 'It is already in the catalog.',
    duplicate_of: original.id,
  });
  const { body: waiting } = await suggest(original.id, { big_box: true });
  expect((await decisionOf(decision_id)).take_back_obstacle).toContain('Decide that first');
  expect(await takeBack({ id: decision_id })).toBe(409);

  await moderator.post(`/moderation/suggestions/${waiting.id}/reject`, {
    version: waiting.version,
    note: 'No.',
  });
  expect((await decisionOf(decision_id)).take_back_obstacle).toBe(null);
  expect(await takeBack({ id: decision_id })).toBe(204);
  expect(await stranger.get(`/editions/${repeat.id}`)).toMatchObject({
    status: 'pending',
    review_note: null,
    duplicate_of: null,
  });
});

test('a rejected move keeps its film, so that History shows it and it can be taken back', async () => {
  const { id: edition } = await approvedEdition(server, author);
  const { id: movie_id } = await author.get('/movies/114');
  const { id, version } = (await suggest(edition, { movie_id }, 'movie_link')).body;
  const { decision_id } = await moderator.post(`/moderation/suggestions/${id}/reject`, {
    version,
    note: 'No.',
  });
  await server.operator.query(`update movies set cached_at = now() - interval '40 days'`);
  await refreshMovies(server.operator, server.app.tmdb);
  expect((await decisionOf(decision_id)).proposal.after.movie.title).toBe('1941');
  expect(await takeBack({ id: decision_id })).toBe(204);
});

test('an Only me tape does not show itself by stopping a take-back, and keeps the edition’s words', async () => {
  const movie_id = (await author.get('/movies/114')).id;
  const { id, version } = await submitEdition(author, { movie_id, distributor: 'Quiet Video' });
  const own = await author.post('/copies', { edition_id: id });
  const { decision_id } = await moderator.post(`/moderation/editions/${id}/approve`, { version });
  const hidden = await stranger.post('/copies', { edition_id: id, hidden: true });
  expect((await decisionOf(decision_id)).take_back_obstacle).toBe(null);
  expect(await takeBack({ id: decision_id })).toBe(204);
  expect((await stranger.all('/shelf')).find((copy) => copy.id === hidden.id)).toMatchObject({
    movie: { id: movie_id },
    edition: null,
    edition_hint: { distributor: 'Quiet Video' },
  });
  expect((await author.all('/shelf')).find((copy) => copy.id === own.id).edition.id).toBe(id);
});
