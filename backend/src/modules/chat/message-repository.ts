import type { Message } from '@tuleruta/contract/schemas/chat';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { Messages } from '../../infrastructure/database/schema';
import type { MessageDraft } from './rules';

/** `sentAt` is a string when the row is nested in another as JSON. */
export type MessageRow = Omit<Selectable<Messages>, 'sentAt'> & { sentAt: Date | string };
type MessageText = Pick<MessageRow, 'id' | 'body'>;

/** Returns the stored messages that have the sender and `clientId` of one of `drafts`. */
export async function findResentMessages(
  db: Database,
  drafts: MessageDraft[],
): Promise<MessageRow[]> {
  const { rows } = await sql<MessageRow>`
    SELECT messages.* FROM unnest(
      ${drafts.map(({ senderId }) => senderId)}::uuid[],
      ${drafts.map(({ clientId }) => clientId)}::uuid[]
    ) AS draft (sender_id, client_id)
    JOIN messages USING (sender_id, client_id)`.execute(db);
  return rows;
}

/** Also updates each conversation's counters. The conversations must be locked. */
export async function insertMessages(db: Database, messages: Message[]): Promise<void> {
  await sql`
    WITH inserted AS (
      INSERT INTO messages (id, conversation_id, seq, sender_id, client_id, body, quick_reply, sent_at)
      SELECT * FROM json_to_recordset(${JSON.stringify(messages)}) AS message (
        id uuid, "conversationId" uuid, seq integer, "senderId" uuid, "clientId" uuid,
        body text, "quickReply" text, "sentAt" timestamptz
      )
      RETURNING conversation_id, seq, sender_id, sent_at
    ), added AS (
      SELECT conversation_id, max(seq) AS seq, max(sent_at) AS sent_at, array_agg(sender_id) AS sender_ids
      FROM inserted GROUP BY conversation_id
    )
    UPDATE conversations SET
      last_seq = added.seq,
      last_message_at = added.sent_at,
      unread_driver = unread_driver + cardinality(array_remove(sender_ids, driver_id)),
      unread_rider = unread_rider + cardinality(array_remove(sender_ids, rider_id))
    FROM added
    -- The planner cannot count the rows of a JSON value, and would scan the table without the ids.
    WHERE id = conversation_id AND id = ANY(${messages.map(({ conversationId }) => conversationId)})`.execute(
    db,
  );
}

/** Returns messages newest first. `afterSeq` and `beforeSeq` are exclusive. */
export function findMessages(
  db: Database,
  conversationId: string,
  { afterSeq = 0, beforeSeq, limit }: { afterSeq?: number; beforeSeq?: number; limit: number },
): Promise<MessageRow[]> {
  const query = db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('seq', '>', afterSeq)
    .orderBy('seq', 'desc')
    .limit(limit);
  return (beforeSeq === undefined ? query : query.where('seq', '<', beforeSeq)).execute();
}

export const findSentTexts = (db: Database, senderId: string): Promise<MessageText[]> =>
  db.selectFrom('messages').select(['id', 'body']).where('senderId', '=', senderId).execute();

export async function updateTexts(db: Database, texts: MessageText[]): Promise<void> {
  await sql`
    UPDATE messages SET body = edited.body
    FROM json_to_recordset(${JSON.stringify(texts)}) AS edited (id uuid, body text)
    WHERE messages.id = edited.id`.execute(db);
}
