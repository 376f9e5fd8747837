import type { Page } from '@tuleruta/contract/schemas/fields';
import type {
  RequestStatus,
  RouteChanges,
  RouteDetail,
  RouteFields,
} from '@tuleruta/contract/schemas/routes';
import { sql, type RawBuilder, type SelectQueryBuilder, type Updateable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../infrastructure/database/connection';
import { pageNewestFirst, type Cursor } from '../../infrastructure/database/paging';
import type { DB, Routes } from '../../infrastructure/database/schema';
import { OPEN_STATUSES } from '../requests/rules';
import { selectTrackRecord, type TrackRecordRow } from '../requests/track-record';
import { selectRouteViews, type RouteViewRow } from '../search/route-view';
import type { UserRow } from '../users/repository';

export interface OwnRouteRow extends RouteViewRow {
  pendingCount: number;
  riderCount: number;
}

export interface RouteDetailRow extends RouteViewRow, Pick<UserRow, 'car' | 'suspendedAt'> {
  record: TrackRecordRow;
  myRequest: RouteDetail['myRequest'];
}

const toCents = (dollars: number): number => Math.round(dollars * 100);

const countRequests = (status: RequestStatus): RawBuilder<number> => sql`(
  SELECT count(*)::integer FROM seat_requests
  WHERE route_id = routes.id AND seat_requests.status = ${status})`;

const selectOwnRoutes = (db: Database): SelectQueryBuilder<DB, 'routes', OwnRouteRow> =>
  selectRouteViews(db).select([
    countRequests('pending').as('pendingCount'),
    countRequests('accepted').as('riderCount'),
  ]);

export const getOwnRoute = (db: Database, id: string): Promise<OwnRouteRow> =>
  selectOwnRoutes(db).where('id', '=', id).executeTakeFirstOrThrow();

export const findRouteByClientId = (
  db: Database,
  driverId: string,
  clientId: string,
): Promise<OwnRouteRow | undefined> =>
  selectOwnRoutes(db)
    .where('driverId', '=', driverId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();

export const pageOwnRoutes = <Item>(
  db: Database,
  driverId: string,
  cursor: Cursor,
  toItem: (row: OwnRouteRow) => Item,
): Promise<Page<Item>> =>
  pageNewestFirst(
    selectOwnRoutes(db).where('driverId', '=', driverId).where('deletedAt', 'is', null),
    ['routes.createdAt', 'routes.id'],
    cursor,
    toItem,
  );

/** Excludes deleted routes, and those of a driver who has a block with `viewerId`. */
export const findRouteDetail = (
  db: Database,
  id: string,
  viewerId: string,
  now: Date,
): Promise<RouteDetailRow | undefined> =>
  selectRouteViews(db)
    .innerJoin('users', 'users.id', 'routes.driverId')
    .select(['users.car', 'users.suspendedAt', selectTrackRecord(now).as('record')])
    .select(({ selectFrom }) =>
      jsonObjectFrom(
        selectFrom('seatRequests as request')
          .innerJoin('conversations', (join) =>
            join
              .onRef('conversations.routeId', '=', 'request.routeId')
              .onRef('conversations.riderId', '=', 'request.riderId'),
          )
          .select(['request.id', 'request.status', 'conversations.id as conversationId'])
          .where('request.routeId', '=', id)
          .where('request.riderId', '=', viewerId)
          .orderBy((eb) => eb('request.status', 'in', OPEN_STATUSES), 'desc')
          .orderBy('request.createdAt', 'desc')
          .limit(1),
      ).as('myRequest'),
    )
    .where('routes.id', '=', id)
    .where('deletedAt', 'is', null)
    .where(
      'driverId',
      'not in',
      db.selectFrom('blockedPairs').select('otherId').where('userId', '=', viewerId),
    )
    .executeTakeFirst();

export const countRoutes = (
  db: Database,
  driverId: string,
): Promise<{ totalCount: number; activeCount: number }> =>
  db
    .selectFrom('routes')
    .select([
      sql<number>`count(*)::integer`.as('totalCount'),
      sql<number>`count(*) FILTER (WHERE status = 'active')::integer`.as('activeCount'),
    ])
    .where('driverId', '=', driverId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();

export const insertRoute = (
  db: Database,
  { pricePerSeat, ...fields }: RouteFields,
  metadata: { driverId: string; clientId?: string; createdAt: Date },
): Promise<{ id: string }> =>
  db
    .insertInto('routes')
    .values({
      ...fields,
      ...metadata,
      priceCents: toCents(pricePerSeat),
      updatedAt: metadata.createdAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

export async function updateRoutes(
  db: Database,
  ids: string[],
  changes: Updateable<Routes>,
): Promise<void> {
  await db
    .updateTable('routes')
    .set(changes)
    .where('id', '=', sql<string>`ANY(${ids})`)
    .execute();
}

export function updateRouteFields(
  db: Database,
  id: string,
  { pricePerSeat, ...fields }: RouteChanges,
  updatedAt: Date,
): Promise<void> {
  const priceCents = pricePerSeat === undefined ? undefined : toCents(pricePerSeat);
  return updateRoutes(db, [id], { ...fields, priceCents, updatedAt });
}

/** Includes routes deleted earlier: notes can hold the driver's contacts. */
export async function eraseRouteNotes(db: Database, driverId: string): Promise<void> {
  await db.updateTable('routes').set({ notes: '' }).where('driverId', '=', driverId).execute();
}
