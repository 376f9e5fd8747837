import type { ParsedInput } from '@tuleruta/contract/api';
import { addDays, toStocktonDate } from '@tuleruta/contract/calendar';
import { isUpcomingRide } from '@tuleruta/contract/rides';
import { SKIP_AHEAD_DAYS, UPCOMING_DAYS } from '@tuleruta/contract/limits';
import type { Page } from '@tuleruta/contract/schemas/fields';
import type { Ride, Skip } from '@tuleruta/contract/schemas/rides';
import * as z from 'zod';
import type { Context } from '../../infrastructure/context';
import { readCursor, toPage, type Cursor } from '../../infrastructure/database/paging';
import { refuse } from '../../infrastructure/refusal';
import { findRoute, schedulesOfPerson, schedulesOfRoutes, type RouteHead } from './ride-repository';
import { ridesOf, type Span } from './ride-rules';
import { groupSkips } from './skip-rules';

// Two weeks of thirty daily routes: the app keeps My week offline, so it wants all of it at once.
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

async function listRidesByRoute(context: Context, userId: string, span: Span): Promise<Ride[][]> {
  const schedules = await schedulesOfPerson(context.db, userId, span);
  return schedules.map((schedule) => ridesOf(schedule, userId));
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

/** Leaves out a skip whose ride is gone, as after a day was dropped. */
export async function listSkips(
  context: Context,
  userId: string,
  cursor: Cursor,
): Promise<Page<Skip>> {
  const from = toStocktonDate(context.clock.now());
  const span = { from, to: addDays(from, SKIP_AHEAD_DAYS) };
  const skips = (await listRidesByRoute(context, userId, span)).flatMap(groupSkips);
  return paginateByKey(skips, (skip) => `${skip.date} ${skip.routeId}`, cursor);
}

export function requireDriver(route: RouteHead | undefined, userId: string): void {
  if (route?.driverId !== userId) refuse(route ? 'FORBIDDEN' : 'NOT_FOUND');
}

export async function listRecent(
  context: Context,
  driverId: string,
  routeId: string,
): Promise<Ride[]> {
  requireDriver(await findRoute(context.db, routeId, { lock: false }), driverId);
  const to = toStocktonDate(context.clock.now());
  const [schedule] = await schedulesOfRoutes(context.db, [routeId], {
    from: addDays(to, 1 - UPCOMING_DAYS),
    to,
  });
  return schedule ? ridesOf(schedule, driverId).reverse() : [];
}
