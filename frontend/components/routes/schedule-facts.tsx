import type { PropsWithChildren, ReactNode } from 'react';
import { Fact } from '@/components/shared/fact';
import { Row } from '@/components/shared/layout';
import { useScheduleText, type Schedule } from '@/hooks/routes/use-schedule-text';
import { useStyles } from './styles/schedule-facts.styles';

interface ScheduleFactsProps extends PropsWithChildren {
  route: Schedule;
  /** Shown instead of the route's days, such as the days of one request. */
  days?: number[];
}

/** Days, departure and return. `children` are further facts. */
export function ScheduleFacts({ route, days, children }: ScheduleFactsProps): ReactNode {
  const styles = useStyles();
  const schedule = useScheduleText({ ...route, days: days ?? route.days });
  return (
    <Row wrap style={styles.facts}>
      <Fact icon="time-outline" text={schedule.departure} />
      <Fact
        icon={route.returnTime ? 'return-down-back' : 'arrow-forward'}
        text={schedule.returnTrip}
      />
      <Fact icon="calendar-outline" text={schedule.days} />
      {children}
    </Row>
  );
}
