import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Conversation, Message } from '@tuleruta/contract/schemas/chat';
import { useEffect } from 'react';
import { useIsOnline } from '@/hooks/use-is-online';
import { buildChatItems, isOwnMessage, type ChatItem } from '@/services/chat/chat-items';
import { syncHistory } from '@/services/chat/chat-sync';
import { getHistoryQuery, loadOlderMessages } from '@/services/chat/history';
import { useOutboxStore, type OutboxMessage } from '@/services/chat/outbox';

export interface OlderMessages {
  exist: boolean;
  isLoading: boolean;
  error: Error | null;
  load(): void;
}

interface ChatMessages {
  historyQuery: UseQueryResult;
  /** Undefined while there is nothing to show. */
  items: ChatItem[] | undefined;
  /** Undefined without the history, since a read receipt also covers all earlier messages. */
  lastReceivedSeq: number | undefined;
  olderMessages: OlderMessages;
}

/** What can be shown of a history that is not cached. */
function getFallbackMessages(
  { id, lastMessage }: Conversation,
  outbox: OutboxMessage[],
  isOnline: boolean,
): Message[] | undefined {
  if (!lastMessage) return [];
  // A loading or error state would hide a queued message, and the user would send it again.
  const hasQueuedMessage = outbox.some(({ conversationId }) => conversationId === id);
  return hasQueuedMessage || !isOnline ? [lastMessage] : undefined;
}

export function useChatMessages(conversation: Conversation): ChatMessages {
  const isOnline = useIsOnline();
  const outbox = useOutboxStore((state) => state.messages);
  const historyQuery = useQuery(getHistoryQuery(conversation.id));
  const olderPage = useMutation({ mutationFn: () => loadOlderMessages(conversation.id) });
  const history = historyQuery.data;
  const messages = history?.messages ?? getFallbackMessages(conversation, outbox, isOnline);

  useEffect(() => void syncHistory(conversation), [conversation]);

  const hasOlderMessages = (messages?.[0]?.seq ?? 1) > 1;
  return {
    historyQuery,
    items: messages && buildChatItems(conversation, messages, outbox),
    lastReceivedSeq: history?.messages.findLast((message) => !isOwnMessage(message, conversation))
      ?.seq,
    olderMessages: {
      exist: hasOlderMessages,
      isLoading: olderPage.isPending,
      error: olderPage.error,
      load() {
        if (hasOlderMessages && isOnline && !olderPage.isPending) olderPage.mutate();
      },
    },
  };
}
