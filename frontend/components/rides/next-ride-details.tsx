import { meetingOf } from '@tuleruta/contract/rides';
import type { RideSeat } from '@tuleruta/contract/schemas/rides';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/shared/chip';
import { Fact } from '@/components/shared/fact';
import { Column, Divider, Row } from '@/components/shared/layout';
import { TripLine } from '@/components/shared/trip-line';
import { useRideFormatters } from '@/hooks/rides/use-ride-formatters';
import type { RideLeg } from '@/utils/rides';
import { DriverRow } from './driver-row';

export function NextRideDetails({ ride, leg }: RideLeg): ReactNode {
  const { formatCash } = useRideFormatters();
  const destLabel = leg.isReturn ? meetingOf(ride).place : ride.destLabel;
  return (
    <>
      <Column gap="sm">
        <TripLine trip={{ originLabel: leg.place, destLabel }} />
        {!leg.isReturn && <Fact icon="cash-outline" text={formatCash(ride)} />}
      </Column>
      <Divider />
      {ride.role === 'rider' ? <DriverRow ride={ride} /> : <RiderChips seats={ride.seats} />}
    </>
  );
}

function RiderChips({ seats }: { seats: RideSeat[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {seats.map(({ requestId, conversationId, skipped, rider: { displayName: name } }) =>
        skipped ? (
          <Fact
            key={requestId}
            icon="close-circle-outline"
            text={t('rides.riderSkipped', { name })}
          />
        ) : (
          <Chip
            key={requestId}
            icon="chatbubble-outline"
            label={name}
            aria-label={t('rides.message', { name })}
            onPress={() => router.push(`/chat/${conversationId}`)}
          />
        ),
      )}
    </Row>
  );
}
