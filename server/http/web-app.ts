import serveStatic from '@fastify/static';
import type { Api } from './api';
import { Problem } from './problem';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build, whose router answers every page address. */
export async function serveWebApp(api: Api, root: string): Promise<void> {
  await api.register(serveStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  api.setNotFoundHandler((request, reply) => {
    const wantsPage =
      request.method === 'GET' &&
      !request.url.startsWith('/v1/') &&
      request.headers.accept?.includes('text/html');
    if (!wantsPage) throw new Problem(404, 'There is nothing at this address.');
    return reply.sendFile('index.html');
  });
}
