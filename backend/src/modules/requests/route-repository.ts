// Reads and locks of routes, shared with the routes module, which owns the writes.

import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { DB, Routes } from '../../infrastructure/database/schema';
import { selectRouteViews, type RouteViewRow } from '../search/route-view';

/** A route that is not deleted, and therefore has a driver. */
export type LiveRoute = Selectable<Routes> & { driverId: string };

export const findRouteViews = (db: Database, ids: string[]): Promise<RouteViewRow[]> =>
  selectRouteViews(db)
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
