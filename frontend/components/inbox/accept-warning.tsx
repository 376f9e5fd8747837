import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { useFormatters } from '@/hooks/use-formatters';
import { getFullDays } from '@/utils/seat-availability';

/** Says why accepting `request` would be refused. Renders nothing if it would succeed. */
export function AcceptWarning({ request }: { request: SeatRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { route, days } = request;
  const isPaused = route.status === 'paused';
  const fullDays = getFullDays(route, days);
  if (!isPaused && fullDays.length === 0) return null;

  const fullDaysMessage = t(
    fullDays.length < days.length ? 'inbox.someDaysFull' : 'inbox.allDaysFull',
    { days: fullDays.map((day) => formatWeekday(day, 'long')).join(', ') },
  );
  return (
    <Banner
      tone="warning"
      icon={isPaused ? 'pause-circle-outline' : 'people-outline'}
      message={isPaused ? t('inbox.routePaused') : fullDaysMessage}
    >
      <Button
        compact
        variant="outlined"
        label={t('routeDetail.edit')}
        requiresConnection
        onPress={() => router.navigate(`/route/${route.id}/edit`)}
      />
    </Banner>
  );
}
