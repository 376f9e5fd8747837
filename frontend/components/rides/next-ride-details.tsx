import { getAttendingSeats, getMeeting } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/shared/chip';
import { Fact } from '@/components/shared/fact';
import { Column, Divider, Row } from '@/components/shared/layout';
import { TripLine } from '@/components/shared/trip-line';
import type { RideLeg } from '@/utils/rides';
import { DriverRow } from './driver-row';
import { RideFacts } from './ride-facts';

export function NextRideTrip({ ride, leg }: RideLeg): ReactNode {
  const destLabel = leg.isReturn ? getMeeting(ride).place : ride.destLabel;
  return (
    <Column gap="sm">
      <TripLine trip={{ originLabel: leg.place, destLabel }} />
      <RideFacts ride={ride} isReturn={leg.isReturn} />
    </Column>
  );
}

export function NextRidePeople({ ride }: { ride: Ride }): ReactNode {
  return (
    <>
      <Divider />
      {ride.role === 'rider' ? <DriverRow ride={ride} /> : <RiderChips ride={ride} />}
    </>
  );
}

function RiderChips({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row wrap>
        {getAttendingSeats(ride).map(({ requestId, conversationId, rider }) => (
          <Chip
            key={requestId}
            icon="chatbubble-outline"
            label={rider.displayName}
            aria-label={t('rides.message', { name: rider.displayName })}
            onPress={() => router.push(`/chat/${conversationId}`)}
          />
        ))}
      </Row>
      {ride.seats
        .filter((seat) => seat.skipped)
        .map(({ requestId, rider }) => (
          <Fact
            key={requestId}
            gap="sm"
            icon="close-circle-outline"
            text={t('rides.riderSkipped', { name: rider.displayName })}
          />
        ))}
    </Column>
  );
}
