import { once } from 'node:events';
import { createServer, type IncomingMessage, request, type ServerResponse } from 'node:http';

/** A reverse proxy before a test server. `answer` returns something truthy for a request that it took itself. */
export async function startFrontProxy(
  target: string,
  answer: (asked: IncomingMessage, reply: ServerResponse) => unknown = () => false,
) {
  const proxy = createServer(async (asked, reply) => {
    if (await answer(asked, reply)) return;
    const { method, headers } = asked;
    asked.pipe(
      request(target + asked.url, { method, headers }, (given) =>
        given.pipe(reply.writeHead(given.statusCode!, given.headers)),
      ),
    );
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const close = () => proxy.close().closeAllConnections();
  return { url: `http://127.0.0.1:${proxy.address().port}`, close };
}
