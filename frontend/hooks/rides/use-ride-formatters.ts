import { countDaysBetween } from '@tuleruta/contract/calendar';
import { getAttendingSeats } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import type { Car } from '@tuleruta/contract/schemas/users';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-now';
import { capitalizeFirstLetter } from '@/utils/capitalize-first-letter';

interface RideFormatters {
  /** "Yesterday", "Today", "Tomorrow", or the short date. */
  formatRelativeDate(date: string): string;
  formatCar(car: Car): string;
  formatCash(ride: Ride): string;
}

export function useRideFormatters(): RideFormatters {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  const today = useToday();

  return {
    formatRelativeDate(date) {
      const dayOffset = countDaysBetween(today, date);
      if (dayOffset === -1) return t('rides.yesterday');
      if (dayOffset === 0) return t('rides.today');
      if (dayOffset === 1) return t('rides.tomorrow');
      return capitalizeFirstLetter(formatDate(date));
    },
    formatCar({ make, model, color, plate }) {
      const description = `${make} ${model}, ${color}`;
      return plate ? `${description}, ${t('rides.plate', { plate })}` : description;
    },
    formatCash(ride) {
      const total = ride.pricePerSeat * getAttendingSeats(ride).length;
      return total === 0
        ? t('rides.noCharge')
        : t(`rides.cash.${ride.role}`, { price: formatPrice(total) });
    },
  };
}
