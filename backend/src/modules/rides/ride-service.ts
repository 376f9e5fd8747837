import { addDays, stocktonDate } from '@tuleruta/contract/calendar';
import { hasDeparted, isOwnSkip, pickupOf } from '@tuleruta/contract/rides';
import { SKIP_AHEAD_DAYS, UPCOMING_DAYS } from '@tuleruta/contract/limits';
import type { Page } from '@tuleruta/contract/schemas/fields';
import type { Ride, Skip } from '@tuleruta/contract/schemas/rides';
import * as z from 'zod';
import type { Context } from '../../infrastructure/context';
import { readCursor, toPage, type Cursor } from '../../infrastructure/database/paging';
import { refuse } from '../../infrastructure/refusal';
import { findRoute, schedulesOfPerson, schedulesOfRoutes, type RouteHead } from './ride-repository';
import { ridesOf, type Span } from './ride-rules';
import { toSkip } from './views';

// Two weeks of thirty daily routes: the app keeps My week offline, so it wants all of it at once.
const RIDES_PER_PAGE = 30 * UPCOMING_DAYS;

const orderKey = (ride: Ride): string => `${ride.date} ${ride.departTime} ${ride.routeId}`;

function soonestFirst(rides: Ride[], cursor: Cursor): Page<Ride> {
  const after = readCursor(cursor, z.string()) ?? '';
  const rest = rides.filter((ride) => orderKey(ride) > after);
  rest.sort((a, b) => (orderKey(a) < orderKey(b) ? -1 : 1));
  return toPage(rest, orderKey, RIDES_PER_PAGE);
}

async function listRides(context: Context, userId: string, span: Span): Promise<Ride[]> {
  const schedules = await schedulesOfPerson(context.db, userId, span);
  return schedules.flatMap((schedule) => ridesOf(schedule, userId));
}

/** Yesterday's ride stays listed until its pickups after midnight have passed. */
export async function listUpcoming(
  context: Context,
  userId: string,
  cursor: Cursor,
): Promise<Page<Ride>> {
  const now = context.clock.now();
  const today = stocktonDate(now);
  const span = { from: addDays(today, -1), to: addDays(today, UPCOMING_DAYS - 1) };
  const rides = await listRides(context, userId, span);
  const hasPickupToday = (ride: Ride): boolean =>
    ride.seats.some((seat) => pickupOf(ride, seat).date === today);
  return soonestFirst(
    rides.filter((ride) => ride.date >= today || (hasPickupToday(ride) && !hasDeparted(ride, now))),
    cursor,
  );
}

/** Leaves out a skip whose ride is gone, as after a day was dropped. */
export async function listOwnSkips(
  context: Context,
  userId: string,
  cursor: Cursor,
): Promise<Page<Skip>> {
  const from = stocktonDate(context.clock.now());
  const rides = await listRides(context, userId, { from, to: addDays(from, SKIP_AHEAD_DAYS) });
  const page = soonestFirst(rides.filter(isOwnSkip), cursor);
  return { ...page, items: page.items.map(toSkip) };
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
  const to = stocktonDate(context.clock.now());
  const [schedule] = await schedulesOfRoutes(context.db, [routeId], {
    from: addDays(to, 1 - UPCOMING_DAYS),
    to,
  });
  return schedule ? ridesOf(schedule, driverId).reverse() : [];
}
