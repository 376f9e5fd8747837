import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { Route } from '@tuleruta/contract/schemas/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Badge } from '@/components/shared/badge';
import { Card } from '@/components/shared/card';
import { Column, Row } from '@/components/shared/layout';
import { useFormatters } from '@/hooks/use-formatters';
import { capitalizeFirstLetter } from '@/utils/capitalize-first-letter';

interface SeatsByDayCardProps {
  route: Route;
  acceptedRequests: SeatRequest[];
}

export function SeatsByDayCard({ route, acceptedRequests }: SeatsByDayCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  return (
    <Card testID="seats-by-day">
      <AppText role="heading" variant="section">
        {t('routeRiders.seats.title')}
      </AppText>
      {route.days.map((day) => {
        const count = route.seatsLeft[day] ?? 0;
        const names = acceptedRequests
          .filter((request) => request.days.includes(day))
          .map((request) => request.rider?.displayName);
        return (
          <Column key={day}>
            <Row wrap spaceBetween>
              <AppText variant="row">{capitalizeFirstLetter(formatWeekday(day, 'long'))}</AppText>
              <Badge
                icon={count > 0 ? 'person-add' : 'people'}
                tone={count > 0 ? 'positive' : 'neutral'}
                label={t('schedule.seatsLeft', { count })}
              />
            </Row>
            <AppText color="muted">{names.join(', ') || t('routeRiders.seats.nobody')}</AppText>
          </Column>
        );
      })}
    </Card>
  );
}
