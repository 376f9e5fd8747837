import type { TripLabels } from '@tuleruta/contract/schemas/routes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shortenPlaceLabel } from '@/utils/shorten-place-label';
import { AppText } from './app-text';
import { Icon } from './icon';
import { useStyles } from './styles/trip-line.styles';

/** Origin and destination, joined by a dot, a line and a pin. */
export function TripLine({ trip }: { trip: TripLabels }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.stop}>
        <View style={styles.marker}>
          <Icon name="radio-button-on" size={16} />
          <View style={styles.line} />
        </View>
        <AppText variant="row" style={styles.originLabel}>
          {shortenPlaceLabel(trip.originLabel)}
        </AppText>
      </View>
      <View style={styles.stop}>
        <View style={styles.marker}>
          <Icon name="location" size={16} />
        </View>
        <AppText variant="row">{shortenPlaceLabel(trip.destLabel)}</AppText>
      </View>
    </View>
  );
}
