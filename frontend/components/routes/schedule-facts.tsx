import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Fact } from '@/components/shared/fact';
import { useScheduleText, type Schedule } from '@/hooks/routes/use-schedule-text';
import { useStyles } from './styles/schedule-facts.styles';

interface ScheduleFactsProps {
  route: Schedule;
  /** Shown instead of the route's days, such as the days of one request. */
  days?: number[];
}

/** Days, departure and return. */
export function ScheduleFacts({ route, days }: ScheduleFactsProps): ReactNode {
  const styles = useStyles();
  const schedule = useScheduleText({ ...route, days: days ?? route.days });
  return (
    <View style={styles.facts}>
      <Fact icon="time-outline" text={schedule.departure} />
      <Fact
        icon={route.returnTime ? 'return-down-back' : 'arrow-forward'}
        text={schedule.returnTrip}
      />
      <Fact icon="calendar-outline" text={schedule.days} />
    </View>
  );
}
