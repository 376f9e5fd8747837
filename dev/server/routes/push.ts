import { onlyPage } from '@tuleruta/backend/infrastructure/database/paging';
import * as z from 'zod';
import type { DevRoutes } from '../dev-server';

export const pushRoutes: DevRoutes = (app, _context, { push }) => {
  const querystring = z.object({ userId: z.string().optional() });
  app.get('/pushes', { schema: { querystring } }, ({ query }) =>
    onlyPage(push.sentTo(query.userId)),
  );
};
