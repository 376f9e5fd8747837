import type { Conversation } from '@tuleruta/contract/schemas/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/shared/empty-state';
import { QueryFallback } from '@/components/shared/query-fallback';
import { ScrollPage } from '@/components/shared/scroll-page';
import { useChatMessages } from '@/hooks/chat/use-chat-messages';
import { MessageList } from './message-list';
import { MissingMessagesBanner } from './missing-messages-banner';
import { ViewRouteButton } from './view-route-button';

/** A conversation's messages, or its loading, error or empty state. */
export function ChatMessages({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { historyQuery, items, ...listProps } = useChatMessages(conversation);

  if (items?.length) {
    return (
      <>
        <MissingMessagesBanner query={historyQuery} />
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
