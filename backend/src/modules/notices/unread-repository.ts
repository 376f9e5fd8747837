// Unread messages, and when to send word of them by e-mail or text.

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

/** Leaves alone a mail that is already planned. Rows are locked in the order of their ids. */
export async function planUnreadMail(db: Database, userIds: string[], dueAt: Date): Promise<void> {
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

/** `unreadSince` is when the oldest message that the person has yet to read was sent. */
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

export interface UnreadMailPlan {
  userId: string;
  dueAt?: Date;
  quietUntil?: Date;
}

export async function replaceUnreadMailPlans(db: Database, plans: UnreadMailPlan[]): Promise<void> {
  await sql`
    UPDATE unread_mails SET due_at = "dueAt", quiet_until = "quietUntil"
    FROM jsonb_to_recordset(${JSON.stringify(plans)})
      AS plan ("userId" uuid, "dueAt" timestamptz, "quietUntil" timestamptz)
    WHERE user_id = "userId"`.execute(db);
}
