import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { toStocktonDate } from '@tuleruta/contract/calendar';
import { isMissedByViewer, isUpcomingRide } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import { useNow } from '@/hooks/use-now';
import { upcomingRidesQuery } from '@/services/api/rides';

export interface UpcomingRides {
  query: UseInfiniteQueryResult<Ride[]>;
  rides: Ride[];
  now: Date;
  today: string;
}

export function useUpcomingRides(): UpcomingRides {
  const now = useNow();
  const query = useInfiniteQuery(upcomingRidesQuery);
  // Offline, the cached list can be days old.
  const upcomingRides = query.data?.filter((ride) => isUpcomingRide(ride, now)) ?? [];
  const rides = upcomingRides.filter((ride) => !isMissedByViewer(ride));
  return { query, rides, now, today: toStocktonDate(now) };
}
