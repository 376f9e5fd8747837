// Opening, listing and anonymizing conversations.

import { MESSAGE_PAGE_SIZE } from '@tuleruta/contract/limits';
import type { Conversation, Message } from '@tuleruta/contract/schemas/chat';
import type { Page } from '@tuleruta/contract/schemas/fields';
import * as z from 'zod';
import type { Context } from '../../infrastructure/context';
import { readCursor, toPage, type Cursor } from '../../infrastructure/database/paging';
import { refuse } from '../../infrastructure/refusal';
import type { UnitOfWork } from '../../infrastructure/transaction';
import { maskContacts } from './contact-masking';
import {
  deleteOrphanedConversations,
  findConversation,
  isConversationParty,
  listParties,
  pageConversations,
  upsertConversation,
} from './conversation-repository';
import { findMessages, findSentTexts, updateTexts } from './message-repository';
import { getOtherPartyId } from './rules';
import { toConversation, toMessage } from './views';

const seqCursor = z.int32().min(0);

/** Returns the conversation's id. Idempotent: one conversation serves a route and a rider. */
export async function openConversation(
  work: UnitOfWork,
  { routeId, driverId, riderId }: { routeId: string; driverId: string; riderId: string },
): Promise<string> {
  work.invalidate([driverId, riderId], 'conversations');
  return upsertConversation(work.db, { routeId, driverId, riderId, lastMessageAt: work.now });
}

/** Has everyone who shares a conversation with `userId` refetch it. */
export async function refreshChatPartners(work: UnitOfWork, userId: string): Promise<void> {
  const conversations = await listParties(work.db, userId);
  work.invalidate(
    conversations.map((parties) => getOtherPartyId(parties, userId)),
    'conversations',
  );
}

/** Runs before the user's row is deleted, which then unlinks the messages by foreign key. */
export async function anonymizeMessages(work: UnitOfWork, userId: string): Promise<void> {
  await deleteOrphanedConversations(work.db, userId);
  const maskedTexts = (await findSentTexts(work.db, userId)).flatMap(({ id, body }) => {
    const maskedBody = maskContacts(body);
    return maskedBody === body ? [] : [{ id, body: maskedBody }];
  });
  await updateTexts(work.db, maskedTexts);
  await refreshChatPartners(work, userId);
}

export const listConversations = (
  { db }: Context,
  userId: string,
  cursor: Cursor,
): Promise<Page<Conversation>> =>
  pageConversations(db, userId, cursor, (row) => toConversation(row, userId));

export async function getConversation(
  { db }: Context,
  userId: string,
  id: string,
): Promise<Conversation> {
  return toConversation((await findConversation(db, userId, id)) ?? refuse('NOT_FOUND'), userId);
}

export async function listMessages(
  { db }: Context,
  userId: string,
  conversationId: string,
  query: { cursor?: Cursor; after?: number; before?: number },
): Promise<Page<Message>> {
  if (!(await isConversationParty(db, userId, conversationId))) refuse('NOT_FOUND');
  const rows = await findMessages(db, conversationId, {
    afterSeq: query.after,
    beforeSeq: readCursor(query.cursor, seqCursor) ?? query.before,
    limit: MESSAGE_PAGE_SIZE + 1,
  });
  return toPage(rows.map(toMessage), ({ seq }) => seq, MESSAGE_PAGE_SIZE);
}
