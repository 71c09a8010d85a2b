import type { Me, Session } from '../../../src/utils/contract/account';
import type { SessionHash, ViewerDatabase } from '../../db/viewer';
import { newSessionToken } from './tokens';

/**
 * Runs one of the SQL functions that end in a new session, which all take its hash last.
 * Null means that the function did not accept the proof.
 */
export async function openSession(
  database: ViewerDatabase,
  current: SessionHash,
  sqlFunction: 'sign_up' | 'sign_in' | 'reset_password' | 'change_password',
  args: string[],
): Promise<Session | null> {
  const { token, hash } = newSessionToken();
  const user = await database.call(current, sqlFunction, [...args, hash]);
  return user === null ? null : { token, user: JSON.parse(user) as Me };
}
