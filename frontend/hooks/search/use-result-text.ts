import type { FoundRoute } from '@tuleruta/contract/schemas/routes';
import { useTranslation } from 'react-i18next';
import { useScheduleText } from '@/hooks/routes/use-schedule-text';
import { useFormatters } from '@/hooks/use-formatters';
import { formatMiles } from '@/utils/format-miles';
import { getAvailableDays, getFullDays, getSeatsLeft } from '@/utils/seat-availability';

const SAME_PLACE_RADIUS_KM = 0.1;

interface ResultText {
  seats: string;
  distance: string;
  /** The whole card, for screen readers. */
  sentence: string;
}

/** `matchingDays` must include a day with a free seat, as those of a search result do. */
export function useResultText(route: FoundRoute, matchingDays: number[]): ResultText {
  const { t } = useTranslation();
  const { formatDays, formatPrice, formatWeekday } = useFormatters();
  const schedule = useScheduleText(route);

  const seatCounts = getAvailableDays(route, matchingDays).map((day) => getSeatsLeft(route, day));
  const min = Math.min(...seatCounts);
  const max = Math.max(...seatCounts);
  const freeSeats =
    min === max
      ? t('schedule.seatsLeft', { count: max })
      : t('search.result.seatRange', { min, max });
  const fullDays = getFullDays(route, matchingDays);
  const seats =
    fullDays.length > 0
      ? t('search.result.withFullDays', { seats: freeSeats, days: formatDays(fullDays) })
      : freeSeats;

  const describeDistance = (end: 'origin' | 'destination', distanceKm: number): string =>
    distanceKm < SAME_PLACE_RADIUS_KM
      ? t(`search.result.${end}.same`)
      : t(`search.result.${end}.distance`, { miles: formatMiles(distanceKm) });
  const distance = [
    describeDistance('origin', route.originDistanceKm),
    describeDistance('destination', route.destDistanceKm),
  ].join(' · ');

  const clauses = [
    t('common.trip', { origin: route.originLabel, destination: route.destLabel }),
    t('search.result.driver', { name: route.driver?.displayName }),
    route.driver?.isPro && 'Pro',
    ...route.days.map((day) => formatWeekday(day, 'long')),
    schedule.departure,
    schedule.returnTrip,
    seats,
    `${formatPrice(route.pricePerSeat)} ${t('common.cashToDriver')}`,
    distance,
    route.myRequest &&
      t('search.result.ownRequest', { status: t(`requests.status.${route.myRequest.status}`) }),
  ];
  return { seats, distance, sentence: clauses.filter(Boolean).join(', ') };
}
