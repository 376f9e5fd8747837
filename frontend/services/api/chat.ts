import type { Conversation } from '@tuleruta/contract/schemas/chat';
import { queryClient } from '../query-client';
import { createPagedQuery, createQuery, type ApiQuery } from './queries';

export const conversationsQuery = createPagedQuery('GET /api/conversations', {
  topic: 'conversations',
  persist: true,
});

/** Starts from the thread list's copy, so that a chat opens at once, offline too. */
export const getConversationQuery = (id: string): ApiQuery<Conversation> => ({
  ...createQuery('GET /api/conversations/:id', {
    topic: 'conversations',
    input: { params: { id } },
    persist: true,
  }),
  initialData: () =>
    queryClient
      .getQueryData(conversationsQuery.queryKey)
      ?.pages.flatMap((page) => page.items)
      .find((conversation) => conversation.id === id),
  initialDataUpdatedAt: 0,
});
