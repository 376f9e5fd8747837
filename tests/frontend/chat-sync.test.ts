import { waitFor } from '@testing-library/react-native';
import { conversationsQuery } from '@/services/api/chat';
import { receiveMessage } from '@/services/chat/chat-sync';
import { getHistoryQuery } from '@/services/chat/history';
import { queryClient } from '@/services/query-client';

afterEach(() => queryClient.clear());

test('a message invalidates the thread list although a history fetch has already cached it', async () => {
  const message = { id: 'message', clientId: 'client', conversationId: 'chat', seq: 1 };
  queryClient.setQueryData(getHistoryQuery('chat').queryKey, { messages: [message] });
  queryClient.setQueryData(conversationsQuery.queryKey, { pages: [], pageParams: [] });

  await receiveMessage(message);

  await waitFor(() =>
    expect(queryClient.getQueryState(conversationsQuery.queryKey).isInvalidated).toBe(true),
  );
});
