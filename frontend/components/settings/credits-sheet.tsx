import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { BottomSheet } from '@/components/shared/bottom-sheet';

export function CreditsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('credits.title')} onClose={onClose}>
      <AppText role="heading" variant="section">
        {t('credits.data.title')}
      </AppText>
      <AppText>{t('credits.data.text')}</AppText>
      <AppText role="heading" variant="section">
        {t('credits.fonts.title')}
      </AppText>
      <AppText>{t('credits.fonts.text')}</AppText>
    </BottomSheet>
  );
}
