// The requests that the signed-in user sent as a rider.

import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import { queryClient } from '../query-client';
import { getRequestsQuery } from './requests';

export const ownRequestsQuery = getRequestsQuery({ as: 'rider', order: 'status' });

/** Writes `request` to the cached list, so that it shows without waiting for a refetch. */
export function cacheOwnRequest(request: SeatRequest): void {
  queryClient.setQueryData(ownRequestsQuery.queryKey, (list) => {
    if (!list) return undefined;
    const isListed = list.pages.some((page) => page.items.some(({ id }) => id === request.id));
    const pages = list.pages.map((page, index) => {
      const items = page.items.map((item) => (item.id === request.id ? request : item));
      return { ...page, items: index === 0 && !isListed ? [request, ...items] : items };
    });
    return { ...list, pages };
  });
}

export function findOwnRequests(routeId: string): SeatRequest[] {
  const pages = queryClient.getQueryData(ownRequestsQuery.queryKey)?.pages ?? [];
  return pages.flatMap((page) => page.items).filter((request) => request.routeId === routeId);
}
