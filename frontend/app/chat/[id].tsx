import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatHeader } from '@/components/chat/chat-header';
import { ChatMessages } from '@/components/chat/chat-messages';
import { Composer } from '@/components/chat/composer';
import { Banner } from '@/components/shared/banner';
import { QueryFallbackScreen } from '@/components/shared/query-fallback-screen';
import { Screen } from '@/components/shared/screen';
import { getConversationQuery } from '@/services/api/chat';

export default function ChatScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getConversationQuery(id));
  const conversation = query.data;

  if (!conversation) {
    return <QueryFallbackScreen title={t('chat.title')} query={query} />;
  }

  const footer = conversation.readOnly ? (
    <Banner tone="neutral" icon="lock-closed-outline" message={t('chat.closed')} />
  ) : (
    <Composer conversationId={conversation.id} />
  );
  return (
    <Screen key={conversation.id} footer={footer}>
      <ChatHeader conversation={conversation} />
      <ChatMessages conversation={conversation} />
    </Screen>
  );
}
