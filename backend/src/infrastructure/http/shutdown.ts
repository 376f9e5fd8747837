import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/** Node closes only the connections that are between two requests, and waits for all others. */
export function closeConnectionsOnShutdown(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  app.addHook('preClose', async () => {
    // A busy connection closes right after its response.
    app.server.keepAliveTimeout = 1;
    // Browsers open connections in advance, and may never use them.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  });
}
