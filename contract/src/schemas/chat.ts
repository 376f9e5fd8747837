import * as z from 'zod';
import { LIMITS } from '../limits';
import { QUICK_REPLIES } from '../quick-replies';
import { count, id, instant, role, text } from './fields';
import { tripLabels } from './routes';
import { person } from './users';

export const quickReply = z.enum(QUICK_REPLIES);
export const messageBody = text(LIMITS.message);

export const message = z.object({
  id,
  conversationId: id,
  /** Counts from 1 within the conversation, without gaps. */
  seq: count,
  /** Null once the sender has deleted their account. */
  senderId: id.nullable(),
  body: z.string(),
  quickReply: quickReply.nullable(),
  sentAt: instant,
  clientId: id,
});

export const conversation = z.object({
  id,
  routeId: id,
  driverId: id.nullable(),
  riderId: id.nullable(),
  lastMessageAt: instant,
  unreadDriver: count,
  unreadRider: count,
  /** The viewer's side. */
  role,
  /** Null once that account is deleted. */
  other: person.nullable(),
  route: tripLabels,
  lastMessage: message.nullable(),
  otherReadSeq: count,
  /** After a block, a suspension or an account's deletion. */
  readOnly: z.boolean(),
});

export type Message = z.infer<typeof message>;
export type Conversation = z.infer<typeof conversation>;
