import { ownSeat } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import type { ReactNode } from 'react';
import { PersonRow } from '@/components/shared/person-row';
import { useRideFormatters } from '@/hooks/rides/use-ride-formatters';
import { ChatButton } from './chat-button';

/** The driver and car of a ride, as its rider sees them. */
export function DriverRow({ ride }: { ride: Ride }): ReactNode {
  const { formatCar } = useRideFormatters();
  const seat = ownSeat(ride);
  return (
    <PersonRow
      person={ride.driver}
      description={ride.car ? formatCar(ride.car) : undefined}
      trailing={
        seat && <ChatButton conversationId={seat.conversationId} name={ride.driver.displayName} />
      }
    />
  );
}
