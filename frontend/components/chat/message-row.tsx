import { toStocktonDate, getWallClock } from '@tuleruta/contract/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChatItem } from '@/services/chat/chat-items';
import { DaySeparator } from './day-separator';
import { MessageBubble } from './message-bubble';
import { SendFailure } from './send-failure';
import { useStyles } from './styles/message-row.styles';

interface MessageRowProps {
  item: ChatItem;
  previousItem: ChatItem | undefined;
  isLast: boolean;
  otherName: string;
  today: string;
  onSelect: (item: ChatItem) => void;
}

/** Includes the day separator, so that dates are computed only for the rows on screen. */
export function MessageRow({
  item,
  previousItem,
  isLast,
  otherName,
  today,
  onSelect,
}: MessageRowProps): ReactNode {
  const styles = useStyles();
  const { date, time } = getWallClock(new Date(item.sentAt));
  const isFirstOfDay = !previousItem || toStocktonDate(new Date(previousItem.sentAt)) !== date;
  const isSameSender = (previousItem?.status === 'received') === (item.status === 'received');

  return (
    <View style={[styles.row, isSameSender && styles.groupedRow]}>
      {isFirstOfDay && <DaySeparator date={date} today={today} />}
      <MessageBubble
        item={item}
        time={time}
        isLast={isLast}
        otherName={otherName}
        onPress={() => onSelect(item)}
      />
      {item.failureCode && <SendFailure clientId={item.clientId} failureCode={item.failureCode} />}
    </View>
  );
}
