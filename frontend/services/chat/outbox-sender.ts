// Sends the outbox. One message is in flight at a time, so that a resend cannot change the order.

import { onlineManager } from '@tanstack/react-query';
import type { ErrorCode } from '@tuleruta/contract/errors';
import { ApiError, isTransientError } from '../api/api-error';
import type { ReconnectingSocket } from '../socket/reconnecting-socket';
import {
  markMessageFailed,
  retryTimedOutMessages,
  useOutboxStore,
  type OutboxMessage,
  type OutboxState,
} from './outbox';

/** One entry for each attempt. The message fails when the last one elapses. */
const ACK_TIMEOUTS_MS = [5000, 10_000, 20_000];

export class OutboxSender {
  private inFlightClientId?: string;
  private ackTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly socket: Pick<ReconnectingSocket, 'sendFrame' | 'ensureConnected'>) {}

  /** Returns a function that stops sending. */
  start(): () => void {
    const unsubscribeFromOutbox = useOutboxStore.subscribe((_state, previousState) => {
      this.sendReads(previousState.readSeqs);
      this.sendNextMessage();
    });
    const unsubscribeFromOnlineState = onlineManager.subscribe(() => this.sendNextMessage());
    this.sendNextMessage();
    return () => {
      clearTimeout(this.ackTimer);
      unsubscribeFromOutbox();
      unsubscribeFromOnlineState();
    };
  }

  /** Resends whatever is unconfirmed. For a new connection. */
  restart(): void {
    this.inFlightClientId = undefined;
    retryTimedOutMessages();
    this.sendReads({});
    this.sendNextMessage();
  }

  /** A transient error is left to the acknowledgement timeout, which resends with backoff. */
  handleRefusal(clientId: string, code: ErrorCode): void {
    if (!isTransientError(new ApiError(code))) markMessageFailed(clientId, code);
  }

  private sendReads(sentSeqs: OutboxState['readSeqs']): void {
    for (const [conversationId, seq] of Object.entries(useOutboxStore.getState().readSeqs)) {
      if (seq !== sentSeqs[conversationId])
        this.socket.sendFrame({ type: 'read', conversationId, seq });
    }
  }

  private sendNextMessage(): void {
    // Offline, no attempt is made, so a message stays `sending` for as long as it takes.
    const nextMessage = onlineManager.isOnline()
      ? useOutboxStore.getState().messages.find(({ status }) => status === 'sending')
      : undefined;
    if (nextMessage?.clientId === this.inFlightClientId) return;
    clearTimeout(this.ackTimer);
    this.inFlightClientId = nextMessage?.clientId;
    if (nextMessage) this.attemptSend(nextMessage, 0);
  }

  private attemptSend(message: OutboxMessage, attemptIndex: number): void {
    const { clientId, conversationId, body, quickReply } = message;
    const timeoutMs = ACK_TIMEOUTS_MS[attemptIndex];
    if (timeoutMs === undefined) return markMessageFailed(clientId, 'NETWORK');
    this.ackTimer = setTimeout(() => {
      this.socket.ensureConnected();
      this.attemptSend(message, attemptIndex + 1);
    }, timeoutMs);
    this.socket.sendFrame({ type: 'message:send', clientId, conversationId, body, quickReply });
  }
}
