// Expands a weekly route and its recurring seats into dated rides. Everything that lists, completes,
// skips, reminds of or exports a ride goes through here.

import {
  listDatesBetween,
  toStocktonDate,
  TIME_ZONE,
  getWeekday,
} from '@tuleruta/contract/calendar';
import { getPickup, isBeforeInstant } from '@tuleruta/contract/rides';
import type { Ride, RideSeat } from '@tuleruta/contract/schemas/rides';
import { DateTime } from 'luxon';
import { LruMap } from 'toad-cache';

/** Both ends included. */
export interface DateRange {
  from: string;
  to: string;
}

interface RecurringSeat extends Pick<
  RideSeat,
  'requestId' | 'conversationId' | 'rider' | 'pickup'
> {
  days: number[];
  acceptedAt: Date;
  /** The route's `departTime` at `acceptedAt`. */
  acceptedDepartTime: string;
}

/** An active route, with its skips, completions and pauses within `range`. */
export interface Schedule {
  trip: Omit<Ride, 'date' | 'role' | 'skipped' | 'skippedBy' | 'seats'>;
  days: number[];
  createdAt: Date;
  seats: RecurringSeat[];
  range: DateRange;
  skips: { date: string; userId: string; seenBy: string[] }[];
  completions: { date: string; riderId: string | null }[];
  pauses: { pausedAt: string; resumedAt: string }[];
}

// Resolving a zone offset is slow, and a reminder sweep converts the same few times for every route.
const dateTimeCache = new LruMap<DateTime>(5000);

export function toStocktonDateTime(date: string, time: string = '00:00'): DateTime {
  const localIso = `${date}T${time}`;
  const dateTime = dateTimeCache.get(localIso) ?? DateTime.fromISO(localIso, { zone: TIME_ZONE });
  dateTimeCache.set(localIso, dateTime);
  return dateTime;
}

function createDateFilter(days: number[], firstDate: string): (date: string) => boolean {
  return (date) => date >= firstDate && days.includes(getWeekday(date));
}

/** The resumption date is never paused, whatever the time of the resumption. */
function isDuringPause(pauses: Schedule['pauses'], date: string, departTime: string): boolean {
  return pauses.some(
    ({ pausedAt, resumedAt }) =>
      Date.parse(pausedAt) <= toStocktonDateTime(date, departTime).toMillis() &&
      date < toStocktonDate(new Date(resumedAt)),
  );
}

function isAcceptedLate(trip: Schedule['trip'], date: string, seat: RecurringSeat): boolean {
  const ride = { ...trip, date };
  const stops = [
    getPickup(ride),
    getPickup(ride, seat),
    // A later edit to an earlier departure does not make the rider late.
    getPickup({ ...ride, departTime: seat.acceptedDepartTime }),
  ];
  return stops.every((stop) => isBeforeInstant(stop, seat.acceptedAt));
}

function expandDriverRides({ trip, range, skips, completions, ...route }: Schedule): Ride[] {
  const findSkip = (userId: string, date: string): Schedule['skips'][number] | undefined =>
    skips.find((skip) => skip.userId === userId && skip.date === date);
  const seats = route.seats.map((recurringSeat) => {
    const { days, acceptedAt, acceptedDepartTime, ...seat } = recurringSeat;
    const firstDate = toStocktonDate(acceptedAt);
    return { seat, recurringSeat, firstDate, isHeldOn: createDateFilter(days, firstDate) };
  });

  return listDatesBetween(range.from, range.to)
    .filter(createDateFilter(route.days, toStocktonDate(route.createdAt)))
    .filter((date) => !isDuringPause(route.pauses, date, trip.departTime))
    .map((date) => {
      const cancellation = findSkip(trip.driver.id, date);
      return {
        ...trip,
        date,
        role: 'driver',
        skipped: cancellation !== undefined,
        skippedBy: cancellation ? 'driver' : null,
        seats: seats
          .filter(({ isHeldOn }) => isHeldOn(date))
          .map(({ seat, recurringSeat, firstDate }) => ({
            ...seat,
            skipped: findSkip(seat.rider.id, date) !== undefined,
            completed: completions.some(
              (completion) => completion.date === date && completion.riderId === seat.rider.id,
            ),
            acceptedLate: date === firstDate && isAcceptedLate(trip, date, recurringSeat),
            sawSkip: cancellation?.seenBy.includes(seat.rider.id) ?? null,
          })),
      };
    });
}

/** Restricts the driver's view of `ride` to what the rider of `seat` may see. */
export const toRiderView = (ride: Ride, seat: RideSeat): Ride => ({
  ...ride,
  role: 'rider',
  skipped: ride.skipped || seat.skipped,
  skippedBy: ride.skippedBy ?? (seat.skipped ? 'rider' : null),
  seats: [seat],
});

/** In date order. Empty if `viewerId` is neither the driver nor an accepted rider. */
export function expandRides(schedule: Schedule, viewerId: string): Ride[] {
  const rides = expandDriverRides(schedule);
  if (viewerId === schedule.trip.driver.id) return rides;
  return rides.flatMap((ride) =>
    ride.seats.filter((seat) => seat.rider.id === viewerId).map((seat) => toRiderView(ride, seat)),
  );
}
