// Writes iCalendar: one weekly event a route. It sets no alarm, because a calendar that refreshes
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

interface Reader {
  userId: string;
  language: Language;
  now: Date;
  weekUrl: string;
}

function weeklyEvent(first: Ride, rides: Ride[], reader: Reader): ICalEventData {
  const { date, time, place } = getMeeting(first);
  const weekdays = new Set(rides.map((ride) => getWeekday(getMeeting(ride).date)));
  const leftOut = rides.filter((ride) => ride.skipped).map((ride) => getMeeting(ride).date);
  // A series that began in the hour that spring's clock change drops would run an hour late for good.
  const startDate =
    toStocktonDateTime(date, time).toFormat('HH:mm') === time ? date : addDays(date, -7);
  if (startDate !== date) leftOut.unshift(startDate);

  const start = toStocktonDateTime(startDate, time);
  return {
    id: `${first.routeId}-${reader.userId}@tuleruta`,
    stamp: reader.now,
    timezone: TIME_ZONE,
    start,
    end: start.plus({ minutes: EVENT_MINUTES }),
    repeating: {
      freq: ICalEventRepeatingFreq.WEEKLY,
      byDay: ICAL_WEEKDAYS.filter((_, day) => weekdays.has(day)),
      ...(leftOut.length > 0 && { exclude: leftOut.map((day) => toStocktonDateTime(day, time)) }),
    },
    location: place,
    url: reader.weekUrl,
    ...describeRide(first, reader.language),
  };
}

/** Takes each route's rides, in date order and as far ahead as a date can be skipped. */
export function writeFeed(ridesByRoute: Ride[][], reader: Reader): string {
  return new ICalCalendar({
    name: 'TuleRuta',
    prodId: { company: 'TuleRuta', product: 'Rides', language: reader.language },
    ttl: REFRESH_SECONDS,
    timezone: { name: null, generator: getVtimezoneComponent },
    events: ridesByRoute.flatMap((rides) => (rides[0] ? weeklyEvent(rides[0], rides, reader) : [])),
  }).toString();
}
