import type { Ride, RideSeat } from '@tuleruta/contract/schemas/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/shared/avatar';
import { ErrorBanner } from '@/components/shared/banner';
import { BottomSheet } from '@/components/shared/bottom-sheet';
import { Button } from '@/components/shared/button';
import { ChoiceRow } from '@/components/shared/choice-row';
import { Fact } from '@/components/shared/fact';
import { Column } from '@/components/shared/layout';
import { useCompletion } from '@/hooks/rides/use-completion';
import { useFormatters } from '@/hooks/use-formatters';
import { capitalizeFirstLetter } from '@/utils/capitalize-first-letter';

interface CompletionSheetProps {
  ride: Ride;
  onClose: () => void;
}

export function CompletionSheet({ ride, onClose }: CompletionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { selectedIds, setSelected, mutation, submitCompletion } = useCompletion(ride, onClose);

  function describeSeat({ completed, skipped }: RideSeat): string | undefined {
    if (completed) return t('rides.completion.alreadyCompleted');
    return skipped ? t('rides.completion.skipped') : undefined;
  }

  const footer = (
    <>
      <ErrorBanner error={mutation.error} />
      <Button
        label={t('rides.completion.confirm', { count: selectedIds.length })}
        disabled={selectedIds.length === 0}
        loading={mutation.isPending}
        requiresConnection
        onPress={submitCompletion}
      />
    </>
  );

  return (
    <BottomSheet title={t('rides.completion.title')} footer={footer} onClose={onClose}>
      <Column gap="xs">
        <Fact
          icon="calendar-outline"
          text={`${capitalizeFirstLetter(formatDate(ride.date, 'long'))} · ${formatTime(ride.departTime)}`}
        />
        <Fact icon="location-outline" text={ride.destLabel} />
      </Column>
      {ride.seats.map((seat) => (
        <ChoiceRow
          key={seat.requestId}
          role="checkbox"
          label={seat.rider.displayName}
          description={describeSeat(seat)}
          leading={<Avatar person={seat.rider} />}
          disabled={seat.completed || seat.skipped}
          value={seat.completed || selectedIds.includes(seat.rider.id)}
          onChange={(isSelected) => setSelected(seat.rider.id, isSelected)}
        />
      ))}
    </BottomSheet>
  );
}
