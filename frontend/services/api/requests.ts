import { queryOptions } from '@tanstack/react-query';
import type { Input } from '@tuleruta/contract/api';
import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import { createPagedQuery, fetchAllPages, OFFLINE_RETENTION_MS, type PagedQuery } from './queries';

export const getRequestsQuery = (
  query: Input<'GET /api/requests'>['query'],
): PagedQuery<SeatRequest> =>
  createPagedQuery('GET /api/requests', { topic: 'requests', input: { query }, persist: true });

export const inboxQuery = getRequestsQuery({ as: 'driver', order: 'status' });

/** The riders of all the driver's routes, so that each route's can be read offline. */
export const acceptedRequestsQuery = queryOptions({
  queryKey: ['requests', 'all-accepted'],
  queryFn: () =>
    fetchAllPages('GET /api/requests', { query: { as: 'driver', status: 'accepted' } }),
  meta: { persist: true },
  gcTime: OFFLINE_RETENTION_MS,
});

/** Every pending or accepted request on one of the driver's routes. */
export const fetchOpenRequests = (routeId: string): Promise<SeatRequest[]> =>
  fetchAllPages('GET /api/requests', { query: { as: 'driver', routeId, status: 'open' } });
