import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/button';
import { EmptyState } from '@/components/shared/empty-state';
import { invalidateTopics } from '@/services/api/invalidation';
import { openTabInRole } from '@/services/navigation';

function openSearch(): void {
  // The cached results may still list the missing route.
  void invalidateTopics(['routes']);
  openTabInRole('/', 'rider');
}

export function MissingRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      subject="routes"
      title={t('routeDetail.missing.title')}
      message={t('routeDetail.missing.body')}
    >
      <Button icon="search" label={t('routeDetail.missing.action')} onPress={openSearch} />
    </EmptyState>
  );
}
