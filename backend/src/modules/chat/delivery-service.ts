// Stores messages and read receipts, a batch in each transaction, and publishes them after commit.

import type { Message } from '@tuleruta/contract/schemas/chat';
import type { ServerFrame } from '@tuleruta/contract/socket';
import type { Context } from '../../infrastructure/context';
import { Refusal } from '../../infrastructure/refusal';
import { transact, type UnitOfWork } from '../../infrastructure/transaction';
import { announceMessages } from '../notices/service';
import { advanceReadSeqs, lockConversations } from './conversation-repository';
import { findResentMessages, insertMessages } from './message-repository';
import {
  acceptDrafts,
  acceptRead,
  type AcceptedMessage,
  type MessageDraft,
  type ReadReceipt,
  type ReadRequest,
} from './rules';
import { toMessage } from './views';

const isAccepted = <Result>(result: Result | Refusal): result is Result =>
  !(result instanceof Refusal);

const getConversationIds = (items: { conversationId: string }[]): string[] =>
  items.map(({ conversationId }) => conversationId);

function publishFrame(work: UnitOfWork, userIds: (string | null)[], frame: ServerFrame): void {
  work.publish({ to: userIds.filter((id) => id !== null), frame });
}

async function storeNewMessages(work: UnitOfWork, accepted: AcceptedMessage[]): Promise<void> {
  if (accepted.length === 0) return;
  await insertMessages(
    work.db,
    accepted.map(({ message }) => message),
  );
  await announceMessages(
    work,
    accepted.flatMap(({ message: { conversationId }, recipientId }) =>
      recipientId ? [{ conversationId, recipientId }] : [],
    ),
  );
}

/** Returns one result for each draft. A resent draft returns the message stored the first time. */
export const sendMessages = (
  context: Context,
  drafts: MessageDraft[],
): Promise<(Message | Refusal)[]> =>
  transact(context, async (work) => {
    const conversations = await lockConversations(work.db, getConversationIds(drafts));
    // A separate statement after the lock, so that it sees what another process has just committed.
    const resent = await findResentMessages(work.db, drafts);
    const results = acceptDrafts(drafts, conversations, resent.map(toMessage), work.now);
    const accepted = results.filter(isAccepted);
    await storeNewMessages(
      work,
      accepted.filter(({ isDuplicate }) => !isDuplicate),
    );
    for (const { message, senderId, recipientId } of accepted) {
      publishFrame(work, [senderId, recipientId], { type: 'message:new', message });
    }
    return results.map((result) => (isAccepted(result) ? result.message : result));
  });

/** Returns one result for each request. */
export const markMessagesRead = (
  context: Context,
  requests: ReadRequest[],
): Promise<(ReadReceipt | Refusal)[]> =>
  transact(context, async (work) => {
    const conversations = await lockConversations(work.db, getConversationIds(requests));
    const results = requests.map((request) =>
      acceptRead(request, conversations.get(request.conversationId)),
    );
    const receipts = results.filter(isAccepted);
    await advanceReadSeqs(work.db, receipts);
    for (const { otherPartyId, ...receipt } of receipts) {
      publishFrame(work, [receipt.userId, otherPartyId], { type: 'read', ...receipt });
    }
    return results;
  });
