import type { Input } from '@tuleruta/contract/api';
import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import { createPagedQuery, type PagedQuery } from './queries';

export const getRequestsQuery = (
  query: Input<'GET /api/requests'>['query'],
): PagedQuery<SeatRequest> =>
  createPagedQuery('GET /api/requests', { topic: 'requests', input: { query }, persist: true });
