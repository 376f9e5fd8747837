import { getPickup, isBeforeInstant } from '@tuleruta/contract/rides';
import type { Ride, RideSeat } from '@tuleruta/contract/schemas/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/shared/avatar';
import { Banner, ErrorBanner } from '@/components/shared/banner';
import { BottomSheet } from '@/components/shared/bottom-sheet';
import { Button } from '@/components/shared/button';
import { ChoiceRow } from '@/components/shared/choice-row';
import { useCompletion } from '@/hooks/rides/use-completion';
import { useNow } from '@/hooks/use-now';
import { RideSummary } from './ride-summary';

interface CompletionSheetProps {
  ride: Ride;
  onClose: () => void;
}

export function CompletionSheet({ ride, onClose }: CompletionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { selectedIds, setSelected, mutation, submitCompletion } = useCompletion(ride, onClose);
  const hasDeparted = isBeforeInstant(getPickup(ride), useNow());

  function describeSeat({ completed, skipped, acceptedLate }: RideSeat): string | undefined {
    if (completed) return t('rides.completion.alreadyCompleted');
    if (skipped) return t('rides.completion.skipped');
    return acceptedLate ? t('rides.acceptedLate') : undefined;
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
      <RideSummary ride={ride} />
      {!hasDeparted && (
        <Banner
          tone="warning"
          icon="time-outline"
          message={t('rides.completion.beforeDeparture')}
        />
      )}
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
