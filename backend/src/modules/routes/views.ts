import type { OwnRoute, RouteDetail } from '@tuleruta/contract/schemas/routes';
import { toTrackRecord } from '../requests/track-record';
import { toRoute } from '../search/route-view';
import { toCar } from '../users/views';
import type { OwnRouteRow, RouteDetailRow } from './repository';

export const toOwnRoute = (row: OwnRouteRow): OwnRoute => ({
  ...toRoute(row),
  pendingCount: row.pendingCount,
  riderCount: row.riderCount,
});

export function toRouteDetail(row: RouteDetailRow, viewerId: string): RouteDetail {
  const withPlate = row.driverId === viewerId || row.myRequest?.status === 'accepted';
  return {
    ...toRoute(row),
    myRequest: row.myRequest,
    car: toCar(row.car, { withPlate }),
    record: toTrackRecord(row.record),
  };
}
