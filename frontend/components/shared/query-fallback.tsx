import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Skeleton } from './skeleton';

interface QueryFallbackProps {
  query: { error: unknown; refetch: () => unknown };
}

/** What to render while a query has no data: its offline, error or loading state. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const errorMessage = useErrorMessage(query.error);

  if (!isOnline) {
    return (
      <EmptyState
        subject="offline"
        title={t('common.offline.title')}
        message={t('common.offline.body')}
      />
    );
  }
  if (!errorMessage) return <Skeleton />;
  return (
    <EmptyState subject="error" title={t('common.loadFailed')} message={errorMessage}>
      <Button variant="outlined" icon="refresh" label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}
