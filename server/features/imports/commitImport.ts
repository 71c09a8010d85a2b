import { LIMITS } from '../../../src/utils/contract/fields/limits';
import type { Caller } from '../../db/viewer';
import { markOwned } from './owned/markOwned';

/** Does the work in short steps, so that others get their turn. Nothing shows until the last. */
export async function commitImport(caller: Caller, id: string): Promise<void> {
  const { database, session } = caller;
  // The shelf may have changed since the preview, by another import of the same file above all.
  if ((await database.call(session, 'prepare_commit', [id])) === 'true')
    await markOwned(caller, id);
  while ((await database.call(session, 'commit_step', [id, LIMITS.import.rows])) === 'true');
}
