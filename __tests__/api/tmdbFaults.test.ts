import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { refreshMovies } from '../../server/jobs/refreshMovies';
import { filmReply, findReply, searchReply } from '../../server/tmdb/replies';
import { apiClient, approvedEdition, signUp } from '../support/collectors';
import { startTestServer } from '../support/server';
import { API_KEY, FAULTS, startTmdbStandIn } from '../support/tmdbStandIn';

// Each test changes films, in the catalog and at the stand-in, so each has its own of both.
let server, tmdb, collector;
beforeEach(async () => {
  tmdb = await startTmdbStandIn();
  server = await startTestServer(tmdb.settings);
  collector = await signUp(server);
  await collector.get('/movies/111');
  return () => (tmdb.close(), server.close());
});

/** Another process, so that its provider client has no memory of other tests. */
async function freshClient(settings = {}) {
  const fresh = await startTestServer(
    { ...tmdb.settings, LOG_LEVEL: 'silent', ...settings },
    server,
  );
  onTestFinished(fresh.close);
  tmdb.calls = [];
  const { get } = apiClient(fresh.url, collector.token);
  return { get, provider: fresh.app.tmdb, search: (q = 'alien') => get(`/movies/search?q=${q}`) };
}
const age = (days: number, ids: number[]) =>
  server.operator.query(
    `update movies set cached_at = now() - $1 * interval '1 day' where tmdb_id = any ($2)`,
    [days, ids],
  );

afterEach(() => void vi.useRealTimers());

test('whatever goes wrong at TMDB, search gives the catalog and the flag', async () => {
  for (const [name, fault] of Object.entries(FAULTS)) {
    const { search } = await freshClient();
    tmdb.fault = null;
    expect((await search('halloween')).provider).toBe('ok');
    tmdb.fault = fault;
    expect(await search(), name).toMatchObject({
      catalog_only: true,
      provider: 'unreachable',
      items: [{ title: 'Alien' }],
    });
    expect(tmdb.calls, name).toHaveLength(2);
  }
});

test('other requests are answered while TMDB hangs', async () => {
  const { search, get } = await freshClient();
  tmdb.fault = FAULTS.hang;
  const searching = search().then(() => 'search');
  await vi.waitUntil(() => tmdb.calls.length);
  expect(await Promise.race([searching, get('/movies/111').then(() => 'movie')])).toBe('movie');
  await searching;
});

test('an odd row loses only itself', async () => {
  const { search } = await freshClient();
  const results = [
    null,
    { id: 'x' },
    { id: 7, title: 'Odd\0 \ud800', release_date: '', poster_path: '/../x', overview: null },
  ];
  tmdb.fault = (response) => response.end(JSON.stringify({ results }));
  expect(await search('odd')).toMatchObject({
    catalog_only: false,
    items: [{ tmdb_id: 7, release_year: null, poster_path: null }],
  });
});

test('identical calls are shared and cached, with either kind of credential', async () => {
  const { search, provider } = await freshClient({ TMDB_TOKEN: API_KEY });
  await Promise.all([search('halloween'), search('Halloween')]);
  expect((await search('halloween')).items).toHaveLength(2);
  expect(tmdb.calls).toHaveLength(1);
  expect(await provider.checkCredential()).toBe('TMDB is connected.');
  expect(await (await freshClient({ TMDB_TOKEN: 'wrong' })).provider.checkCredential()).toContain(
    'refused TMDB_TOKEN',
  );
});

test.each([
  ['429 with Retry-After', 1, 29_000],
  ['500', 3, 9000],
])('after %s it stops calling, and later recovers', async (fault, calls, stillPaused) => {
  const { search } = await freshClient();
  vi.useFakeTimers({ toFake: ['Date'] });
  tmdb.fault = FAULTS[fault];
  for (const q of ['aa', 'bb', 'cc', 'dd']) await search(q);
  tmdb.fault = null;
  vi.advanceTimersByTime(stillPaused);
  expect([(await search()).catalog_only, tmdb.calls.length]).toEqual([true, calls]);
  vi.advanceTimersByTime(2000);
  expect((await search()).catalog_only).toBe(false);
});

test('a burst is spread under the rate limit, and what would wait too long is not sent', async () => {
  const { provider } = await freshClient();
  vi.useFakeTimers({ toFake: ['Date'] });
  const calls = await Promise.allSettled(
    Array.from({ length: 100 }, (_, index) => provider.search(`q${index}`, 1)),
  );
  expect(calls.filter(({ status }) => status === 'fulfilled')).toHaveLength(60);
  expect(tmdb.calls).toHaveLength(60);
});

test('a stale movie opens as it was, and is refreshed behind the reply', async () => {
  const { get } = await freshClient();
  await age(8, [111]);
  tmdb.fault = FAULTS.hang;
  expect((await get('/movies/111')).overview).toContain('stand-in');
  await vi.waitUntil(() => tmdb.calls.length);

  tmdb.fault = null;
  tmdb.films.find(({ id }) => id === 111)!.overview = 'Newer';
  const later = await freshClient();
  await vi.waitUntil(async () => (await later.get('/movies/111')).overview === 'Newer', 10_000);
});

test('the job keeps a film that is gone, merges one that moved, and drops what is unused', async () => {
  const [gone, moved] = [await collector.get('/movies/101'), await collector.get('/movies/108')];
  const edition = await approvedEdition(server, collector, { movie_id: gone.id });
  await collector.post('/copies', { edition_id: edition.id });
  await collector.post('/copies', { movie_id: moved.id });
  await collector.put('/movies/101/review', { rating: 5 });
  const [successor, unused] = [
    await collector.get('/movies/107'),
    await collector.get('/movies/103'),
  ];
  tmdb.films = tmdb.films.filter(({ id }) => id !== 101 && id !== 108);
  tmdb.films.find(({ id }) => id === 107)!.imdb_id = 'tt0084787';
  await age(160, [101, 108, 103]);

  await refreshMovies(server.operator, (await freshClient()).provider);
  expect(await collector.get('/movies/101')).toMatchObject({
    title: 'Deathstalker',
    release_year: 1983,
    overview: '',
    editions: [{ id: edition.id }],
    average_rating: 5,
  });
  expect((await collector.all('/shelf')).map((copy) => copy.movie.id)).toEqual([
    successor.id,
    gone.id,
  ]);
  expect((await collector.send('GET', `/movies/${unused.id}`)).status).toBe(404);
});

test('through a long outage, TMDB’s details are still dropped at six months', async () => {
  await collector.post('/copies', { movie_id: (await collector.get('/movies/107')).id });
  await age(181, [107]);
  tmdb.fault = FAULTS[503];
  await refreshMovies(server.operator, (await freshClient()).provider);
  expect(
    await server.operator.query('select title, overview from movies where tmdb_id = 107'),
  ).toEqual([{ title: 'The Thing', overview: '' }]);
});
test('an adult film is kept without its poster, however it is found', () => {
  const rows = [true, false].map((adult) => ({
    id: 1,
    title: 'A film',
    poster_path: '/a1.jpg',
    adult,
  }));
  for (const films of [
    rows.map((row) => filmReply.parse(row)),
    searchReply.parse({ results: rows }).films,
    findReply.parse({ movie_results: rows }),
  ])
    expect(films.map((film) => film.poster_path)).toEqual([null, '/a1.jpg']);
});
