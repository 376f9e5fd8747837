import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/shared/card';
import { useUpcomingRides } from '@/hooks/rides/use-upcoming-rides';
import { findNextLeg, groupRidesByRoute, isUnseenCancellation } from '@/utils/rides';
import { CancellationBanner } from './cancellation-banner';
import { CompletionShortcuts } from './completion-shortcuts';
import { EndedRidesBanners } from './ended-rides-banners';
import { NextRideDetails } from './next-ride-details';
import { RetryBanner } from '@/components/shared/retry-banner';
import { StaleRidesWarning } from './stale-rides-warning';
import { WeekLink } from './week-link';

/** Leads Home for both roles. A person without rides gets no card. */
export function NextRideStrip({ isCollapsed }: { isCollapsed?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { query, rides, now, today } = useUpcomingRides();
  const nextLeg = findNextLeg(rides, now);

  return (
    <>
      <EndedRidesBanners />
      {groupRidesByRoute(rides.filter(isUnseenCancellation)).map((route) => (
        <CancellationBanner key={route.firstRide.routeId} {...route} />
      ))}
      {rides.length === 0 ? (
        <RetryBanner query={query} message={t('rides.loadFailed')} />
      ) : (
        <Card testID="next-ride">
          <WeekLink nextLeg={nextLeg} />
          <StaleRidesWarning query={query} />
          {nextLeg && !isCollapsed && <NextRideDetails {...nextLeg} />}
          <CompletionShortcuts rides={rides} today={today} />
        </Card>
      )}
    </>
  );
}
