import * as z from 'zod';
import { text } from '../schemas/fields';
import { proStatus, subscription } from '../schemas/subscriptions';
import { hourly, type EndpointTable } from './definition';

export const subscriptionEndpoints = {
  'GET /api/subscription': {
    summary: "Where the person's Pro comes from",
    access: 'user',
    response: proStatus,
  },
  'POST /api/subscription': {
    summary: 'Have a store receipt verified, after a purchase or a restore',
    access: 'user',
    rate: hourly(30),
    body: z.object({ receipt: text({ min: 1, max: 30_000 }) }),
    response: subscription,
  },
} as const satisfies EndpointTable;
