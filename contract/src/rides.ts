// Values derived from a ride for its viewer, shared by screens, reminders and calendar feeds.

import {
  addDays,
  HOUR_MS,
  MINUTE_MS,
  MINUTES_PER_DAY,
  returnsNextDay,
  addMilliseconds,
  toStocktonDate,
  toMinutes,
  getWallClock,
} from './calendar';
import type { Ride, RideSeat } from './schemas/rides';

export interface Meeting {
  date: string;
  time: string;
  place: string;
}

/** The pickup agreed for a seat, or else the route's own start. */
export function getPickup(
  ride: Pick<Ride, 'date' | 'departTime' | 'originLabel'>,
  seat?: Pick<RideSeat, 'pickup'>,
): Meeting {
  const time = seat?.pickup.time ?? ride.departTime;
  // A ride that departs at 23:50 makes its 00:05 pickup on the next date.
  const daysApart = Math.round((toMinutes(ride.departTime) - toMinutes(time)) / MINUTES_PER_DAY);
  return {
    date: addDays(ride.date, daysApart),
    time,
    place: seat?.pickup.place || ride.originLabel,
  };
}

export const getOwnSeat = (ride: Ride): RideSeat | undefined =>
  ride.role === 'rider' ? ride.seats[0] : undefined;

/** When and where the viewer has to be. */
export const getMeeting = (ride: Ride): Meeting => getPickup(ride, getOwnSeat(ride));

/** Whether the viewer made the skip, and can therefore undo it. */
export const isOwnSkip = (ride: Ride): boolean => (getOwnSeat(ride) ?? ride).skipped;

/** A rider who was accepted late is on neither leg, unless the driver marks that they rode. */
export const hasMissedRide = (seat: RideSeat): boolean => seat.acceptedLate && !seat.completed;

/** The ride left before the viewer had a seat on it. */
export const isMissedByViewer = (ride: Ride): boolean =>
  ride.role === 'rider' && ride.seats.some(hasMissedRide);

export const getAttendingSeats = (ride: Ride): RideSeat[] =>
  ride.seats.filter((seat) => !seat.skipped && !hasMissedRide(seat));

export const isCompleted = (ride: Ride): boolean => ride.seats.some((seat) => seat.completed);

/** A leg stays current this long after its last pickup, since cars run late. */
const DEPARTURE_GRACE_MS = 30 * MINUTE_MS;

export interface Leg extends Meeting {
  isReturn: boolean;
}

export function isBeforeInstant(meeting: Meeting, instant: Date): boolean {
  const { date, time } = getWallClock(instant);
  return `${meeting.date} ${meeting.time}` < `${date} ${time}`;
}

/** The viewer's next leg of `ride` at `now`, or null once every leg has departed. */
export function getCurrentLeg(ride: Ride, now: Date): Leg | null {
  const cutoff = addMilliseconds(now, -DEPARTURE_GRACE_MS);
  const stops = [getPickup(ride), ...ride.seats.map((seat) => getPickup(ride, seat))];
  if (stops.some((stop) => !isBeforeInstant(stop, cutoff)))
    return { ...getMeeting(ride), isReturn: false };
  if (!ride.returnTime) return null;

  const returnLeg = {
    date: addDays(ride.date, returnsNextDay(ride.departTime, ride.returnTime) ? 1 : 0),
    time: ride.returnTime,
    place: ride.destLabel,
    isReturn: true,
  };
  return isBeforeInstant(returnLeg, cutoff) ? null : returnLeg;
}

const isUnmarkedNightDrive = (ride: Ride): boolean =>
  ride.role === 'driver' &&
  ride.returnTime !== null &&
  returnsNextDay(ride.departTime, ride.returnTime) &&
  getAttendingSeats(ride).length > 0 &&
  !isCompleted(ride);

/**
 * From today on, or from an earlier date with a leg still to travel, as on a night shift. Its
 * driver keeps a night shift through the day of the return, until it is marked completed.
 */
export function isUpcomingRide(ride: Ride, now: Date): boolean {
  const today = toStocktonDate(now);
  if (ride.date >= today) return true;
  if (ride.skipped) return false;
  if (getCurrentLeg(ride, now)) return true;
  return ride.date === addDays(today, -1) && isUnmarkedNightDrive(ride);
}

/** A driver who cancels on riders with less notice than this has it counted in their record. */
export const LATE_SKIP_HOURS = 12;

export const isLateSkip = (ride: Ride, now: Date): boolean =>
  ride.role === 'driver' &&
  getAttendingSeats(ride).length > 0 &&
  isBeforeInstant(getPickup(ride), addMilliseconds(now, LATE_SKIP_HOURS * HOUR_MS));
