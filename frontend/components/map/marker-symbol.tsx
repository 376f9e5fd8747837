import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/app-text';
import { Icon } from '@/components/shared/icon';
import type { MapMarker } from '@/utils/map-overlays';
import { MapPin } from './map-pin';
import { useStyles } from './styles/marker-symbol.styles';

/** How a marker looks on either map. The map centres it on the marker's point. */
export function MarkerSymbol({ marker }: { marker: MapMarker }): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden testID={`map-marker-${marker.kind}`} style={styles[marker.kind]}>
      {marker.kind === 'destination' && <MapPin />}
      {marker.kind === 'result' &&
        (marker.resultCount === 1 ? (
          <Icon name="car" size={14} />
        ) : (
          <AppText allowFontScaling={false} variant="badge" color="primary">
            {marker.resultCount}
          </AppText>
        ))}
      {marker.kind === 'selectedResult' && <Icon name="car" size={18} color="onPrimary" />}
    </View>
  );
}
