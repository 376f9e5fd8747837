import type { Output, ParsedInput } from '@tuleruta/contract/api';
import { addDays, toStocktonDate } from '@tuleruta/contract/calendar';
import { POINTS_PER_RIDE } from '@tuleruta/contract/limits';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import type { Context } from '../../infrastructure/context';
import { refuse } from '../../infrastructure/refusal';
import { transact, type Work } from '../../infrastructure/transaction';
import { lockUsers } from '../users/repository';
import { changeUser } from '../users/service';
import { insertCompletions, pointsOfCall, wasProBetween } from './completion-repository';
import { findRoute, schedulesOfRoutes } from './ride-repository';
import { toStocktonDateTime, ridesOf } from './ride-rules';
import { requireDriver } from './ride-service';

type Completing = 'POST /api/routes/:id/completions';

function requireCompletable(ride: Ride, riderId: string): void {
  const seat = ride.seats.find(({ rider }) => rider.id === riderId) ?? refuse('NOT_A_RIDER');
  if (seat.completed) refuse('ALREADY_COMPLETED');
  if (ride.skipped || seat.skipped) refuse('DATE_SKIPPED');
}

async function pointsPerRider(work: Work, driverId: string, date: string): Promise<number> {
  const [start, end] = [toStocktonDateTime(date), toStocktonDateTime(addDays(date, 1))];
  const wasPro = await wasProBetween(work.db, driverId, start.toJSDate(), end.toJSDate());
  return POINTS_PER_RIDE[wasPro ? 'pro' : 'free'];
}

export function completeRide(
  context: Context,
  driverId: string,
  routeId: string,
  { date, riderIds, clientId }: ParsedInput<Completing>['body'],
): Promise<Output<Completing>> {
  return transact(context, async (work) => {
    const people = await lockUsers(work.db, [driverId, ...riderIds]);
    const driver = people.find(({ id }) => id === driverId) ?? refuse('UNAUTHENTICATED');
    const repeated = clientId ? await pointsOfCall(work.db, driverId, clientId) : null;
    if (repeated !== null) return { pointsAwarded: repeated, points: driver.points };

    requireDriver(await findRoute(work.db, routeId, { lock: true }), driverId);
    if (date > toStocktonDate(work.now)) refuse('DATE_IN_FUTURE');
    const [schedule] = await schedulesOfRoutes(work.db, [routeId], { from: date, to: date });
    const ride =
      ridesOf(schedule ?? refuse('ROUTE_PAUSED'), driverId)[0] ?? refuse('NO_RIDE_ON_DATE');
    for (const riderId of riderIds) requireCompletable(ride, riderId);

    const riders = people.filter((person) => person !== driver);
    const each = await pointsPerRider(work, driverId, date);
    const { originLabel, destLabel } = ride;
    const row = {
      routeId,
      driverId,
      clientId,
      date,
      originLabel,
      destLabel,
      pointsAwarded: each,
      createdAt: work.now,
    };
    await insertCompletions(
      work.db,
      riders.map((rider) => ({ ...row, riderId: rider.id })),
    );

    for (const rider of riders)
      await changeUser(work, rider.id, { ridesCompleted: rider.ridesCompleted + 1 });
    const pointsAwarded = each * riders.length;
    const { points } = await changeUser(work, driverId, {
      points: driver.points + pointsAwarded,
      ridesCompleted: driver.ridesCompleted + riders.length,
    });
    work.changed([driverId, ...riderIds], 'rides');
    return { pointsAwarded, points };
  });
}
