import type { Person } from '@tuleruta/contract/schemas/users';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRoute } from '@/components/route-detail/missing-route';
import { RouteDetailPage } from '@/components/route-detail/route-detail-page';
import { SafetySheet } from '@/components/safety/safety-sheet';
import { QueryFallback } from '@/components/shared/query-fallback';
import { Screen } from '@/components/shared/screen';
import { ScrollPage } from '@/components/shared/scroll-page';
import { TopBar } from '@/components/shared/top-bar';
import { useRouteDetail } from '@/hooks/route-detail/use-route-detail';
import { navigateBack } from '@/services/navigation';

/** `days` is optional: the comma-separated weekdays that the rider searched for. */
export default function RouteDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, days } = useLocalSearchParams<{ id: string; days?: string | string[] }>();
  const { query, route, isMissing } = useRouteDetail(id);
  // Held here because a block hides the route, which unmounts its page.
  const [safetyTarget, setSafetyTarget] = useState<Person | null>(null);

  return (
    <>
      {route ? (
        <RouteDetailPage
          key={route.id}
          route={route}
          query={query}
          preferredDays={days ? String(days).split(',').map(Number) : route.days}
          onOpenSafety={() => setSafetyTarget(route.driver)}
        />
      ) : (
        <Screen>
          <TopBar title={t('routeDetail.title')} />
          <ScrollPage>{isMissing ? <MissingRoute /> : <QueryFallback query={query} />}</ScrollPage>
        </Screen>
      )}
      {safetyTarget && (
        <SafetySheet
          person={safetyTarget}
          routeId={id}
          onBlocked={navigateBack}
          onClose={() => setSafetyTarget(null)}
        />
      )}
    </>
  );
}
