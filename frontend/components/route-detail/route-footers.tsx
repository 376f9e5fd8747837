// The fixed action area of route detail, in each of its three states.

import type { Route, RouteDetail } from '@tuleruta/contract/schemas/routes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStatusBadge } from '@/components/requests/request-status-badge';
import { AppText } from '@/components/shared/app-text';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { Row } from '@/components/shared/layout';
import type { SeatRequestForm } from '@/hooks/route-detail/use-seat-request-form';
import { useScheduleText } from '@/hooks/routes/use-schedule-text';
import { openTabInRole } from '@/services/navigation';

interface SeatRequestFooterProps {
  route: Route;
  form: SeatRequestForm;
  onInvalid: () => void;
}

export function SeatRequestFooter({ route, form, onInvalid }: SeatRequestFooterProps): ReactNode {
  const { t } = useTranslation();
  const { days, departTime } = useScheduleText({ ...route, days: form.selectedDays });
  return (
    <>
      <ErrorBanner error={form.error} />
      <AppText variant="label" color="muted" centered>
        {days
          ? t('routeDetail.request.summary', { days, time: departTime })
          : t('routeDetail.request.noDays')}
      </AppText>
      <Button
        label={t('routeDetail.request.send')}
        loading={form.isSending}
        requiresConnection
        onPress={() => form.sendRequest(onInvalid)}
      />
    </>
  );
}

export function OpenRequestFooter({
  request,
}: {
  request: NonNullable<RouteDetail['myRequest']>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row wrap spaceBetween>
        <AppText variant="label">
          {t(
            request.status === 'accepted' ? 'routeDetail.hasSeat' : 'routeDetail.alreadyRequested',
          )}
        </AppText>
        <RequestStatusBadge status={request.status} />
      </Row>
      <Row wrap>
        <Button
          compact
          variant="outlined"
          label={t('routeDetail.viewRequest')}
          onPress={() => openTabInRole('/requests', 'rider')}
        />
        <Button
          compact
          icon="chatbubble-outline"
          label={t('myRequests.message')}
          onPress={() => router.navigate(`/chat/${request.conversationId}`)}
        />
      </Row>
    </>
  );
}

export function OwnRouteFooter({ routeId }: { routeId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="label" color="muted" centered>
        {t('routeDetail.ownRoute')}
      </AppText>
      <Button
        icon="create-outline"
        label={t('routeDetail.edit')}
        requiresConnection
        onPress={() => router.navigate(`/route/${routeId}/edit`)}
      />
    </>
  );
}
