import { constants } from 'node:zlib';
import compress from '@fastify/compress';

import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import helmet from 'helmet';
import type { Config } from '../config';
import { limitRates } from './rates';
import { Refusal } from './refusal';

const BODY_LIMIT_BYTES = 128 * 1024;
const MAX_NESTING = 8;

export function serverOptions(config: Config): FastifyServerOptions {
  return {
    bodyLimit: BODY_LIMIT_BYTES,
    // Long enough for the largest import on a weak signal.
    requestTimeout: 300_000,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    logger: {
      level: config.logLevel,
      // The route's pattern, never its address, which may hold a search term.
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
  };
}

function isNestedTooDeep(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth >= MAX_NESTING || Object.values(value).some((v) => isNestedTooDeep(v, depth + 1));
}

function parseJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      // Some clients name a content type on calls that have no body.
      if (text === '') return done(null, undefined);
      void parse(request, text, (error, body) => {
        if (!isNestedTooDeep(body)) return done(error, body);
        done(new Refusal(400, 'invalid', `JSON may be nested ${MAX_NESTING} levels deep at most.`));
      });
    },
  );
}

export async function registerGuards(app: FastifyInstance, config: Config): Promise<void> {
  parseJsonBodies(app);
  // Not Fastify's plugin for it, which works these headers out again for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The barcode reader is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web fills an empty style element through the CSSOM. This is the hash of ''.
        styleSrc: ["'self'", "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
  await limitRates(app, config);
  // Small replies fit a packet or two as they are. Above these levels, a shelf barely shrinks.
  await app.register(compress, {
    threshold: 2048,
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } },
    zlibOptions: { level: 6 },
    globalDecompression: false,
  });
}
