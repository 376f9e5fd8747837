import { getOwnSeat } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '@/components/shared/person-row';
import { ChatButton } from './chat-button';

export function DriverRow({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const seat = getOwnSeat(ride);
  return (
    <PersonRow
      person={ride.driver}
      description={t('rides.yourDriver')}
      trailing={
        seat && <ChatButton conversationId={seat.conversationId} name={ride.driver.displayName} />
      }
    />
  );
}
