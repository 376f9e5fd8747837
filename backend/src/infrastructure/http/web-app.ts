import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { refuse } from '../refusal';

// Server paths and missing files get a 404; any other path is a client-side route.
const NON_APP_PATH = /^\/(api|dev|metrics)(\/|\?|$)|^[^?]*\./;
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the exported web app from `root`, if there is one. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(serveStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, file) {
        const cacheControl = HASHED_NAME.test(file)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache';
        void reply.header('cache-control', cacheControl);
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPageLoad = request.method === 'GET' || request.method === 'HEAD';
    if (!root || !isPageLoad || NON_APP_PATH.test(request.url)) refuse('NOT_FOUND');
    return reply.sendFile('index.html');
  });
}
