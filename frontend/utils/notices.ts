import type { Notice, NoticeKind } from '@tuleruta/contract/schemas/notices';

const RIDES_ENDED_KINDS: NoticeKind[] = ['route_paused', 'route_deleted', 'request_removed'];
const RIDES_STARTED_KINDS: NoticeKind[] = ['route_resumed', 'request_accepted'];

/** The unseen notices that ended a rider's rides on a route and still hold. `notices` is newest first. */
export function listUnseenRideEndings(notices: Notice[]): Notice[] {
  const changes = notices.filter(
    ({ kind }) => RIDES_ENDED_KINDS.includes(kind) || RIDES_STARTED_KINDS.includes(kind),
  );
  const isLatestOfRoute = (notice: Notice): boolean =>
    changes.find(({ routeId }) => routeId === notice.routeId) === notice;
  return changes
    .filter(isLatestOfRoute)
    .filter(({ kind, seen }) => RIDES_ENDED_KINDS.includes(kind) && !seen);
}
