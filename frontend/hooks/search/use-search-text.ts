import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/use-formatters';
import { capitalizeFirstLetter } from '@/utils/capitalize-first-letter';
import { shortenPlaceLabel } from '@/utils/shorten-place-label';
import type { TimeWindow, TripSearch } from '@/utils/trip-search';

interface SearchText {
  origin: string;
  destination: string;
  timeWindow: string;
  /** The whole search, for screen readers. */
  sentence: string;
}

export function useTimeWindowText({ days, earliest, latest }: TimeWindow): string {
  const { t } = useTranslation();
  const { formatDays, formatTime } = useFormatters();
  return t('search.timeWindow', {
    days: capitalizeFirstLetter(formatDays(days)),
    earliest: formatTime(earliest),
    latest: formatTime(latest),
  });
}

export function useSearchText(search: TripSearch): SearchText {
  const { t } = useTranslation();
  const timeWindow = useTimeWindowText(search);
  const origin = shortenPlaceLabel(search.origin.label);
  const destination = shortenPlaceLabel(search.destination.label);
  const sentence = `${t('common.trip', { origin, destination })}, ${timeWindow}`;
  return { origin, destination, timeWindow, sentence };
}
