import { sql } from 'kysely';
import { id, idParams } from '../../../src/utils/contract/fields/values';
import {
  catalogTitlePage,
  decided,
  type Decided,
  editionMerging,
  explained,
  merging,
  repairImpact,
} from '../../../src/utils/contract/api/moderation';
import { type Movie, movieParams } from '../../../src/utils/contract/api/movie';
import { pageLimit, pageQuery } from '../../../src/utils/contract/api/paging';
import type { SqlFunctions } from '../../db/generated';
import type { SessionHash } from '../../db/viewer';
import type { Feature } from '../../http/feature';
import { fetchPage } from '../../http/paging';
import { sendJson } from '../../http/sqlFunctions';
import { type CatalogFinds, lookUpInCatalog } from '../imports/matching/catalogLookup';
import { matchRow } from '../imports/matching/matchRow';
import { readRow } from '../imports/sheet/readRow';
import { resolveMovieId } from '../movies/resolveMovie';
import type { Searcher } from '../movies/search/sources';

// Each is looked up at TMDB.
const TITLES_PAGE = { default: 10, max: 20 };

async function likelyFilm(
  searcher: Searcher,
  { title, release_year }: Movie,
): Promise<Movie | null> {
  const row = readRow([title, `${release_year ?? ''}`], {
    headers: ['', ''],
    fields: ['title', 'year'],
    date_order: null,
  });
  const [finds] = await lookUpInCatalog(searcher, [row], true);
  const { movie, options } = await matchRow(searcher, row, finds as CatalogFinds);
  return movie ?? options?.[0]?.movie ?? null;
}

export const repairRoutes: Feature = async (app, { database, tmdb }) => {
  const response = { 200: decided };
  const repair = async (
    session: SessionHash,
    ...args: Parameters<SqlFunctions['make_repair']>
  ): Promise<Decided> => ({
    decision_id: (await database.call(session, 'make_repair', args)) as string,
  });

  app.get(
    '/moderation/impact/:id',
    {
      schema: {
        summary: 'What merging or retiring this edition or movie would move',
        params: idParams,
        response: { 200: repairImpact },
      },
    },
    async ({ session, params }, reply) =>
      sendJson(reply, await database.call(session, 'repair_impact', [params.id])),
  );

  app.post(
    '/moderation/editions/:id/merge',
    {
      schema: {
        summary: 'Merge an approved edition into another',
        params: idParams,
        body: editionMerging,
        response,
      },
    },
    ({ session, params, body }) =>
      repair(session, 'edition_merge', params.id, body.into, body.note ?? null),
  );

  app.post(
    '/moderation/editions/:id/retire',
    {
      schema: {
        summary: 'Take an edition out of the catalog. Its copies keep its details',
        params: idParams,
        body: explained,
        response,
      },
    },
    ({ session, params, body }) => repair(session, 'edition_retire', params.id, null, body.note),
  );

  app.post(
    '/moderation/movies/:id/merge',
    {
      schema: {
        summary: 'Merge a film into another',
        params: movieParams,
        body: merging,
        response,
      },
    },
    async ({ session, params, body, log }) => {
      const resolve = (id: string): Promise<string> =>
        resolveMovieId({ database, session, tmdb }, id, log);
      // A film that was merged meanwhile must be refused, not followed to the one that was kept.
      const merged = id.safeParse(params.id).data ?? (await resolve(params.id));
      return repair(session, 'movie_merge', merged, await resolve(body.into), body.note ?? null);
    },
  );

  app.get(
    '/moderation/titles',
    {
      schema: {
        summary: 'Hand-added titles in the catalog, each with its likely TMDB film',
        querystring: pageQuery.extend({ limit: pageLimit(TITLES_PAGE) }),
        response: { 200: catalogTitlePage },
      },
    },
    async ({ session, query }) => {
      const page = await database.transaction(session, (db) => {
        const titles = db
          .selectFrom('movies')
          .select([
            'id',
            'tmdb_id',
            'title',
            'release_year',
            'poster_path',
            'cached_at as created_at',
          ])
          .where(sql<boolean>`tmdb_id is null and is_public and merged_into is null`);
        const listed = db
          .selectFrom(titles.as('t'))
          .select(['id', 'created_at', sql<Movie>`to_json(t)`.as('movie')]);
        return fetchPage(listed, query, (row) => row.movie, 'oldest first');
      });
      const searcher = { database, session, tmdb: tmdb.forJob() };
      const items = await Promise.all(
        page.items.map(async (movie) => ({ ...movie, likely: await likelyFilm(searcher, movie) })),
      );
      return { ...page, items };
    },
  );
};
