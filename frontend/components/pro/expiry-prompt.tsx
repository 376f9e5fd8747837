import { useIsFocused } from '@react-navigation/native';
import { FREE_ROUTES } from '@tuleruta/contract/limits';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/shared/dialog';

/** Asks once per mount. After that, `ChooseRoutesBanner` is the reminder. */
export function ExpiryPrompt(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || !isFocused) return null;

  function openRouteSelection(): void {
    setIsDismissed(true);
    router.navigate('/keep-routes');
  }

  return (
    <Dialog
      icon="pause"
      tone="warning"
      title={t('pro.expired.title')}
      message={t('pro.expired.body', { limit: FREE_ROUTES })}
      confirmButton={{ label: t('pro.keep.choose'), onPress: openRouteSelection }}
      cancelLabel={t('pro.notNow')}
      onClose={() => setIsDismissed(true)}
    />
  );
}
