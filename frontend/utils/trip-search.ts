// A rider's search as the form holds it, and its conversions to and from the API's shapes.

import { fromMinutes, toMinutes, WEEKDAYS } from '@tuleruta/contract/calendar';
import { place } from '@tuleruta/contract/schemas/places';
import type { Route } from '@tuleruta/contract/schemas/routes';
import {
  searchQuery,
  type Alert,
  type NewAlert,
  type SearchQuery,
} from '@tuleruta/contract/schemas/search';
import { toTripEnds } from '@tuleruta/contract/trip';
import * as z from 'zod';
import { getDestination, getOrigin } from './map-overlays';

const searchPlace = z.object(
  place.pick({ label: true, lat: true, lng: true, kind: true }).shape,
  'REQUIRED',
);

export const tripSearch = searchQuery
  .pick({ days: true, earliest: true, latest: true })
  .extend({ origin: searchPlace, destination: searchPlace });

export type TripSearch = z.infer<typeof tripSearch>;
export type TimeWindow = Pick<TripSearch, 'days' | 'earliest' | 'latest'>;

export const DEFAULT_WINDOW: TimeWindow = {
  days: [1, 2, 3, 4, 5],
  earliest: '05:00',
  latest: '09:00',
};

const ADJUSTED_WINDOW_MINUTES = 120;

export const toSearchQuery = ({
  origin,
  destination,
  days,
  earliest,
  latest,
}: TripSearch): SearchQuery => ({
  ...toTripEnds(origin, destination),
  days,
  earliest,
  latest,
});

export const toNewAlert = (search: TripSearch): NewAlert => ({
  ...toSearchQuery(search),
  originLabel: search.origin.label,
  destLabel: search.destination.label,
});

/** An alert does not record the kind of its places, so both are treated as private addresses. */
export const toTripSearch = (alert: Alert, fallbackLabel: string): TripSearch => ({
  origin: { ...getOrigin(alert), label: alert.originLabel ?? fallbackLabel, kind: 'address' },
  destination: {
    ...getDestination(alert),
    label: alert.destLabel ?? fallbackLabel,
    kind: 'address',
  },
  days: alert.days,
  earliest: alert.earliest,
  latest: alert.latest,
});

/** The query parameters that prefill the route editor. */
export function toEditorParams(search: TripSearch): Record<string, string | number> {
  const { days, earliest, latest, ...trip } = toNewAlert(search);
  return {
    ...trip,
    originKind: search.origin.kind,
    destKind: search.destination.kind,
    days: days.join(','),
    departTime: earliest,
  };
}

export const isSameQuery = (first: SearchQuery, second: SearchQuery): boolean =>
  searchQuery.keyof().options.every((field) => String(first[field]) === String(second[field]));

export const passesMidnight = ({ earliest, latest }: Omit<TimeWindow, 'days'>): boolean =>
  latest < earliest;

/** Keeps `latest` unless `newEarliest` passes it, which would make a window of most of a day. */
export function getAdjustedLatest(times: Omit<TimeWindow, 'days'>, newEarliest: string): string {
  if (passesMidnight(times) || newEarliest <= times.latest) return times.latest;
  return fromMinutes(toMinutes(newEarliest) + ADJUSTED_WINDOW_MINUTES);
}

/** The days of `route` that a window asks for. After midnight, a window belongs to the next weekday. */
export function getMatchingDays(
  route: Pick<Route, 'days' | 'departTime'>,
  timeWindow: TimeWindow,
): number[] {
  const dayOffset = passesMidnight(timeWindow) && route.departTime <= timeWindow.latest ? 1 : 0;
  const searchedDays = timeWindow.days.map((day) => (day + dayOffset) % WEEKDAYS.length);
  return route.days.filter((day) => searchedDays.includes(day));
}
