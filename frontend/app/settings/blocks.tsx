import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockCard } from '@/components/safety/block-card';
import { EmptyState } from '@/components/shared/empty-state';
import { PagedList } from '@/components/shared/paged-list';
import { Screen } from '@/components/shared/screen';
import { TopBar } from '@/components/shared/top-bar';
import { blocksQuery } from '@/services/api/safety';

export default function BlocksScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useInfiniteQuery(blocksQuery);
  return (
    <Screen>
      <TopBar title={t('safety.blocks.title')} />
      <PagedList
        query={query}
        items={query.data}
        getKey={(block) => block.userId}
        renderItem={(block) => <BlockCard key={block.userId} block={block} />}
        empty={
          <EmptyState
            subject="chat"
            title={t('safety.blocks.empty.title')}
            message={t('safety.blocks.empty.body')}
          />
        }
      />
    </Screen>
  );
}
