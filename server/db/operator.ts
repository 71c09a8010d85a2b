import { type Engine, inTransaction } from './engine';

export type Query = <Row = Record<string, unknown>>(
  sql: string,
  values?: unknown[],
) => Promise<Row[]>;

/** The unrestricted way in, for migrations, backups, jobs and commands. No route imports it. */
export interface Operator {
  query: Query;
  transaction<Result>(work: (query: Query) => Promise<Result>, mode?: string): Promise<Result>;
}

export function createOperator(engine: Engine): Operator {
  return {
    query: async (sql, values) =>
      (await engine.unrestricted((connection) => connection.query(sql, values))).rows,

    // With row_security off, a query that a row rule would filter fails instead.
    transaction: (work, mode = '') =>
      engine.unrestricted((connection) =>
        inTransaction(connection, `begin ${mode}; set local row_security = off`, () =>
          work(async (sql, values) => (await connection.query(sql, values)).rows),
        ),
      ),
  };
}
