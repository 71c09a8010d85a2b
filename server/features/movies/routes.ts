import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { editionPage } from '../../../src/utils/contract/api/edition';
import { noContent } from '../../../src/utils/contract/fields/values';
import { type Movie, movieParams } from '../../../src/utils/contract/api/movie';
import {
  movieDetail,
  movieSearch,
  movieSearchQuery,
  newTitle,
  titleFields,
  titleMatch,
  titlePage,
} from '../../../src/utils/contract/api/movieSearch';
import { countedPageQuery, pageQuery } from '../../../src/utils/contract/api/paging';
import { storedKeys } from '../../../src/utils/contract/titles/titleKeys';
import type { Feature } from '../../http/feature';
import { fetchPage } from '../../http/paging';
import { callFunction } from '../../http/sqlFunctions';
import { editionsOfMovie } from '../editions/readEdition';
import { readMovie } from './readMovie';
import { resolveMovieId } from './resolveMovie';
import { searchMovies } from './search/searchMovies';
import { addTitle } from './titleToBuildOn';

export const movieRoutes: Feature = async (app, { database, tmdb }) => {
  const params = movieParams;
  const response = { 200: movieDetail };

  app.get(
    '/movies/search',
    {
      schema: {
        summary: 'Search the catalog and TMDB by title, or by an IMDb or TMDB link',
        querystring: movieSearchQuery,
        response: { 200: movieSearch },
      },
    },
    ({ session, query }) => searchMovies({ database, session, tmdb }, query),
  );

  app.get(
    '/movies/:id',
    { schema: { summary: 'One movie, by catalog or TMDB id', params, response } },
    async ({ session, params, log }) => {
      const id = await resolveMovieId({ database, session, tmdb }, params.id, log);
      return database.transaction(session, (db) => readMovie(db, id));
    },
  );

  app.get(
    '/movies/:id/editions',
    {
      schema: {
        summary: 'A movie’s editions',
        params,
        querystring: countedPageQuery,
        response: { 200: editionPage },
      },
    },
    async ({ session, params, query, log }) => {
      const id = await resolveMovieId({ database, session, tmdb }, params.id, log);
      return database.transaction(session, (db) => editionsOfMovie(db, id, query));
    },
  );

  app.post(
    '/movies',
    { schema: { summary: 'Add a title by hand', body: newTitle, response } },
    ({ session, body: { id = randomUUID(), ...fields } }) =>
      database.transaction(session, async (db) => readMovie(db, await addTitle(db, id, fields))),
  );

  app.patch(
    '/movies/:id',
    {
      schema: {
        summary: 'Correct a title that you added',
        params,
        body: titleFields.partial(),
        response,
      },
    },
    async ({ session, params, body, log }) => {
      const id = await resolveMovieId({ database, session, tmdb }, params.id, log);
      return database.transaction(session, async (db) => {
        const { title, release_year } = { ...(await readMovie(db, id)), ...body };
        await callFunction(db, 'correct_title', id, title, release_year, storedKeys(title));
        return readMovie(db, id);
      });
    },
  );

  app.delete(
    '/movies/:id',
    {
      schema: {
        summary: 'Delete a title that you added and no longer use',
        params,
        response: { 204: noContent },
      },
    },
    async ({ session, params, log }, reply) => {
      const id = await resolveMovieId({ database, session, tmdb }, params.id, log);
      await database.call(session, 'delete_title', [id]);
      return reply.code(204).send();
    },
  );

  app.post(
    '/movies/:id/match',
    {
      schema: {
        summary: 'Move your copies, editions and review from a title that you added to a TMDB film',
        params,
        body: titleMatch,
        response,
      },
    },
    async ({ session, params, body, log }) => {
      const title = await resolveMovieId({ database, session, tmdb }, params.id, log);
      const film = await resolveMovieId({ database, session, tmdb }, `${body.tmdb_id}`, log);
      return database.transaction(session, async (db) => {
        await callFunction(db, 'match_title', title, film);
        return readMovie(db, film);
      });
    },
  );

  app.get(
    '/me/titles',
    {
      schema: {
        summary: 'The titles that you added by hand and can still change',
        querystring: pageQuery,
        response: { 200: titlePage },
      },
    },
    ({ session, query }) =>
      database.transaction(session, (db) => {
        const titles = db
          .selectFrom(sql<{ id: string; created_at: string }>`editable_titles()`.as('t'))
          .select(['id', 'created_at'])
          .select(
            sql<Movie>`(select document from movie_documents m where m.id = t.id)`.as('movie'),
          );
        return fetchPage(titles, query, (row) => row.movie);
      }),
  );
};
