import { FREE_ROUTES } from '@tuleruta/contract/limits';
import type {
  NewRoute,
  OwnRoute,
  RouteChanges,
  RouteDetail,
  RouteFields,
  RouteStatus,
} from '@tuleruta/contract/schemas/routes';
import type { Context } from '../../infrastructure/context';
import { refuse } from '../../infrastructure/refusal';
import { transact, type UnitOfWork } from '../../infrastructure/transaction';
import {
  cancelRequestsOfRider,
  cascadeRouteDeletion,
  cascadeRouteEdit,
  cascadeRouteStatus,
  declinePendingRequests,
} from '../requests/cascade-service';
import { eraseRequestText, findOpenRequestsOnRoutes } from '../requests/repository';
import {
  findDriverId,
  lockRoute,
  lockRoutesOfDrivers,
  type LiveRoute,
} from '../requests/route-repository';
import { countPeakRiders } from '../requests/rules';
import { requireServiceArea } from '../search/rules';
import { refreshSearch } from '../search/service';
import { lockCaller, type UserRow } from '../users/repository';
import { changeUser } from '../users/service';
import { requireNoSlurs } from '../users/slurs';
import * as repository from './repository';
import { diffNotifiedFields, findExcessRoutes } from './rules';
import { toOwnRoute, toRouteDetail } from './views';

interface RouteTarget {
  callerId: string;
  routeId: string;
}

/** Updates the search index, which triggers alerts, and invalidates the driver's cached data. */
async function publishRoutes(
  work: UnitOfWork,
  driverId: string,
  routeIds: string[],
): Promise<void> {
  await refreshSearch(work, routeIds);
  work.invalidate([driverId], 'routes', 'rides');
}

const screenPublicText = ({ notes, originLabel, destLabel }: RouteChanges): void =>
  requireNoSlurs({ notes, originLabel, destLabel });

async function requireRouteQuota(
  { db }: UnitOfWork,
  driver: UserRow,
  counter: 'totalCount' | 'activeCount',
): Promise<void> {
  if (driver.isPro) return;
  const counts = await repository.countRoutes(db, driver.id);
  if (counts[counter] >= FREE_ROUTES) refuse('ROUTE_LIMIT');
}

/** Locks the caller, and refuses one who is not the route's driver. */
async function lockOwner({ db }: UnitOfWork, { callerId, routeId }: RouteTarget): Promise<UserRow> {
  if ((await findDriverId(db, routeId)) !== callerId) refuse('NOT_FOUND');
  return lockCaller(db, callerId);
}

export function createRoute(
  context: Context,
  driverId: string,
  { clientId, ...input }: NewRoute & { clientId?: string },
): Promise<OwnRoute> {
  const fields: RouteFields = { returnTime: null, notes: '', status: 'active', ...input };
  screenPublicText(fields);
  requireServiceArea(fields);
  return transact(context, async (work) => {
    const { db, now } = work;
    const driver = await lockCaller(db, driverId);
    const existing = clientId && (await repository.findRouteByClientId(db, driverId, clientId));
    if (existing) return toOwnRoute(existing);

    await requireRouteQuota(work, driver, 'totalCount');
    const { id } = await repository.insertRoute(db, fields, { driverId, clientId, createdAt: now });
    await publishRoutes(work, driverId, [id]);
    return toOwnRoute(await repository.getOwnRoute(db, id));
  });
}

export async function getRouteDetail(
  { db, clock }: Context,
  { callerId, routeId }: RouteTarget,
): Promise<RouteDetail> {
  const row =
    (await repository.findRouteDetail(db, routeId, callerId, clock.now())) ?? refuse('NOT_FOUND');
  // A suspended driver's route stays visible only to users who have requested it.
  if (row.suspendedAt && !row.myRequest) refuse('NOT_FOUND');
  return toRouteDetail(row, callerId);
}

