import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

export interface PathLayer<Color extends string> {
  path: string;
  color: Color;
  opacity?: number;
  /** When set, `path` is stroked instead of filled. */
  strokeWidth?: number;
}

interface PathLayersProps<Color extends string> {
  layers: PathLayer<Color>[];
  palette: Record<Color, string>;
  transform?: string;
}

/** Paints `layers` from back to front in the colours of `palette`. */
export function PathLayers<Color extends string>({
  layers,
  palette,
  transform,
}: PathLayersProps<Color>): ReactElement[] {
  return layers.map(({ path, color, opacity, strokeWidth }, index) => (
    <Path
      key={index}
      d={path}
      opacity={opacity}
      transform={transform}
      fill={strokeWidth ? 'none' : palette[color]}
      stroke={strokeWidth ? palette[color] : 'none'}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ));
}
