import { PAGE_SIZE } from '@tuleruta/contract/limits';
import { date, id, type Page, type Role } from '@tuleruta/contract/schemas/fields';
import type { Completion } from '@tuleruta/contract/schemas/rides';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../infrastructure/database/connection';
import { readCursor, toPage, type Cursor } from '../../infrastructure/database/paging';
import type { RideCompletions } from '../../infrastructure/database/schema';
import { personWithId, type PersonRow } from '../users/repository';

export interface CompletionRow extends Omit<Completion, 'other'> {
  other: PersonRow | null;
}

const dateAndId = z.tuple([date, id]);

export async function insertCompletions(
  db: Database,
  rows: Insertable<RideCompletions>[],
): Promise<void> {
  await db.insertInto('rideCompletions').values(rows).execute();
}

/** Null if the driver has made no call with this id. */
export async function pointsOfCall(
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

/** Newest first. Each role is read from its own index, and only a page of it. */
export async function listCompletions(
  db: Database,
  userId: string,
  cursor: Cursor,
): Promise<Page<CompletionRow>> {
  const after = readCursor(cursor, dateAndId);
  const newest = sql`ORDER BY date DESC, id DESC LIMIT ${PAGE_SIZE + 1}`;
  const side = (role: Role, other: Role): RawBuilder<unknown> => sql`(
    SELECT *, ${sql.lit(role)} AS role, ${sql.ref(`${other}_id`)} AS other_id
    FROM ride_completions
    WHERE ${sql.ref(`${role}_id`)} = ${userId}
      AND ${after ? sql`(date, id) < (${after[0]}, ${after[1]})` : sql`true`}
    ${newest})`;
  const { rows } = await sql<CompletionRow>`
    SELECT id, route_id, rider_id, driver_id, date, points_awarded, role, origin_label, dest_label,
      ${personWithId('otherId')} AS other
    FROM (${side('driver', 'rider')} UNION ALL ${side('rider', 'driver')}) done
    ${newest}`.execute(db);
  return toPage(rows, (row) => [row.date, row.id]);
}
