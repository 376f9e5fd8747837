import { getPickup, hasMissedRide } from '@tuleruta/contract/rides';
import type { Ride, RideSeat } from '@tuleruta/contract/schemas/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatButton } from '@/components/rides/chat-button';
import { AppText } from '@/components/shared/app-text';
import { PersonRow } from '@/components/shared/person-row';
import { useFormatters } from '@/hooks/use-formatters';
import { sortSeatsByPickup } from '@/utils/rides';
import { shortenPlaceLabel } from '@/utils/shorten-place-label';

/** A driver's riders on one date, in pickup order. */
export function SeatRows({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  if (ride.seats.length === 0) return <AppText color="muted">{t('week.noRiders')}</AppText>;

  function describeSeat(seat: RideSeat): string {
    if (seat.skipped) return t('week.seat.skipped');
    if (seat.completed) return t('week.status.completed');
    if (hasMissedRide(seat)) return t('rides.acceptedLate');
    if (ride.skipped) return t(seat.sawSkip ? 'week.seat.seen' : 'week.seat.unseen');
    const { time, place } = getPickup(ride, seat);
    return `${formatTime(time)} · ${shortenPlaceLabel(place)}`;
  }

  return sortSeatsByPickup(ride).map((seat) => (
    <PersonRow
      key={seat.requestId}
      person={seat.rider}
      description={describeSeat(seat)}
      trailing={<ChatButton conversationId={seat.conversationId} name={seat.rider.displayName} />}
    />
  ));
}
