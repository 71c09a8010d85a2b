import { sql } from 'kysely';
import { LIMITS } from '../../../src/utils/contract/fields/limits';
import type { MovieDetail } from '../../../src/utils/contract/api/movieSearch';
import type { Transaction } from '../../db/viewer';
import { orNotFound } from '../../http/refusal';
import { editionsOfMovie } from '../editions/readEdition';

const RATINGS = sql`reviews where movie_id = m.id and removal_note is null`;

export async function readMovie(db: Transaction, id: string): Promise<MovieDetail> {
  const movie = await db
    .selectFrom('movies as m')
    .select(['id', 'tmdb_id', 'title', 'release_year', 'poster_path', 'overview'])
    .select([
      sql<number | null>`(select round(avg(rating), 1)::float from ${RATINGS})`.as(
        'average_rating',
      ),
      sql<number>`(select count(*) from ${RATINGS})`.as('review_count'),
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
