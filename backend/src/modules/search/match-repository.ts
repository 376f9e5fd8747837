// Planning these queries costs more than running them. They are prepared, and take their values
// as JSON that the planner can't see into, so PostgreSQL settles on one generic plan for each.

import { MINUTES_PER_DAY } from '@tuleruta/contract/calendar';
import { PAGE_SIZE } from '@tuleruta/contract/limits';
import type { FoundRoute } from '@tuleruta/contract/schemas/routes';
import type pg from 'pg';
import { selectMatches } from './matching';
import { DRIVER_JSON, type RouteViewRow } from './route-view';
import type { Criteria } from './rules';

export type SortKey = [isPro: boolean, totalKm: number, routeId: string];

export interface MatchRow
  extends RouteViewRow, Pick<FoundRoute, 'originDistanceKm' | 'destDistanceKm' | 'myRequest'> {
  isPro: boolean;
}

export interface MatchCount {
  criteriaIndex: number;
  count: number;
}

const CRITERIA_COLUMNS = `
  "userId" uuid, "originLat" float8, "originLng" float8, "destLat" float8, "destLng" float8,
  "dayMask" int2, "earliestMinute" int2, "latestMinute" int2`;
const CRITERIA_ALIASES = `
  user_id, origin_lat, origin_lng, dest_lat, dest_lng, day_mask, earliest_minute, latest_minute`;

/** One index range for the window, and a second for its part after midnight, if any. */
const scanEntries = (isPro: boolean): string => `(
  SELECT scanned.* FROM (VALUES
    (criteria.earliest_minute, CASE WHEN criteria.latest_minute < criteria.earliest_minute
      THEN ${MINUTES_PER_DAY}::int2 ELSE criteria.latest_minute END),
    (0::int2, CASE WHEN criteria.latest_minute < criteria.earliest_minute
      THEN criteria.latest_minute END)
  ) AS minutes (first, last)
  JOIN search_entries AS scanned
    ON scanned.is_pro = ${isPro} AND scanned.depart_minute BETWEEN minutes.first AND minutes.last
)`;

const selectTier = (isPro: boolean): string => `(
  SELECT * FROM (${selectMatches(scanEntries(isPro))}) AS match
  WHERE ${isPro} <= cursor.is_pro
    AND (${isPro} < cursor.is_pro OR (total_km, route_id) > (cursor.total_km, cursor.route_id))
  ORDER BY total_km, route_id
  LIMIT ${PAGE_SIZE + 1}
)`;

// UNION ALL runs its second branch only when the first leaves the page short.
const FIND_MATCHES = `
  SELECT routes.id, routes.driver_id AS "driverId", ${DRIVER_JSON} AS driver,
    routes.origin_label AS "originLabel", routes.origin_lat AS "originLat",
    routes.origin_lng AS "originLng", routes.pickup_radius_km AS "pickupRadiusKm",
    routes.dest_label AS "destLabel", routes.dest_lat AS "destLat", routes.dest_lng AS "destLng",
    to_json(routes.days) AS days, routes.depart_time AS "departTime",
    routes.return_time AS "returnTime", routes.seats, routes.price_cents AS "priceCents",
    routes.notes, routes.status, routes.created_at AS "createdAt",
    routes.updated_at AS "updatedAt", routes.deleted_at AS "deletedAt",
    (SELECT seats_left FROM search_entries WHERE route_id = routes.id) AS "seatsLeft",
    (
      SELECT json_build_object('id', request.id, 'status', request.status, 'conversationId', (
        SELECT id FROM conversations WHERE route_id = routes.id AND rider_id = request.rider_id
      ))
      FROM seat_requests AS request
      WHERE request.route_id = routes.id AND request.rider_id = criteria.user_id
      ORDER BY request.created_at DESC LIMIT 1
    ) AS "myRequest",
    page.is_pro AS "isPro", page.origin_km AS "originDistanceKm", page.dest_km AS "destDistanceKm"
  FROM ROWS FROM (json_to_record($1) AS (${CRITERIA_COLUMNS})) AS criteria (${CRITERIA_ALIASES})
  CROSS JOIN json_to_record($2) AS cursor (is_pro boolean, total_km float8, route_id uuid)
  CROSS JOIN LATERAL (
    ${selectTier(true)} UNION ALL ${selectTier(false)} LIMIT ${PAGE_SIZE + 1}
  ) AS page
  JOIN routes ON routes.id = page.route_id
  ORDER BY page.is_pro DESC, page.total_km, page.route_id`;

const COUNT_FIRST_MATCHES = `
  SELECT ordinality::int - 1 AS "criteriaIndex", count
  FROM ROWS FROM (json_to_recordset($1) AS (${CRITERIA_COLUMNS}))
    WITH ORDINALITY AS criteria (${CRITERIA_ALIASES})
  CROSS JOIN LATERAL (
    SELECT count(*)::int FROM (
      ${selectMatches(scanEntries(true))} UNION ALL ${selectMatches(scanEntries(false))}
    ) AS match
  ) AS counted
  WHERE count > 0
  ORDER BY ordinality LIMIT 1`;

const BEFORE_FIRST_ROW: SortKey = [true, -1, '00000000-0000-0000-0000-000000000000'];

/** The matches that follow `after`: one page, and one more row if another page follows. */
export async function findMatches(
  pool: pg.Pool,
  criteria: Criteria,
  after: SortKey = BEFORE_FIRST_ROW,
): Promise<MatchRow[]> {
  const [isPro, totalKm, routeId] = after;
  const { rows } = await pool.query<MatchRow>({
    name: 'find matches',
    text: FIND_MATCHES,
    values: [criteria, { is_pro: isPro, total_km: totalKm, route_id: routeId }],
  });
  return rows;
}

/** Counts the matches of the first of `criteriaList` that has any. */
export async function countFirstMatches(
  pool: pg.Pool,
  criteriaList: Criteria[],
): Promise<MatchCount | undefined> {
  const { rows } = await pool.query<MatchCount>({
    name: 'count first matches',
    text: COUNT_FIRST_MATCHES,
    values: [JSON.stringify(criteriaList)],
  });
  return rows[0];
}
