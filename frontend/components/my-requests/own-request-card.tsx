import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FullDaysWarning } from '@/components/requests/full-days-warning';
import { MessageButton } from '@/components/requests/message-button';
import { QuotedReason } from '@/components/requests/quoted-reason';
import { QuotedText } from '@/components/requests/quoted-text';
import { SafetyButton } from '@/components/safety/safety-button';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { Divider, Row } from '@/components/shared/layout';
import { PersonRow } from '@/components/shared/person-row';
import { useFormatters } from '@/hooks/use-formatters';
import { isOpenStatus } from '@/utils/request-status';
import { AgreedPickup } from './agreed-pickup';
import { RequestedRoute } from './requested-route';

export type RequestAction = 'cancel' | 'dropDays' | 'safety';

interface OwnRequestCardProps {
  request: SeatRequest;
  onAction: (action: RequestAction) => void;
}

export function OwnRequestCard({ request, onAction }: OwnRequestCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormatters();
  const { route, status } = request;
  const isOpen = isOpenStatus(status);
  const name = route.driver?.displayName ?? t('common.deletedUser');
  const date = formatInstantDate(request.createdAt, 'dayMonth');

  return (
    <Card role="group" aria-label={t('myRequests.card', { name })}>
      <RequestedRoute request={request} />
      {status === 'accepted' && <AgreedPickup request={request} />}
      {status === 'pending' && (
        <>
          <FullDaysWarning route={route} days={request.days} />
          <QuotedText label={t('myRequests.note')} text={request.note} />
        </>
      )}
      {!isOpen && <QuotedReason reason={request.declineReason} />}
      <Divider />
      <PersonRow
        person={route.driver}
        description={t('myRequests.requestedOn', { date })}
        trailing={route.driver && <SafetyButton onPress={() => onAction('safety')} />}
      />
      <Row wrap>
        <MessageButton isPrimary={isOpen} conversationId={request.conversationId} />
        {isOpen && request.days.length > 1 && (
          <Button
            compact
            variant="outlined"
            label={t('myRequests.dropDays.title')}
            requiresConnection
            onPress={() => onAction('dropDays')}
          />
        )}
        {isOpen && (
          <Button
            compact
            variant="dangerOutlined"
            label={t('common.cancel')}
            requiresConnection
            onPress={() => onAction('cancel')}
          />
        )}
      </Row>
    </Card>
  );
}
