import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageButton } from '@/components/requests/message-button';
import { QuotedReason } from '@/components/requests/quoted-reason';
import { QuotedText } from '@/components/requests/quoted-text';
import { TrackRecordFacts } from '@/components/requests/track-record';
import { SafetyButton } from '@/components/safety/safety-button';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { Divider, Row } from '@/components/shared/layout';
import { PersonRow } from '@/components/shared/person-row';
import { useFormatters } from '@/hooks/use-formatters';
import { useInitialFocus } from '@/hooks/use-initial-focus';
import { AcceptWarning } from './accept-warning';
import { RequestSummary } from './request-summary';

interface RequestCardProps {
  request: SeatRequest;
  autoFocus?: boolean;
  onOpenSafety: () => void;
}

interface PendingRequestCardProps extends RequestCardProps {
  isAccepting: boolean;
  isAcceptDisabled: boolean;
  acceptError: unknown;
  onAccept: () => void;
  onDecline: () => void;
}

function RiderCard({
  request,
  autoFocus = false,
  onOpenSafety,
  children,
}: PropsWithChildren<RequestCardProps>): ReactNode {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormatters();
  const ref = useInitialFocus(autoFocus);
  const { rider } = request;
  const date = formatInstantDate(request.createdAt, 'dayMonth');
  return (
    <Card
      ref={ref}
      tabIndex={-1}
      role="group"
      aria-label={t('inbox.card', { name: rider?.displayName ?? t('common.deletedUser') })}
    >
      <PersonRow
        person={rider}
        description={t('inbox.requestedOn', { date })}
        trailing={rider && <SafetyButton onPress={onOpenSafety} />}
      />
      {children}
    </Card>
  );
}

export function PendingRequestCard({
  request,
  isAccepting,
  isAcceptDisabled,
  acceptError,
  onAccept,
  onDecline,
  onOpenSafety,
}: PendingRequestCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RiderCard request={request} onOpenSafety={onOpenSafety}>
      {request.rider && <TrackRecordFacts role="rider" record={request.rider.record} />}
      <Divider />
      <RequestSummary request={request} />
      <QuotedText label={t('inbox.note')} text={request.note} />
      <AcceptWarning request={request} />
      <ErrorBanner error={acceptError} />
      <Row wrap>
        <Button
          compact
          variant="dangerOutlined"
          label={t('inbox.decline')}
          disabled={isAccepting}
          requiresConnection
          onPress={onDecline}
        />
        <MessageButton conversationId={request.conversationId} />
        <Button
          compact
          icon="checkmark"
          label={t('inbox.accept')}
          loading={isAccepting}
          disabled={isAcceptDisabled}
          requiresConnection
          onPress={onAccept}
        />
      </Row>
    </RiderCard>
  );
}

export function AnsweredRequestCard({
  request,
  autoFocus,
  onOpenSafety,
}: RequestCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RiderCard request={request} autoFocus={autoFocus} onOpenSafety={onOpenSafety}>
      <RequestSummary request={request} />
      {request.status === 'accepted' && <QuotedText label={t('inbox.note')} text={request.note} />}
      <QuotedReason reason={request.declineReason} />
      <MessageButton conversationId={request.conversationId} />
    </RiderCard>
  );
}
