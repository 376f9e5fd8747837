// The fixed action area of route detail, in each of its three states.

import type { Route, RouteDetail } from '@tuleruta/contract/schemas/routes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageButton } from '@/components/requests/message-button';
import { RequestStatusBadge } from '@/components/requests/request-status-badge';
import { AppText } from '@/components/shared/app-text';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { IconButton } from '@/components/shared/icon-button';
import { Column, Row } from '@/components/shared/layout';
import { useTheme } from '@/contexts/theme';
import type { SeatRequestForm } from '@/hooks/route-detail/use-seat-request-form';
import { useScheduleText } from '@/hooks/routes/use-schedule-text';
import { openTabInRole } from '@/services/navigation';

// A fixed footer must leave room for the page at large text sizes.
const MAX_FONT_SCALE = 1.4;

interface SeatRequestFooterProps {
  route: Route;
  form: SeatRequestForm;
  /** Scrolls to the fields, which start below the first screenful. */
  onShowFields: () => void;
}

export function SeatRequestFooter({
  route,
  form,
  onShowFields,
}: SeatRequestFooterProps): ReactNode {
  const { t } = useTranslation();
  const { days, departTime } = useScheduleText({ ...route, days: form.selectedDays });
  return (
    <>
      <ErrorBanner error={form.error} />
      <Row>
        <Column grow>
          <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {days
              ? t('routeDetail.request.summary', { days, time: departTime })
              : t('routeDetail.request.noDays')}
          </AppText>
        </Column>
        <IconButton
          variant="tinted"
          icon="create-outline"
          label={t('routeDetail.request.change')}
          onPress={onShowFields}
        />
      </Row>
      <Button
        label={t('routeDetail.request.send')}
        loading={form.isSending}
        requiresConnection
        onPress={() => form.sendRequest(onShowFields)}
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
  const { isLargeText } = useTheme();
  return (
    <>
      <Row wrap spaceBetween>
        <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(
            request.status === 'accepted' ? 'routeDetail.hasSeat' : 'routeDetail.alreadyRequested',
          )}
        </AppText>
        {!isLargeText && <RequestStatusBadge status={request.status} />}
      </Row>
      <Row wrap>
        <Button
          compact
          variant="outlined"
          label={t('routeDetail.viewRequest')}
          onPress={() => openTabInRole('/requests', 'rider')}
        />
        <MessageButton isPrimary conversationId={request.conversationId} />
      </Row>
    </>
  );
}

export function OwnRouteFooter({ routeId }: { routeId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="label" color="muted" centered maxFontSizeMultiplier={MAX_FONT_SCALE}>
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
