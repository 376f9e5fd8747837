import type { Insertable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { Skips } from '../../infrastructure/database/schema';
import type { Span } from './ride-rules';

export async function insertSkips(db: Database, rows: Insertable<Skips>[]): Promise<void> {
  if (rows.length > 0) await db.insertInto('skips').values(rows).execute();
}

export async function deleteSkips(
  db: Database,
  routeId: string,
  userId: string,
  span: Span,
): Promise<void> {
  await db
    .deleteFrom('skips')
    .where('routeId', '=', routeId)
    .where('userId', '=', userId)
    .where((eb) => eb.between('date', span.from, span.to))
    .execute();
}
