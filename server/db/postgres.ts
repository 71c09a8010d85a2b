import pg from 'pg';
import {
  type Connection,
  type Engine,
  RESTRICTED_ROLE,
  SESSION_SETTINGS,
  types,
  type WithConnection,
} from './engine';

function createPool(url: string, max: number, setUp: string): [pg.Pool, WithConnection] {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    types,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
  });
  // A restart of the database breaks connections. The pool drops them, and their queries fail.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const ready = new WeakSet<Connection>();
  const lend: WithConnection = async (work) => {
    const client = await pool.connect();
    try {
      if (!ready.has(client)) await client.query(setUp);
      ready.add(client);
      return await work(client);
    } finally {
      client.release();
    }
  };
  return [pool, lend];
}

export function openPostgres(url: string, poolSize: number): Engine {
  // Every query is a few index lookups, for which starting parallel workers only adds delay.
  const limits = `set statement_timeout = '60s'; set max_parallel_workers_per_gather = 0`;
  const asViewer = `${SESSION_SETTINGS}; ${limits}; set role ${RESTRICTED_ROLE}`;
  const [requests, restricted] = createPool(url, poolSize, asViewer);
  const [operations, unrestricted] = createPool(url, 2, SESSION_SETTINGS);
  return {
    restricted,
    unrestricted,
    async close() {
      await Promise.all([requests.end(), operations.end()]);
    },
  };
}
