import { getAttendingSeats, getMeeting } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import { useTranslation } from 'react-i18next';
import { useScheduleText } from '@/hooks/routes/use-schedule-text';
import { useFormatters } from '@/hooks/use-formatters';
import { toSchedule } from '@/utils/rides';
import { useRideFormatters } from './use-ride-formatters';

/** A ride's details as plain text. A driver's omits the riders' pickups, which are private. */
export function useRideShareText(ride: Ride): string {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { formatCar } = useRideFormatters();
  const { returnTrip } = useScheduleText(toSchedule(ride));
  const { date, time, place } = getMeeting(ride);
  const names = getAttendingSeats(ride)
    .map((seat) => seat.rider.displayName)
    .join(', ');

  const lines = [
    t('week.share.heading', { date: formatDate(date, 'long'), time: formatTime(time) }),
    t('common.trip', { origin: place, destination: ride.destLabel }),
    returnTrip,
    t('week.share.driver', { name: ride.driver.displayName }),
    ride.car && t('week.share.car', { car: formatCar(ride.car) }),
    ride.role === 'driver' && t('week.share.riders', { names }),
  ];
  return lines.filter(Boolean).join('\n');
}
