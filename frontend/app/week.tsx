import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shared/screen';
import { TopBar } from '@/components/shared/top-bar';
import { WeekContent } from '@/components/week/week-content';

export default function WeekScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar title={t('week.title')} />
      <WeekContent />
    </Screen>
  );
}
