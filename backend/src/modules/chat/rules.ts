// Who may write in a conversation, and how messages are numbered and deduplicated.

import { randomUUID } from 'node:crypto';
import type { Message } from '@tuleruta/contract/schemas/chat';
import { Refusal } from '../../infrastructure/refusal';

export interface Parties {
  driverId: string | null;
  riderId: string | null;
}

export interface ConversationState extends Parties {
  id: string;
  lastSeq: number;
  readOnly: boolean;
}

export interface MessageDraft extends Pick<
  Message,
  'conversationId' | 'clientId' | 'body' | 'quickReply'
> {
  senderId: string;
}

export interface AcceptedMessage {
  message: Message;
  senderId: string;
  /** Null when the message must not be published to the other party. */
  recipientId: string | null;
  isDuplicate: boolean;
}

export interface ReadReceipt {
  conversationId: string;
  userId: string;
  seq: number;
}

export type ReadRequest = Omit<ReadReceipt, 'seq'> & { seq?: number };

const isParty = ({ driverId, riderId }: Parties, userId: string): boolean =>
  userId === driverId || userId === riderId;

export const getOtherPartyId = ({ driverId, riderId }: Parties, userId: string): string | null =>
  userId === driverId ? riderId : driverId;

const toDeduplicationKey = ({
  senderId,
  clientId,
}: Pick<Message, 'senderId' | 'clientId'>): string => `${senderId} ${clientId}`;

/** Returns one result for each draft. `storedMessages` are those that share a draft's `clientId`. */
export function acceptDrafts(
  drafts: MessageDraft[],
  conversations: Map<string, ConversationState>,
  storedMessages: Message[],
  now: Date,
): (AcceptedMessage | Refusal)[] {
  const knownMessages = new Map(
    storedMessages.map((message) => [toDeduplicationKey(message), message]),
  );
  const lastSeqs = new Map<string, number>();

  return drafts.map((draft) => {
    const { conversationId, senderId } = draft;
    const conversation = conversations.get(conversationId);
    if (!conversation || !isParty(conversation, senderId)) return new Refusal('NOT_FOUND');
    const recipientId = getOtherPartyId(conversation, senderId);

    // Checked before `readOnly`: a message stored before a block was delivered, and is acknowledged.
    const original = knownMessages.get(toDeduplicationKey(draft));
    if (original) {
      const isPublishable = original.conversationId === conversationId && !conversation.readOnly;
      return {
        message: original,
        senderId,
        recipientId: isPublishable ? recipientId : null,
        isDuplicate: true,
      };
    }
    if (conversation.readOnly) return new Refusal('CHAT_CLOSED');

    const seq = (lastSeqs.get(conversationId) ?? conversation.lastSeq) + 1;
    const message = { ...draft, id: randomUUID(), seq, sentAt: now.toISOString() };
    lastSeqs.set(conversationId, seq);
    knownMessages.set(toDeduplicationKey(draft), message);
    return { message, senderId, recipientId, isDuplicate: false };
  });
}

/** A `seq` past the last message is clamped, so that future messages still count as unread. */
export function acceptRead(
  request: ReadRequest,
  conversation: ConversationState | undefined,
): (ReadReceipt & { otherPartyId: string | null }) | Refusal {
  if (!conversation || !isParty(conversation, request.userId)) return new Refusal('NOT_FOUND');
  return {
    ...request,
    seq: Math.min(request.seq ?? Infinity, conversation.lastSeq),
    otherPartyId: getOtherPartyId(conversation, request.userId),
  };
}
