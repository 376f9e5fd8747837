import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import { toRoute, type RouteViewRow } from '../search/route-view';
import { toPerson } from '../users/views';
import type { RequestCardRow } from './card-repository';
import { toTrackRecord } from './track-record';

/** Hides from a blocked user every change made to the route since the block. */
const applySnapshot = (route: RouteViewRow, { routeSnapshot }: RequestCardRow): RouteViewRow => ({
  ...route,
  ...(routeSnapshot as Partial<RouteViewRow>),
  updatedAt: route.createdAt,
});

export const toSeatRequest = (row: RequestCardRow, route: RouteViewRow): SeatRequest => ({
  id: row.id,
  routeId: row.routeId,
  riderId: row.riderId,
  rider: row.rider && { ...toPerson(row.rider), record: toTrackRecord(row.rider.record) },
  days: row.days,
  note: row.note,
  status: row.status,
  declineReason: row.declineReason,
  pickup: { place: row.pickupPlace, time: row.pickupTime },
  conversationId: row.conversationId,
  route: toRoute(row.isBlocked ? applySnapshot(route, row) : route),
  createdAt: row.createdAt.toISOString(),
  decidedAt: row.decidedAt?.toISOString() ?? null,
});
