// Removes a message from the outbox once a cached history has it. The acknowledgement cannot decide
// this: it can be lost, and fetching a gap before the message can fail.

import type { Query } from '@tanstack/react-query';
import { queryClient } from '../query-client';
import { isMessageHistory } from './history';
import { removeMessages } from './outbox';

function pruneOutbox({ state: { data } }: Query): void {
  if (isMessageHistory(data)) removeMessages(data.messages.map(({ clientId }) => clientId));
}

/** Returns a function that stops pruning. */
export function startOutboxPruning(): () => void {
  const queryCache = queryClient.getQueryCache();
  // Histories restored from the device are cached before this subscription starts.
  queryCache.getAll().forEach(pruneOutbox);
  return queryCache.subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') pruneOutbox(event.query);
  });
}
