import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/shared/menu-row';
import { overviewQuery } from '@/services/api/staff';

export function StaffMenuRow(): ReactNode {
  const { t } = useTranslation();
  const count = useQuery(overviewQuery).data?.openReports;
  return (
    <MenuRow
      icon="shield-checkmark-outline"
      label={t('staff.title')}
      description={count ? t('staff.reports.openCount', { count }) : undefined}
      onPress={() => router.navigate('/staff')}
    />
  );
}
