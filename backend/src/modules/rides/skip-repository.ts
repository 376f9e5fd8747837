import { sql, type Insertable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { Skips } from '../../infrastructure/database/schema';
import type { DateRange } from './ride-rules';

export async function insertSkips(db: Database, rows: Insertable<Skips>[]): Promise<void> {
  if (rows.length > 0) await db.insertInto('skips').values(rows).execute();
}

export async function deleteSkips(
  db: Database,
  routeId: string,
  userId: string,
  range: DateRange,
): Promise<void> {
  await db
    .deleteFrom('skips')
    .where('routeId', '=', routeId)
    .where('userId', '=', userId)
    .where((eb) => eb.between('date', range.from, range.to))
    .execute();
}

/** Records that `riderId` has seen every driver's skip of `routeId` within `span`. */
export async function insertAcknowledgements(
  db: Database,
  routeId: string,
  riderId: string,
  range: DateRange,
): Promise<void> {
  await sql`
    INSERT INTO skip_acknowledgements (route_id, date, driver_id, rider_id)
    SELECT route_id, date, user_id, ${riderId} FROM skips
    WHERE route_id = ${routeId} AND role = 'driver' AND date BETWEEN ${range.from} AND ${range.to}
    ON CONFLICT DO NOTHING`.execute(db);
}
