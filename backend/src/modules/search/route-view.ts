// The public view of a route. It is in this module because search is the lowest one that uses it.

import type { Route } from '@tuleruta/contract/schemas/routes';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { DB, Routes } from '../../infrastructure/database/schema';
import type { PersonRow, UserRow } from '../users/repository';
import { toPerson } from '../users/views';

export type DriverRow = PersonRow & Pick<UserRow, 'isPro' | 'points'>;

export interface RouteViewRow extends Omit<Selectable<Routes>, 'clientId'> {
  driver: DriverRow | null;
  seatsLeft: Route['seatsLeft'];
}

/** With `selectAll('routes')`, these columns make a `RouteViewRow`. */
export const ROUTE_EXTRAS = [
  sql<DriverRow | null>`(
    SELECT json_build_object('id', driver.id, 'displayName', driver.display_name,
      'photoId', driver.photo_id, 'isPro', driver.is_pro, 'points', driver.points)
    FROM users AS driver WHERE driver.id = routes.driver_id
  )`.as('driver'),
  sql<Route['seatsLeft']>`(
    SELECT json_object_agg(day, seats_left) FROM count_seats_left(routes)
  )`.as('seatsLeft'),
] as const;

export const selectRouteViews = (db: Database): SelectQueryBuilder<DB, 'routes', RouteViewRow> =>
  db.selectFrom('routes').selectAll('routes').select(ROUTE_EXTRAS);

export const toDriver = (row: DriverRow): Route['driver'] =>
  Object.assign(toPerson(row), { isPro: row.isPro, points: row.points });

export const toRoute = (row: RouteViewRow): Route => ({
  id: row.id,
  driverId: row.driverId,
  driver: row.driver && toDriver(row.driver),
  originLabel: row.originLabel,
  originLat: row.originLat,
  originLng: row.originLng,
  pickupRadiusKm: row.pickupRadiusKm,
  destLabel: row.destLabel,
  destLat: row.destLat,
  destLng: row.destLng,
  days: row.days,
  departTime: row.departTime,
  returnTime: row.returnTime,
  seats: row.seats,
  seatsLeft: row.seatsLeft,
  pricePerSeat: row.priceCents / 100,
  notes: row.notes,
  status: row.status,
  deleted: row.deletedAt !== null,
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});
