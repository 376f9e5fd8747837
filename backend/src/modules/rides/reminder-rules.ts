import { addDays, HOUR_MS, MINUTE_MS, toStocktonDate } from '@tuleruta/contract/calendar';
import { getAttendingSeats, getMeeting } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import { fromSeat, toStocktonDateTime, ridesOf, type Schedule, type Span } from './ride-rules';

const NOON = '12:00';
const EVENING = '19:00';
const LEAD_MS = 3 * HOUR_MS;
// Someone accepted at short notice has only just heard from us.
const QUIET_AFTER_ACCEPTANCE_MS = 30 * MINUTE_MS;

export interface Reminder {
  userId: string;
  /** As that person sees it. */
  ride: Ride;
  dueAt: number;
}

export interface ReminderPlan {
  due: Reminder[];
  /** Null while the route has no riders. */
  nextCheck: Date | null;
}

/** No reminder for a ride after this span is due before the span's last day begins. */
export function reminderSpan(now: Date): Span {
  const from = toStocktonDate(now);
  return { from, to: addDays(from, 2) };
}

function usualMoment(ride: Ride): number {
  const { date, time } = getMeeting(ride);
  return time < NOON
    ? toStocktonDateTime(addDays(date, -1), EVENING).toMillis()
    : toStocktonDateTime(date, time).toMillis() - LEAD_MS;
}

function isAhead(ride: Ride, now: number): boolean {
  const meeting = getMeeting(ride);
  const meetsFirst = meeting.date + meeting.time < ride.date + ride.departTime;
  const start = meetsFirst
    ? toStocktonDateTime(meeting.date, meeting.time)
    : toStocktonDateTime(ride.date, ride.departTime);
  return now < start.toMillis();
}

function remindersOf(ride: Ride, acceptedAt: Map<string, number>): Reminder[] {
  const seats = getAttendingSeats(ride);
  if (ride.skipped || seats.length === 0) return [];
  const remind = (userId: string, view: Ride): Reminder => {
    const firstAccepted = Math.min(
      ...getAttendingSeats(view).map((seat) => acceptedAt.get(seat.requestId) ?? 0),
    );
    return {
      userId,
      ride: view,
      dueAt: Math.max(usualMoment(view), firstAccepted + QUIET_AFTER_ACCEPTANCE_MS),
    };
  };
  return [
    remind(ride.driver.id, ride),
    ...seats.map((seat) => remind(seat.rider.id, fromSeat(ride, seat))),
  ];
}

/** What is due stays due until the ride starts, so a sweep that runs late loses nothing. */
export function planReminders(schedule: Schedule, instant: Date): ReminderPlan {
  if (schedule.seats.length === 0) return { due: [], nextCheck: null };
  const now = instant.getTime();
  const acceptedAt = new Map(
    schedule.seats.map((seat) => [seat.requestId, seat.acceptedAt.getTime()]),
  );
  const reminders = ridesOf(schedule, schedule.trip.driver.id).flatMap((ride) =>
    remindersOf(ride, acceptedAt),
  );
  const later = reminders.map(({ dueAt }) => dueAt).filter((dueAt) => dueAt > now);
  return {
    due: reminders.filter(({ dueAt, ride }) => dueAt <= now && isAhead(ride, now)),
    nextCheck: new Date(Math.min(toStocktonDateTime(schedule.span.to).toMillis(), ...later)),
  };
}
