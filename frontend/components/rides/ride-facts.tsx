import type { Ride } from '@tuleruta/contract/schemas/rides';
import type { ReactNode } from 'react';
import { Fact } from '@/components/shared/fact';
import { useRideFormatters } from '@/hooks/rides/use-ride-formatters';

/** The cash for a ride and, for its rider, the car to look for. */
export function RideFacts({ ride, isReturn }: { ride: Ride; isReturn?: boolean }): ReactNode {
  const { formatCar, formatCash } = useRideFormatters();
  return (
    <>
      {ride.role === 'rider' && ride.car && (
        <Fact gap="sm" icon="car-outline" text={formatCar(ride.car)} />
      )}
      {!isReturn && <Fact gap="sm" icon="cash-outline" text={formatCash(ride)} />}
    </>
  );
}
