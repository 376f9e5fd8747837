// Keeps search_entries in step with routes, their accepted requests and their drivers.

import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';

export async function syncEntries(db: Database, routeIds: string[]): Promise<void> {
  await sql`
    WITH removed AS (
      DELETE FROM search_entries USING routes
      WHERE routes.id = ANY (${routeIds}) AND route_id = routes.id
        AND (routes.status <> 'active' OR routes.deleted_at IS NOT NULL)
    )
    INSERT INTO search_entries AS entry (route_id, driver_id, is_pro, origin_lat, origin_lng,
      dest_lat, dest_lng, depart_minute, free_day_mask, seats_left)
    SELECT routes.id, driver_id, is_pro, origin_lat, origin_lng, dest_lat, dest_lng,
      extract(epoch FROM depart_time::time) / 60, free.day_mask, free.seats_left
    FROM routes
    JOIN users ON users.id = routes.driver_id
    CROSS JOIN LATERAL (
      SELECT coalesce(bit_or(1 << day) FILTER (WHERE seats_left > 0), 0) AS day_mask,
        jsonb_object_agg(day, seats_left) AS seats_left
      FROM count_seats_left(routes)
    ) AS free
    WHERE routes.id = ANY (${routeIds}) AND routes.status = 'active' AND routes.deleted_at IS NULL
    ON CONFLICT (route_id) DO UPDATE SET is_pro = excluded.is_pro,
      origin_lat = excluded.origin_lat, origin_lng = excluded.origin_lng,
      dest_lat = excluded.dest_lat, dest_lng = excluded.dest_lng,
      depart_minute = excluded.depart_minute, free_day_mask = excluded.free_day_mask,
      seats_left = excluded.seats_left
    WHERE entry IS DISTINCT FROM excluded`.execute(db);
}

/** Returns the ids of the locked routes. */
export async function lockDriverRoutes(db: Database, driverId: string): Promise<string[]> {
  const routes = await db
    .selectFrom('routes')
    .select('id')
    .where('driverId', '=', driverId)
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return routes.map(({ id }) => id);
}
