import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/shared/menu-row';
import { useAccount } from '@/contexts/account';

export function CarMenuRow(): ReactNode {
  const { t } = useTranslation();
  const { car } = useAccount();
  return (
    <MenuRow
      icon="car-outline"
      label={t('profile.car.title')}
      description={car ? `${car.make} ${car.model}` : t('profile.car.summary')}
      onPress={() => router.navigate('/settings/car')}
    />
  );
}
