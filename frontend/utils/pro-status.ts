import { toStocktonDate } from '@tuleruta/contract/calendar';
import type { Plan, ProStatus, Subscription } from '@tuleruta/contract/schemas/subscriptions';

const MONTHS_PER_YEAR = 12;

export interface ProSummary {
  source: Plan | 'granted';
  state: 'renews' | 'paymentDue' | 'ends' | 'ended';
  /** The date in Stockton to which `state` refers. */
  date: string;
}

const SUBSCRIPTION_STATES: Record<Subscription['status'], ProSummary['state']> = {
  active: 'renews',
  grace: 'paymentDue',
  cancelled: 'ends',
  expired: 'ended',
};

export const isSubscribed = ({ subscription }: ProStatus): boolean =>
  subscription !== null && subscription.status !== 'expired';

/** One entry for each source of Pro. An expired subscription is omitted while a grant lasts. */
export function summarizeProStatus(status: ProStatus): ProSummary[] {
  const { subscription, grantedUntil } = status;
  const summaries: ProSummary[] = [];
  if (subscription && (isSubscribed(status) || !grantedUntil)) {
    summaries.push({
      source: subscription.plan,
      state: SUBSCRIPTION_STATES[subscription.status],
      date: toStocktonDate(new Date(subscription.expiresAt)),
    });
  }
  if (grantedUntil) {
    summaries.push({
      source: 'granted',
      state: 'ends',
      date: toStocktonDate(new Date(grantedUntil)),
    });
  }
  return summaries;
}

/** Rounded down, so that it never overstates. */
export const getYearlySavingPercent = (monthlyDollars: number, yearlyDollars: number): number =>
  Math.floor(100 - (100 * yearlyDollars) / (monthlyDollars * MONTHS_PER_YEAR));
