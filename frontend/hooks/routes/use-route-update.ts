import type { RouteChanges } from '@tuleruta/contract/schemas/routes';
import { fetchOpenRequests } from '@/services/api/requests';
import { updateRoute } from '@/services/api/routes';
import { findAffectedRiders } from '@/utils/route-changes';
import { useGuardedMutation, type GuardedMutation } from './use-guarded-mutation';

interface RouteUpdateCallbacks {
  onSuccess: (changes: RouteChanges) => void;
  onError?: (error: Error) => void;
}

export const useRouteUpdate = (
  routeId: string,
  callbacks: RouteUpdateCallbacks,
): GuardedMutation<RouteChanges> =>
  useGuardedMutation({
    fetchAffectedRiders: async (changes) =>
      findAffectedRiders(await fetchOpenRequests(routeId), changes),
    applyChange: (changes) => updateRoute(routeId, changes),
    ...callbacks,
  });
