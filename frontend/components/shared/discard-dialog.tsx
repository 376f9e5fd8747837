import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './dialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="create-outline"
      tone="error"
      title={t('common.discard.title')}
      message={t('common.discard.body')}
      confirmButton={{ label: t('common.discard.confirm'), onPress: onDiscard }}
      cancelLabel={t('common.discard.cancel')}
      onClose={onClose}
    />
  );
}
