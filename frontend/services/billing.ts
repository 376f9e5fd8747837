import type { Plan } from '@tuleruta/contract/schemas/subscriptions';

export interface PlanOffer {
  plan: Plan;
  priceDollars: number;
}

export type PurchaseResult =
  { outcome: 'purchased'; receipt: string } | { outcome: 'cancelled' | 'refused' };

export interface StoreStatus {
  /** The store account's latest receipt, or null if it has never subscribed. */
  receipt: string | null;
  /** The store's subscription settings. */
  manageUrl: string;
}

/** The app store. It yields receipts only: the server verifies them and decides who is Pro. */
export interface BillingService {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  /** Returns the receipt of an earlier purchase, or null if there is none. */
  restore(): Promise<string | null>;
  getStatus(): Promise<StoreStatus>;
}
