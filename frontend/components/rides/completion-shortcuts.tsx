import { isCompleted } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/button';
import { useFormatters } from '@/hooks/use-formatters';
import { getRideKey, groupRidesByRoute, listSeatsAwaitingCompletion } from '@/utils/rides';
import { CompletionSheet } from './completion-sheet';

interface CompletionShortcutsProps {
  rides: Ride[];
  today: string;
}

/** A button for each route's earliest current drive on which no rider has been marked yet. */
export function CompletionShortcuts({ rides, today }: CompletionShortcutsProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [rideToComplete, setRideToComplete] = useState<Ride | null>(null);
  const unmarkedRides = rides
    .filter((ride) => ride.role === 'driver' && ride.date <= today)
    .filter((ride) => !isCompleted(ride) && listSeatsAwaitingCompletion(ride).length > 0);
  const offeredRides = groupRidesByRoute(unmarkedRides).map(({ firstRide }) => firstRide);

  function getLabel({ date, departTime }: Ride): string {
    const label = t(
      date === today ? 'rides.completion.markToday' : 'rides.completion.markYesterday',
    );
    return offeredRides.length > 1 ? `${label} · ${formatTime(departTime)}` : label;
  }

  return (
    <>
      {offeredRides.map((ride) => (
        <Button
          key={getRideKey(ride)}
          compact
          variant="tinted"
          icon="checkmark-done"
          label={getLabel(ride)}
          requiresConnection
          onPress={() => setRideToComplete(ride)}
        />
      ))}
      {rideToComplete && (
        <CompletionSheet ride={rideToComplete} onClose={() => setRideToComplete(null)} />
      )}
    </>
  );
}
