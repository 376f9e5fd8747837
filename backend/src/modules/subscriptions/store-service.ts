// Store subscriptions. Plan, status and expiry come from the verifier, never from the app.

import { HOUR_MS, MINUTE_MS, addMilliseconds } from '@tuleruta/contract/calendar';
import type { ProStatus, Subscription } from '@tuleruta/contract/schemas/subscriptions';
import type { Context } from '../../infrastructure/context';
import { refuse } from '../../infrastructure/refusal';
import type { Sweep } from '../../infrastructure/scheduler';
import type { VerifiedReceipt } from '../../infrastructure/services';
import { transact, type UnitOfWork } from '../../infrastructure/transaction';
import { lockCaller, type UserRow } from '../users/repository';
import * as periods from './period-repository';
import { findGrant, syncPro, withLockedUser } from './pro-service';
import * as subscriptions from './subscription-repository';

// Polling detects a cancellation or refund for which the store sent no notification.
const CHECK_INTERVAL_MS = HOUR_MS;
const RETRY_MS = MINUTE_MS;

const getEarlierDate = (a: Date, b: Date): Date => (a < b ? a : b);

const toSubscription = ({
  receipt,
  checkAt,
  ...row
}: subscriptions.SubscriptionRow): Subscription => ({
  ...row,
  expiresAt: row.expiresAt.toISOString(),
});

async function storeVerification(
  work: UnitOfWork,
  user: UserRow,
  receipt: string,
  { storeTransactionId, plan, status, expiresAt }: VerifiedReceipt,
): Promise<Subscription> {
  const { db, now } = work;
  const hasEnded = status === 'expired' || expiresAt <= now;
  const endsAt = hasEnded ? getEarlierDate(expiresAt, now) : expiresAt;
  const before = await subscriptions.findByTransaction(db, storeTransactionId);
  const saved = await subscriptions.saveSubscription(db, {
    storeTransactionId,
    userId: user.id,
    receipt,
    plan,
    status: hasEnded ? 'expired' : status,
    expiresAt: endsAt,
    checkAt: hasEnded ? null : getEarlierDate(expiresAt, addMilliseconds(now, CHECK_INTERVAL_MS)),
  });
  if (!saved) refuse('RECEIPT_IN_USE');

  const userPeriods =
    before && before.status !== 'expired' ? await periods.listPeriods(db, user.id) : [];
  const currentPeriod = userPeriods.find(
    (period) => period.storeTransactionId === storeTransactionId,
  );
  if (currentPeriod) {
    await periods.updatePeriod(db, currentPeriod.id, { endsAt });
  } else if (!hasEnded) {
    const period = { userId: user.id, storeTransactionId, startsAt: now, endsAt };
    await periods.insertPeriod(db, { ...period, source: 'store' });
  }
  await syncPro(work, user);
  return toSubscription(saved);
}

export async function redeemReceipt(
  context: Context,
  userId: string,
  receipt: string,
): Promise<Subscription> {
  const verifier = context.verifier ?? refuse('BILLING_UNAVAILABLE');
  const verified = await verifier.verify(receipt).catch((err: unknown) => {
    context.log.error({ err }, 'receipt verification failed');
    return refuse('UNAVAILABLE');
  });
  if (!verified) refuse('INVALID_RECEIPT');
  return transact(context, async (work) =>
    storeVerification(work, await lockCaller(work.db, userId), receipt, verified),
  );
}

/** Call this from the store's webhook, so that a change takes effect before the next poll. */
export async function recheckReceipt(context: Context, receipt: string): Promise<void> {
  const verified = await context.verifier?.verify(receipt);
  if (!verified) return;
  const stored = await subscriptions.findByTransaction(context.db, verified.storeTransactionId);
  if (!stored) return;
  await withLockedUser(context, stored.userId, (work, user) =>
    storeVerification(work, user, receipt, verified),
  );
}

async function recheckSubscription(
  context: Context,
  stored: subscriptions.SubscriptionRow,
): Promise<void> {
  // Without a verifier, a stored subscription runs until its `expiresAt`.
  const verified = context.verifier ? await context.verifier.verify(stored.receipt) : stored;
  await withLockedUser(context, stored.userId, (work, user) =>
    storeVerification(work, user, stored.receipt, verified ?? { ...stored, status: 'expired' }),
  );
}

export const checkSubscriptions: Sweep = {
  name: 'check subscriptions with the store',
  everySeconds: 2,
  async run(context) {
    for (;;) {
      // Read on each iteration: after the clock is set back, every `checkAt` precedes an older `now`.
      const now = context.clock.now();
      const due = await subscriptions.claimDueCheck(
        context.db,
        now,
        addMilliseconds(now, RETRY_MS),
      );
      if (!due) return;
      await recheckSubscription(context, due);
    }
  },
};

export async function readProStatus({ db, clock }: Context, userId: string): Promise<ProStatus> {
  const subscription = await subscriptions.findCurrentSubscription(db, userId);
  const grant = await findGrant({ db, now: clock.now() }, userId);
  return {
    subscription: subscription ? toSubscription(subscription) : null,
    grantedUntil: grant?.endsAt.toISOString() ?? null,
  };
}
