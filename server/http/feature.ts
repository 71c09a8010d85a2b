import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Config } from '../config';
import type { ViewerDatabase } from '../db/viewer';
import type { TmdbClient } from '../tmdb/client';

export interface Services {
  config: Config;
  database: ViewerDatabase;
  tmdb: TmdbClient;
}

/** The routes of one area. */
export type Feature = FastifyPluginAsyncZod<Services>;
