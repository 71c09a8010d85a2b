import { expect, test } from 'vitest';
import { API_LEVEL, API_LEVEL_HEADER, NO_SUCH_ROUTE } from '../../src/utils/contract/api/apiLevel';
import { apiClient, signUp } from '../support/collectors';
import { serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();

test.each([
  ['GET', '/shelf', 200],
  ['GET', '/shelf/export.csv', 200],
  ['POST', '/auth/logout', 204],
  ['POST', '/copies', 400],
  ['GET', '/editions/%E0%A4%A', 400],
  ['GET', '/not-written-yet', 404],
])('%s %s answers %i with the API level', async (method, path, expected) => {
  const { status, headers } = await (await signUp(server)).send(method, path);
  expect([status, headers.get(API_LEVEL_HEADER)]).toEqual([expected, `${API_LEVEL}`]);
});

test('a missing route answers with the code that apps know it by, also with no token', async () => {
  const { body } = await apiClient(server.url).send('GET', '/not-written-yet');
  expect(body.error.code).toBe(NO_SUCH_ROUTE);
});
