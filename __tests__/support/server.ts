import { buildApp } from '../../server/app';
import { readConfig } from '../../server/config';
import type { OpenDatabase } from '../../server/db/open';
import { checkReplies } from './checkReplies';
import { testDatabase } from './databases';
import { NO_TMDB } from './serverProcess';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real API on loopback. Given a database, it is one more process in front of that. */
export async function startTestServer(
  settings: Record<string, string> = {},
  shared?: OpenDatabase,
) {
  const opened = shared ?? (await testDatabase());
  const config = readConfig({
    RATE_LIMIT_PER_MINUTE: '0',
    LOG_LEVEL: 'error',
    ...NO_TMDB,
    ...settings,
  });
  const app = await buildApp({ config, database: opened.database });
  const assertRepliesFitted = checkReplies(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  async function close() {
    app.server.closeAllConnections();
    await app.close();
    if (!shared) await opened.close();
    assertRepliesFitted();
  }
  return { ...opened, app, config, url, close };
}
