import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RouteDetail } from '@tuleruta/contract/schemas/routes';
import { getFailureCode } from '@/services/api/api-error';
import { findOwnRequests } from '@/services/api/own-requests';
import { getRouteQuery } from '@/services/api/routes';
import { findSearchResult } from '@/services/last-search';
import { isOpenStatus } from '@/utils/request-status';

/** A route taken from a list lacks `car` and `record` until its own response arrives. */
export type DisplayedRoute = Omit<RouteDetail, 'car' | 'record'> & Partial<RouteDetail>;

interface RouteDetailState {
  query: UseQueryResult<RouteDetail>;
  route: DisplayedRoute | undefined;
  /** The route was deleted, a block hides it, or `routeId` is malformed. */
  isMissing: boolean;
}

function findListedRoute(routeId: string): DisplayedRoute | undefined {
  const openRequest = findOwnRequests(routeId).find(({ status }) => isOpenStatus(status));
  if (!openRequest?.conversationId) return findSearchResult(routeId);
  const { id, status, conversationId, route } = openRequest;
  return { ...route, myRequest: { id, status, conversationId } };
}

export function useRouteDetail(routeId: string): RouteDetailState {
  // The socket reports a route's changes only to its driver and riders, so each visit refetches.
  const query = useQuery({ ...getRouteQuery(routeId), staleTime: 0 });
  const isMissing = ['NOT_FOUND', 'INVALID_INPUT'].includes(getFailureCode(query.error));
  return {
    query,
    isMissing,
    route: isMissing ? undefined : (query.data ?? findListedRoute(routeId)),
  };
}
