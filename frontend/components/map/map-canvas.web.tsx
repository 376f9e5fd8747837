// The browser's map. Leaflet and the basemap are fetched together, when a map is first shown.

import { queryOptions, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { Icon } from '@/components/shared/icon';
import { useIsRetryHidden } from '@/contexts/retry-hidden';
import { useTheme } from '@/contexts/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { getBasemapQuery } from '@/services/api/places';
import type { MapCanvasProps } from './map-canvas-props';
import { useStyles } from './styles/route-map.styles';

// Unlike `React.lazy`, a query loads the code again after a failure on a weak signal.
const leafletQuery = queryOptions({
  queryKey: ['static', 'leaflet'],
  queryFn: () => import('./leaflet/leaflet-map').then(({ LeafletMap }) => ({ LeafletMap })),
  staleTime: Infinity,
  gcTime: Infinity,
});

export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isRetryHidden = useIsRetryHidden();
  const leaflet = useQuery(leafletQuery);
  const basemap = useQuery(getBasemapQuery('main'));

  function reloadMap(): void {
    void leaflet.refetch();
    void basemap.refetch();
  }

  if (leaflet.data && basemap.data)
    return <leaflet.data.LeafletMap {...props} basemap={basemap.data} />;
  if (isOnline && !leaflet.isError && !basemap.isError) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.flexible}
      />
    );
  }
  return (
    <View style={styles.placeholder}>
      <Icon name="map-outline" size={28} color="muted" />
      <AppText color="muted" centered>
        {t(isOnline ? 'map.failed' : 'map.offline')}
      </AppText>
      {isOnline && !isRetryHidden && (
        <Button variant="text" label={t('map.reload')} onPress={reloadMap} />
      )}
    </View>
  );
}
