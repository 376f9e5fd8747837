import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/banner';
import { useFormatters } from '@/hooks/use-formatters';
import { getFullDays } from '@/utils/seat-availability';

/** Says why accepting `request` would be refused. Renders nothing if it would succeed. */
export function AcceptWarning({ request }: { request: SeatRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { route, days } = request;
  const fullDays = getFullDays(route, days);

  if (route.status === 'paused') {
    return <Banner tone="warning" icon="pause-circle-outline" message={t('inbox.routePaused')} />;
  }
  if (fullDays.length === 0) return null;
  const message = t(fullDays.length < days.length ? 'inbox.someDaysFull' : 'inbox.allDaysFull', {
    days: fullDays.map((day) => formatWeekday(day, 'long')).join(', '),
  });
  return <Banner tone="warning" icon="people-outline" message={message} />;
}
