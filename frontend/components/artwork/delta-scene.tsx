// The Delta behind every hero: sunrise in light mode, the same drawing at night in dark mode.

import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg from 'react-native-svg';
import { SCENE_COLORS, type ArtworkScheme } from '@/constants/artwork-colors';
import { CAR_LAYERS } from './car-layers';
import { FAR_SHORE_LAYERS, NIGHT_SKY_LAYERS, SUNRISE_SKY_LAYERS } from './delta-background';
import { CAR_TRANSFORM, HEADLIGHT_LAYERS, LEVEE_LAYERS, REED_LAYERS } from './delta-foreground';
import { getDeltaFraming } from './delta-framing';
import { DeltaGradients, getGradientFills } from './delta-gradients';
import { PathLayers } from './path-layers';

interface Size {
  width: number;
  height: number;
}

/** Fills its parent. The sky at the top left is dark enough for white text. */
export function DeltaScene({ scheme }: { scheme: ArtworkScheme }): ReactElement {
  const [size, setSize] = useState<Size>();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures 0 by 0; its drawing is kept for when it shows again.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[styles.fill, { backgroundColor: SCENE_COLORS[scheme].skyTop }]}
    >
      {size && <DeltaDrawing scheme={scheme} width={size.width} height={size.height} />}
    </View>
  );
}

function DeltaDrawing({ scheme, width, height }: Size & { scheme: ArtworkScheme }): ReactElement {
  // Several scenes are mounted at once, and a browser's gradient ids are global.
  const idPrefix = useId();
  const colors = SCENE_COLORS[scheme];
  const palette = { ...colors, ...getGradientFills(idPrefix) };
  const isNight = scheme === 'dark';
  const { viewBox, hasForeground } = getDeltaFraming(width, height);

  return (
    <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMaxYMax slice">
      <DeltaGradients idPrefix={idPrefix} colors={colors} />
      <PathLayers layers={isNight ? NIGHT_SKY_LAYERS : SUNRISE_SKY_LAYERS} palette={palette} />
      <PathLayers layers={FAR_SHORE_LAYERS} palette={palette} />
      {hasForeground && (
        <>
          <PathLayers layers={LEVEE_LAYERS} palette={palette} />
          {isNight && <PathLayers layers={HEADLIGHT_LAYERS} palette={palette} />}
          <PathLayers layers={CAR_LAYERS} palette={palette} transform={CAR_TRANSFORM} />
          <PathLayers layers={REED_LAYERS} palette={palette} />
        </>
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'none' },
});
