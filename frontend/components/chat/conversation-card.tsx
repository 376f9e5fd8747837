import { countDaysBetween, getWallClock, getWeekday, WEEKDAYS } from '@tuleruta/contract/calendar';
import type { Conversation } from '@tuleruta/contract/schemas/chat';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Avatar } from '@/components/shared/avatar';
import { CountBadge } from '@/components/shared/badge';
import { Card } from '@/components/shared/card';
import { Icon } from '@/components/shared/icon';
import { Column, Row } from '@/components/shared/layout';
import { useTheme } from '@/contexts/theme';
import { useConversationPreview } from '@/hooks/chat/use-conversation-preview';
import { useFormatters, type Formatters } from '@/hooks/use-formatters';
import { getUnreadCount } from '@/services/chat/chat-items';
import { formatShortTrip } from '@/utils/format-short-trip';
import { useStyles } from './styles/conversation-card.styles';

function formatTimestamp(instant: string, today: string, formatters: Formatters): string {
  const { date, time } = getWallClock(new Date(instant));
  if (date >= today) return formatters.formatTime(time);
  if (countDaysBetween(date, today) < WEEKDAYS.length)
    return formatters.formatWeekday(getWeekday(date));
  return formatters.formatDate(date, 'dayMonth');
}

interface ConversationCardProps {
  conversation: Conversation;
  today: string;
}

export function ConversationCard({ conversation, today }: ConversationCardProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const formatters = useFormatters();
  const preview = useConversationPreview(conversation);
  const { id, other, route, role, readOnly, lastMessageAt } = conversation;
  const name = other?.displayName ?? t('common.deletedUser');
  const otherRole = role === 'rider' ? 'driver' : 'rider';
  const timestamp = formatTimestamp(lastMessageAt, today, formatters);
  const unreadCount = getUnreadCount(conversation);
  const isUnread = unreadCount > 0;
  const previewColor = isUnread ? 'text' : 'muted';
  const labelParts = [
    name,
    t(`chat.list.roles.${otherRole}`),
    isUnread && t('chat.list.unread', { count: unreadCount }),
    preview.text,
    timestamp,
    t('common.trip', { origin: route.originLabel, destination: route.destLabel }),
  ];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/chat/${id}`)}
      style={[styles.card, isUnread && styles.unreadCard]}
    >
      {!isLargeText && <Avatar person={other} size={48} />}
      <Column grow style={styles.lines}>
        <Row spaceBetween>
          <AppText variant="row" numberOfLines={1}>
            {name}
          </AppText>
          <AppText
            variant={isUnread ? 'badge' : 'caption'}
            color={isUnread ? 'primary' : 'muted'}
            maxFontSizeMultiplier={1.3}
            style={styles.timestamp}
          >
            {timestamp}
          </AppText>
        </Row>
        <Row spaceBetween>
          <AppText
            color={preview.hasFailed ? 'error' : previewColor}
            numberOfLines={1}
            style={isUnread && styles.unreadPreview}
          >
            {preview.text}
          </AppText>
          <CountBadge count={unreadCount} />
        </Row>
        <Row gap="xs">
          <Icon name={readOnly ? 'lock-closed-outline' : 'car-outline'} size={14} />
          <AppText variant="caption" color="primary" numberOfLines={2}>
            {formatShortTrip(route)}
          </AppText>
        </Row>
      </Column>
    </Card>
  );
}
