// Conditions that every committed database state must satisfy. For tests and fault benchmarks.

import { FREE_ROUTES } from '@tuleruta/contract/limits';
import type pg from 'pg';

export interface InvariantViolation {
  invariant: string;
  rows: unknown[];
}

const MAX_REPORTED_ROWS = 5;

/** Each query selects the rows that violate the invariant. */
const VIOLATION_QUERIES = {
  'no day is oversold': `
    SELECT routes.id, day FROM routes
    JOIN seat_requests AS request ON route_id = routes.id, unnest(request.days) AS day
    WHERE request.status = 'accepted' GROUP BY routes.id, day HAVING count(*) > seats`,
  'a rider has at most one open request on a route': `
    SELECT route_id, rider_id FROM seat_requests WHERE status IN ('pending', 'accepted')
    GROUP BY route_id, rider_id HAVING count(*) > 1`,
  'a free driver is within the active route limit': `
    SELECT users.id FROM users JOIN routes ON driver_id = users.id
    WHERE NOT users.is_pro AND status = 'active' AND deleted_at IS NULL
    GROUP BY users.id HAVING count(*) > ${FREE_ROUTES}`,
  'points equal the sum of completions': `
    SELECT users.id, points FROM users LEFT JOIN ride_completions ON driver_id = users.id
    GROUP BY users.id HAVING points <> coalesce(sum(points_awarded), 0)`,
  'an open request has a rider, a live route and only days of that route': `
    SELECT request.id FROM seat_requests AS request JOIN routes ON route_id = routes.id
    WHERE request.status IN ('pending', 'accepted') AND (rider_id IS NULL OR deleted_at IS NOT NULL
      OR request.days = '{}' OR NOT request.days <@ routes.days)`,
  'a blocked pair has no open request': `
    SELECT request.id FROM seat_requests AS request JOIN routes ON route_id = routes.id
    JOIN blocked_pairs ON user_id = rider_id AND other_id = driver_id
    WHERE request.status IN ('pending', 'accepted')`,
  'a suspended driver has no active route': `
    SELECT routes.id FROM routes JOIN users ON driver_id = users.id
    WHERE suspended_at IS NOT NULL AND status = 'active' AND deleted_at IS NULL`,
  'the search index holds exactly the active routes, with current seats and Pro status': `
    SELECT coalesce(expected.id, entry.route_id) AS id FROM (
      SELECT routes.id, is_pro, updated_at,
        (SELECT jsonb_object_agg(day, seats_left) FROM count_seats_left(routes)) AS seats_left
      FROM routes JOIN users ON driver_id = users.id WHERE status = 'active' AND deleted_at IS NULL
    ) AS expected FULL JOIN search_entries AS entry ON entry.route_id = expected.id
    WHERE (expected.is_pro, expected.seats_left, expected.updated_at) IS DISTINCT FROM
      (entry.is_pro, (card -> 'seatsLeft')::jsonb, (card ->> 'updatedAt')::timestamptz)`,
};

/** Returns an empty array if every invariant holds. Safe to call while writes are in progress. */
export async function findInvariantViolations(pool: pg.Pool): Promise<InvariantViolation[]> {
  const violations: InvariantViolation[] = [];
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
    const { rows } = await pool.query(`${query} LIMIT ${MAX_REPORTED_ROWS}`);
    if (rows.length > 0) violations.push({ invariant, rows });
  }
  return violations;
}
