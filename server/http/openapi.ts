import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { VERSION } from '../version';
import { errorReply } from '../../src/utils/contract/api/errors';

/** Publishes `/openapi.json`, made from the schemas of the routes that are registered after it. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'VHS Collection Tracker', version: VERSION },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: (input) =>
      jsonSchemaTransform({
        ...input,
        schema: {
          ...input.schema,
          ...(input.route.config?.public && { security: [] }),
          response: { ...(input.schema?.response as object), default: errorReply },
        },
      }),
    transformObject: jsonSchemaTransformObject,
  });

  app.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
}
