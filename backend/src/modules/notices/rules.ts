// The details of each notice kind, and the settings that enable it for each channel.

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tuleruta/contract/calendar';
import { isBeforeInstant } from '@tuleruta/contract/rides';
import type { NoticeKind, NoticeTarget } from '@tuleruta/contract/schemas/notices';
import type { RouteFields } from '@tuleruta/contract/schemas/routes';
import type { NotificationSettings } from '@tuleruta/contract/schemas/users';

export const MAIL_AFTER_MS = 2 * MINUTE_MS;
// A push service accepts a push even for a phone that has no data connection.
export const PUSHED_CANCELLATION_MAIL_AFTER_MS = 15 * MINUTE_MS;
export const UNREAD_MAIL_GAP_MS = HOUR_MS;
// Must exceed SKIP_AHEAD_DAYS, because `sawSkip` is read from the skip's notice.
export const RETENTION_MS = 120 * DAY_MS;

/** Kinds that cancel a rider's ride, or reverse a cancellation. */
export const CANCELLATION_KINDS: NoticeKind[] = [
  'ride_skipped',
  'route_paused',
  'route_deleted',
  'request_removed',
  'ride_restored',
  'route_resumed',
];
/** Kinds that say that a ride is on. */
export const RIDE_CONFIRMATION_KINDS: NoticeKind[] = [
  'ride_reminder',
  'ride_restored',
  'route_resumed',
];

type NoDetails = Record<never, never>;
type Days = { days: number[] };
type Reason = { reason?: string | null };

export interface NoticeDetails {
  request_created: Days;
  request_accepted: Days;
  request_declined: Reason;
  request_cancelled: Reason;
  request_removed: Reason;
  /** The days that were dropped. */
  request_days_dropped: Days;
  request_unanswered: NoDetails;
  pickup_changed: { place: string; time: string | null };
  /** Only the fields that changed. */
  route_edited: { before: Partial<RouteFields>; after: Partial<RouteFields> };
  route_paused: NoDetails;
  route_resumed: NoDetails;
  route_deleted: NoDetails;
  ride_skipped: { dates: string[] } & Reason;
  ride_restored: { dates: string[] };
  /** `date` and `time` are the pickup's, which can fall across midnight from `rideDate`. */
  ride_reminder: { date: string; time: string; place: string; rideDate: string };
  alert_matched: NoDetails;
  pro_ending: { date: string };
  pro_ended: { pausedRoutes: number };
}

type WithDetails<Kind extends NoticeKind> = NoDetails extends NoticeDetails[Kind]
  ? { kind: Kind; details?: NoticeDetails[Kind] }
  : { kind: Kind; details: NoticeDetails[Kind] };

export type NewNotice = { [Kind in NoticeKind]: WithDetails<Kind> }[NoticeKind] & {
  userId: string;
  /** The recipient's role. */
  role: NoticeTarget['role'];
  actorId?: string | null;
  routeId?: string | null;
  requestId?: string | null;
};

const SETTING_BY_KIND: Record<NoticeTarget['kind'], keyof NotificationSettings> = {
  request_created: 'requests',
  request_cancelled: 'requests',
  request_days_dropped: 'requests',
  request_unanswered: 'requests',
  request_accepted: 'decisions',
  request_declined: 'decisions',
  request_removed: 'decisions',
  pickup_changed: 'routeChanges',
  route_edited: 'routeChanges',
  route_paused: 'routeChanges',
  route_resumed: 'routeChanges',
  route_deleted: 'routeChanges',
  ride_skipped: 'skips',
  ride_restored: 'skips',
  ride_reminder: 'reminders',
  alert_matched: 'alerts',
  pro_ending: 'pro',
  pro_ended: 'pro',
  message: 'messages',
};

export const isKindEnabled = (
  settings: NotificationSettings,
  kind: NoticeTarget['kind'],
): boolean => settings[SETTING_BY_KIND[kind]];

export function isMailEnabled(settings: NotificationSettings, kind: NoticeTarget['kind']): boolean {
  if (!isKindEnabled(settings, kind)) return false;
  if (kind === 'message') return settings.messagesByMail;
  return kind === 'ride_reminder' ? settings.remindersByMail : settings.noticesByMail;
}

/** True for a reminder whose pickup time has passed. */
export function isExpiredReminder(
  { kind, details }: { kind: NoticeKind; details: unknown },
  now: Date,
): boolean {
  return kind === 'ride_reminder' && isBeforeInstant(details as NoticeDetails[typeof kind], now);
}
