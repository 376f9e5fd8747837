import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import type {
  OwnRoute,
  RouteChanges,
  RouteDetail,
  RouteFields,
} from '@tuleruta/contract/schemas/routes';
import { getRouteChanges, hasChanges } from '@/utils/route-changes';
import { callApi } from './client';
import { createPagedQuery, createQuery, fetchAllPages, type ApiQuery } from './queries';

export const ownRoutesQuery = createPagedQuery('GET /api/routes/mine', {
  topic: 'routes',
  persist: true,
});

export const getRouteQuery = (id: string): ApiQuery<RouteDetail> =>
  createQuery('GET /api/routes/:id', { topic: 'routes', input: { params: { id } }, persist: true });

export const allOwnRoutesQuery = queryOptions({
  queryKey: ['routes', 'all-own-routes'],
  queryFn: () => fetchAllPages('GET /api/routes/mine'),
});

/** Fetched once for each form: never an outdated cached copy, and never replaced while in use. */
export const getRouteSnapshotQuery = (id: string): UseQueryOptions<RouteDetail> => ({
  ...createQuery('GET /api/routes/:id', { topic: 'static', input: { params: { id } } }),
  staleTime: 'static',
  gcTime: 0,
});

export const updateRoute = (id: string, changes: RouteChanges): Promise<OwnRoute> =>
  callApi('PATCH /api/routes/:id', { params: { id }, body: changes });

export async function createRoute(fields: RouteFields, clientId: string): Promise<OwnRoute> {
  const route = await callApi('POST /api/routes', { body: { ...fields, clientId } });
  // A retry after a lost response returns the first attempt's route, without edits made since.
  const laterEdits = getRouteChanges(route, fields);
  return hasChanges(laterEdits) ? updateRoute(route.id, laterEdits) : route;
}
