import { toSinglePage } from '@tuleruta/backend/infrastructure/database/paging';
import * as z from 'zod';
import type { DevRoutes } from '../dev-server';
import type { SentPush } from '../stand-ins/local-push';

export const addPushRoutes: DevRoutes = (app, _context, { push }) => {
  const querystring = z.object({ userId: z.string().optional() });
  app.get('/pushes', { schema: { querystring } }, ({ query }) =>
    toSinglePage(push.listSent(query.userId)),
  );

  // Stands in for a device's connection to its push service.
  const device = z.object({ token: z.string() });
  app.get(
    '/pushes/socket',
    { websocket: true, schema: { querystring: device } },
    (socket, { query }) => {
      const forward = ({ token, title, body, data }: SentPush): void => {
        if (token === query.token) socket.send(JSON.stringify({ title, body, data }));
      };
      push.on('push', forward);
      socket.on('close', () => push.off('push', forward));
    },
  );
};
