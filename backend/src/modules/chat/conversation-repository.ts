import type { Page } from '@tuleruta/contract/schemas/fields';
import { sql, type Insertable, type Selectable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../infrastructure/database/connection';
import { pageNewestFirst, type Cursor } from '../../infrastructure/database/paging';
import type { Conversations } from '../../infrastructure/database/schema';
import { selectPerson, type PersonRow } from '../users/repository';
import type { MessageRow } from './message-repository';
import type { ConversationState, Parties, ReadReceipt } from './rules';

export interface ConversationRow extends Selectable<Conversations> {
  originLabel: string;
  destLabel: string;
  driver: PersonRow | null;
  rider: PersonRow | null;
  lastMessage: MessageRow | null;
  readOnly: boolean;
}

// Scalar subqueries, which the planner cannot turn into a hash of a whole table.
const isReadOnly = sql<boolean>`(
  (
    SELECT count(*) FROM users
    WHERE users.id IN (conversations.driver_id, conversations.rider_id) AND suspended_at IS NULL
  ) < 2 OR (
    SELECT count(*) FROM blocked_pairs
    WHERE user_id = conversations.driver_id AND other_id = conversations.rider_id
  ) > 0
)`;

/** While the parties have a block, a label is read from the snapshot that the block took. */
const selectLabel = (column: 'origin_label' | 'dest_label') => sql<string>`coalesce(
  (
    SELECT route_snapshot ->> ${sql.lit(column)} FROM seat_requests AS request
    JOIN blocked_pairs ON user_id = conversations.driver_id AND other_id = conversations.rider_id
    WHERE (request.route_id, request.rider_id) = (conversations.route_id, conversations.rider_id)
    ORDER BY request.created_at DESC LIMIT 1
  ),
  ${sql.ref(`routes.${column}`)}
)`;

const hasParty = (userId: string) =>
  sql<boolean>`${userId}::uuid IN (conversations.driver_id, conversations.rider_id)`;

const selectConversations = (db: Database, userId: string) =>
  db
    .selectFrom('conversations')
    .innerJoin('routes', 'routes.id', 'conversations.routeId')
    .selectAll('conversations')
    .select((eb) => [
      selectLabel('origin_label').as('originLabel'),
      selectLabel('dest_label').as('destLabel'),
      selectPerson('conversations.driverId').as('driver'),
      selectPerson('conversations.riderId').as('rider'),
      isReadOnly.as('readOnly'),
      jsonObjectFrom(
        eb
          .selectFrom('messages')
          .selectAll('messages')
          .whereRef('messages.conversationId', '=', 'conversations.id')
          .whereRef('messages.seq', '=', 'conversations.lastSeq'),
      ).as('lastMessage'),
    ])
    .where(hasParty(userId));

export const pageConversations = <Item>(
  db: Database,
  userId: string,
  cursor: Cursor,
  toItem: (row: ConversationRow) => Item,
): Promise<Page<Item>> =>
  pageNewestFirst(
    selectConversations(db, userId),
    ['conversations.lastMessageAt', 'conversations.id'],
    cursor,
    toItem,
  );

export const findConversation = (
  db: Database,
  userId: string,
  id: string,
): Promise<ConversationRow | undefined> =>
  selectConversations(db, userId).where('conversations.id', '=', id).executeTakeFirst();

export async function isConversationParty(
  db: Database,
  userId: string,
  id: string,
): Promise<boolean> {
  const row = await db
    .selectFrom('conversations')
    .select('id')
    .where('id', '=', id)
    .where(hasParty(userId))
    .executeTakeFirst();
  return row !== undefined;
}

export const listParties = (db: Database, userId: string): Promise<Parties[]> =>
  db.selectFrom('conversations').select(['driverId', 'riderId']).where(hasParty(userId)).execute();

/** Returns the id of the route and rider's conversation, whether it is new or not. */
export async function upsertConversation(
  db: Database,
  conversation: Insertable<Conversations>,
): Promise<string> {
  const { id } = await db
    .insertInto('conversations')
    .values(conversation)
    .onConflict((conflict) =>
      conflict.columns(['routeId', 'riderId']).doUpdateSet({ driverId: conversation.driverId }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Locks in id order, so that concurrent batches cannot deadlock. */
export async function lockConversations(
  db: Database,
  ids: string[],
): Promise<Map<string, ConversationState>> {
  const rows = await db
    .selectFrom('conversations')
    .select(['id', 'driverId', 'riderId', 'lastSeq', isReadOnly.as('readOnly')])
    .where('id', '=', sql<string>`ANY(${ids})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

/** The conversations must be locked. A read position never moves backwards. */
export async function advanceReadSeqs(db: Database, receipts: ReadReceipt[]): Promise<void> {
  await sql`
    WITH advanced AS (
      SELECT id,
        greatest(driver_read_seq, max(seq) FILTER (WHERE "userId" = driver_id)) AS driver_seq,
        greatest(rider_read_seq, max(seq) FILTER (WHERE "userId" = rider_id)) AS rider_seq
      FROM json_to_recordset(${JSON.stringify(receipts)})
        AS receipt ("conversationId" uuid, "userId" uuid, seq integer)
      JOIN conversations ON id = "conversationId"
      WHERE id = ANY(${receipts.map(({ conversationId }) => conversationId)})
      GROUP BY id
    )
    UPDATE conversations SET
      driver_read_seq = driver_seq,
      rider_read_seq = rider_seq,
      unread_driver = CASE WHEN driver_seq = driver_read_seq THEN unread_driver ELSE (
        SELECT count(*) FROM messages
        WHERE conversation_id = advanced.id AND seq > driver_seq AND sender_id IS DISTINCT FROM driver_id
      ) END,
      unread_rider = CASE WHEN rider_seq = rider_read_seq THEN unread_rider ELSE (
        SELECT count(*) FROM messages
        WHERE conversation_id = advanced.id AND seq > rider_seq AND sender_id IS DISTINCT FROM rider_id
      ) END
    FROM advanced WHERE conversations.id = advanced.id`.execute(db);
}

/** Deletes the user's conversations whose other party has no account any more. */
export async function deleteOrphanedConversations(db: Database, userId: string): Promise<void> {
  await db
    .deleteFrom('conversations')
    .where(hasParty(userId))
    .where((eb) => eb.or([eb('driverId', 'is', null), eb('riderId', 'is', null)]))
    .execute();
}
