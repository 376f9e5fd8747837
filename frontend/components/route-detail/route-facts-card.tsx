import type { Route } from '@tuleruta/contract/schemas/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AfterMidnightHint } from '@/components/routes/after-midnight-hint';
import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import type { IconName } from '@/components/shared/icon';
import { IconTile } from '@/components/shared/icon-tile';
import { Column, Divider, Row } from '@/components/shared/layout';
import { ScreenTitle } from '@/components/shared/screen-title';
import { TripLine } from '@/components/shared/trip-line';
import { useScheduleText } from '@/hooks/routes/use-schedule-text';
import { useFormatters } from '@/hooks/use-formatters';
import { capitalizeFirstLetter } from '@/utils/capitalize-first-letter';
import { formatMiles } from '@/utils/format-miles';
import { SeatsByDay } from './seats-by-day';
import { useStyles } from './styles/route-facts-card.styles';

export function RouteFactsCard({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPrice } = useFormatters();
  const schedule = useScheduleText(route);
  return (
    <Card>
      <ScreenTitle
        aria-label={t('common.trip', { origin: route.originLabel, destination: route.destLabel })}
      >
        <TripLine trip={route} />
      </ScreenTitle>
      <Divider />
      <Row wrap gap="md" style={styles.grid}>
        <FactCell
          icon="time-outline"
          label={t('routeDetail.departure')}
          value={schedule.departTime}
        />
        <FactCell
          icon="return-down-back"
          label={t('routeDetail.return')}
          value={schedule.returnTime ?? t('schedule.oneWay')}
        />
        <FactCell
          icon="cash-outline"
          label={capitalizeFirstLetter(t('common.cashToDriver'))}
          value={t('routeDetail.pricePerDay', { price: formatPrice(route.pricePerSeat) })}
        />
        <FactCell
          icon="locate-outline"
          label={t('routeDetail.pickupArea')}
          value={t('routeDetail.pickupRadius', { miles: formatMiles(route.pickupRadiusKm) })}
        />
      </Row>
      <Divider />
      <SeatsByDay route={route} />
      <AfterMidnightHint days={route.days} departTime={route.departTime} />
    </Card>
  );
}

function FactCell({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <Row accessible style={styles.cell}>
      <IconTile icon={icon} size={36} />
      <Column grow>
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <AppText variant="row">{value}</AppText>
      </Column>
    </Row>
  );
}
