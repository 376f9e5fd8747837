import { useQuery } from '@tanstack/react-query';
import type { DayFigures } from '@tuleruta/contract/schemas/staff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/shared/query-fallback';
import { ScrollPage } from '@/components/shared/scroll-page';
import { overviewQuery } from '@/services/api/staff';
import { MetricChart } from './metric-chart';

type Figure = Exclude<keyof DayFigures, 'date'>;

export function OverviewCharts(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(overviewQuery);
  if (!query.data) {
    return (
      <ScrollPage>
        <QueryFallback query={query} />
      </ScrollPage>
    );
  }

  const { days } = query.data;
  const getLatest = (figure: Figure): number => days.at(-1)?.[figure] ?? 0;
  const getSum = (figure: Figure): number => days.reduce((sum, day) => sum + day[figure], 0);

  return (
    <ScrollPage>
      <MetricChart
        days={days}
        metric="activeRoutes"
        headline={getLatest('activeRoutes')}
        caption={t('staff.overview.today')}
      />
      <MetricChart
        days={days}
        metric="seatsFilled"
        headline={getLatest('seatsFilled')}
        caption={t('staff.overview.todayOutOf', { total: getLatest('seatsOffered') })}
      />
      <MetricChart
        days={days}
        metric="ridesCompleted"
        headline={getSum('ridesCompleted')}
        caption={t('staff.overview.period')}
      />
      <MetricChart
        days={days}
        metric="emptySearches"
        headline={getSum('emptySearches')}
        caption={t('staff.overview.periodOutOf', { total: getSum('searches') })}
      />
    </ScrollPage>
  );
}
