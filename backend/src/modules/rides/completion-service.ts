import type { Output, ParsedInput } from '@tuleruta/contract/api';
import { addDays, toStocktonDate } from '@tuleruta/contract/calendar';
import { POINTS_PER_RIDE } from '@tuleruta/contract/limits';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import type { Context } from '../../infrastructure/context';
import { refuse } from '../../infrastructure/refusal';
import { transact, type UnitOfWork } from '../../infrastructure/transaction';
import { lockUsers } from '../users/repository';
import { changeUser } from '../users/service';
import { insertCompletions, findPointsByClientId, wasProBetween } from './completion-repository';
import { findRoute, findRouteSchedules } from './ride-repository';
import { toStocktonDateTime, expandRides } from './ride-rules';
import { requireDriver } from './ride-service';

type CompletionEndpoint = 'POST /api/routes/:id/completions';

function requireCompletable(ride: Ride, riderId: string): void {
  const seat = ride.seats.find(({ rider }) => rider.id === riderId) ?? refuse('NOT_A_RIDER');
  if (seat.completed) refuse('ALREADY_COMPLETED');
  if (ride.skipped || seat.skipped) refuse('DATE_SKIPPED');
}

async function getPointsPerRider(
  work: UnitOfWork,
  driverId: string,
  date: string,
): Promise<number> {
  const [start, end] = [toStocktonDateTime(date), toStocktonDateTime(addDays(date, 1))];
  const wasPro = await wasProBetween(work.db, driverId, start.toJSDate(), end.toJSDate());
  return POINTS_PER_RIDE[wasPro ? 'pro' : 'free'];
}

export function completeRide(
  context: Context,
  driverId: string,
  routeId: string,
  { date, riderIds, clientId }: ParsedInput<CompletionEndpoint>['body'],
): Promise<Output<CompletionEndpoint>> {
  return transact(context, async (work) => {
    const users = await lockUsers(work.db, [driverId, ...riderIds]);
    const driver = users.find(({ id }) => id === driverId) ?? refuse('UNAUTHENTICATED');
    const previousPoints = clientId
      ? await findPointsByClientId(work.db, driverId, clientId)
      : null;
    if (previousPoints !== null) return { pointsAwarded: previousPoints, points: driver.points };

    requireDriver(await findRoute(work.db, routeId, { lock: true }), driverId);
    if (date > toStocktonDate(work.now)) refuse('DATE_IN_FUTURE');
    const [schedule] = await findRouteSchedules(work.db, [routeId], { from: date, to: date });
    const ride =
      expandRides(schedule ?? refuse('ROUTE_PAUSED'), driverId)[0] ?? refuse('NO_RIDE_ON_DATE');
    for (const riderId of riderIds) requireCompletable(ride, riderId);

    const riders = users.filter((person) => person !== driver);
    const pointsPerRider = await getPointsPerRider(work, driverId, date);
    const { originLabel, destLabel } = ride;
    const row = {
      routeId,
      driverId,
      clientId,
      date,
      originLabel,
      destLabel,
      pointsAwarded: pointsPerRider,
      createdAt: work.now,
    };
    await insertCompletions(
      work.db,
      riders.map((rider) => ({ ...row, riderId: rider.id })),
    );

    for (const rider of riders)
      await changeUser(work, rider.id, { ridesCompleted: rider.ridesCompleted + 1 });
    const pointsAwarded = pointsPerRider * riders.length;
    const { points } = await changeUser(work, driverId, {
      points: driver.points + pointsAwarded,
      ridesCompleted: driver.ridesCompleted + riders.length,
    });
    work.invalidate([driverId, ...riderIds], 'rides');
    return { pointsAwarded, points };
  });
}
