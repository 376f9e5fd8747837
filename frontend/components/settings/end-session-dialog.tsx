import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/banner';
import { Dialog } from '@/components/shared/dialog';
import { useUnsentMessageCount } from '@/hooks/chat/use-unsent-message-count';
import { deleteAccount, signOut, signOutEverywhere } from '@/services/sign-out';

const ACTIONS = { signOut, signOutEverywhere, deleteAccount };

export type EndSessionAction = keyof typeof ACTIONS;

export function EndSessionDialog({
  action,
  onClose,
}: {
  action: EndSessionAction;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const unsentCount = useUnsentMessageCount();
  const mutation = useMutation({ mutationFn: ACTIONS[action] });
  return (
    <Dialog
      icon={action === 'deleteAccount' ? 'trash-outline' : 'log-out-outline'}
      tone="error"
      title={t(`settings.${action}.title`)}
      message={t(`settings.${action}.message`)}
      confirmButton={{
        label: t(`settings.${action}.action`),
        loading: mutation.isPending,
        requiresConnection: action !== 'signOut',
        onPress: mutation.mutate,
      }}
      error={mutation.error}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={t('settings.signOut.unsent', { count: unsentCount })}
        />
      )}
    </Dialog>
  );
}
