import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './features/accounts/routes';
import { signInRoutes } from './features/accounts/signInRoutes';
import { signUpRoutes } from './features/accounts/signUpRoutes';
import { changeRoutes } from './features/changes/routes';
import { contributionRoutes } from './features/editions/contributionRoutes';
import { editionRoutes } from './features/editions/routes';
import { suggestionRoutes } from './features/editions/suggestionRoutes';
import { feedRoutes } from './features/feed/routes';
import { healthRoutes } from './features/health/routes';
import { importRoutes } from './features/imports/routes';
import { reportRoutes } from './features/moderation/reportRoutes';
import { moderationRoutes } from './features/moderation/routes';
import { posterRoutes } from './features/movies/posterRoutes';
import { movieRoutes } from './features/movies/routes';
import { blockRoutes } from './features/people/blockRoutes';
import { peopleRoutes } from './features/people/routes';
import { reviewRoutes } from './features/reviews/routes';
import { bulkRoutes } from './features/shelf/bulkRoutes';
import { shelfRoutes } from './features/shelf/routes';
import { topTenRoutes } from './features/topTen/routes';
import { vcrRoutes } from './features/vcrs/routes';
import { wantRoutes } from './features/wants/routes';
import { stateApiLevel, withApiLevel } from './http/apiLevel';
import { requireSessions } from './http/authentication';
import { registerBrowserBuild } from './http/browserBuild';
import { replyNotFound, replyWithError } from './http/errors';
import type { Feature, Services } from './http/feature';
import { registerGuards, serverOptions } from './http/guards';
import { describeApi } from './http/openapi';
import { createTmdbClient, type TmdbClient } from './tmdb/client';

declare module 'fastify' {
  interface FastifyInstance {
    tmdb: TmdbClient;
  }
}

const FEATURES: Feature[] = [
  healthRoutes,
  signUpRoutes,
  signInRoutes,
  accountRoutes,
  movieRoutes,
  posterRoutes,
  editionRoutes,
  shelfRoutes,
  bulkRoutes,
  changeRoutes,
  wantRoutes,
  contributionRoutes,
  suggestionRoutes,
  moderationRoutes,
  topTenRoutes,
  peopleRoutes,
  blockRoutes,
  reportRoutes,
  reviewRoutes,
  vcrRoutes,
  feedRoutes,
  importRoutes,
];

/** Builds the API without listening, so that tests run exactly what is served. */
export async function buildApp({
  config,
  database,
}: Omit<Services, 'tmdb'>): Promise<FastifyInstance> {
  const app: FastifyInstance = Fastify({
    ...serverOptions(config),
    frameworkErrors: (error, request, reply) => replyWithError(error, request, withApiLevel(reply)),
  });
  const tmdb = createTmdbClient(config.tmdb, app.log);
  app.decorate('tmdb', tmdb);

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(replyNotFound);

  stateApiLevel(app);
  await registerGuards(app, config);
  requireSessions(app, database);
  await describeApi(app);
  await registerBrowserBuild(app);
  for (const feature of FEATURES) await app.register(feature, { config, database, tmdb });
  return app;
}
