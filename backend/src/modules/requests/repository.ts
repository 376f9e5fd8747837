import type { RequestStatus } from '@tuleruta/contract/schemas/routes';
import {
  sql,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { DB, SeatRequests } from '../../infrastructure/database/schema';
import { OPEN_STATUSES } from './rules';

export type RequestRow = Selectable<SeatRequests> & { driverId: string | null };

/** Deleting an account closes its requests, so an open request has both parties. */
export type OpenRequest = RequestRow & { driverId: string; riderId: string };

export type RequestQuery<Row> = SelectQueryBuilder<DB, 'seatRequests' | 'routes', Row>;

export const selectRequests = (db: Database): RequestQuery<RequestRow> =>
  db
    .selectFrom('seatRequests')
    .innerJoin('routes', 'routes.id', 'seatRequests.routeId')
    .selectAll('seatRequests')
    .select('routes.driverId');

const selectOpenRequests = (db: Database): RequestQuery<OpenRequest> =>
  selectRequests(db)
    .where('seatRequests.status', 'in', OPEN_STATUSES)
    .$narrowType<{ driverId: string; riderId: string }>();

export const findRequest = (db: Database, id: string): Promise<RequestRow | undefined> =>
  selectRequests(db).where('seatRequests.id', '=', id).executeTakeFirst();

export const findOpenRequest = (db: Database, id: string): Promise<OpenRequest | undefined> =>
  selectOpenRequests(db).where('seatRequests.id', '=', id).executeTakeFirst();

export const findRequestByClientId = (
  db: Database,
  riderId: string,
  clientId: string,
): Promise<RequestRow | undefined> =>
  selectRequests(db)
    .where('riderId', '=', riderId)
    .where('seatRequests.clientId', '=', clientId)
    .executeTakeFirst();

export const findRequestHistory = (
  db: Database,
  routeId: string,
  riderId: string,
): Promise<RequestRow[]> =>
  selectRequests(db).where('routeId', '=', routeId).where('riderId', '=', riderId).execute();

export const findOpenRequestsOnRoutes = (
  db: Database,
  routeIds: string[],
): Promise<OpenRequest[]> =>
  selectOpenRequests(db)
    .where('routeId', '=', sql<string>`ANY(${routeIds})`)
    .execute();

export const findOpenRequestsOfRiders = (
  db: Database,
  riderIds: string[],
): Promise<OpenRequest[]> => selectOpenRequests(db).where('riderId', 'in', riderIds).execute();

export async function isBlockedPair(
  db: Database,
  userId: string,
  otherId: string,
): Promise<boolean> {
  const block = await db
    .selectFrom('blockedPairs')
    .select('userId')
    .where('userId', '=', userId)
    .where('otherId', '=', otherId)
    .executeTakeFirst();
  return block !== undefined;
}

export const insertRequest = (
  db: Database,
  values: Insertable<SeatRequests>,
): Promise<{ id: string }> =>
  db.insertInto('seatRequests').values(values).returning('id').executeTakeFirstOrThrow();

export async function updateRequests(
  db: Database,
  ids: string[],
  changes: Updateable<SeatRequests>,
): Promise<void> {
  if (ids.length === 0) return;
  await db.updateTable('seatRequests').set(changes).where('id', 'in', ids).execute();
}

export async function updateStatuses(
  db: Database,
  updates: { id: string; status: RequestStatus }[],
  decision: { decidedAt: Date; reason: string | null },
): Promise<void> {
  await sql`
    UPDATE seat_requests
    SET status = input.status, decided_at = ${decision.decidedAt}, decline_reason = ${decision.reason},
      accepted_depart_time = (
        SELECT depart_time FROM routes WHERE routes.id = route_id AND input.status = 'accepted')
    FROM unnest(
      ${updates.map(({ id }) => id)}::uuid[],
      ${updates.map(({ status }) => status)}::request_status[]) AS input (id, status)
    WHERE seat_requests.id = input.id`.execute(db);
}

/** Removes every day outside `routeDays` from the route's open requests. */
export async function trimOpenRequests(
  db: Database,
  routeId: string,
  routeDays: number[],
): Promise<void> {
  await db
    .updateTable('seatRequests')
    .set({ days: sql`ARRAY(SELECT day FROM unnest(days) AS day WHERE day = ANY(${routeDays}))` })
    .where('routeId', '=', routeId)
    .where('status', 'in', OPEN_STATUSES)
    .where(sql<boolean>`NOT days <@ ${routeDays}`)
    .execute();
}

/** Never overwrites a snapshot, or the blocked user could refresh it by blocking in return. */
export async function snapshotRoutesBetween(db: Database, userIds: string[]): Promise<void> {
  await sql`
    UPDATE seat_requests
    SET route_snapshot = to_jsonb(routes)
      - ARRAY['id', 'driver_id', 'client_id', 'created_at', 'updated_at', 'deleted_at']
      || jsonb_build_object('notes', '', 'seats_left',
        (SELECT jsonb_object_agg(day, seats_left) FROM count_seats_left(routes)))
    FROM routes
    WHERE routes.id = route_id AND route_snapshot IS NULL
      AND rider_id = ANY(${userIds}) AND driver_id = ANY(${userIds})`.execute(db);
}

/** Clears the free text of every request that the user sent or received: it can hold contacts. */
export async function eraseRequestText(db: Database, userId: string): Promise<void> {
  const erase = db
    .updateTable('seatRequests')
    .set({ note: '', declineReason: null, pickupPlace: '' });
  const ownRouteIds = db.selectFrom('routes').select('id').where('driverId', '=', userId);
  await erase.where('riderId', '=', userId).execute();
  await erase.where('routeId', 'in', ownRouteIds).execute();
}
