import { addDays, DAY_MS, addMilliseconds, toStocktonDate } from '@tuleruta/contract/calendar';
import { getMeeting, getOwnSeat } from '@tuleruta/contract/rides';
import type { Sweep } from '../../infrastructure/scheduler';
import { transactInBatches, type UnitOfWork } from '../../infrastructure/transaction';
import { notify, type NewNotice } from '../notices/service';
import {
  BATCH_SIZE,
  claimChecks,
  claimRequestsCreatedBefore,
  claimUnsent,
  deleteSentBefore,
  scheduleChecks,
} from './reminder-repository';
import { planReminders, getReminderRange, type Reminder } from './reminder-rules';
import { findRouteSchedules } from './ride-repository';

const RETENTION_DAYS = 7;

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

async function sendReminderBatch(work: UnitOfWork): Promise<number> {
  const routeIds = await claimChecks(work.db, work.now);
  if (routeIds.length === 0) return 0;
  const schedules = await findRouteSchedules(work.db, routeIds, getReminderRange(work.now));
  const plans = schedules.map((schedule) => ({
    routeId: schedule.trip.routeId,
    ...planReminders(schedule, work.now),
  }));
  const unsent = await claimUnsent(
    work.db,
    plans.flatMap((plan) => plan.due),
  );
  await notify(work, unsent.map(toNotice));
  await scheduleChecks(
    work.db,
    plans.flatMap(({ routeId, nextCheck }) => (nextCheck ? [{ routeId, dueAt: nextCheck }] : [])),
  );
  return routeIds.length;
}

async function sendNudgeBatch(work: UnitOfWork): Promise<number> {
  const requests = await claimRequestsCreatedBefore(work.db, addMilliseconds(work.now, -DAY_MS));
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
  run: (context) => transactInBatches(context, BATCH_SIZE, sendReminderBatch),
};

export const nudgeDrivers: Sweep = {
  name: 'nudge drivers',
  everySeconds: 60,
  run: (context) => transactInBatches(context, BATCH_SIZE, sendNudgeBatch),
};

export const deleteOldReminders: Sweep = {
  name: 'delete old reminders',
  everySeconds: 3600,
  run: ({ db, clock }) =>
    deleteSentBefore(db, addDays(toStocktonDate(clock.now()), -RETENTION_DAYS)),
};
