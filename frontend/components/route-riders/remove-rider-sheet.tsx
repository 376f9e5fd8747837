import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/shared/reason-sheet';
import { useApiMutation } from '@/hooks/use-api-mutation';
import { showToast } from '@/services/toast';

interface RemoveRiderSheetProps {
  request: SeatRequest;
  onClose: () => void;
}

export function RemoveRiderSheet({ request, onClose }: RemoveRiderSheetProps): ReactNode {
  const { t } = useTranslation();
  const name = request.rider?.displayName;
  const mutation = useApiMutation('POST /api/requests/:id/remove', {
    invalidates: ['requests', 'routes', 'rides'],
    onSuccess() {
      onClose();
      showToast(t('routeRiders.remove.success', { name }));
    },
  });

  return (
    <ReasonSheet
      title={t('routeRiders.remove.title', { name })}
      message={t('routeRiders.remove.message')}
      presets={['noShow', 'tooFar', 'seatNeeded']}
      confirmLabel={t('routeRiders.remove.action')}
      mutation={mutation}
      onConfirm={(reason) => mutation.mutate({ params: { id: request.id }, body: { reason } })}
      onClose={onClose}
    />
  );
}
