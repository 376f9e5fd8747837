// A conversation's cached messages. Not a paged query, because refetching one reloads every page;
// this query fetches only what follows its last message.

import { MESSAGE_PAGE_SIZE } from '@tuleruta/contract/limits';
import type { Message } from '@tuleruta/contract/schemas/chat';
import { callApi } from '../api/client';
import { getCacheOptions, type ApiQuery } from '../api/queries';
import { queryClient } from '../query-client';

export interface MessageHistory {
  /** Oldest first, with no gap in `seq`. */
  messages: Message[];
}

const ENDPOINT = 'GET /api/conversations/:id/messages';

const getLastSeq = (messages: Message[]): number => messages.at(-1)?.seq ?? 0;

export const getCachedMessages = (conversationId: string): Message[] =>
  queryClient.getQueryData(getHistoryQuery(conversationId).queryKey)?.messages ?? [];

function setCachedMessages(conversationId: string, messages: Message[]): void {
  queryClient.setQueryData(getHistoryQuery(conversationId).queryKey, { messages });
}

/** Joins two runs of messages. If a gap separates them, `earlier` is dropped, to be paged in again. */
function joinMessages(earlier: Message[], later: Message[]): Message[] {
  const lastSeq = getLastSeq(earlier);
  const hasGap = (later[0]?.seq ?? 0) > lastSeq + 1;
  return hasGap ? later : [...earlier, ...later.filter(({ seq }) => seq > lastSeq)];
}

/** Returns the newest page within the bounds, oldest first. */
async function fetchMessages(
  id: string,
  query: { after?: number; before?: number },
): Promise<Message[]> {
  const { items } = await callApi(ENDPOINT, { params: { id }, query });
  return items.reverse();
}

async function fetchHistory(id: string): Promise<MessageHistory> {
  const lastCached = getCachedMessages(id).at(-1);
  if (lastCached) {
    // An overlap of one message proves continuity. A long gap or a database restore breaks it.
    const recentMessages = await fetchMessages(id, { after: lastCached.seq - 1 });
    if (recentMessages[0]?.id === lastCached.id) {
      // The cache is read again, since it may have grown during the request.
      return { messages: joinMessages(getCachedMessages(id), recentMessages) };
    }
  }
  return { messages: await fetchMessages(id, {}) };
}

export function getHistoryQuery(id: string): ApiQuery<MessageHistory> {
  const input = { params: { id }, query: {} };
  return {
    ...getCacheOptions<MessageHistory, typeof ENDPOINT>(ENDPOINT, {
      topic: 'conversations',
      input,
      persist: true,
    }),
    staleTime: 0,
    // Cached messages keep their identity already, and a deep comparison of thousands is slow.
    structuralSharing: false,
    queryFn: () => fetchHistory(id),
  };
}

/** Loads the page before the cached messages, or the newest page if none are cached. */
export async function loadOlderMessages(conversationId: string): Promise<void> {
  const query = getHistoryQuery(conversationId);
  const [oldestMessage] = getCachedMessages(conversationId);
  if (!oldestMessage) {
    await queryClient.fetchQuery(query);
    return;
  }
  const olderMessages = await fetchMessages(conversationId, { before: oldestMessage.seq });
  const cachedMessages = getCachedMessages(conversationId);
  // The cache is empty after a `clearHistory` during the request.
  if (cachedMessages.length === 0) return;
  const hasFetchFailed = queryClient.getQueryState(query.queryKey)?.status === 'error';
  setCachedMessages(conversationId, joinMessages(olderMessages, cachedMessages));
  // That write clears the query's error, although the newest messages may still be missing.
  if (hasFetchFailed) void queryClient.prefetchQuery(query);
}

/** Whether `message` belongs to an older page that is not cached. */
export function isBeforeHistory(message: Message): boolean {
  const [oldestMessage] = getCachedMessages(message.conversationId);
  return oldestMessage !== undefined && message.seq < oldestMessage.seq;
}

/** Returns false if the history has to be fetched before it can include `message`. */
function appendMessage(message: Message): boolean {
  const messages = getCachedMessages(message.conversationId);
  // A query created by `setQueryData` would lack its options, so an uncached history is fetched.
  if (!messages[0]) return false;
  if (message.seq === getLastSeq(messages) + 1) {
    setCachedMessages(message.conversationId, [...messages, message]);
    return true;
  }
  return isBeforeHistory(message) || messages.some(({ id }) => id === message.id);
}

/** Adds `message` to its history, fetching any that are missing before it. Never rejects. */
export async function addToHistory(message: Message): Promise<void> {
  const query = getHistoryQuery(message.conversationId);
  if (!appendMessage(message)) await queryClient.prefetchQuery(query);
  // The first prefetch may have joined a request that started before `message` was stored.
  if (!appendMessage(message)) await queryClient.prefetchQuery(query);
}

export async function clearHistory(conversationId: string): Promise<void> {
  await queryClient.cancelQueries({ queryKey: getHistoryQuery(conversationId).queryKey });
  setCachedMessages(conversationId, []);
}

export const isMessageHistory = (data: unknown): data is MessageHistory =>
  typeof data === 'object' && data !== null && 'messages' in data && Array.isArray(data.messages);

/** The part of a history that is saved on the device. */
export const limitHistory = ({ messages }: MessageHistory): MessageHistory => ({
  messages: messages.slice(-MESSAGE_PAGE_SIZE),
});
