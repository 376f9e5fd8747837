import type { Conversation } from '@tuleruta/contract/schemas/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/shared/empty-state';
import { QueryFallback } from '@/components/shared/query-fallback';
import { RetryBanner } from '@/components/shared/retry-banner';
import { ScrollPage } from '@/components/shared/scroll-page';
import { useChatMessages } from '@/hooks/chat/use-chat-messages';
import { MessageList } from './message-list';
import { useStyles } from './styles/chat-messages.styles';
import { ViewRouteButton } from './view-route-button';

/** A conversation's messages, or its loading, error or empty state. */
export function ChatMessages({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { historyQuery, items, ...listProps } = useChatMessages(conversation);

  if (items?.length) {
    return (
      <>
        {historyQuery.isError && (
          <View style={styles.banner}>
            <RetryBanner query={historyQuery} message={t('chat.refreshFailed')} />
          </View>
        )}
        <MessageList conversation={conversation} items={items} {...listProps} />
      </>
    );
  }
  return (
    <ScrollPage>
      {!items && <QueryFallback query={historyQuery} />}
      {items && conversation.readOnly && (
        <EmptyState subject="chat" title={t('chat.list.noMessages')} />
      )}
      {items && !conversation.readOnly && (
        <EmptyState subject="chat" title={t('chat.emptyTitle')} message={t('chat.emptyBody')}>
          <ViewRouteButton conversation={conversation} />
        </EmptyState>
      )}
    </ScrollPage>
  );
}
