import type { Route } from '@tuleruta/contract/schemas/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IS_MAP_AVAILABLE } from '@/components/map/map-availability';
import { RouteMap } from '@/components/map/route-map';
import { SafetyButton } from '@/components/safety/safety-button';
import { BackButton } from '@/components/shared/back-button';
import { Deferred } from '@/components/shared/deferred';
import { IconButton } from '@/components/shared/icon-button';
import { Row } from '@/components/shared/layout';
import { TopBar } from '@/components/shared/top-bar';
import { MIN_TARGET_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { useRouteSharing } from '@/hooks/route-detail/use-route-sharing';
import { getDestination, getOrigin } from '@/utils/map-overlays';
import { useStyles } from './styles/route-detail-header.styles';

interface RouteDetailHeaderProps {
  route: Route;
  /** Omit for the viewer's own route. */
  onOpenSafety?: () => void;
}

export function RouteDetailHeader({ route, onOpenSafety }: RouteDetailHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pageMargin } = useTheme();
  const shareRoute = useRouteSharing(route);
  // Keeps both ends of the route clear of the buttons and of the sheet's edge.
  const mapInsets = {
    left: pageMargin + MIN_TARGET_SIZE,
    right: pageMargin + 2 * MIN_TARGET_SIZE,
    bottom: RADIUS.sheet,
  };

  const actions = (
    <Row>
      <IconButton
        variant="header"
        icon="share-social-outline"
        label={t('routeDetail.share')}
        onPress={shareRoute}
      />
      {onOpenSafety && <SafetyButton variant="header" onPress={onOpenSafety} />}
    </Row>
  );

  if (!IS_MAP_AVAILABLE) {
    return (
      <View style={styles.topBar}>
        <TopBar title={t('routeDetail.title')} actions={actions} />
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <Row spaceBetween style={styles.buttons}>
        <BackButton />
        {actions}
      </Row>
      <Deferred>
        <RouteMap
          isFramed={false}
          insets={mapInsets}
          origin={getOrigin(route)}
          destination={getDestination(route)}
          pickupRadiusKm={route.pickupRadiusKm}
        />
      </Deferred>
      <View style={styles.sheetEdge} />
    </View>
  );
}
