import { readFile } from 'node:fs/promises';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { VERSION } from '../../version';
import { about, POSTER_FILE, POSTER_SIZES } from '../../../src/utils/contract/api/movieSearch';
import type { Feature } from '../../http/feature';
import { notFound, Refusal } from '../../http/refusal';

const MAX_BYTES = 2 * 1024 * 1024;
const DEADLINE_MS = 5000;
// Well inside the six months for which TMDB lets anything be kept.
const KEEP_SECONDS = 60 * 24 * 3600;
// A screen of a shelf loads dozens at once.
const POSTERS_PER_REQUEST = 5;

async function download(url: string): Promise<Buffer> {
  const response = await fetch(url, {
    signal: AbortSignal.timeout(DEADLINE_MS),
    redirect: 'error',
  });
  if (!response.ok || !response.headers.get('content-type')?.startsWith('image/')) {
    await response.body?.cancel();
    throw response.status === 404 ? notFound('poster') : new Error('no image');
  }
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > MAX_BYTES) throw new Error('too large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Pictures pass through here, so that the app talks to no other host. */
export const posterRoutes: Feature = async (app, { config }) => {
  const { imageUrl, logoFile } = config.tmdb;
  const logo = logoFile && (await readFile(logoFile));
  const posters = new LRUCache<string, Buffer>({
    maxSize: 64 * 1024 * 1024,
    sizeCalculation: (image) => image.length + 1,
    ttl: 24 * 3_600_000,
    ignoreFetchAbort: true,
    fetchMethod: download,
  });
  const rateLimit = { max: config.rateLimitPerMinute * POSTERS_PER_REQUEST };

  app.get(
    '/posters/:size/:file',
    {
      config: { public: true, rateLimit },
      schema: {
        summary: 'A poster: the size, then a movie’s poster_path',
        params: z.object({ size: z.enum(POSTER_SIZES), file: z.string().regex(POSTER_FILE) }),
      },
    },
    async ({ params: { size, file } }, reply) => {
      const image = await posters.forceFetch(`${imageUrl}/${size}/${file}`).catch((error) => {
        if (error instanceof Refusal) throw error;
        throw new Refusal(502, 'tmdb_unreachable', 'The poster could not be fetched.');
      });
      return reply
        .type(file.endsWith('.png') ? 'image/png' : 'image/jpeg')
        .header('cache-control', `public, max-age=${KEEP_SECONDS}, immutable`)
        .send(image);
    },
  );

  app.get(
    '/posters/tmdb-logo.png',
    { config: { public: true, rateLimit }, schema: { summary: 'TMDB’s logo, if it was supplied' } },
    (_, reply) => {
      if (!logo) throw notFound('logo');
      return reply.type('image/png').send(logo);
    },
  );

  app.get('/about', { schema: { summary: 'This server', response: { 200: about } } }, async () => ({
    version: VERSION,
    tmdb_logo: Boolean(logo),
  }));
};
