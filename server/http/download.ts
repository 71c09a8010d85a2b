import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

/** Sends a file as it is made, no faster than the client takes it. */
export function sendDownload(
  reply: FastifyReply,
  name: string,
  type: string,
  pieces: AsyncIterable<string>,
): FastifyReply {
  return reply
    .type(`${type}; charset=utf-8`)
    .header('content-disposition', `attachment; filename="${name}"`)
    .send(Readable.from(pieces, { objectMode: false }));
}
