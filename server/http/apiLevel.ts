import type { FastifyInstance, FastifyReply } from 'fastify';
import { API_LEVEL, API_LEVEL_HEADER } from '../../src/utils/contract/api/apiLevel';

export const withApiLevel = (reply: FastifyReply): FastifyReply =>
  reply.header(API_LEVEL_HEADER, API_LEVEL);

/** Lets an app that cannot read a reply say whether it or the server is behind. */
export function stateApiLevel(app: FastifyInstance): void {
  app.addHook('onRequest', (_request, reply, done) => {
    withApiLevel(reply);
    done();
  });
}
