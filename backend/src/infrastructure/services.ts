// What an entry point hands to the server.

import type { PushPayload } from '@tuleruta/contract/schemas/notices';
import type { Plan, Subscription } from '@tuleruta/contract/schemas/subscriptions';

export interface Clock {
  now(): Date;
}

export interface SmsService {
  /** `to` is in E.164. Rejects when the text could not be handed over. */
  send(to: string, text: string): Promise<void>;
}

export interface PushService {
  /** Called once for each of the person's devices. A rejection is retried. */
  send(userId: string, payload: PushPayload & { token: string }): Promise<void>;
}

export interface VerifiedReceipt {
  /** The same across renewals. */
  storeTransactionId: string;
  plan: Plan;
  /** A refund reads as `expired`. */
  status: Subscription['status'];
  /** In grace, when the grace ends. */
  expiresAt: Date;
}

export interface ReceiptVerifier {
  /** Null when the store doesn't know the receipt. Rejects when the store can't be asked. */
  verify(receipt: string): Promise<VerifiedReceipt | null>;
}

export interface RateLimiter {
  /** Counts a call, and says whether it is within the limit. */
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
