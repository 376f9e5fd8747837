import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InactiveRouteBadge } from '@/components/requests/inactive-route-badge';
import { RequestStatusBadge } from '@/components/requests/request-status-badge';
import { AppText } from '@/components/shared/app-text';
import { Badge } from '@/components/shared/badge';
import { Column, Row } from '@/components/shared/layout';
import { useScheduleText } from '@/hooks/routes/use-schedule-text';
import { formatShortTrip } from '@/utils/format-short-trip';
import { getSeatsLeft } from '@/utils/seat-availability';

/** The seats left on the fullest of the requested days. `AcceptWarning` names any full day instead. */
function SeatsLeftBadge({ request }: { request: SeatRequest }): ReactNode {
  const { t } = useTranslation();
  const count = Math.min(...request.days.map((day) => getSeatsLeft(request.route, day)));
  if (count === 0) return null;
  return <Badge icon="people-outline" tone="positive" label={t('schedule.seatsLeft', { count })} />;
}

/** The requested days and their route. */
export function RequestSummary({ request }: { request: SeatRequest }): ReactNode {
  const { days, departTime } = useScheduleText({ ...request.route, days: request.days });
  return (
    <Column gap="xs">
      <Row wrap spaceBetween>
        <AppText variant="section">
          {days} · {departTime}
        </AppText>
        {request.status === 'pending' ? (
          <SeatsLeftBadge request={request} />
        ) : (
          <>
            <RequestStatusBadge status={request.status} />
            <InactiveRouteBadge route={request.route} />
          </>
        )}
      </Row>
      <AppText color="muted">{formatShortTrip(request.route)}</AppText>
    </Column>
  );
}
