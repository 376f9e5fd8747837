import { LATE_SKIP_HOURS } from '@tuleruta/contract/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/banner';

export function LateSkipWarning(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      message={t('week.skip.lateWarning', { hours: LATE_SKIP_HOURS })}
    />
  );
}
