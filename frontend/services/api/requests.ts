import type { Input } from '@tuleruta/contract/api';
import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import { createPagedQuery, fetchAllPages, type PagedQuery } from './queries';

export const getRequestsQuery = (
  query: Input<'GET /api/requests'>['query'],
): PagedQuery<SeatRequest> =>
  createPagedQuery('GET /api/requests', { topic: 'requests', input: { query }, persist: true });

export const inboxQuery = getRequestsQuery({ as: 'driver', order: 'status' });

/** Every pending or accepted request on one of the driver's routes. */
export const fetchOpenRequests = (routeId: string): Promise<SeatRequest[]> =>
  fetchAllPages('GET /api/requests', { query: { as: 'driver', routeId, status: 'open' } });
