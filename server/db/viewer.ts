import type { Kysely } from 'kysely';
import type { SqlFunctions, Tables } from './generated';

/** The hex SHA-256 of a session token, or null for somebody who is signed out. */
export type SessionHash = string | null;

/** An open transaction in which row-level security applies to one viewer. */
export type Transaction = Kysely<Tables>;

/** Calls one of the database's functions, and returns its result as text. */
export type CallSql<Before extends unknown[] = []> = <Name extends keyof SqlFunctions>(
  ...call: [...Before, sqlFunction: Name, args: Readonly<Parameters<SqlFunctions[Name]>>]
) => Promise<string | null>;

/**
 * The only way for a route to reach the database. Both calls run as the restricted role and start
 * with `enter_session`, which sets the viewer or refuses a session that has ended.
 */
export interface ViewerDatabase {
  /**
   * Commits when `work` returns and rolls back when it throws. Throws if nested in another. After a
   * deadlock `work` runs again, so it must touch nothing but the database.
   */
  transaction: <Result>(
    session: SessionHash,
    work: (db: Transaction) => Promise<Result>,
  ) => Promise<Result>;

  /** Takes a single prepared round trip. */
  call: CallSql<[session: SessionHash]>;
}

/** For work that takes several transactions on behalf of one viewer. */
export interface Caller {
  database: ViewerDatabase;
  session: SessionHash;
}
