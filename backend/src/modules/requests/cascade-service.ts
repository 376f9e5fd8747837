// What a change to a route or an account does to open requests. The caller holds the route locks.

import type { RouteStatus } from '@tuleruta/contract/schemas/routes';
import type { UnitOfWork } from '../../infrastructure/transaction';
import type { NoticeDetails } from '../notices/rules';
import { notify } from '../notices/service';
import {
  findOpenRequestsOfRiders,
  findOpenRequestsOnRoutes,
  trimOpenRequests,
  updateRequests,
} from './repository';
import { getDriverCloseAction } from './rules';
import { addressNotice, applyTransitions, invalidateParties } from './transition-service';

/** A request with no remaining day is closed, and keeps its days as history. */
async function restrictRequestDays(
  work: UnitOfWork,
  routeId: string,
  routeDays: number[],
): Promise<void> {
  const requests = await findOpenRequestsOnRoutes(work.db, [routeId]);
  await applyTransitions(
    work,
    requests
      .filter(({ days }) => !days.some((day) => routeDays.includes(day)))
      .map((request) => ({ request, action: getDriverCloseAction(request.status) })),
  );
  await trimOpenRequests(work.db, routeId, routeDays);
}

/** Pending riders are notified too: they could otherwise be accepted on terms they never saw. */
export async function cascadeRouteEdit(
  work: UnitOfWork,
  routeId: string,
  diff: NoticeDetails['route_edited'],
): Promise<void> {
  const requests = await findOpenRequestsOnRoutes(work.db, [routeId]);
  invalidateParties(work, requests);
  if (Object.keys(diff.after).length === 0) return;

  if (diff.after.days) await restrictRequestDays(work, routeId, diff.after.days);
  if (diff.after.departTime) {
    // A pickup time agreed for the old departure would override the new one in reminders.
    await updateRequests(
      work.db,
      requests.map(({ id }) => id),
      { pickupTime: null },
    );
  }
  await notify(
    work,
    requests.map((request) => ({
      ...addressNotice(request, 'rider'),
      kind: 'route_edited',
      details: diff,
    })),
  );
}

export async function cascadeRouteStatus(
  work: UnitOfWork,
  routeIds: string[],
  status: RouteStatus,
): Promise<void> {
  const requests = await findOpenRequestsOnRoutes(work.db, routeIds);
  const kind = status === 'paused' ? 'route_paused' : 'route_resumed';
  await notify(
    work,
    requests
      .filter((request) => request.status === 'accepted')
      .map((request) => ({ ...addressNotice(request, 'rider'), kind })),
  );
  invalidateParties(work, requests);
}

export async function cascadeRouteDeletion(work: UnitOfWork, routeIds: string[]): Promise<void> {
  const requests = await findOpenRequestsOnRoutes(work.db, routeIds);
  await updateRequests(
    work.db,
    requests.map(({ id }) => id),
    { status: 'cancelled', decidedAt: work.now },
  );
  await notify(
    work,
    requests.map((request) => ({ ...addressNotice(request, 'rider'), kind: 'route_deleted' })),
  );
  invalidateParties(work, requests);
}

export async function declinePendingRequests(work: UnitOfWork, routeIds: string[]): Promise<void> {
  const requests = await findOpenRequestsOnRoutes(work.db, routeIds);
  await applyTransitions(
    work,
    requests
      .filter(({ status }) => status === 'pending')
      .map((request) => ({ request, action: 'decline' })),
  );
}

export async function cancelRequestsOfRider(work: UnitOfWork, riderId: string): Promise<void> {
  const requests = await findOpenRequestsOfRiders(work.db, [riderId]);
  await applyTransitions(
    work,
    requests.map((request) => ({ request, action: 'cancel' })),
  );
}
