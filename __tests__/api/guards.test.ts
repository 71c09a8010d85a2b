import * as fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { perform } from '../../server/commands/operations';
import { apiClient, approvedEdition, signUpModerator, signUp } from '../support/collectors';
import { SEEDED, serverForFile } from '../support/serverForFile';
import { previewOf } from '../support/importing';
import { startTestServer } from '../support/server';

const { server } = await serverForFile();
const user = await signUpModerator(server);
const { paths } = await apiClient(server.url).get('/openapi.json');
const routes = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods as object).map(([method, operation]) => ({
    method: method.toUpperCase(),
    path,
    operation,
  })),
);

test('only the public routes answer without a live token', async () => {
  const open = new Set();
  for (const { method, path } of routes) {
    const address = `${path.replace(/{line}/, '1').replace(/{\w+}/g, user.id)}?barcode=12345678&since=${user.id}_1_1:1:`;
    for (const token of [undefined, 'not-a-session']) {
      if ((await apiClient(server.url, token).send(method, address)).status !== 401) open.add(path);
    }
  }
  expect(routes.length).toBeGreaterThan(60);
  expect([...open].sort()).toEqual([
    '/auth/login',
    '/auth/reset',
    '/auth/signup',
    '/health',
    '/posters/tmdb-logo.png',
    '/posters/{size}/{file}',
  ]);
});

test('no bad input to any route gives a 500', async () => {
  const edition = await approvedEdition(server, user);
  const copy = await user.post('/copies', { edition_id: edition.id });
  const { id: importId } = await previewOf(server.url, user, 'Title\nKrull');
  const ids = [
    edition.id,
    edition.movie_id,
    copy.id,
    user.id,
    importId,
    (await user.post('/vcrs', { brand: 'JVC' })).id,
  ];
  const nasty = fc.constantFrom(
    ...[
      null,
      true,
      [],
      {},
      [[]],
      [null],
      { a: { b: 1 } },
      -1,
      0,
      1.5,
      2 ** 31,
      1e308,
      '',
      ' ',
      '\0',
      'a\ud800',
      'x'.repeat(6000),
    ],
    ...[
      "'; drop table users; --",
      '%',
      '\\',
      '__proto__',
      '9999999999999_' + user.id,
      `${user.id}_99999999999_9:1:`,
      '0000-00-00',
      '1'.repeat(30),
    ],
  );
  const plausible = (schema) => {
    if (schema.const ?? schema.enum) return fc.constantFrom(...(schema.enum ?? [schema.const]));
    if (schema.anyOf ?? schema.oneOf)
      return fc.oneof(...(schema.anyOf ?? schema.oneOf).map(plausible));
    if (schema.format === 'uuid') return fc.constantFrom(...ids);
    if (schema.type === 'array') return fc.array(valueFor(schema.items), { maxLength: 2 });
    if (schema.properties) {
      const fields = Object.entries(schema.properties).map(([name, field]) => [
        name,
        valueFor(field),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    return fc.constant(
      { integer: 2, number: 2, boolean: true, null: null }[schema.type] ?? '028485150485',
    );
  };
  const valueFor = (schema) => fc.oneof({ weight: 3, arbitrary: plausible(schema) }, nasty);
  const inAddress = (value: unknown) =>
    encodeURIComponent(
      `${JSON.stringify(value) && (typeof value === 'string' ? value : JSON.stringify(value))}`.toWellFormed(),
    );

  for (const { method, path, operation } of routes.filter(
    (route) => !/logout|posters/.test(route.path),
  )) {
    const parameters = operation.parameters ?? [];
    const schema = operation.requestBody?.content['application/json']?.schema;
    const inputs = fc.tuple(
      fc.tuple(...parameters.map((each) => valueFor(each.schema))),
      schema ? valueFor(schema) : fc.constant(undefined),
    );
    for (const [values, body] of await fc.sample(inputs, {
      ...SEEDED,
      numRuns: schema || parameters.length ? 30 : 1,
    })) {
      let address = `${path}?`;
      for (const [index, { name, in: place, required }] of parameters.entries()) {
        if (place === 'path') address = address.replace(`{${name}}`, inAddress(values[index]));
        else if (required || values[index] !== '028485150485')
          address += `${name}=${inAddress(values[index])}&`;
      }
      const reply = await user.send(method, address, body);
      expect(
        reply.status,
        `${method} ${address.slice(0, 200)} ${JSON.stringify(body)?.slice(0, 300)}`,
      ).toBeLessThan(500);
      if (reply.status >= 400 && reply.status !== 431)
        expect(reply.body.error.message).toBeTruthy();
    }
  }
});

test.each([
  ['{"title":', 400],
  [`{"title":"Krull","x":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 400],
  [JSON.stringify({ title: 'x'.repeat(200_000) }), 413],
])('broken, deep or huge body %# is refused', async (body, status) => {
  const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' };
  expect(
    (await server.app.inject({ method: 'POST', url: '/movies', headers, body })).statusCode,
  ).toBe(status);
});

test.each([
  ['none', [200, 200, 429]],
  ['10.0.0.0/8', [200, 200, 429]],
  ['', [200, 200, 200]],
  ['127.0.0.1', [200, 200, 200]],
])(
  'with TRUST_PROXY="%s", the rate limit counts the real client',
  async (TRUST_PROXY, expected) => {
    const limited = await startTestServer({ RATE_LIMIT_PER_MINUTE: '2', TRUST_PROXY }, server);
    onTestFinished(limited.close);
    async function statusesFor(forwardedFor: (n: number) => string) {
      const statuses = [];
      for (const n of [1, 2, 3])
        statuses.push(
          (
            await fetch(`${limited.url}/health`, {
              headers: { 'x-forwarded-for': forwardedFor(n) },
            })
          ).status,
        );
      return statuses;
    }
    expect(await statusesFor((n) => `192.0.2.${n}`)).toEqual(expected);
    // The proxy adds the real address after whatever the client claimed.
    expect((await statusesFor((n) => `192.0.2.${n}, 192.0.2.99`))[2]).toBe(429);
  },
);

test('replies carry the security headers, and private ones are never cached', async () => {
  const { headers } = await user.send('GET', '/shelf');
  expect(headers.get('content-security-policy')).toMatch(/^default-src 'self';(?!.*unsafe-inline)/);
  expect([headers.get('x-content-type-options'), headers.get('cache-control')]).toEqual([
    'nosniff',
    'no-store',
  ]);
});

test('no reply with a token may be stored, but the way to the app may', async () => {
  const { email, password, username } = await signUp(server);
  const anybody = apiClient(server.url);
  const code = (
    await perform({ name: 'user', act: 'reset password', who: username }, server.operator)
  )
    .split('\n')
    .at(-1);
  const replies = [
    await anybody.send('POST', '/auth/signup', {
      email: `new.${email}`,
      password,
      username: 'not_stored',
    }),
    await anybody.send('POST', '/auth/login', { email, password }),
    await anybody.send('POST', '/auth/reset', { email, password, code }),
  ];
  expect(
    replies.map(({ body, headers }) => [typeof body.token, headers.get('cache-control')]),
  ).toEqual(Array(3).fill(['string', 'no-store']));
  expect((await fetch(server.url, { redirect: 'manual' })).headers.get('cache-control')).toBeNull();
});
