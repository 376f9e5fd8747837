import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { selectMatches } from '../search/matching';

export interface AlertMatch {
  userId: string;
  routeId: string;
  driverId: string;
}

const MATCHES_NOW = sql.raw(`EXISTS (${selectMatches('(SELECT current_entry.*)')})`);
const MATCHED_BEFORE = sql.raw(
  `EXISTS (${selectMatches('jsonb_populate_record(NULL::search_entries, previous_entry)')})`,
);

export async function hasPendingChecks(db: Database): Promise<boolean> {
  const check = await db.selectFrom('alertChecks').select('routeId').limit(1).executeTakeFirst();
  return check !== undefined;
}

/** Returns the sequence numbers of checks that no other process holds. */
export async function lockChecks(db: Database, limit: number): Promise<string[]> {
  const checks = await db
    .selectFrom('alertChecks')
    .select('sequenceNumber')
    .orderBy('sequenceNumber')
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .execute();
  return checks.map(({ sequenceNumber }) => sequenceNumber);
}

/**
 * Consumes locked checks and records each alert that a route has come to match for the first time.
 * Returns one match for each user and route. A user who has requested the route already knows it,
 * unless they were declined, which a full car may have caused.
 */
export async function recordMatches(
  db: Database,
  sequenceNumbers: string[],
): Promise<AlertMatch[]> {
  const { rows } = await sql<AlertMatch>`
    WITH checks AS (
      DELETE FROM alert_checks WHERE sequence_number = ANY (${sequenceNumbers}) RETURNING *
    ), matches AS (
      SELECT criteria.id AS alert_id, criteria.user_id, route_id, current_entry.driver_id
      FROM checks
      JOIN search_entries AS current_entry USING (route_id)
      JOIN alerts AS criteria ON criteria.sequence_number < checks.sequence_number
      WHERE CASE WHEN ${MATCHES_NOW} THEN NOT ${MATCHED_BEFORE} END
      FOR KEY SHARE OF criteria
    ), recorded AS (
      INSERT INTO alert_matches (alert_id, route_id)
      SELECT alert_id, route_id FROM matches
      JOIN users ON users.id = matches.user_id AND users.suspended_at IS NULL
      WHERE NOT EXISTS (
        SELECT FROM seat_requests AS request
        WHERE request.route_id = matches.route_id AND request.rider_id = matches.user_id
          AND request.status <> 'declined'
      )
      ORDER BY alert_id, route_id
      ON CONFLICT DO NOTHING
      RETURNING alert_id, route_id
    )
    SELECT DISTINCT user_id, route_id, driver_id
    FROM recorded JOIN matches USING (alert_id, route_id)`.execute(db);
  return rows;
}
