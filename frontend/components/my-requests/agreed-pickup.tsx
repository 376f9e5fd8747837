import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Icon } from '@/components/shared/icon';
import { Column, Row } from '@/components/shared/layout';
import { useFormatters } from '@/hooks/use-formatters';
import { useStyles } from './styles/agreed-pickup.styles';

export function AgreedPickup({ request }: { request: SeatRequest }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { pickup, route } = request;

  if (route.status === 'paused')
    return <AppText color="muted">{t('myRequests.pickup.paused')}</AppText>;
  if (!pickup.place && !pickup.time)
    return <AppText color="muted">{t('myRequests.pickup.notAgreed')}</AppText>;
  return (
    <Row accessible gap="md" style={styles.pickup}>
      <Icon name="flag" color="onTint" />
      <Column grow>
        <AppText variant="caption" color="onTint">
          {t('myRequests.pickup.title')}
        </AppText>
        <AppText variant="label" color="onTint">
          {formatTime(pickup.time ?? route.departTime)} · {pickup.place || route.originLabel}
        </AppText>
      </Column>
    </Row>
  );
}
