// The requests that the signed-in user sent as a rider.

import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import { queryClient } from '../query-client';
import { upsertCachedItem } from './paged-cache';
import { getRequestsQuery } from './requests';

export const ownRequestsQuery = getRequestsQuery({ as: 'rider', order: 'status' });

export const cacheOwnRequest = (request: SeatRequest): void =>
  upsertCachedItem(ownRequestsQuery, request);

export function findOwnRequests(routeId: string): SeatRequest[] {
  const pages = queryClient.getQueryData(ownRequestsQuery.queryKey)?.pages ?? [];
  return pages.flatMap((page) => page.items).filter((request) => request.routeId === routeId);
}
