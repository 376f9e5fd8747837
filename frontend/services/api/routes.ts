import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import type {
  OwnRoute,
  RouteChanges,
  RouteDetail,
  RouteFields,
} from '@tuleruta/contract/schemas/routes';
import { getRouteChanges, hasChanges } from '@/utils/route-changes';
import { callApi } from './client';
import { removeCachedItem, upsertCachedItem } from './paged-cache';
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

export async function updateRoute(id: string, changes: RouteChanges): Promise<OwnRoute> {
  const route = await callApi('PATCH /api/routes/:id', { params: { id }, body: changes });
  upsertCachedItem(ownRoutesQuery, route);
  return route;
}

export async function deleteRoute(id: string): Promise<void> {
  await callApi('DELETE /api/routes/:id', { params: { id } });
  removeCachedItem(ownRoutesQuery, id);
}

export async function createRoute(fields: RouteFields, clientId: string): Promise<OwnRoute> {
  const route = await callApi('POST /api/routes', { body: { ...fields, clientId } });
  upsertCachedItem(ownRoutesQuery, route);
  // A retry after a lost response returns the first attempt's route, without edits made since.
  const laterEdits = getRouteChanges(route, fields);
  return hasChanges(laterEdits) ? updateRoute(route.id, laterEdits) : route;
}
