import { addDays, HOUR_MS, MINUTE_MS, toStocktonDate } from '@tuleruta/contract/calendar';
import { getAttendingSeats, getMeeting } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import {
  toRiderView,
  toStocktonDateTime,
  expandRides,
  type Schedule,
  type DateRange,
} from './ride-rules';

const NOON = '12:00';
const EVENING = '19:00';
const LEAD_MS = 3 * HOUR_MS;
// Avoids a reminder directly after the acceptance notice.
const QUIET_AFTER_ACCEPTANCE_MS = 30 * MINUTE_MS;

export interface Reminder {
  userId: string;
  /** The recipient's view of the ride. */
  ride: Ride;
  dueAt: number;
}

export interface ReminderPlan {
  due: Reminder[];
  /** Null while the route has no riders. */
  nextCheck: Date | null;
}

/** The dates to examine. No later ride's reminder is due before the start of `to`. */
export function getReminderRange(now: Date): DateRange {
  const from = toStocktonDate(now);
  return { from, to: addDays(from, 2) };
}

function getDefaultDueAt(ride: Ride): number {
  const { date, time } = getMeeting(ride);
  return time < NOON
    ? toStocktonDateTime(addDays(date, -1), EVENING).toMillis()
    : toStocktonDateTime(date, time).toMillis() - LEAD_MS;
}

function isBeforeStart(ride: Ride, now: number): boolean {
  const meeting = getMeeting(ride);
  const meetsFirst = meeting.date + meeting.time < ride.date + ride.departTime;
  const start = meetsFirst
    ? toStocktonDateTime(meeting.date, meeting.time)
    : toStocktonDateTime(ride.date, ride.departTime);
  return now < start.toMillis();
}

function listReminders(ride: Ride, acceptedAt: Map<string, number>): Reminder[] {
  const seats = getAttendingSeats(ride);
  if (ride.skipped || seats.length === 0) return [];
  const toReminder = (userId: string, view: Ride): Reminder => {
    const firstAccepted = Math.min(
      ...getAttendingSeats(view).map((seat) => acceptedAt.get(seat.requestId) ?? 0),
    );
    return {
      userId,
      ride: view,
      dueAt: Math.max(getDefaultDueAt(view), firstAccepted + QUIET_AFTER_ACCEPTANCE_MS),
    };
  };
  return [
    toReminder(ride.driver.id, ride),
    ...seats.map((seat) => toReminder(seat.rider.id, toRiderView(ride, seat))),
  ];
}

/** A reminder stays due until its ride starts, so a delayed sweep still sends it. */
export function planReminders(schedule: Schedule, instant: Date): ReminderPlan {
  if (schedule.seats.length === 0) return { due: [], nextCheck: null };
  const now = instant.getTime();
  const acceptedAt = new Map(
    schedule.seats.map((seat) => [seat.requestId, seat.acceptedAt.getTime()]),
  );
  const reminders = expandRides(schedule, schedule.trip.driver.id).flatMap((ride) =>
    listReminders(ride, acceptedAt),
  );
  const later = reminders.map(({ dueAt }) => dueAt).filter((dueAt) => dueAt > now);
  return {
    due: reminders.filter(({ dueAt, ride }) => dueAt <= now && isBeforeStart(ride, now)),
    nextCheck: new Date(Math.min(toStocktonDateTime(schedule.range.to).toMillis(), ...later)),
  };
}
