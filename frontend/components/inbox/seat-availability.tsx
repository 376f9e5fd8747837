import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SeatsByDay } from '@/components/route-detail/seats-by-day';
import { Banner } from '@/components/shared/banner';
import { useFormatters } from '@/hooks/use-formatters';
import { getFullDays } from '@/utils/seat-availability';

/** The seats left on the days of a pending request, and what would prevent accepting it. */
export function SeatAvailability({ request }: { request: SeatRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatDays } = useFormatters();
  const { route, days } = request;
  const fullDays = getFullDays(route, days);
  return (
    <>
      <SeatsByDay route={{ ...route, days }} />
      {route.status === 'paused' && (
        <Banner tone="warning" icon="pause-circle-outline" message={t('inbox.routePaused')} />
      )}
      {fullDays.length > 0 && (
        <Banner
          tone="warning"
          icon="people-outline"
          message={t(fullDays.length < days.length ? 'inbox.someDaysFull' : 'inbox.allDaysFull', {
            days: formatDays(fullDays),
          })}
        />
      )}
    </>
  );
}
