import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QuotedText } from '@/components/requests/quoted-text';
import { SafetyButton } from '@/components/safety/safety-button';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { Divider, Row } from '@/components/shared/layout';
import { PersonRow } from '@/components/shared/person-row';
import { useFormatters } from '@/hooks/use-formatters';
import { isOpenStatus } from '@/utils/request-status';
import { AgreedPickup } from './agreed-pickup';
import type { RequestAction } from './request-action-sheet';
import { RequestedRoute } from './requested-route';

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
      {status === 'pending' && <QuotedText label={t('myRequests.note')} text={request.note} />}
      {!isOpen && <QuotedText label={t('myRequests.reason')} text={request.declineReason} />}
      <Divider />
      <PersonRow
        person={route.driver}
        description={t('myRequests.requestedOn', { date })}
        trailing={route.driver && <SafetyButton onPress={() => onAction('safety')} />}
      />
      <Row wrap>
        <Button
          compact
          variant={isOpen ? 'primary' : 'outlined'}
          icon="chatbubble-outline"
          label={t('myRequests.message')}
          onPress={() => router.navigate(`/chat/${request.conversationId}`)}
        />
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
