import type { OwnRoute } from '@tuleruta/contract/schemas/routes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account';
import { useGuardedMutation, type GuardedMutation } from '@/hooks/routes/use-guarded-mutation';
import { callApi } from '@/services/api/client';
import { fetchOpenRequests } from '@/services/api/requests';
import { setRole, updateSessionUser } from '@/services/session';
import { showToast } from '@/services/toast';
import { findAffectedRiders, type AffectedRider } from '@/utils/route-changes';

interface RouteSelection {
  selectedIds: string[];
  setRouteSelected: (routeId: string, isSelected: boolean) => void;
  mutation: GuardedMutation<string[]>;
  hasChanges: boolean;
  isSaved: boolean;
}

const isActive = (route: OwnRoute): boolean => route.status === 'active';

/** Chooses which of `routes` stay active without Pro. Starts from those that are active now. */
export function useRouteSelection(routes: OwnRoute[]): RouteSelection {
  const { t } = useTranslation();
  const account = useAccount();
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  const [isSaved, setIsSaved] = useState(false);
  const isKept = (route: OwnRoute): boolean => overrides[route.id] ?? isActive(route);

  async function fetchAffectedRiders(keptIds: string[]): Promise<AffectedRider[]> {
    const routesToPause = routes.filter((route) => isActive(route) && !keptIds.includes(route.id));
    const requestLists = await Promise.all(routesToPause.map(({ id }) => fetchOpenRequests(id)));
    return findAffectedRiders(requestLists.flat(), { status: 'paused' });
  }

  const mutation = useGuardedMutation({
    fetchAffectedRiders,
    applyChange: (routeIds) => callApi('POST /api/routes/keep', { body: { routeIds } }),
    onSuccess: () => {
      // Without this, Home would prompt again until the account is refetched.
      updateSessionUser({ ...account, mustChooseRoutes: false });
      setRole('driver');
      showToast(t('pro.keep.savedToast'));
      setIsSaved(true);
    },
  });

  return {
    selectedIds: routes.filter(isKept).map(({ id }) => id),
    setRouteSelected: (routeId, isSelected) =>
      setOverrides({ ...overrides, [routeId]: isSelected }),
    mutation,
    hasChanges: routes.some((route) => isKept(route) !== isActive(route)),
    isSaved,
  };
}
