import type { Kysely } from 'kysely';
import type { Tables } from './tables';

/** The hex SHA-256 of a session token, or null for somebody who is signed out. */
export type SessionHash = string | null;

/** An open transaction in which row-level security applies to one viewer. */
export type Transaction = Kysely<Tables>;

/**
 * The only way for a route to reach the database. Both calls run as the restricted role and start
 * with `enter_session`, which sets the viewer or refuses a session that has ended.
 */
export interface ViewerDatabase {
  /** Commits when `work` returns and rolls back when it throws. Throws if nested in another. */
  transaction<Result>(
    session: SessionHash,
    work: (db: Transaction) => Promise<Result>,
  ): Promise<Result>;

  /** Calls one SQL function in a single prepared round trip, and returns its result as text. */
  call(session: SessionHash, sqlFunction: string, args: readonly unknown[]): Promise<string | null>;
}
