import { sql } from 'kysely';
import type { MovieDetail } from '../../../src/utils/contract/api/movieSearch';
import { LIMITS } from '../../../src/utils/contract/fields/limits';
import type { Transaction } from '../../db/viewer';
import { orNotFound } from '../../http/refusal';
import { editionsOfMovie } from '../editions/readEdition';

export async function readMovie(db: Transaction, id: string): Promise<MovieDetail> {
  const movie = await db
    .selectFrom('movies as m')
    .select(['id', 'tmdb_id', 'title', 'release_year', 'poster_path', 'overview'])
    .select([
      sql<number | null>`(rating_of(m.id)).average_rating`.as('average_rating'),
      sql<number>`(rating_of(m.id)).review_count`.as('review_count'),
      sql<MovieDetail['my_review']>`(
        select document from review_documents where movie_id = m.id and user_id = viewer_id())`.as(
        'my_review',
      ),
      sql<boolean>`is_editable_title(m.id)`.as('editable'),
      sql<boolean>`not can_build_on(m.id)`.as('added_by_another'),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(orNotFound('movie'));
  const { items, next_cursor } = await editionsOfMovie(db, id, {
    cursor: 0,
    limit: LIMITS.page.max,
  });
  return {
    ...movie,
    anothers: movie.added_by_another,
    editions: items,
    editions_cursor: next_cursor,
  };
}
