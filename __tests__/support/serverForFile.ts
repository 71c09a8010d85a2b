import { afterAll } from 'vitest';
import { hashSecret } from '../../server/features/accounts/tokens';
import { sql } from 'kysely';
import { startTestServer, type TestServer } from './server';
import { startTmdbStandIn } from './tmdbStandIn';

/** A server, with a TMDB stand-in behind it, that lasts for the test file. */
export async function serverForFile(settings: Record<string, string> = {}) {
  const tmdb = await startTmdbStandIn();
  const server = await startTestServer({ ...tmdb.settings, ...settings });
  afterAll(async () => {
    tmdb.close();
    await server.close();
  });
  return { server, tmdb };
}

/** Runs SQL as the restricted role, with no route in between. A null viewer is signed out. */
export function sqlAs(server: TestServer, viewer: { token: string } | null) {
  return (strings: TemplateStringsArray, ...values: unknown[]) =>
    server.database.transaction(
      viewer && hashSecret(viewer.token),
      async (db) => (await sql<Record<string, unknown>>(strings, ...values).execute(db)).rows,
    );
}

export const SEEDED = { seed: 1976 };
