// Derives what Home, My week and Riders on route show from lists of dated rides.

import { listDatesBetween, getWeekday } from '@tuleruta/contract/calendar';
import {
  getCurrentLeg,
  getAttendingSeats,
  isCompleted,
  getOwnSeat,
  getPickup,
  hasMissedRide,
  type Leg,
  type Meeting,
} from '@tuleruta/contract/rides';
import type { Ride, RideSeat } from '@tuleruta/contract/schemas/rides';
import type { Route } from '@tuleruta/contract/schemas/routes';

export interface RideLeg {
  ride: Ride;
  leg: Leg;
}

export interface RouteRides {
  firstRide: Ride;
  dates: string[];
}

export type DayStatus = 'none' | 'scheduled' | 'skipped' | 'completed';

export const getRideKey = ({ routeId, date }: Pick<Ride, 'routeId' | 'date'>): string =>
  `${routeId} ${date}`;

export const toSchedule = ({
  date,
  departTime,
  returnTime,
}: Ride): Pick<Route, 'days' | 'departTime' | 'returnTime'> => ({
  days: [getWeekday(date)],
  departTime,
  returnTime,
});

const getSortKey = ({ date, time }: Meeting): string => `${date} ${time}`;

/** Both the driver and at least one rider are going. */
export const isSharedRide = (ride: Ride): boolean =>
  !ride.skipped && getAttendingSeats(ride).length > 0;

export const sortSeatsByPickup = (ride: Ride): RideSeat[] =>
  [...ride.seats].sort((a, b) =>
    getSortKey(getPickup(ride, a)).localeCompare(getSortKey(getPickup(ride, b))),
  );

/** The soonest leg that the viewer shares with someone, in either role. */
export function findNextLeg(rides: Ride[], now: Date): RideLeg | undefined {
  let next: RideLeg | undefined;
  for (const ride of rides.filter(isSharedRide)) {
    const leg = getCurrentLeg(ride, now);
    if (leg && (!next || getSortKey(leg) < getSortKey(next.leg))) next = { ride, leg };
  }
  return next;
}

export function groupRidesByRoute(rides: Ride[]): RouteRides[] {
  const groups = new Map<string, RouteRides>();
  for (const ride of rides) {
    const group = groups.get(ride.routeId) ?? { firstRide: ride, dates: [] };
    group.dates.push(ride.date);
    groups.set(ride.routeId, group);
  }
  return [...groups.values()];
}

/** Whether a route that repeats on the weekdays of `dates` runs between `from` and `until`. */
export function hasRideBetween({ dates }: RouteRides, from: string, until: string): boolean {
  const weekdays = dates.map(getWeekday);
  return listDatesBetween(from, until).some((date) => weekdays.includes(getWeekday(date)));
}

/** The driver skipped a ride that the viewer still counts on. */
export function isUnseenCancellation(ride: Ride): boolean {
  const seat = getOwnSeat(ride);
  return seat?.sawSkip === false && !seat.skipped;
}

export const listCompletableSeats = (ride: Ride): RideSeat[] =>
  ride.skipped ? [] : ride.seats.filter((seat) => !seat.skipped && !seat.completed);

/** The completable seats whose riders were expected in the car. */
export const listSeatsAwaitingCompletion = (ride: Ride): RideSeat[] =>
  listCompletableSeats(ride).filter((seat) => !hasMissedRide(seat));

/** A skip outranks the day's other rides, since it is what needs a new plan. */
export function getDayStatus(rides: Ride[]): DayStatus {
  if (rides.length === 0) return 'none';
  if (rides.some((ride) => ride.skipped)) return 'skipped';
  return rides.every(isCompleted) ? 'completed' : 'scheduled';
}
