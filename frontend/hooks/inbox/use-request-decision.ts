import { useTranslation } from 'react-i18next';
import { useApiMutation, type ApiMutation } from '@/hooks/use-api-mutation';
import { upsertCachedItem } from '@/services/api/paged-cache';
import { inboxQuery } from '@/services/api/requests';
import { showToast } from '@/services/toast';

type Decision = 'accept' | 'decline';

export function useRequestDecision(
  decision: Decision,
  onSuccess?: () => void,
): ApiMutation<`POST /api/requests/:id/${Decision}`> {
  const { t } = useTranslation();
  return useApiMutation(`POST /api/requests/:id/${decision}`, {
    invalidates: ['requests', 'routes', 'rides'],
    onSuccess: (request) => {
      upsertCachedItem(inboxQuery, request);
      showToast(t(`inbox.toasts.${decision}`, { name: request.rider?.displayName }));
      onSuccess?.();
    },
  });
}
