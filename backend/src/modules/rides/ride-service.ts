import type { ParsedInput } from '@tuleruta/contract/api';
import { addDays, toStocktonDate } from '@tuleruta/contract/calendar';
import { isMissedByViewer, isOwnSkip, isUpcomingRide } from '@tuleruta/contract/rides';
import { SKIP_AHEAD_DAYS, UPCOMING_DAYS } from '@tuleruta/contract/limits';
import type { Page } from '@tuleruta/contract/schemas/fields';
import type { Ride, Skip } from '@tuleruta/contract/schemas/rides';
import * as z from 'zod';
import type { Context } from '../../infrastructure/context';
import { readCursor, toPage, type Cursor } from '../../infrastructure/database/paging';
import { refuse } from '../../infrastructure/refusal';
import {
  findRoute,
  findUserSchedules,
  findRouteSchedules,
  type RouteOwner,
} from './ride-repository';
import { expandRides, type DateRange } from './ride-rules';
import { groupSkips } from './skip-rules';

// Large enough for 30 daily routes, so that the app caches all upcoming rides in one request.
const RIDES_PER_PAGE = 30 * UPCOMING_DAYS;

function paginateByKey<Item>(
  items: Item[],
  getKey: (item: Item) => string,
  cursor: Cursor,
): Page<Item> {
  const after = readCursor(cursor, z.string()) ?? '';
  const remaining = items.filter((item) => getKey(item) > after);
  remaining.sort((a, b) => (getKey(a) < getKey(b) ? -1 : 1));
  return toPage(remaining, getKey, RIDES_PER_PAGE);
}

async function listRidesByRoute(
  context: Context,
  userId: string,
  range: DateRange,
): Promise<Ride[][]> {
  const schedules = await findUserSchedules(context.db, userId, range);
  return schedules.map((schedule) => expandRides(schedule, userId));
}

export async function listUpcomingRides(
  context: Context,
  userId: string,
  { cursor, include }: ParsedInput<'GET /api/rides'>['query'],
): Promise<Page<Ride>> {
  const now = context.clock.now();
  const today = toStocktonDate(now);
  const ridesByRoute = await listRidesByRoute(context, userId, {
    from: include === 'ongoing' ? addDays(today, -1) : today,
    to: addDays(today, UPCOMING_DAYS - 1),
  });
  const rides = ridesByRoute.flat().filter((ride) => isUpcomingRide(ride, now));
  return paginateByKey(rides, (ride) => `${ride.date} ${ride.departTime} ${ride.routeId}`, cursor);
}

/**
 * Leaves out a skip whose ride is gone, as after a day was dropped, and the driver's skip of a ride
 * that the viewer missed.
 */
export async function listSkips(
  context: Context,
  userId: string,
  cursor: Cursor,
): Promise<Page<Skip>> {
  const from = toStocktonDate(context.clock.now());
  const range = { from, to: addDays(from, SKIP_AHEAD_DAYS) };
  const ridesByRoute = await listRidesByRoute(context, userId, range);
  const skips = ridesByRoute.flatMap((rides) =>
    groupSkips(rides.filter((ride) => isOwnSkip(ride) || !isMissedByViewer(ride))),
  );
  return paginateByKey(skips, (skip) => `${skip.date} ${skip.routeId}`, cursor);
}

export function requireDriver(route: RouteOwner | undefined, userId: string): void {
  if (route?.driverId !== userId) refuse(route ? 'FORBIDDEN' : 'NOT_FOUND');
}

export async function listRecentRides(
  context: Context,
  driverId: string,
  routeId: string,
): Promise<Ride[]> {
  requireDriver(await findRoute(context.db, routeId, { lock: false }), driverId);
  const to = toStocktonDate(context.clock.now());
  const [schedule] = await findRouteSchedules(context.db, [routeId], {
    from: addDays(to, 1 - UPCOMING_DAYS),
    to,
  });
  return schedule ? expandRides(schedule, driverId).reverse() : [];
}
