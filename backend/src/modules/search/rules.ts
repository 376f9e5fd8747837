// A search in the form that the database matches, and the ways to widen its time window.

import {
  fromMinutes,
  MINUTES_PER_DAY,
  TIME_STEP_MINUTES,
  toMinutes,
  WEEKDAYS,
} from '@tuleruta/contract/calendar';
import { isInServiceArea } from '@tuleruta/contract/geo';
import type { TripEnds } from '@tuleruta/contract/schemas/routes';
import type { SearchQuery } from '@tuleruta/contract/schemas/search';
import { refuse } from '../../infrastructure/refusal';

export interface Criteria extends TripEnds {
  userId: string;
  /** Bit N is set when weekday N is searched. */
  dayMask: number;
  earliestMinute: number;
  latestMinute: number;
}

export type TimeWindow = Pick<SearchQuery, 'days' | 'earliest' | 'latest'>;

const WIDENING_MARGINS_MINUTES = [15, 30, 60, 120, 240];

export function requireServiceArea({ originLat, originLng, destLat, destLng }: TripEnds): void {
  const points = [
    { lat: originLat, lng: originLng },
    { lat: destLat, lng: destLng },
  ];
  if (!points.every(isInServiceArea)) refuse('OUTSIDE_SERVICE_AREA');
}

const pickTripEnds = ({ originLat, originLng, destLat, destLng }: TripEnds): TripEnds => ({
  originLat,
  originLng,
  destLat,
  destLng,
});

export const toDayMask = (days: number[]): number =>
  days.reduce((mask, day) => mask | (1 << day), 0);

export const toCriteria = (userId: string, query: SearchQuery): Criteria => ({
  ...pickTripEnds(query),
  userId,
  dayMask: toDayMask(query.days),
  earliestMinute: toMinutes(query.earliest),
  latestMinute: toMinutes(query.latest),
});

export const toSearchQuery = (criteria: Criteria): SearchQuery => ({
  ...pickTripEnds(criteria),
  days: WEEKDAYS.filter((day) => criteria.dayMask & (1 << day)),
  earliest: fromMinutes(criteria.earliestMinute),
  latest: fromMinutes(criteria.latestMinute),
});

/** Windows that contain `window`, narrowest first. The last spans a whole day. */
export function listWiderWindows({ days, earliest, latest }: TimeWindow): TimeWindow[] {
  const passesMidnight = latest < earliest;
  const start = toMinutes(earliest);
  const end = toMinutes(latest) + (passesMidnight ? MINUTES_PER_DAY : 0);

  const padded = WIDENING_MARGINS_MINUTES.map((margin) => ({
    from: start - margin,
    to: end + margin,
  }));
  // The form's steps leave a gap in the day, which is closed only if a route departs in it.
  const wholeDays = [MINUTES_PER_DAY - TIME_STEP_MINUTES, MINUTES_PER_DAY - 1].map((length) =>
    passesMidnight ? { from: end - length, to: end } : { from: 0, to: length },
  );

  return [...padded, ...wholeDays]
    .filter(({ from, to }) => from <= start && to >= end && to - from < MINUTES_PER_DAY)
    .map(({ from, to }) => ({
      // A window belongs to the weekday on which it starts.
      days: from < 0 ? days.map((day) => (day + 6) % 7).sort() : days,
      earliest: fromMinutes(from),
      latest: fromMinutes(to),
    }));
}
