import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { BROWSER_BUILD_DIR } from '../paths';

const PAGE = { config: { public: true, cacheable: true }, schema: { hide: true } };

/** Serves the browser app under `/app/`. Any address there that is no file is one of its screens. */
export async function registerBrowserBuild(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: BROWSER_BUILD_DIR,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  // Permanent, so that a browser remembers the way when it has no signal.
  for (const path of ['/', '/app']) app.get(path, PAGE, (_, reply) => reply.redirect('/app/', 301));

  app.get<{ Params: { '*': string } }>('/app/*', PAGE, ({ params }, reply) => {
    const path = params['*'];
    // These have a hash of their content in their names.
    if (path.startsWith('assets/')) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    return reply.sendFile(/^[\w-]+\.\w+$/.test(path) ? path : 'index.html', { maxAge: 0 });
  });
}
