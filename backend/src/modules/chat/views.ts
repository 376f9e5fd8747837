import type { QuickReply } from '@tuleruta/contract/quick-replies';
import type { Conversation, Message } from '@tuleruta/contract/schemas/chat';
import { toPerson } from '../users/views';
import type { ConversationRow } from './conversation-repository';
import type { MessageRow } from './message-repository';

export const toMessage = (row: MessageRow): Message => ({
  id: row.id,
  conversationId: row.conversationId,
  seq: row.seq,
  senderId: row.senderId,
  body: row.body,
  quickReply: row.quickReply as QuickReply | null,
  sentAt: new Date(row.sentAt).toISOString(),
  clientId: row.clientId,
});

export function toConversation(row: ConversationRow, viewerId: string): Conversation {
  const isDriver = row.driverId === viewerId;
  const other = isDriver ? row.rider : row.driver;
  return {
    id: row.id,
    routeId: row.routeId,
    driverId: row.driverId,
    riderId: row.riderId,
    lastMessageAt: row.lastMessageAt.toISOString(),
    unreadDriver: row.unreadDriver,
    unreadRider: row.unreadRider,
    role: isDriver ? 'driver' : 'rider',
    other: other && toPerson(other),
    route: { originLabel: row.originLabel, destLabel: row.destLabel },
    lastMessage: row.lastMessage && toMessage(row.lastMessage),
    otherReadSeq: isDriver ? row.riderReadSeq : row.driverReadSeq,
    readOnly: row.readOnly,
  };
}
