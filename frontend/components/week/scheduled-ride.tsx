import { returnsNextDay } from '@tuleruta/contract/calendar';
import { isCompleted, getMeeting } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CancellationBanner } from '@/components/rides/cancellation-banner';
import { CompletionShortcuts } from '@/components/rides/completion-shortcuts';
import { DriverRow } from '@/components/rides/driver-row';
import { RideFacts } from '@/components/rides/ride-facts';
import { AppText } from '@/components/shared/app-text';
import { Badge } from '@/components/shared/badge';
import { Card } from '@/components/shared/card';
import { Fact } from '@/components/shared/fact';
import { Column, Divider, Row } from '@/components/shared/layout';
import { TripLine } from '@/components/shared/trip-line';
import { useRideFormatters } from '@/hooks/rides/use-ride-formatters';
import { useScheduleText } from '@/hooks/routes/use-schedule-text';
import { useFormatters } from '@/hooks/use-formatters';
import { isSharedRide, isUnseenCancellation, toSchedule } from '@/utils/rides';
import { RideActions } from './ride-actions';
import { SeatRows } from './seat-rows';
import { useStyles } from './styles/scheduled-ride.styles';

const STATUS_BADGES = {
  rider: { icon: 'person', tone: 'positive' },
  driver: { icon: 'car', tone: 'positive' },
  completed: { icon: 'checkmark-circle', tone: 'positive' },
  ownSkip: { icon: 'close-circle', tone: 'error' },
  driverSkip: { icon: 'warning', tone: 'error' },
} as const;

function getRideStatus(ride: Ride): keyof typeof STATUS_BADGES {
  if (ride.role === 'rider' && ride.skippedBy === 'driver') return 'driverSkip';
  if (ride.skipped) return 'ownSkip';
  return isCompleted(ride) ? 'completed' : ride.role;
}

interface ScheduledRideProps {
  ride: Ride;
  today: string;
  onSkip: () => void;
}

export function ScheduledRide({ ride, today, onSkip }: ScheduledRideProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { formatRelativeDate } = useRideFormatters();
  const { returnTrip } = useScheduleText(toSchedule(ride));
  const meeting = getMeeting(ride);
  const status = getRideStatus(ride);
  const listedDate = ride.date < today ? today : ride.date;
  // Last night's shift is listed under today, where "next day" would read as tomorrow.
  const returnText =
    ride.date < today && ride.returnTime && returnsNextDay(ride.departTime, ride.returnTime)
      ? t('schedule.returnsToday', { time: formatTime(ride.returnTime) })
      : returnTrip;

  return (
    <Card testID="scheduled-ride">
      <Row wrap spaceBetween>
        <AppText
          variant="title"
          color={ride.skipped ? 'muted' : 'text'}
          style={ride.skipped && styles.skippedTime}
        >
          {meeting.date !== listedDate && `${formatRelativeDate(meeting.date)} · `}
          {formatTime(meeting.time)}
        </AppText>
        <Badge label={t(`week.status.${status}`)} {...STATUS_BADGES[status]} />
      </Row>
      <Column gap="sm">
        <TripLine trip={{ originLabel: meeting.place, destLabel: ride.destLabel }} />
        {!ride.skipped && <Fact gap="sm" icon="return-down-back" text={returnText} />}
        {isSharedRide(ride) && <RideFacts ride={ride} />}
      </Column>
      <Divider />
      {ride.role === 'rider' ? <DriverRow ride={ride} /> : <SeatRows ride={ride} />}
      {isUnseenCancellation(ride) && <CancellationBanner firstRide={ride} dates={[ride.date]} />}
      <CompletionShortcuts rides={[ride]} today={today} />
      <RideActions ride={ride} today={today} onSkip={onSkip} />
    </Card>
  );
}
