import { addDays, toStocktonDate } from '@tuleruta/contract/calendar';
import { SKIP_AHEAD_DAYS } from '@tuleruta/contract/limits';
import { isLateSkip, isOwnSkip } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import type { Context } from '../../infrastructure/context';
import { refuse } from '../../infrastructure/refusal';
import { transact, type UnitOfWork } from '../../infrastructure/transaction';
import { markAcknowledgedSkipsSeen, notify } from '../notices/service';
import { requireNoSlurs } from '../users/slurs';
import { scheduleChecks } from './reminder-repository';
import { findRoute, hasSeat, findRouteSchedules } from './ride-repository';
import { expandRides, type DateRange } from './ride-rules';
import { deleteSkips, insertAcknowledgements, insertSkips } from './skip-repository';
import {
  listRestoredRides,
  listNewSkips,
  listSkipRecipients,
  requireSkippable,
  type SkipRecipient,
} from './skip-rules';

export interface SkipTarget extends DateRange {
  userId: string;
  routeId: string;
}

async function lockOwnRides(
  work: UnitOfWork,
  { userId, routeId, ...range }: SkipTarget,
): Promise<Ride[]> {
  const route = (await findRoute(work.db, routeId, { lock: true })) ?? refuse('NOT_FOUND');
  if (route.driverId !== userId && !(await hasSeat(work.db, routeId, userId))) refuse('FORBIDDEN');
  requireSkippable(range, toStocktonDate(work.now));
  const schedule =
    (await findRouteSchedules(work.db, [routeId], range))[0] ?? refuse('ROUTE_PAUSED');
  return expandRides(schedule, userId);
}

function notifySkipRecipients(
  work: UnitOfWork,
  kind: 'ride_skipped' | 'ride_restored',
  actorId: string,
  recipients: SkipRecipient[],
  reason?: string,
): Promise<void> {
  work.invalidate([actorId, ...recipients.map(({ userId }) => userId)], 'rides');
  return notify(
    work,
    recipients.map(({ dates, ...to }) => ({ ...to, kind, actorId, details: { dates, reason } })),
  );
}

function invalidateRecipients(work: UnitOfWork, rides: Ride[]): void {
  work.invalidate(
    listSkipRecipients(rides).map(({ userId }) => userId),
    'rides',
  );
}

export function skipDates(context: Context, target: SkipTarget, reason?: string): Promise<void> {
  const { userId, routeId } = target;
  requireNoSlurs({ reason });
  return transact(context, async (work) => {
    const rides = listNewSkips(await lockOwnRides(work, target));
    const row = { routeId, userId, createdAt: work.now };
    await insertSkips(
      work.db,
      rides.map((ride) => ({
        ...row,
        date: ride.date,
        role: ride.role,
        late: isLateSkip(ride, work.now),
      })),
    );
    await notifySkipRecipients(work, 'ride_skipped', userId, listSkipRecipients(rides), reason);
  });
}

export function undoSkips(context: Context, target: SkipTarget): Promise<void> {
  const { userId, routeId } = target;
  return transact(context, async (work) => {
    const rides = (await lockOwnRides(work, target)).filter(isOwnSkip);
    await deleteSkips(work.db, routeId, userId, target);
    await scheduleChecks(work.db, [{ routeId, dueAt: work.now }]);
    await notifySkipRecipients(
      work,
      'ride_restored',
      userId,
      listSkipRecipients(listRestoredRides(rides)),
    );
    invalidateRecipients(work, rides);
  });
}

export function acknowledgeSkips(context: Context, target: SkipTarget): Promise<void> {
  const { userId, routeId } = target;
  return transact(context, async (work) => {
    const rides = await lockOwnRides(work, target);
    if (rides.some((ride) => ride.role === 'driver')) refuse('FORBIDDEN');
    await insertAcknowledgements(work.db, routeId, userId, target);
    await markAcknowledgedSkipsSeen(work, userId);
    work.invalidate([userId], 'rides');
    invalidateRecipients(work, rides);
  });
}

/** Notifies a newly accepted rider of the driver's existing skips. */
export async function announceSkips(
  work: UnitOfWork,
  routeId: string,
  riderId: string,
): Promise<void> {
  const from = toStocktonDate(work.now);
  const [schedule] = await findRouteSchedules(work.db, [routeId], {
    from,
    to: addDays(from, SKIP_AHEAD_DAYS),
  });
  if (!schedule?.skips.length) return;
  const driverId = schedule.trip.driver.id;
  const recipients = listSkipRecipients(expandRides(schedule, driverId).filter(isOwnSkip));
  await notifySkipRecipients(
    work,
    'ride_skipped',
    driverId,
    recipients.filter(({ userId }) => userId === riderId),
  );
}
