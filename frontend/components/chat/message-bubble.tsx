import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Icon, type IconName } from '@/components/shared/icon';
import { Row } from '@/components/shared/layout';
import { LiveText } from '@/components/shared/live-text';
import { Touchable } from '@/components/shared/touchable';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { useMessageText } from '@/hooks/chat/use-message-text';
import { useFormatters } from '@/hooks/use-formatters';
import type { ChatItem } from '@/services/chat/chat-items';
import { useStyles } from './styles/message-row.styles';

const APPEARANCES: Record<
  ChatItem['status'],
  { background: ColorName; foreground: ColorName; icon?: IconName }
> = {
  received: { background: 'card', foreground: 'text' },
  sending: { background: 'tint', foreground: 'onTint', icon: 'time-outline' },
  sent: { background: 'primary', foreground: 'onPrimary', icon: 'checkmark' },
  seen: { background: 'primary', foreground: 'onPrimary', icon: 'checkmark-done' },
  failed: { background: 'errorTint', foreground: 'error', icon: 'alert-circle' },
};

interface MessageBubbleProps {
  item: ChatItem;
  /** HH:mm in Stockton. */
  time: string;
  isLast: boolean;
  otherName: string;
  onPress: () => void;
}

export function MessageBubble({
  item,
  time,
  isLast,
  otherName,
  onPress,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const text = useMessageText(item);
  const { status } = item;
  const { background, foreground, icon } = APPEARANCES[status];
  const isOwn = status !== 'received';
  const timeText = formatTime(time);
  const statusText = isOwn ? t(`chat.status.${status}`) : undefined;
  const showsStatusText = isLast || status === 'sending' || status === 'failed';
  const labelParts = [`${isOwn ? t('chat.you') : otherName}: ${text}`, timeText, statusText];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      onLongPress={onPress}
      style={[
        styles.bubble,
        isOwn ? styles.ownBubble : styles.receivedBubble,
        { backgroundColor: colors[background] },
      ]}
    >
      {/* The role has a browser announce the message. On a phone, `MessageList` does. */}
      <AppText
        role={isLast && !isOwn ? 'status' : undefined}
        color={foreground}
        style={styles.text}
      >
        {text}
      </AppText>
      <Row wrap gap="xs" style={styles.details}>
        <AppText variant="caption" color={isOwn ? foreground : 'muted'}>
          {timeText}
        </AppText>
        {icon && <Icon name={icon} size={15} color={foreground} />}
        {showsStatusText && (
          <LiveText variant="badge" color={foreground}>
            {statusText}
          </LiveText>
        )}
      </Row>
    </Touchable>
  );
}
