// Keeps search_entries in step with routes, their accepted requests and their drivers.

import { toMinutes } from '@tuleruta/contract/calendar';
import type { Route } from '@tuleruta/contract/schemas/routes';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { selectRouteViews, toRoute } from './route-view';
import { toDayMask } from './rules';

const ENTRY_COLUMNS = sql`route_id, driver_id, is_pro, origin_lat, origin_lng, dest_lat, dest_lng,
  depart_minute, free_day_mask, card`;

const toEntryRecord = ({ driver, ...route }: Route): Record<string, unknown> => ({
  route_id: route.id,
  driver_id: route.driverId,
  is_pro: driver?.isPro,
  origin_lat: route.originLat,
  origin_lng: route.originLng,
  dest_lat: route.destLat,
  dest_lng: route.destLng,
  depart_minute: toMinutes(route.departTime),
  free_day_mask: toDayMask(route.days.filter((day) => Number(route.seatsLeft[day]) > 0)),
  card: route,
});

export async function syncEntries(db: Database, routeIds: string[]): Promise<void> {
  const activeRoutes = await selectRouteViews(db)
    .where('id', '=', sql<string>`ANY(${routeIds})`)
    .where('status', '=', 'active')
    .where('deletedAt', 'is', null)
    .execute();
  const records = activeRoutes.map(toRoute).map(toEntryRecord);
  await sql`
    WITH fresh AS (
      SELECT * FROM json_populate_recordset(NULL::search_entries, ${JSON.stringify(records)})
    ), removed AS (
      DELETE FROM search_entries
      WHERE route_id = ANY (${routeIds}) AND route_id NOT IN (SELECT route_id FROM fresh)
    )
    INSERT INTO search_entries (${ENTRY_COLUMNS}) SELECT ${ENTRY_COLUMNS} FROM fresh
    ON CONFLICT (route_id) DO UPDATE SET is_pro = excluded.is_pro,
      origin_lat = excluded.origin_lat, origin_lng = excluded.origin_lng,
      dest_lat = excluded.dest_lat, dest_lng = excluded.dest_lng,
      depart_minute = excluded.depart_minute, free_day_mask = excluded.free_day_mask,
      card = excluded.card`.execute(db);
}
