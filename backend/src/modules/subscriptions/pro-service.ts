// Pro periods from a store or from staff, and the side effects of gaining or losing Pro.

import { DAY_MS, addMilliseconds, toStocktonDate } from '@tuleruta/contract/calendar';
import type { Context } from '../../infrastructure/context';
import type { Sweep } from '../../infrastructure/scheduler';
import { transact, type UnitOfWork } from '../../infrastructure/transaction';
import { notify } from '../notices/service';
import { lockRoutesOfDrivers } from '../requests/route-repository';
import { pauseBeyondFreeLimit } from '../routes/service';
import { refreshSearch } from '../search/service';
import { lockUsers, type UserRow } from '../users/repository';
import { changeUser } from '../users/service';
import * as periods from './period-repository';
import { findCurrentSubscription } from './subscription-repository';

const WARN_AHEAD_MS = 7 * DAY_MS;

async function endPro(work: UnitOfWork, userId: string): Promise<void> {
  const pausedRoutes = await pauseBeyondFreeLimit(work, userId);
  await changeUser(work, userId, { mustChooseRoutes: pausedRoutes > 0 });
  await notify(work, [{ userId, role: 'driver', kind: 'pro_ended', details: { pausedRoutes } }]);
}

/** Recomputes `isPro` and `proExpiresAt` of a locked user from their periods. */
export async function syncPro(work: UnitOfWork, user: UserRow): Promise<void> {
  const [last] = await periods.listPeriods(work.db, user.id);
  const subscription = await findCurrentSubscription(work.db, user.id);
  // A subscription past `expiresAt` still counts until the store confirms that it was not renewed.
  const isSubscribed = subscription !== undefined && subscription.status !== 'expired';
  const proExpiresAt = last && (last.endsAt > work.now || isSubscribed) ? last.endsAt : null;
  const isPro = proExpiresAt !== null;

  await changeUser(work, user.id, {
    isPro,
    proExpiresAt,
    mustChooseRoutes: user.mustChooseRoutes && !isPro,
  });
  work.invalidate([user.id], 'subscription', 'routes');
  if (isPro === user.isPro) return;
  const routeIds = (await lockRoutesOfDrivers(work.db, [user.id])).map(({ id }) => id);
  await refreshSearch(work, routeIds);
  if (!isPro) await endPro(work, user.id);
}

export async function findGrant(
  { db, now }: Pick<UnitOfWork, 'db' | 'now'>,
  userId: string,
): Promise<periods.PeriodRow | undefined> {
  const all = await periods.listPeriods(db, userId);
  return all.find(({ source, endsAt }) => source === 'staff' && endsAt > now);
}

/** Creates a staff grant for a locked user, or changes `endsAt` of the current one. */
export async function grantPro(work: UnitOfWork, user: UserRow, endsAt: Date): Promise<void> {
  const grant = await findGrant(work, user.id);
  await (grant
    ? periods.updatePeriod(work.db, grant.id, { endsAt })
    : periods.insertPeriod(work.db, {
        userId: user.id,
        source: 'staff',
        startsAt: work.now,
        endsAt,
      }));
  await syncPro(work, user);
}

async function warnOfExpiry(work: UnitOfWork, { id: userId }: UserRow): Promise<void> {
  const [last] = await periods.listPeriods(work.db, userId);
  if (!last || last.announcedEnd?.getTime() === last.endsAt.getTime()) return;
  await periods.updatePeriod(work.db, last.id, { announcedEnd: last.endsAt });
  const details = { date: toStocktonDate(last.endsAt) };
  await notify(work, [{ userId, role: 'driver', kind: 'pro_ending', details }]);
}

export const withLockedUser = (
  context: Context,
  id: string,
  callback: (work: UnitOfWork, user: UserRow) => Promise<unknown>,
): Promise<void> =>
  transact(context, async (work) => {
    const [user] = await lockUsers(work.db, [id]);
    if (user) await callback(work, user);
  });

export const processProExpiries: Sweep = {
  name: 'process Pro expiries',
  everySeconds: 2,
  async run(context) {
    const now = context.clock.now();
    for (const { id } of await periods.listExpiredProUsers(context.db, now)) {
      await withLockedUser(context, id, syncPro);
    }
    for (const { id } of await periods.listUsersToWarn(
      context.db,
      addMilliseconds(now, WARN_AHEAD_MS),
    )) {
      await withLockedUser(context, id, warnOfExpiry);
    }
  },
};
