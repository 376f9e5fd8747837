// Unread messages, and the schedule of their e-mail or SMS summaries.

import type { NoticeTarget } from '@tuleruta/contract/schemas/notices';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';

export interface UnreadThread {
  conversationId: string;
  userId: string;
  role: NoticeTarget['role'];
  unread: number;
  senderName: string | null;
}

/** Leaves out blocked pairs, so that no push or e-mail names a sender after the block. */
export async function findUnreadThreads(db: Database, userIds: string[]): Promise<UnreadThread[]> {
  const { rows } = await sql<UnreadThread>`
    SELECT conversation_id, user_id, role, unread, users.display_name AS sender_name
    FROM unread_threads AS thread LEFT JOIN users ON users.id = sender_id
    WHERE user_id = ANY(${userIds}) AND NOT EXISTS (
      SELECT FROM blocked_pairs WHERE user_id = thread.user_id AND other_id = sender_id
    )`.execute(db);
  return rows;
}

/** Keeps an existing `due_at`. Rows are locked in user id order. */
export async function scheduleUnreadMail(
  db: Database,
  userIds: string[],
  dueAt: Date,
): Promise<void> {
  await sql`
    INSERT INTO unread_mails AS planned (user_id, due_at)
    SELECT id, ${dueAt} FROM users WHERE id = ANY(${userIds}) ORDER BY id
    ON CONFLICT (user_id) DO UPDATE SET due_at = greatest(excluded.due_at, planned.quiet_until)
    WHERE planned.due_at IS NULL`.execute(db);
}

export async function cancelUnreadMail(db: Database, userIds: string[]): Promise<void> {
  await sql`
    UPDATE unread_mails SET due_at = NULL WHERE user_id = ANY(ARRAY(
      SELECT user_id FROM unread_mails WHERE user_id = ANY(${userIds}) AND due_at IS NOT NULL
      ORDER BY user_id FOR NO KEY UPDATE
    ))`.execute(db);
}

/** `unreadSince` is the `sentAt` of the user's oldest unread message. */
export async function lockDueUnreadMail(
  db: Database,
  now: Date,
  limit: number,
): Promise<{ userId: string; unreadSince: Date | null }[]> {
  const { rows } = await sql<{ userId: string; unreadSince: Date | null }>`
    SELECT user_id, (
      SELECT min(sent_at) FROM unread_threads thread JOIN messages USING (conversation_id)
      WHERE thread.user_id = due.user_id AND seq > read_seq
        AND messages.sender_id IS DISTINCT FROM due.user_id
    ) AS unread_since
    FROM unread_mails due WHERE due_at <= ${now}
    ORDER BY due_at LIMIT ${limit} FOR NO KEY UPDATE SKIP LOCKED`.execute(db);
  return rows;
}

export interface UnreadMailSchedule {
  userId: string;
  dueAt?: Date;
  quietUntil?: Date;
}

export async function updateUnreadMailSchedules(
  db: Database,
  schedules: UnreadMailSchedule[],
): Promise<void> {
  await sql`
    UPDATE unread_mails SET due_at = "dueAt", quiet_until = "quietUntil"
    FROM jsonb_to_recordset(${JSON.stringify(schedules)})
      AS plan ("userId" uuid, "dueAt" timestamptz, "quietUntil" timestamptz)
    WHERE user_id = "userId"`.execute(db);
}
