import type { Page } from '@tuleruta/contract/schemas/fields';
import type { Badges, NoticeKind } from '@tuleruta/contract/schemas/notices';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { pageNewestFirst, type Cursor } from '../../infrastructure/database/paging';
import type { DB, Notices } from '../../infrastructure/database/schema';
import { CANCELLATION_KINDS, RIDE_CONFIRMATION_KINDS, type NewNotice } from './rules';

/** A notice with the joined columns that its text needs. */
export interface NoticeRow extends Selectable<Notices> {
  kind: NoticeKind;
  actorName: string | null;
}

type StoredNotice = Pick<NoticeRow, 'id' | 'userId' | 'kind'>;

const REQUEST_UPDATE_KINDS: NoticeKind[] = [
  'request_accepted',
  'request_declined',
  'request_removed',
  'route_deleted',
];

const selectNotices = (db: Database): SelectQueryBuilder<DB, 'notices', NoticeRow> =>
  db
    .selectFrom('notices')
    .leftJoin('users', 'users.id', 'notices.actorId')
    .selectAll('notices')
    .select('users.displayName as actorName')
    .$narrowType<{ kind: NoticeKind }>() as SelectQueryBuilder<DB, 'notices', NoticeRow>;

/** Binds `notices` as one JSON parameter, so that their count is unlimited. */
export async function insertNotices(
  db: Database,
  notices: NewNotice[],
  times: { createdAt: Date; mailAt: Date },
): Promise<StoredNotice[]> {
  const { rows } = await sql<StoredNotice>`
    INSERT INTO notices (user_id, kind, role, actor_id, route_id, request_id, origin_label,
      dest_label, details, created_at, mail_at)
    SELECT "userId", kind, role, "actorId", "routeId", "requestId", origin_label, dest_label,
      coalesce(details, '{}'), ${times.createdAt}, ${times.mailAt}
    FROM jsonb_to_recordset(${JSON.stringify(notices)}) AS given ("userId" uuid, kind text,
      role role, "actorId" uuid, "routeId" uuid, "requestId" uuid, details jsonb)
    LEFT JOIN LATERAL (
      SELECT origin_label, dest_label FROM routes WHERE id = "routeId" LIMIT 1
    ) AS route ON true
    RETURNING id, user_id, kind`.execute(db);
  return rows;
}

// True for a notice that says that a ride is on, when that ride has been cancelled since.
const IS_SUPERSEDED = sql<boolean>`(notices.kind = ANY(${RIDE_CONFIRMATION_KINDS}) AND (
  EXISTS (
    SELECT FROM routes
    WHERE id = notices.route_id AND (status = 'paused' OR deleted_at IS NOT NULL)
  ) OR EXISTS (
    SELECT FROM seat_requests WHERE id = notices.request_id AND status <> 'accepted'
  ) OR (
    SELECT jsonb_agg(date) @> coalesce(details -> 'dates', details -> 'rideDate') FROM skips
    WHERE route_id = notices.route_id AND user_id IN (notices.user_id, notices.actor_id)
  ) IS TRUE))`;

/** Omits superseded notices, since a delayed one could arrive after the cancellation. */
export const findDeliverableNotices = (db: Database, ids: string[]): Promise<NoticeRow[]> =>
  selectNotices(db)
    .where('notices.id', '=', sql<string>`ANY(${ids})`)
    .where((eb) => eb.not(IS_SUPERSEDED))
    .execute();

/** Whether notice `id` announces a request status, a pause or a skip that no longer holds. */
export async function isNoticeOutdated(db: Database, id: string): Promise<boolean> {
  const { rows } = await sql`
    SELECT notices.id FROM notices LEFT JOIN seat_requests AS request ON request.id = request_id
    WHERE notices.id = ${id} AND (
      kind IN ('request_created', 'request_unanswered') AND request.status <> 'pending'
      OR kind = 'request_accepted' AND request.status <> 'accepted'
      OR EXISTS (
        SELECT FROM notices AS later
        WHERE (later.user_id, later.route_id, later.actor_id)
            = (notices.user_id, notices.route_id, notices.actor_id)
          AND later.created_at > notices.created_at AND (
            (notices.kind, later.kind) = ('route_paused', 'route_resumed')
            OR (notices.kind, later.kind) = ('ride_skipped', 'ride_restored')
              AND (later.details -> 'dates') @> (notices.details -> 'dates')
          )
      )
    )`.execute(db);
  return rows.length > 0;
}

