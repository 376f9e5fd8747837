import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/shared/card';
import { RetryBanner } from '@/components/shared/retry-banner';
import { useUpcomingRides } from '@/hooks/rides/use-upcoming-rides';
import { refetchFailedQueries } from '@/services/api/invalidation';
import { findNextLeg, groupRidesByRoute, isUnseenCancellation } from '@/utils/rides';
import { CancellationBanner } from './cancellation-banner';
import { CompletionShortcuts } from './completion-shortcuts';
import { NextRidePeople, NextRideTrip } from './next-ride-details';
import { RideChangeBanners } from './ride-change-banners';
import { StaleRidesWarning } from './stale-rides-warning';
import { WeekLink } from './week-link';

interface NextRideStripProps {
  isCollapsed?: boolean;
}

/** Leads Home for both roles. A person without rides gets no card. */
export function NextRideStrip({ isCollapsed }: NextRideStripProps): ReactNode {
  const { t } = useTranslation();
  const { query, rides, now, today } = useUpcomingRides();
  const nextLeg = findNextLeg(rides, now);

  return (
    <>
      <RideChangeBanners />
      {groupRidesByRoute(rides.filter(isUnseenCancellation)).map((route) => (
        <CancellationBanner key={route.firstRide.routeId} {...route} />
      ))}
      {rides.length === 0 && (
        <RetryBanner
          query={{ error: query.error, refetch: refetchFailedQueries }}
          message={t('rides.loadFailed')}
        />
      )}
      {rides.length > 0 && (
        <Card testID="next-ride">
          <WeekLink nextLeg={nextLeg} />
          <StaleRidesWarning query={query} />
          {nextLeg && !isCollapsed && <NextRideTrip {...nextLeg} />}
          <CompletionShortcuts rides={rides} today={today} />
          {nextLeg && !isCollapsed && <NextRidePeople ride={nextLeg.ride} />}
        </Card>
      )}
    </>
  );
}
