import { type Expression, sql, type SqlBool } from 'kysely';
import { noContent } from '../../../src/utils/contract/fields/values';
import { movieParams } from '../../../src/utils/contract/api/movie';
import { pageQuery } from '../../../src/utils/contract/api/paging';
import {
  review,
  type ReviewInput,
  reviewPage,
  reviewSave,
} from '../../../src/utils/contract/api/review';
import type { Feature } from '../../http/feature';
import { fetchPage, PAGED_DOCUMENT } from '../../http/paging';
import { changedSinceSeen, Refusal } from '../../http/refusal';
import { callFunction } from '../../http/sqlFunctions';
import { resolveMovieId } from '../movies/resolveMovie';

const NOT_IN_CATALOG = new Refusal(
  403,
  'forbidden',
  'This is another collector’s own title. It can be reviewed once it joins the catalog.',
);

function isOneOf(reviews: ReviewInput[]): Expression<SqlBool> {
  const rows = reviews.map(({ rating, body }) => sql`(${rating}, ${body ?? ''})`);
  return sql`(reviews.rating, coalesce(reviews.body, '')) in (${sql.join(rows)})`;
}

export const reviewRoutes: Feature = async (app, { database, tmdb }) => {
  const params = movieParams;

  app.get(
    '/movies/:id/reviews',
    {
      schema: {
        summary: 'A movie’s reviews, newest first',
        params,
        querystring: pageQuery,
        response: { 200: reviewPage },
      },
    },
    async ({ session, params, query, log }) => {
      const movieId = await resolveMovieId({ database, session, tmdb }, params.id, log);
      return database.transaction(session, (db) => {
        const reviews = db
          .selectFrom('review_documents')
          .select(PAGED_DOCUMENT)
          .where(
            sql<boolean>`movie_id = any (${movieId}::uuid || array(select id from movies where merged_into = ${movieId}))`,
          );
        return fetchPage(reviews, query, (row) => row.document);
      });
    },
  );

  app.put(
    '/movies/:id/review',
    {
      schema: {
        summary: 'Rate and review a movie',
        params,
        body: reviewSave,
        response: { 200: review },
      },
    },
    async ({ session, params, body: { rating, body = null, seen }, log }) => {
      const movie_id = await resolveMovieId({ database, session, tmdb }, params.id, log);
      return database.transaction(session, async (db) => {
        if (!(await callFunction(db, 'can_build_on', movie_id))) throw NOT_IN_CATALOG;
        const replaceable = [{ rating, body }, ...(seen ? [seen] : [])];
        const { id } = await db
          .insertInto('reviews')
          .values({ movie_id, rating, body })
          .onConflict((key) => {
            const replace = key.columns(['user_id', 'movie_id']).doUpdateSet({ rating, body });
            return seen === undefined ? replace : replace.where(isOneOf(replaceable));
          })
          .returning('id')
          .executeTakeFirstOrThrow(() => changedSinceSeen('Your review'));
        const saved = db.selectFrom('review_documents').select('document').where('id', '=', id);
        return (await saved.executeTakeFirstOrThrow()).document;
      });
    },
  );

  app.delete(
    '/movies/:id/review',
    { schema: { summary: 'Delete your review', params, response: { 204: noContent } } },
    async ({ session, viewerId, params, log }, reply) => {
      const movieId = await resolveMovieId({ database, session, tmdb }, params.id, log);
      await database.transaction(session, (db) =>
        db
          .deleteFrom('reviews')
          .where('movie_id', '=', movieId)
          .where('user_id', '=', viewerId)
          .execute(),
      );
      return reply.code(204).send();
    },
  );
};
