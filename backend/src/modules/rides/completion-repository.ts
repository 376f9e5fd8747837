import { PAGE_SIZE } from '@tuleruta/contract/limits';
import { date, id, type Page, type Role } from '@tuleruta/contract/schemas/fields';
import type { Completion } from '@tuleruta/contract/schemas/rides';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../infrastructure/database/connection';
import { readCursor, toPage, type Cursor } from '../../infrastructure/database/paging';
import type { RideCompletions } from '../../infrastructure/database/schema';
import { selectPerson, type PersonRow } from '../users/repository';

export interface CompletionRow extends Omit<Completion, 'other'> {
  other: PersonRow | null;
}

const dateAndIdCursor = z.tuple([date, id]);

export async function insertCompletions(
  db: Database,
  rows: Insertable<RideCompletions>[],
): Promise<void> {
  await db.insertInto('rideCompletions').values(rows).execute();
}

/** Returns null if the driver has no completion with `clientId`. */
export async function findPointsByClientId(
  db: Database,
  driverId: string,
  clientId: string,
): Promise<number | null> {
  const { points } = await db
    .selectFrom('rideCompletions')
    .select(sql<number | null>`sum(points_awarded)::integer`.as('points'))
    .where('driverId', '=', driverId)
    .where('clientId', '=', clientId)
    .executeTakeFirstOrThrow();
  return points;
}

export async function wasProBetween(
  db: Database,
  userId: string,
  start: Date,
  end: Date,
): Promise<boolean> {
  const period = await db
    .selectFrom('proPeriods')
    .select('id')
    .where('userId', '=', userId)
    .where('endsAt', '>', start)
    .where('startsAt', '<', end)
    .executeTakeFirst();
  return period !== undefined;
}

/** Newest first. Each role's subquery reads at most one page from its own index. */
export async function listCompletions(
  db: Database,
  userId: string,
  cursor: Cursor,
): Promise<Page<CompletionRow>> {
  const after = readCursor(cursor, dateAndIdCursor);
  const orderAndLimit = sql`ORDER BY date DESC, id DESC LIMIT ${PAGE_SIZE + 1}`;
  const selectByRole = (role: Role, other: Role): RawBuilder<unknown> => sql`(
    SELECT *, ${sql.lit(role)} AS role, ${sql.ref(`${other}_id`)} AS other_id
    FROM ride_completions
    WHERE ${sql.ref(`${role}_id`)} = ${userId}
      AND ${after ? sql`(date, id) < (${after[0]}, ${after[1]})` : sql`true`}
    ${orderAndLimit})`;
  const { rows } = await sql<CompletionRow>`
    SELECT id, route_id, rider_id, driver_id, date, points_awarded, role, origin_label, dest_label,
      ${selectPerson('otherId')} AS other
    FROM (${selectByRole('driver', 'rider')} UNION ALL ${selectByRole('rider', 'driver')}) done
    ${orderAndLimit}`.execute(db);
  return toPage(rows, (row) => [row.date, row.id]);
}
