import type { Point } from '@tuleruta/contract/geo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getBounds } from '@/utils/map-overlays';
import { MapCanvas } from './map-canvas';
import { MapPin } from './map-pin';
import { useStyles } from './styles/route-map.styles';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

interface PointPickerMapProps {
  /** Without it, the map opens on the city. */
  initialPoint?: Point | null;
  onChange: (point: Point) => void;
}

/** Fills its parent, fixes a pin at the centre and reports the point under it. */
export function PointPickerMap({ initialPoint, onChange }: PointPickerMapProps): ReactNode {
  const styles = useStyles();
  const bounds = getBounds(initialPoint ? [initialPoint] : []);
  return (
    <View style={[styles.map, styles.framed, styles.flexible]}>
      <MapCanvas
        overlays={{ markers: [], line: [], bounds }}
        padding={NO_PADDING}
        onCenterChange={onChange}
      />
      <View aria-hidden style={styles.centerPin}>
        <MapPin />
      </View>
    </View>
  );
}
