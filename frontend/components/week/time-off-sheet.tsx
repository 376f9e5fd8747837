import { getMeeting } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/banner';
import { ChoiceRow } from '@/components/shared/choice-row';
import { DateField } from '@/components/shared/date-time/date-field';
import { ReasonSheet } from '@/components/shared/reason-sheet';
import { useTimeOff } from '@/hooks/rides/use-time-off';
import { useFormatters } from '@/hooks/use-formatters';
import { showToast } from '@/services/toast';
import { LateSkipWarning } from './late-skip-warning';

export function TimeOffSheet({
  rides,
  onClose,
}: {
  rides: Ride[];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const form = useTimeOff(rides, () => {
    onClose();
    showToast(t('week.skip.success'));
  });

  return (
    <ReasonSheet
      title={t('week.timeOff.title')}
      message={t('week.timeOff.message')}
      confirmLabel={t('week.timeOff.confirm')}
      mutation={form.mutation}
      onConfirm={form.submitTimeOff}
      onClose={onClose}
    >
      <DateField
        label={t('week.timeOff.firstDate')}
        value={form.from}
        minDate={form.minDate}
        maxDate={form.maxDate}
        onChange={form.setFrom}
      />
      <DateField
        label={t('week.timeOff.lastDate')}
        value={form.until}
        minDate={form.from}
        maxDate={form.maxDate}
        onChange={form.setUntil}
      />
      {form.routes.length > 1 &&
        form.routes.map(({ firstRide: ride }) => (
          <ChoiceRow
            key={ride.routeId}
            role="checkbox"
            label={t('rides.toDestination', { destination: ride.destLabel })}
            description={`${t(`week.status.${ride.role}`)} · ${formatTime(getMeeting(ride).time)}`}
            value={form.selectedIds.includes(ride.routeId)}
            onChange={(isSelected) => form.setSelected(ride.routeId, isSelected)}
          />
        ))}
      {form.selectedIds.length === 0 && (
        <Banner tone="error" message={t('week.timeOff.chooseRoute')} />
      )}
      {form.includesLateSkip && <LateSkipWarning />}
    </ReasonSheet>
  );
}
