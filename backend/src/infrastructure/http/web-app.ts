import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { refuse } from '../refusal';

// The server's own addresses and missing files are a 404; any other path is a screen of the app.
const NOT_A_SCREEN = /^\/(api|dev|metrics)(\/|\?|$)|^[^?]*\./;
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the exported web app from `root`, if there is one. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(serveStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, file) {
        const lifetime = HASHED_NAME.test(file)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache';
        void reply.header('cache-control', lifetime);
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPageLoad = request.method === 'GET' || request.method === 'HEAD';
    if (!root || !isPageLoad || NOT_A_SCREEN.test(request.url)) refuse('NOT_FOUND');
    return reply.sendFile('index.html');
  });
}
