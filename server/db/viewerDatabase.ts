import { AsyncLocalStorage } from 'node:async_hooks';
import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { type Connection, type Engine, inTransaction, runAlone } from './engine';
import type { Tables } from './generated';
import type { Transaction, ViewerDatabase } from './viewer';

const preparedNames = new Map<string, string>();

/** Reads are prepared, since planning through row rules costs more than running. Writes vary by field. */
function preparedName(connection: Connection, sql: string): string | undefined {
  if (connection.setUpEachTime || !sql.startsWith('select')) return undefined;
  if (!preparedNames.has(sql)) preparedNames.set(sql, `read ${preparedNames.size}`);
  return preparedNames.get(sql);
}

function queriesOn(connection: Connection, transaction: { open: boolean }): Transaction {
  const query = (sql: string, values: unknown[]): Promise<pg.QueryResult> => {
    // By now the connection may be serving somebody else.
    if (!transaction.open) throw new Error('The transaction has ended.');
    return connection.client.query({ name: preparedName(connection, sql), text: sql, values });
  };
  const client = { query, release: () => undefined } as unknown as PostgresPoolClient;
  const pool = { connect: async () => client, end: async () => undefined };
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

// FROM runs first, so the role is checked and the viewer set before anything that is selected.
const asViewer = (session: string): string => `from request_gate, enter_session(${session})`;

// A deadlock and a serialization failure. A missing reference and a broken row rule count too, since
// a merge may have moved what the request had just read.
const LOST_A_RACE = ['40P01', '40001', '23503', '42501'];
const MOST_TRIES = 3;

export function createViewerDatabase(engine: Engine): ViewerDatabase {
  // The loser of a deadlock or a race has changed nothing, and the winner is out of its way by the next try.
  async function restricted<Result>(
    work: (connection: Connection) => Promise<Result>,
  ): Promise<Result> {
    for (let tries = 1; ; tries++) {
      try {
        return await engine.restricted(work);
      } catch (error) {
        if (!LOST_A_RACE.includes((error as pg.DatabaseError).code ?? '') || tries === MOST_TRIES)
          throw error;
      }
    }
  }

  const current = new AsyncLocalStorage<{ open: boolean }>();
  function refuseNesting(): void {
    if (current.getStore()?.open) throw new Error('A transaction is already open here.');
  }

  return {
    async transaction(session, work) {
      refuseNesting();
      const first = `select ${asViewer(session ? pg.escapeLiteral(session) : 'null')}`;
      return restricted((connection) => {
        const state = { open: true };
        return inTransaction(connection, { first }, () =>
          current
            .run(state, () => work(queriesOn(connection, state)))
            .finally(() => (state.open = false)),
        );
      });
    },

    async call(session, sqlFunction, args) {
      refuseNesting();
      const placeholders = args.map((_, index) => `$${index + 2}`).join(', ');
      const text = `select ${pg.escapeIdentifier(sqlFunction)}(${placeholders})::text ${asViewer('$1')}`;
      const { rows } = await restricted((connection) =>
        runAlone(connection, () =>
          connection.client.query<[string | null]>({
            name: preparedName(connection, text),
            text,
            values: [session, ...args],
            rowMode: 'array',
          }),
        ),
      );
      return rows[0]?.[0] ?? null;
    },
  };
}
