import type { ReactNode } from 'react';
import { Card } from '@/components/shared/card';
import { useUpcomingRides } from '@/hooks/rides/use-upcoming-rides';
import { findNextLeg, groupRidesByRoute, isUnseenCancellation } from '@/utils/rides';
import { CancellationBanner } from './cancellation-banner';
import { CompletionShortcuts } from './completion-shortcuts';
import { NextRideDetails } from './next-ride-details';
import { RetryBanner } from './retry-banner';
import { StaleRidesWarning } from './stale-rides-warning';
import { WeekLink } from './week-link';

/** Leads Home for both roles. Renders nothing for a person without rides. */
export function NextRideCard({ isCollapsed }: { isCollapsed?: boolean }): ReactNode {
  const { query, rides, now, today } = useUpcomingRides();
  if (rides.length === 0) return <RetryBanner query={query} />;
  const nextLeg = findNextLeg(rides, now);

  return (
    <>
      {groupRidesByRoute(rides.filter(isUnseenCancellation)).map((route) => (
        <CancellationBanner key={route.firstRide.routeId} {...route} />
      ))}
      <Card testID="next-ride">
        <WeekLink nextLeg={nextLeg} />
        <StaleRidesWarning query={query} />
        {nextLeg && !isCollapsed && <NextRideDetails {...nextLeg} />}
        <CompletionShortcuts rides={rides} today={today} />
      </Card>
    </>
  );
}