export const pageNotices = <Item>(
  db: Database,
  userId: string,
  cursor: Cursor,
  toItem: (row: NoticeRow) => Item,
): Promise<Page<Item>> =>
  pageNewestFirst(
    selectNotices(db).where('notices.userId', '=', userId),
    ['notices.createdAt', 'notices.id'],
    cursor,
    toItem,
  );

export type NoticeSelection = string[] | 'request updates';

/** Returns the notices that were unseen before the call. */
export function setSeen(
  db: Database,
  userId: string,
  selection: NoticeSelection,
  now: Date,
): Promise<{ kind: string; actorId: string | null }[]> {
  return db
    .updateTable('notices')
    .set({ seenAt: now, mailAt: null })
    .where('userId', '=', userId)
    .where('seenAt', 'is', null)
    .where((eb) =>
      selection === 'request updates'
        ? eb('kind', 'in', REQUEST_UPDATE_KINDS)
        : eb('id', 'in', selection),
    )
    .returning(['kind', 'actorId'])
    .execute();
}

// SKIP LOCKED is safe: any other holder of these rows also replaces `mail_at`.
export async function cancelMail(db: Database, ids: string[]): Promise<void> {
  await sql`
    UPDATE notices SET mail_at = NULL WHERE id = ANY(ARRAY(
      SELECT id FROM notices WHERE id = ANY(${ids}) FOR NO KEY UPDATE SKIP LOCKED
    ))`.execute(db);
}

/** Cancels the mail of pushed notices, except that a rider's cancellation is moved to `mailAt`. */
export async function deferPushedMail(db: Database, ids: string[], mailAt: Date): Promise<void> {
  await sql`
    UPDATE notices SET mail_at = CASE
      WHEN role = 'rider' AND kind = ANY(${CANCELLATION_KINDS}) THEN ${mailAt}::timestamptz
    END
    WHERE id = ANY(ARRAY(
      SELECT id FROM notices WHERE id = ANY(${ids}) AND mail_at IS NOT NULL
      FOR NO KEY UPDATE SKIP LOCKED
    ))`.execute(db);
}

export async function setAcknowledgedSkipsSeen(
  db: Database,
  riderId: string,
  now: Date,
): Promise<void> {
  await sql`
    UPDATE notices SET seen_at = ${now}, mail_at = NULL
    WHERE user_id = ${riderId} AND seen_at IS NULL AND kind = 'ride_skipped'
      AND details -> 'dates' <@ (
        SELECT jsonb_agg(date) FROM skip_acknowledgements
        WHERE route_id = notices.route_id AND rider_id = ${riderId}
      )`.execute(db);
}

export const lockDueForMail = (
  db: Database,
  now: Date,
  limit: number,
): Promise<
  { id: string; kind: NoticeKind; notifications: Selectable<DB['users']>['notifications'] }[]
> =>
  db
    .selectFrom('notices')
    .innerJoin('users', 'users.id', 'notices.userId')
    .select(['notices.id', 'notices.kind', 'users.notifications'])
    .where('mailAt', '<=', now)
    .orderBy('mailAt')
    .limit(limit)
    .forNoKeyUpdate('notices')
    .skipLocked()
    .$narrowType<{ kind: NoticeKind }>()
    .execute();

/** Clears the free text that `actorId` wrote from other users' notices. */
export async function eraseNoticeText(db: Database, actorId: string): Promise<void> {
  await sql`
    UPDATE notices
    SET details = jsonb_set(details - 'reason', '{place}', '""', create_if_missing => false)
    WHERE actor_id = ${actorId}`.execute(db);
}

export async function deleteNoticesBefore(db: Database, before: Date): Promise<void> {
  await db.deleteFrom('notices').where('createdAt', '<', before).execute();
}

export function countBadges(db: Database, userId: string): Promise<Badges> {
  const unseen = sql`SELECT count(*)::int FROM notices WHERE user_id = ${userId} AND seen_at IS NULL`;
  return db
    .selectNoFrom([
      sql<number>`(${unseen})`.as('notices'),
      sql<number>`(${unseen} AND kind = ANY(${REQUEST_UPDATE_KINDS}))`.as('requestUpdates'),
      sql<number>`(
        SELECT coalesce(sum(unread), 0)::int FROM unread_threads WHERE user_id = ${userId}
      )`.as('messages'),
      sql<number>`(
        SELECT count(*)::int FROM routes JOIN seat_requests ON route_id = routes.id
        WHERE driver_id = ${userId} AND seat_requests.status = 'pending'
      )`.as('pendingRequests'),
    ])
    .executeTakeFirstOrThrow();
}
