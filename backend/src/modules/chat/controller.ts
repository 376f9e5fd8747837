import type { Message } from '@tuleruta/contract/schemas/chat';
import type { ServerFrame } from '@tuleruta/contract/socket';
import { Batcher } from '../../infrastructure/batcher';
import type { Context } from '../../infrastructure/context';
import type { Api, Caller } from '../../infrastructure/http/api';
import type { CommandFrame } from '../../infrastructure/socket/connection';
import { serveSockets } from '../../infrastructure/socket/route';
import { findExistingSessionIds } from '../auth/session-repository';
import { authenticate } from '../auth/session-service';
import { markMessagesRead, sendMessages } from './delivery-service';
import type { MessageDraft, ReadReceipt, ReadRequest } from './rules';
import { getConversation, listConversations, listMessages } from './service';

// Read receipts are less urgent than messages, and would otherwise take as many transactions.
const READ_BATCH_INTERVAL_MS = 50;

export async function registerChat(api: Api, context: Context): Promise<void> {
  const messageBatcher = new Batcher<MessageDraft, Message>((drafts) =>
    sendMessages(context, drafts),
  );
  const readBatcher = new Batcher<ReadRequest, ReadReceipt>(
    (requests) => markMessagesRead(context, requests),
    READ_BATCH_INTERVAL_MS,
  );

  async function handleCommand(
    { userId }: Caller,
    frame: CommandFrame,
  ): Promise<ServerFrame | undefined> {
    const { conversationId } = frame;
    if (frame.type === 'read') {
      await readBatcher.submit({ conversationId, userId, seq: frame.seq });
      return undefined;
    }
    const { clientId, body, quickReply = null } = frame;
    const draft = { conversationId, senderId: userId, clientId, body, quickReply };
    return { type: 'message:ack', clientId, message: await messageBatcher.submit(draft) };
  }

  await serveSockets(api.app, context, {
    authenticate,
    handleCommand,
    findActiveSessionIds: (ids) => findExistingSessionIds(context.db, ids),
  });
  api.app.addHook('onClose', async () => {
    await Promise.all([messageBatcher.waitUntilIdle(), readBatcher.waitUntilIdle()]);
  });

  api.route('GET /api/conversations', ({ userId, query }) =>
    listConversations(context, userId, query.cursor),
  );
  api.route('GET /api/conversations/:id', ({ userId, params }) =>
    getConversation(context, userId, params.id),
  );
  api.route('GET /api/conversations/:id/messages', ({ userId, params, query }) =>
    listMessages(context, userId, params.id, query),
  );
}
