import { useTranslation } from 'react-i18next';
import { fetchOpenRequests } from '@/services/api/requests';
import { deleteRoute } from '@/services/api/routes';
import { showToast } from '@/services/toast';
import { findRidersAffectedByDeletion } from '@/utils/route-changes';
import { useGuardedMutation, type GuardedMutation } from './use-guarded-mutation';

/** Its input is the route's id. */
export function useRouteDeletion(onDeleted: () => void): GuardedMutation<string> {
  const { t } = useTranslation();
  return useGuardedMutation({
    fetchAffectedRiders: async (id) => findRidersAffectedByDeletion(await fetchOpenRequests(id)),
    applyChange: deleteRoute,
    alwaysConfirms: true,
    onSuccess: () => {
      showToast(t('myRoutes.deletedToast'));
      onDeleted();
    },
  });
}
