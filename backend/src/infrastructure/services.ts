// The external services that an entry point injects into the server.

import type { PushPayload } from '@tuleruta/contract/schemas/notices';
import type { Plan, Subscription } from '@tuleruta/contract/schemas/subscriptions';

export interface Clock {
  now(): Date;
}

export interface SmsService {
  /** `to` is in E.164. Rejects if the provider does not accept the message. */
  send(to: string, text: string): Promise<void>;
}

export interface PushService {
  /** Called once for each of the user's devices. A rejection is retried. */
  send(userId: string, payload: PushPayload & { token: string }): Promise<void>;
}

export interface VerifiedReceipt {
  /** The same across renewals. */
  storeTransactionId: string;
  plan: Plan;
  /** A refund reads as `expired`. */
  status: Subscription['status'];
  /** If `status` is `grace`, the end of the grace period. */
  expiresAt: Date;
}

export interface ReceiptVerifier {
  /** Resolves to null for an unknown receipt. Rejects if the store is unreachable. */
  verify(receipt: string): Promise<VerifiedReceipt | null>;
}

export interface RateLimiter {
  /** Increments the counter of `key`, and resolves to whether it is within `limit`. */
  tryConsume(key: string, limit: { calls: number; minutes: number }): Promise<boolean>;
}

export interface Services {
  clock: Clock;
  /** Defaults to the e-mail-to-SMS gateway, when the settings name one. */
  sms?: SmsService;
  push?: PushService;
  verifier?: ReceiptVerifier;
  /** Defaults to counts in PostgreSQL, which hold across processes. */
  rateLimiter?: RateLimiter;
}
