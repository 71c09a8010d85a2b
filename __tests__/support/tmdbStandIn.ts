import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { PNG } from 'pngjs';

export const READ_TOKEN = 'eyJstand.in.token';
export const API_KEY = '0123456789abcdef0123456789abcdef';

export const film = (id: number, title: string, year: number, more = {}) => ({
  id,
  title,
  original_title: title,
  release_date: `${year}-06-01`,
  overview: `A stand-in's overview of ${title}.`,
  poster_path: null as string | null,
  imdb_id: null as string | null,
  alternative: [] as string[],
  ...more,
});

const someFilms = () => [
  film(101, 'Deathstalker', 1983),
  film(102, 'The Mutilator', 1984, { alternative: ['Fall Break'] }),
  film(103, 'Halloween', 1978),
  film(104, 'Halloween', 2007),
  film(105, 'Back to the Future', 1985),
  film(106, 'Back to the Future Part II', 1989),
  film(107, 'The Thing', 2011),
  film(108, 'The Thing', 1982, { imdb_id: 'tt0084787' }),
  film(109, 'Léon: The Professional', 1994, { original_title: 'Léon' }),
  film(110, "Child's Play", 1988),
  film(111, 'Alien', 1979, { imdb_id: 'tt0078748' }),
  film(112, 'M', 1951),
  film(113, 'M', 1931),
  film(114, '1941', 1979),
  film(115, 'Death Race', 2008),
  film(116, 'Death Race 2000', 1975, { poster_path: '/deathrace.png' }),
  film(218, 'The Terminator', 1984, { imdb_id: 'tt0088247' }),
  ...Array.from({ length: 45 }, (_, index) =>
    film(500 + index, `Ninja Academy ${index + 1}`, 1990),
  ),
];

const json = (response: ServerResponse, status: number, body: unknown, headers = {}) =>
  response
    .writeHead(status, { 'content-type': 'application/json', ...headers })
    .end(JSON.stringify(body));
const refuse =
  (status: number, code: number, headers = {}) =>
  (response: ServerResponse) =>
    json(response, status, { status_code: code, status_message: 'No.' }, headers);

export const FAULTS = {
  hang: () => undefined,
  'slow body': (response: ServerResponse) => response.writeHead(200).write('{"results":['),
  reset: (response: ServerResponse) => response.socket!.resetAndDestroy(),
  html: (response: ServerResponse) => response.writeHead(200).end('<html>Please wait</html>'),
  'html 404': (response: ServerResponse) => response.writeHead(404).end('<html>Not here</html>'),
  401: refuse(401, 7),
  404: refuse(404, 34),
  429: refuse(429, 25),
  '429 with Retry-After': refuse(429, 25, { 'retry-after': '30' }),
  500: refuse(500, 11),
  503: refuse(503, 9),
};

const PARAMETERS = [
  'api_key',
  'query',
  'page',
  'include_adult',
  'year',
  'append_to_response',
  'external_source',
];
const split = new Map<string, string[]>();
function words(text: string) {
  if (!split.has(text))
    split.set(
      text,
      text
        .normalize('NFD')
        .toLowerCase()
        .replace(/[^a-z0-9 ]/g, '')
        .split(' '),
    );
  return split.get(text)!;
}

function recordedFilms(folder: string) {
  return readdirSync(folder).flatMap((name) => {
    const reply = JSON.parse(readFileSync(join(folder, name), 'utf8'));
    const rows = reply.results ?? reply.movie_results ?? (reply.title ? [reply] : []);
    return rows.map((row: object) => ({
      ...row,
      alternative: name.startsWith('search-007') ? ['007'] : [],
    }));
  });
}

/** TMDB as its documents describe it, but stricter: it refuses a parameter that it does not know. */
export async function startTmdbStandIn(recordedReplies?: string) {
  const state = {
    films: (recordedReplies ? recordedFilms(recordedReplies) : someFilms()) as ReturnType<
      typeof someFilms
    >,
    fault: null as ((response: ServerResponse) => unknown) | null,
    calls: [] as string[],
  };
  const row = ({ alternative, imdb_id, ...rest }: (typeof state.films)[0]) => rest;

  function search(query: URLSearchParams) {
    const typed = words(query.get('query')!);
    const found = state.films.filter(
      (each) =>
        each.release_date.startsWith(query.get('year') ?? '') &&
        [each.title, each.original_title, ...each.alternative].some((title) =>
          typed.every((word) => words(title).some((its) => its.startsWith(word))),
        ),
    );
    const page = Number(query.get('page'));
    return {
      page,
      results: found.slice(page * 20 - 20, page * 20).map(row),
      total_pages: Math.ceil(found.length / 20),
    };
  }

  const server = createServer((request, response) => {
    const { pathname, searchParams: query } = new URL(request.url!, 'http://127.0.0.1');
    state.calls.push(request.url!);
    if (state.fault) return state.fault(response);
    if (pathname.startsWith('/t/p/')) {
      if (!state.films.some((each) => pathname.endsWith(`${each.poster_path}`)))
        return FAULTS[404](response);
      const poster = new PNG({ width: 2, height: 3 });
      poster.data.fill(Buffer.from([40, 90, 160, 255]));
      return response.writeHead(200, { 'content-type': 'image/png' }).end(PNG.sync.write(poster));
    }
    if (
      request.headers.authorization !== `Bearer ${READ_TOKEN}` &&
      query.get('api_key') !== API_KEY
    )
      return FAULTS[401](response);
    if ([...query.keys()].some((name) => !PARAMETERS.includes(name)))
      return refuse(400, 22)(response);

    const [, version, resource, id] = pathname.split('/');
    const found = state.films.find((each) => `${each.id}` === id || each.imdb_id === id);
    if (version !== '3') return FAULTS[404](response);
    if (resource === 'authentication') return json(response, 200, { success: true });
    if (resource === 'search') return json(response, 200, search(query));
    if (resource === 'find' && query.get('external_source') === 'imdb_id')
      return json(response, 200, { movie_results: found ? [row(found)] : [] });
    if (resource !== 'movie' || !found) return FAULTS[404](response);
    const titles = found.alternative.map((title) => ({ title }));
    return json(response, 200, {
      ...row(found),
      imdb_id: found.imdb_id,
      alternative_titles: { titles },
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return Object.assign(state, {
    settings: { TMDB_TOKEN: READ_TOKEN, TMDB_BASE_URL: `${url}/3`, TMDB_IMAGE_URL: `${url}/t/p` },
    close: () => void server.close().closeAllConnections(),
  });
}
export type TmdbStandIn = Awaited<ReturnType<typeof startTmdbStandIn>>;
