import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { databaseTypes, TYPES_FILE } from '../../scripts/databaseTypes';
import { serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();

test('the generated types are those of the database; if not, run `npm run generate`', async () => {
  expect(readFileSync(TYPES_FILE, 'utf8')).toBe(await databaseTypes(server.operator.query));
});

// Neither the compiler nor PostgreSQL looks inside a SQL string or a PL/pgSQL body before it runs.
test('every function that is named in SQL exists', async () => {
  const rows = await server.operator.query(
    `select replace(pronamespace::regnamespace || '.', 'pg_catalog.', 'public.') || proname as name from pg_proc`,
  );
  const known = new Set(rows.map(({ name }) => (name as string).replace('public.', '')));
  const named = readdirSync('server', { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.(ts|sql)$/.test(file) && !file.startsWith('migrations'))
    .flatMap((file) =>
      [
        ...readFileSync(`server/${file}`, 'utf8').matchAll(/(private\.\w+|\b[a-z]+_[a-z_]+)\(/g),
      ].map(([, name]) => ({ file, name })),
    );
  expect(named.length).toBeGreaterThan(300);
  expect(named.filter(({ name }) => !known.has(name))).toEqual([]);
});
