import assert from 'node:assert/strict';
import type { FastifyInstance } from 'fastify';
import { errorReply } from '../../src/utils/contract/api/errors';

/**
 * Holds every JSON reply to its route's schema, with no field missing and none to spare. That covers
 * the JSON that SQL builds, which the server sends unread. Call what it returns at the end.
 */
export function checkReplies(app: FastifyInstance) {
  const misfits: string[] = [];
  app.addHook('onSend', async ({ method, routeOptions: { url, schema } }, reply, payload) => {
    const isJson = `${reply.getHeader('content-type')}`.startsWith('application/json');
    if (!isJson || schema?.hide || typeof payload !== 'string') return;
    const declared = reply.statusCode >= 400 ? errorReply : schema?.response?.[reply.statusCode];
    try {
      assert.deepEqual(JSON.parse(payload), declared.parse(JSON.parse(payload)));
    } catch (error) {
      misfits.push(`${method} ${url} ${reply.statusCode}: ${error.message}`);
    }
  });
  return () => assert.equal(misfits[0], undefined);
}
