import { recheckReceipt } from '@tuleruta/backend/modules/subscriptions/store-service';
import { plan } from '@tuleruta/contract/schemas/subscriptions';
import * as z from 'zod';
import type { DevRoutes } from '../dev-server';
import { STORE_EVENTS } from '../stand-ins/local-store';

export const storeRoutes: DevRoutes = (app, context, { store }) => {
  app.get(
    '/store',
    () => 'This is the local store. Cancel or expire a subscription in the Dev panel.',
  );

  app.post('/store/purchases', { schema: { body: z.object({ plan }) } }, async ({ body }) => ({
    receipt: await store.purchase(body.plan),
  }));

  const event = z.object({ receipt: z.string(), event: z.enum(STORE_EVENTS) });
  app.post('/store/events', { schema: { body: event } }, async ({ body }) => {
    await store.apply(body.receipt, body.event);
    await recheckReceipt(context, body.receipt);
    return {};
  });
};
