import type { OwnRoute } from '@tuleruta/contract/schemas/routes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RouteSummary } from '@/components/routes/route-summary';
import { AppText } from '@/components/shared/app-text';
import { Badge } from '@/components/shared/badge';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { Fact } from '@/components/shared/fact';
import { Icon } from '@/components/shared/icon';
import { IconButton } from '@/components/shared/icon-button';
import { Column, Row } from '@/components/shared/layout';
import { Touchable } from '@/components/shared/touchable';
import { useRouteSharing } from '@/hooks/route-detail/use-route-sharing';
import { useStyles } from './styles/own-route-card.styles';

const STATUS_APPEARANCES = {
  active: { icon: 'checkmark-circle', tone: 'positive' },
  paused: { icon: 'pause-circle', tone: 'neutral' },
} as const;

function PendingRequestsLink({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable style={styles.pendingLink} onPress={() => router.navigate('/requests')}>
      <Icon name="hourglass-outline" size={18} color="warning" />
      <Column grow>
        <AppText variant="label" color="warning">
          {t('myRoutes.pendingCount', { count })}
        </AppText>
      </Column>
      <Icon name="chevron-forward" size={18} color="warning" />
    </Touchable>
  );
}

interface OwnRouteCardProps {
  route: OwnRoute;
  onOpenOptions: () => void;
}

export function OwnRouteCard({ route, onOpenOptions }: OwnRouteCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const shareRoute = useRouteSharing(route);
  const { id, status, pendingCount, riderCount } = route;

  return (
    <Card
      role="group"
      aria-label={t('common.trip', { origin: route.originLabel, destination: route.destLabel })}
    >
      <Row spaceBetween>
        <Badge label={t(`myRoutes.status.${status}`)} {...STATUS_APPEARANCES[status]} />
        <View style={styles.headerButtons}>
          {status === 'active' && (
            <IconButton
              icon="share-social-outline"
              label={t('myRoutes.share')}
              onPress={shareRoute}
            />
          )}
          <IconButton
            icon="ellipsis-horizontal"
            label={t('myRoutes.options')}
            onPress={onOpenOptions}
          />
        </View>
      </Row>
      <RouteSummary route={route} />
      <Fact icon="people-outline" text={t('myRoutes.seatCount', { count: route.seats })} />
      {pendingCount > 0 && <PendingRequestsLink count={pendingCount} />}
      <Row wrap>
        <Button
          compact
          variant="tinted"
          icon="people-outline"
          label={t('myRoutes.riders', { riderCount })}
          onPress={() => router.navigate(`/route/${id}/riders`)}
        />
        <Button
          compact
          variant="outlined"
          icon="create-outline"
          label={t('myRoutes.edit')}
          requiresConnection
          onPress={() => router.navigate(`/route/${id}/edit`)}
        />
      </Row>
    </Card>
  );
}
