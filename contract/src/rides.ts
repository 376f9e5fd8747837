// What a dated ride means to the person who sees it: on screen, in reminders and in calendars.

import { addDays, MINUTE_MS, MINUTES_PER_DAY, shifted, toMinutes, wallClock } from './calendar';
import type { Ride, RideSeat } from './schemas/rides';

export interface Meeting {
  date: string;
  time: string;
  place: string;
}

/** The pickup agreed for a seat, or else the route's own start. */
export function pickupOf(ride: Ride, seat?: RideSeat): Meeting {
  const time = seat?.pickup.time ?? ride.departTime;
  // A ride that departs at 23:50 makes its 00:05 pickup on the next date.
  const daysApart = Math.round((toMinutes(ride.departTime) - toMinutes(time)) / MINUTES_PER_DAY);
  return {
    date: addDays(ride.date, daysApart),
    time,
    place: seat?.pickup.place || ride.originLabel,
  };
}

export const ownSeat = (ride: Ride): RideSeat | undefined =>
  ride.role === 'rider' ? ride.seats[0] : undefined;

/** When and where the viewer has to be. */
export const meetingOf = (ride: Ride): Meeting => pickupOf(ride, ownSeat(ride));

/** The viewer said that they can't go, so it is theirs to undo. */
export const isOwnSkip = (ride: Ride): boolean => (ownSeat(ride) ?? ride).skipped;

export const goingSeats = (ride: Ride): RideSeat[] => ride.seats.filter((seat) => !seat.skipped);

export const isCompleted = (ride: Ride): boolean => ride.seats.some((seat) => seat.completed);

/** A ride stays current this long after its last pickup, since cars run late. */
const DEPARTURE_GRACE_MS = 30 * MINUTE_MS;

export function hasDeparted(ride: Ride, now: Date): boolean {
  const cutoff = wallClock(shifted(now, -DEPARTURE_GRACE_MS));
  const stops = [pickupOf(ride), ...ride.seats.map((seat) => pickupOf(ride, seat))];
  return stops.every(({ date, time }) => `${date} ${time}` < `${cutoff.date} ${cutoff.time}`);
}

/** A driver who cancels on riders with less notice than this has it counted in their record. */
export const LATE_SKIP_HOURS = 12;
