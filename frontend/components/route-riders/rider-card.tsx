import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatButton } from '@/components/rides/chat-button';
import { SafetyButton } from '@/components/safety/safety-button';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { Fact } from '@/components/shared/fact';
import { Column, Row } from '@/components/shared/layout';
import { PersonRow } from '@/components/shared/person-row';
import { useFormatters } from '@/hooks/use-formatters';
import { capitalizeFirstLetter } from '@/utils/capitalize-first-letter';
import { shortenPlaceLabel } from '@/utils/shorten-place-label';

interface RiderCardProps {
  request: SeatRequest;
  onEditPickup: () => void;
  onRemove: () => void;
  onOpenSafety: () => void;
}

export function RiderCard({
  request,
  onEditPickup,
  onRemove,
  onOpenSafety,
}: RiderCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDays, formatTime } = useFormatters();
  const { rider, route, pickup, conversationId } = request;
  const name = rider?.displayName ?? t('common.deletedUser');

  return (
    <Card testID="rider-card">
      <PersonRow
        person={rider}
        description={capitalizeFirstLetter(formatDays(request.days))}
        trailing={
          conversationId !== null && <ChatButton conversationId={conversationId} name={name} />
        }
      />
      <Row>
        <Column grow gap="xs">
          <Fact icon="time-outline" text={formatTime(pickup.time ?? route.departTime)} />
          <Fact
            icon="location-outline"
            text={pickup.place || shortenPlaceLabel(route.originLabel)}
          />
        </Column>
        <SafetyButton onPress={onOpenSafety} />
      </Row>
      <Row wrap>
        <Button
          compact
          variant="outlined"
          icon="create-outline"
          label={t('routeRiders.pickup.action')}
          aria-label={t('routeRiders.pickup.actionFor', { name })}
          requiresConnection
          onPress={onEditPickup}
        />
        <Button
          compact
          variant="dangerOutlined"
          label={t('routeRiders.remove.action')}
          aria-label={t('routeRiders.remove.actionFor', { name })}
          requiresConnection
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}
