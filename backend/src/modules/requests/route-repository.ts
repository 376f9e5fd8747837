// Reads and locks of routes, shared with the routes module, which owns the writes.

import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../infrastructure/database/connection';
import type { DB, Routes } from '../../infrastructure/database/schema';
import type { PersonRow } from '../users/repository';

export type RouteRow = Selectable<Routes>;

/** A route that is not deleted, and therefore has a driver. */
export type LiveRoute = RouteRow & { driverId: string };

export interface RouteCardRow extends RouteRow {
  driver: (PersonRow & { isPro: boolean; points: number }) | null;
  /** The days of every accepted request, concatenated: one element for each occupied seat. */
  occupiedDays: number[];
}

export const selectRouteCards = (db: Database): SelectQueryBuilder<DB, 'routes', RouteCardRow> =>
  db
    .selectFrom('routes')
    .selectAll('routes')
    .select(({ selectFrom }) => [
      jsonObjectFrom(
        selectFrom('users')
          .select(['users.id', 'displayName', 'photoId', 'users.isPro', 'points'])
          .whereRef('users.id', '=', 'routes.driverId'),
      ).as('driver'),
      sql<number[]>`ARRAY(
        SELECT unnest(seat.days) FROM seat_requests AS seat
        WHERE seat.route_id = routes.id AND seat.status = 'accepted')`.as('occupiedDays'),
    ]);

export const findRouteCards = (db: Database, ids: string[]): Promise<RouteCardRow[]> =>
  selectRouteCards(db)
    .where('routes.id', '=', sql<string>`ANY(${ids})`)
    .execute();

export async function findDriverId(db: Database, routeId: string): Promise<string | undefined> {
  const route = await db
    .selectFrom('routes')
    .select('driverId')
    .where('id', '=', routeId)
    .executeTakeFirst();
  return route?.driverId ?? undefined;
}

// A route's lock also guards its requests. Lock the driver's user row first.
const selectLockedRoutes = (db: Database): SelectQueryBuilder<DB, 'routes', LiveRoute> =>
  db
    .selectFrom('routes')
    .selectAll()
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .$narrowType<{ driverId: string }>();

export const lockRoute = (db: Database, id: string): Promise<LiveRoute | undefined> =>
  selectLockedRoutes(db).where('id', '=', id).executeTakeFirst();

export const lockRoutesOfDrivers = (db: Database, driverIds: string[]): Promise<LiveRoute[]> =>
  selectLockedRoutes(db).where('driverId', 'in', driverIds).execute();
