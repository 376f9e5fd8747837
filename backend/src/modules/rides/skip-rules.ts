import { countDaysBetween } from '@tuleruta/contract/calendar';
import { SKIP_AHEAD_DAYS } from '@tuleruta/contract/limits';
import { getAttendingSeats, hasMissedRide, isCompleted, isOwnSkip } from '@tuleruta/contract/rides';
import type { Role } from '@tuleruta/contract/schemas/fields';
import type { Ride, Skip } from '@tuleruta/contract/schemas/rides';
import { refuse, refuseField } from '../../infrastructure/refusal';
import type { DateRange } from './ride-rules';

export interface SkipRecipient {
  userId: string;
  role: Role;
  routeId: string;
  requestId: string;
  dates: string[];
}

export function requireSkippable({ from, to }: DateRange, today: string): void {
  if (to < from) refuseField('until', 'OUT_OF_RANGE');
  if (from < today) refuse('DATE_IN_PAST');
  if (countDaysBetween(today, to) > SKIP_AHEAD_DAYS) refuse('DATE_TOO_FAR');
}

/** Ignores completed rides, since a range may start on a date that is already completed. */
export function listNewSkips(rides: Ride[]): Ride[] {
  if (rides.length === 0) refuse('NO_RIDE_ON_DATE');
  if (rides.every(isCompleted)) refuse('ALREADY_COMPLETED');
  return rides.filter((ride) => !isCompleted(ride) && !isOwnSkip(ride));
}

/** The rides of `ownSkips` that an undo restores. The other party's skips still apply. */
export const listRestoredRides = (ownSkips: Ride[]): Ride[] =>
  ownSkips.flatMap((ride) => {
    if (ride.role === 'driver') return { ...ride, seats: getAttendingSeats(ride) };
    return ride.skippedBy === 'driver' ? [] : ride;
  });

/** Merges consecutive skipped `rides` of one route, given in date order, into ranges. */
export function groupSkips(rides: Ride[]): Skip[] {
  const ranges: Skip[] = [];
  for (const [index, ride] of rides.entries()) {
    if (!ride.skipped) continue;
    const { routeId, date, role, originLabel, destLabel } = ride;
    const isOwn = isOwnSkip(ride);
    const lastRange = ranges.at(-1);
    if (lastRange?.isOwn === isOwn && lastRange.until === rides[index - 1]?.date)
      lastRange.until = date;
    else ranges.push({ routeId, date, until: date, role, isOwn, originLabel, destLabel });
  }
  return ranges;
}

/** The other party of each seat in `rides`, with the dates that its rider has not missed. */
export function listSkipRecipients(rides: Ride[]): SkipRecipient[] {
  const bySeat = new Map<string, SkipRecipient>();
  for (const { role, driver, routeId, date, seats } of rides) {
    for (const { requestId, rider } of seats.filter((seat) => !hasMissedRide(seat))) {
      const other: Pick<SkipRecipient, 'userId' | 'role'> =
        role === 'driver'
          ? { userId: rider.id, role: 'rider' }
          : { userId: driver.id, role: 'driver' };
      const dates = [...(bySeat.get(requestId)?.dates ?? []), date];
      bySeat.set(requestId, { ...other, routeId, requestId, dates });
    }
  }
  return [...bySeat.values()];
}
