import { returnsNextDay } from '@tuleruta/contract/calendar';
import type { Route } from '@tuleruta/contract/schemas/routes';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/use-formatters';
import { capitalizeFirstLetter } from '@/utils/capitalize-first-letter';

export type Schedule = Pick<Route, 'days' | 'departTime' | 'returnTime'>;

interface ScheduleText {
  days: string;
  departTime: string;
  /** Null for a one-way route. */
  returnTime: string | null;
  /** "Leaves 7:30 AM" */
  departure: string;
  /** "Returns 4:00 PM" or "One way" */
  returnTrip: string;
}

export function useScheduleText(schedule: Schedule): ScheduleText {
  const { t } = useTranslation();
  const { formatDays, formatTime } = useFormatters();

  function formatReturnTime(time: string): string {
    return returnsNextDay(schedule.departTime, time)
      ? t('schedule.nextDay', { time: formatTime(time) })
      : formatTime(time);
  }

  const departTime = formatTime(schedule.departTime);
  const returnTime = schedule.returnTime && formatReturnTime(schedule.returnTime);
  return {
    days: capitalizeFirstLetter(formatDays(schedule.days)),
    departTime,
    returnTime,
    departure: t('schedule.leaves', { time: departTime }),
    returnTrip: returnTime ? t('schedule.returns', { time: returnTime }) : t('schedule.oneWay'),
  };
}
