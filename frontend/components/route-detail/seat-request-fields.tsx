import { LIMITS } from '@tuleruta/contract/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FullDaysWarning } from '@/components/requests/full-days-warning';
import { RequestStatusBadge } from '@/components/requests/request-status-badge';
import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { DayPicker } from '@/components/shared/day-picker';
import { Row } from '@/components/shared/layout';
import { TextField } from '@/components/shared/text-field';
import type { DisplayedRoute } from '@/hooks/route-detail/use-route-detail';
import type { SeatRequestForm } from '@/hooks/route-detail/use-seat-request-form';
import { useFormField } from '@/hooks/use-form-field';

export function SeatRequestFields({
  route,
  form,
}: {
  route: DisplayedRoute;
  form: SeatRequestForm;
}): ReactNode {
  const { t } = useTranslation();
  const { control, selectedDays } = form;
  return (
    <Card>
      <AppText role="heading" variant="section">
        {t('routeDetail.request.title')}
      </AppText>
      {route.myRequest && (
        <Row wrap>
          <AppText color="muted">{t('routeDetail.request.previous')}</AppText>
          <RequestStatusBadge status={route.myRequest.status} />
        </Row>
      )}
      <DayPicker
        label={t('routeDetail.request.days')}
        availableDays={route.days}
        {...useFormField(control, 'days')}
      />
      <FullDaysWarning route={route} days={selectedDays} />
      <TextField
        multiline
        label={t('routeDetail.request.note')}
        placeholder={t('routeDetail.request.noteExample')}
        characterLimit={LIMITS.note.max}
        {...useFormField(control, 'note')}
      />
    </Card>
  );
}
