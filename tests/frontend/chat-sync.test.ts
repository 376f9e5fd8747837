import { waitFor } from '@testing-library/react-native';
import { ApiError } from '@/services/api/api-error';
import { conversationsQuery } from '@/services/api/chat';
import * as apiClient from '@/services/api/client';
import { confirmMessage, receiveMessage } from '@/services/chat/chat-sync';
import { getCachedMessages, getHistoryQuery, loadOlderMessages } from '@/services/chat/history';
import { useOutboxStore } from '@/services/chat/outbox';
import { startOutboxPruning } from '@/services/chat/outbox-pruning';
import { queryClient } from '@/services/query-client';

const historyQuery = getHistoryQuery('chat');

const createMessage = (seq) => ({
  id: `message ${seq}`,
  clientId: `client ${seq}`,
  conversationId: 'chat',
  seq,
});
const setHistory = (...messages) => queryClient.setQueryData(historyQuery.queryKey, { messages });
/** `items` are newest first, as the server sends them. */
const mockNextPage = (...items) =>
  jest.spyOn(apiClient, 'callApi').mockResolvedValueOnce({ items });
// Unlike `INTERNAL`, this code is not retried with backoff.
const failNextPage = () =>
  jest.spyOn(apiClient, 'callApi').mockRejectedValueOnce(new ApiError('NOT_FOUND'));

afterEach(() => {
  queryClient.clear();
  jest.restoreAllMocks();
});

test('a message invalidates the thread list although a history fetch has already cached it', async () => {
  const message = createMessage(1);
  setHistory(message);
  queryClient.setQueryData(conversationsQuery.queryKey, { pages: [], pageParams: [] });

  await receiveMessage(message);

  await waitFor(() =>
    expect(queryClient.getQueryState(conversationsQuery.queryKey).isInvalidated).toBe(true),
  );
});

test('loading an older page repeats a failed fetch of the newest messages', async () => {
  const [olderMessage, cachedMessage, missingMessage] = [1, 2, 3].map(createMessage);
  setHistory(cachedMessage);
  failNextPage();
  await queryClient.prefetchQuery(historyQuery);
  mockNextPage(olderMessage);
  mockNextPage(missingMessage, cachedMessage);

  await loadOlderMessages('chat');

  await waitFor(() =>
    expect(getCachedMessages('chat')).toEqual([olderMessage, cachedMessage, missingMessage]),
  );
});

describe('a message in the outbox', () => {
  const [earlierMessage, ownMessage] = [1, 2].map(createMessage);
  const getOutbox = () => useOutboxStore.getState().messages;
  let stopPruning;

  beforeEach(() => {
    useOutboxStore.setState({ messages: [{ ...ownMessage, status: 'sending' }] });
    stopPruning = startOutboxPruning();
  });

  afterEach(() => stopPruning());

  test('is removed when its acknowledgement appends it to the history', async () => {
    setHistory(earlierMessage);
    await confirmMessage(ownMessage);
    expect(getOutbox()).toEqual([]);
  });

  test('is removed without an acknowledgement when a fetched history has it', async () => {
    mockNextPage(ownMessage, earlierMessage);
    await queryClient.fetchQuery(historyQuery);
    expect(getOutbox()).toEqual([]);
  });

  test('is removed on acknowledgement if it is older than every cached message', async () => {
    setHistory(createMessage(ownMessage.seq + 1));
    await confirmMessage(ownMessage);
    expect(getOutbox()).toEqual([]);
  });

  test('is removed at startup when a restored history has it', () => {
    stopPruning();
    setHistory(earlierMessage, ownMessage);
    stopPruning = startOutboxPruning();
    expect(getOutbox()).toEqual([]);
  });

  test('stays after its acknowledgement when the history fails to load', async () => {
    failNextPage();
    await confirmMessage(ownMessage);
    expect(getOutbox()).toMatchObject([{ clientId: ownMessage.clientId, status: 'sent' }]);
  });
});
