import { type Connection, type Engine, inTransaction, runAlone } from './engine';

export type Query = <Row = Record<string, unknown>>(
  sql: string,
  values?: readonly unknown[],
) => Promise<Row[]>;

/** The unrestricted way in, for migrations, backups, jobs and commands. No route imports it. */
export interface Operator {
  query: Query;
  transaction: <Result>(work: (query: Query) => Promise<Result>, mode?: string) => Promise<Result>;
}

const queriesOn =
  ({ client }: Connection): Query =>
  async <Row>(sql: string, values: readonly unknown[] = []) =>
    (await client.query(sql, [...values])).rows as Row[];

export function createOperator(engine: Engine): Operator {
  return {
    query: (sql, values) =>
      engine.unrestricted((connection) =>
        runAlone(connection, () => queriesOn(connection)(sql, values)),
      ),

    // With row_security off, a query that a row rule would filter fails instead.
    transaction: (work, mode) =>
      engine.unrestricted((connection) =>
        inTransaction(connection, { mode, first: 'set local row_security = off' }, () =>
          work(queriesOn(connection)),
        ),
      ),
  };
}
