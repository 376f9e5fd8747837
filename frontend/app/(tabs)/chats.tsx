import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationCard } from '@/components/chat/conversation-card';
import { NoConversations } from '@/components/chat/no-conversations';
import { PagedList } from '@/components/shared/paged-list';
import { Screen } from '@/components/shared/screen';
import { TabHero } from '@/components/tabs/tab-hero';
import { useToday } from '@/hooks/use-now';
import { conversationsQuery } from '@/services/api/chat';

export default function ChatsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const query = useInfiniteQuery(conversationsQuery);
  return (
    <Screen>
      <PagedList
        hero={<TabHero title={t('chat.title')} />}
        query={query}
        items={query.data}
        getKey={({ id }) => id}
        renderItem={(conversation) => (
          <ConversationCard conversation={conversation} today={today} />
        )}
        empty={<NoConversations />}
      />
    </Screen>
  );
}
