import { toSinglePage } from '@tuleruta/backend/infrastructure/database/paging';
import * as z from 'zod';
import type { DevRoutes } from '../dev-server';
import { runDueWork } from '../due-work';

export const addBasicRoutes: DevRoutes = (app, context, { outbox, clock }) => {
  app.get('/outbox', () => toSinglePage(outbox.items));

  const body = z.object({ now: z.iso.datetime({ offset: true }) });
  app.post('/clock', { schema: { body } }, async (request) => {
    // Work that is already queued runs at the old time.
    await runDueWork(context);
    clock.set(new Date(request.body.now));
    await runDueWork(context);
    return { now: clock.now() };
  });
};
