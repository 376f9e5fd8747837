import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import type { Route } from '@tuleruta/contract/schemas/routes';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CompletionSheet } from '@/components/rides/completion-sheet';
import { RetryBanner } from '@/components/rides/retry-banner';
import { SafetySheet } from '@/components/safety/safety-sheet';
import { AppText } from '@/components/shared/app-text';
import { Banner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { EmptyState } from '@/components/shared/empty-state';
import { IconButton } from '@/components/shared/icon-button';
import { PagedList } from '@/components/shared/paged-list';
import { Screen } from '@/components/shared/screen';
import { TopBar } from '@/components/shared/top-bar';
import { useRouteRiders } from '@/hooks/rides/use-route-riders';
import { openTabInRole } from '@/services/navigation';
import { CatchUpCard } from './catch-up-card';
import { PickupSheet } from './pickup-sheet';
import { RemoveRiderSheet } from './remove-rider-sheet';
import { RiderCard } from './rider-card';
import { SeatsByDayCard } from './seats-by-day-card';

type OpenSheet =
  | { kind: 'completion'; ride: Ride }
  | { kind: 'pickup' | 'remove' | 'safety'; request: SeatRequest };

export function RouteRidersScreen({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const { ridersQuery, recentRidesQuery, isTodayCompleted, completableToday, completableEarlier } =
    useRouteRiders(route.id);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const openCompletion = (ride: Ride): void => setSheet({ kind: 'completion', ride });
  const acceptedRequests = ridersQuery.data ?? [];

  const header = acceptedRequests.length > 0 && (
    <>
      {route.status === 'paused' && (
        <Banner tone="warning" icon="pause-circle-outline" message={t('routeRiders.paused')} />
      )}
      {isTodayCompleted && (
        <Banner icon="checkmark-circle" message={t('routeRiders.todayCompleted')} />
      )}
      <RetryBanner query={recentRidesQuery} />
      {completableEarlier.length > 0 && (
        <CatchUpCard rides={completableEarlier} onSelect={openCompletion} />
      )}
      <SeatsByDayCard route={route} acceptedRequests={acceptedRequests} />
      <AppText role="heading" variant="section">
        {t('routeRiders.listTitle')}
      </AppText>
    </>
  );
  const footer = completableToday && (
    <Button
      icon="checkmark-done"
      label={t('rides.completion.markToday')}
      requiresConnection
      onPress={() => openCompletion(completableToday)}
    />
  );

  return (
    <Screen footer={footer}>
      <TopBar
        title={t('routeRiders.title')}
        subtitle={t('rides.toDestination', { destination: route.destLabel })}
        actions={
          <IconButton
            variant="header"
            icon="ribbon-outline"
            label={t('history.title')}
            onPress={() => router.push('/history')}
          />
        }
      />
      <PagedList
        query={ridersQuery}
        items={ridersQuery.data}
        getKey={(request) => request.id}
        header={header}
        renderItem={(request) => (
          <RiderCard
            request={request}
            onEditPickup={() => setSheet({ kind: 'pickup', request })}
            onRemove={() => setSheet({ kind: 'remove', request })}
            onOpenSafety={() => setSheet({ kind: 'safety', request })}
          />
        )}
        empty={
          <EmptyState
            subject="requests"
            title={t('routeRiders.empty.title')}
            message={t('routeRiders.empty.body')}
          >
            <Button
              label={t('routeRiders.empty.action')}
              onPress={() => openTabInRole('/requests', 'driver')}
            />
          </EmptyState>
        }
      />
      {sheet?.kind === 'completion' && <CompletionSheet ride={sheet.ride} onClose={closeSheet} />}
      {sheet?.kind === 'pickup' && <PickupSheet request={sheet.request} onClose={closeSheet} />}
      {sheet?.kind === 'remove' && (
        <RemoveRiderSheet request={sheet.request} onClose={closeSheet} />
      )}
      {sheet?.kind === 'safety' && sheet.request.rider && (
        <SafetySheet person={sheet.request.rider} onClose={closeSheet} />
      )}
    </Screen>
  );
}
