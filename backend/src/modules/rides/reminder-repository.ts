import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { Reminder } from './reminder-rules';

export interface DayOldRequest {
  requestId: string;
  routeId: string;
  riderId: string;
  driverId: string;
  isPending: boolean;
}

/** How many rows one transaction of a sweep claims. */
export const BATCH_SIZE = 200;

export async function scheduleChecks(
  db: Database,
  checks: { routeId: string; dueAt: Date }[],
): Promise<void> {
  if (checks.length > 0) await db.insertInto('reminderChecks').values(checks).execute();
}

/** Returns the route id of each claimed check, so an id may repeat. */
export async function claimChecks(db: Database, now: Date): Promise<string[]> {
  const { rows } = await sql<{ routeId: string }>`
    DELETE FROM reminder_checks WHERE id = ANY(ARRAY(
      SELECT id FROM reminder_checks WHERE due_at <= ${now}
      ORDER BY due_at, route_id LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED))
    RETURNING route_id`.execute(db);
  return rows.map((row) => row.routeId);
}

/** Records `reminders` as sent, and returns those that were not recorded before. */
export async function claimUnsent(db: Database, reminders: Reminder[]): Promise<Reminder[]> {
  if (reminders.length === 0) return [];
  // Inserted in key order, so that two processes with the same routes can't deadlock.
  const { rows } = await sql<{ key: string }>`
    INSERT INTO sent_reminders (date, route_id, user_id)
    SELECT * FROM unnest(
      ${reminders.map(({ ride }) => ride.date)}::date[],
      ${reminders.map(({ ride }) => ride.routeId)}::uuid[],
      ${reminders.map(({ userId }) => userId)}::uuid[])
    ORDER BY 1, 2, 3
    ON CONFLICT DO NOTHING
    RETURNING concat(date, route_id, user_id) AS key`.execute(db);
  const claimed = new Set(rows.map((row) => row.key));
  return reminders.filter(({ ride, userId }) => claimed.has(ride.date + ride.routeId + userId));
}

/** Deletes the claimed rows, so that each request is returned only once. */
export async function claimRequestsCreatedBefore(
  db: Database,
  instant: Date,
): Promise<DayOldRequest[]> {
  const { rows } = await sql<DayOldRequest>`
    WITH claimed AS (
      DELETE FROM fresh_requests WHERE request_id = ANY(ARRAY(
        SELECT request_id FROM fresh_requests WHERE created_at <= ${instant}
        ORDER BY created_at LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED))
      RETURNING request_id)
    SELECT request_id, route_id, rider_id, routes.driver_id,
      seat_requests.status = 'pending' AS is_pending
    FROM claimed
    JOIN seat_requests ON seat_requests.id = request_id
    JOIN routes ON routes.id = route_id`.execute(db);
  return rows;
}

export async function deleteSentBefore(db: Database, date: string): Promise<void> {
  await db.deleteFrom('sentReminders').where('date', '<', date).execute();
}
