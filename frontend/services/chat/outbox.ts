// Messages and read receipts that the server has not confirmed yet. Stored on the device.

import type { Message } from '@tuleruta/contract/schemas/chat';
import { randomUUID } from 'expo-crypto';
import type { FailureCode } from '../api/api-error';
import { getServerTime } from '../server-clock';
import { createAccountStore } from '../storage/persisted-store';
import { outboxStorage } from './outbox-storage';

type MessageContent = Pick<Message, 'conversationId' | 'body' | 'quickReply'>;

export interface OutboxMessage extends MessageContent {
  clientId: string;
  createdAt: string;
  /** Orders stored messages. `createdAt` cannot, since a clock correction can move it back. */
  sortIndex: number;
  /** `sent` lasts from the acknowledgement until the message is in the cached history. */
  status: 'sending' | 'sent' | 'failed';
  failureCode?: FailureCode;
}

export interface OutboxState {
  /** In the order of sending. */
  messages: OutboxMessage[];
  /** By conversation id. */
  readSeqs: Record<string, number>;
}

export const useOutboxStore = createAccountStore<OutboxState>(
  'outbox',
  {
    messages: [],
    readSeqs: {},
  },
  outboxStorage,
);

const findMessage = (clientId: string): OutboxMessage | undefined =>
  useOutboxStore.getState().messages.find((message) => message.clientId === clientId);

const isTimedOut = ({ failureCode }: OutboxMessage): boolean => failureCode === 'NETWORK';

function updateMessages(
  isMatch: (message: OutboxMessage) => boolean,
  changes: Pick<OutboxMessage, 'status' | 'failureCode'>,
): void {
  const { messages } = useOutboxStore.getState();
  if (!messages.some(isMatch)) return;
  useOutboxStore.setState({
    messages: messages.map((message) => (isMatch(message) ? { ...message, ...changes } : message)),
  });
}

export function enqueueMessage(content: MessageContent): void {
  // Otherwise the new message would overtake them.
  retryTimedOutMessages();
  const { messages } = useOutboxStore.getState();
  const message: OutboxMessage = {
    ...content,
    clientId: randomUUID(),
    createdAt: getServerTime().toISOString(),
    sortIndex: (messages.at(-1)?.sortIndex ?? 0) + 1,
    status: 'sending',
  };
  useOutboxStore.setState({ messages: [...messages, message] });
}

/**
 * Keeps the `clientId`, in case an earlier attempt did reach the server. Messages that timed out
 * are retried with it, so that the order holds.
 */
export function retryMessage(clientId: string): void {
  updateMessages((message) => message.clientId === clientId || isTimedOut(message), {
    status: 'sending',
    failureCode: undefined,
  });
}

export function retryTimedOutMessages(): void {
  updateMessages(isTimedOut, { status: 'sending', failureCode: undefined });
}

export function markMessageSent(clientId: string): void {
  updateMessages((message) => message.clientId === clientId, {
    status: 'sent',
    failureCode: undefined,
  });
}

/** Also fails the messages queued in the same conversation, so that none overtakes this one. */
export function markMessageFailed(clientId: string, failureCode: FailureCode): void {
  const conversationId = findMessage(clientId)?.conversationId;
  updateMessages(
    (message) => message.conversationId === conversationId && message.status === 'sending',
    { status: 'failed', failureCode },
  );
}

export function removeMessages(clientIds: string[]): void {
  const { messages } = useOutboxStore.getState();
  const remaining = messages.filter(({ clientId }) => !clientIds.includes(clientId));
  if (remaining.length < messages.length) useOutboxStore.setState({ messages: remaining });
}

/** For startup: the app may have been closed before these reached the cached history. */
export function removeSentMessages(): void {
  const { messages } = useOutboxStore.getState();
  removeMessages(
    messages.filter(({ status }) => status === 'sent').map(({ clientId }) => clientId),
  );
}

export function enqueueRead(conversationId: string, seq: number): void {
  useOutboxStore.setState(({ readSeqs }) => ({ readSeqs: { ...readSeqs, [conversationId]: seq } }));
}

export function confirmRead(conversationId: string, seq: number): void {
  const { [conversationId]: queuedSeq, ...otherSeqs } = useOutboxStore.getState().readSeqs;
  if (queuedSeq !== undefined && queuedSeq <= seq) useOutboxStore.setState({ readSeqs: otherSeqs });
}
