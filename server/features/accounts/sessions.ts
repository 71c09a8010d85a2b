import type { Me, Session } from '../../../src/utils/contract/api/account';
import { newSessionToken } from './tokens';

/**
 * `prove` calls one of the SQL functions that end in a new session with this hash. Null means that
 * the function did not accept the proof.
 */
export async function openSession(
  prove: (sessionHash: string) => Promise<string | null>,
): Promise<Session | null> {
  const { token, hash } = newSessionToken();
  const user = await prove(hash);
  return user === null ? null : { token, user: JSON.parse(user) as Me };
}
