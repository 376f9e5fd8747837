// Keeps a signed-in app up to date over the socket, and delivers its outbox.

import { focusManager, onlineManager } from '@tanstack/react-query';
import type { ServerFrame } from '@tuleruta/contract/socket';
import { API_URL } from '@/constants/config';
import { invalidateAfterFetch, invalidateTopics } from '../api/invalidation';
import {
  confirmMessage,
  prefetchRecentChats,
  receiveMessage,
  refreshConversation,
} from '../chat/chat-sync';
import { confirmRead, removeSentMessages } from '../chat/outbox';
import { startOutboxPruning } from '../chat/outbox-pruning';
import { OutboxSender } from '../chat/outbox-sender';
import { checkConnection } from '../connection';
import { clearSession, getSessionToken } from '../session';
import { ReconnectingSocket } from './reconnecting-socket';

const SOCKET_URL = `${API_URL.replace(/^http/, 'ws')}/api/socket`;

/** Any event may have been missed while the socket, or the server's event bus, was down. */
async function catchUp(): Promise<void> {
  await invalidateAfterFetch({ predicate: ({ queryKey }) => queryKey[0] !== 'static' });
  if (getSessionToken()) await prefetchRecentChats();
}

/** Returns a function that stops the updates. */
export function startLiveUpdates(userId: string): () => void {
  const token = getSessionToken() ?? '';
  const socket = new ReconnectingSocket({
    url: SOCKET_URL,
    token,
    onFrame: handleFrame,
    onDisconnect: () => void checkConnection(),
  });
  const outboxSender = new OutboxSender(socket);

  function handleFrame(frame: ServerFrame): void {
    // A frame can arrive between a sign-out and the unmount that closes the socket.
    if (token !== getSessionToken()) return;
    switch (frame.type) {
      case 'ready':
        outboxSender.restart();
        void catchUp();
        break;
      case 'resync':
        void catchUp();
        break;
      case 'changed':
        void invalidateTopics(frame.topics);
        break;
      case 'message:ack':
        void confirmMessage(frame.message);
        break;
      case 'message:new':
        void receiveMessage(frame.message);
        break;
      case 'read':
        if (frame.userId === userId) confirmRead(frame.conversationId, frame.seq);
        refreshConversation(frame.conversationId);
        break;
      case 'error':
        if (frame.code === 'UNAUTHENTICATED') void clearSession('sessionEnded');
        else if (frame.clientId) outboxSender.handleRefusal(frame.clientId, frame.code);
        if (frame.code === 'CHAT_CLOSED') void invalidateTopics(['conversations']);
        break;
    }
  }

  removeSentMessages();
  socket.ensureConnected();
  const stopCallbacks = [
    startOutboxPruning(),
    outboxSender.start(),
    focusManager.subscribe((isFocused) => isFocused && socket.ensureConnected()),
    onlineManager.subscribe((isOnline) => isOnline && socket.ensureConnected()),
    () => socket.close(),
  ];
  return () => stopCallbacks.forEach((stop) => stop());
}
