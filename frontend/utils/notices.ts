import type { Notice, NoticeKind } from '@tuleruta/contract/schemas/notices';

const RIDES_ENDED_KINDS: NoticeKind[] = ['route_paused', 'route_deleted', 'request_removed'];
const RIDES_STARTED_KINDS: NoticeKind[] = ['route_resumed', 'request_accepted'];

/** The notices that ended a rider's rides on a route and still hold. */
function listRideEndings(notices: Notice[]): Notice[] {
  const changes = notices.filter(
    ({ kind }) => RIDES_ENDED_KINDS.includes(kind) || RIDES_STARTED_KINDS.includes(kind),
  );
  const isLatestOfRoute = (notice: Notice): boolean =>
    changes.find(({ routeId }) => routeId === notice.routeId) === notice;
  return changes.filter(isLatestOfRoute).filter(({ kind }) => RIDES_ENDED_KINDS.includes(kind));
}

/** Unseen endings, then unseen edits to the other routes, oldest first. `notices` is newest first. */
export function listUnseenRideChanges(notices: Notice[]): Notice[] {
  const endings = listRideEndings(notices);
  const endedRouteIds = endings.map(({ routeId }) => routeId);
  const edits = notices.filter(
    ({ kind, routeId }) => kind === 'route_edited' && !endedRouteIds.includes(routeId),
  );
  return [...endings, ...edits.reverse()].filter(({ seen }) => !seen);
}
