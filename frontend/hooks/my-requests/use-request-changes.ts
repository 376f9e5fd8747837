// A rider's changes to their own request.

import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { Topic } from '@tuleruta/contract/socket';
import { useTranslation } from 'react-i18next';
import { useApiMutation, type ApiMutation } from '@/hooks/use-api-mutation';
import { cacheOwnRequest } from '@/services/api/own-requests';
import { showToast } from '@/services/toast';

const AFFECTED_TOPICS: Topic[] = ['requests', 'routes', 'rides'];

const getMutationOptions = (successMessage: string, onSuccess: () => void) => ({
  invalidates: AFFECTED_TOPICS,
  onSuccess(request: SeatRequest): void {
    cacheOwnRequest(request);
    showToast(successMessage);
    onSuccess();
  },
});

export function useRequestCancellation(
  onSuccess: () => void,
): ApiMutation<'POST /api/requests/:id/cancel'> {
  const { t } = useTranslation();
  return useApiMutation(
    'POST /api/requests/:id/cancel',
    getMutationOptions(t('myRequests.cancel.done'), onSuccess),
  );
}

export function useRequestDaysUpdate(
  onSuccess: () => void,
): ApiMutation<'PATCH /api/requests/:id'> {
  const { t } = useTranslation();
  return useApiMutation(
    'PATCH /api/requests/:id',
    getMutationOptions(t('myRequests.dropDays.done'), onSuccess),
  );
}
