import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRoute } from '@/components/route-detail/missing-route';
import { RouteDetailPage } from '@/components/route-detail/route-detail-page';
import { QueryFallback } from '@/components/shared/query-fallback';
import { Screen } from '@/components/shared/screen';
import { ScrollPage } from '@/components/shared/scroll-page';
import { TopBar } from '@/components/shared/top-bar';
import { useRouteDetail } from '@/hooks/route-detail/use-route-detail';

/** `days` is optional: the comma-separated weekdays that the rider searched for. */
export default function RouteDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, days } = useLocalSearchParams<{ id: string; days?: string }>();
  const { query, route, isMissing } = useRouteDetail(id);

  if (route) {
    const preferredDays = days ? String(days).split(',').map(Number) : route.days;
    return (
      <RouteDetailPage key={route.id} route={route} query={query} preferredDays={preferredDays} />
    );
  }
  return (
    <Screen>
      <TopBar title={t('routeDetail.title')} />
      <ScrollPage>{isMissing ? <MissingRoute /> : <QueryFallback query={query} />}</ScrollPage>
    </Screen>
  );
}
