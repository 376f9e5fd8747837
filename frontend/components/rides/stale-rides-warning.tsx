import type { UseQueryResult } from '@tanstack/react-query';
import { getWallClock } from '@tuleruta/contract/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/banner';
import { Chip } from '@/components/shared/chip';
import { useIsRetryHidden } from '@/contexts/retry-hidden';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsRefreshOverdue } from '@/hooks/use-is-refresh-overdue';
import { refetchFailedQueries } from '@/services/api/invalidation';
import { toServerTime } from '@/services/server-clock';

interface StaleRidesWarningProps {
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'isError' | 'isFetching'>;
}

/** Gives the age of rides that the server has not confirmed, since one may have been cancelled. */
export function StaleRidesWarning({ query }: StaleRidesWarningProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { dataUpdatedAt, isError, isFetching } = query;
  const isOnline = useIsOnline();
  const isOverdue = useIsRefreshOverdue(isFetching);
  const isRetryHidden = useIsRetryHidden();
  if (isOnline && !isError && !isOverdue) return null;

  const { date, time } = getWallClock(toServerTime(dataUpdatedAt));
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      message={t('rides.lastUpdated', { date: formatDate(date), time: formatTime(time) })}
    >
      {isOnline && !isFetching && !isRetryHidden && (
        <Chip label={t('common.retry')} onPress={refetchFailedQueries} />
      )}
    </Banner>
  );
}
