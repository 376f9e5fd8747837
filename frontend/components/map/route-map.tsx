// The map of one trip, of search results, or for picking a point.

import type { Point } from '@tuleruta/contract/geo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { createOverlays, getBounds, type MapContent } from '@/utils/map-overlays';
import { IS_MAP_AVAILABLE } from './map-availability';
import { MapCanvas } from './map-canvas';
import { MapPin, PIN_HEIGHT } from './map-pin';
import { useStyles } from './styles/route-map.styles';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const SIDE_PADDING = 48;

interface RouteMapProps extends MapContent {
  /** Without it, the map fills its parent. */
  height?: number;
  /** Rounded and outlined like a card. */
  isFramed?: boolean;
  /** The strips that other views cover. */
  insets?: { top?: number; bottom?: number };
  onSelect?: (resultId: string) => void;
  /** Fixes a pin at the centre and reports the point under it. The map opens on `initialPoint` or the city. */
  pointPicker?: { initialPoint?: Point | null; onChange: (point: Point) => void };
}

export function RouteMap({
  height,
  isFramed = true,
  insets,
  onSelect,
  pointPicker,
  ...content
}: RouteMapProps): ReactNode {
  const styles = useStyles();
  if (!IS_MAP_AVAILABLE) return null;

  const frameStyle = [styles.map, isFramed && styles.framed, height ? { height } : styles.flexible];
  const overlays = createOverlays(content);

  if (pointPicker) {
    const bounds = getBounds(pointPicker.initialPoint ? [pointPicker.initialPoint] : []);
    return (
      <View style={frameStyle}>
        <MapCanvas
          overlays={{ ...overlays, bounds }}
          padding={NO_PADDING}
          onCenterChange={pointPicker.onChange}
        />
        <View aria-hidden style={styles.centerPin}>
          <MapPin />
        </View>
      </View>
    );
  }

  const padding = {
    top: (insets?.top ?? 0) + PIN_HEIGHT + SPACE.xs,
    bottom: (insets?.bottom ?? 0) + SPACE.xl,
    left: SIDE_PADDING,
    right: SIDE_PADDING,
  };
  return (
    <View style={frameStyle}>
      <MapCanvas
        overlays={overlays}
        padding={padding}
        bottomInset={insets?.bottom}
        onSelect={onSelect}
      />
    </View>
  );
}
