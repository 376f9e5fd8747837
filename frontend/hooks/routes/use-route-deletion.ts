import { useTranslation } from 'react-i18next';
import { callApi } from '@/services/api/client';
import { fetchOpenRequests } from '@/services/api/requests';
import { showToast } from '@/services/toast';
import { findRidersAffectedByDeletion } from '@/utils/route-changes';
import { useGuardedMutation, type GuardedMutation } from './use-guarded-mutation';

/** Its input is the route's id. */
export function useRouteDeletion(onDeleted: () => void): GuardedMutation<string> {
  const { t } = useTranslation();
  return useGuardedMutation({
    fetchAffectedRiders: async (id) => findRidersAffectedByDeletion(await fetchOpenRequests(id)),
    applyChange: (id) => callApi('DELETE /api/routes/:id', { params: { id } }),
    alwaysConfirms: true,
    onSuccess: () => {
      showToast(t('myRoutes.deletedToast'));
      onDeleted();
    },
  });
}
