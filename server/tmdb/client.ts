import type { FastifyBaseLogger } from 'fastify';
import type { Config } from '../config';

export type TmdbClient = object;

export function createTmdbClient(_settings: Config['tmdb'], _log: FastifyBaseLogger): TmdbClient {
  return {};
}
