// The screen that a notice opens, from the notice list, a push or an e-mail.

import type { NoticeTarget } from './schemas/notices';

export interface NoticeLink {
  path: string;
  query: Record<string, string>;
}

const toLink = (path: string): NoticeLink => ({ path, query: {} });

export function getNoticeLink({ kind, routeId, conversationId, date }: NoticeTarget): NoticeLink {
  switch (kind) {
    case 'message':
      return toLink(conversationId ? `/chat/${conversationId}` : '/chats');
    case 'request_created':
    case 'request_accepted':
    case 'request_declined':
    case 'request_removed':
    case 'request_unanswered':
    case 'route_paused':
    case 'route_deleted':
      return toLink('/requests');
    case 'request_cancelled':
    case 'request_days_dropped':
      return toLink(`/route/${routeId}/riders`);
    case 'route_edited':
    case 'route_resumed':
    case 'alert_matched':
      return toLink(`/route/${routeId}`);
    case 'pickup_changed':
    case 'ride_skipped':
    case 'ride_restored':
    case 'ride_reminder':
      return { path: '/week', query: { ...(date && { date }), ...(routeId && { routeId }) } };
    case 'pro_ending':
    case 'pro_ended':
      return toLink('/pro');
  }
}

export function toHref(
  { path, query }: NoticeLink,
  extraQuery: Record<string, string> = {},
): string {
  const search = new URLSearchParams({ ...query, ...extraQuery }).toString();
  return search ? `${path}?${search}` : path;
}
