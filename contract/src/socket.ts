// The frames of the WebSocket at /api/socket: one JSON object each.

import * as z from 'zod';
import type { ErrorCode } from './errors';
import { messageBody, quickReply, type Message } from './schemas/chat';
import { id } from './schemas/fields';

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string().max(200) }),
  z.object({
    type: z.literal('message:send'),
    clientId: id,
    conversationId: id,
    body: messageBody,
    quickReply: quickReply.nullish(),
  }),
  /** Without `seq`, everything so far is read. */
  z.object({ type: z.literal('read'), conversationId: id, seq: z.int32().min(0).optional() }),
  z.object({ type: z.literal('ping') }),
]);

export type ClientFrame = z.infer<typeof clientFrame>;

/** A kind of data that can go stale. The app's query keys start with one. */
export type Topic =
  | 'me'
  | 'routes'
  | 'requests'
  | 'rides'
  | 'conversations'
  | 'notices'
  | 'alerts'
  | 'subscription'
  | 'blocks'
  | 'staff';

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'message:ack'; clientId: string; message: Message }
  | { type: 'message:new'; message: Message }
  | { type: 'read'; conversationId: string; userId: string; seq: number }
  | { type: 'changed'; topics: Topic[] }
  /** The server may have missed events, so the app should fetch what it shows again. */
  | { type: 'resync' }
  | { type: 'error'; code: ErrorCode; clientId?: string };
