import * as z from 'zod';
import { count, date, id, instant, role } from './fields';

export const noticeKind = z.enum([
  'request_created',
  'request_accepted',
  'request_declined',
  'request_cancelled',
  'request_removed',
  'request_days_dropped',
  'request_unanswered',
  'pickup_changed',
  'route_edited',
  'route_paused',
  'route_resumed',
  'route_deleted',
  'ride_skipped',
  'ride_restored',
  'ride_reminder',
  'alert_matched',
  'pro_ending',
  'pro_ended',
]);

/** Enough to open the right screen in the right role. */
const target = z.object({
  role,
  routeId: id.optional(),
  requestId: id.optional(),
  conversationId: id.optional(),
  date: date.optional(),
});

/** The server words it, so that the bell, the push and the e-mail say the same. */
export const notice = target.extend({
  id,
  kind: noticeKind,
  title: z.string(),
  body: z.string(),
  seen: z.boolean(),
  createdAt: instant,
});

export const badges = z.object({
  notices: count,
  messages: count,
  /** Requests that wait for the viewer's answer. */
  pendingRequests: count,
  /** Unseen answers to, and ends of, the viewer's own requests. */
  requestUpdates: count,
});

export type NoticeKind = z.infer<typeof noticeKind>;
export type Notice = z.infer<typeof notice>;
export type Badges = z.infer<typeof badges>;
export type NoticeTarget = z.infer<typeof target> & { kind: NoticeKind | 'message' };

export interface PushPayload {
  title: string;
  body: string;
  data: NoticeTarget & { noticeId?: string };
}
