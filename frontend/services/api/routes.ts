import type { RouteDetail } from '@tuleruta/contract/schemas/routes';
import { createPagedQuery, createQuery, type ApiQuery } from './queries';

export const ownRoutesQuery = createPagedQuery('GET /api/routes/mine', {
  topic: 'routes',
  persist: true,
});

export const getRouteQuery = (id: string): ApiQuery<RouteDetail> =>
  createQuery('GET /api/routes/:id', { topic: 'routes', input: { params: { id } }, persist: true });
