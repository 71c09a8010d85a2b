import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { NO_SUCH_ROUTE } from '../../src/utils/contract/api/apiLevel';
import type { ErrorReply } from '../../src/utils/contract/api/errors';
import { refusalFromDatabase } from './databaseErrors';
import { Refusal } from './refusal';

const UNREADABLE = new Refusal(400, 'invalid', 'The request could not be read. Send valid JSON.');

const BY_STATUS: Record<number, Refusal> = {
  404: new Refusal(404, NO_SUCH_ROUTE, 'There is nothing at that address.'),
  413: new Refusal(413, 'too_large', 'That is more than the server takes in one request.'),
  415: new Refusal(415, 'unsupported_type', 'This address does not take that kind of content.'),
  429: new Refusal(429, 'rate_limited', 'Too many requests. Wait a minute, then try again.'),
};

const FAULT = new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.');

function refusalFor(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: Record<string, string> = {};
    for (const { instancePath, message = UNREADABLE.message } of error.validation) {
      const field = instancePath.slice(1).replaceAll('/', '.');
      if (field && !Object.hasOwn(fields, field)) fields[field] = message;
    }
    return new Refusal(400, 'invalid', error.validation[0]?.message ?? UNREADABLE.message, fields);
  }
  const { statusCode = 500 } = error;
  if (statusCode < 500) return BY_STATUS[statusCode] ?? UNREADABLE;
  return refusalFromDatabase(error);
}

function send(reply: FastifyReply, { status, code, message, fields }: Refusal): void {
  const body: ErrorReply = { error: { code, message, fields } };
  void reply.code(status).type('application/json').send(JSON.stringify(body));
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(error);
  // Only the stack: a database error's other fields quote the row, which may be private.
  if (!refusal) request.log.error({ code: error.code, stack: error.stack }, 'request failed');
  send(reply, refusal ?? FAULT);
}

export function replyNotFound(_request: FastifyRequest, reply: FastifyReply): void {
  send(reply, BY_STATUS[404] as Refusal);
}
