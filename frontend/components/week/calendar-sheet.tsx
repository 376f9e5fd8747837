import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { ErrorBanner } from '@/components/shared/banner';
import { BottomSheet } from '@/components/shared/bottom-sheet';
import { Button } from '@/components/shared/button';
import { useApiMutation } from '@/hooks/use-api-mutation';
import { calendarFeedQuery } from '@/services/api/rides';
import { queryClient } from '@/services/query-client';
import { CalendarLinkPanel } from './calendar-link-panel';

export function CalendarSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(calendarFeedQuery);
  const createMutation = useApiMutation('POST /api/rides/calendar', {
    onSuccess: (feed) => queryClient.setQueryData(calendarFeedQuery.queryKey, feed),
    invalidates: ['rides'],
  });
  const url = query.data?.url;

  return (
    <BottomSheet title={t('week.calendar.title')} onClose={onClose}>
      <AppText color="muted">{t('week.calendar.message')}</AppText>
      <ErrorBanner error={createMutation.error} />
      {url ? (
        <CalendarLinkPanel url={url} />
      ) : (
        <Button
          icon="link"
          label={t('week.calendar.create')}
          loading={createMutation.isPending || query.isLoading}
          requiresConnection
          onPress={() => createMutation.mutate({})}
        />
      )}
    </BottomSheet>
  );
}
