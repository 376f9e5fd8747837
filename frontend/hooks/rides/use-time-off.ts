import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { addDays, toStocktonDate } from '@tuleruta/contract/calendar';
import { SKIP_AHEAD_DAYS } from '@tuleruta/contract/limits';
import { isCompleted, isLateSkip } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import { useState } from 'react';
import { useNow } from '@/hooks/use-now';
import { ApiError } from '@/services/api/api-error';
import { callApi } from '@/services/api/client';
import { invalidateTopics } from '@/services/api/invalidation';
import { groupRidesByRoute, hasRideBetween, type RouteRides } from '@/utils/rides';
import { useSelection, type Selection } from './use-selection';

interface TimeOffForm extends Selection {
  routes: RouteRides[];
  minDate: string;
  maxDate: string;
  from: string;
  until: string;
  setFrom: (date: string) => void;
  setUntil: (date: string) => void;
  includesLateSkip: boolean;
  mutation: UseMutationResult<void, Error, string>;
  submitTimeOff: (reason: string) => void;
}

/** Skips a range of dates on any of the routes in `rides`. */
export function useTimeOff(rides: Ride[], onSkipped: () => void): TimeOffForm {
  const now = useNow();
  const today = toStocktonDate(now);
  const routes = groupRidesByRoute(rides);
  const selection = useSelection(routes.map(({ firstRide }) => firstRide.routeId));
  const [from, setFrom] = useState(addDays(today, 1));
  const [enteredUntil, setUntil] = useState(today);
  const until = enteredUntil < from ? from : enteredUntil;

  const routeIds = routes
    .filter((route) => hasRideBetween(route, from, until))
    .map(({ firstRide }) => firstRide.routeId)
    .filter((id) => selection.selectedIds.includes(id));
  const includesLateSkip = rides
    .filter((ride) => routeIds.includes(ride.routeId) && from <= ride.date && ride.date <= until)
    .some((ride) => !ride.skipped && !isCompleted(ride) && isLateSkip(ride, now));

  const mutation = useMutation({
    // Skipping is idempotent, so a retry after a partial failure notifies nobody twice.
    async mutationFn(reason: string) {
      if (routeIds.length === 0) throw new ApiError('NO_RIDE_ON_DATE');
      await Promise.all(
        routeIds.map((id) =>
          callApi('PUT /api/routes/:id/skips/:date', {
            params: { id, date: from },
            body: { until, reason },
          }),
        ),
      );
    },
    onSuccess: onSkipped,
    onSettled: () => void invalidateTopics(['rides']),
  });

  return {
    ...selection,
    routes,
    minDate: today,
    maxDate: addDays(today, SKIP_AHEAD_DAYS),
    from,
    until,
    setFrom,
    setUntil,
    includesLateSkip,
    mutation,
    submitTimeOff(reason) {
      if (selection.selectedIds.length > 0) mutation.mutate(reason);
    },
  };
}
