import { expect, test } from 'vitest';
import {
  addCopies,
  approvedEdition,
  signUp,
  signUpModerator,
  submitEdition,
} from '../support/collectors';
import { serverForFile, sqlAs } from '../support/serverForFile';

const { server } = await serverForFile();
const moderator = await signUpModerator(server);
const statusOf = async (who, method, path, body?) => (await who.send(method, path, body)).status;

test('what others add to a hand-added title is theirs, whatever its creator does next', async () => {
  const [creator, other] = [await signUp(server), await signUp(server)];
  const [{ movie }] = await addCopies(creator, ['Buns of Steel']);
  const { id: target_id } = await approvedEdition(server, creator, { title: 'Elsewhere' });
  const copy = await other.post('/copies', { movie_id: movie.id });
  const edition = await other.post('/editions', { movie_id: movie.id });
  const { after } = await other.post('/suggestions', {
    target_type: 'movie_link',
    target_id,
    proposed_changes: { movie_id: movie.id },
    reason: 'It is this one.',
  });
  expect(copy.movie.id).not.toBe(movie.id);
  expect([edition.movie_id, after.movie_id]).toEqual([copy.movie.id, copy.movie.id]);
  expect(await statusOf(other, 'PUT', `/movies/${movie.id}/review`, { rating: 1 })).toBe(403);
  for (const table of ['copies', 'editions']) {
    const insert = Object.assign([`insert into ${table} (movie_id) values ('${movie.id}')`], {
      raw: [],
    });
    await expect(sqlAs(server, other)(insert)).rejects.toMatchObject({ code: '42501' });
  }

  await creator.patch(`/movies/${movie.id}`, { title: 'Wedding 1991' });
  await creator.delete('/account', { password: creator.password });
  expect(await other.all('/shelf')).toMatchObject([{ movie: { title: 'Buns of Steel' } }]);
  expect(await server.operator.query('select from movies where id = $1', [movie.id])).toEqual([]);
});

test('a title stays in the catalog when its last edition moves away', async () => {
  const [creator, other] = [await signUp(server), await signUp(server)];
  const edition = await approvedEdition(server, creator, { title: 'Once Public' });
  const { id, version } = await other.post('/suggestions', {
    target_type: 'movie_link',
    target_id: edition.id,
    proposed_changes: { movie_id: (await other.get('/movies/111')).id },
    reason: 'It is really Alien.',
  });
  await moderator.post(`/moderation/suggestions/${id}/approve`, { version });
  expect(await statusOf(creator, 'PATCH', `/movies/${edition.movie_id}`, { title: 'Mine' })).toBe(
    403,
  );
  expect((await other.get('/movies/search?q=once+public')).items).toMatchObject([
    { id: edition.movie_id },
  ]);
});

test('an edition under the wrong film moves with its copies and its barcode', async () => {
  const creator = await signUp(server);
  const { id } = await submitEdition(creator, { title: 'Wrong Film', barcode: '086112005539' });
  const copy = await creator.post('/copies', { edition_id: id, grade_box: 8 });
  await moderator.post(`/moderation/editions/${id}/reject`, { version: 1, note: 'Wrong movie' });
  const { id: movie_id } = await creator.get('/movies/103');
  const hidden = await moderator.post('/movies', { title: 'Unseen' });
  expect(await statusOf(creator, 'PATCH', `/editions/${id}`, { movie_id: hidden.id })).toBe(404);

  expect(await creator.patch(`/editions/${id}`, { movie_id })).toMatchObject({ status: 'pending' });
  expect(await creator.all('/shelf')).toMatchObject([
    { id: copy.id, grade_box: 8, movie: { id: movie_id } },
  ]);
  expect((await creator.get('/editions?barcode=086112005539')).items).toMatchObject([{ movie_id }]);
  expect((await moderator.get(`/moderation/editions/${id}`)).earlier_rejections).toMatchObject([
    { note: 'Wrong movie' },
  ]);
});

test('a withdrawn edition leaves its copies their details, and an unused title can be deleted', async () => {
  const creator = await signUp(server);
  const { id, movie_id } = await submitEdition(creator, { catalog_number: 'VA 1' });
  const copy = await creator.post('/copies', { edition_id: id, notes: 'Kept' });
  const { sync_token } = await creator.get('/shelf');
  await moderator.post(`/moderation/editions/${id}/reject`, { version: 1, note: 'No.' });
  expect(await statusOf(moderator, 'DELETE', `/editions/${id}`)).toBe(403);
  await creator.delete(`/editions/${id}`);
  expect((await creator.get(`/shelf/changes?since=${sync_token}`)).changed).toMatchObject([
    {
      edition: null,
      notes: 'Kept',
      edition_hint: { distributor: 'Vestron Video', catalog_number: 'VA 1' },
    },
  ]);

  expect(await statusOf(creator, 'DELETE', `/movies/${movie_id}`)).toBe(409);
  await creator.delete(`/copies/${copy.id}`);
  await creator.delete(`/movies/${movie_id}`);
  expect(await creator.all('/me/titles')).toEqual([]);
  const approved = await approvedEdition(server, creator);
  expect(await statusOf(creator, 'DELETE', `/editions/${approved.id}`)).toBe(409);
  expect(await statusOf(creator, 'DELETE', `/movies/${approved.movie_id}`)).toBe(403);
});

test('matching a title to a film that you also reviewed keeps both texts, or changes nothing', async () => {
  const creator = await signUp(server);
  const [{ movie }] = await addCopies(creator, ['Aleen']);
  await creator.put('/movies/111/review', { rating: 9, body: 'Of the film.' });
  await creator.put(`/movies/${movie.id}/review`, { rating: 4, body: 'x'.repeat(4999) });
  expect(await statusOf(creator, 'POST', `/movies/${movie.id}/match`, { tmdb_id: 111 })).toBe(409);
  expect(await creator.all('/shelf')).toMatchObject([{ movie }]);

  await creator.put(`/movies/${movie.id}/review`, { rating: 4, body: 'Of the tape.' });
  expect(await creator.post(`/movies/${movie.id}/match`, { tmdb_id: 111 })).toMatchObject({
    my_review: { rating: 9, body: 'Of the film.\n\nOf the tape.' },
  });
  expect(await creator.all('/me/titles')).toEqual([]);
});
