// Applies chat events to the cached thread list, histories and badges.

import type { Conversation, Message } from '@tuleruta/contract/schemas/chat';
import { conversationsQuery, getConversationQuery } from '../api/chat';
import { invalidateAfterFetch } from '../api/invalidation';
import { badgesQuery } from '../api/notices';
import { queryClient } from '../query-client';
import { addToHistory, clearHistory, getCachedMessages, isBeforeHistory } from './history';
import { markMessageSent, removeMessages } from './outbox';

const PREFETCHED_CHAT_COUNT = 5;

/** Refetches everything that shows a conversation's last message, unread count or read position. */
export function refreshConversation(id: string): void {
  for (const { queryKey } of [conversationsQuery, getConversationQuery(id), badgesQuery]) {
    void invalidateAfterFetch({ queryKey });
  }
}

/** Idempotent: the sender gets each message twice, as `message:ack` and as `message:new`. */
export async function confirmMessage(message: Message): Promise<void> {
  markMessageSent(message.clientId);
  await addToHistory(message);
  // Pruning would not remove it until its page loads, and the chat would list it as the newest.
  if (isBeforeHistory(message)) removeMessages([message.clientId]);
}

export async function receiveMessage(message: Message): Promise<void> {
  refreshConversation(message.conversationId);
  await confirmMessage(message);
}

/** Brings the cached history up to date with `conversation`. */
export async function syncHistory({
  id,
  driverId,
  riderId,
  lastMessage,
}: Conversation): Promise<void> {
  // The server masks a deleted account's messages, so copies cached before that must be replaced.
  const currentSenderIds = [driverId, riderId, null];
  if (getCachedMessages(id).some(({ senderId }) => !currentSenderIds.includes(senderId))) {
    await clearHistory(id);
  }
  if (lastMessage) await addToHistory(lastMessage);
}

/** Caches the latest threads, so that they can be read offline even if they were never opened. */
export async function prefetchRecentChats(): Promise<void> {
  await queryClient.prefetchInfiniteQuery(conversationsQuery);
  const conversations =
    queryClient.getQueryData(conversationsQuery.queryKey)?.pages[0]?.items ?? [];
  await Promise.all(conversations.slice(0, PREFETCHED_CHAT_COUNT).map(syncHistory));
}
