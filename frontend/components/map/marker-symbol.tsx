import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/app-text';
import { Icon } from '@/components/shared/icon';
import { useFormatters } from '@/hooks/use-formatters';
import type { MapMarker } from '@/utils/map-overlays';
import { MapPin } from './map-pin';
import { useStyles } from './styles/marker-symbol.styles';

/** How a marker looks on either map. The map centres it on the marker's point. */
export function MarkerSymbol({ marker }: { marker: MapMarker }): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatters();

  function renderContent(): ReactNode {
    if (marker.kind === 'destination') return <MapPin />;
    if (marker.kind === 'selectedResult') {
      return (
        <AppText variant="badge" color="onPrimary" numberOfLines={1}>
          {formatTime(marker.departTime)}
        </AppText>
      );
    }
    if (marker.kind !== 'result') return null;
    if (marker.resultCount === 1) return <Icon name="car" size={16} />;
    return (
      <AppText variant="badge" color="primary">
        {marker.resultCount}
      </AppText>
    );
  }

  return (
    <View aria-hidden testID={`map-marker-${marker.kind}`} style={styles[marker.kind]}>
      {renderContent()}
    </View>
  );
}
