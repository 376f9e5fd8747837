// A route as the API shows it to anyone. It lives here because search is its lowest caller.

import type { Route } from '@tuleruta/contract/schemas/routes';
import { sql, type Selectable } from 'kysely';
import type { Routes } from '../../infrastructure/database/schema';
import type { PersonRow, UserRow } from '../users/repository';
import { toPerson } from '../users/views';

export interface RouteViewRow extends Omit<Selectable<Routes>, 'clientId'> {
  driver: (PersonRow & Pick<UserRow, 'isPro' | 'points'>) | null;
  seatsLeft: Route['seatsLeft'];
}

export const DRIVER_JSON = `(
  SELECT json_build_object('id', driver.id, 'displayName', driver.display_name,
    'photoId', driver.photo_id, 'isPro', driver.is_pro, 'points', driver.points)
  FROM users AS driver WHERE driver.id = routes.driver_id
)`;

/** With `selectAll('routes')`, these columns make a `RouteViewRow`. */
export const ROUTE_EXTRAS = [
  sql.raw<RouteViewRow['driver']>(DRIVER_JSON).as('driver'),
  sql<Route['seatsLeft']>`(
    SELECT json_object_agg(day, seats_left) FROM count_seats_left(routes)
  )`.as('seatsLeft'),
] as const;

export const toRoute = (row: RouteViewRow): Route => ({
  id: row.id,
  driverId: row.driverId,
  driver: row.driver && {
    ...toPerson(row.driver),
    isPro: row.driver.isPro,
    points: row.driver.points,
  },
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
