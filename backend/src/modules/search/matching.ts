// The matching rule, as one SQL fragment that search, the widened count and alerts all use.

import {
  CITY_CENTER,
  EARTH_RADIUS_KM,
  KM_PER_DEGREE_LAT,
  MATCH_RADIUS_KM,
  SERVICE_RADIUS_KM,
  toRadians,
} from '@tuleruta/contract/geo';

type TripEnd = 'origin' | 'dest';

// A degree of longitude is shortest in the north, so a box sized there is large enough everywhere.
const BOX_RADIUS_KM = MATCH_RADIUS_KM * 1.001;
const MAX_LAT = CITY_CENTER.lat + (SERVICE_RADIUS_KM + BOX_RADIUS_KM) / KM_PER_DEGREE_LAT;
const BOX_DEGREES_LAT = BOX_RADIUS_KM / KM_PER_DEGREE_LAT;
const BOX_DEGREES_LNG = BOX_DEGREES_LAT / Math.cos(toRadians(MAX_LAT));

const isWithin = (column: string, degrees: number): string =>
  `entry.${column} BETWEEN criteria.${column} - ${degrees} AND criteria.${column} + ${degrees}`;

const isInBoundingBox = (end: TripEnd): string =>
  `${isWithin(`${end}_lat`, BOX_DEGREES_LAT)} AND ${isWithin(`${end}_lng`, BOX_DEGREES_LNG)}`;

const getHaversineKm = (end: TripEnd): string => `
  ${2 * EARTH_RADIUS_KM} * asin(sqrt(
    sin(radians(entry.${end}_lat - criteria.${end}_lat) / 2) ^ 2
    + cos(radians(criteria.${end}_lat)) * cos(radians(entry.${end}_lat))
      * sin(radians(entry.${end}_lng - criteria.${end}_lng) / 2) ^ 2
  ))`;

// The part of a window after midnight belongs to the next weekday, so the mask rotates by one.
const SEARCHED_DAY_MASK = `
  CASE
    WHEN entry.depart_minute BETWEEN criteria.earliest_minute AND criteria.latest_minute
      THEN criteria.day_mask
    WHEN criteria.earliest_minute <= criteria.latest_minute THEN 0
    WHEN entry.depart_minute >= criteria.earliest_minute THEN criteria.day_mask
    WHEN entry.depart_minute <= criteria.latest_minute
      THEN (criteria.day_mask << 1) | (criteria.day_mask >> 6)
    ELSE 0
  END`;

/**
 * Selects the rows of `entries`, a relation shaped like `search_entries`, that match the enclosing
 * query's `criteria` row. OFFSET 0 stops the planner from computing each distance twice.
 */
export const selectMatches = (entries: string): string => `
  SELECT route_id, is_pro, origin_km, dest_km, origin_km + dest_km AS total_km
  FROM (
    SELECT entry.route_id, entry.is_pro,
      ${getHaversineKm('origin')} AS origin_km, ${getHaversineKm('dest')} AS dest_km
    FROM ${entries} AS entry
    WHERE ${isInBoundingBox('origin')} AND ${isInBoundingBox('dest')}
      AND entry.free_day_mask & ${SEARCHED_DAY_MASK} <> 0
      AND entry.driver_id <> criteria.user_id
      AND entry.driver_id <> ALL (ARRAY(
        SELECT other_id FROM blocked_pairs WHERE blocked_pairs.user_id = criteria.user_id
      ))
    OFFSET 0
  ) AS candidate
  WHERE origin_km <= ${MATCH_RADIUS_KM} AND dest_km <= ${MATCH_RADIUS_KM}`;
