import type { Input } from '@tuleruta/contract/api';
import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import { queryClient } from '../query-client';
import { createPagedQuery, fetchAllPages, type PagedQuery } from './queries';

export const getRequestsQuery = (
  query: Input<'GET /api/requests'>['query'],
): PagedQuery<SeatRequest> =>
  createPagedQuery('GET /api/requests', { topic: 'requests', input: { query }, persist: true });

export const inboxQuery = getRequestsQuery({ as: 'driver', order: 'status' });

/** Every pending or accepted request on one of the driver's routes. */
export const fetchOpenRequests = (routeId: string): Promise<SeatRequest[]> =>
  fetchAllPages('GET /api/requests', { query: { as: 'driver', routeId, status: 'open' } });

/** Writes `request` to the cache of `query`, so that it shows without waiting for a refetch. */
export function cacheRequest(query: PagedQuery<SeatRequest>, request: SeatRequest): void {
  queryClient.setQueryData(query.queryKey, (list) => {
    if (!list) return undefined;
    const isListed = list.pages.some((page) => page.items.some(({ id }) => id === request.id));
    const pages = list.pages.map((page, index) => {
      const items = page.items.map((item) => (item.id === request.id ? request : item));
      return { ...page, items: index === 0 && !isListed ? [request, ...items] : items };
    });
    return { ...list, pages };
  });
}
