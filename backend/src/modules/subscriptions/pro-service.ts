// Being Pro: the periods that it lasts, whoever gave them, and what follows when it starts or ends.

import { DAY_MS, addMilliseconds, toStocktonDate } from '@tuleruta/contract/calendar';
import type { Context } from '../../infrastructure/context';
import type { Sweep } from '../../infrastructure/scheduler';
import { transact, type Work } from '../../infrastructure/transaction';
import { notify } from '../notices/service';
import { pauseBeyondFreeLimit } from '../routes/service';
import { refreshDriver } from '../search/service';
import { lockUsers, type UserRow } from '../users/repository';
import { changeUser } from '../users/service';
import * as periods from './period-repository';
import { findCurrent } from './subscription-repository';

const WARN_AHEAD_MS = 7 * DAY_MS;

async function endPro(work: Work, userId: string): Promise<void> {
  const pausedRoutes = await pauseBeyondFreeLimit(work, userId);
  await changeUser(work, userId, { mustChooseRoutes: pausedRoutes > 0 });
  await notify(work, [{ userId, role: 'driver', kind: 'pro_ended', details: { pausedRoutes } }]);
}

/** Brings a locked user in line with their periods. */
export async function syncPro(work: Work, user: UserRow): Promise<void> {
  const [last] = await periods.listPeriods(work.db, user.id);
  const subscription = await findCurrent(work.db, user.id);
  // A subscription past its date counts until the store has said that it wasn't renewed.
  const isSubscribed = subscription !== undefined && subscription.status !== 'expired';
  const proExpiresAt = last && (last.endsAt > work.now || isSubscribed) ? last.endsAt : null;
  const isPro = proExpiresAt !== null;

  await changeUser(work, user.id, {
    isPro,
    proExpiresAt,
    mustChooseRoutes: user.mustChooseRoutes && !isPro,
  });
  work.changed([user.id], 'subscription', 'routes');
  if (isPro === user.isPro) return;
  await refreshDriver(work, user.id);
  if (!isPro) await endPro(work, user.id);
}

export async function findGrant(
  { db, now }: Pick<Work, 'db' | 'now'>,
  userId: string,
): Promise<periods.PeriodRow | undefined> {
  const all = await periods.listPeriods(db, userId);
  return all.find(({ source, endsAt }) => source === 'staff' && endsAt > now);
}

/** Gives a locked user Pro without a store, or moves the end of what they were given before. */
export async function grantPro(work: Work, user: UserRow, endsAt: Date): Promise<void> {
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

async function warnOfEnd(work: Work, { id: userId }: UserRow): Promise<void> {
  const [last] = await periods.listPeriods(work.db, userId);
  if (!last || last.announcedEnd?.getTime() === last.endsAt.getTime()) return;
  await periods.updatePeriod(work.db, last.id, { announcedEnd: last.endsAt });
  const details = { date: toStocktonDate(last.endsAt) };
  await notify(work, [{ userId, role: 'driver', kind: 'pro_ending', details }]);
}

export const withLockedUser = (
  context: Context,
  id: string,
  step: (work: Work, user: UserRow) => Promise<unknown>,
): Promise<void> =>
  transact(context, async (work) => {
    const [user] = await lockUsers(work.db, [id]);
    if (user) await step(work, user);
  });

export const followProEnds: Sweep = {
  name: 'end Pro, and warn of its end',
  everySeconds: 2,
  async run(context) {
    const now = context.clock.now();
    for (const { id } of await periods.listLapsed(context.db, now)) {
      await withLockedUser(context, id, syncPro);
    }
    for (const { id } of await periods.listUnwarned(
      context.db,
      addMilliseconds(now, WARN_AHEAD_MS),
    )) {
      await withLockedUser(context, id, warnOfEnd);
    }
  },
};
