import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { TitleFields } from '../../../src/utils/contract/api/movieSearch';
import { storedKeys } from '../../../src/utils/contract/titles/titleKeys';
import type { Transaction } from '../../db/viewer';
import { orNotFound } from '../../http/refusal';
import { callFunction } from '../../http/sqlFunctions';

/** An id that exists is passed over, so a retry is safe. */
export async function addTitle(db: Transaction, id: string, fields: TitleFields): Promise<string> {
  const title = { id, ...fields, keys: storedKeys(fields.title) };
  await callFunction(db, 'add_titles', JSON.stringify([title]));
  return id;
}

/** That movie or, if it is somebody else's hand-added title, the viewer's own with the same words. */
export async function titleToBuildOn(db: Transaction, movieId: string): Promise<string> {
  const { is_usable, merged_into, ...words } = await db
    .selectFrom('movies')
    .select([
      'title',
      'release_year',
      'merged_into',
      sql<boolean>`can_build_on(id)`.as('is_usable'),
    ])
    .where('id', '=', movieId)
    .executeTakeFirstOrThrow(orNotFound('movie'));
  if (is_usable || merged_into) return merged_into ?? movieId;
  const own = await callFunction(db, 'own_title_named', words.title, words.release_year);
  return own || addTitle(db, randomUUID(), words);
}

/** These changes, with any movie that they name replaced by one that the viewer may build on. */
export async function withOwnTitle<Changes extends object>(
  db: Transaction,
  changes: Changes & { movie_id?: string },
): Promise<Changes> {
  if (!changes.movie_id) return changes;
  return { ...changes, movie_id: await titleToBuildOn(db, changes.movie_id) };
}
