import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { Alerts } from '../../infrastructure/database/schema';

export type AlertRow = Selectable<Alerts>;

/** Newest first. */
export const findAlerts = (db: Database, userId: string): Promise<AlertRow[]> =>
  db
    .selectFrom('alerts')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('sequenceNumber', 'desc')
    .execute();

export const insertAlert = (db: Database, alert: Insertable<Alerts>): Promise<AlertRow> =>
  db.insertInto('alerts').values(alert).returningAll().executeTakeFirstOrThrow();

/** Returns false when `userId` has no alert with this `id`. */
export async function deleteAlert(db: Database, userId: string, id: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('alerts')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
