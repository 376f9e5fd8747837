import { DAY_MS, addMilliseconds } from '@tuleruta/contract/calendar';
import { REQUESTS_PER_ROUTE_PER_WEEK } from '@tuleruta/contract/limits';
import type { Role } from '@tuleruta/contract/schemas/fields';
import type { NewSeatRequest, Pickup, SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { Context } from '../../infrastructure/context';
import { refuse, refuseField } from '../../infrastructure/refusal';
import { transact, type UnitOfWork } from '../../infrastructure/transaction';
import { openConversation } from '../chat/service';
import { notify } from '../notices/service';
import { announceSkips } from '../rides/skip-service';
import { refreshSearch } from '../search/service';
import { lockCaller } from '../users/repository';
import { requireNoSlurs } from '../users/slurs';
import { getSeatRequest } from './query-service';
import * as requests from './repository';
import { findDriverId, lockRoute, lockRoutesOfDrivers, type LiveRoute } from './route-repository';
import {
  canTransition,
  countPeakRiders,
  getDriverCloseAction,
  isOpen,
  TRANSITIONS,
  type RequestAction,
} from './rules';
import { addressNotice, applyTransitions, invalidateParties } from './transition-service';

interface RequestTarget {
  callerId: string;
  requestId: string;
}

interface LockedRequest {
  request: requests.OpenRequest;
  route: LiveRoute;
}

function requireOfferedDays(days: number[], offeredDays: number[]): void {
  if (!days.every((day) => offeredDays.includes(day))) refuseField('days', 'DAY_NOT_OFFERED');
}

async function requireRequestQuota(
  work: UnitOfWork,
  routeId: string,
  riderId: string,
): Promise<void> {
  const history = await requests.findRequestHistory(work.db, routeId, riderId);
  if (history.some(({ status }) => isOpen(status))) refuse('DUPLICATE_REQUEST');
  const windowStart = addMilliseconds(work.now, -7 * DAY_MS);
  const recentCount = history.filter(({ createdAt }) => createdAt > windowStart).length;
  if (recentCount >= REQUESTS_PER_ROUTE_PER_WEEK) refuse('TOO_MANY_REQUESTS');
}

export function createRequest(
  context: Context,
  { riderId, routeId }: { riderId: string; routeId: string },
  { days, clientId, ...input }: NewSeatRequest & { clientId?: string },
): Promise<SeatRequest> {
  const note = input.note ?? '';
  requireNoSlurs({ note });
  return transact(context, async (work) => {
    const { db, now } = work;
    const driverId = (await findDriverId(db, routeId)) ?? refuse('NOT_FOUND');
    // Locking both users serializes this with a concurrent block or retry.
    await lockCaller(db, riderId, [driverId]);
    const existing = clientId && (await requests.findRequestByClientId(db, riderId, clientId));
    if (existing) return getSeatRequest(work, existing.id);

    const route = (await lockRoute(db, routeId)) ?? refuse('NOT_FOUND');
    if (await requests.isBlockedPair(db, riderId, driverId)) refuse('NOT_FOUND');
    if (driverId === riderId) refuse('OWN_ROUTE');
    if (route.status === 'paused') refuse('ROUTE_PAUSED');
    requireOfferedDays(days, route.days);
    await requireRequestQuota(work, routeId, riderId);

    const { id } = await requests.insertRequest(db, {
      routeId,
      riderId,
      clientId,
      days,
      note,
      createdAt: now,
    });
    await openConversation(work, { routeId, driverId, riderId });
    const parties = { id, routeId, driverId, riderId };
    await notify(work, [
      { ...addressNotice(parties, 'driver'), kind: 'request_created', details: { days } },
    ]);
    invalidateParties(work, [parties]);
    return getSeatRequest(work, id);
  });
}

/** Refuses a caller who is not the request's `role` party. Returns undefined if it is closed. */
async function lockOpenRequest(
  { db }: UnitOfWork,
  { callerId, requestId }: RequestTarget,
  role: Role,
): Promise<LockedRequest | undefined> {
  const { routeId, driverId, riderId } =
    (await requests.findRequest(db, requestId)) ?? refuse('NOT_FOUND');
  if (callerId !== driverId && callerId !== riderId) refuse('NOT_FOUND');
  if (callerId !== (role === 'driver' ? driverId : riderId)) refuse('FORBIDDEN');
  if (!driverId) return undefined;

  await lockCaller(db, callerId, [driverId]);
  const route = await lockRoute(db, routeId);
  // Read again: the status may have changed while this transaction waited for the locks.
  const request = await requests.findOpenRequest(db, requestId);
  return route && request && { route, request };
}

async function requireFreeSeat(
  { db }: UnitOfWork,
  { route, request }: LockedRequest,
): Promise<void> {
  if (route.status === 'paused') refuse('ROUTE_PAUSED');
  const openRequests = await requests.findOpenRequestsOnRoutes(db, [route.id]);
  if (countPeakRiders(openRequests, request.days) >= route.seats) refuse('NO_SEATS');
}

/** Idempotent: a request that already has the action's target status is returned unchanged. */
export function decideRequest(
  context: Context,
  target: RequestTarget,
  action: RequestAction,
  reason?: string,
): Promise<SeatRequest> {
  requireNoSlurs({ reason });
  return transact(context, async (work) => {
    const locked = await lockOpenRequest(work, target, TRANSITIONS[action].actor);
    if (locked && canTransition(locked.request.status, action)) {
      const { request } = locked;
      if (action === 'accept') {
        await requireFreeSeat(work, locked);
        await applyTransitions(work, [{ request, action }]);
        await announceSkips(work, request.routeId, request.riderId);
      } else {
        await applyTransitions(work, [{ request, action }], reason);
      }
    }
    const result = await getSeatRequest(work, target.requestId);
    return result.status === TRANSITIONS[action].to ? result : refuse('REQUEST_CHANGED');
  });
}

/** Keeps only `days`. Adding a day needs the driver's consent, and therefore a new request. */
export function reduceRequestDays(
  context: Context,
  target: RequestTarget,
  days: number[],
): Promise<SeatRequest> {
  return transact(context, async (work) => {
    const { request } = (await lockOpenRequest(work, target, 'rider')) ?? refuse('REQUEST_CHANGED');
    requireOfferedDays(days, request.days);
    const droppedDays = request.days.filter((day) => !days.includes(day));
    if (droppedDays.length > 0) {
      await requests.updateRequests(work.db, [request.id], { days });
      await refreshSearch(work, [request.routeId]);
      const details = { days: droppedDays };
      await notify(work, [
        { ...addressNotice(request, 'driver'), kind: 'request_days_dropped', details },
      ]);
      invalidateParties(work, [request]);
    }
    return getSeatRequest(work, request.id);
  });
}

export function setPickup(
  context: Context,
  target: RequestTarget,
  pickup: Pickup,
): Promise<SeatRequest> {
  const { place: pickupPlace, time: pickupTime } = pickup;
  requireNoSlurs({ place: pickupPlace });
  return transact(context, async (work) => {
    const { request } = (await lockOpenRequest(work, target, 'driver')) ?? refuse('NOT_A_RIDER');
    if (request.status !== 'accepted') refuse('NOT_A_RIDER');
    if (pickupPlace !== request.pickupPlace || pickupTime !== request.pickupTime) {
      await requests.updateRequests(work.db, [request.id], { pickupPlace, pickupTime });
      await notify(work, [
        { ...addressNotice(request, 'rider'), kind: 'pickup_changed', details: pickup },
      ]);
      invalidateParties(work, [request]);
    }
    return getSeatRequest(work, request.id);
  });
}

/** Closes the pair's open requests as ordinary actions of the blocker. Both users must be locked. */
export async function endRequestsBetween(
  work: UnitOfWork,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const userIds = [blockerId, blockedId];
  await lockRoutesOfDrivers(work.db, userIds);
  await requests.snapshotRoutesBetween(work.db, userIds);
  const openRequests = await requests.findOpenRequestsOfRiders(work.db, userIds);
  await applyTransitions(
    work,
    openRequests
      .filter(({ driverId }) => userIds.includes(driverId))
      .map((request) => ({
        request,
        action: request.riderId === blockerId ? 'cancel' : getDriverCloseAction(request.status),
      })),
  );
}
