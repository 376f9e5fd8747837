import * as z from 'zod';
import { id, instant } from './fields';

export const plan = z.enum(['monthly', 'yearly']);

export const subscription = z.object({
  userId: id,
  plan,
  status: z.enum(['active', 'grace', 'expired', 'cancelled']),
  storeTransactionId: z.string(),
  expiresAt: instant,
});

export const proStatus = z.object({
  subscription: subscription.nullable(),
  /** The end of a Pro period granted by staff, while it lasts. */
  grantedUntil: instant.nullable(),
});

export type Plan = z.infer<typeof plan>;
export type Subscription = z.infer<typeof subscription>;
export type ProStatus = z.infer<typeof proStatus>;
