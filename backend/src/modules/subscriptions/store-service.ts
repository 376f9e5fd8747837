// Store subscriptions. Plan, status and expiry come from the verifier, never from the app.

import { HOUR_MS, MINUTE_MS, addMilliseconds } from '@tuleruta/contract/calendar';
import type { ProStatus, Subscription } from '@tuleruta/contract/schemas/subscriptions';
import type { Context } from '../../infrastructure/context';
import { refuse } from '../../infrastructure/refusal';
import type { Sweep } from '../../infrastructure/scheduler';
import type { VerifiedReceipt } from '../../infrastructure/services';
import { transact, type Work } from '../../infrastructure/transaction';
import { lockCaller, type UserRow } from '../users/repository';
import * as periods from './period-repository';
import { findGrant, syncPro, withLockedUser } from './pro-service';
import * as subscriptions from './subscription-repository';

// Finds a cancellation or a refund that the store never announced.
const CHECK_EVERY_MS = HOUR_MS;
const RETRY_MS = MINUTE_MS;

const earlier = (a: Date, b: Date): Date => (a < b ? a : b);

const toSubscription = ({
  receipt,
  checkAt,
  ...row
}: subscriptions.SubscriptionRow): Subscription => ({
  ...row,
  expiresAt: row.expiresAt.toISOString(),
});

async function record(
  work: Work,
  user: UserRow,
  receipt: string,
  { storeTransactionId, plan, status, expiresAt }: VerifiedReceipt,
): Promise<Subscription> {
  const { db, now } = work;
  const hasEnded = status === 'expired' || expiresAt <= now;
  const endsAt = hasEnded ? earlier(expiresAt, now) : expiresAt;
  const before = await subscriptions.findByTransaction(db, storeTransactionId);
  const saved = await subscriptions.saveSubscription(db, {
    storeTransactionId,
    userId: user.id,
    receipt,
    plan,
    status: hasEnded ? 'expired' : status,
    expiresAt: endsAt,
    checkAt: hasEnded ? null : earlier(expiresAt, addMilliseconds(now, CHECK_EVERY_MS)),
  });
  if (!saved) refuse('RECEIPT_IN_USE');

  const past = before && before.status !== 'expired' ? await periods.listPeriods(db, user.id) : [];
  const running = past.find((period) => period.storeTransactionId === storeTransactionId);
  if (running) {
    await periods.updatePeriod(db, running.id, { endsAt });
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
    context.log.error({ err }, 'the store could not be asked');
    return refuse('UNAVAILABLE');
  });
  if (!verified) refuse('INVALID_RECEIPT');
  return transact(context, async (work) =>
    record(work, await lockCaller(work.db, userId), receipt, verified),
  );
}

/** Call this when the store says that a subscription changed, so that it takes effect at once. */
export async function recheckReceipt(context: Context, receipt: string): Promise<void> {
  const verified = await context.verifier?.verify(receipt);
  if (!verified) return;
  const known = await subscriptions.findByTransaction(context.db, verified.storeTransactionId);
  if (!known) return;
  await withLockedUser(context, known.userId, (work, user) =>
    record(work, user, receipt, verified),
  );
}

async function checkAgain(context: Context, known: subscriptions.SubscriptionRow): Promise<void> {
  // Where billing has been taken out, what was paid for runs to its end.
  const verified = context.verifier ? await context.verifier.verify(known.receipt) : known;
  await withLockedUser(context, known.userId, (work, user) =>
    record(work, user, known.receipt, verified ?? { ...known, status: 'expired' }),
  );
}

export const checkSubscriptions: Sweep = {
  name: 'check subscriptions with the store',
  everySeconds: 2,
  async run(context) {
    const now = context.clock.now();
    for (;;) {
      const due = await subscriptions.claimDueCheck(
        context.db,
        now,
        addMilliseconds(now, RETRY_MS),
      );
      if (!due) return;
      await checkAgain(context, due);
    }
  },
};

export async function readProStatus({ db, clock }: Context, userId: string): Promise<ProStatus> {
  const subscription = await subscriptions.findCurrent(db, userId);
  const grant = await findGrant({ db, now: clock.now() }, userId);
  return {
    subscription: subscription ? toSubscription(subscription) : null,
    grantedUntil: grant?.endsAt.toISOString() ?? null,
  };
}
