import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { Route, RouteFields } from '@tuleruta/contract/schemas/routes';
import { toPerson } from '../users/views';
import type { RequestCardRow } from './card-repository';
import type { RouteCardRow, RouteRow } from './route-repository';
import { toTrackRecord } from './track-record';

export const toRouteFields = (row: RouteRow): RouteFields => ({
  originLabel: row.originLabel,
  originLat: row.originLat,
  originLng: row.originLng,
  pickupRadiusKm: row.pickupRadiusKm,
  destLabel: row.destLabel,
  destLat: row.destLat,
  destLng: row.destLng,
  days: row.days,
  departTime: row.departTime,
  returnTime: row.returnTime,
  seats: row.seats,
  pricePerSeat: row.priceCents / 100,
  notes: row.notes,
  status: row.status,
});

const countSeatsLeft = ({ seats, occupiedDays }: RouteCardRow, day: number): number =>
  seats - occupiedDays.filter((occupiedDay) => occupiedDay === day).length;

export const toRoute = (row: RouteCardRow): Route => ({
  ...toRouteFields(row),
  id: row.id,
  driverId: row.driverId,
  driver: row.driver && {
    ...toPerson(row.driver),
    isPro: row.driver.isPro,
    points: row.driver.points,
  },
  seatsLeft: Object.fromEntries(row.days.map((day) => [day, countSeatsLeft(row, day)])),
  deleted: row.deletedAt !== null,
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});

export const toSeatRequest = (row: RequestCardRow, route: RouteCardRow): SeatRequest => ({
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
  route: toRoute(route),
  createdAt: row.createdAt.toISOString(),
  decidedAt: row.decidedAt?.toISOString() ?? null,
});
