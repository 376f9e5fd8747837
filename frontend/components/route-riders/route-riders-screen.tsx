import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import type { Route } from '@tuleruta/contract/schemas/routes';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CompletionSheet } from '@/components/rides/completion-sheet';
import { RetryBanner } from '@/components/shared/retry-banner';
import { SafetySheet } from '@/components/safety/safety-sheet';
import { Banner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { IconButton } from '@/components/shared/icon-button';
import { Column } from '@/components/shared/layout';
import { QueryFallback } from '@/components/shared/query-fallback';
import { Screen } from '@/components/shared/screen';
import { ScrollPage } from '@/components/shared/scroll-page';
import { TopBar } from '@/components/shared/top-bar';
import { useRouteRiders } from '@/hooks/rides/use-route-riders';
import { useFormatters } from '@/hooks/use-formatters';
import { shortenPlaceLabel } from '@/utils/shorten-place-label';
import { CatchUpCard } from './catch-up-card';
import { NoRiders } from './no-riders';
import { PickupSheet } from './pickup-sheet';
import { RemoveRiderSheet } from './remove-rider-sheet';
import { RiderCard } from './rider-card';
import { SeatsByDayCard } from './seats-by-day-card';

type OpenSheet =
  | { kind: 'completion'; ride: Ride }
  | { kind: 'pickup' | 'remove' | 'safety'; request: SeatRequest };

export function RouteRidersScreen({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { ridersQuery, combinedQuery, isTodayCompleted, completableToday, completableEarlier } =
    useRouteRiders(route.id);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const openCompletion = (ride: Ride): void => setSheet({ kind: 'completion', ride });
  const acceptedRequests = ridersQuery.data ?? [];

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
        subtitle={`${formatTime(route.departTime)} · ${shortenPlaceLabel(route.destLabel)}`}
        actions={
          <IconButton
            variant="header"
            icon="ribbon-outline"
            label={t('history.title')}
            onPress={() => router.push('/history')}
          />
        }
      />
      <ScrollPage>
        {ridersQuery.data ? (
          <RetryBanner query={combinedQuery} message={t('routeRiders.refreshFailed')} />
        ) : (
          <QueryFallback query={ridersQuery} />
        )}
        {ridersQuery.data?.length === 0 && <NoRiders route={route} />}
        {acceptedRequests.length > 0 && (
          <Column gap="md">
            {route.status === 'paused' && (
              <Banner
                tone="warning"
                icon="pause-circle-outline"
                message={t('routeRiders.paused')}
              />
            )}
            {isTodayCompleted && (
              <Banner icon="checkmark-circle" message={t('routeRiders.todayCompleted')} />
            )}
            {completableEarlier.length > 0 && (
              <CatchUpCard rides={completableEarlier} onSelect={openCompletion} />
            )}
            {acceptedRequests.map((request) => (
              <RiderCard
                key={request.id}
                request={request}
                onEditPickup={() => setSheet({ kind: 'pickup', request })}
                onRemove={() => setSheet({ kind: 'remove', request })}
                onOpenSafety={() => setSheet({ kind: 'safety', request })}
              />
            ))}
            <SeatsByDayCard route={route} acceptedRequests={acceptedRequests} />
          </Column>
        )}
      </ScrollPage>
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
