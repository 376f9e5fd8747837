// Planning these queries costs more than running them. They are prepared, and take their values
// as JSON that the planner can't see into, so PostgreSQL settles on one generic plan for each.

import { MINUTES_PER_DAY } from '@tuleruta/contract/calendar';
import { PAGE_SIZE } from '@tuleruta/contract/limits';
import type { FoundRoute, Route } from '@tuleruta/contract/schemas/routes';
import type pg from 'pg';
import { selectMatches } from './matching';
import type { DriverRow } from './route-view';
import type { Criteria } from './rules';

export type SortKey = [isPro: boolean, totalKm: number, routeId: string];

/** The driver is read live, since a name, photo or points can change without the route. */
export interface MatchRow extends DriverRow {
  card: Omit<Route, 'driver'>;
  originKm: number;
  destKm: number;
  myRequest: FoundRoute['myRequest'];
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

// One index range for each of nine pairs of bands, or two when the window passes midnight.
// OFFSET 0 keeps them one relation, or the planner would leave the minutes out of the index scan.
const INDEX_RANGES = `(
  SELECT get_latitude_band(criteria.origin_lat) + origin.band_offset AS origin_band,
    get_latitude_band(criteria.dest_lat) + dest.band_offset AS dest_band, first_minute, last_minute
  FROM (VALUES
    (false, criteria.earliest_minute, criteria.latest_minute),
    (true, criteria.earliest_minute, ${MINUTES_PER_DAY}),
    (true, 0, criteria.latest_minute)
  ) AS minutes (passes_midnight, first_minute, last_minute)
  CROSS JOIN (VALUES (-1), (0), (1)) AS origin (band_offset)
  CROSS JOIN (VALUES (-1), (0), (1)) AS dest (band_offset)
  WHERE passes_midnight = (criteria.latest_minute < criteria.earliest_minute)
  OFFSET 0
)`;

const scanEntries = (isPro: boolean): string => `(
  SELECT search_entries.*
  FROM ${INDEX_RANGES} AS index_range JOIN search_entries USING (origin_band, dest_band)
  WHERE search_entries.is_pro = ${isPro} AND depart_minute BETWEEN first_minute AND last_minute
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
  SELECT entry.card, page.origin_km AS "originKm", page.dest_km AS "destKm",
    driver.id, driver.display_name AS "displayName", driver.photo_id AS "photoId",
    page.is_pro AS "isPro", driver.points,
    (
      SELECT json_build_object('id', request.id, 'status', request.status, 'conversationId', (
        SELECT id FROM conversations
        WHERE route_id = request.route_id AND rider_id = request.rider_id
      ))
      FROM seat_requests AS request
      WHERE request.route_id = page.route_id AND request.rider_id = criteria.user_id
      ORDER BY request.created_at DESC LIMIT 1
    ) AS "myRequest"
  FROM ROWS FROM (json_to_record($1) AS (${CRITERIA_COLUMNS})) AS criteria (${CRITERIA_ALIASES})
  CROSS JOIN json_to_record($2) AS cursor (is_pro boolean, total_km float8, route_id uuid)
  CROSS JOIN LATERAL (
    ${selectTier(true)} UNION ALL ${selectTier(false)} LIMIT ${PAGE_SIZE + 1}
  ) AS page
  JOIN search_entries AS entry ON entry.route_id = page.route_id
  JOIN users AS driver ON driver.id = entry.driver_id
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
