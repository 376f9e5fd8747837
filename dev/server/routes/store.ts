import { recheckReceipt } from '@tuleruta/backend/modules/subscriptions/store-service';
import { id } from '@tuleruta/contract/schemas/fields';
import { plan } from '@tuleruta/contract/schemas/subscriptions';
import * as z from 'zod';
import type { DevRoutes } from '../dev-server';
import { STORE_EVENTS } from '../stand-ins/local-store';

export const addStoreRoutes: DevRoutes = (app, context, { store }) => {
  app.get(
    '/store',
    () => 'This is the local store. Cancel or expire a subscription in the Dev panel.',
  );

  app.post('/store/purchases', { schema: { body: z.object({ plan }) } }, async ({ body }) => ({
    receipt: await store.purchase(body.plan),
  }));

  const querystring = z.object({ userId: id });
  app.get('/store/receipt', { schema: { querystring } }, async ({ query }) => {
    const subscription = await context.db
      .selectFrom('subscriptions')
      .select('receipt')
      .where('userId', '=', query.userId)
      .orderBy('expiresAt', 'desc')
      .executeTakeFirst();
    return { receipt: subscription?.receipt ?? null };
  });

  const event = z.object({ receipt: z.string(), event: z.enum(STORE_EVENTS) });
  app.post('/store/events', { schema: { body: event } }, async ({ body }) => {
    await store.apply(body.receipt, body.event);
    await recheckReceipt(context, body.receipt);
    return {};
  });
};
