import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isCompleted } from '@tuleruta/contract/rides';
import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import { useToday } from '@/hooks/use-now';
import { acceptedRequestsQuery } from '@/services/api/requests';
import { getRecentRidesQuery } from '@/services/api/rides';
import { listCompletableSeats } from '@/utils/rides';

interface RouteRiders {
  ridersQuery: UseQueryResult<SeatRequest[]>;
  /** The riders and the recent rides together, so that one retry covers both. */
  combinedQuery: { error: Error | null; refetch: () => Promise<unknown> };
  isTodayCompleted: boolean;
  /** Today's ride, while it has a rider left to complete. */
  completableToday: Ride | undefined;
  /** Earlier rides with a rider left to complete, newest first. */
  completableEarlier: Ride[];
}

export function useRouteRiders(routeId: string): RouteRiders {
  const today = useToday();
  const ridersQuery = useQuery({
    ...acceptedRequestsQuery,
    select: (requests) => requests.filter((request) => request.routeId === routeId),
  });
  const recentRidesQuery = useQuery(getRecentRidesQuery(routeId));
  const recentRides = recentRidesQuery.data?.items ?? [];
  const completableRides = recentRides.filter((ride) => listCompletableSeats(ride).length > 0);

  return {
    ridersQuery,
    combinedQuery: {
      error: ridersQuery.error ?? recentRidesQuery.error,
      refetch: () => Promise.all([ridersQuery.refetch(), recentRidesQuery.refetch()]),
    },
    isTodayCompleted: recentRides.some((ride) => ride.date === today && isCompleted(ride)),
    completableToday: completableRides.find((ride) => ride.date === today),
    completableEarlier: completableRides.filter((ride) => ride.date < today),
  };
}
