import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { ErrorBanner } from '@/components/shared/banner';
import { BottomSheet } from '@/components/shared/bottom-sheet';
import { Button } from '@/components/shared/button';
import { DayPicker } from '@/components/shared/day-picker';
import { useRequestDaysUpdate } from '@/hooks/my-requests/use-request-changes';
import { useFormatters } from '@/hooks/use-formatters';

export function DropDaysSheet({
  request,
  onClose,
}: {
  request: SeatRequest;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const update = useRequestDaysUpdate(onClose);
  // After a lost response, `request.days` lacks the dropped days, and the retry must stay enabled.
  const [initialDays] = useState(request.days);
  const [checkedDays, setCheckedDays] = useState(request.days);
  const keptDays = request.days.filter((day) => checkedDays.includes(day));
  const droppedDays = initialDays.filter((day) => !checkedDays.includes(day));

  const footer = (
    <>
      <ErrorBanner error={update.error} />
      <Button
        label={t('myRequests.dropDays.confirm', {
          count: droppedDays.length,
          days: droppedDays.map((day) => formatWeekday(day, 'long')).join(', '),
        })}
        disabled={droppedDays.length === 0 || keptDays.length === 0}
        loading={update.isPending}
        requiresConnection
        onPress={() => update.mutate({ params: { id: request.id }, body: { days: keptDays } })}
      />
    </>
  );

  return (
    <BottomSheet title={t('myRequests.dropDays.title')} footer={footer} onClose={onClose}>
      <AppText color="muted">{t('myRequests.dropDays.body')}</AppText>
      <DayPicker
        label={t('myRequests.dropDays.keptDays')}
        availableDays={request.days}
        value={keptDays}
        onChange={setCheckedDays}
        error={keptDays.length === 0 ? t('myRequests.dropDays.noDays') : undefined}
      />
    </BottomSheet>
  );
}
