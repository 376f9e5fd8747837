import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TARGET_SIZE, SPACE } from '@/constants/theme';
import { createOverlays, type MapContent } from '@/utils/map-overlays';
import { IS_MAP_AVAILABLE } from './map-availability';
import { MapCanvas } from './map-canvas';
import { PIN_HEIGHT } from './map-pin';
import { useStyles } from './styles/route-map.styles';

const NO_INSETS = { left: 0, right: 0, bottom: 0 };

interface RouteMapProps extends MapContent {
  /** Without it, the map fills its parent. */
  height?: number;
  /** Rounded and outlined like a card. */
  isFramed?: boolean;
  /** The strips that other views cover. */
  insets?: typeof NO_INSETS;
  onSelect?: (resultId: string) => void;
}

/** The map of one trip, or of search results. */
export function RouteMap({
  height,
  isFramed = true,
  insets = NO_INSETS,
  onSelect,
  ...content
}: RouteMapProps): ReactNode {
  const styles = useStyles();
  if (!IS_MAP_AVAILABLE) return null;

  // The credit is a link, whose touch target would intercept taps on a marker under it.
  const creditClearance = onSelect ? MIN_TARGET_SIZE + SPACE.sm : SPACE.xl;
  const padding = {
    top: PIN_HEIGHT + SPACE.xs,
    bottom: insets.bottom + creditClearance,
    left: insets.left + SPACE.xl,
    right: insets.right + SPACE.xl,
  };
  return (
    <View style={[styles.map, isFramed && styles.framed, height ? { height } : styles.flexible]}>
      <MapCanvas
        overlays={createOverlays(content)}
        padding={padding}
        bottomInset={insets.bottom}
        onSelect={onSelect}
      />
    </View>
  );
}
