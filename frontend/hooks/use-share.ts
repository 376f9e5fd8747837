import { useTranslation } from 'react-i18next';
import { shareText } from '@/services/share';
import { showToast } from '@/services/toast';

/** Returns a function that shares a text, and says so if it was copied instead or failed. */
export function useShare(): (message: string) => void {
  const { t } = useTranslation();
  return (message) => {
    shareText(message).then(
      ({ isCopied }) => isCopied && showToast(t('sharing.copied')),
      () => showToast(t('sharing.failed'), 'info'),
    );
  };
}
