import type { NoticeTarget } from '@tuleruta/contract/schemas/notices';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/shared/icon';
import { IconTile } from '@/components/shared/icon-tile';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';

const ICONS: Record<NoticeTarget['kind'], { icon: IconName; tone: Tone }> = {
  message: { icon: 'chatbubble-outline', tone: 'positive' },
  request_created: { icon: 'person-add-outline', tone: 'positive' },
  request_accepted: { icon: 'checkmark-circle-outline', tone: 'positive' },
  request_declined: { icon: 'close-circle-outline', tone: 'error' },
  request_cancelled: { icon: 'person-remove-outline', tone: 'warning' },
  request_removed: { icon: 'person-remove-outline', tone: 'error' },
  request_days_dropped: { icon: 'calendar-outline', tone: 'warning' },
  request_unanswered: { icon: 'hourglass-outline', tone: 'warning' },
  pickup_changed: { icon: 'location-outline', tone: 'warning' },
  route_edited: { icon: 'create-outline', tone: 'warning' },
  route_paused: { icon: 'pause-circle-outline', tone: 'error' },
  route_resumed: { icon: 'play-circle-outline', tone: 'positive' },
  route_deleted: { icon: 'trash-outline', tone: 'error' },
  ride_skipped: { icon: 'calendar-outline', tone: 'error' },
  ride_restored: { icon: 'calendar-outline', tone: 'positive' },
  ride_reminder: { icon: 'alarm-outline', tone: 'positive' },
  alert_matched: { icon: 'search-outline', tone: 'positive' },
  pro_ending: { icon: 'star-outline', tone: 'pro' },
  pro_ended: { icon: 'star-outline', tone: 'pro' },
};

export function NoticeIcon({ kind }: Pick<NoticeTarget, 'kind'>): ReactNode {
  const { isLargeText } = useTheme();
  if (isLargeText) return null;
  return <IconTile {...ICONS[kind]} />;
}