export function editRoute(
  context: Context,
  target: RouteTarget,
  changes: RouteChanges,
): Promise<OwnRoute> {
  const { routeId } = target;
  screenPublicText(changes);
  return transact(context, async (work) => {
    const { db, now } = work;
    const driver = await lockOwner(work, target);
    const route = (await lockRoute(db, routeId)) ?? refuse('NOT_FOUND');
    const before = { ...route, pricePerSeat: route.priceCents / 100 };
    const after = { ...before, ...changes };
    const isStatusChanged = after.status !== before.status;

    requireServiceArea(after);
    if (isStatusChanged && after.status === 'active')
      await requireRouteQuota(work, driver, 'activeCount');
    const openRequests = await findOpenRequestsOnRoutes(db, [routeId]);
    if (after.seats < countPeakRiders(openRequests, after.days)) refuse('SEATS_BELOW_RIDERS');

    await repository.updateRouteFields(db, routeId, changes, now);
    await cascadeRouteEdit(work, routeId, diffNotifiedFields(before, after));
    if (isStatusChanged) await cascadeRouteStatus(work, [routeId], after.status);
    await publishRoutes(work, driver.id, [routeId]);
    return toOwnRoute(await repository.getOwnRoute(db, routeId));
  });
}

async function softDeleteRoutes(
  work: UnitOfWork,
  driverId: string,
  routeIds: string[],
): Promise<void> {
  await repository.updateRoutes(work.db, routeIds, { deletedAt: work.now, updatedAt: work.now });
  await cascadeRouteDeletion(work, routeIds);
  await publishRoutes(work, driverId, routeIds);
}

/** Idempotent for the route's driver. */
export function deleteRoute(context: Context, target: RouteTarget): Promise<void> {
  return transact(context, async (work) => {
    const driver = await lockOwner(work, target);
    if (!(await lockRoute(work.db, target.routeId))) return;
    await softDeleteRoutes(work, driver.id, [target.routeId]);

    if (!driver.mustChooseRoutes) return;
    const { totalCount, activeCount } = await repository.countRoutes(work.db, driver.id);
    if (activeCount === totalCount) await changeUser(work, driver.id, { mustChooseRoutes: false });
  });
}

/** Skips the locked `routes` that already have `status`. */
async function setRouteStatus(
  work: UnitOfWork,
  driverId: string,
  routes: LiveRoute[],
  status: RouteStatus,
): Promise<void> {
  const routeIds = routes.filter((route) => route.status !== status).map(({ id }) => id);
  if (routeIds.length === 0) return;
  await repository.updateRoutes(work.db, routeIds, { status, updatedAt: work.now });
  await cascadeRouteStatus(work, routeIds, status);
  await publishRoutes(work, driverId, routeIds);
}

/** Activates `routeIds` and pauses the driver's other routes. */
export function keepRoutes(context: Context, driverId: string, routeIds: string[]): Promise<void> {
  return transact(context, async (work) => {
    await lockCaller(work.db, driverId);
    const routes = await lockRoutesOfDrivers(work.db, [driverId]);
    const keptRoutes = routes.filter(({ id }) => routeIds.includes(id));
    const otherRoutes = routes.filter(({ id }) => !routeIds.includes(id));
    if (keptRoutes.length < new Set(routeIds).size) refuse('NOT_FOUND');

    await setRouteStatus(work, driverId, otherRoutes, 'paused');
    await setRouteStatus(work, driverId, keptRoutes, 'active');
    await changeUser(work, driverId, { mustChooseRoutes: false });
  });
}

/** Returns the number of routes paused. The driver must be locked. */
export async function pauseBeyondFreeLimit(work: UnitOfWork, driverId: string): Promise<number> {
  const excessRoutes = findExcessRoutes(await lockRoutesOfDrivers(work.db, [driverId]));
  await setRouteStatus(work, driverId, excessRoutes, 'paused');
  return excessRoutes.length;
}

/**
 * Cancels the user's requests, and deletes (account deletion) or pauses (suspension) their routes.
 * Requires `transactExclusively`, since it changes requests on other drivers' routes without their locks.
 */
export async function withdrawUser(
  work: UnitOfWork,
  userId: string,
  mode: 'delete' | 'pause',
): Promise<void> {
  await cancelRequestsOfRider(work, userId);
  const routes = await lockRoutesOfDrivers(work.db, [userId]);
  const routeIds = routes.map(({ id }) => id);
  if (mode === 'pause') {
    await setRouteStatus(work, userId, routes, 'paused');
    await declinePendingRequests(work, routeIds);
  } else {
    await softDeleteRoutes(work, userId, routeIds);
    await repository.eraseRouteNotes(work.db, userId);
    await eraseRequestText(work.db, userId);
  }
}
