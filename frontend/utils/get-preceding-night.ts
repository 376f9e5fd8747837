import { WEEKDAYS } from '@tuleruta/contract/calendar';

const EARLIEST_MORNING_TIME = '03:00';

/** The weekday before `day` if `departTime` is shortly after midnight, otherwise undefined. */
export const getPrecedingNight = (day: number, departTime: string): number | undefined =>
  departTime < EARLIEST_MORNING_TIME ? WEEKDAYS.at(day - 1) : undefined;
