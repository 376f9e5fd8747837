import { sql, type Expression, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../infrastructure/database/connection';
import { toCar, toPerson } from '../users/views';
import { toStocktonDateTime, type Schedule, type DateRange } from './ride-rules';

export interface RouteOwner {
  driverId: string | null;
}

/** The route's lock also guards its seats, skips and completions. */
export const findRoute = (
  db: Database,
  id: string,
  { lock }: { lock: boolean },
): Promise<RouteOwner | undefined> =>
  db
    .selectFrom('routes')
    .select('driverId')
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();

export async function hasSeat(db: Database, routeId: string, riderId: string): Promise<boolean> {
  const seat = await db
    .selectFrom('seatRequests')
    .select('id')
    .where(({ and }) => and({ routeId, riderId, status: 'accepted' }))
    .executeTakeFirst();
  return seat !== undefined;
}

// Notices older than the skip are ignored, so a skip that is undone and repeated is unseen again.
const seenBy = sql<string[]>`ARRAY(
  SELECT user_id FROM notices
  WHERE skips.role = 'driver' AND kind = 'ride_skipped' AND notices.role = 'rider'
    AND notices.route_id = skips.route_id AND notices.created_at >= skips.created_at
    AND seen_at IS NOT NULL AND details -> 'dates' ? skips.date::text
  UNION
  SELECT rider_id FROM skip_acknowledgements AS ack
  WHERE (ack.route_id, ack.date, ack.driver_id) = (skips.route_id, skips.date, skips.user_id))`;

async function readSchedules(
  db: Database,
  condition: Expression<SqlBool>,
  range: DateRange,
): Promise<Schedule[]> {
  const inRange = sql<boolean>`date BETWEEN ${range.from} AND ${range.to}`;
  const rows = await db
    .selectFrom('routes')
    .innerJoin('users as driver', 'driver.id', 'routes.driverId')
    .where(condition)
    .where('routes.status', '=', 'active')
    .where('routes.deletedAt', 'is', null)
    .select(['driver.id', 'driver.displayName', 'driver.photoId', 'driver.car'])
    .select(['routes.id as routeId', 'routes.days', 'routes.createdAt', 'priceCents'])
    .select(['originLabel', 'destLabel', 'departTime', 'returnTime'])
    .select(({ selectFrom }) => [
      jsonArrayFrom(
        selectFrom('seatRequests as seat')
          .innerJoin('users as rider', 'rider.id', 'seat.riderId')
          .innerJoin('conversations as chat', (join) =>
            join
              .onRef('chat.routeId', '=', 'seat.routeId')
              .onRef('chat.riderId', '=', 'seat.riderId'),
          )
          .select(['rider.id', 'rider.displayName', 'rider.photoId', 'chat.id as conversationId'])
          .select(['seat.id as requestId', 'seat.days', 'seat.pickupPlace', 'seat.pickupTime'])
          .select([sql<string>`seat.decided_at`.as('acceptedAt'), 'seat.acceptedDepartTime'])
          .whereRef('seat.routeId', '=', 'routes.id')
          .where('seat.status', '=', 'accepted')
          .orderBy('seat.decidedAt'),
      ).as('seats'),
      jsonArrayFrom(
        selectFrom('skips')
          .select(['skips.date', 'skips.userId', seenBy.as('seenBy')])
          .whereRef('skips.routeId', '=', 'routes.id')
          .where(inRange),
      ).as('skips'),
      jsonArrayFrom(
        selectFrom('rideCompletions as done')
          .select(['done.date', 'done.riderId'])
          .whereRef('done.routeId', '=', 'routes.id')
          .where(inRange),
      ).as('completions'),
      jsonArrayFrom(
        selectFrom('routePauses as pause')
          .select([sql<string>`paused_at`.as('pausedAt'), sql<string>`resumed_at`.as('resumedAt')])
          .whereRef('pause.routeId', '=', 'routes.id')
          .where('resumedAt', '>', toStocktonDateTime(range.from).toJSDate()),
      ).as('pauses'),
    ])
    .execute();

  return rows.map(({ id, displayName, photoId, car, priceCents, ...row }) => {
    const { days, createdAt, seats, skips, completions, pauses, ...trip } = row;
    return {
      trip: {
        ...trip,
        pricePerSeat: priceCents / 100,
        driver: toPerson({ id, displayName, photoId }),
        car: toCar(car, { withPlate: true }),
      },
      seats: seats.map((seat) => ({
        requestId: seat.requestId,
        conversationId: seat.conversationId,
        rider: toPerson(seat),
        pickup: { place: seat.pickupPlace, time: seat.pickupTime },
        days: seat.days,
        acceptedAt: new Date(seat.acceptedAt),
        acceptedDepartTime: seat.acceptedDepartTime ?? trip.departTime,
      })),
      days,
      createdAt,
      range,
      skips,
      completions,
      pauses,
    };
  });
}

/** Paused and deleted routes have no schedule. */
export const findRouteSchedules = (
  db: Database,
  routeIds: string[],
  range: DateRange,
): Promise<Schedule[]> => readSchedules(db, sql`routes.id = ANY(${routeIds})`, range);

/** The routes that a person drives or holds a seat on. */
export const findUserSchedules = (
  db: Database,
  userId: string,
  range: DateRange,
): Promise<Schedule[]> =>
  readSchedules(
    db,
    sql`routes.id = ANY(ARRAY(
      SELECT id FROM routes WHERE driver_id = ${userId}
      UNION ALL
      SELECT route_id FROM seat_requests WHERE rider_id = ${userId} AND status = 'accepted'))`,
    range,
  );
