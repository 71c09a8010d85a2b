import { randomBytes, randomInt } from 'node:crypto';
import { checkDigit } from '../../src/utils/contract/tapes/barcode';

export const PASSWORD = 'be kind rewind';

/** The parts of a test server that seeding needs. */
export interface SeedTarget {
  url: string;
  operator: { query(sql: string, params?: unknown[]): Promise<unknown> };
}

/* eslint-disable @typescript-eslint/no-explicit-any -- tests read replies freely */
export interface Reply {
  status: number;
  body: any;
  headers: Headers;
}

/** Calls the API over HTTP. `send` returns any reply; the verbs return the body or throw. */
export function apiClient(url: string, token?: string) {
  async function send(method: string, path: string, body?: unknown): Promise<Reply> {
    const response = await fetch(`${url}${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const { status, headers } = response;
    return { status, headers, body: await (isJson ? response.json() : response.text()) };
  }

  const verb =
    (method: string) =>
    async (path: string, body?: unknown): Promise<any> => {
      const reply = await send(method, path, body);
      if (reply.status < 300) return reply.body;
      throw new Error(`${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
    };
  const get = verb('GET');

  /** Every item of a paged list. */
  async function all(path: string): Promise<any[]> {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
      items.push(...page.items);
      cursor = page.next_cursor;
    }
    return items;
  }

  const [post, put, patch] = [verb('POST'), verb('PUT'), verb('PATCH')];
  return { send, get, all, post, put, patch, delete: verb('DELETE') };
}
/* eslint-enable @typescript-eslint/no-explicit-any */

export type Collector = Awaited<ReturnType<typeof signUp>>;

/** A new account. The name gets a suffix, so that tests can share a server. */
export async function signUp(server: Pick<SeedTarget, 'url'>, name = 'collector') {
  const username = `${name}_${randomBytes(3).toString('hex')}`;
  const account = { username, email: `${username}@example.com`, password: PASSWORD };
  const { token, user } = await apiClient(server.url).post('/auth/signup', account);
  return { ...account, id: user.id as string, token, user, ...apiClient(server.url, token) };
}

export async function signUpModerator(server: SeedTarget, name = 'moderator') {
  const moderator = await signUp(server, name);
  await server.operator.query('update users set is_moderator = true where id = $1', [moderator.id]);
  return moderator;
}

export async function befriend(one: Collector, other: Collector) {
  await one.post('/friends', { user_id: other.id });
  await other.post('/friends', { user_id: one.id });
}

/** A pending edition, of a new hand-added title unless `movie_id` is given. */
export async function submitEdition(
  collector: Collector,
  { title = 'Deathstalker', year = 1983, ...fields }: Record<string, unknown> = {},
) {
  fields.movie_id ??= (await collector.post('/movies', { title, release_year: year })).id;
  return collector.post('/editions', { distributor: 'Vestron Video', ...fields });
}

/** An edition that is already in the catalog, for tests that are not about its review. */
export async function approvedEdition(
  server: SeedTarget,
  collector: Collector,
  fields: Record<string, unknown> = {},
) {
  const { id } = await submitEdition(collector, fields);
  await server.operator.query(`update editions set status = 'approved' where id = $1`, [id]);
  return collector.get(`/editions/${id}`);
}

/** A valid UPC-A that no other test uses. */
export function newBarcode() {
  const body = `0${randomInt(1e9, 1e10)}`;
  return body + checkDigit(body);
}

/** Copies with no edition, of new hand-added titles. */
export async function addCopies(collector: Collector, titles: string[], fields = {}) {
  const copies = [];
  for (const title of titles) {
    const movie = await collector.post('/movies', { title });
    copies.push(await collector.post('/copies', { movie_id: movie.id, ...fields }));
  }
  return copies;
}
