import * as z from 'zod';
import type { EndpointTable } from './definition';

const features = z.object({
  sms: z.boolean(),
  push: z.boolean(),
  billing: z.boolean(),
  supportEmail: z.string(),
  publicUrl: z.string(),
});

export const serviceEndpoints = {
  'GET /api/health': {
    summary: 'Answers 200 when the server and its database are ready',
    access: 'public',
    rate: 'unlimited',
    response: z.object({ status: z.literal('ok') }),
  },
  'GET /api/features': {
    summary: 'Which optional services this server has',
    access: 'public',
    rate: 'unlimited',
    response: features,
  },
} as const satisfies EndpointTable;
