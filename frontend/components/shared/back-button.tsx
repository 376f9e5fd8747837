import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '@/services/navigation';
import { IconButton } from './icon-button';

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="header"
      icon="arrow-back"
      label={t('common.back')}
      onPress={navigateBack}
    />
  );
}
