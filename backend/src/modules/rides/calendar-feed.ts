// Serializes one weekly event for each route. It sets no alarm, because a calendar that refreshes
// once a day would ring for a ride that was cancelled an hour ago.

import { getVtimezoneComponent } from '@touch4it/ical-timezones';
import { addDays, TIME_ZONE, getWeekday } from '@tuleruta/contract/calendar';
import type { Language } from '@tuleruta/contract/language';
import { getMeeting } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import {
  ICalCalendar,
  ICalEventRepeatingFreq,
  ICalWeekday,
  type ICalEventData,
} from 'ical-generator';
import { describeRide } from './calendar-wording';
import { toStocktonDateTime } from './ride-rules';

const EVENT_MINUTES = 30;
const REFRESH_SECONDS = 3600;
const { SU, MO, TU, WE, TH, FR, SA } = ICalWeekday;
const ICAL_WEEKDAYS = [SU, MO, TU, WE, TH, FR, SA];

interface FeedOptions {
  userId: string;
  language: Language;
  now: Date;
  weekUrl: string;
}

function toWeeklyEvent(first: Ride, rides: Ride[], options: FeedOptions): ICalEventData {
  const { date, time, place } = getMeeting(first);
  const weekdays = new Set(rides.map((ride) => getWeekday(getMeeting(ride).date)));
  const excludedDates = rides.filter((ride) => ride.skipped).map((ride) => getMeeting(ride).date);
  // A DTSTART in the hour that daylight time skips would shift every occurrence by an hour.
  const startDate =
    toStocktonDateTime(date, time).toFormat('HH:mm') === time ? date : addDays(date, -7);
  if (startDate !== date) excludedDates.unshift(startDate);

  const start = toStocktonDateTime(startDate, time);
  return {
    id: `${first.routeId}-${options.userId}@tuleruta`,
    stamp: options.now,
    timezone: TIME_ZONE,
    start,
    end: start.plus({ minutes: EVENT_MINUTES }),
    repeating: {
      freq: ICalEventRepeatingFreq.WEEKLY,
      byDay: ICAL_WEEKDAYS.filter((_, day) => weekdays.has(day)),
      ...(excludedDates.length > 0 && {
        exclude: excludedDates.map((day) => toStocktonDateTime(day, time)),
      }),
    },
    location: place,
    url: options.weekUrl,
    ...describeRide(first, options.language),
  };
}

/** Each list in `ridesByRoute` must be in date order and cover SKIP_AHEAD_DAYS. */
export function serializeFeed(ridesByRoute: Ride[][], options: FeedOptions): string {
  return new ICalCalendar({
    name: 'TuleRuta',
    prodId: { company: 'TuleRuta', product: 'Rides', language: options.language },
    ttl: REFRESH_SECONDS,
    timezone: { name: null, generator: getVtimezoneComponent },
    events: ridesByRoute.flatMap((rides) =>
      rides[0] ? toWeeklyEvent(rides[0], rides, options) : [],
    ),
  }).toString();
}
