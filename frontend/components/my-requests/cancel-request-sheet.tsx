import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/shared/reason-sheet';
import { useRequestCancellation } from '@/hooks/my-requests/use-request-changes';

export function CancelRequestSheet({
  request,
  onClose,
}: {
  request: SeatRequest;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const cancellation = useRequestCancellation(onClose);
  const status = request.status === 'accepted' ? 'accepted' : 'pending';
  return (
    <ReasonSheet
      title={t(`myRequests.cancel.${status}.title`)}
      message={t(`myRequests.cancel.${status}.body`, { name: request.route.driver?.displayName })}
      presets={['scheduleChanged', 'foundRide']}
      confirmLabel={t(`myRequests.cancel.${status}.confirm`)}
      mutation={cancellation}
      onConfirm={(reason) => cancellation.mutate({ params: { id: request.id }, body: { reason } })}
      onClose={onClose}
    />
  );
}
