import { addDays, DAY_MS, addMilliseconds, toStocktonDate } from '@tuleruta/contract/calendar';
import { getMeeting, getOwnSeat } from '@tuleruta/contract/rides';
import type { Sweep } from '../../infrastructure/scheduler';
import { transactInBatches, type Work } from '../../infrastructure/transaction';
import { notify, type NewNotice } from '../notices/service';
import {
  BATCH,
  claimChecks,
  claimRequestsMadeBy,
  claimUnsent,
  forgetSentBefore,
  planChecks,
} from './reminder-repository';
import { planReminders, reminderSpan, type Reminder } from './reminder-rules';
import { schedulesOfRoutes } from './ride-repository';

const KEEP_SENT_DAYS = 7;

function toNotice({ userId, ride }: Reminder): NewNotice {
  const { role, routeId } = ride;
  const seat = getOwnSeat(ride);
  const withDriver = seat && { actorId: ride.driver.id, requestId: seat.requestId };
  return {
    kind: 'ride_reminder',
    userId,
    role,
    routeId,
    ...withDriver,
    details: { ...getMeeting(ride), rideDate: ride.date },
  };
}

async function remind(work: Work): Promise<number> {
  const routeIds = await claimChecks(work.db, work.now);
  if (routeIds.length === 0) return 0;
  const schedules = await schedulesOfRoutes(work.db, routeIds, reminderSpan(work.now));
  const plans = schedules.map((schedule) => ({
    routeId: schedule.trip.routeId,
    ...planReminders(schedule, work.now),
  }));
  const unsent = await claimUnsent(
    work.db,
    plans.flatMap((plan) => plan.due),
  );
  await notify(work, unsent.map(toNotice));
  await planChecks(
    work.db,
    plans.flatMap(({ routeId, nextCheck }) => (nextCheck ? [{ routeId, dueAt: nextCheck }] : [])),
  );
  return routeIds.length;
}

async function nudge(work: Work): Promise<number> {
  const requests = await claimRequestsMadeBy(work.db, addMilliseconds(work.now, -DAY_MS));
  await notify(
    work,
    requests
      .filter((request) => request.isPending)
      .map(({ driverId, riderId, routeId, requestId }) => ({
        kind: 'request_unanswered',
        userId: driverId,
        role: 'driver',
        actorId: riderId,
        routeId,
        requestId,
      })),
  );
  return requests.length;
}

export const sendReminders: Sweep = {
  name: 'send reminders',
  everySeconds: 30,
  run: (context) => transactInBatches(context, BATCH, remind),
};

export const nudgeDrivers: Sweep = {
  name: 'nudge drivers',
  everySeconds: 60,
  run: (context) => transactInBatches(context, BATCH, nudge),
};

export const forgetOldReminders: Sweep = {
  name: 'forget old reminders',
  everySeconds: 3600,
  run: ({ db, clock }) =>
    forgetSentBefore(db, addDays(toStocktonDate(clock.now()), -KEEP_SENT_DAYS)),
};
