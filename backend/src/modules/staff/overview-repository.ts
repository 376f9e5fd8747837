import type { DayFigures } from '@tuleruta/contract/schemas/staff';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';

export interface Period {
  from: string;
  today: string;
}

export async function countFigures(
  db: Database,
  { from, today }: Period,
  now: Date,
): Promise<void> {
  await sql`
    WITH active AS (SELECT * FROM routes WHERE status = 'active' AND deleted_at IS NULL)
    INSERT INTO daily_figures (date, people, active_routes, seats_offered, seats_filled, counted_at)
    SELECT ${today}, (SELECT count(*) FROM users), count(*),
      coalesce(sum(seats * cardinality(days)), 0),
      (
        SELECT coalesce(sum(cardinality(request.days)), 0)
        FROM seat_requests request JOIN active ON active.id = request.route_id
        WHERE request.status = 'accepted'
      ),
      ${now}
    FROM active
    ON CONFLICT (date) DO UPDATE SET people = excluded.people,
      active_routes = excluded.active_routes, seats_offered = excluded.seats_offered,
      seats_filled = excluded.seats_filled, counted_at = excluded.counted_at`.execute(db);
  // Recounts earlier dates too, since drivers can complete past rides.
  await sql`
    INSERT INTO daily_figures (date, rides_completed, counted_at)
    SELECT date, count(*), ${now} FROM ride_completions WHERE date >= ${from}
    GROUP BY date ORDER BY date
    ON CONFLICT (date) DO UPDATE SET rides_completed = excluded.rides_completed`.execute(db);
}

export async function findCountedAt(db: Database, date: string): Promise<Date | undefined> {
  const row = await db
    .selectFrom('dailyFigures')
    .select('countedAt')
    .where('date', '=', date)
    .executeTakeFirst();
  return row?.countedAt;
}

export async function listFigures(db: Database, { from, today }: Period): Promise<DayFigures[]> {
  const { rows } = await sql<DayFigures>`
    SELECT date, coalesce(people, 0) AS people, coalesce(active_routes, 0) AS active_routes,
      coalesce(seats_offered, 0) AS seats_offered, coalesce(seats_filled, 0) AS seats_filled,
      coalesce(rides_completed, 0) AS rides_completed,
      coalesce(searches, 0)::int AS searches, coalesce(empty, 0)::int AS empty_searches
    FROM (SELECT generate_series(${from}::timestamp, ${today}, '1 day')::date AS date) AS dates
    LEFT JOIN daily_figures USING (date)
    LEFT JOIN search_counts USING (date)
    ORDER BY date`.execute(db);
  return rows;
}

export async function countOpenReports(db: Database): Promise<number> {
  const { open } = await db
    .selectFrom('reports')
    .select(sql<number>`count(*)::int`.as('open'))
    .where('closedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return open;
}
