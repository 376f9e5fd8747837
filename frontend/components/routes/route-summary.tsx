import type { Route } from '@tuleruta/contract/schemas/routes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/app-text';
import { Column, Row } from '@/components/shared/layout';
import { TripLine } from '@/components/shared/trip-line';
import { useScheduleText } from '@/hooks/routes/use-schedule-text';
import { PricePill } from './price-pill';
import { useStyles } from './styles/route-summary.styles';

interface RouteSummaryProps {
  route: Route;
  /** Shown instead of the route's days, such as the days of one request. */
  days?: number[];
}

/** The top of a route's card: when it runs, its price, and both ends. */
export function RouteSummary({ route, days }: RouteSummaryProps): ReactNode {
  const styles = useStyles();
  const schedule = useScheduleText({ ...route, days: days ?? route.days });
  return (
    <Column gap="md">
      <Row style={styles.header}>
        <Column grow>
          <AppText variant="title">{schedule.departTime}</AppText>
          <View style={styles.schedule}>
            <AppText variant="label" color="primary">
              {schedule.days}
            </AppText>
            <AppText variant="caption" color="muted">
              {schedule.returnTrip}
            </AppText>
          </View>
        </Column>
        <PricePill price={route.pricePerSeat} />
      </Row>
      <TripLine trip={route} />
    </Column>
  );
}
