import { FlashList } from '@shopify/flash-list';
import type { Conversation } from '@tuleruta/contract/schemas/chat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { IconButton } from '@/components/shared/icon-button';
import { ListCell } from '@/components/shared/list-cell';
import type { OlderMessages } from '@/hooks/chat/use-chat-messages';
import { AUTOSCROLL_THRESHOLD, useChatScroll } from '@/hooks/chat/use-chat-scroll';
import { useMessageText } from '@/hooks/chat/use-message-text';
import { useReadReceipt } from '@/hooks/chat/use-read-receipt';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useToday } from '@/hooks/use-now';
import { getUnreadCount, type ChatItem } from '@/services/chat/chat-items';
import { MessageActionsSheet } from './message-actions-sheet';
import { MessageRow } from './message-row';
import { useStyles } from './styles/message-list.styles';
import { ViewRouteButton } from './view-route-button';

// The list starts at its end instead of being inverted, which TalkBack would read backwards.
const CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
  animateAutoScrollToBottom: false,
};

// Adding older messages renders every mounted row twice, so few are mounted off screen.
const DRAW_DISTANCE = 200;

const getItemType = ({ status }: ChatItem): string => (status === 'received' ? 'received' : 'own');
// A `clientId` is unique for one sender only.
const getItemKey = (item: ChatItem): string => `${getItemType(item)} ${item.clientId}`;

interface MessageListProps {
  conversation: Conversation;
  items: ChatItem[];
  lastReceivedSeq: number | undefined;
  olderMessages: OlderMessages;
}

export function MessageList({
  conversation,
  items,
  lastReceivedSeq,
  olderMessages,
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  // Looked up on each render, so that a message that has just been delivered offers no Delete.
  const selectedItem =
    selectedKey !== null && items.findLast((item) => getItemKey(item) === selectedKey);
  const selectItem = (item: ChatItem): void => setSelectedKey(getItemKey(item));
  const lastItem = items.at(-1);
  const lastText = useMessageText(lastItem);
  const { listRef, isAtEnd, handleScroll, scrollToEnd } = useChatScroll(lastItem);
  const otherName = conversation.other?.displayName ?? t('common.deletedUser');

  useReadReceipt(conversation.id, isAtEnd ? lastReceivedSeq : undefined);
  useAnnouncement(lastItem?.status === 'received' ? `${otherName}: ${lastText}` : undefined);

  const header = (
    <View style={styles.header}>
      <ErrorBanner error={olderMessages.error} />
      {olderMessages.exist ? (
        <Button
          variant="text"
          label={t('chat.olderMessages')}
          loading={olderMessages.isLoading}
          requiresConnection
          onPress={olderMessages.load}
        />
      ) : (
        <ViewRouteButton conversation={conversation} />
      )}
    </View>
  );

  return (
    // The keyboard shrinks the list from below, which would hide the latest messages.
    <View testID="message-list" style={styles.container} onLayout={() => isAtEnd && scrollToEnd()}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        CellRendererComponent={ListCell}
        renderItem={({ item, index }) => (
          <MessageRow
            item={item}
            previousItem={items[index - 1]}
            isLast={item === lastItem}
            otherName={otherName}
            today={today}
            onSelect={selectItem}
          />
        )}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={CONTENT_POSITION}
        onStartReached={olderMessages.load}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        scrollEventThrottle={16}
      />
      {!isAtEnd && (
        <View style={styles.scrollButton}>
          <IconButton
            icon="chevron-down"
            variant="tinted"
            label={t('chat.scrollToLatest')}
            badgeCount={getUnreadCount(conversation)}
            onPress={scrollToEnd}
          />
        </View>
      )}
      {selectedItem && (
        <MessageActionsSheet
          item={selectedItem}
          other={conversation.other}
          onClose={() => setSelectedKey(null)}
        />
      )}
    </View>
  );
}
