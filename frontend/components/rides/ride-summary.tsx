import { getMeeting } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import type { ReactNode } from 'react';
import { Fact } from '@/components/shared/fact';
import { Column } from '@/components/shared/layout';
import { useFormatters } from '@/hooks/use-formatters';
import { capitalizeFirstLetter } from '@/utils/capitalize-first-letter';
import { shortenPlaceLabel } from '@/utils/shorten-place-label';

/** Identifies the ride that a sheet acts on. */
export function RideSummary({ ride }: { ride: Ride }): ReactNode {
  const { formatDate, formatTime } = useFormatters();
  const { date, time } = getMeeting(ride);
  return (
    <Column gap="xs">
      <Fact
        gap="sm"
        icon="calendar-outline"
        text={`${capitalizeFirstLetter(formatDate(date, 'long'))} · ${formatTime(time)}`}
      />
      <Fact gap="sm" icon="location-outline" text={shortenPlaceLabel(ride.destLabel)} />
    </Column>
  );
}
