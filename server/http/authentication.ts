import type { FastifyInstance } from 'fastify';
import type { SessionHash, ViewerDatabase } from '../db/viewer';
import { hashSecret } from '../features/accounts/tokens';
import { Refusal } from './refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Answers without a token. */
    public?: boolean;
    /** Its reply is the same for everybody, and may be stored. */
    cacheable?: boolean;
    /** Its one query checks the session, which saves a trip. It has no `request.viewerId`. */
    singleTrip?: boolean;
  }
  interface FastifyRequest {
    session: SessionHash;
    viewerId: string;
  }
}

const NO_TOKEN = new Refusal(401, 'signed_out', 'Sign in to continue.');

/** Every route needs a live session unless it says otherwise. */
export function requireSessions(app: FastifyInstance, database: ViewerDatabase): void {
  app.decorateRequest('session', null);
  app.decorateRequest('viewerId', '');

  // After the rate limit, which runs on request, and before any body is read.
  app.addHook('preParsing', async (request, reply) => {
    const { config } = request.routeOptions;
    if (!config.cacheable) reply.header('cache-control', 'no-store');
    if (config.public || request.is404) return;

    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw NO_TOKEN;
    request.session = hashSecret(token);
    if (config.singleTrip) return;
    request.viewerId = (await database.call(request.session, 'viewer_id', [])) as string;
  });
}
