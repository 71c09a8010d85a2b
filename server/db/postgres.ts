import pg from 'pg';
import {
  type Connection,
  type Engine,
  RESTRICTED_ROLE,
  setAll,
  SETTINGS,
  types,
  type WithConnection,
} from './engine';

type Settings = typeof SETTINGS;

/**
 * A pooler greets a client with a process id of its own making. One that goes unnoticed leaks
 * nothing: `enter_session` refuses every request on a connection that has lost its role.
 */
async function setUp(client: pg.PoolClient, settings: Settings): Promise<Connection> {
  const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
  const isDirect = 'processID' in client && client.processID === rows[0]?.pid;
  if (isDirect) await client.query(setAll(settings, 'session'));
  return { client, setUpEachTime: isDirect ? null : setAll(settings, 'local') };
}

function createPool(url: string, max: number, settings: Settings): [pg.Pool, WithConnection] {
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

  const ready = new WeakMap<pg.PoolClient, Connection>();
  const lend: WithConnection = async (work) => {
    const client = await pool.connect();
    try {
      const connection = ready.get(client) ?? (await setUp(client, settings));
      ready.set(client, connection);
      return await work(connection);
    } finally {
      client.release();
    }
  };
  return [pool, lend];
}

export function openPostgres(url: string, poolSize: number): Engine {
  const [requests, restricted] = createPool(url, poolSize, {
    ...SETTINGS,
    statement_timeout: '60s',
    // Every query is a few index lookups, for which starting parallel workers only adds delay.
    max_parallel_workers_per_gather: '0',
    role: RESTRICTED_ROLE,
  });
  const [operations, unrestricted] = createPool(url, 2, { ...SETTINGS, role: 'none' });
  return {
    restricted,
    unrestricted,
    async close() {
      await Promise.all([requests.end(), operations.end()]);
    },
  };
}
