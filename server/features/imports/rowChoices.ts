import type { RowChoice } from '../../../src/utils/contract/api/imports';
import type { Transaction } from '../../db/viewer';
import { readEdition } from '../editions/readEdition';
import { titleToBuildOn } from '../movies/titleToBuildOn';
import { leftOut, NEW_TITLE, type Outcome } from './outcome';

export const KEEPS_ITS_TITLE = leftOut('No film was found for it, so it stays as it is.');

/** What the user's choice makes of a row. Any `movie_id` in it is a catalog uuid by now. */
export async function outcomeOfChoice(db: Transaction, choice: RowChoice): Promise<Outcome> {
  if (choice.choice === 'leave_out') return leftOut('You left it out.');
  if (choice.choice !== 'movie') return NEW_TITLE;
  const edition = choice.edition_id ? await readEdition(db, choice.edition_id) : undefined;
  const movie = await db
    .selectFrom('movies')
    .select(['id', 'tmdb_id', 'imdb_id', 'title', 'release_year', 'poster_path'])
    .where('id', '=', edition?.movie_id ?? (await titleToBuildOn(db, choice.movie_id)))
    .executeTakeFirstOrThrow();
  return { state: 'matched', movie, edition };
}
