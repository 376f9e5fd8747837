import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CompletionRow } from '@/components/history/completion-row';
import { TotalsCard } from '@/components/history/totals-card';
import { Button } from '@/components/shared/button';
import { EmptyState } from '@/components/shared/empty-state';
import { PagedList } from '@/components/shared/paged-list';
import { Screen } from '@/components/shared/screen';
import { TopBar } from '@/components/shared/top-bar';
import { completionsQuery } from '@/services/api/rides';

export default function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useInfiniteQuery(completionsQuery);
  const rows = query.data?.map((completion, index, completions) => ({
    completion,
    isFirstOfDate: completion.date !== completions[index - 1]?.date,
  }));

  return (
    <Screen>
      <TopBar title={t('history.title')} />
      <PagedList
        query={query}
        items={rows}
        getKey={({ completion }) => completion.id}
        header={<TotalsCard />}
        renderItem={(row) => <CompletionRow {...row} />}
        empty={
          <EmptyState
            subject="calendar"
            title={t('history.empty.title')}
            message={t('history.empty.body')}
          >
            <Button
              variant="outlined"
              label={t('week.title')}
              onPress={() => router.dismissTo('/week')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
