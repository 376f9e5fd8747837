import type { Route } from '@tuleruta/contract/schemas/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/banner';
import { useFormatters } from '@/hooks/use-formatters';
import { getFullDays } from '@/utils/seat-availability';

/** Tells a rider which of `days` have no free seat. Renders nothing if all of them have one. */
export function FullDaysWarning({ route, days }: { route: Route; days: number[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDays } = useFormatters();
  const fullDays = getFullDays(route, days);
  if (fullDays.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="people-outline"
      message={t('requests.fullDays', { days: formatDays(fullDays) })}
    />
  );
}
