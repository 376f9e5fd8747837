import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/shared/reason-sheet';
import { useRequestDecision } from '@/hooks/inbox/use-request-decision';

interface DeclineSheetProps {
  request: SeatRequest;
  onClose: () => void;
}

export function DeclineSheet({ request, onClose }: DeclineSheetProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useRequestDecision('decline', onClose);
  return (
    <ReasonSheet
      title={t('inbox.declineSheet.title')}
      message={t('inbox.declineSheet.body', { name: request.rider?.displayName })}
      presets={['carFull', 'tooFar', 'scheduleChanged']}
      confirmLabel={t('inbox.declineSheet.confirm')}
      mutation={mutation}
      onConfirm={(reason) => mutation.mutate({ params: { id: request.id }, body: { reason } })}
      onClose={onClose}
    />
  );
}
