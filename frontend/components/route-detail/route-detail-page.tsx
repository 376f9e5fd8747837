import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Banner } from '@/components/shared/banner';
import { Deferred } from '@/components/shared/deferred';
import { RetryBanner } from '@/components/shared/retry-banner';
import { Screen } from '@/components/shared/screen';
import { ScrollPage } from '@/components/shared/scroll-page';
import { UnsavedChangesGuard } from '@/components/shared/unsaved-changes-guard';
import { useAccount } from '@/contexts/account';
import type { DisplayedRoute } from '@/hooks/route-detail/use-route-detail';
import { useSeatRequestForm } from '@/hooks/route-detail/use-seat-request-form';
import { isOpenStatus } from '@/utils/request-status';
import { DriverCard } from './driver-card';
import { RouteDetailHeader } from './route-detail-header';
import { RouteFactsCard } from './route-facts-card';
import { OpenRequestFooter, OwnRouteFooter, SeatRequestFooter } from './route-footers';
import { SeatRequestFields } from './seat-request-fields';

interface RouteDetailPageProps {
  route: DisplayedRoute;
  query: UseQueryResult;
  preferredDays: number[];
  onOpenSafety: () => void;
}

export function RouteDetailPage({
  route,
  query,
  preferredDays,
  onOpenSafety,
}: RouteDetailPageProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToForm = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });
  const form = useSeatRequestForm(route, preferredDays);

  const isOwnRoute = route.driverId === account.id;
  const isPaused = route.status === 'paused';
  const openRequest =
    route.myRequest && isOpenStatus(route.myRequest.status) ? route.myRequest : null;
  const canRequest = !isOwnRoute && !isPaused && !openRequest;

  let footer: ReactNode = null;
  if (isOwnRoute) footer = <OwnRouteFooter routeId={route.id} />;
  else if (openRequest) footer = <OpenRequestFooter request={openRequest} />;
  else if (canRequest)
    footer = <SeatRequestFooter route={route} form={form} onShowFields={scrollToForm} />;

  return (
    <Screen footer={footer}>
      <ScrollPage
        ref={scrollViewRef}
        hero={
          <RouteDetailHeader route={route} onOpenSafety={isOwnRoute ? undefined : onOpenSafety} />
        }
      >
        {isPaused && (
          <Banner tone="warning" icon="pause-circle-outline" message={t('routeDetail.paused')} />
        )}
        <RetryBanner query={query} />
        <RouteFactsCard route={route} />
        <Deferred>
          <DriverCard route={route} />
          {canRequest && <SeatRequestFields route={route} form={form} />}
        </Deferred>
      </ScrollPage>
      <UnsavedChangesGuard hasChanges={canRequest && form.hasUnsentNote} isSaved={false} />
    </Screen>
  );
}
