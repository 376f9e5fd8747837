// Serves /api/socket, and connects its hub to the event bus and the server's lifecycle.

import websocket from '@fastify/websocket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { enforceRateLimit } from '../rate-limiter';
import type { Sweep } from '../scheduler';
import { SocketHub, type SocketHandlers } from './hub';

const SERVER_OPTIONS = {
  // The longest valid message takes 12 KB when every character is escaped.
  maxPayload: 32 * 1024,
  // A peer that ignores the closing handshake must not delay a shutdown.
  closeTimeout: 2000,
};
const HEARTBEAT_INTERVAL_MS = 30_000;
// Loose, because a mobile carrier puts many phones behind one IP address.
const UPGRADE_RATE = { calls: 600, minutes: 1 };

export async function serveSockets(
  app: FastifyInstance,
  context: Context,
  handlers: SocketHandlers,
): Promise<void> {
  const { events, scheduler } = context;
  const hub = new SocketHub(context, handlers);

  const limitUpgradeRate = ({ ip }: FastifyRequest): Promise<void> =>
    enforceRateLimit(context, { ip }, 'GET /api/socket', UPGRADE_RATE);

  await app.register(websocket, {
    options: SERVER_OPTIONS,
    // ws has already started to close the socket, and the fault is the peer's.
    errorHandler: (err) => context.log.debug({ err }, 'socket protocol error'),
  });
  app.get('/api/socket', { websocket: true, onRequest: limitUpgradeRate }, (socket) =>
    hub.addSocket(socket),
  );

  const closeEndedSessions: Sweep = {
    name: 'close sockets of ended sessions',
    everySeconds: 30,
    run: () => hub.closeEndedSessions(),
  };
  scheduler.repeat(closeEndedSessions);
  events.on('event', (event) => hub.relayEvent(event));
  events.on('connected', () => {
    hub.broadcastResync();
    void scheduler.wake(closeEndedSessions);
  });

  const heartbeatTimer = setInterval(() => hub.checkHeartbeats(), HEARTBEAT_INTERVAL_MS).unref();
  app.addHook('onClose', async () => clearInterval(heartbeatTimer));
}
