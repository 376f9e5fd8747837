// What the chat screens show: stored messages and the outbox as one list.

import type { Conversation, Message } from '@tuleruta/contract/schemas/chat';
import type { OutboxMessage } from './outbox';

export interface ChatItem extends Pick<Message, 'clientId' | 'body' | 'quickReply' | 'sentAt'> {
  /** Undefined while the message is in the outbox. */
  id?: string;
  status: OutboxMessage['status'] | 'seen' | 'received';
  failureCode?: OutboxMessage['failureCode'];
}

export const getUnreadCount = ({ role, unreadDriver, unreadRider }: Conversation): number =>
  role === 'driver' ? unreadDriver : unreadRider;

export const isOwnMessage = (
  message: Message,
  { role, driverId, riderId }: Conversation,
): boolean => message.senderId === (role === 'driver' ? driverId : riderId);

function getStatus(message: Message, conversation: Conversation): ChatItem['status'] {
  if (!isOwnMessage(message, conversation)) return 'received';
  return message.seq <= conversation.otherReadSeq ? 'seen' : 'sent';
}

function toChatItem(message: Message, conversation: Conversation): ChatItem {
  // Object spread compiles to a helper that is too slow for thousands of messages.
  const { id, clientId, body, quickReply, sentAt } = message;
  return { id, clientId, body, quickReply, sentAt, status: getStatus(message, conversation) };
}

/** A message whose acknowledgement was lost is in both inputs, and is listed once. */
export function buildChatItems(
  conversation: Conversation,
  messages: Message[],
  outbox: OutboxMessage[],
): ChatItem[] {
  const unconfirmed = outbox.filter(
    ({ conversationId, clientId }) =>
      conversationId === conversation.id &&
      !messages.some((message) => message.clientId === clientId),
  );
  return [
    ...messages.map((message) => toChatItem(message, conversation)),
    ...unconfirmed.map((message) => ({ ...message, sentAt: message.createdAt })),
  ];
}
