import { sql, type Insertable } from 'kysely';
import type pg from 'pg';
import type { Database } from '../../infrastructure/database/connection';
import type { Sessions } from '../../infrastructure/database/schema';
import type { UserRow } from '../users/repository';

interface SessionRow extends Pick<
  UserRow,
  'displayName' | 'termsAcceptedAt' | 'isStaff' | 'suspendedAt'
> {
  sessionId: string;
  userId: string;
  lastUsedAt: Date;
}

/** A prepared statement, since every authenticated request runs it. */
export async function findSession(
  pool: pg.Pool,
  tokenHash: string,
): Promise<SessionRow | undefined> {
  const { rows } = await pool.query<SessionRow>({
    name: 'find session',
    text: `
      SELECT s.id AS "sessionId", s.user_id AS "userId", s.last_used_at AS "lastUsedAt",
        u.display_name AS "displayName", u.terms_accepted_at AS "termsAcceptedAt",
        u.is_staff AS "isStaff", u.suspended_at AS "suspendedAt"
      FROM sessions s JOIN users u ON u.id = s.user_id
      WHERE s.token_hash = $1`,
    values: [tokenHash],
  });
  return rows[0];
}

export async function insertSession(db: Database, session: Insertable<Sessions>): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

export async function touchSession(db: Database, id: string, lastUsedAt: Date): Promise<void> {
  await db.updateTable('sessions').set({ lastUsedAt }).where('id', '=', id).execute();
}

/** Removes `pushToken` from any other session, since a device serves one account at a time. */
export async function movePushToken(
  db: Database,
  id: string,
  pushToken: string | null,
): Promise<void> {
  if (pushToken) {
    await sql`SELECT pg_advisory_xact_lock(hashtext('push tokens'))`.execute(db);
    await db
      .updateTable('sessions')
      .set({ pushToken: null })
      .where('pushToken', '=', pushToken)
      .execute();
  }
  await db.updateTable('sessions').set({ pushToken }).where('id', '=', id).execute();
}

export async function deleteSessions(db: Database, userId: string, onlyId?: string): Promise<void> {
  const all = db.deleteFrom('sessions').where('userId', '=', userId);
  await (onlyId ? all.where('id', '=', onlyId) : all).execute();
}

export async function deleteSessionsUnusedSince(db: Database, since: Date): Promise<void> {
  await db.deleteFrom('sessions').where('lastUsedAt', '<', since).execute();
}

export async function findExistingSessionIds(db: Database, ids: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sql<string>`ANY(${ids})`)
    .execute();
  return rows.map(({ id }) => id);
}
