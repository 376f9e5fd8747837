import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/shared/reason-sheet';
import { useApiMutation } from '@/hooks/use-api-mutation';
import { showToast } from '@/services/toast';

export function CloseReportSheet({
  reportId,
  onClose,
}: {
  reportId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const closeReport = useApiMutation('POST /api/staff/reports/:id/close', {
    invalidates: ['staff'],
    onSuccess() {
      showToast(t('staff.reports.closed'));
      onClose();
    },
  });
  return (
    <ReasonSheet
      title={t('staff.reports.close')}
      message={t('staff.reports.closeMessage')}
      reasonLabel={t('staff.actions.note')}
      confirmLabel={t('staff.reports.close')}
      confirmVariant="primary"
      mutation={closeReport}
      onConfirm={(note) => closeReport.mutate({ params: { id: reportId }, body: { note } })}
      onClose={onClose}
    />
  );
}
