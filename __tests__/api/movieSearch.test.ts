import { expect, test } from 'vitest';
import { addCopies, apiClient, approvedEdition, signUp } from '../support/collectors';
import { serverForFile } from '../support/serverForFile';

const { server, tmdb } = await serverForFile();
const collector = await signUp(server);
const search = (q: string, more = '') =>
  collector.get(`/movies/search?q=${encodeURIComponent(q)}${more}`);
const first = async (q: string, more = '') => (await search(q, more)).items[0];

test.each([
  ['The Thing (1982)', 108],
  ['M 1931', 113],
  ['1941', 114],
  ['Death Race 2000', 116],
  ['Thing, The', 108],
  ['Back to the Future 1994', 105],
  ['fall break', 102],
  ['https://www.imdb.com/title/tt0088247/?ref_=x', 218],
  ['themoviedb.org/movie/111-alien', 111],
])('"%s" finds its film through TMDB, and then in the catalog alone', async (q, tmdb_id) => {
  expect(await first(q)).toMatchObject({ tmdb_id });
  for (const { tmdb_id: id } of (await search(q)).items) await collector.get(`/movies/${id}`);
  expect(await first(q, '&source=catalog')).toMatchObject({ tmdb_id });
});

test.each([
  ['Child’s Play', "Child's Play"],
  ['childs play', "Child's Play"],
  ['leon', 'Léon: The Professional'],
  ['alien 3', 'Alien³'],
  ['ROBO COP', 'RoboCop'],
  ['bill and teds excellent adventure', "Bill & Ted's Excellent Adventure"],
  ['rocky 2', 'Rocky II'],
  ['evil dead ii', 'The Evil Dead 2'],
  ['vidoedrome', 'Videodrome'],
  ['big trouble in lit', 'Big Trouble in Little China'],
  ['empire strikes', 'Star Wars: The Empire Strikes Back'],
  ['nightmare elm streat', 'A Nightmare on Elm Street'],
  ['七人の', '七人の侍'],
  ['トトロ', 'となりのトトロ'],
  ['e.t.', 'E.T. the Extra-Terrestrial'],
  ['first blood 2', 'Rambo: First Blood Part II'],
])('"%s" finds %s without TMDB', async (q, title) => {
  await collector.post('/movies', { title });
  expect(await first(q, '&source=catalog')).toMatchObject({ title });
});

test('pages merge both sources with no film twice, and say what is owned', async () => {
  const { id: movie_id } = await collector.get('/movies/530');
  await collector.post('/copies', {
    edition_id: (await approvedEdition(server, collector, { movie_id })).id,
  });
  const pages = await Promise.all(
    [1, 2, 3].map((page) => search('ninja academy', `&page=${page}`)),
  );
  const rows = pages.flatMap((page) => page.items);
  expect(pages.map((page) => page.next_page)).toEqual([2, 3, null]);
  expect([rows.length, new Set(rows.map((row) => row.tmdb_id)).size]).toEqual([45, 45]);
  expect(rows[0]).toMatchObject({ tmdb_id: 530, edition_count: 1, on_shelf: true });
});

test('a hand-added title is its creator’s until an edition of it is approved', async () => {
  const other = await signUp(server);
  const [copy] = await addCopies(collector, ['Step Aerobix']);
  const found = async () => (await other.get('/movies/search?q=step+aerobics')).items.length;
  const correct = async (who = collector) =>
    (await who.send('PATCH', `/movies/${copy.movie.id}`, { title: 'Step Aerobics' })).status;
  expect([await correct(other), await correct(), await found()]).toEqual([403, 200, 0]);
  await approvedEdition(server, collector, { movie_id: copy.movie.id });
  expect([await correct(), await found()]).toEqual([403, 1]);
});

test('matching a title to TMDB carries its copies, editions and review', async () => {
  const [{ id, movie }] = await addCopies(collector, ['Haloween']);
  const edition = await collector.post('/editions', { movie_id: movie.id });
  await collector.put(`/movies/${movie.id}/review`, { rating: 7 });
  expect(await collector.post(`/movies/${movie.id}/match`, { tmdb_id: 103 })).toMatchObject({
    editions: [{ id: edition.id }],
    my_review: { rating: 7 },
  });
  expect((await collector.all('/shelf'))[0]).toMatchObject({ id, movie: { tmdb_id: 103 } });
  expect((await collector.send('GET', `/movies/${movie.id}`)).status).toBe(404);
});

test('posters pass through with long caching, and nothing else does', async () => {
  const { send } = apiClient(server.url);
  const { status, headers } = await send('GET', '/posters/w185/deathrace.png');
  expect([status, headers.get('content-type'), headers.get('cache-control')]).toEqual([
    200,
    'image/png',
    expect.stringContaining('immutable'),
  ]);
  tmdb.calls = [];
  for (const path of ['original/a.png', 'w185/a.svg', 'w185/..%2F..%2F3%2Fa.png'])
    expect((await send('GET', `/posters/${path}`)).status).toBe(400);
  expect(tmdb.calls).toEqual([]);
  tmdb.fault = (response) =>
    response.writeHead(200, { 'content-type': 'image/jpeg' }).end(Buffer.alloc(3e6));
  expect((await send('GET', '/posters/w185/huge.jpg')).status).toBe(502);
  tmdb.fault = null;
});

test('other people’s private titles do not crowd your own out of a misspelt search', async () => {
  const titles = Array.from({ length: 45 }, (_, index) => `Wedding of Jhon and Marry ${index}`);
  await addCopies(await signUp(server), titles);
  await collector.post('/movies', { title: 'The Wedding of John and Mary' });
  expect((await search('weding of jhon and marry', '&source=catalog')).items).toMatchObject([
    { title: 'The Wedding of John and Mary' },
  ]);
});
