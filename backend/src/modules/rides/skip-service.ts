import { addDays, toStocktonDate } from '@tuleruta/contract/calendar';
import { SKIP_AHEAD_DAYS } from '@tuleruta/contract/limits';
import { isLateSkip, isOwnSkip } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import type { Context } from '../../infrastructure/context';
import { refuse } from '../../infrastructure/refusal';
import { transact, type Work } from '../../infrastructure/transaction';
import { markAcknowledgedSkipsSeen, notify } from '../notices/service';
import { refuseSlurs } from '../users/slurs';
import { planChecks } from './reminder-repository';
import { findRoute, hasSeat, schedulesOfRoutes } from './ride-repository';
import { ridesOf, type Span } from './ride-rules';
import { deleteSkips, insertAcknowledgements, insertSkips } from './skip-repository';
import {
  listRestoredRides,
  newlySkipped,
  otherSide,
  requireSkippable,
  type Affected,
} from './skip-rules';

export interface SkipTarget extends Span {
  userId: string;
  routeId: string;
}

async function lockOwnRides(work: Work, { userId, routeId, ...span }: SkipTarget): Promise<Ride[]> {
  const route = (await findRoute(work.db, routeId, { lock: true })) ?? refuse('NOT_FOUND');
  if (route.driverId !== userId && !(await hasSeat(work.db, routeId, userId))) refuse('FORBIDDEN');
  requireSkippable(span, toStocktonDate(work.now));
  const schedule = (await schedulesOfRoutes(work.db, [routeId], span))[0] ?? refuse('ROUTE_PAUSED');
  return ridesOf(schedule, userId);
}

function tell(
  work: Work,
  kind: 'ride_skipped' | 'ride_restored',
  actorId: string,
  affected: Affected[],
  reason?: string,
): Promise<void> {
  work.changed([actorId, ...affected.map(({ userId }) => userId)], 'rides');
  return notify(
    work,
    affected.map(({ dates, ...to }) => ({ ...to, kind, actorId, details: { dates, reason } })),
  );
}

function refreshOtherSide(work: Work, rides: Ride[]): void {
  work.changed(
    otherSide(rides).map(({ userId }) => userId),
    'rides',
  );
}

export function skipDates(context: Context, target: SkipTarget, reason?: string): Promise<void> {
  const { userId, routeId } = target;
  refuseSlurs({ reason });
  return transact(context, async (work) => {
    const rides = newlySkipped(await lockOwnRides(work, target));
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
    await tell(work, 'ride_skipped', userId, otherSide(rides), reason);
  });
}

export function undoSkips(context: Context, target: SkipTarget): Promise<void> {
  const { userId, routeId } = target;
  return transact(context, async (work) => {
    const rides = (await lockOwnRides(work, target)).filter(isOwnSkip);
    await deleteSkips(work.db, routeId, userId, target);
    await planChecks(work.db, [{ routeId, dueAt: work.now }]);
    await tell(work, 'ride_restored', userId, otherSide(listRestoredRides(rides)));
    refreshOtherSide(work, rides);
  });
}

export function acknowledgeSkips(context: Context, target: SkipTarget): Promise<void> {
  const { userId, routeId } = target;
  return transact(context, async (work) => {
    const rides = await lockOwnRides(work, target);
    if (rides.some((ride) => ride.role === 'driver')) refuse('FORBIDDEN');
    await insertAcknowledgements(work.db, routeId, userId, target);
    await markAcknowledgedSkipsSeen(work, userId);
    work.changed([userId], 'rides');
    refreshOtherSide(work, rides);
  });
}

/** Tells a rider who has just been accepted of the dates that the driver had already cancelled. */
export async function announceSkips(work: Work, routeId: string, riderId: string): Promise<void> {
  const from = toStocktonDate(work.now);
  const [schedule] = await schedulesOfRoutes(work.db, [routeId], {
    from,
    to: addDays(from, SKIP_AHEAD_DAYS),
  });
  if (!schedule?.skips.length) return;
  const driverId = schedule.trip.driver.id;
  const affected = otherSide(ridesOf(schedule, driverId).filter(isOwnSkip));
  await tell(
    work,
    'ride_skipped',
    driverId,
    affected.filter(({ userId }) => userId === riderId),
  );
}
