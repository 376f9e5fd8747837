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

  return (
    <View aria-hidden testID={`map-marker-${marker.kind}`} style={styles[marker.kind]}>
      {marker.kind === 'destination' && <MapPin />}
      {marker.kind === 'result' &&
        (marker.resultCount === 1 ? (
          <Icon name="car" size={14} />
        ) : (
          <AppText variant="badge" color="primary">
            {marker.resultCount}
          </AppText>
        ))}
      {marker.kind === 'selectedResult' && (
        <>
          <View style={styles.callout}>
            <AppText
              variant="badge"
              color="onPrimary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {formatTime(marker.departTime)}
            </AppText>
          </View>
          <View style={styles.dropOff} />
        </>
      )}
    </View>
  );
}
