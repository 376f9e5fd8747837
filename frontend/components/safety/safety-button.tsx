import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/icon-button';

export function SafetyButton(
  props: Pick<ComponentProps<typeof IconButton>, 'onPress' | 'variant'>,
): ReactNode {
  const { t } = useTranslation();
  return <IconButton {...props} icon="shield-outline" label={t('safety.open')} />;
}
